/**
 * Opens the configured database. On both engines it gives:
 *
 * - `db`: Kysely, for a read of one query.
 * - `read(trx => …)`: several queries that must see the same moment, since a sync can
 *   commit between any two.
 * - `write(trx => …)`: a durable transaction. Every write goes through it.
 *
 * Inside `read` and `write`, use only `trx`. Integers come back as BigInt, and flags are
 * 0 or 1. `mayBlock` is for threads that answer no requests.
 */
export const openDatabase = async (
    { databaseUrl, dataDir },
    { mayBlock = false } = {},
) =>
    // Each thread loads only the driver that it needs.
    databaseUrl
        ? (await import("./postgres.js")).openPostgres(databaseUrl)
        : (await import("./sqlite.js")).openSqlite(dataDir, { mayBlock });
