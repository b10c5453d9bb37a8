// A ledger runs backwards from the synced balance: the balance at any point is that
// balance less every movement after the point.
import { sql } from "kysely";
import {
    balanceIn,
    MAX_STATEMENT_ROWS,
    signOfKind,
} from "../../core/balances.js";
import { sum, toDecimal } from "../../core/money.js";
import { readCompany } from "../companies/companies.js";
import { precompiled } from "../database/precompiled.js";
import { joinAmount, pastCursor, withinDays } from "../database/sql.js";
import { ApiError } from "../errors.js";
import { pageOf, readCursor } from "../http/paging.js";
import { readParty } from "./parties.js";

const ORDER = ["movements.date", "operationId"];

const openAccount = async (trx, { company, partyId, query }) => {
    const party = await readParty(trx, company.id, partyId);
    const currency = query.currency ?? company.currencyA;
    const balance = balanceIn(company, party, currency);
    const sign = sql`(case when "isStated" = 1 then 1 else ${sql.lit(signOfKind(party.kind))} end)`;
    const movements = trx
        .selectFrom("movements")
        .where("movements.companyId", "=", company.id)
        .where("movements.partyId", "=", partyId)
        .where("movements.currency", "=", currency);
    const sums = ["high", "low"].map(part =>
        sql`coalesce(sum(${sql.ref(part)} * ${sign}), 0)`.as(part),
    );
    /** The balance before the movements that `conditions` pick, given the one after them. */
    const undo = async (after, ...conditions) => {
        if (after === null) return null;
        const { high, low } = await conditions
            .reduce((query, it) => query.where(it), movements.select(sums))
            .executeTakeFirst();
        return after - joinAmount(high, low);
    };
    const closing = query.to
        ? await undo(balance, sql`date > ${`${query.to}U`}`)
        : balance;
    return { party, currency, closing, sign, movements, sums, undo };
};

const inRange = range => withinDays("movements.date", range);

const readRows = ({ movements, sign }, range, position, limit) =>
    movements
        .leftJoin("operations", join =>
            join
                .onRef("operations.companyId", "=", "movements.companyId")
                .onRef("operations.id", "=", "operationId"),
        )
        .select([...ORDER, "high", "low", sign.as("sign")])
        .select(["type", "number", "total", "paid"])
        .select("operations.currency as totalCurrency")
        .where(inRange(range))
        .$if(Boolean(position), it =>
            it.where(pastCursor(ORDER, "desc", position)),
        )
        .orderBy(ORDER[0], "desc")
        .orderBy(ORDER[1], "desc")
        .limit(limit)
        .execute();

/** The rows with the balance after each, and the balance before the last of them. */
const runBack = (rows, newest) => {
    let balance = newest;
    const items = rows.map(row => {
        const change = joinAmount(row.high, row.low) * row.sign;
        const item = {
            operationId: row.operationId,
            date: row.date,
            change: toDecimal(change),
            balance: toDecimal(balance),
            type: row.type,
            number: row.number,
            total: toDecimal(row.total),
            totalCurrency: row.totalCurrency,
            paid: toDecimal(row.paid),
        };
        if (balance !== null) balance -= change;
        return item;
    });
    return { items, oldest: balance };
};

const hasMovementBefore = async ({ movements }, day) =>
    Boolean(
        day &&
        (await movements
            .select("date")
            .where("date", "<", day)
            .limit(1)
            .executeTakeFirst()),
    );

const describeRange = async (account, { from }, opening) => ({
    currency: account.currency,
    opening: toDecimal(opening),
    closing: toDecimal(account.closing),
    broughtForward: (await hasMovementBefore(account, from))
        ? null
        : toDecimal(opening),
});

export const readLedger = async (trx, request) => {
    const { query } = request;
    const position = readCursor(query.cursor, ["date", "text"]);
    const account = await openAccount(trx, request);
    const { closing, undo } = account;
    const rows = await readRows(account, query, position, query.limit + 1);
    const page = pageOf(rows, query.limit, it => [it.date, it.operationId]);
    const newest = position
        ? await undo(
              closing,
              inRange(query),
              sql`(date, "operationId") >= (${sql.join(position)})`,
          )
        : closing;
    const { items, oldest } = runBack(page.items, newest);
    const last = items.at(-1);
    const opening = page.nextCursor
        ? await undo(
              oldest,
              inRange(query),
              pastCursor(ORDER, "desc", [last.date, last.operationId]),
          )
        : oldest;
    return {
        items,
        nextCursor: page.nextCursor,
        ...(await describeRange(account, query, opening)),
    };
};

/** A job. The whole range is read at one moment, and comes back as JSON text. */
export const writeStatement = (database, request) =>
    database.read(async trx => {
        const { query, company } = request;
        const account = await openAccount(trx, request);
        const rows = await readRows(
            account,
            query,
            null,
            MAX_STATEMENT_ROWS + 1,
        );
        if (rows.length > MAX_STATEMENT_ROWS) {
            throw new ApiError(
                422,
                "statement_too_long",
                `A statement holds at most ${MAX_STATEMENT_ROWS} movements. Choose a shorter range.`,
            );
        }
        const { items, oldest } = runBack(rows, account.closing);
        const { id, kind, name, phone } = account.party;
        const { lastSyncAt } = await readCompany(trx, company.id);
        return JSON.stringify({
            party: { id, kind, name, phone },
            lastSyncAt,
            ...(await describeRange(account, query, oldest)),
            items,
        });
    });

/** The balance at the end of each day or month in which it moved, oldest first. */
export const readBalanceLine = async (trx, request) => {
    const { query } = request;
    const account = await openAccount(trx, request);
    const { currency, closing, movements, sums } = account;
    if (closing === null) return { currency, opening: null, items: [] };
    const period =
        query.by === "month"
            ? sql`substr(date, 1, 7) || '-01'`
            : sql`substr(date, 1, 10)`;
    const rows = await movements
        .select([period.as("period"), ...sums])
        .where(inRange(query))
        .groupBy("period")
        .orderBy("period")
        .execute();
    const changes = rows.map(row => joinAmount(row.high, row.low));
    const opening = closing - sum(changes);
    let balance = opening;
    const items = rows.map((row, place) => {
        balance += changes[place];
        return { date: row.period, balance: toDecimal(balance) };
    });
    return { currency, opening: toDecimal(opening), items };
};

const findNextCurrency = precompiled((db, slot) =>
    db
        .selectFrom("movements")
        .select("currency")
        .where("companyId", "=", slot("companyId"))
        .where("partyId", "=", slot("partyId"))
        .where("currency", ">", slot("after"))
        .orderBy("currency")
        .limit(1),
);

/** The currencies in which a party has movements, at one index seek each. */
export const readMovedCurrencies = async (trx, companyId, partyId) => {
    const currencies = [];
    for (;;) {
        const after = currencies.at(-1) ?? "";
        const [next] = await findNextCurrency(trx, {
            companyId,
            partyId,
            after,
        });
        if (!next) return currencies;
        currencies.push(next.currency);
    }
};
