import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { abs, toUnits } from "../../../core/money";
import { OPERATION_TYPES } from "../../../core/records";
import Money from "../../Components/Money";
import Notice from "../../Components/Notice";
import QueryView from "../../Components/QueryView";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { radius, space, tones } from "../../Config/theme";

const TypeTotals = ({ type, totals }) => {
    const { t } = useTranslation();
    const count = totals.reduce((sum, total) => sum + total.count, 0);
    return (
        <View style={styles.row} testID={`total-${type}`}>
            <View style={styles.words}>
                <Txt weight="semibold" tone="blue">
                    {t(`operations.types.${type}`)}
                </Txt>
                <Txt variant="caption" tone="muted">
                    {t("operations.count", {
                        count,
                        number: useFormat().count(count),
                    })}
                </Txt>
            </View>
            <View style={styles.amounts}>
                {totals.map(({ currency, total }) => (
                    <Money
                        key={currency}
                        code
                        tone="blue"
                        value={total}
                        currency={currency}
                    />
                ))}
            </View>
        </View>
    );
};

const Difference = ({ type, currency, total, reportedTotal }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const money = value => format.money(value, currency, { code: true });
    const gap = toUnits(reportedTotal) - toUnits(total);
    return (
        <Notice
            tone="amber"
            text={t(
                gap > 0n
                    ? "operations.reportedMore"
                    : "operations.reportedLess",
                {
                    type: t(`operations.types.${type}`),
                    reported: money(reportedTotal),
                    gap: money(abs(gap)),
                },
            )}
        />
    );
};

/** Totals of the whole filter, by type, since sales and purchases do not add up to anything. */
const Totals = ({ query, currencies }) => (
    <QueryView query={query} compact notice={false}>
        {({ items }) => {
            const rank = ({ currency }) => currencies.indexOf(currency);
            const counted = items
                .filter(it => it.count > 0)
                .sort((a, b) => rank(a) - rank(b));
            const types = OPERATION_TYPES.filter(type =>
                counted.some(it => it.type === type),
            );
            return (
                <>
                    {types.length > 0 ? (
                        <View
                            style={[
                                styles.strip,
                                query.isPlaceholderData && styles.waiting,
                            ]}
                        >
                            {types.map(type => (
                                <TypeTotals
                                    key={type}
                                    type={type}
                                    totals={counted.filter(
                                        it => it.type === type,
                                    )}
                                />
                            ))}
                        </View>
                    ) : null}
                    {items
                        .filter(it => it.reportedTotal !== null)
                        .map(it => (
                            <Difference key={it.type + it.currency} {...it} />
                        ))}
                </>
            );
        }}
    </QueryView>
);

export default Totals;

const styles = StyleSheet.create({
    strip: {
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: 12,
        borderRadius: radius.card,
        backgroundColor: tones.blue.tint,
    },
    waiting: { opacity: 0.5 },
    row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
    words: { flexGrow: 1 },
    amounts: { maxWidth: "100%", marginStart: "auto", alignItems: "flex-end" },
});
