import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { tones } from "../../Config/theme";
import { areaPath, linePath, runsOf } from "./paths";
import { extentOf, geometryOf } from "./scale";

const INSET = { x: 3, y: 3 };

/** The shape of a few values, measured from zero so that it does not exaggerate. */
const Sparkline = ({ values, tone, width = 56, height = 24 }) => {
    const runs = runsOf(values);
    if (runs.flat().length < 2) return null;

    const geometry = geometryOf({
        ...extentOf(values),
        count: values.length,
        width,
        height,
        inset: INSET,
    });
    const color = tones[tone].fill;
    const last = runs.flat().pop();
    return (
        <View aria-hidden testID="sparkline">
            <Svg width={width} height={height}>
                <Path
                    d={areaPath(runs, values, geometry)}
                    fill={tones[tone].tint}
                />
                <Path
                    d={linePath(runs, values, geometry)}
                    fill="none"
                    stroke={color}
                    strokeWidth={1.5}
                    strokeLinejoin="round"
                />
                <Circle
                    cx={geometry.x(last)}
                    cy={geometry.y(values[last])}
                    r={2.5}
                    fill={color}
                />
            </Svg>
        </View>
    );
};

export default Sparkline;
