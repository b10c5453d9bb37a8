import { mkdirSync } from "node:fs";
import { dirname, join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import {
    CompiledQuery,
    Kysely,
    SqliteAdapter,
    SqliteDialect,
    SqliteDriver,
} from "kysely";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";

const LOCK_WAIT = 60_000;
const LOCK_POLL = 10;
// A long log lets one checkpoint write a page that several syncs changed.
const WAL_MB = 64;
const PAGES_PER_MB = 256;
const BEGIN_WRITE = CompiledQuery.raw("begin immediate");

export const sqliteFile = dataDir => join(dataDir, "sales-portal.sqlite");

const connect = (file, { timeout, cacheMb, walMb = WAL_MB }) => {
    const connection = new Sqlite(file, { timeout: LOCK_WAIT });
    connection.defaultSafeIntegers(true);
    connection.pragma("journal_mode = WAL");
    // A reopened WAL database falls back to NORMAL, which can lose the last commits.
    connection.pragma("synchronous = FULL");
    connection.pragma("foreign_keys = ON");
    // An insert of many rows copies each page that it touches, by default to a file.
    connection.pragma("temp_store = MEMORY");
    connection.pragma(`wal_autocheckpoint = ${walMb * PAGES_PER_MB}`);
    connection.pragma(`journal_size_limit = ${2 * WAL_MB * 2 ** 20}`);
    connection.pragma(`cache_size = -${cacheMb * 1024}`);
    connection.pragma(`busy_timeout = ${timeout}`);
    const statements = new LRUCache({
        max: 300,
        memoMethod: text => connection.prepare(text),
    });
    return {
        prepare: text => statements.memo(text),
        close: () => connection.close(),
    };
};

/** Takes the write lock at the start, and waits for it without holding up the thread. */
class WritingDriver extends SqliteDriver {
    async beginTransaction(connection) {
        const deadline = performance.now() + LOCK_WAIT;
        for (;;) {
            try {
                return await connection.executeQuery(BEGIN_WRITE);
            } catch (error) {
                const isBusy = error.code?.startsWith("SQLITE_BUSY");
                if (!isBusy || performance.now() > deadline) throw error;
                await sleep(LOCK_POLL);
            }
        }
    }

    // SQLite rolls back by itself on a full disk. Failing here would hide that cause.
    async rollbackTransaction(connection) {
        await super.rollbackTransaction(connection).catch(error => {
            if (!error.message.includes("no transaction is active"))
                throw error;
        });
    }
}

/** SQLite can roll back schema changes; this lets Kysely's migrator rely on it. */
class WritingAdapter extends SqliteAdapter {
    get supportsTransactionalDdl() {
        return true;
    }
}

class WritingDialect extends SqliteDialect {
    constructor(config) {
        super(config);
        this.createDriver = () => new WritingDriver(config);
        this.createAdapter = () => new WritingAdapter();
    }
}

export const openSqlite = (dataDir, { mayBlock }) => {
    const file = sqliteFile(dataDir);
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    // Reads have a connection of their own, so that a waiting write never delays them.
    const reader = new Kysely({
        dialect: new SqliteDialect({
            database: () => connect(file, { timeout: LOCK_WAIT, cacheMb: 16 }),
        }),
    });
    const writing = mayBlock
        ? { timeout: LOCK_WAIT, cacheMb: 48 }
        : // Checkpoints are left to the writing thread, unless no sync comes to make one.
          { timeout: 0, cacheMb: 4, walMb: 2 * WAL_MB };
    const writer = new Kysely({
        dialect: new WritingDialect({ database: () => connect(file, writing) }),
    });
    const inTurn = pLimit(1);
    return {
        engine: "sqlite",
        db: reader,
        writer,
        read: work => reader.transaction().execute(work),
        write: work => inTurn(() => writer.transaction().execute(work)),
        inTurn,
        close: () => Promise.all([reader.destroy(), writer.destroy()]),
    };
};
