// How fast a material sells, and how long its stock lasts at that rate.
import { addDays, daysBetween, earlier, later } from "./days.js";

export const RATE_DAYS = 30;

/**
 * An operation's line quantities, negative where goods went back. Programs write a return
 * with negative quantities, with negative prices, or with only a negative total.
 */
export const movedQuantities = (lines, total) => {
    const isUnsignedReturn = total < 0n && lines.every(line => line.qty >= 0n);
    return lines.map(({ qty }) => (isUnsignedReturn ? -qty : qty));
};

/** The part of the last 30 days that synced operations cover, or null if none is. */
export const ratePeriod = (today, { firstDay, lastDay }) => {
    if (firstDay === null || lastDay === null) return null;
    const from = later(addDays(today, 1 - RATE_DAYS), firstDay);
    const to = earlier(today, lastDay);
    return from <= to ? { from, to, days: daysBetween(from, to) + 1 } : null;
};

/** Whole days until `qty` is gone, if `sold` goes every `days`. Null if nothing sells. */
export const daysOfStock = (qty, sold, days) => {
    if (sold <= 0n) return null;
    return qty <= 0n ? 0n : (qty * BigInt(days)) / sold;
};
