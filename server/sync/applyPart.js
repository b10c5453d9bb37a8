// Writes one part of a snapshot to its table, and says what changed.
import { chunks, deleteRows, upsertRows } from "../database/bulk.js";
import { withinDays } from "../database/sql.js";
import { ApiError } from "../errors.js";
import { keyOf } from "./parts.js";

const BATCH_SIZE = 5000;
const SAFE_REMOVAL = 20;

const storedRows = async (trx, companyId, part, rows) => {
    const [column] = part.key;
    const found = await trx
        .selectFrom(part.name)
        .selectAll()
        .where("companyId", "=", companyId)
        .where(column, "in", [...new Set(rows.map(row => row[column]))])
        .execute();
    return new Map(found.map(row => [keyOf(part, row), row]));
};

const isSame = (stored, row) =>
    Object.keys(row).every(column => stored[column] === row[column]);

/** The keys that `complete` removes: those in its scope that the request does not name. */
const leftOutKeys = async (trx, { company, confirmRemoval }, sent) => {
    const { part, rows, deleted, complete } = sent;
    const stored = await trx
        .selectFrom(part.name)
        .select(part.key)
        .where("companyId", "=", company.id)
        .where(withinDays("date", complete))
        .execute();
    const named = new Set([...rows, ...deleted].map(row => keyOf(part, row)));
    const keys = stored.filter(row => !named.has(keyOf(part, row)));
    const isDrastic =
        keys.length > SAFE_REMOVAL && keys.length * 2 > stored.length;
    if (isDrastic && !confirmRemoval) {
        throw new ApiError(
            409,
            "removal_needs_confirmation",
            `Nothing was saved: "complete" would remove ${keys.length} of ${stored.length} ${part.name}. If that is meant, send "confirmRemoval": true.`,
            { part: part.name, removed: keys.length, stored: stored.length },
        );
    }
    return keys;
};

const remove = async (trx, { company }, part, keys) => {
    const stored = await storedRows(trx, company.id, part, keys);
    const rows = keys.flatMap(key => stored.get(keyOf(part, key)) ?? []);
    await deleteRows(trx, part.name, company.id, part.key, rows);
    return rows.map(before => ({ before, after: null }));
};

const save = async (trx, sync, part, rows) => {
    const companyId = sync.company.id;
    const stored = await storedRows(trx, companyId, part, rows);
    const stamp = { companyId, ...part.stamp?.(sync) };
    const changes = [];
    for (const sent of rows) {
        const before = stored.get(keyOf(part, sent)) ?? null;
        const row = part.toRow(sent, before);
        if (!before || !isSame(before, row)) {
            changes.push({ before, after: Object.assign(row, stamp) });
        }
    }
    await upsertRows(
        trx,
        part.name,
        ["companyId", ...part.key],
        changes.map(change => change.after),
    );
    return changes;
};

/** Yields lists of `{ before, after }` table rows, in batches so that memory stays flat. */
export async function* applyPart(trx, sync, sent) {
    const { part, rows, deleted, complete } = sent;
    const leftOut = complete ? await leftOutKeys(trx, sync, sent) : [];
    for (const keys of chunks(deleted.concat(leftOut), BATCH_SIZE)) {
        yield await remove(trx, sync, part, keys);
    }
    for (const batch of chunks(rows, BATCH_SIZE)) {
        yield await save(trx, sync, part, batch);
    }
}
