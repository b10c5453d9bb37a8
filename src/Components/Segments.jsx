import { StyleSheet, View } from "react-native";
import { colors, layout, radius, shadow, space } from "../Config/theme";
import Touchable from "./Touchable";
import Txt from "./Txt";

const Segments = ({ options, value, onChange, label }) => (
    <View role="tablist" aria-label={label} style={styles.track}>
        {options.map(option => {
            const isChosen = option.value === value;
            return (
                <Touchable
                    key={String(option.value)}
                    role="tab"
                    aria-selected={isChosen}
                    onPress={() => onChange(option.value)}
                    style={[styles.segment, isChosen && styles.chosen]}
                >
                    <Txt
                        weight="semibold"
                        align="center"
                        tone={isChosen ? "white" : "muted"}
                    >
                        {option.label}
                    </Txt>
                </Touchable>
            );
        })}
    </View>
);

export default Segments;

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        flexWrap: "wrap",
        padding: space.xxs,
        borderRadius: radius.card,
        backgroundColor: colors.card,
        ...shadow.card,
    },
    segment: {
        flexGrow: 1,
        minHeight: layout.target,
        justifyContent: "center",
        paddingHorizontal: space.sm,
        borderRadius: radius.card - space.xxs,
    },
    chosen: { backgroundColor: colors.brand },
});
