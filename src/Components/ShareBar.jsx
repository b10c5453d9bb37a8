import { StyleSheet, View } from "react-native";
import { abs } from "../../core/money";
import { radius, tones } from "../Config/theme";

/** An amount's size beside the largest of `among`. A loss is red. */
const ShareBar = ({ value, among, tone }) => {
    const largest = among.map(abs).reduce((a, b) => (a > b ? a : b), 1n);
    const { fill, tint } = tones[value < 0n ? "red" : tone];
    const width = `${Number((abs(value) * 1000n) / largest) / 10}%`;
    return (
        <View aria-hidden style={[styles.bar, { backgroundColor: tint }]}>
            <View style={[styles.bar, { width, backgroundColor: fill }]} />
        </View>
    );
};

export default ShareBar;

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: radius.pill },
});
