import { sql } from "kysely";
import {
    balanceFieldsOf,
    SIGNS_OF_STATUS,
    SIDES,
    sideOf,
} from "../../core/balances.js";
import { abs, compare, toDecimal } from "../../core/money.js";
import { PARTY_KINDS } from "../../core/records.js";
import { searchWords } from "../../core/search.js";
import { precompiled } from "../database/precompiled.js";
import { holdsEveryWord } from "../database/sql.js";
import { gone, invalidInput } from "../errors.js";
import { pageOf, readCursor } from "../http/paging.js";
import { balanceOfRank, RANK_OF, UNKNOWN_RANK } from "./standings.js";

const LARGEST_COUNT = 5;
const SHOWN =
    "id kind name rankA rankB lastPaymentDay owingSince updatedAt".split(" ");
const KEY_OF_SORT = {
    name: ["sortName", "id"],
    balanceA: ["rankA", "sortName", "id"],
    balanceB: ["rankB", "sortName", "id"],
    lastPayment: ["waitRank", "sortName", "id"],
};

const isRank = column => column.startsWith("rank");

export const toParty = row => ({
    id: row.id,
    kind: row.kind,
    name: row.name,
    balanceA: toDecimal(balanceOfRank(row.rankA)),
    balanceB: toDecimal(balanceOfRank(row.rankB)),
    lastPaymentDay: row.lastPaymentDay,
    owingSince: row.owingSince,
    updatedAt: row.updatedAt,
});

const sortedBy = (query, terms) =>
    terms.reduce(
        (sorted, term, place) =>
            sorted.select(term.as(`key${place}`)).orderBy(term),
        query.select(SHOWN),
    );

const firstPageBy = columns =>
    precompiled((db, slot) =>
        sortedBy(db.selectFrom("standings"), columns.map(sql.ref))
            .where("companyId", "=", slot("companyId"))
            .where("kind", "=", slot("kind"))
            .limit(slot("limit")),
    );

const FIRST_PAGE = Object.fromEntries(
    Object.entries(KEY_OF_SORT).map(([sort, key]) => [sort, firstPageBy(key)]),
);

/**
 * A filter may match few rows, and one pass over the table finds those sooner than a walk
 * along a sort's index, so the term is written in a form that no index has.
 */
const filteredTerm = (column, status) => {
    const key = sql.ref(column);
    if (!isRank(column)) return sql`(${key} || '')`;
    // Among parties in credit, the largest credit comes first.
    return status === "credit"
        ? sql`case ${key} when ${sql.lit(UNKNOWN_RANK)} then ${key} else -${key} end`
        : sql`(${key} + 0)`;
};

const readPosition = (cursor, columns) => {
    const kinds = columns.map(it => (isRank(it) ? "int" : "text"));
    const position = readCursor(cursor, kinds);
    if (position && kinds[0] === "int" && abs(position[0]) > UNKNOWN_RANK) {
        throw invalidInput("cursor", "is not from this list");
    }
    return position;
};

const findParties = (db, companyId, query) => {
    const { kind, status, sort, limit, cursor } = query;
    const words = searchWords(query.q ?? "");
    const isFiltered = Boolean(status) || words.length > 0;
    if (kind && !isFiltered && !cursor) {
        return FIRST_PAGE[sort](db, { companyId, kind, limit: limit + 1 });
    }
    const columns = KEY_OF_SORT[sort];
    const position = readPosition(cursor, columns);
    const terms = columns.map((column, place) =>
        isFiltered && place === 0
            ? filteredTerm(column, status)
            : sql.ref(column),
    );
    return sortedBy(db.selectFrom("standings"), terms)
        .where("companyId", "=", companyId)
        .$if(Boolean(kind), it => it.where("kind", "=", kind))
        .$if(Boolean(status), it =>
            it.where("signs", "in", SIGNS_OF_STATUS[status]),
        )
        .$if(words.length > 0, it => it.where(holdsEveryWord("search", words)))
        .$if(Boolean(position), it =>
            it.where(sql`(${sql.join(terms)}) > (${sql.join(position)})`),
        )
        .limit(limit + 1)
        .execute();
};

export const listParties = async (db, companyId, query) => {
    const rows = await findParties(db, companyId, query);
    const { items, nextCursor } = pageOf(rows, query.limit, row =>
        KEY_OF_SORT[query.sort].map((_, place) => row[`key${place}`]),
    );
    return { items: items.map(toParty), nextCursor };
};

const findParty = precompiled((db, slot) =>
    db
        .selectFrom("parties")
        .innerJoin("standings", join =>
            join
                .onRef("standings.companyId", "=", "parties.companyId")
                .onRef("standings.kind", "=", "parties.kind")
                .onRef("standings.id", "=", "parties.id"),
        )
        .select(SHOWN.map(column => `standings.${column}`))
        .select(["phone", "balanceA", "balanceB"])
        .where("parties.companyId", "=", slot("companyId"))
        .where("parties.id", "=", slot("partyId")),
);

export const readParty = async (db, companyId, partyId) => {
    const [party] = await findParty(db, { companyId, partyId });
    if (!party) throw gone("party");
    return party;
};

/** The parties of one kind that lie furthest from zero, in one direction. */
const readExtremes = async (trx, companyId, kind, field, isPositive) => {
    const rank = RANK_OF[field];
    const rows = await trx
        .selectFrom("standings")
        .select(["id as partyId", "kind", "name", `${rank} as rank`])
        .where("companyId", "=", companyId)
        .where("kind", "=", kind)
        .where(rank, ">", isPositive ? -UNKNOWN_RANK : 0)
        .where(rank, "<", isPositive ? 0 : UNKNOWN_RANK)
        .orderBy(rank, isPositive ? "asc" : "desc")
        .orderBy("sortName", isPositive ? "asc" : "desc")
        .orderBy("id", isPositive ? "asc" : "desc")
        .limit(LARGEST_COUNT)
        .execute();
    return rows.map(row => ({ ...row, amount: abs(row.rank) }));
};

/** The largest debtors and creditors per currency, whichever kind they are. */
export const readLargest = async (trx, company) => {
    const items = [];
    for (const { currency, field } of balanceFieldsOf(company)) {
        for (const side of SIDES) {
            const rows = [];
            for (const kind of PARTY_KINDS) {
                const isPositive = sideOf(kind, 1n) === side;
                rows.push(
                    ...(await readExtremes(
                        trx,
                        company.id,
                        kind,
                        field,
                        isPositive,
                    )),
                );
            }
            rows.sort((a, b) => compare(b.amount, a.amount));
            for (const row of rows.slice(0, LARGEST_COUNT)) {
                items.push({
                    ...row,
                    currency,
                    side,
                    amount: toDecimal(row.amount),
                });
            }
        }
    }
    return items;
};
