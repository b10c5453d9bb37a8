import { startOfMonth } from "../../core/days.js";
import { addFigures, dayFigures } from "../../core/figures.js";
import { withinDays } from "../database/sql.js";
import { readDailyTotals } from "./dailyTotals.js";

const TYPES = ["sale", "purchase", "expense"];

export const sortKeyOf = ({ date, currency }) => date + currency;

const inOrder = byKey => [...byKey.keys()].sort().map(key => byKey.get(key));

export const readSummaries = (trx, companyId, range) =>
    trx
        .selectFrom("summaries")
        .select([
            "date",
            "currency",
            "sales",
            "purchases",
            "expenses",
            "profit",
        ])
        .where("companyId", "=", companyId)
        .where(withinDays("date", range))
        .execute();

/**
 * Figures for each day and currency that has records, oldest first. A sent summary wins
 * over the day's operations, but it has no store, so a store's figures never use one.
 */
export const readDayFigures = async (trx, companyId, { from, to, storeId }) => {
    const days = new Map();
    const put = ({ date, currency }, amounts) => {
        const row = { date, currency, ...dayFigures(amounts) };
        days.set(sortKeyOf(row), row);
    };
    const filter = { from, to, storeId, types: TYPES };
    for (const row of await readDailyTotals(trx, companyId, filter)) {
        const { sale: sales, purchase: purchases, expense: expenses } = row;
        put(row, { sales, purchases, expenses });
    }
    const sent = storeId ? [] : await readSummaries(trx, companyId, filter);
    for (const row of sent) put(row, row);
    return inOrder(days);
};

export const sumByMonth = days => {
    const months = new Map();
    for (const day of days) {
        const month = { date: startOfMonth(day.date), currency: day.currency };
        const sum = months.get(sortKeyOf(month));
        const figures = sum ? addFigures(sum, day) : day;
        months.set(sortKeyOf(month), { ...figures, ...month });
    }
    return inOrder(months);
};
