import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Chip from "./Chip";

/** One choice among a few. The row scrolls sideways unless it may `wrap`. */
const Chips = ({ options, value, onChange, label, wrap }) => {
    const group = (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.row, wrap && styles.wrap]}
        >
            {options.map(({ value: choice, ...chip }) => (
                <Chip
                    key={String(choice)}
                    {...chip}
                    role="radio"
                    aria-checked={choice === value}
                    selected={choice === value}
                    onPress={() => onChange(choice)}
                />
            ))}
        </View>
    );
    return wrap ? (
        group
    ) : (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.gutters}
        >
            {group}
        </ScrollView>
    );
};

export default Chips;

const styles = StyleSheet.create({
    row: { flexDirection: "row", columnGap: space.sm },
    wrap: { flexWrap: "wrap" },
    // Chips slide out to the edge of the screen, not just to the gutter.
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
    gutters: { paddingHorizontal: space.md },
});
