// The rows of the party list. Each sort is one ascending key, so a page is an index range.
import { PAYMENT_TYPE, signsOf } from "../../core/balances.js";
import { dayOf } from "../../core/days.js";
import { PARTY_KINDS } from "../../core/records.js";
import { deleteRows, upsertRows } from "../database/bulk.js";

// PostgreSQL refuses an index entry of more than about 2,700 bytes.
const SORT_NAME_LENGTH = 60;

/** Larger balances rank first, and unknown ones after all that can be sent. */
export const UNKNOWN_RANK = 10n ** 18n;
export const RANK_OF = { balanceA: "rankA", balanceB: "rankB" };

const rankOf = balance => (balance === null ? UNKNOWN_RANK : -balance);
export const balanceOfRank = rank => (rank === UNKNOWN_RANK ? null : -rank);

const standingOf = ({ companyId, fields }, party, stored) => ({
    companyId,
    kind: party.kind,
    id: party.id,
    signs: signsOf(party, fields),
    search: party.search,
    rankA: rankOf(party.balanceA),
    rankB: rankOf(party.balanceB),
    waitRank: null,
    sortName: party.search.trim().slice(0, SORT_NAME_LENGTH).toWellFormed(),
    name: party.name,
    lastPaymentDay: stored?.lastPaymentDay ?? null,
    owingSince: null,
    updatedAt: party.updatedAt,
});

/** Whether a party has come, gone or changed kind. */
export const isRecast = ({ change }) =>
    change?.before?.kind !== change?.after?.kind;

const findLastPayments = async (trx, companyId, standings) => {
    if (standings.length === 0) return;
    const rows = await trx
        .selectFrom("partyPayments")
        .select(eb => ["partyId", "type", eb.fn.max("date").as("date")])
        .where("companyId", "=", companyId)
        .where(
            "partyId",
            "in",
            standings.map(it => it.id),
        )
        .groupBy(["partyId", "type"])
        .execute();
    const days = new Map(
        rows.map(it => [it.type + it.partyId, dayOf(it.date)]),
    );
    for (const standing of standings) {
        const key = PAYMENT_TYPE[standing.kind] + standing.id;
        standing.lastPaymentDay = days.get(key) ?? null;
    }
};

/** The rows of the parties in `news` that exist, by id, up to date but for their wait. */
export const openStandings = async (trx, book, news) => {
    const stored = await trx
        .selectFrom("standings")
        .selectAll()
        .where("companyId", "=", book.companyId)
        .where("kind", "in", PARTY_KINDS)
        .where(
            "id",
            "in",
            news.map(it => it.id),
        )
        .execute();
    const standings = new Map(stored.map(row => [row.id, row]));
    for (const { id, change } of news.filter(it => it.change)) {
        if (!change.after) standings.delete(id);
        else
            standings.set(
                id,
                standingOf(book, change.after, standings.get(id)),
            );
    }
    const unsure = news
        .filter(it => it.hasPayment || isRecast(it))
        .flatMap(it => standings.get(it.id) ?? []);
    await findLastPayments(trx, book.companyId, unsure);
    return standings;
};

/** Those who owe come first, by their last payment or else by their oldest debt. */
const waitOf = ({ lastPaymentDay }, oldestDay) => {
    const owingSince = lastPaymentDay ? null : oldestDay || null;
    const group = oldestDay === undefined ? "2" : "1";
    const since = lastPaymentDay ? `${lastPaymentDay} paid` : owingSince;
    return { owingSince, waitRank: group + (since ?? "") };
};

export const saveStandings = async (trx, book, news, standings, oldestDays) => {
    const left = news.filter(isRecast).flatMap(it => it.change.before ?? []);
    await deleteRows(trx, "standings", book.companyId, ["kind", "id"], left);
    const rows = [];
    for (const standing of standings.values()) {
        const wait = waitOf(standing, oldestDays.get(standing.id));
        // A changed party has no rank yet, so it is always saved.
        if (wait.waitRank !== standing.waitRank) {
            rows.push(Object.assign(standing, wait));
        }
    }
    await upsertRows(trx, "standings", ["companyId", "kind", "id"], rows);
};
