// The rows of the party list. Each sort is one ascending key, so a page is an index range.
import { sql } from "kysely";
import { PAYMENT_TYPE, signsOf } from "../../core/balances.js";
import { dayOf } from "../../core/days.js";
import { deleteRows, upsertRows } from "../database/bulk.js";

// PostgreSQL refuses an index entry of more than about 2,700 bytes.
const SORT_NAME_LENGTH = 60;

/** Larger balances rank first, and unknown ones after all that can be sent. */
export const UNKNOWN_RANK = 10n ** 18n;
export const RANK_OF = { balanceA: "rankA", balanceB: "rankB" };

const rankOf = balance => (balance === null ? UNKNOWN_RANK : -balance);
export const balanceOfRank = rank => (rank === UNKNOWN_RANK ? null : -rank);

const lastPayment = sql`(
    select max(date) from "partyPayments" as payments
    where payments."companyId" = parties."companyId" and "partyId" = parties.id
        and type = case parties.kind
            when 'client' then ${sql.lit(PAYMENT_TYPE.client)}
            else ${sql.lit(PAYMENT_TYPE.supplier)} end
)`;

const listedRank = sql`(
    select "waitRank" from standings
    where standings."companyId" = parties."companyId"
        and standings.kind = parties.kind and standings.id = parties.id
)`;

export const readParties = (trx, companyId, ids) =>
    trx
        .selectFrom("parties")
        .select(["id", "kind", "name", "search", "updatedAt"])
        .select(["balanceA", "balanceB"])
        .select([lastPayment.as("lastPayment"), listedRank.as("listedRank")])
        .where("companyId", "=", companyId)
        .where("id", "in", ids)
        .execute();

/** Those who owe come first, by their last payment or else by their oldest debt. */
const waitOf = (party, oldestDay) => {
    const lastPaymentDay = party.lastPayment && dayOf(party.lastPayment);
    const owingSince = lastPaymentDay ? null : oldestDay || null;
    const group = oldestDay === undefined ? "2" : "1";
    const since = lastPaymentDay ? `${lastPaymentDay} paid` : owingSince;
    return { lastPaymentDay, owingSince, waitRank: group + (since ?? "") };
};

const standingOf = ({ companyId, fields }, party, wait) => ({
    companyId,
    kind: party.kind,
    id: party.id,
    signs: signsOf(party, fields),
    search: party.search,
    rankA: rankOf(party.balanceA),
    rankB: rankOf(party.balanceB),
    sortName: party.search.trim().slice(0, SORT_NAME_LENGTH).toWellFormed(),
    name: party.name,
    updatedAt: party.updatedAt,
    ...wait,
});

/** `changed` maps the ids of the parties that this sync changed to `{ before, after }`. */
export const updateStandings = async (trx, book, batch) => {
    const { ids, parties, oldestDays, changed } = batch;
    const left = ids.flatMap(id => {
        const { before, after } = changed.get(id) ?? {};
        return before && before.kind !== after?.kind ? [before] : [];
    });
    await deleteRows(trx, "standings", book.companyId, ["kind", "id"], left);
    const rows = parties.flatMap(party => {
        const wait = waitOf(party, oldestDays.get(party.id));
        const isSame =
            wait.waitRank === party.listedRank && !changed.has(party.id);
        return isSame ? [] : [standingOf(book, party, wait)];
    });
    await upsertRows(trx, "standings", ["companyId", "kind", "id"], rows);
};
