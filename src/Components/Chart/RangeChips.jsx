import { useState } from "react";
import { useTranslation } from "react-i18next";
import { earlier, later } from "../../../core/days";
import { CHART_RANGES, chartPeriod } from "../../../core/periods";
import Chips from "../Chips";
import DateRangeSheet from "../DateRangeSheet";

const CUSTOM = "custom";

/** `value` is one of CHART_RANGES or `{ from, to }`. `min` is the first day with data. */
const RangeChips = ({ value, onChange, today, min }) => {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const { from, to } = chartPeriod(value, today);
    const first = min ? earlier(min, to) : undefined;
    return (
        <>
            <Chips
                label={t("dashboard.period")}
                options={[...CHART_RANGES, CUSTOM].map(name => ({
                    value: name,
                    label: t(`dashboard.ranges.${name}`),
                }))}
                value={typeof value === "string" ? value : CUSTOM}
                onChange={name =>
                    name === CUSTOM ? setOpen(true) : onChange(name)
                }
            />
            <DateRangeSheet
                visible={isOpen}
                value={{ from: later(from, first ?? from), to }}
                min={first}
                max={today}
                onApply={onChange}
                onClose={() => setOpen(false)}
            />
        </>
    );
};

export default RangeChips;
