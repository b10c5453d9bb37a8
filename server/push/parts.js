const code = "code";
const text = "text";
const decimal = "decimal";
const currency = "currency";

/**
 * The tables of an export: how each field is read, the columns that a file must have,
 * and the `key` that identifies a row or, where there is a `parent`, the row it is part of.
 */
export const PARTS = {
    stores: {
        fields: { id: code, name: text },
        needs: ["id", "name"],
        key: ["id"],
    },
    parties: {
        fields: {
            id: code,
            kind: "word",
            name: text,
            phone: code,
            balanceA: decimal,
            balanceB: decimal,
        },
        needs: ["id", "kind", "name"],
        key: ["id"],
    },
    materials: {
        fields: {
            id: code,
            storeId: code,
            name: text,
            barcode: code,
            unit: text,
            qty: decimal,
            minQty: decimal,
            tracksStock: "flag",
            purchasePrice: decimal,
            salePrice: decimal,
            currency,
            purchaseCurrency: currency,
        },
        needs: ["id", "storeId", "name", "qty"],
        key: ["id", "storeId"],
        child: "lots",
    },
    lots: {
        fields: {
            materialId: code,
            storeId: code,
            number: code,
            expiry: "day",
            qty: decimal,
        },
        needs: ["materialId", "storeId", "qty"],
        key: ["materialId", "storeId"],
        parent: "materials",
    },
    summaries: {
        fields: {
            date: "day",
            currency,
            sales: decimal,
            purchases: decimal,
            expenses: decimal,
            profit: decimal,
        },
        needs: ["date", "currency"],
        // An absent figure is zero, and a summary wins over the day's operations.
        needsOneOf: ["sales", "purchases", "expenses", "profit"],
        key: ["date", "currency"],
    },
    operations: {
        fields: {
            id: code,
            storeId: code,
            type: "word",
            number: code,
            date: "time",
            partyId: code,
            currency,
            total: decimal,
            paid: decimal,
            note: text,
        },
        needs: ["id", "type", "date", "currency"],
        key: ["id"],
        child: "lines",
    },
    lines: {
        fields: {
            operationId: code,
            materialId: code,
            name: text,
            qty: decimal,
            price: decimal,
        },
        needs: ["operationId", "qty", "price"],
        key: ["operationId"],
        parent: "operations",
    },
};

/** The parts of a snapshot, in the order in which they are sent. */
export const SENT_PARTS = Object.keys(PARTS).filter(
    part => !PARTS[part].parent,
);

/** A file name, column name or word without its case and spacing. */
export const foldName = name =>
    String(name)
        .normalize("NFKC")
        .toLowerCase()
        .replace(/[\s_\-\p{Cf}]/gu, "");
