// Keeps each balance spread over the days that are still unpaid, and the company's sum of
// those per day. Ageing is then a sum over days, whatever today is.
import { sql } from "kysely";
import { UNDATED, unpaidByDay } from "../../core/ageing.js";
import { sideOf, signOfKind } from "../../core/balances.js";
import { abs } from "../../core/money.js";
import { chunks, deleteRows, upsertRows } from "../database/bulk.js";
import { precompiled } from "../database/precompiled.js";
import { joinAmount, splitAmount } from "../database/sql.js";
import { signOfRow } from "./movements.js";

const LOOKUP_SIZE = 50;
const PLACES = Array.from({ length: LOOKUP_SIZE }, (_, place) => place);

const packUnpaid = unpaid =>
    JSON.stringify(unpaid.map(([day, amount]) => [day, String(amount)]));

export const unpackUnpaid = packed =>
    JSON.parse(packed).map(([day, amount]) => [day, BigInt(amount)]);

/** Per party and day, the movements that went the way of the party's balance. */
const findDebtDays = precompiled((db, slot) => {
    const wanted = PLACES.map(place => {
        const [id, since, kindSign, direction] = [0, 1, 2, 3].map(at =>
            slot(place * 4 + at),
        );
        return sql`(${sql.lit(place)}, ${id}, ${since}, cast(${kindSign} as integer), cast(${direction} as integer))`;
    });
    // SQLite keeps the order of a cross join, so each party is one range of the key.
    const query = sql`
        with wanted (place, id, since, "kindSign", direction) as (values ${sql.join(wanted)})
        select place, substr(date, 1, 10) as day, sum(abs(high)) as high, sum(abs(low)) as low
        from wanted cross join movements
        where "companyId" = ${slot("companyId")} and "partyId" = id
            and currency = ${slot("currency")} and date >= since
            and (high + low) * direction * ${signOfRow(sql.ref("kindSign"))} > 0
        group by place, day
        order by place desc, day desc`;
    return { compile: () => query.compile(db) };
});

/** Sets each account's `unpaid`, from its movements on or after its `since`. */
const spread = async (trx, scope, accounts) => {
    for (const batch of chunks(accounts, LOOKUP_SIZE)) {
        const values = PLACES.flatMap(place => {
            if (place >= batch.length) return [null, null, 0, 0];
            const { id, since, kind, balance } = batch[place];
            return [id, since, signOfKind(kind), balance > 0n ? 1 : -1];
        });
        const rows = await findDebtDays(trx, Object.assign(values, scope));
        const days = batch.map(() => []);
        for (const { place, day, high, low } of rows) {
            days[Number(place)].push([day, joinAmount(high, low)]);
        }
        batch.forEach((account, place) => {
            account.unpaid = unpaidByDay(abs(account.balance), days[place]);
        });
    }
};

const oldestDayOf = ({ unpaid }) => unpaid.at(-1)[0];

const workOut = async (trx, scope, field, parties, stored) => {
    const accounts = parties
        .filter(party => party[field])
        .map(({ id, kind, [field]: balance }) => ({
            id,
            kind,
            balance,
            since: stored.get(id)?.oldestDay ?? UNDATED,
        }));
    await spread(trx, scope, accounts);
    // What was paid before is nearly always still paid. Where not, all history is read.
    const short = accounts.filter(
        it => it.since !== UNDATED && oldestDayOf(it) === UNDATED,
    );
    for (const account of short) account.since = UNDATED;
    await spread(trx, scope, short);
    return accounts;
};

const addToDays = (trx, scope, removed, added) => {
    const sums = { receivable: new Map(), payable: new Map() };
    const count = (side, unpaid, sign) => {
        for (const [day, amount] of unpaid) {
            sums[side].set(day, (sums[side].get(day) ?? 0n) + sign * amount);
        }
    };
    for (const row of removed) count(row.side, unpackUnpaid(row.unpaid), -1n);
    for (const { side, unpaid } of added) count(side, unpaid, 1n);
    const rows = Object.entries(sums).flatMap(([side, days]) =>
        [...days]
            .filter(([, amount]) => amount !== 0n)
            .map(([day, amount]) => ({
                ...scope,
                side,
                day,
                ...splitAmount(amount),
            })),
    );
    const key = ["companyId", "currency", "side", "day"];
    return upsertRows(trx, "debtsByDay", key, rows, { add: ["high", "low"] });
};

const updateCurrency = async (trx, scope, field, ids, parties) => {
    const { companyId, currency } = scope;
    const found = await trx
        .selectFrom("debts")
        .select(["partyId", "side", "oldestDay", "unpaid"])
        .where("companyId", "=", companyId)
        .where("currency", "=", currency)
        .where("partyId", "in", ids)
        .execute();
    const stored = new Map(found.map(row => [row.partyId, row]));
    const accounts = await workOut(trx, scope, field, parties, stored);

    const [removed, added, rows] = [[], [], []];
    for (const account of accounts) {
        const side = sideOf(account.kind, account.balance);
        const packed = packUnpaid(account.unpaid);
        const before = stored.get(account.id);
        stored.delete(account.id);
        if (before?.side === side && before.unpaid === packed) continue;
        if (before) removed.push(before);
        added.push({ side, unpaid: account.unpaid });
        rows.push({
            companyId,
            currency,
            partyId: account.id,
            side,
            oldestDay: oldestDayOf(account),
            newestDay: account.unpaid[0][0],
            unpaid: packed,
        });
    }
    const cleared = [...stored.values()].map(row => ({ ...row, currency }));
    const key = ["currency", "partyId"];
    await deleteRows(trx, "debts", companyId, key, cleared);
    await upsertRows(trx, "debts", ["companyId", ...key], rows);
    await addToDays(trx, scope, removed.concat(cleared), added);
    return accounts;
};

/**
 * Brings the debts of `ids` up to date; `parties` are those of them that exist. Gives the
 * oldest unpaid day of each party that has a positive balance.
 */
export const updateDebts = async (trx, book, ids, parties) => {
    const oldestDays = new Map();
    for (const { currency, field } of book.fields) {
        const scope = { companyId: book.companyId, currency };
        const accounts = await updateCurrency(trx, scope, field, ids, parties);
        for (const account of accounts.filter(it => it.balance > 0n)) {
            const day = oldestDayOf(account);
            if (!(oldestDays.get(account.id) < day)) {
                oldestDays.set(account.id, day);
            }
        }
    }
    return oldestDays;
};
