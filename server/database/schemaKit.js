import { sql } from "kysely";

/**
 * What a migration gets. A column is "text", "int" (64 bits) or "bytes", with "?" if it
 * may be null. Text sorts by bytes on both engines, so they list rows in the same order.
 */
export const schemaKit = (db, engine) => {
    const isSqlite = engine === "sqlite";
    const types = isSqlite
        ? { text: sql`text`, int: sql`integer`, bytes: sql`blob` }
        : { text: sql`text collate "C"`, int: sql`bigint`, bytes: sql`bytea` };

    /**
     * `belongsTo` lists `[columns, table, itsColumns, onDelete = "cascade"]`. `isNarrow`
     * stores a table of short rows in its key's order on SQLite, which saves an index.
     */
    const createTable = (name, { columns, key, belongsTo = [], isNarrow }) => {
        let table = db.schema.createTable(name);
        for (const [column, type] of Object.entries(columns)) {
            table = table.addColumn(column, types[type.replace("?", "")], it =>
                type.endsWith("?") ? it : it.notNull(),
            );
        }
        table = table.addPrimaryKeyConstraint(`${name}Key`, key);
        for (const [own, parent, theirs, onDelete = "cascade"] of belongsTo) {
            table = table.addForeignKeyConstraint(
                `${name}_${own.join("_")}`,
                own,
                parent,
                theirs,
                it => it.onDelete(onDelete),
            );
        }
        // A strict table refuses a float, which is what an overflowing sum turns into.
        const options = isNarrow ? sql`strict, without rowid` : sql`strict`;
        return (isSqlite ? table.modifyEnd(options) : table).execute();
    };

    const createIndex = (table, columns, { isUnique } = {}) => {
        const index = db.schema
            .createIndex(`${table}_by_${columns.join("_")}`.slice(0, 63))
            .on(table)
            .columns(columns);
        return (isUnique ? index.unique() : index).execute();
    };

    return { db, createTable, createIndex };
};
