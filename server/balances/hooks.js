import { balanceFieldsOf } from "../../core/balances.js";
import { chunks } from "../database/bulk.js";
import { updateDebts } from "./debts.js";
import { updateMovements } from "./movements.js";
import { openStandings, saveStandings } from "./standings.js";
import { recordBalances, updateTotals } from "./totals.js";

const BATCH_SIZE = 500;

// A sync's operations come in batches. What they did to each party waits here, so that
// the party is worked out once.
const newsBySync = new WeakMap();

/** A party's new movements, whether it lost any, and whether its payments changed. */
const newsOf = (trx, id) => {
    if (!newsBySync.has(trx)) newsBySync.set(trx, new Map());
    const all = newsBySync.get(trx);
    if (!all.has(id)) {
        all.set(id, { id, added: [], hasRemoval: false, hasPayment: false });
    }
    return all.get(id);
};

export const onOperations = async (trx, { company, changes }) => {
    const { old, fresh } = await updateMovements(trx, company.id, changes);
    for (const row of fresh.movements) newsOf(trx, row.partyId).added.push(row);
    for (const row of old.movements) newsOf(trx, row.partyId).hasRemoval = true;
    for (const row of old.payments.concat(fresh.payments)) {
        newsOf(trx, row.partyId).hasPayment = true;
    }
};

export const afterSync = async (trx, { company, changes }) => {
    const book = { companyId: company.id, fields: balanceFieldsOf(company) };
    await updateTotals(trx, book, changes.parties);
    await recordBalances(trx, company);

    for (const change of changes.parties) {
        newsOf(trx, (change.after ?? change.before).id).change = change;
    }
    const all = newsBySync.get(trx) ?? new Map();
    // In key order, each batch's rows lie close together.
    for (const ids of chunks([...all.keys()].sort(), BATCH_SIZE)) {
        const news = ids.map(id => all.get(id));
        const standings = await openStandings(trx, book, news);
        const oldestDays = await updateDebts(trx, book, news, standings);
        await saveStandings(trx, book, news, standings, oldestDays);
    }
};
