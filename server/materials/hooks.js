import { upsertRows } from "../database/bulk.js";

export { updateMaterialLines as onOperations } from "./lines.js";

/** A removed row carries no revision, so its removal is noted for catalogues.js. */
export const afterSync = (trx, { company, changes }) => {
    const removed = changes.materials.filter(({ after }) => after === null);
    const ids = new Set(removed.map(({ before }) => before.id));
    return upsertRows(
        trx,
        "materialRemovals",
        ["companyId", "id"],
        [...ids].map(id => ({
            companyId: company.id,
            id,
            revision: company.revision,
        })),
    );
};
