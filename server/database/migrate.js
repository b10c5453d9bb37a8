import { readdir } from "node:fs/promises";
import { Migrator } from "kysely";
import { openDatabase } from "./open.js";
import { schemaKit } from "./schemaKit.js";

const FOLDER = new URL("migrations/", import.meta.url);

const loadMigrations = async engine => {
    const migrations = {};
    for (const file of await readdir(FOLDER)) {
        const { up } = await import(new URL(file, FOLDER));
        migrations[file.replace(/\.js$/, "")] = {
            up: db => up(schemaKit(db, engine)),
        };
    }
    return migrations;
};

const migrate = async ({ writer, engine }) => {
    const provider = { getMigrations: () => loadMigrations(engine) };
    const migrator = new Migrator({ db: writer, provider });
    const { error } = await migrator.migrateToLatest();
    if (/previously executed migration .* is missing/.test(error?.message)) {
        throw new Error(
            "This database was made by a newer release of sales-portal. Upgrade sales-portal, or restore a backup made by this release.",
        );
    }
    if (error) throw error;
};

/** Opens the database, brings it up to date, runs `work` and closes it. */
export const withDatabase = async (config, work) => {
    const database = await openDatabase(config, { mayBlock: true });
    try {
        await migrate(database);
        return await work?.(database);
    } finally {
        await database.close();
    }
};
