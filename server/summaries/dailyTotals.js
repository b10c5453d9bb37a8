// Operations summed per day, currency and type, for each store and for the whole company.
// They are kept up to date at sync, so that no screen scans history.
import { dayOf } from "../../core/days.js";
import { OPERATION_TYPES } from "../../core/records.js";
import { chunks, deleteRows, upsertRows } from "../database/bulk.js";
import { withinDays } from "../database/sql.js";

export const WHOLE_COMPANY = "";

const KEY = ["storeId", "date", "currency"];
const COUNT_OF = Object.fromEntries(
    OPERATION_TYPES.map(type => [type, `${type}Count`]),
);

const keyOf = (storeId, date, currency) => date + currency + storeId;

const blankRow = (companyId, storeId, date, currency) => {
    const row = { companyId, storeId, date, currency };
    for (const type of OPERATION_TYPES) {
        row[type] = 0n;
        row[COUNT_OF[type]] = 0n;
    }
    return row;
};

const withTotalsAsText = row => {
    for (const type of OPERATION_TYPES) row[type] = String(row[type]);
    return row;
};

const differencesOf = (companyId, changes) => {
    const rows = new Map();
    const count = ({ date, currency, type, total }, storeId, sign) => {
        const key = keyOf(storeId, dayOf(date), currency);
        if (!rows.has(key)) {
            rows.set(key, blankRow(companyId, storeId, dayOf(date), currency));
        }
        const row = rows.get(key);
        row[type] += sign * total;
        row[COUNT_OF[type]] += sign;
    };
    const countEverywhere = (operation, sign) => {
        count(operation, WHOLE_COMPANY, sign);
        if (operation.storeId) count(operation, operation.storeId, sign);
    };
    for (const { before, after } of changes) {
        if (before) countEverywhere(before, -1n);
        if (after) countEverywhere(after, 1n);
    }
    return rows;
};

const addStored = async (trx, companyId, rows) => {
    const distinct = (batch, column) => [
        ...new Set(batch.map(it => it[column])),
    ];
    const pending = new Set(rows.keys());
    for (const batch of chunks([...rows.values()], 500)) {
        const found = await trx
            .selectFrom("dailyTotals")
            .selectAll()
            .where("companyId", "=", companyId)
            .where("storeId", "in", distinct(batch, "storeId"))
            .where("date", "in", distinct(batch, "date"))
            .execute();
        for (const stored of found) {
            const key = keyOf(stored.storeId, stored.date, stored.currency);
            if (!pending.delete(key)) continue;
            const row = rows.get(key);
            for (const type of OPERATION_TYPES) {
                row[type] += BigInt(stored[type]);
                row[COUNT_OF[type]] += stored[COUNT_OF[type]];
            }
        }
    }
};

const isEmpty = row => OPERATION_TYPES.every(type => !row[COUNT_OF[type]]);

export const updateDailyTotals = async (trx, { company, changes }) => {
    const byKey = differencesOf(company.id, changes);
    await addStored(trx, company.id, byKey);
    const rows = [...byKey.values()];
    await deleteRows(trx, "dailyTotals", company.id, KEY, rows.filter(isEmpty));
    await upsertRows(
        trx,
        "dailyTotals",
        ["companyId", ...KEY],
        rows.filter(row => !isEmpty(row)).map(withTotalsAsText),
    );
};

/**
 * Rows of `{ date, currency }` with each of `types`' total and count, as `sale` and
 * `saleCount`, oldest first. Days with none of those types are left out.
 */
export const readDailyTotals = async (
    db,
    companyId,
    { from, to, storeId, types = OPERATION_TYPES },
) => {
    const counts = types.map(type => COUNT_OF[type]);
    const rows = await db
        .selectFrom("dailyTotals")
        .select(["date", "currency", ...types, ...counts])
        .where("companyId", "=", companyId)
        .where("storeId", "=", storeId ?? WHOLE_COMPANY)
        .where(withinDays("date", { from, to }))
        .where(eb => eb.or(counts.map(count => eb(count, ">", 0))))
        .orderBy("date")
        .orderBy("currency")
        .execute();
    for (const row of rows) {
        for (const type of types) row[type] = BigInt(row[type]);
    }
    return rows;
};
