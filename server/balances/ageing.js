// Reads of what debts.js maintains.
import { sql } from "kysely";
import {
    bucketRanges,
    BUCKETS,
    bucketsOf,
    unpaidWithin,
} from "../../core/ageing.js";
import { balanceFieldsOf, SIDES } from "../../core/balances.js";
import { compare, sum, toDecimal } from "../../core/money.js";
import { todayOf } from "../companies/companies.js";
import { joinAmount } from "../database/sql.js";
import { pageOf, readCursor } from "../http/paging.js";
import { unpackUnpaid } from "./unpaid.js";

const currenciesOf = company => balanceFieldsOf(company).map(it => it.currency);

const toAgeing = ({ currency, side }, unpaid, today) => {
    const buckets = bucketsOf(unpaid, today);
    return {
        currency,
        side,
        total: toDecimal(sum(Object.values(buckets))),
        ...Object.fromEntries(BUCKETS.map(it => [it, toDecimal(buckets[it])])),
    };
};

export const readPartyAgeing = async (db, company, partyId, today) => {
    const rows = await db
        .selectFrom("debts")
        .select(["currency", "side", "unpaid"])
        .where("companyId", "=", company.id)
        .where("currency", "in", currenciesOf(company))
        .where("partyId", "=", partyId)
        .orderBy("currency")
        .execute();
    return rows.map(row => toAgeing(row, unpackUnpaid(row.unpaid), today));
};

export const readAgeing = async (db, company, today) => {
    const { over90 } = bucketRanges(today);
    // All old days are in one bucket, so they can be summed before they are fetched.
    const period = sql`case when day between ${over90.from} and ${over90.to} then ${over90.to} else day end`;
    const rows = await db
        .selectFrom("debtsByDay")
        .select(["currency", "side", period.as("period")])
        .select(eb => [
            eb.fn.sum("high").as("high"),
            eb.fn.sum("low").as("low"),
        ])
        .where("companyId", "=", company.id)
        .groupBy(["currency", "side", "period"])
        .execute();
    return currenciesOf(company)
        .flatMap(currency => SIDES.map(side => ({ currency, side })))
        .map(({ currency, side }) => {
            const unpaid = rows
                .filter(row => row.currency === currency && row.side === side)
                .map(row => [row.period, joinAmount(row.high, row.low)]);
            return toAgeing({ currency, side }, unpaid, today);
        })
        .filter(item => item.total !== "0");
};

const readAmounts = async (trx, companyId, { currency, side }, range) => {
    const rows = await trx
        .selectFrom("debts")
        .select(["partyId", "unpaid"])
        .where("companyId", "=", companyId)
        .where("currency", "=", currency)
        .where("side", "=", side)
        .where("oldestDay", "<=", range.to)
        .where("newestDay", ">=", range.from)
        .execute();
    return rows
        .map(({ partyId, unpaid }) => ({
            partyId,
            amount: unpaidWithin(unpackUnpaid(unpaid), range),
        }))
        .filter(row => row.amount > 0n);
};

const largestFirst = (a, b) =>
    compare(b.amount, a.amount) || compare(a.partyId, b.partyId);

/** A job: the parties with debt in one bucket, largest first, with their total. */
export const listBucket = (database, { company, query, now }) =>
    database.read(async trx => {
        const [amount, partyId] =
            readCursor(query.cursor, ["int", "text"]) ?? [];
        const currency = query.currency ?? company.currencyA;
        const range = bucketRanges(todayOf(company, now))[query.bucket];
        const all = await readAmounts(
            trx,
            company.id,
            { ...query, currency },
            range,
        );
        const rest = all
            .filter(
                it =>
                    !query.cursor || largestFirst(it, { amount, partyId }) > 0,
            )
            .sort(largestFirst);
        const page = pageOf(rest, query.limit, it => [it.amount, it.partyId]);
        const parties = page.items.length
            ? await trx
                  .selectFrom("parties")
                  .select(["id", "kind", "name"])
                  .where("companyId", "=", company.id)
                  .where(
                      "id",
                      "in",
                      page.items.map(it => it.partyId),
                  )
                  .execute()
            : [];
        const partyOf = new Map(parties.map(party => [party.id, party]));
        return {
            items: page.items.map(row => ({
                ...partyOf.get(row.partyId),
                partyId: row.partyId,
                amount: toDecimal(row.amount),
            })),
            nextCursor: page.nextCursor,
            currency,
            count: all.length,
            total: toDecimal(sum(all.map(row => row.amount))),
        };
    });
