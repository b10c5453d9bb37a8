import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Money from "../../Components/Money";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { colors, space } from "../../Config/theme";

const TONES = { expiring: "purple", expired: "red" };
const LEFT_OUT = { purchase: "noPurchase", sale: "noSale" };

const Amounts = ({ values, part, ...look }) =>
    values
        .filter(value => part === "stock" || value[part] !== "0")
        .map(value => (
            <Money
                key={value.currency}
                code
                value={value[part]}
                currency={value.currency}
                {...look}
            />
        ));

const Valuation = ({ kind, totals }) => {
    const { t } = useTranslation();
    const { values } = totals[kind];
    return (
        <View testID={`stock-value-${kind}`} style={styles.column}>
            <Txt variant="caption" tone="muted">
                {t(`materials.value.${kind}`)}
            </Txt>
            {values.length > 0 ? (
                <Amounts values={values} part="stock" tone="blue" />
            ) : (
                <Money value={null} />
            )}
            {Object.entries(TONES)
                .filter(([part]) => values.some(value => value[part] !== "0"))
                .map(([part, tone]) => (
                    <View key={part} style={styles.part}>
                        <Txt variant="caption" tone="muted">
                            {t(`materials.value.${part}`, {
                                count: totals.expiryDays,
                            })}
                        </Txt>
                        <Amounts
                            values={values}
                            part={part}
                            tone={tone}
                            variant="caption"
                        />
                    </View>
                ))}
        </View>
    );
};

/** What the listed stock is worth, and what that figure leaves out. */
const StockValue = ({ totals, isCostHidden }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const kinds = isCostHidden ? ["sale"] : ["purchase", "sale"];
    const hasPrices = kinds.some(kind => totals[kind].values.length > 0);
    const caveats = [
        ...kinds.map(kind => [LEFT_OUT[kind], totals[kind].unpricedRows]),
        ["negative", totals.negativeRows],
    ]
        .filter(([, count]) => count > 0)
        .map(([words, count]) =>
            t(`materials.value.${words}`, {
                count,
                number: format.count(count),
            }),
        );
    return (
        <View style={styles.block}>
            {hasPrices ? (
                <View style={styles.columns}>
                    {kinds.map(kind => (
                        <Valuation key={kind} kind={kind} totals={totals} />
                    ))}
                </View>
            ) : null}
            {(hasPrices ? caveats : [t("materials.value.none")]).map(text => (
                <Txt key={text} variant="caption" tone="muted">
                    {text}
                </Txt>
            ))}
        </View>
    );
};

export default StockValue;

const styles = StyleSheet.create({
    block: {
        gap: space.xs,
        paddingHorizontal: 12,
        paddingVertical: space.sm,
        borderTopWidth: 1,
        borderTopColor: colors.white,
    },
    columns: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    column: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
    part: { paddingTop: space.xs },
});
