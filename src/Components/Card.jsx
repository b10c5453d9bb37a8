import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, space, tones } from "../Config/theme";
import Touchable from "./Touchable";

const Card = ({ onPress, label, stripe, padded = true, style, ...props }) => {
    const look = [
        styles.card,
        padded && styles.padded,
        stripe && [styles.striped, { borderStartColor: tones[stripe].fill }],
        style,
    ];
    return onPress ? (
        <Touchable onPress={onPress} label={label} style={look} {...props} />
    ) : (
        <View style={look} {...props} />
    );
};

export default Card;

const styles = StyleSheet.create({
    card: {
        backgroundColor: colors.card,
        borderRadius: radius.card,
        ...shadow.card,
    },
    padded: { padding: space.md },
    striped: { borderStartWidth: space.xs },
});
