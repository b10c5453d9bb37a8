import { useTranslation } from "react-i18next";
import { abs, SCALE } from "../../../core/money";
import { formatPercent } from "../../../core/moneyText";
import { verdictOn } from "../../../core/periodFigures";
import Pill from "../../Components/Pill";
import { useFormat } from "../../Components/useFormat";

const TONES = { good: "green", bad: "red", neutral: "grey" };
const LARGEST_SHOWN = 999n * SCALE;

/** A figure's change in percent: an arrow for its direction, a colour for its meaning. */
const Change = ({ metric, percent }) => {
    const { t } = useTranslation();
    const format = useFormat();
    if (percent === null) return null;
    if (formatPercent(percent) === "0")
        return <Pill tone="grey" label={format.percent(0n)} />;

    const isUp = percent > 0n;
    const limit = format.percent(isUp ? LARGEST_SHOWN : -LARGEST_SHOWN, {
        signed: true,
    });
    return (
        <Pill
            tone={TONES[verdictOn(metric, percent)]}
            icon={isUp ? "arrow-up" : "arrow-down"}
            label={
                abs(percent) > LARGEST_SHOWN
                    ? t("dashboard.overPercent", { percent: limit })
                    : format.percent(percent, { signed: true })
            }
        />
    );
};

export default Change;
