import { earlier } from "../../core/days.js";
import { WHOLE_COMPANY } from "./dailyTotals.js";

const firstDays = (trx, table, companyId) =>
    trx
        .selectFrom(table)
        .select(eb => ["currency", eb.fn.min("date").as("date")])
        .where("companyId", "=", companyId)
        .groupBy("currency");

/** The columns of a company that describe its synced history. */
export const describeHistory = async (trx, companyId) => {
    const traded = await firstDays(trx, "dailyTotals", companyId)
        .where("storeId", "=", WHOLE_COMPANY)
        .execute();
    const summarised = await firstDays(trx, "summaries", companyId).execute();
    const rows = [...traded, ...summarised];
    const currencies = new Set(rows.map(row => row.currency));
    return {
        firstDay: rows.length
            ? rows.map(row => row.date).reduce(earlier)
            : null,
        tradedCurrencies: [...currencies].sort().join(" "),
        hasOperations: traded.length ? 1n : 0n,
    };
};
