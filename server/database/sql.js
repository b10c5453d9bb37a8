// Pieces of SQL that several subjects need, and that mean the same on both engines.
import { sql } from "kysely";

const SPLIT = 1_000_000_000n;

/** Rows whose day or wall time lies in a range of days. Either end may be absent. */
export const withinDays =
    (column, { from, to }) =>
    eb =>
        eb.and([
            ...(from ? [eb(column, ">=", from)] : []),
            // "U" sorts just after the "T" that starts a wall time's hours.
            ...(to ? [eb(column, "<", `${to}U`)] : []),
        ]);

/** Rows whose folded text holds every word. `%` and `_` are ordinary characters. */
export const holdsEveryWord = (column, words) => eb =>
    eb.and(
        words.map(word => {
            const pattern = `%${word.replace(/[!%_]/g, "!$&")}%`;
            return sql`${sql.ref(column)} like ${pattern} escape '!'`;
        }),
    );

/** Rows past a keyset cursor, for a list ordered by `columns` all in one direction. */
export const pastCursor = (columns, direction, values) =>
    sql`(${sql.join(columns.map(sql.ref))}) ${sql.raw(direction === "desc" ? "<" : ">")} (${sql.join(values)})`;

/** A sum of amounts can pass 64 bits, so it is selected as `<name>High` and `<name>Low`. */
export const splitSum = (amount, name) => [
    sql`coalesce(sum((${amount}) / ${sql.lit(SPLIT)}), 0)`.as(`${name}High`),
    sql`coalesce(sum((${amount}) % ${sql.lit(SPLIT)}), 0)`.as(`${name}Low`),
];

export const splitAmount = units => ({
    high: units / SPLIT,
    low: units % SPLIT,
});

export const joinAmount = (high, low) => high * SPLIT + low;
