// Works out which days of a balance are still unpaid. An account is one party's balance in
// one currency: `{ id, kind, balance }`.
import { sql } from "kysely";
import { UNDATED, unpaidByDay } from "../../core/ageing.js";
import { signOfKind } from "../../core/balances.js";
import { dayOf } from "../../core/days.js";
import { abs } from "../../core/money.js";
import { chunks } from "../database/bulk.js";
import { joinAmount } from "../database/sql.js";

const HISTORY_BATCH = 100;

export const packUnpaid = unpaid =>
    JSON.stringify(unpaid.map(([day, amount]) => [day, String(amount)]));

export const unpackUnpaid = packed =>
    JSON.parse(packed).map(([day, amount]) => [day, BigInt(amount)]);

export const oldestDayOf = unpaid => unpaid.at(-1)[0];

/** Adds to `known` the movements that go the way of the balance, and spreads it over them. */
const spread = ({ kind, balance }, known, movements) => {
    const debts = new Map(known);
    for (const { date, high, low, isStated } of movements) {
        const change =
            joinAmount(high, low) * (isStated ? 1n : signOfKind(kind));
        if (change * balance <= 0n) continue;
        const day = dayOf(date);
        debts.set(day, (debts.get(day) ?? 0n) + abs(change));
    }
    const newestFirst = [...debts].sort(([a], [b]) => (a < b ? 1 : -1));
    return unpaidByDay(abs(balance), newestFirst);
};

/**
 * From what was unpaid `before` and the movements `added` since, with no read. Null where
 * the balance reaches back into days that had been paid, of which `before` says nothing.
 */
export const unpaidAfter = (account, before, added) => {
    const oldestDay = oldestDayOf(before);
    const unpaid = spread(
        account,
        before.filter(([day]) => day !== UNDATED),
        added.filter(row => row.date >= oldestDay),
    );
    const isShort = oldestDay !== UNDATED && oldestDayOf(unpaid) === UNDATED;
    return isShort ? null : unpaid;
};

/** Sets each account's `unpaid` from all of its movements. */
export const readUnpaid = async (trx, { companyId, currency }, accounts) => {
    const day = sql`substr(movements.date, 1, 10)`;
    for (const batch of chunks(accounts, HISTORY_BATCH)) {
        const rows = await trx
            .selectFrom("movements")
            .select(["partyId", "isStated", day.as("date")])
            .select(eb => ["high", "low"].map(it => eb.fn.sum(it).as(it)))
            .where("companyId", "=", companyId)
            .where(
                "partyId",
                "in",
                batch.map(it => it.id),
            )
            .where("currency", "=", currency)
            .groupBy(["partyId", day, "isStated", sql`high + low > 0`])
            .execute();
        const movements = new Map(batch.map(it => [it.id, []]));
        for (const row of rows) movements.get(row.partyId).push(row);
        for (const account of batch) {
            account.unpaid = spread(account, [], movements.get(account.id));
        }
    }
};
