import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { space, tones } from "../../Config/theme";
import { directionProps } from "../../Device/direction";
import Button from "../Button";
import { useFormat } from "../useFormat";
import { DateAxis, TICK_HEIGHT, ValueAxis } from "./Axes";
import LineMarks from "./LineMarks";
import { Cursor, Plot } from "./Plot";
import Readout from "./Readout";
import { geometryOf, ticksFor } from "./scale";
import Slider from "./Slider";

const HEIGHT = 208;
const INSET = { x: 14, y: TICK_HEIGHT / 2 };

const toneOf = (value, { signed, faint }) => {
    if (value === null || faint) return "muted";
    if (!signed || value === 0n) return "ink";
    return value > 0n ? "green" : "red";
};

/** The last date that the first series knows, until the reader chooses another. */
const useChosenIndex = (dates, { values }) => {
    const [chosen, choose] = useState(null);
    const index = dates.indexOf(chosen);
    const lastKnown = values.map(value => value !== null).lastIndexOf(true);
    const fallback = lastKnown < 0 ? dates.length - 1 : lastKnown;
    return [index < 0 ? fallback : index, next => choose(dates[next])];
};

/**
 * Amounts of one currency over `dates`. A series is `{ label, values, tone }`, with units or
 * null (no data) for each date. It may add `plot` (what to draw in place of `values`),
 * `labelOf(index)`, `faint`, `signed` and `isDrawn: false`. Keep `series` memoised.
 */
const Chart = ({
    label,
    dates,
    by = "day",
    currency,
    series,
    titleOf,
    actionOf,
    unfinished,
    banded,
    Marks = LineMarks,
    testID = "chart",
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [width, setWidth] = useState(0);
    const [index, choose] = useChosenIndex(dates, series[0]);
    const count = dates.length;

    const { drawn, ticks } = useMemo(() => {
        const shown = series
            .filter(line => line.isDrawn !== false)
            .map(line => ({
                plot: line.values,
                color: tones[line.tone].fill,
                ...line,
            }));
        return {
            drawn: shown,
            ticks: ticksFor(shown.flatMap(line => line.plot)),
        };
    }, [series]);
    const geometry = useMemo(() => {
        const extent = { low: ticks[0], high: ticks[ticks.length - 1] };
        return geometryOf({
            ...extent,
            count,
            width,
            height: HEIGHT,
            inset: INSET,
            banded,
        });
    }, [ticks, count, width, banded]);

    const title =
        titleOf?.(index) ??
        (by === "day" ? format.longDay : format.month)(dates[index]);
    const lines = series.map(line => {
        const value = line.values[index];
        const options = { exact: true, code: true, signed: line.signed };
        return {
            label: line.labelOf?.(index) ?? line.label,
            text:
                value === null
                    ? t("dashboard.noData")
                    : format.money(value, currency, options),
            isKnown: value !== null,
            tone: toneOf(value, line),
            color: line.isDrawn === false ? undefined : tones[line.tone].fill,
            faint: line.faint,
        };
    });
    const action = actionOf?.(index);

    return (
        <View style={styles.chart}>
            <Readout title={title} lines={lines} testID={`${testID}-readout`} />
            <View {...directionProps("ltr")} style={styles.frame}>
                <View style={styles.tall}>
                    <ValueAxis ticks={ticks} currency={currency} />
                </View>
                <View style={styles.plot}>
                    <Slider
                        testID={testID}
                        label={label}
                        valueText={[
                            title,
                            ...lines.map(line => `${line.label}: ${line.text}`),
                        ].join(". ")}
                        index={index}
                        count={count}
                        indexAt={geometry.indexAt}
                        onChange={choose}
                        // A screen behind another one measures zero in the browser.
                        onLayout={({ nativeEvent: { layout } }) =>
                            setWidth(old => layout.width || old)
                        }
                        style={styles.tall}
                    >
                        {width > 0 ? (
                            <>
                                <Plot
                                    Marks={Marks}
                                    series={drawn}
                                    ticks={ticks}
                                    geometry={geometry}
                                    unfinished={unfinished}
                                />
                                <Cursor
                                    index={index}
                                    series={drawn}
                                    geometry={geometry}
                                />
                            </>
                        ) : null}
                    </Slider>
                    <DateAxis
                        dates={width > 0 ? dates : []}
                        by={by}
                        geometry={geometry}
                    />
                </View>
            </View>
            {action ? <Button kind="secondary" {...action} /> : null}
        </View>
    );
};

export default Chart;

const styles = StyleSheet.create({
    chart: { gap: space.sm },
    // Time runs left to right in both languages, as the figures do.
    frame: {
        flexDirection: "row",
        ...Platform.select({ native: { direction: "ltr" } }),
    },
    plot: { flex: 1 },
    tall: { height: HEIGHT },
});
