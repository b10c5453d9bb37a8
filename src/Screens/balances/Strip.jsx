import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../../Config/theme";

/** The pale band that sums up the list below it. */
const Strip = ({ style, ...props }) => (
    <View {...props} style={[styles.strip, style]} />
);

export default Strip;

const styles = StyleSheet.create({
    strip: {
        gap: space.xs,
        paddingVertical: 12,
        paddingHorizontal: space.md,
        borderRadius: radius.card,
        backgroundColor: tones.blue.tint,
    },
});
