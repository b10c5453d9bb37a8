import { useState } from "react";
import { useTranslation } from "react-i18next";
import { addDays, startOfMonth } from "../../../core/days";
import { dashboardPeriod } from "../../../core/periods";
import Chips from "../../Components/Chips";
import DateRangeSheet from "../../Components/DateRangeSheet";

export const ALL_TIME = "all";
const CUSTOM = "custom";
const PRESETS = [ALL_TIME, "month", "lastMonth", "quarter", "year"];

/** The days of a choice, which is a preset's name or already a range. */
export const daysOf = (choice, today) => {
    if (typeof choice !== "string") return choice;
    if (choice === ALL_TIME) return {};
    if (choice === "quarter") return { from: addDays(today, -89), to: today };
    const { from, to } = dashboardPeriod(choice, today);
    return { from, to };
};

export const rangeText = ({ from, to }, t, format) =>
    from ? format.range(from, to) : t("balances.ranges.all");

const LedgerRange = ({ value, today, onChange }) => {
    const { t } = useTranslation();
    const [isPicking, setPicking] = useState(false);
    const { from = startOfMonth(today), to = today } = daysOf(value, today);
    return (
        <>
            <Chips
                label={t("balances.ranges.title")}
                options={[...PRESETS, CUSTOM].map(name => ({
                    value: name,
                    label: t(`balances.ranges.${name}`),
                }))}
                value={typeof value === "string" ? value : CUSTOM}
                onChange={name =>
                    name === CUSTOM ? setPicking(true) : onChange(name)
                }
            />
            <DateRangeSheet
                visible={isPicking}
                value={{ from, to }}
                onApply={onChange}
                onClose={() => setPicking(false)}
            />
        </>
    );
};

export default LedgerRange;
