// Writes of many rows. Building a statement costs more than running it, so each is built
// once for a few fixed row counts and reused.
import { CompiledQuery } from "kysely";

const SIZES = [256, 64, 16, 4, 1];
const statementsByDialect = new Map();

export function* chunks(list, size) {
    for (let start = 0; start < list.length; start += size) {
        yield list.slice(start, start + size);
    }
}

const statementsOf = trx => {
    const dialect = trx.getExecutor().adapter.constructor;
    if (!statementsByDialect.has(dialect)) {
        statementsByDialect.set(dialect, new Map());
    }
    return statementsByDialect.get(dialect);
};

const insertAll = async (trx, table, rows, variant, finish) => {
    if (rows.length === 0) return;
    const columns = Object.keys(rows[0]);
    const statements = statementsOf(trx);
    const statementFor = size => {
        const name = `${table} ${variant} ${size} ${columns}`;
        if (!statements.has(name)) {
            const blank = Object.fromEntries(columns.map(it => [it, 0]));
            const insert = trx
                .insertInto(table)
                .values(Array(size).fill(blank));
            statements.set(name, finish(insert, columns).compile().sql);
        }
        return statements.get(name);
    };
    let next = 0;
    for (const size of SIZES) {
        while (rows.length - next >= size) {
            const values = [];
            for (const end = next + size; next < end; next += 1) {
                for (const column of columns) values.push(rows[next][column]);
            }
            await trx.executeQuery(
                CompiledQuery.raw(statementFor(size), values),
            );
        }
    }
};

/** Every row has the columns of the first. */
export const insertRows = (trx, table, rows) =>
    insertAll(trx, table, rows, "insert", insert => insert);

/**
 * Inserts rows, or replaces those with the same key; no key may occur twice. The columns
 * in `add` are added to the stored ones instead, and those in `append` are joined on.
 */
export const upsertRows = (
    trx,
    table,
    key,
    rows,
    { add = [], append = [] } = {},
) =>
    insertAll(
        trx,
        table,
        rows,
        `upsert ${key} ${add} ${append}`,
        (insert, columns) => {
            const assignments = eb =>
                Object.fromEntries(
                    columns
                        .filter(column => !key.includes(column))
                        .map(column => {
                            const sent = eb.ref(`excluded.${column}`);
                            const joiner =
                                (add.includes(column) && "+") ||
                                (append.includes(column) && "||");
                            return [
                                column,
                                joiner
                                    ? eb(`${table}.${column}`, joiner, sent)
                                    : sent,
                            ];
                        }),
                );
            return insert.onConflict(conflict =>
                columns.length === key.length
                    ? conflict.columns(key).doNothing()
                    : conflict.columns(key).doUpdateSet(assignments),
            );
        },
    );

/** Deletes a company's rows by the values of their `key` columns. */
export const deleteRows = async (trx, table, companyId, key, rows) => {
    for (const batch of chunks(rows, 100)) {
        // Both engines answer each alternative from the key's index.
        await trx
            .deleteFrom(table)
            .where(eb =>
                eb.or(
                    batch.map(row =>
                        eb.and([
                            eb("companyId", "=", companyId),
                            ...key.map(column => eb(column, "=", row[column])),
                        ]),
                    ),
                ),
            )
            .execute();
    }
};
