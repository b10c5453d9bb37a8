// When a watched party's balance calls for an alert.
import { abs, toDecimal } from "./money.js";

const crossingOf = (limit, previous, balance) => {
    if (limit === null) return null;
    const isAbove = value => value !== null && value > limit;
    if (isAbove(previous) === isAbove(balance)) return null;
    return isAbove(balance) ? "above" : "below";
};

const reviewBalance = ({ seen, previous, balance, minChange, limit }) => {
    const crossed = crossingOf(limit, previous, balance);
    // Only a smallest change makes changes add up; otherwise each sync stands alone.
    const hasLimitAlone = limit !== null && minChange === null;
    const isWorthTelling =
        seen === null ||
        (balance !== seen && abs(balance - seen) >= (minChange ?? 0n));
    return {
        isDue: crossed !== null || (isWorthTelling && !hasLimitAlone),
        quietlySeen: hasLimitAlone ? balance : seen,
        change: {
            before: toDecimal(seen),
            after: toDecimal(balance),
            difference: toDecimal(seen === null ? null : balance - seen),
            limit: toDecimal(limit),
            crossed,
        },
    };
};

/**
 * Holds a watch against its party's row `before` and `after` a sync; `before` may be null.
 * Gives the watch as it should be stored, and the `params` of an alert or null.
 */
export const reviewWatch = (watch, { before, after }, company) => {
    // The same debt has the opposite sign for a client and for a supplier.
    const signed = (value, kind) =>
        value === null || kind === after.kind ? value : -value;
    const next = { ...watch, name: after.name, partyKind: after.kind };
    const reviews = [];
    for (const side of ["A", "B"]) {
        const currency = company[`currency${side}`];
        const balance = after[`balance${side}`];
        const seen = signed(watch[`lastSeen${side}`], watch.partyKind);
        next[`lastSeen${side}`] = seen;
        // A balance that was not sent is unknown, which is no change.
        if (currency === null || balance === null) continue;
        const review = reviewBalance({
            seen,
            previous:
                (before && signed(before[`balance${side}`], before.kind)) ??
                seen,
            balance,
            minChange: watch[`minChange${side}`],
            limit: watch[`limit${side}`],
        });
        reviews.push({ ...review, side, currency, balance });
    }
    const isDue = reviews.some(review => review.isDue);
    for (const { side, balance, quietlySeen } of reviews) {
        next[`lastSeen${side}`] = isDue ? balance : quietlySeen;
    }
    if (!isDue) return { watch: next, params: null };
    const changes = reviews
        .map(({ currency, change }) => ({ currency, ...change }))
        .filter(change => change.difference !== "0" || change.crossed);
    const params = { name: after.name, partyKind: after.kind, changes };
    return { watch: next, params };
};
