// The oldest debt is taken to be paid first, so what is still owed is the newest.
import { addDays } from "./days.js";

export const BUCKETS = ["upTo30", "upTo60", "upTo90", "over90", "undated"];

/** The day of debt that synced history cannot date. It sorts before every real day. */
export const UNDATED = "";

/**
 * Spreads `owed` over `debts`, which are `[day, amount]` pairs, newest first, and gives
 * the pairs still unpaid. They add up to `owed`, with any excess under UNDATED.
 */
export const unpaidByDay = (owed, debts) => {
    const unpaid = [];
    let rest = owed;
    for (const [day, amount] of debts) {
        if (rest === 0n) break;
        const part = amount < rest ? amount : rest;
        unpaid.push([day, part]);
        rest -= part;
    }
    if (rest > 0n) unpaid.push([UNDATED, rest]);
    return unpaid;
};

/** Each bucket's first and last day. Debt dated in the future counts as the newest. */
export const bucketRanges = today => {
    const ago = days => addDays(today, -days);
    return {
        upTo30: { from: ago(30), to: "9999-12-31" },
        upTo60: { from: ago(60), to: ago(31) },
        upTo90: { from: ago(90), to: ago(61) },
        over90: { from: "0000-01-01", to: ago(91) },
        undated: { from: UNDATED, to: UNDATED },
    };
};

export const unpaidWithin = (unpaid, { from, to }) =>
    unpaid.reduce(
        (total, [day, amount]) =>
            day >= from && day <= to ? total + amount : total,
        0n,
    );

export const bucketsOf = (unpaid, today) =>
    Object.fromEntries(
        Object.entries(bucketRanges(today)).map(([bucket, range]) => [
            bucket,
            unpaidWithin(unpaid, range),
        ]),
    );
