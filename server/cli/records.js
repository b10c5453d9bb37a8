// What the commands that read or change records share.
import { readConfig } from "../config.js";

/** Runs `work(trx)` as a "read" or "write" on the configured database. */
export const transact = async (mode, work, { mayCreate } = {}) => {
    const { withDatabase } = await import("../database/migrate.js");
    const config = readConfig(process.env);
    // Run from the wrong folder, a command would change a new database and report success.
    if (!mayCreate && !config.databaseUrl && !process.env.DATA_DIR) {
        const { existingFile } = await import("../database/sqliteFiles.js");
        existingFile(config.dataDir);
    }
    return withDatabase(config, database => database[mode](work));
};

export const recordCommand = (parent, usage, description) =>
    parent
        .command(usage)
        .description(description)
        .option("--json", "print one line of JSON");

export const printRecord = (record, { json }) =>
    console.log(JSON.stringify(record, null, json ? 0 : 4));

export const printList = (rows, { json }) => {
    if (json) console.log(JSON.stringify(rows));
    else if (rows.length === 0) console.log("None yet.");
    else console.table(rows);
};
