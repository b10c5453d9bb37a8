import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { growthOf } from "../../../core/periodFigures";
import Pill from "../../Components/Pill";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { space } from "../../Config/theme";
import Amount from "./Amount";
import Change from "./Change";

/** A period's total, and its growth on the period before or the reason that there is none. */
const ChartSummary = ({ period, metric, currency, now, before }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { percent, lack } = growthOf(now, before, metric);
    return (
        <View testID="chart-summary" style={styles.summary}>
            <Txt heading tone="muted">
                {t("dashboard.charts.total", {
                    metric: t(`dashboard.metrics.${metric}`),
                    dates: format.range(period.from, period.to),
                })}
            </Txt>
            <View style={styles.total}>
                <Amount
                    variant="display"
                    value={now[metric]}
                    currency={currency}
                />
                <View style={styles.pills}>
                    <Change metric={metric} percent={percent} />
                    {metric === "profit" && now.profitEstimated ? (
                        <Pill tone="amber" label={t("dashboard.estimated")} />
                    ) : null}
                </View>
            </View>
            {before?.isWhole ? (
                <Txt variant="caption" tone="muted">
                    {t("dashboard.charts.previousTotal", {
                        dates: format.range(
                            period.before.from,
                            period.before.to,
                        ),
                        amount: format.money(before[metric], currency, {
                            code: true,
                        }),
                    })}
                </Txt>
            ) : null}
            {lack ? (
                <Txt variant="caption" tone="muted">
                    {t(`dashboard.charts.noGrowth.${lack}`)}
                </Txt>
            ) : null}
        </View>
    );
};

export default ChartSummary;

const styles = StyleSheet.create({
    summary: { gap: space.xxs },
    total: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    pills: {
        maxWidth: "100%",
        flexDirection: "row",
        flexWrap: "wrap",
        gap: space.xs,
    },
});
