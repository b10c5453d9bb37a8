import { StyleSheet, useWindowDimensions, View } from "react-native";
import { shorten } from "../../../core/moneyText";
import { space } from "../../Config/theme";
import Txt from "../Txt";
import { useFormat } from "../useFormat";
import { labelledIndexes } from "./scale";

// Labels are views, since SVG text does not join Arabic letters on every phone.
export const TICK_HEIGHT = 24;
const MOST_SCALING = 1.3;
const DATE_WIDTH = 64;
const MONTH_WIDTHS = { en: 40, ar: 52 };

const Label = props => (
    <Txt
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MOST_SCALING}
        {...props}
    />
);

/** Ticks are evenly spaced, so the column spreads them and is as wide as the longest. */
export const ValueAxis = ({ ticks, currency }) => {
    const format = useFormat();
    return (
        <View aria-hidden style={styles.values}>
            {ticks.map(tick => (
                <View key={String(tick)} style={styles.tick}>
                    <Label>
                        {shorten(tick)
                            ? format.money(tick, currency, { short: true })
                            : format.quantity(tick)}
                    </Label>
                </View>
            ))}
        </View>
    );
};

export const DateAxis = ({ dates, by, geometry }) => {
    const format = useFormat();
    const scaling = Math.min(useWindowDimensions().fontScale, MOST_SCALING);
    const width =
        (by === "day" ? DATE_WIDTH : MONTH_WIDTHS[format.language]) * scaling;
    const indexes = labelledIndexes(dates.length, geometry.band, width);
    const yearAt = place => dates[indexes[place]]?.slice(0, 4);
    return (
        <View
            aria-hidden
            style={{ height: (by === "day" ? 18 : 34) * scaling }}
        >
            {indexes.map((index, place) => (
                <View
                    key={index}
                    style={[
                        styles.date,
                        {
                            width,
                            transform: [
                                { translateX: geometry.x(index) - width / 2 },
                            ],
                        },
                    ]}
                >
                    <Label align="center" numberOfLines={1}>
                        {(by === "day" ? format.shortDay : format.shortMonth)(
                            dates[index],
                        )}
                    </Label>
                    {by === "month" && yearAt(place) !== yearAt(place - 1) ? (
                        <Label align="center">{yearAt(place)}</Label>
                    ) : null}
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    values: {
        flex: 1,
        flexDirection: "column-reverse",
        justifyContent: "space-between",
        alignItems: "flex-end",
        paddingEnd: space.xs,
    },
    tick: { height: TICK_HEIGHT, justifyContent: "center" },
    date: { position: "absolute", top: 0, start: 0 },
});
