// Materials as this folder works with them: a row per store, with its lots and search text.
import { searchTextOf } from "../../core/materialSearch.js";
import { byExpiry } from "../../core/materials.js";
import { unpackLots } from "../sync/packing.js";

const NO_LOTS = [];

export const selectRows = (db, companyId) =>
    db
        .selectFrom("materials")
        .select([
            "id",
            "storeId",
            "name",
            "barcode",
            "unit",
            "qty",
            "minQty",
            "tracksStock",
            "purchasePrice",
            "purchaseCurrency",
            "salePrice",
            "currency",
            "lots",
        ])
        .where("companyId", "=", companyId)
        .orderBy("id")
        .orderBy("storeId");

/** Gives one copy of each text that it is handed, since rows repeat most of theirs. */
const createSharing = () => {
    const known = new Map();
    return text => known.get(text) ?? (known.set(text, text), text);
};

const toRow = (stored, share) => ({
    id: share(stored.id),
    storeId: share(stored.storeId),
    name: share(stored.name),
    barcode: share(stored.barcode),
    text: share(searchTextOf(stored)),
    unit: share(stored.unit),
    qty: stored.qty,
    minQty: stored.minQty,
    tracksStock: stored.tracksStock === 1n,
    purchasePrice: stored.purchasePrice,
    purchaseCurrency: share(stored.purchaseCurrency),
    salePrice: stored.salePrice,
    currency: share(stored.currency),
    lots:
        stored.lots === "[]" ? NO_LOTS : unpackLots(stored.lots).sort(byExpiry),
});

/** A list of rows for each material among the results of `selectRows`. */
export const groupRows = storedRows => {
    const share = createSharing();
    const groups = [];
    for (const stored of storedRows) {
        const row = toRow(stored, share);
        if (groups.at(-1)?.[0].id === row.id) groups.at(-1).push(row);
        else groups.push([row]);
    }
    return groups;
};
