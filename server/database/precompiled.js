import { CompiledQuery } from "kysely";

class Slot {
    constructor(name) {
        this.name = name;
    }
}

/**
 * A query that runs on most requests, built once. `build(db, slot)` writes `slot("name")`
 * where a value goes, and the result is `(db, values) => rows`.
 */
export const precompiled = build => {
    const byDialect = new Map();
    return async (db, values) => {
        const dialect = db.getExecutor().adapter.constructor;
        if (!byDialect.has(dialect)) {
            byDialect.set(dialect, build(db, name => new Slot(name)).compile());
        }
        const { sql, parameters } = byDialect.get(dialect);
        const filled = parameters.map(it =>
            it instanceof Slot ? values[it.name] : it,
        );
        return (await db.executeQuery(CompiledQuery.raw(sql, filled))).rows;
    };
};
