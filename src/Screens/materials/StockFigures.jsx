import { StyleSheet, View } from "react-native";
import Figure from "../../Components/Figure";
import Txt from "../../Components/Txt";
import { radius, space, tones } from "../../Config/theme";
import { DASH } from "../../Locales/format";

/** A line for each unit, since they are never added. */
export const quantityLines = (format, quantities) =>
    quantities.map(({ qty, unit }) => ({
        figure: format.quantity(qty),
        note: unit,
    }));

/** A line for each currency. A unit price keeps all its decimals, as 0.125 a tablet does. */
export const priceLines = (format, ranges) =>
    ranges.map(({ currency, min, max }) => ({
        figure: [...new Set([min, max])]
            .map(price => format.money(price, currency, { exact: true }))
            .join(` ${DASH} `),
        note: currency,
    }));

const UNKNOWN = [{ figure: DASH }];

/** Columns of `{ label, lines, tone, isKey }`. One that lacks room moves to the next line. */
const StockFigures = ({ columns }) => (
    <View style={styles.row}>
        {columns.filter(Boolean).map(({ label, lines, tone, isKey }) => (
            <View key={label} style={[styles.column, isKey && styles.key]}>
                <Txt variant="caption" tone="muted" align="center">
                    {label}
                </Txt>
                {(lines.length > 0 ? lines : UNKNOWN).map(
                    ({ figure, note }, place) => (
                        <View key={place} style={styles.line}>
                            <Figure align="center" tone={isKey ? "blue" : tone}>
                                {figure}
                            </Figure>
                            {note ? (
                                <Txt
                                    variant="caption"
                                    tone="muted"
                                    align="center"
                                    style={styles.note}
                                >
                                    {note}
                                </Txt>
                            ) : null}
                        </View>
                    ),
                )}
            </View>
        ))}
    </View>
);

export default StockFigures;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
    column: {
        flexGrow: 1,
        minWidth: "28%",
        maxWidth: "100%",
        gap: space.xxs,
        padding: 6,
        borderRadius: radius.control,
    },
    key: { backgroundColor: tones.blue.tint },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        alignItems: "baseline",
        columnGap: space.xs,
    },
    note: { flexShrink: 1 },
});
