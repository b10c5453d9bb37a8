// When a material calls for an alert, and what becomes of the alert it already has.
import { compare, toDecimal } from "./money.js";
import { isLow, isOut, lotsAtRisk, lotState, thresholdOf } from "./stock.js";

const byStore = (a, b) => compare(a.storeId, b.storeId);

const lowStock = (rows, rules) => {
    const low = rows
        .filter(row => isLow(row, rules))
        .sort((a, b) => compare(a.qty, b.qty) || byStore(a, b));
    if (low.length === 0) return null;
    const stores = low.map(row => ({
        storeId: row.storeId,
        qty: toDecimal(row.qty),
        unit: row.unit,
        threshold: toDecimal(thresholdOf(row, rules)),
        isOut: isOut(row),
    }));
    return { rank: low[0].qty, params: { name: low[0].name, stores } };
};

const expiry = (rows, rules, window) => {
    const found = rows
        .flatMap(row => lotsAtRisk(row, window).map(lot => ({ row, lot })))
        .sort(
            (a, b) =>
                compare(a.lot.expiry, b.lot.expiry) || byStore(a.row, b.row),
        );
    if (found.length === 0) return null;
    const lots = found.map(({ row, lot }) => ({
        storeId: row.storeId,
        number: lot.number,
        expiry: lot.expiry,
        qty: toDecimal(lot.qty),
        unit: row.unit,
        isExpired: lotState(lot, window) === "expired",
    }));
    return { rank: lots[0].expiry, params: { name: found[0].row.name, lots } };
};

/**
 * For each kind, the cause in one material's rows: `{ params, rank }` or null. The worst
 * store or lot comes first, and a lower rank is more urgent.
 */
export const STOCK_CAUSES = { expiry, low_stock: lowStock };

const troublesOf = ({ stores = [], lots = [] }) =>
    [...stores, ...lots].map(it => ({
        place: JSON.stringify([it.storeId, it.expiry, it.number]),
        isSevere: it.isOut ?? it.isExpired,
    }));

/** Whether a store became low or ran out, or a lot entered the window or expired. */
const hasWorsened = (before, after) => {
    const known = new Map(
        troublesOf(before).map(it => [it.place, it.isSevere]),
    );
    return troublesOf(after).some(
        it => !known.has(it.place) || (it.isSevere && !known.get(it.place)),
    );
};

/**
 * What to do about one member, material and kind. `alert` is the open one or today's, if
 * there is one, and `params` those of the present cause, or null; both hold them as JSON.
 * Gives `{ raise: true }`, which replaces `alert`, or `{ update }`, or null.
 */
export const nextStep = ({ alert, params, isMuted, today, dailyReminders }) => {
    if (params === null || isMuted) {
        const status = params === null ? "resolved" : "muted";
        return alert?.status === "open" ? { update: { status } } : null;
    }
    const isToday = alert?.day === today;
    if (!alert || (!isToday && dailyReminders)) return { raise: true };
    if (alert.status === "open" && alert.params === params) return null;
    const isWorse = hasWorsened(JSON.parse(alert.params), JSON.parse(params));
    if (isWorse && !isToday) return { raise: true };
    // The day has had its alert, so bad news can only make that one unread again.
    return {
        update: { status: "open", params, ...(isWorse && { isRead: 0 }) },
    };
};
