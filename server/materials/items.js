// A material as the list shows it, and one store's row as the detail and the export do.
import { LRUCache } from "lru-cache";
import {
    PRICES,
    byExpiry,
    lotTotalOf,
    marginOf,
    nextExpiryOf,
    priceRangesOf,
    quantitiesOf,
    soleOf,
    valueOf,
} from "../../core/materials.js";
import { toDecimal } from "../../core/money.js";
import { statesOf, thresholdOf } from "../../core/stock.js";

const CACHED_CHARACTERS = 4_000_000;

const soleField = (rows, field) => soleOf(rows.map(row => row[field]));

const describePrice = (rows, kind) => {
    const ranges = priceRangesOf(rows, kind);
    const [first] = ranges;
    const isSingle = ranges.length === 1 && first.min === first.max;
    return {
        [PRICES[kind].price]: isSingle ? toDecimal(first.min) : null,
        [PRICES[kind].currency]: first
            ? soleField(ranges, "currency")
            : soleField(rows, PRICES[kind].currency),
        [`${kind}Prices`]: ranges.map(({ currency, min, max }) => ({
            currency,
            min: toDecimal(min),
            max: toDecimal(max),
        })),
    };
};

const describeQuantity = rows => {
    const quantities = quantitiesOf(rows).map(({ unit, qty }) => ({
        unit,
        qty: toDecimal(qty),
    }));
    const { unit = null, qty = null } =
        quantities.length === 1 ? quantities[0] : {};
    return { unit, qty, quantities };
};

export const describeLots = (rows, extras = () => {}) =>
    rows
        .flatMap(row =>
            row.lots.map(lot => ({
                storeId: row.storeId,
                number: lot.number,
                expiry: lot.expiry,
                qty: toDecimal(lot.qty),
                ...extras(lot, row),
            })),
        )
        .sort(byExpiry);

/** What is the same for every member on every day. */
const describeFacts = ({ rows, lead }) => ({
    id: lead.id,
    storeId: soleField(rows, "storeId"),
    name: lead.name,
    barcode: soleField(rows, "barcode"),
    ...describeQuantity(rows),
    ...describePrice(rows, "purchase"),
    ...describePrice(rows, "sale"),
    lots: describeLots(rows),
    nextExpiry: nextExpiryOf(rows),
    tracksStock: rows.some(row => row.tracksStock),
    storeCount: rows.length,
    stockedIn: rows.filter(row => row.qty > 0n).map(row => row.storeId),
});

const describeStates = (rows, { rules, tests }) => ({
    states: statesOf(rows, tests),
    lowStores: rows.filter(tests.low).map(row => ({
        storeId: row.storeId,
        qty: toDecimal(row.qty),
        unit: row.unit,
        threshold: toDecimal(thresholdOf(row, rules)),
    })),
});

export const describeItem = (place, view) => ({
    ...describeFacts(place),
    ...describeStates(place.rows, view),
});

/**
 * Gives `(place, view) => text`: the JSON of `describeItem`. Writing an item costs far
 * more than finding it, so the facts of recently listed ones are kept as text. A sync
 * replaces all of a material's rows, so a row is a key that cannot go stale.
 */
export const createItemWriter = () => {
    const [ofOneStore, ofSeveral] = [0, 1].map(
        () =>
            new LRUCache({
                maxSize: CACHED_CHARACTERS,
                sizeCalculation: text => text.length,
            }),
    );
    return (place, view) => {
        const cache = place.rows.length === 1 ? ofOneStore : ofSeveral;
        let facts = cache.get(place.lead);
        if (facts === undefined) {
            facts = JSON.stringify(describeFacts(place)).slice(0, -1);
            cache.set(place.lead, facts);
        }
        return `${facts},${JSON.stringify(describeStates(place.rows, view)).slice(1)}`;
    };
};

export const describeRow = (row, { rules, tests }) => {
    const margin = marginOf(row);
    return {
        storeId: row.storeId,
        name: row.name,
        barcode: row.barcode,
        unit: row.unit,
        qty: toDecimal(row.qty),
        threshold: row.tracksStock ? toDecimal(thresholdOf(row, rules)) : null,
        tracksStock: row.tracksStock,
        states: statesOf([row], tests),
        purchasePrice: toDecimal(row.purchasePrice),
        purchaseCurrency: row.purchaseCurrency,
        purchaseValue: toDecimal(valueOf(row, "purchase")),
        salePrice: toDecimal(row.salePrice),
        currency: row.currency,
        saleValue: toDecimal(valueOf(row, "sale")),
        margin: toDecimal(margin?.amount),
        marginPercent: toDecimal(margin?.percent),
        lotTotal: toDecimal(lotTotalOf(row)),
    };
};
