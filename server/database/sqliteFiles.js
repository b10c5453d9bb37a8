// The SQLite database as a file: backing it up, restoring it, and holding it still.
import { existsSync } from "node:fs";
import { copyFile, mkdir, mkdtemp, open, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import Sqlite from "better-sqlite3";
import { withDatabase } from "./migrate.js";
import { sqliteFile } from "./sqlite.js";

export const existingFile = dataDir => {
    const file = sqliteFile(dataDir);
    if (existsSync(file)) return file;
    throw new Error(`There is no database in ${dataDir}. Check DATA_DIR.`);
};

const withConnection = async (file, options, work) => {
    const connection = new Sqlite(file, { fileMustExist: true, ...options });
    try {
        return await work(connection);
    } finally {
        connection.close();
    }
};

/** Runs `work(connection)` while no other process has the database open, or refuses. */
export const withSoleUse = (file, work) =>
    withConnection(file, { timeout: 0 }, connection => {
        try {
            connection.pragma("locking_mode = EXCLUSIVE");
            connection.exec("begin exclusive; commit");
        } catch (error) {
            if (error.code !== "SQLITE_BUSY") throw error;
            throw new Error("The database is in use. Stop the server first.");
        }
        return work(connection);
    });

/** Makes `target` in a private folder beside it, so that it appears whole or not at all. */
const stage = async (target, make) => {
    await mkdir(dirname(target), { recursive: true, mode: 0o700 });
    const folder = await mkdtemp(join(dirname(target), ".staging-"));
    try {
        await make(folder);
        const handle = await open(sqliteFile(folder), "r+");
        await handle.chmod(0o600);
        await handle.sync();
        await handle.close();
        await rename(sqliteFile(folder), target);
    } finally {
        await rm(folder, { recursive: true, force: true });
    }
};

export const backUp = async (dataDir, target, { force }) => {
    const source = existingFile(dataDir);
    if (
        target.startsWith(source) &&
        /^(-wal|-shm)?$/.test(target.slice(source.length))
    ) {
        throw new Error("That is the live database. Choose another file.");
    }
    if (existsSync(target) && !force) {
        throw new Error(`${target} exists. Add --force to replace it.`);
    }
    await stage(target, folder =>
        // One read transaction, so writes go on and the copy is of one moment.
        withConnection(source, {}, connection =>
            connection.prepare("vacuum into ?").run(sqliteFile(folder)),
        ),
    );
};

const checkBackup = (copy, name) =>
    withConnection(copy, {}, connection => {
        try {
            const verdict = connection.pragma("integrity_check", {
                simple: true,
            });
            if (verdict !== "ok") throw new Error("it is damaged");
            connection.prepare("select 1 from kysely_migration, companies");
        } catch (error) {
            throw new Error(`${name} is not a sound backup: ${error.message}.`);
        }
    });

const holdsData = async file => {
    try {
        return await withSoleUse(file, connection =>
            connection
                .prepare(
                    "select 1 from companies union all select 1 from users",
                )
                .get(),
        );
    } catch (error) {
        // A database too damaged to read is the usual reason to restore, and is kept too.
        if (error.code?.startsWith("SQLITE_")) return true;
        throw error;
    }
};

/** Gives the name under which the replaced database is kept, if there was one. */
export const restore = async (dataDir, backup, { force }) => {
    if (!existsSync(backup)) throw new Error(`${backup} does not exist.`);
    const file = sqliteFile(dataDir);
    const isOccupied = existsSync(file) && (await holdsData(file));
    if (isOccupied && !force) {
        throw new Error(
            `${dataDir} already holds data. Add --force to replace it.`,
        );
    }
    const kept = isOccupied ? `${file}.replaced-${Date.now()}` : null;
    await stage(file, async folder => {
        await copyFile(backup, sqliteFile(folder));
        await checkBackup(sqliteFile(folder), backup);
        await withDatabase({ dataDir: folder });
        for (const suffix of ["", "-wal", "-shm"]) {
            if (!existsSync(file + suffix)) continue;
            await (kept
                ? rename(file + suffix, kept + suffix)
                : rm(file + suffix));
        }
    });
    return kept;
};
