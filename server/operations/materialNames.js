import { chunks } from "../database/bulk.js";

/**
 * Gives `(id, storeId) => { name, unit, hasMixedUnits }`, or null for a material that is not
 * listed. A material's name and unit can differ between stores, so the store's own row wins.
 */
export const readMaterialNames = async (trx, companyId, ids) => {
    const rowsOf = new Map();
    for (const batch of chunks([...new Set(ids)], 2000)) {
        const rows = await trx
            .selectFrom("materials")
            .select(["id", "storeId", "name", "unit"])
            .where("companyId", "=", companyId)
            .where("id", "in", batch)
            .orderBy("id")
            .orderBy("storeId")
            .execute();
        for (const row of rows) {
            rowsOf.set(row.id, [...(rowsOf.get(row.id) ?? []), row]);
        }
    }
    return (id, storeId) => {
        const all = rowsOf.get(id);
        if (!all) return null;
        const own = all.filter(row => row.storeId === storeId);
        const [{ name, unit }, ...others] = own.length ? own : all;
        const hasMixedUnits = others.some(row => row.unit !== unit);
        return { name, unit: hasMixedUnits ? null : unit, hasMixedUnits };
    };
};
