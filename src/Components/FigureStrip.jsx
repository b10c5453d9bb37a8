import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../Config/theme";
import FigureColumns from "./FigureColumns";

const FigureStrip = ({ figures, style }) => (
    <View style={[styles.strip, style]}>
        <FigureColumns figures={figures} />
    </View>
);

export default FigureStrip;

const styles = StyleSheet.create({
    strip: {
        paddingVertical: 12,
        paddingHorizontal: space.xs,
        borderRadius: radius.card,
        backgroundColor: tones.blue.tint,
    },
});
