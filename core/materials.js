// A material's figures, from its rows in one or more stores. Amounts are units.
import { compare, divide, multiply, sum } from "./money.js";

/** The fields of a row that hold each of its two prices. */
export const PRICES = {
    purchase: { price: "purchasePrice", currency: "purchaseCurrency" },
    sale: { price: "salePrice", currency: "currency" },
};

/** The only known value among `values`, or null if there are several or none. */
export const soleOf = values => {
    const known = values.filter(value => value !== null);
    return known.every(value => value === known[0]) ? (known[0] ?? null) : null;
};

/** `[{ unit, qty }]`, since quantities add up only within one unit. */
export const quantitiesOf = rows => {
    const byUnit = new Map();
    for (const { unit, qty } of rows) {
        byUnit.set(unit, (byUnit.get(unit) ?? 0n) + qty);
    }
    return [...byUnit].map(([unit, qty]) => ({ unit, qty }));
};

/** `[{ currency, min, max }]` of the known prices of one kind. */
export const priceRangesOf = (rows, kind) => {
    const ranges = new Map();
    for (const row of rows) {
        const price = row[PRICES[kind].price];
        if (price === null) continue;
        const currency = row[PRICES[kind].currency];
        const range = ranges.get(currency);
        if (!range) ranges.set(currency, { currency, min: price, max: price });
        else if (price < range.min) range.min = price;
        else if (price > range.max) range.max = price;
    }
    return [...ranges.values()];
};

/** What `qty` of a row is worth. Null with no price, or where stock is not tracked. */
export const valueOf = (row, kind, qty = row.qty) => {
    const price = row[PRICES[kind].price];
    return price === null || !row.tracksStock ? null : multiply(qty, price);
};

/** What one unit earns, also in percent of its sale price. Both prices need one currency. */
export const marginOf = row => {
    const { purchasePrice, salePrice } = row;
    if (purchasePrice === null || salePrice === null) return null;
    if (row.purchaseCurrency !== row.currency) return null;
    const amount = salePrice - purchasePrice;
    const percent = salePrice > 0n ? divide(amount * 100n, salePrice) : null;
    return { amount, percent };
};

/** What a row's lots add up to. Null if it has none. */
export const lotTotalOf = ({ lots }) =>
    lots.length === 0 ? null : sum(lots.map(lot => lot.qty));

/** Sorts after every day. */
export const NEVER = "never";

export const byExpiry = (a, b) => compare(a.expiry ?? NEVER, b.expiry ?? NEVER);

/** The earliest date of a lot that still has stock, or null. */
export const nextExpiryOf = rows => {
    let next = null;
    for (const row of rows) {
        if (!row.tracksStock) continue;
        for (const { expiry, qty } of row.lots) {
            if (expiry !== null && qty > 0n && expiry < (next ?? NEVER)) {
                next = expiry;
            }
        }
    }
    return next;
};
