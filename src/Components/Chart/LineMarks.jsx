import { Circle, G, Path } from "react-native-svg";
import { colors } from "../../Config/theme";
import { areaPath, linePath, runsOf, splitRuns } from "./paths";

const NONE = [];
const ROOM_FOR_DOTS = 18;
const STROKE = {
    fill: "none",
    strokeLinecap: "round",
    strokeLinejoin: "round",
};

const Line = ({
    series: { plot, color, faint },
    geometry,
    unfinished,
    isFilled,
}) => {
    const runs = runsOf(plot);
    const { firm, open } = splitRuns(runs, unfinished);
    const pen = { ...STROKE, stroke: color, strokeWidth: faint ? 1.5 : 2.5 };
    const hasDots = !faint && geometry.band >= ROOM_FOR_DOTS;
    // A value between two gaps has no line to show it.
    const dots = runs.flatMap(run =>
        run.filter(
            index => hasDots || run.length === 1 || unfinished.includes(index),
        ),
    );
    return (
        <G opacity={faint ? 0.5 : 1}>
            {isFilled ? (
                <Path
                    d={areaPath(runs, plot, geometry)}
                    fill={color}
                    fillOpacity={0.1}
                />
            ) : null}
            <Path d={linePath(firm, plot, geometry)} {...pen} />
            {open.length > 0 ? (
                <Path
                    d={linePath(open, plot, geometry)}
                    {...pen}
                    strokeDasharray="2 5"
                />
            ) : null}
            {dots.map(index => (
                <Circle
                    key={index}
                    cx={geometry.x(index)}
                    cy={geometry.y(plot[index])}
                    r={faint ? 1.5 : 2.5}
                    stroke={color}
                    strokeWidth={1.5}
                    fill={unfinished.includes(index) ? colors.card : color}
                />
            ))}
        </G>
    );
};

/** The first series is drawn on top. It is `filled` down to zero if it is the only firm one. */
const LineMarks = ({ series, geometry, unfinished = NONE, filled }) => {
    const isAlone = series.filter(line => !line.faint).length === 1;
    return series
        .map((line, index) => (
            <Line
                key={index}
                series={line}
                geometry={geometry}
                unfinished={line.faint ? NONE : unfinished}
                isFilled={filled && isAlone && !line.faint}
            />
        ))
        .reverse();
};

export default LineMarks;
