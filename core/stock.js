// When stock is low, out, expiring or expired. Lists, counts and alerts all ask here.
//
// A row is one material in one store: `{ id, qty, minQty, tracksStock, lots }`, in units.
// A member's rules are `{ lowStock, minimums }`: units, and units by material id.
import { addDays } from "./days.js";

export const STOCK_STATES = ["low", "out", "expiring", "expired"];

/** The member's own minimum, else the larger of their threshold and the desktop's. */
export const thresholdOf = ({ id, minQty }, { lowStock, minimums }) =>
    minimums.get(id) ??
    (minQty !== null && minQty > lowStock ? minQty : lowStock);

/** No threshold is negative, so a row that is out is also low. */
export const isLow = (row, rules) =>
    Boolean(row.tracksStock) && row.qty <= thresholdOf(row, rules);

export const isOut = row => Boolean(row.tracksStock) && row.qty <= 0n;

/** The days on which a lot's date makes it expiring. */
export const expiryWindow = (today, expiryDays) => ({
    today,
    lastDay: addDays(today, expiryDays),
});

/** "expired", "expiring" or null. A lot is good through its date. */
export const lotState = ({ expiry, qty }, { today, lastDay }) => {
    if (expiry === null || expiry > lastDay || qty <= 0n) return null;
    return expiry < today ? "expired" : "expiring";
};

/** The lots that call for an alert: expiring and expired alike. */
export const lotsAtRisk = (row, window) =>
    row.tracksStock ? row.lots.filter(lot => lotState(lot, window)) : [];

/** A test of a row for each state, by one member's rules on one day. */
export const stateTests = (rules, window) => {
    const hasLot = state => {
        const isInState = lot => lotState(lot, window) === state;
        return row => Boolean(row.tracksStock) && row.lots.some(isInState);
    };
    return {
        low: row => isLow(row, rules),
        out: isOut,
        expiring: hasLot("expiring"),
        expired: hasLot("expired"),
    };
};

/** The states that any of a material's rows is in. */
export const statesOf = (rows, tests) =>
    STOCK_STATES.filter(state => rows.some(tests[state]));
