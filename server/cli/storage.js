import { resolve } from "node:path";
import { readConfig } from "../config.js";

const sqliteDir = postgresTool => {
    const { dataDir, databaseUrl } = readConfig(process.env);
    if (!databaseUrl) return dataDir;
    throw new Error(
        `This is for SQLite. With DATABASE_URL, use ${postgresTool}.`,
    );
};

export const addStorageCommands = program => {
    program
        .command("backup <file>")
        .description("copy the SQLite database to a file, even while serving")
        .option("--force", "replace the file if it exists")
        .action(async (file, options) => {
            const { backUp } = await import("../database/sqliteFiles.js");
            await backUp(sqliteDir("pg_dump"), resolve(file), options);
            console.log(`Backed up to ${file}.`);
        });

    program
        .command("restore <file>")
        .description("put a backup in place, with the server stopped")
        .option("--force", "replace a database that holds data")
        .action(async (file, options) => {
            const { restore } = await import("../database/sqliteFiles.js");
            const kept = await restore(sqliteDir("pg_restore"), file, options);
            console.log(`Restored from ${file}.`);
            if (kept) console.log(`The replaced database is kept as ${kept}.`);
        });

    program
        .command("move-to-postgres")
        .description(
            "copy the database in DATA_DIR to the empty one at DATABASE_URL",
        )
        .action(async () => {
            const config = readConfig(process.env);
            if (!config.databaseUrl) {
                throw new Error(
                    "Set DATABASE_URL to the PostgreSQL database to fill.",
                );
            }
            const { copyToPostgres } =
                await import("../database/copyToPostgres.js");
            const counts = Object.values(await copyToPostgres(config));
            const rows = counts.reduce((sum, count) => sum + count, 0);
            console.log(
                `Copied ${rows} rows. Serve with DATABASE_URL from now on; the SQLite file is unchanged.`,
            );
        });
};
