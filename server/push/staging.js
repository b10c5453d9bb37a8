import Database from "better-sqlite3";
import { PARTS } from "./parts.js";

const SCHEMA = `
    PRAGMA journal_mode = OFF;
    CREATE TABLE records (part, key, day, feed, row, json, UNIQUE (part, key));
    CREATE TABLE children (part, key, feed, rows, json);
    CREATE INDEX children_by_parent ON children (part, key);
    BEGIN;
`;

const listSql = order => `
    SELECT key, json, (
        SELECT group_concat(json) FROM (
            SELECT json FROM children
            WHERE children.part = @child AND children.key = records.key ORDER BY rowid
        )
    ) AS children
    FROM records WHERE part = @part ORDER BY ${order}`;

/**
 * Holds an export's records in a temporary database, so that memory does not grow with
 * the export and lines may come in any order. `feed` and `row` say where each came from.
 */
export const openStaging = () => {
    // SQLite deletes a nameless database when it closes, or when the process dies.
    const db = new Database("");
    db.exec(SCHEMA);
    const insert = db.prepare(
        "INSERT OR IGNORE INTO records VALUES (?, ?, ?, ?, ?, ?)",
    );
    const insertChild = db.prepare(
        "INSERT INTO children VALUES (?, ?, ?, ?, ?)",
    );
    const find = db.prepare(
        "SELECT feed, row, json FROM records WHERE part = ? AND key = ?",
    );
    const findChildren = db.prepare(
        "SELECT feed, rows FROM children WHERE part = ? AND key = ? ORDER BY rowid",
    );
    const update = db.prepare(
        "UPDATE records SET json = ? WHERE part = ? AND key = ?",
    );

    return {
        /** False where the key is taken. */
        add: ({ part, key, day, feed, row }, record) =>
            insert.run(part, key, day, feed, row, JSON.stringify(record))
                .changes > 0,
        /** Some lines or lots of one parent, with the `rows` that they came from. */
        addChildren: ({ part, key, feed, rows }, records) =>
            insertChild.run(
                part,
                key,
                feed,
                JSON.stringify(rows),
                JSON.stringify(records).slice(1, -1),
            ),
        find: (part, key) => find.get(part, key),
        findChild: (part, key, index) =>
            findChildren
                .all(part, key)
                .flatMap(({ feed, rows }) =>
                    JSON.parse(rows).map(row => ({ feed, row })),
                )[index],
        update: (part, key, record) =>
            update.run(JSON.stringify(record), part, key),

        /** Lines or lots whose parent is absent: the first of each parent. */
        orphans: part =>
            db
                .prepare(
                    `SELECT key, feed, rows ->> 0 AS row, min(rowid) FROM children WHERE part = ?
                    AND NOT EXISTS (SELECT 1 FROM records WHERE records.part = ? AND records.key = children.key)
                    GROUP BY key`,
                )
                .iterate(part, PARTS[part].parent),

        /** Parents that have lines or lots from several feeds. */
        scattered: part =>
            db
                .prepare(
                    `SELECT key, json_group_array(DISTINCT feed) AS feeds FROM children
                    WHERE part = ? GROUP BY key HAVING min(feed) <> max(feed)`,
                )
                .iterate(part),

        /** A part's records with their lines or lots, in file order or by day. */
        *list(part, { byDay }) {
            const rows = db
                .prepare(listSql(byDay ? "day, rowid" : "rowid"))
                .iterate({ part, child: PARTS[part].child ?? null });
            for (const { key, json, children } of rows) {
                yield {
                    key,
                    record: JSON.parse(json),
                    children: JSON.parse(`[${children ?? ""}]`),
                };
            }
        },
        close: () => db.close(),
    };
};
