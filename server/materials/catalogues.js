// Keeps the catalogues of recently searched companies, and brings one up to date from the
// revisions in the database, so that it is right whichever server took the sync.
import { setImmediate as breathe } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { readCompany } from "../companies/companies.js";
import { chunks } from "../database/bulk.js";
import { pastCursor } from "../database/sql.js";
import { Catalogue } from "./catalogue.js";
import { groupRows, selectRows } from "./rows.js";

const LIMITS = {
    bytes: 96 * 1024 * 1024,
    /** Rows read in one go, which is as long as other requests wait. */
    chunk: 500,
    /** Past this many changed rows, loading afresh in chunks holds others up less. */
    patch: 1500,
};
const LOADS_AT_ONCE = 2;
const RELOADS = 3;
const IDS_PER_QUERY = 2000;

const byId = storedRows =>
    groupRows(storedRows).map(rows => [rows[0].id, rows]);

/** Holds no transaction, so a sync may land midway. The patch that follows makes up for it. */
const load = async (db, companyId, chunk) => {
    const catalogue = new Catalogue(
        (await readCompany(db, companyId)).revision,
    );
    let unfinished = [];
    for (;;) {
        const last = unfinished.at(-1);
        const found = await selectRows(db, companyId)
            .$if(last !== undefined, query =>
                query.where(
                    pastCursor(["id", "storeId"], "asc", [
                        last.id,
                        last.storeId,
                    ]),
                ),
            )
            .limit(chunk)
            .execute();
        const rows = unfinished.concat(found);
        if (found.length < chunk) {
            catalogue.replace(byId(rows));
            return catalogue;
        }
        // The last material may have more stores in the next chunk.
        const lastId = rows.at(-1).id;
        unfinished = rows.splice(rows.findIndex(row => row.id === lastId));
        catalogue.replace(byId(rows));
        await breathe();
    }
};

const changedIds = (db, table, companyId, since) =>
    db
        .selectFrom(table)
        .select("id")
        .where("companyId", "=", companyId)
        .where("revision", ">", since);

/** Applies what changed since the catalogue's revision, unless that is over `most` rows. */
const patch = async (trx, companyId, catalogue, most) => {
    const { revision } = await readCompany(trx, companyId);
    const changed = changedIds(
        trx,
        "materials",
        companyId,
        catalogue.revision,
    ).unionAll(
        changedIds(trx, "materialRemovals", companyId, catalogue.revision),
    );
    const ids = await changed
        .$if(most !== null, query => query.limit(most + 1))
        .execute();
    if (most !== null && ids.length > most) return false;
    const rows = [];
    for (const batch of chunks(
        [...new Set(ids.map(({ id }) => id))],
        IDS_PER_QUERY,
    )) {
        rows.push(
            ...byId(
                await selectRows(trx, companyId)
                    .where("id", "in", batch)
                    .execute(),
            ),
        );
    }
    catalogue.replace(new Map([...ids.map(({ id }) => [id, []]), ...rows]));
    catalogue.revision = revision;
    return true;
};

/** Gives `company => catalogue`, at the company's revision or a later one. */
export const createCatalogues = (database, limits = LIMITS) => {
    const kept = new LRUCache({
        maxSize: limits.bytes,
        // A company too large for the whole budget is kept alone.
        sizeCalculation: ({ bytes }) => Math.min(bytes, limits.bytes),
    });
    const refreshes = new Map();
    const inTurn = pLimit(LOADS_AT_ONCE);

    const refresh = async companyId => {
        let catalogue = kept.get(companyId);
        const catchUp = most =>
            database.read(trx => patch(trx, companyId, catalogue, most));
        let isCurrent =
            catalogue !== undefined && (await catchUp(limits.patch));
        for (let round = 1; !isCurrent; round += 1) {
            kept.delete(companyId);
            catalogue = await inTurn(() =>
                load(database.db, companyId, limits.chunk),
            );
            // A long run of large syncs must not keep the request waiting for ever.
            isCurrent = await catchUp(round < RELOADS ? limits.patch : null);
        }
        // The cache measures a value only when it is new to it.
        kept.delete(companyId);
        kept.set(companyId, catalogue);
        return catalogue;
    };

    const refreshOnce = companyId => {
        if (!refreshes.has(companyId)) {
            refreshes.set(
                companyId,
                refresh(companyId).finally(() => refreshes.delete(companyId)),
            );
        }
        return refreshes.get(companyId);
    };

    return async ({ id, revision }) => {
        // A refresh that is under way may have begun before this revision.
        const known = await (refreshes.get(id) ?? kept.get(id));
        return known && known.revision >= revision ? known : refreshOnce(id);
    };
};
