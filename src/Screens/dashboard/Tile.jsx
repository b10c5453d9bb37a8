import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { growthOf } from "../../../core/periodFigures";
import Card from "../../Components/Card";
import Sparkline from "../../Components/Chart/Sparkline";
import IconTile from "../../Components/IconTile";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { colors, space } from "../../Config/theme";
import Amount from "./Amount";
import Change from "./Change";
import { METRIC_LOOKS } from "./metrics";

const SIZES = {
    usual: { icon: 40, figure: "title", trend: 52, padding: 12 },
    narrow: { icon: 28, figure: "subtitle", trend: 36, padding: 10 },
};

const CurrencyFigures = ({
    metric,
    row: { currency, now, before, trend },
    words,
    short,
    size,
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    const values = trend.map(step => step.figures?.[metric] ?? null);
    const { percent } = growthOf(now, before, metric);
    const earlier = before
        ? format.money(before[metric], currency, { short })
        : t("dashboard.noData");
    const isPart = before?.isWhole === false && words.partOfBefore;
    return (
        <View testID={`tile-${metric}-${currency}`} style={styles.currency}>
            {now ? (
                <Amount
                    variant={size.figure}
                    value={now[metric]}
                    currency={currency}
                    short={short}
                />
            ) : (
                <View style={styles.lack}>
                    <Txt weight="semibold" tone="muted">
                        {words.noData}
                    </Txt>
                    <Txt face="figures" variant="caption" tone="muted">
                        {currency}
                    </Txt>
                </View>
            )}
            <Txt variant="caption" tone="muted">
                {`${isPart || words.before} `}
                <Txt variant="caption" weight="semibold" tone="muted">
                    {earlier}
                </Txt>
            </Txt>
            <View style={styles.movement}>
                <Change metric={metric} percent={percent} />
                {values.some(Boolean) ? (
                    <View style={styles.trend}>
                        <Sparkline
                            values={values}
                            tone={METRIC_LOOKS[metric].tone}
                            width={size.trend}
                            height={22}
                        />
                    </View>
                ) : null}
            </View>
        </View>
    );
};

const Tile = ({ metric, rows, words, short, isNarrow, onPress, style }) => {
    const { t } = useTranslation();
    const size = isNarrow ? SIZES.narrow : SIZES.usual;
    const { icon, tone } = METRIC_LOOKS[metric];
    const isEstimated =
        metric === "profit" && rows.some(row => row.now?.profitEstimated);
    return (
        <Card
            testID={`tile-${metric}`}
            onPress={onPress}
            padded={false}
            style={[styles.tile, { padding: size.padding }, style]}
        >
            <View style={styles.head}>
                <IconTile gradient icon={icon} tone={tone} size={size.icon} />
                <View style={styles.name}>
                    <Txt weight="semibold">
                        {t(`dashboard.metrics.${metric}`)}
                    </Txt>
                    {isEstimated ? (
                        <Txt variant="caption" tone="amber">
                            {t("dashboard.estimated")}
                        </Txt>
                    ) : null}
                </View>
            </View>
            {rows.map((row, index) => (
                <View
                    key={row.currency}
                    style={[styles.block, index > 0 && styles.ruled]}
                >
                    <CurrencyFigures
                        metric={metric}
                        row={row}
                        words={words}
                        short={short}
                        size={size}
                    />
                </View>
            ))}
        </Card>
    );
};

export default Tile;

const styles = StyleSheet.create({
    tile: { gap: space.sm },
    head: { flexDirection: "row", alignItems: "center", gap: space.sm },
    name: { flex: 1 },
    block: { flexGrow: 1 },
    ruled: { paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.rule },
    currency: { gap: space.xxs },
    lack: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        columnGap: space.xs,
    },
    movement: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        marginTop: space.xxs,
    },
    trend: { marginStart: "auto" },
});
