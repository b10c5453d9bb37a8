// A coverage is `{ firstDay, lastDay }`: the days that syncs have reached, or nulls. A day
// inside it with no records is zero. A day outside it has no data, which is not zero.
import { DAY, earlier, later } from "./days.js";

/** The days of a range that are covered, or null if none is. */
export const coveredPart = (range, { firstDay, lastDay }) => {
    if (!firstDay || !lastDay) return null;
    const from = later(range.from, firstDay);
    const to = earlier(range.to, lastDay);
    return from <= to ? { from, to } : null;
};

export const isCovered = (day, coverage) =>
    coveredPart({ from: day, to: day }, coverage) !== null;

export const isWhollyCovered = ({ from, to }, coverage) =>
    isCovered(from, coverage) && isCovered(to, coverage);

/** Whether the last sync is over 24 hours old. */
export const isStale = (lastSyncAt, now) => now - Date.parse(lastSyncAt) > DAY;
