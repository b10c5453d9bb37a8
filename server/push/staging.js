import Database from "better-sqlite3";
import { PARTS } from "./parts.js";

/** A part's own records, a row each. */
const recordTable = (db, part) => {
    db.exec(`CREATE TABLE ${part} (key UNIQUE, day, feed, row, json)`);
    return {
        insert: db.prepare(
            `INSERT OR IGNORE INTO ${part} VALUES (?, ?, ?, ?, ?)`,
        ),
        find: db.prepare(`SELECT feed, row, json FROM ${part} WHERE key = ?`),
        update: db.prepare(`UPDATE ${part} SET json = ? WHERE key = ?`),
    };
};

/** Lines or lots, a row for each run of them that has one parent. */
const childTable = (db, part) => {
    db.exec(`CREATE TABLE ${part} (key, feed, rows, json);
        CREATE INDEX ${part}_by_parent ON ${part} (key, feed)`);
    return {
        insert: db.prepare(`INSERT INTO ${part} VALUES (?, ?, ?, ?)`),
        find: db.prepare(
            `SELECT feed, rows FROM ${part} WHERE key = ? ORDER BY feed, rowid`,
        ),
    };
};

const listSql = (part, { byDay }) => {
    const { child } = PARTS[part];
    const children = child
        ? `(SELECT group_concat(json) FROM (SELECT json FROM ${child} WHERE key = parent.key ORDER BY feed, rowid))`
        : "NULL";
    // One text a row, since each value that leaves SQLite costs more than parsing it.
    return `SELECT concat('[', json, ',[', ${children}, ']]') FROM ${part} AS parent
        ORDER BY ${byDay ? "day, rowid" : "rowid"}`;
};

/**
 * Holds an export's records in a temporary database, so that memory does not grow with
 * the export and lines may come in any order. `feed` and `row` say where each came from.
 */
export const openStaging = () => {
    // SQLite deletes a nameless database when it closes, or when the process dies.
    const db = new Database("");
    db.exec("PRAGMA journal_mode = OFF; BEGIN");
    const tables = Object.fromEntries(
        Object.entries(PARTS).map(([part, { parent }]) => [
            part,
            (parent ? childTable : recordTable)(db, part),
        ]),
    );

    return {
        /** False where the key is taken. */
        add: ({ part, key, day, feed, row }, record) =>
            tables[part].insert.run(key, day, feed, row, JSON.stringify(record))
                .changes > 0,
        /** Some lines or lots of one parent, with the `rows` that they came from. */
        addChildren: ({ part, key, feed, rows }, records) =>
            tables[part].insert.run(
                key,
                feed,
                `[${rows}]`,
                JSON.stringify(records).slice(1, -1),
            ),
        find: (part, key) => tables[part].find.get(key),
        findChild: (part, key, index) =>
            tables[part].find
                .all(key)
                .flatMap(({ feed, rows }) =>
                    JSON.parse(rows).map(row => ({ feed, row })),
                )[index],
        update: (part, key, record) =>
            tables[part].update.run(JSON.stringify(record), key),

        /** The keys of absent parents that have lines or lots. */
        orphans: part =>
            db
                .prepare(
                    `SELECT key FROM ${part} EXCEPT SELECT key FROM ${PARTS[part].parent} ORDER BY key`,
                )
                .pluck()
                .iterate(),

        /** Parents that have lines or lots from several feeds. */
        scattered: part =>
            db
                .prepare(
                    `SELECT key, json_group_array(DISTINCT feed) AS feeds FROM ${part}
                    GROUP BY key HAVING min(feed) <> max(feed)`,
                )
                .iterate(),

        /** A part's `[record, its lines or lots]`, in file order or by day. */
        *list(part, order) {
            if (order.byDay)
                db.exec(
                    `CREATE INDEX IF NOT EXISTS ${part}_by_day ON ${part} (day)`,
                );
            for (const json of db
                .prepare(listSql(part, order))
                .pluck()
                .iterate()) {
                yield JSON.parse(json);
            }
        },
        close: () => db.close(),
    };
};
