import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../Config/theme";
import Figure from "../Figure";
import Txt from "../Txt";

/** The chosen date with each series' exact amount. It is the legend as well. */
const Readout = ({ title, lines, testID }) => (
    <View testID={testID} style={styles.box}>
        <Txt weight="semibold">{title}</Txt>
        {lines.map(({ label, text, tone, color, faint, isKnown }, place) => {
            const Value = isKnown ? Figure : Txt;
            return (
                <View key={place} style={styles.line}>
                    <View style={styles.name}>
                        <View
                            style={[
                                styles.key,
                                faint && styles.faint,
                                { backgroundColor: color },
                            ]}
                        />
                        <Txt
                            variant="caption"
                            tone="muted"
                            style={styles.label}
                        >
                            {label}
                        </Txt>
                    </View>
                    <Value tone={tone} style={styles.value}>
                        {text}
                    </Value>
                </View>
            );
        })}
    </View>
);

export default Readout;

const styles = StyleSheet.create({
    box: {
        gap: space.xxs,
        paddingHorizontal: 12,
        paddingVertical: space.sm,
        borderRadius: radius.control,
        backgroundColor: colors.page,
    },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    name: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
    label: { flexShrink: 1 },
    key: { width: 12, height: 4, borderRadius: 2 },
    faint: { height: 2, opacity: 0.7 },
    value: { marginStart: "auto" },
});
