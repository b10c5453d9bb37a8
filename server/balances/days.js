// The company's figures over time: cash flow, and the totals that each sync recorded.
import { startOfMonth } from "../../core/days.js";
import { compare, toDecimal } from "../../core/money.js";
import { withinDays } from "../database/sql.js";
import { readDailyTotals } from "../summaries/dailyTotals.js";
import { toPosition } from "./totals.js";

/** Days in order, or their months, where `merge(earlier, later)` joins two rows. */
const inPeriods = (days, by, merge) => {
    if (by !== "month") return days;
    const months = new Map();
    for (const row of days) {
        const date = startOfMonth(row.date);
        const key = date + row.currency;
        const merged = months.has(key) ? merge(months.get(key), row) : row;
        months.set(key, { ...merged, date });
    }
    return [...months].sort(([a], [b]) => compare(a, b)).map(([, row]) => row);
};

export const readCashFlow = async (db, companyId, { from, to, by }) => {
    const types = ["receipt", "payment"];
    const days = await readDailyTotals(db, companyId, { from, to, types });
    const add = (a, b) => ({
        ...b,
        receipt: a.receipt + b.receipt,
        payment: a.payment + b.payment,
    });
    return inPeriods(days, by, add).map(row => ({
        date: row.date,
        currency: row.currency,
        receipts: toDecimal(row.receipt),
        payments: toDecimal(row.payment),
        net: toDecimal(row.receipt - row.payment),
    }));
};

export const readBalanceHistory = async (db, companyId, { from, to, by }) => {
    const days = await db
        .selectFrom("balanceHistory")
        .select(["date", "currency", "receivable", "payable"])
        .where("companyId", "=", companyId)
        .where(withinDays("date", { from, to }))
        .orderBy("date")
        .orderBy("currency")
        .execute();
    return inPeriods(days, by, (_, later) => later).map(row =>
        toPosition({
            ...row,
            receivable: BigInt(row.receivable),
            payable: BigInt(row.payable),
        }),
    );
};
