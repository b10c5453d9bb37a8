import { G, Path } from "react-native-svg";
import { tones } from "../../Config/theme";

const WIDEST_BAR = 28;
const BAR_SHARE = 0.7;

const barsPath = (plot, geometry) => {
    const width = Math.min(geometry.band * BAR_SHARE, WIDEST_BAR);
    return plot
        .map((units, index) => {
            if (!units) return "";
            // The smallest amount still shows.
            const height = Math.max(
                1,
                Math.abs(geometry.y(units) - geometry.zeroY),
            );
            const start = `M${geometry.x(index) - width / 2} ${geometry.zeroY}`;
            return `${start}v${units > 0n ? -height : height}h${width}V${geometry.zeroY}z`;
        })
        .join("");
};

/** Pale bars of cash in and out, under a solid one of their net: green up, red down. */
const CashFlowMarks = ({ series: [receipts, payments, net], geometry }) => {
    const gains = net.plot.map(units => (units > 0n ? units : null));
    const losses = net.plot.map(units => (units < 0n ? units : null));
    return (
        <G>
            {[receipts, payments].map(({ label, plot, color }) => (
                <Path
                    key={label}
                    d={barsPath(plot, geometry)}
                    fill={color}
                    fillOpacity={0.3}
                />
            ))}
            <Path d={barsPath(gains, geometry)} fill={tones.green.fill} />
            <Path d={barsPath(losses, geometry)} fill={tones.red.fill} />
        </G>
    );
};

export default CashFlowMarks;
