import { StyleSheet, View } from "react-native";
import { tones } from "../Config/theme";
import Gradient from "../Device/Gradient";
import Icon from "./Icon";

const IconTile = ({ icon, tone = "blue", size = 40, gradient, round }) => {
    const shape = {
        width: size,
        height: size,
        borderRadius: size * (round ? 0.5 : 0.3),
    };
    const glyph = (
        <Icon name={icon} size={size * 0.55} tone={gradient ? "white" : tone} />
    );
    return gradient ? (
        <Gradient colors={tones[tone].gradient} style={[styles.tile, shape]}>
            {glyph}
        </Gradient>
    ) : (
        <View
            style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}
        >
            {glyph}
        </View>
    );
};

export default IconTile;

const styles = StyleSheet.create({
    tile: { alignItems: "center", justifyContent: "center" },
});
