import { useMemo, useState } from "react";
import { dashboardPeriod } from "../../../core/periods";
import { useLatestDay } from "../../Api/summaries";

// Kept as a word and not a date, so that the screen follows the company past midnight.
const TODAY = "today";

/** The dashboard's period. Until the owner chooses one, it is the latest day to hand. */
export const usePeriodChoice = company => {
    const { today, timeZone } = company;
    const latestDay = useLatestDay(company);
    const [{ name, day }, choose] = useState({ name: "day", day: null });
    const shownDay = day === TODAY ? today : (day ?? latestDay);
    const period = useMemo(
        () => dashboardPeriod(name, shownDay, timeZone),
        [name, shownDay, timeZone],
    );
    return {
        period,
        isOtherDay: shownDay !== today,
        choosePeriod: next => choose({ name: next, day: TODAY }),
        chooseDay: next =>
            choose({ name: "day", day: next === today ? TODAY : next }),
    };
};
