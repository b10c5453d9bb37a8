// Keeps sales tallied by material and by client, per day. A month that has ended and is no
// longer being changed is also tallied whole, so that a year costs twelve reads.
import { dayOf } from "../../core/days.js";
import { multiply } from "../../core/money.js";
import { todayOf } from "../companies/companies.js";
import { chunks, upsertRows } from "../database/bulk.js";
import { WHOLE_COMPANY } from "../summaries/dailyTotals.js";
import { unpackLines } from "../sync/packing.js";
import { addPacked, addTo, pack } from "./tally.js";

const KEY = ["companyId", "period", "subject", "storeId", "currency"];

/** A line with no material is tallied by its name. No id can start with NUL. */
export const NAMED_LINE = "\0";

export const monthOf = day => day.slice(0, 7);

const createTallies = companyId => {
    const rows = new Map();
    const keyOf = (subject, storeId, period, currency) =>
        `${subject} ${period} ${currency} ${storeId}`;
    return {
        rows,
        find: ({ subject, storeId, period, currency }) =>
            rows.get(keyOf(subject, storeId, period, currency))?.tally,
        open(subject, storeId, period, currency) {
            const key = keyOf(subject, storeId, period, currency);
            if (!rows.has(key)) {
                const row = { companyId, subject, storeId, period, currency };
                rows.set(key, { row, tally: new Map() });
            }
            return rows.get(key).tally;
        },
        save: trx =>
            upsertRows(
                trx,
                "salesTallies",
                KEY,
                [...rows.values()].map(({ row, tally }) => ({
                    ...row,
                    entries: pack(tally),
                })),
            ),
    };
};

const countSale = (tallies, sale, sign, names) => {
    const stores = [WHOLE_COMPANY, ...(sale.storeId ? [sale.storeId] : [])];
    const open = subject =>
        stores.map(storeId =>
            tallies.open(subject, storeId, dayOf(sale.date), sale.currency),
        );
    if (sale.partyId) {
        for (const tally of open("client")) {
            addTo(tally, sale.partyId, sign * sale.total, 0n);
        }
    }
    const materialTallies = open("material");
    for (const { materialId, name, qty, price } of unpackLines(sale.lines)) {
        const id = materialId ?? NAMED_LINE + name;
        const amount = sign * multiply(qty, price);
        for (const tally of materialTallies)
            addTo(tally, id, amount, sign * qty);
        if (materialId && name) names?.set(materialId, name);
    }
};

const storedTallies = (trx, companyId) =>
    trx
        .selectFrom("salesTallies")
        .selectAll()
        .where("companyId", "=", companyId);

export const tallySales = async (trx, { company, changes, revision }) => {
    const companyId = company.id;
    const tallies = createTallies(companyId);
    const names = new Map();
    for (const { before, after } of changes) {
        if (before?.type === "sale") countSale(tallies, before, -1n);
        if (after?.type === "sale") countSale(tallies, after, 1n, names);
    }
    const touched = [...tallies.rows.values()].map(({ row }) => row);
    const distinct = pick => [...new Set(touched.map(pick))];
    for (const days of chunks(
        distinct(row => row.period),
        100,
    )) {
        const stored = await storedTallies(trx, companyId)
            .where("period", "in", days)
            .execute();
        for (const row of stored) {
            const tally = tallies.find(row);
            if (tally) addPacked(tally, row.entries);
        }
    }
    await tallies.save(trx);
    await upsertRows(
        trx,
        "openMonths",
        ["companyId", "month"],
        distinct(row => monthOf(row.period)).map(month => ({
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
        const tallies = createTallies(company.id);
        const days = await storedTallies(trx, company.id)
            .where("period", ">=", `${month}-01`)
            .where("period", "<=", `${month}-31`)
            .execute();
        for (const { subject, storeId, currency, entries } of days) {
            addPacked(tallies.open(subject, storeId, month, currency), entries);
        }
        await tallies.save(trx);
    }
};
