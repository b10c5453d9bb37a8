import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";

const { INT2, INT4, INT8, NUMERIC } = pg.types.builtins;
const INTEGERS = new Set([INT2, INT4, INT8, NUMERIC]);

// Every integer is a BigInt, as on SQLite. NUMERIC only arises as the sum of integers.
const types = {
    getTypeParser: (type, format) =>
        INTEGERS.has(type) ? BigInt : pg.types.getTypeParser(type, format),
};

const connect = (url, max) => {
    const pool = new pg.Pool({
        connectionString: url,
        max,
        types,
        connectionTimeoutMillis: 10_000,
        keepAlive: true,
        application_name: "sales-portal",
    });
    // A broken connection fails its own query and leaves the pool. Unheard, its error
    // event would end the process.
    const ignore = () => {};
    pool.on("error", ignore);
    pool.on("connect", client => client.on("error", ignore));
    return new Kysely({ dialect: new PostgresDialect({ pool }) });
};

export const openPostgres = url => {
    // Writes that wait for a company's lock must not use up the connections for reads.
    const reader = connect(url, 8);
    const writer = connect(url, 6);
    return {
        engine: "postgres",
        db: reader,
        writer,
        read: work =>
            reader
                .transaction()
                .setIsolationLevel("repeatable read")
                .setAccessMode("read only")
                .execute(work),
        write: work => writer.transaction().execute(work),
        inTurn: work => work(),
        close: () => Promise.all([reader.destroy(), writer.destroy()]),
    };
};
