// A material's sales and purchases, from the index that lines.js keeps.
import { sql } from "kysely";
import { dayOf, eachMonth } from "../../core/days.js";
import { abs, toDecimal } from "../../core/money.js";
import { joinAmount, splitSum, withinDays } from "../database/sql.js";
import { unpackLines } from "../sync/packing.js";
import { monthOf } from "./lines.js";

const RECENT_COUNT = 5;

const endOf = (db, table, column, companyId, direction) =>
    db
        .selectFrom(table)
        .select(column)
        .where("companyId", "=", companyId)
        .orderBy(column, direction)
        .limit(1);

/** The first day with an operation, and the months that may hold lines. Null without lines. */
export const readHistory = async (trx, companyId) => {
    const { firstDate, firstMonth, lastMonth } = await trx
        .selectNoFrom([
            endOf(trx, "operations", "date", companyId, "asc").as("firstDate"),
            endOf(trx, "materialLines", "month", companyId, "asc").as(
                "firstMonth",
            ),
            endOf(trx, "materialLines", "month", companyId, "desc").as(
                "lastMonth",
            ),
        ])
        .executeTakeFirst();
    return (
        firstMonth && {
            firstDay: dayOf(firstDate),
            months: eachMonth(`${firstMonth}-01`, `${lastMonth}-01`).map(
                monthOf,
            ),
        }
    );
};

const linesOf = (trx, companyId, materialId, type, months) =>
    trx
        .selectFrom("materialLines")
        .where("companyId", "=", companyId)
        .where("month", "in", months)
        .where("materialId", "=", materialId)
        .where("type", "=", type);

/** `[{ storeId, qty }]` sold in a period, less what was returned. */
export const readSold = async (trx, companyId, materialId, period) => {
    const months = eachMonth(period.from, period.to).map(monthOf);
    const rows = await linesOf(trx, companyId, materialId, "sale", months)
        .where(withinDays("date", period))
        .select(["storeId", ...splitSum(sql.ref("qty"), "qty")])
        .groupBy("storeId")
        .execute();
    return rows.map(row => ({
        storeId: row.storeId,
        qty: joinAmount(row.qtyHigh, row.qtyLow),
    }));
};

/** Looks back in ever longer steps, so a busy material costs one month and an idle one few queries. */
const latestLines = async (trx, companyId, materialId, type, months) => {
    const left = [...months];
    const found = [];
    for (
        let step = 1;
        left.length > 0 && found.length < RECENT_COUNT;
        step *= 3
    ) {
        let query = linesOf(
            trx,
            companyId,
            materialId,
            type,
            left.splice(-step),
        )
            .select(["operationId", "position", "qty"])
            .limit(RECENT_COUNT - found.length);
        for (const column of ["month", "date", "operationId", "position"]) {
            query = query.orderBy(column, "desc");
        }
        found.push(...(await query.execute()));
    }
    return found;
};

/** The latest lines of one type, newest first. */
export const readRecent = async (trx, companyId, materialId, type, months) => {
    const lines = await latestLines(trx, companyId, materialId, type, months);
    if (lines.length === 0) return [];
    const operations = await trx
        .selectFrom("operations")
        .leftJoin("parties", join =>
            join
                .onRef("parties.companyId", "=", "operations.companyId")
                .onRef("parties.id", "=", "operations.partyId"),
        )
        .select([
            "operations.id as operationId",
            "number",
            "date",
            "storeId",
            "parties.name as partyName",
            "currency",
            "lines",
        ])
        .where("operations.companyId", "=", companyId)
        .where(
            "operations.id",
            "in",
            lines.map(line => line.operationId),
        )
        .execute();
    return lines.map(({ operationId, position, qty }) => {
        const operation = operations.find(it => it.operationId === operationId);
        const { price } = unpackLines(operation.lines)[position];
        return {
            ...operation,
            position: Number(position),
            qty: toDecimal(qty),
            price: toDecimal(qty < 0n ? abs(price) : price),
        };
    });
};
