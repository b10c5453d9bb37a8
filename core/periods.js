// A range is `{ from, to }`, with both days included. A period is a range with `by`, the
// step that its chart takes, and `before`, the range that it is compared with.
import {
    addDays,
    addMonths,
    daysBetween,
    eachDay,
    eachMonth,
    earlier,
    endOfMonth,
    later,
    startOfMonth,
    startOfYear,
    weekdayOf,
} from "./days.js";

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];
const SATURDAY_ZONES =
    /\/(Algiers|Amman|Baghdad|Bahrain|Cairo|Damascus|Djibouti|Gaza|Hebron|Kabul|Khartoum|Kuwait|Muscat|Qatar|Tehran|Tripoli)$/;
const SUNDAY_ZONES = /\/(Aden|Jerusalem|Riyadh)$/;
const LONGEST_DAILY_CHART = 92;
const TREND_DAYS = 7;

/** Every member of a company must see the same week, so its zone decides, not the phone. */
export const firstWeekdayOf = timeZone => {
    if (SATURDAY_ZONES.test(timeZone)) return SATURDAY;
    return SUNDAY_ZONES.test(timeZone) ? SUNDAY : MONDAY;
};

export const lengthOf = ({ from, to }) => daysBetween(from, to) + 1;

const daysUpTo = (to, count) => ({ from: addDays(to, 1 - count), to });

const againstEarlier = (shift, count, { from, to }, by = "day") => ({
    from,
    to,
    by,
    before: { from: shift(from, -count), to: shift(to, -count) },
});

/** Where a period runs to a month's end, so does the one before, however long its month. */
const toMonthEnds = period =>
    period.to === endOfMonth(period.to)
        ? {
              ...period,
              before: { ...period.before, to: endOfMonth(period.before.to) },
          }
        : period;

const DASHBOARD = {
    day: day => againstEarlier(addDays, 1, daysUpTo(day, 1)),
    week: (day, timeZone) => {
        const gone = (weekdayOf(day) - firstWeekdayOf(timeZone) + 7) % 7;
        return againstEarlier(addDays, 7, daysUpTo(day, gone + 1));
    },
    month: day =>
        againstEarlier(addMonths, 1, { from: startOfMonth(day), to: day }),
    lastMonth: day =>
        toMonthEnds(DASHBOARD.month(addDays(startOfMonth(day), -1))),
    year: day =>
        againstEarlier(
            addMonths,
            12,
            { from: startOfYear(day), to: day },
            "month",
        ),
};

export const DASHBOARD_PERIODS = Object.keys(DASHBOARD);

/** One of DASHBOARD_PERIODS as it stands on a day, with the range of its small `trend`. */
export const dashboardPeriod = (name, day, timeZone) => {
    const period = DASHBOARD[name](day, timeZone);
    const { from, to, by } = period;
    const isShort = by === "day" && lengthOf(period) < TREND_DAYS;
    const trend = isShort ? daysUpTo(to, TREND_DAYS) : { from, to };
    return { ...period, name, trend: { ...trend, by } };
};

const CHARTS = {
    "7d": today => daysUpTo(today, 7),
    "30d": today => daysUpTo(today, 30),
    "12mo": today => ({ from: addMonths(startOfMonth(today), -11), to: today }),
};

export const CHART_RANGES = Object.keys(CHARTS);

/** One of CHART_RANGES or a range, against as many days or months just before it. */
export const chartPeriod = (choice, today) => {
    const range = typeof choice === "string" ? CHARTS[choice](today) : choice;
    if (lengthOf(range) <= LONGEST_DAILY_CHART) {
        return againstEarlier(addDays, lengthOf(range), range);
    }
    const months = eachMonth(range.from, range.to).length;
    return toMonthEnds(againstEarlier(addMonths, months, range, "month"));
};

/** A range cut into its days or months: `{ date, from, to }`, dated as /summaries does. */
export const stepsOf = ({ from, to, by }) =>
    by === "day"
        ? eachDay(from, to).map(date => ({ date, from: date, to: date }))
        : eachMonth(from, to).map(date => ({
              date,
              from: later(date, from),
              to: earlier(endOfMonth(date), to),
          }));
