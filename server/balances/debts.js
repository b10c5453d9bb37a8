// Keeps each balance spread over the days that are still unpaid, and the company's sum of
// those per day. Ageing is then a sum over days, whatever today is.
import { sideOf } from "../../core/balances.js";
import { earlier } from "../../core/days.js";
import { deleteRows, upsertRows } from "../database/bulk.js";
import { splitAmount } from "../database/sql.js";
import { balanceOfRank, isRecast, RANK_OF } from "./standings.js";
import {
    oldestDayOf,
    packUnpaid,
    readUnpaid,
    unpackUnpaid,
    unpaidAfter,
} from "./unpaid.js";

const KEY = ["currency", "partyId"];

const readStored = async (trx, { companyId, currency }, news) => {
    const rows = await trx
        .selectFrom("debts")
        .select(["partyId", "side", "oldestDay", "unpaid"])
        .where("companyId", "=", companyId)
        .where("currency", "=", currency)
        .where(
            "partyId",
            "in",
            news.map(it => it.id),
        )
        .execute();
    return new Map(rows.map(row => [row.partyId, row]));
};

/** The accounts whose debt may have changed. One with no `side` has none any more. */
const workOut = async (trx, scope, field, news, standings, stored) => {
    const accounts = [];
    for (const item of news) {
        const { id, change, hasRemoval } = item;
        const added = item.added.filter(row => row.currency === scope.currency);
        const isRevalued = change?.before?.[field] !== change?.after?.[field];
        const isUpset = hasRemoval || isRecast(item);
        if (added.length === 0 && !isRevalued && !isUpset) continue;

        const standing = standings.get(id);
        const balance = standing && balanceOfRank(standing[RANK_OF[field]]);
        const side = sideOf(standing?.kind, balance);
        const row = stored.get(id);
        const before = row && unpackUnpaid(row.unpaid);
        const account = {
            id,
            kind: standing?.kind,
            balance,
            side,
            row,
            before,
        };
        const carriesOn = side && side === row?.side && !isUpset;
        account.unpaid = carriesOn ? unpaidAfter(account, before, added) : null;
        accounts.push(account);
    }
    await readUnpaid(
        trx,
        scope,
        accounts.filter(it => it.side && !it.unpaid),
    );
    return accounts;
};

const addToDays = (trx, scope, accounts) => {
    const sums = { receivable: new Map(), payable: new Map() };
    const count = (days, unpaid, sign) => {
        for (const [day, amount] of unpaid) {
            days.set(day, (days.get(day) ?? 0n) + sign * amount);
        }
    };
    for (const { row, before, side, unpaid } of accounts) {
        if (row) count(sums[row.side], before, -1n);
        if (side) count(sums[side], unpaid, 1n);
    }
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

/** Writes the accounts, and leaves `stored` as the table now has it. */
const save = async (trx, scope, accounts, stored) => {
    const { companyId, currency } = scope;
    const [cleared, rows] = [[], []];
    for (const { id: partyId, side, unpaid, row } of accounts) {
        if (!side) {
            if (stored.delete(partyId)) cleared.push({ currency, partyId });
            continue;
        }
        const packed = packUnpaid(unpaid);
        if (row?.side === side && row.unpaid === packed) continue;
        rows.push({
            companyId,
            currency,
            partyId,
            side,
            oldestDay: oldestDayOf(unpaid),
            newestDay: unpaid[0][0],
            unpaid: packed,
        });
        stored.set(partyId, rows.at(-1));
    }
    await deleteRows(trx, "debts", companyId, KEY, cleared);
    await upsertRows(trx, "debts", ["companyId", ...KEY], rows);
    await addToDays(trx, scope, accounts);
};

/** Gives the oldest unpaid day of each party in `news` that has a positive balance. */
export const updateDebts = async (trx, book, news, standings) => {
    const oldestDays = new Map();
    for (const { currency, field } of book.fields) {
        const scope = { companyId: book.companyId, currency };
        const stored = await readStored(trx, scope, news);
        const accounts = await workOut(
            trx,
            scope,
            field,
            news,
            standings,
            stored,
        );
        await save(trx, scope, accounts, stored);
        for (const [id, { side, oldestDay }] of stored) {
            if (side !== sideOf(standings.get(id).kind, 1n)) continue;
            oldestDays.set(
                id,
                earlier(oldestDays.get(id) ?? oldestDay, oldestDay),
            );
        }
    }
    return oldestDays;
};
