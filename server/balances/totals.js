// Balances summed over parties. They are grouped by kind and signs, so that every group
// lies on one side in each currency and nothing is netted between parties.
import { sql } from "kysely";
import {
    balanceFieldsOf,
    SIGNS_OF_STATUS,
    signsOf,
    sideOf,
} from "../../core/balances.js";
import { abs, sum, toDecimal } from "../../core/money.js";
import { searchWords } from "../../core/search.js";
import { coverageOf } from "../companies/companies.js";
import { insertRows, upsertRows } from "../database/bulk.js";
import {
    holdsEveryWord,
    joinAmount,
    splitAmount,
    splitSum,
} from "../database/sql.js";
import { RANK_OF, UNKNOWN_RANK } from "./standings.js";

const FIELDS = Object.keys(RANK_OF);
const SUMS = ["count", ...FIELDS.flatMap(it => [`${it}High`, `${it}Low`])];

export const updateTotals = (trx, { companyId, fields }, changes) => {
    const groups = new Map();
    const count = (party, sign) => {
        const { kind } = party;
        const signs = signsOf(party, fields);
        if (!groups.has(kind + signs)) {
            const zeros = Object.fromEntries(SUMS.map(it => [it, 0n]));
            groups.set(kind + signs, { companyId, kind, signs, ...zeros });
        }
        const group = groups.get(kind + signs);
        group.count += sign;
        for (const field of FIELDS) {
            const { high, low } = splitAmount(sign * (party[field] ?? 0n));
            group[`${field}High`] += high;
            group[`${field}Low`] += low;
        }
    };
    for (const { before, after } of changes) {
        if (before) count(before, -1n);
        if (after) count(after, 1n);
    }
    const key = ["companyId", "kind", "signs"];
    const rows = [...groups.values()];
    return upsertRows(trx, "standingTotals", key, rows, { add: SUMS });
};

const sumOfRanks = field =>
    splitSum(
        sql`-nullif(${sql.ref(RANK_OF[field])}, ${sql.lit(UNKNOWN_RANK)})`,
        field,
    );

const readGroups = (db, companyId, { kind, q = "" }) => {
    const words = searchWords(q);
    const groups = words.length
        ? db
              .selectFrom("standings")
              .select(eb => [eb.fn.countAll().as("count")])
              .select(FIELDS.flatMap(sumOfRanks))
              .where(holdsEveryWord("search", words))
              .groupBy(["kind", "signs"])
        : db.selectFrom("standingTotals").select(SUMS).where("count", ">", 0);
    return groups
        .select(["kind", "signs"])
        .where("companyId", "=", companyId)
        .$if(Boolean(kind), it => it.where("kind", "=", kind))
        .execute();
};

const countOf = groups => Number(sum(groups.map(group => group.count)));

const withStatus = (groups, status) =>
    groups.filter(it => !status || SIGNS_OF_STATUS[status].includes(it.signs));

/** A currency in which no balance is known is left out, since its totals are not zero. */
const totalsOf = (company, groups) =>
    balanceFieldsOf(company).flatMap(({ currency, field }, place) => {
        const known = groups.filter(group => group.signs[place] !== "?");
        if (known.length === 0) return [];
        const totals = { receivable: 0n, payable: 0n };
        for (const group of known) {
            const total = joinAmount(
                group[`${field}High`],
                group[`${field}Low`],
            );
            if (total) totals[sideOf(group.kind, total)] += abs(total);
        }
        const unknownCount = countOf(groups) - countOf(known);
        return [{ currency, ...totals, unknownCount }];
    });

/** The totals of the parties that pass a filter, and how many there are of each status. */
export const readTotals = async (db, company, filter = {}) => {
    const groups = await readGroups(db, company.id, filter);
    const counts = { all: countOf(groups) };
    for (const status of Object.keys(SIGNS_OF_STATUS)) {
        counts[status] = countOf(withStatus(groups, status));
    }
    const items = totalsOf(company, withStatus(groups, filter.status));
    return { items, counts };
};

/** The last sync of a day leaves that day's totals. */
export const recordBalances = async (trx, company) => {
    const { items } = await readTotals(trx, company);
    const day = { companyId: company.id, date: coverageOf(company).lastDay };
    await trx
        .deleteFrom("balanceHistory")
        .where(eb => eb.and(day))
        .execute();
    const rows = items.map(({ currency, receivable, payable }) => ({
        ...day,
        currency,
        receivable: String(receivable),
        payable: String(payable),
    }));
    await insertRows(trx, "balanceHistory", rows);
};

/** Totals as they are sent, with the net position. */
export const toPosition = ({ receivable, payable, ...rest }) => ({
    ...rest,
    receivable: toDecimal(receivable),
    payable: toDecimal(payable),
    net: toDecimal(receivable - payable),
});
