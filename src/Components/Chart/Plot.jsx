import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { colors } from "../../Config/theme";

/** The grid and the marks. Dragging leaves their props alone, so they are drawn once. */
export const Plot = memo(({ Marks, ticks, geometry, ...marks }) => (
    <Svg width={geometry.width} height={geometry.height} style={styles.layer}>
        {ticks.map(tick => (
            <Line
                key={String(tick)}
                testID={tick === 0n ? "zero-line" : undefined}
                x1={0}
                x2={geometry.width}
                y1={geometry.y(tick)}
                y2={geometry.y(tick)}
                stroke={tick === 0n ? colors.fieldBorder : colors.rule}
            />
        ))}
        <Marks {...marks} geometry={geometry} filled />
    </Svg>
));

/** The chosen date, on a layer of its own. */
export const Cursor = ({ index, series, geometry }) => {
    const x = geometry.x(index);
    return (
        <Svg
            width={geometry.width}
            height={geometry.height}
            style={styles.layer}
        >
            <Line
                x1={x}
                x2={x}
                y1={0}
                y2={geometry.height}
                stroke={colors.muted}
                strokeDasharray="3 3"
            />
            {series.map(({ plot, color, faint }, place) =>
                plot[index] === null ? null : (
                    <Circle
                        key={place}
                        cx={x}
                        cy={geometry.y(plot[index])}
                        r={faint ? 3 : 5}
                        fill={colors.card}
                        stroke={color}
                        strokeWidth={faint ? 1.5 : 2.5}
                    />
                ),
            )}
        </Svg>
    );
};

const styles = StyleSheet.create({
    layer: { position: "absolute", pointerEvents: "none" },
});
