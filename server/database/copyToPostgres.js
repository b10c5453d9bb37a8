import { insertRows } from "./bulk.js";
import { withDatabase } from "./migrate.js";
import { existingFile, withSoleUse } from "./sqliteFiles.js";

const BATCH_BYTES = 4 * 1024 * 1024;

// Migrations create a table after those that it refers to.
const TABLES_IN_ORDER = `select name from sqlite_schema where type = 'table'
    and name not like 'sqlite%' and name not like 'kysely%' order by rowid`;

const sizeOf = row =>
    Object.values(row).reduce(
        (size, value) => size + 32 + (value?.length ?? 0),
        0,
    );

const copyTable = async (source, trx, table) => {
    let [count, size] = [0, 0];
    const batch = [];
    for (const row of source.prepare(`select * from "${table}"`).iterate()) {
        batch.push(row);
        count += 1;
        size += sizeOf(row);
        if (size > BATCH_BYTES) {
            await insertRows(trx, table, batch.splice(0));
            size = 0;
        }
    }
    await insertRows(trx, table, batch);
    return count;
};

const copyAll = async (source, trx) => {
    for (const table of ["companies", "users"]) {
        if (
            await trx.selectFrom(table).select("id").limit(1).executeTakeFirst()
        ) {
            throw new Error(
                "The PostgreSQL database already holds data. Use an empty one.",
            );
        }
    }
    source.defaultSafeIntegers(true);
    const rows = {};
    for (const table of source.prepare(TABLES_IN_ORDER).pluck().all()) {
        rows[table] = await copyTable(source, trx, table);
    }
    return rows;
};

/** Copies every row in one transaction, and gives the count per table. */
export const copyToPostgres = async ({ dataDir, databaseUrl }) => {
    const file = existingFile(dataDir);
    await withDatabase({ dataDir });
    return withSoleUse(file, source =>
        withDatabase({ databaseUrl }, target =>
            target.write(trx => copyAll(source, trx)),
        ),
    );
};
