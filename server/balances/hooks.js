import { balanceFieldsOf } from "../../core/balances.js";
import { chunks } from "../database/bulk.js";
import { updateDebts } from "./debts.js";
import { updateMovements } from "./movements.js";
import { readParties, updateStandings } from "./standings.js";
import { recordBalances, updateTotals } from "./totals.js";

const BATCH_SIZE = 500;

// A sync's operations come in batches. Their parties wait here, to be worked out once.
const touchedBySync = new WeakMap();

const touchedIn = trx => {
    if (!touchedBySync.has(trx)) touchedBySync.set(trx, new Set());
    return touchedBySync.get(trx);
};

export const onOperations = async (trx, { company, changes }) => {
    const touched = touchedIn(trx);
    for (const id of await updateMovements(trx, company.id, changes)) {
        touched.add(id);
    }
};

export const afterSync = async (trx, { company, changes }) => {
    const touched = touchedIn(trx);
    for (const { before, after } of changes.parties) {
        touched.add((after ?? before).id);
    }
    const fields = balanceFieldsOf(company);
    const book = { companyId: company.id, fields };
    await updateTotals(trx, book, changes.parties);
    await recordBalances(trx, company);

    const changed = new Map(
        changes.parties.map(it => [(it.after ?? it.before).id, it]),
    );
    for (const ids of chunks([...touched].sort(), BATCH_SIZE)) {
        const parties = await readParties(trx, company.id, ids);
        const oldestDays = await updateDebts(trx, book, ids, parties);
        await updateStandings(trx, book, { ids, parties, oldestDays, changed });
    }
};
