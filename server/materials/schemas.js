import { ALERT_SETTING_RANGES } from "../../core/alerts.js";
import { STOCK_STATES } from "../../core/stock.js";
import {
    arrayOf,
    currency,
    day,
    decimal,
    flag,
    integer,
    listOf,
    nullable,
    object,
    oneOf,
    paging,
    recordId,
    searchText,
    text,
} from "../http/schemas.js";
import { SORTS } from "./order.js";

const amount = nullable(decimal);
const label = nullable(text);
const states = arrayOf(oneOf(STOCK_STATES));

const filter = {
    q: searchText,
    storeId: recordId,
    status: oneOf(STOCK_STATES),
};

const order = {
    sort: {
        ...oneOf(SORTS),
        default: "name",
        description:
            "quantity is lowest first, value (at purchase price) and saleValue are highest first, and expiry is nearest first",
    },
    currency: {
        ...currency,
        description:
            "The currency that leads a sort by value; the company's first by default",
    },
};

export const listQuery = object({}, { ...filter, ...order, ...paging });
export const exportQuery = object({}, { ...filter, ...order });
export const totalsQuery = object(
    {},
    {
        ...filter,
        lowStock: { ...integer, ...ALERT_SETTING_RANGES.lowStock },
        expiryDays: { ...integer, ...ALERT_SETTING_RANGES.expiryDays },
    },
);

const rowFields = {
    name: text,
    barcode: label,
    unit: label,
    purchasePrice: amount,
    purchaseCurrency: nullable(currency),
    salePrice: amount,
    currency: nullable(currency),
    tracksStock: flag,
    states,
};

const lotFields = {
    storeId: text,
    number: label,
    expiry: nullable(day),
    qty: decimal,
};
const priceRanges = arrayOf(object({ currency, min: decimal, max: decimal }));

const itemFields = {
    id: text,
    storeId: label,
    ...rowFields,
    qty: amount,
    quantities: arrayOf(object({ unit: label, qty: decimal })),
    purchasePrices: priceRanges,
    salePrices: priceRanges,
    lots: arrayOf(object(lotFields)),
    nextExpiry: nullable(day),
    storeCount: integer,
    stockedIn: arrayOf(text),
    lowStores: arrayOf(
        object({
            storeId: text,
            qty: decimal,
            unit: label,
            threshold: decimal,
        }),
    ),
};

const storeFields = {
    storeId: text,
    ...rowFields,
    qty: decimal,
    threshold: amount,
    purchaseValue: amount,
    saleValue: amount,
    margin: amount,
    marginPercent: amount,
    lotTotal: amount,
};

export const listReply = listOf(object(itemFields));

export const exportReply = listOf(
    object({
        id: text,
        ...storeFields,
        listedQty: decimal,
        nextExpiry: nullable(day),
        expiringQty: decimal,
        expiredQty: decimal,
    }),
    { today: day },
);

const valuation = object({
    values: arrayOf(
        object({
            currency,
            stock: decimal,
            expiring: decimal,
            expired: decimal,
        }),
    ),
    unpricedRows: integer,
});

export const totalsReply = object({
    today: day,
    expiryDays: integer,
    counts: object(
        Object.fromEntries(
            ["all", ...STOCK_STATES].map(state => [state, integer]),
        ),
    ),
    count: integer,
    purchase: valuation,
    sale: valuation,
    negativeRows: integer,
});

const rate = { sold: decimal, daysLeft: nullable(integer) };

const recentLines = arrayOf(
    object({
        operationId: text,
        position: integer,
        number: label,
        date: text,
        storeId: label,
        partyName: label,
        currency,
        qty: decimal,
        price: decimal,
    }),
);

export const detailReply = object({
    ...itemFields,
    today: day,
    stores: arrayOf(object(storeFields)),
    lots: arrayOf(
        object({
            ...lotFields,
            daysLeft: nullable(integer),
            state: nullable(oneOf(["expiring", "expired"])),
            purchaseValue: amount,
            saleValue: amount,
        }),
    ),
    sales: nullable(
        object({
            from: day,
            to: day,
            days: integer,
            units: arrayOf(object({ unit: label, ...rate })),
            stores: arrayOf(object({ storeId: text, ...rate })),
            unplaced: decimal,
        }),
    ),
    recentSales: recentLines,
    recentPurchases: recentLines,
});
