import { sql } from "kysely";
import { dayFigures, METRICS } from "../../core/figures.js";
import { sum } from "../../core/money.js";
import { withinDays } from "../database/sql.js";
import { WHOLE_COMPANY } from "./dailyTotals.js";
import { readDayFigures } from "./figures.js";

const TYPES = { sales: "sale", purchases: "purchase", expenses: "expense" };

// Hops from one store to the next along the key, so that only the range's days are read.
// The stores table would not do, since an operation may name a store that has not arrived.
const storeIdsOf = companyId => sql`(
    with recursive ids (id) as (
        select min("storeId") from "dailyTotals" where "companyId" = ${companyId}
        union all
        select (
            select min("storeId") from "dailyTotals"
            where "companyId" = ${companyId} and "storeId" > ids.id
        ) from ids where ids.id is not null
    ) select id from ids
)`;

const operationCount = sql`"saleCount" + "purchaseCount" + "expenseCount"`;

/** Totals are text that SQL cannot sum, and one joined string costs far less than rows. */
const readStoreTotals = async (trx, companyId, range) => {
    const rows = await trx
        .selectFrom("dailyTotals")
        .select([
            "storeId",
            "currency",
            sql`sum(${operationCount})`.as("count"),
        ])
        .select(
            Object.entries(TYPES).map(([metric, type]) =>
                sql`string_agg(${sql.ref(type)}, ' ')`.as(metric),
            ),
        )
        .where("companyId", "=", companyId)
        .where("storeId", "in", storeIdsOf(companyId))
        .where(withinDays("date", range))
        .where(operationCount, ">", 0)
        .groupBy(["storeId", "currency"])
        .orderBy("storeId")
        .orderBy("currency")
        .execute();
    const total = joined => sum(joined.split(" ").map(BigInt));
    return rows.map(row => ({
        storeId: row.storeId,
        currency: row.currency,
        count: BigInt(row.count),
        ...dayFigures({
            sales: total(row.sales),
            purchases: total(row.purchases),
            expenses: total(row.expenses),
        }),
    }));
};

const totalIn = (rows, currency, field) =>
    sum(rows.filter(row => row.currency === currency).map(row => row[field]));

/** How far `wholes` exceed `parts` in each currency of the wholes. */
const excessOf = (wholes, parts, fields) =>
    [...new Set(wholes.map(row => row.currency))].sort().map(currency => {
        const excess = { currency };
        for (const field of fields) {
            excess[field] =
                totalIn(wholes, currency, field) -
                totalIn(parts, currency, field);
        }
        return excess;
    });

/**
 * Each store's figures over a range, then those of operations with no store. `differences`
 * is what the company's figures have beyond all these, which only sent summaries cause.
 */
export const readStoreFigures = async (trx, companyId, { from, to }) => {
    const totals = await readStoreTotals(trx, companyId, { from, to });
    const wholes = totals.filter(row => row.storeId === WHOLE_COMPANY);
    const stores = totals.filter(row => row.storeId !== WHOLE_COMPANY);
    const storeless = excessOf(wholes, stores, [...METRICS, "count"])
        .filter(row => row.count > 0n)
        .map(row => ({ ...row, storeId: null }));
    const days = await readDayFigures(trx, companyId, { from, to });
    return {
        items: [...stores, ...storeless],
        differences: excessOf(days, wholes, METRICS).filter(row =>
            METRICS.some(metric => row[metric] !== 0n),
        ),
    };
};

/** A store's figures come from operations, which may start later than the summaries do. */
export const readFirstOperationDay = async (trx, companyId) => {
    const { date } = await trx
        .selectFrom("dailyTotals")
        .select(eb => eb.fn.min("date").as("date"))
        .where("companyId", "=", companyId)
        .where("storeId", "=", WHOLE_COMPANY)
        .executeTakeFirst();
    return date;
};
