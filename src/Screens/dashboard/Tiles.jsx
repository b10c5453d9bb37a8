import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { METRICS } from "../../../core/figures";
import { shorten } from "../../../core/moneyText";
import { comparePeriod, figuresByStep } from "../../../core/periodFigures";
import Button from "../../Components/Button";
import { space } from "../../Config/theme";
import CoverageNote from "./CoverageNote";
import { useOpenOperations } from "./metrics";
import ProfitSheet from "./ProfitSheet";
import Tile from "./Tile";

// Window widths, at the usual text size.
const NARROWEST_PAIR = 300;
const ROOMY_PAIR = 375;

const wordsFor = ({ name, to }, { lastDay }, today, t) => {
    const dayBefore = t(
        to === today ? "common.yesterday" : "dashboard.dayBefore",
    );
    return {
        noData: t(to > lastDay ? "dashboard.noDataYet" : "dashboard.noData"),
        before: name === "day" ? dayBefore : t("dashboard.before"),
        partOfBefore: name === "day" ? null : t("dashboard.partOfBefore"),
    };
};

const hasLargeFigure = rows =>
    rows
        .flatMap(row => [row.now, row.before])
        .some(
            figures =>
                figures && METRICS.some(metric => shorten(figures[metric])),
        );

/** The four figures of a period. `replies` are its summaries and the previous period's. */
const Tiles = ({ company, period, storeId, replies }) => {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    const openOperations = useOpenOperations();
    const [wantsExact, setWantsExact] = useState(false);
    const [isExplaining, setExplaining] = useState(false);

    const rows = comparePeriod(company, period, replies).map(row => ({
        ...row,
        trend: figuresByStep(replies[0], period.trend, row.currency),
    }));
    const words = wordsFor(period, replies[0], company.today, t);
    const isLarge = hasLargeFigure(rows);
    const isExact = wantsExact && isLarge;
    const isPaired = !isExact && width / fontScale >= NARROWEST_PAIR;

    return (
        <View style={styles.section}>
            {period.name === "day" ? null : (
                <CoverageNote period={period} coverage={replies[0]} />
            )}
            <View style={styles.grid}>
                {METRICS.map(metric => (
                    <Tile
                        key={metric}
                        metric={metric}
                        rows={rows}
                        words={words}
                        short={!isExact}
                        isNarrow={isPaired && width / fontScale < ROOMY_PAIR}
                        style={isPaired ? styles.half : styles.whole}
                        onPress={() =>
                            metric === "profit"
                                ? setExplaining(true)
                                : openOperations(metric, period, { storeId })
                        }
                    />
                ))}
            </View>
            {isLarge ? (
                <Button
                    kind="plain"
                    label={t(
                        isExact ? "dashboard.showShort" : "dashboard.showExact",
                    )}
                    onPress={() => setWantsExact(!isExact)}
                    style={styles.toggle}
                />
            ) : null}
            <ProfitSheet
                visible={isExplaining}
                period={period}
                rows={rows}
                storeId={storeId}
                onClose={() => setExplaining(false)}
            />
        </View>
    );
};

export default Tiles;

const styles = StyleSheet.create({
    section: { gap: space.sm },
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    half: { flexGrow: 1, flexBasis: "40%" },
    whole: { width: "100%" },
    toggle: { marginVertical: -space.sm },
});
