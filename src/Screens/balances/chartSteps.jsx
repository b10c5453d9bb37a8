import { useMemo, useState } from "react";
import { chartPeriod, stepsOf } from "../../../core/periods";
import { FIRST_RANGE } from "../../Api/balances";
import RangeChips from "../../Components/Chart/RangeChips";

export const withSteps = period => {
    const steps = stepsOf(period);
    return { ...period, steps, dates: steps.map(step => step.date) };
};

/** A chart's period, and the chips that change it. */
export const usePeriod = ({ lastKnownDay, firstDay }) => {
    const [range, setRange] = useState(FIRST_RANGE);
    const period = useMemo(
        () => withSteps(chartPeriod(range, lastKnownDay)),
        [range, lastKnownDay],
    );
    const chips = (
        <RangeChips
            value={range}
            onChange={setRange}
            today={lastKnownDay}
            min={firstDay}
        />
    );
    return [period, chips];
};

/** One currency's rows by their date. */
export const rowsByDate = (items, currency) =>
    new Map(
        items
            .filter(row => row.currency === currency)
            .map(row => [row.date, row]),
    );
