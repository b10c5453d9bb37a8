// Keeps sales tallied by material and by client, per day. A month that has ended and is no
// longer being changed is also tallied whole, so that a year costs twelve reads.
import { sql } from "kysely";
import { dayOf } from "../../core/days.js";
import { todayOf } from "../companies/companies.js";
import { upsertRows } from "../database/bulk.js";
import { WHOLE_COMPANY } from "../summaries/dailyTotals.js";
import { linesWithAmounts } from "./lineAmounts.js";
import { entryOf, merge } from "./tally.js";

const KEY = ["companyId", "period", "subject", "storeId", "currency"];
// A day's entries are merged once they have doubled, unless they are as short as this.
const SHORT_ENTRIES = 32_000;

/** A line with no material is tallied by its name. No id can start with NUL. */
export const NAMED_LINE = "\0";

export const monthOf = day => day.slice(0, 7);

/** Collects texts of entries by the row that they belong to. */
const createRows = companyId => {
    const groups = new Map();
    return {
        add(period, subject, storeId, currency, entries) {
            const key = period + subject + currency + storeId;
            if (!groups.has(key)) {
                const row = { companyId, period, subject, storeId, currency };
                groups.set(key, { row, texts: [] });
            }
            groups.get(key).texts.push(entries);
        },
        map: convert => [...groups.values()].map(convert),
    };
};

const mergedRow = ({ row, texts }) => {
    const entries = merge(texts);
    return { ...row, mergedLength: Buffer.byteLength(entries), entries };
};

const lineEntries = (sale, sign, names) => {
    let entries = "";
    for (const { materialId, name, qty, amount } of linesWithAmounts(sale)) {
        entries += entryOf(
            materialId ?? NAMED_LINE + name,
            sign * amount,
            sign * qty,
        );
        if (materialId && name) names?.set(materialId, name);
    }
    return entries;
};

const countSale = (rows, sale, sign, names) => {
    const { date, storeId, currency, partyId, total } = sale;
    const add = (subject, entries) => {
        rows.add(dayOf(date), subject, WHOLE_COMPANY, currency, entries);
        if (storeId) rows.add(dayOf(date), subject, storeId, currency, entries);
    };
    add("material", lineEntries(sale, sign, names));
    if (partyId) add("client", entryOf(partyId, sign * total, 0n));
};

const storedRows = (trx, companyId) =>
    trx
        .selectFrom("salesTallies")
        .selectAll()
        .where("companyId", "=", companyId);

const mergeLongDays = async (trx, companyId, days) => {
    const long = await storedRows(trx, companyId)
        .where("period", "in", days)
        .where(
            sql`octet_length(entries)`,
            ">",
            sql`2 * "mergedLength" + ${sql.lit(SHORT_ENTRIES)}`,
        )
        .execute();
    const rows = long.map(row => mergedRow({ row, texts: [row.entries] }));
    await upsertRows(trx, "salesTallies", KEY, rows);
};

export const tallySales = async (trx, { company, changes, revision }) => {
    const companyId = company.id;
    const rows = createRows(companyId);
    const names = new Map();
    for (const { before, after } of changes) {
        if (before?.type === "sale") countSale(rows, before, -1n);
        if (after?.type === "sale") countSale(rows, after, 1n, names);
    }
    const additions = rows.map(({ row, texts }) => ({
        ...row,
        mergedLength: 0,
        entries: texts.join(""),
    }));
    if (additions.length === 0) return;
    await upsertRows(trx, "salesTallies", KEY, additions, {
        add: ["mergedLength"],
        append: ["entries"],
    });

    const days = [...new Set(additions.map(row => row.period))];
    await mergeLongDays(trx, companyId, days);
    await upsertRows(
        trx,
        "openMonths",
        ["companyId", "month"],
        [...new Set(days.map(monthOf))].map(month => ({
            companyId,
            month,
            revision,
        })),
    );
    await upsertRows(
        trx,
        "lineNames",
        ["companyId", "materialId"],
        [...names].map(([materialId, name]) => ({
            companyId,
            materialId,
            name,
        })),
    );
};

export const closeMonths = async (trx, { company, revision, now }) => {
    const closed = await trx
        .deleteFrom("openMonths")
        .where("companyId", "=", company.id)
        .where("month", "<", monthOf(todayOf(company, now)))
        .where("revision", "<", revision)
        .returning("month")
        .execute();
    for (const { month } of closed) {
        const rows = createRows(company.id);
        const days = await storedRows(trx, company.id)
            .where("period", ">=", `${month}-01`)
            .where("period", "<=", `${month}-31`)
            .execute();
        for (const { subject, storeId, currency, entries } of days) {
            rows.add(month, subject, storeId, currency, entries);
        }
        await upsertRows(trx, "salesTallies", KEY, rows.map(mergedRow));
    }
};
