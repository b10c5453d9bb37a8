// The parts of a sync: what each row may hold, and the table row that it becomes.
// `toRow(sent, stored)` gives the columns that are compared to see whether a row changed,
// and `stamp` the columns that record when it did.
import { earlier } from "../../core/days.js";
import { OPERATION_TYPES, PARTY_KINDS } from "../../core/records.js";
import { fold } from "../../core/search.js";
import {
    currency,
    day,
    decimal,
    expiry as expiryDay,
    flag,
    id,
    listOf,
    oneOf,
    optional,
    record,
    required,
    text,
    wallTime,
} from "./fields.js";
import { packEffects, packLines, packLots } from "./packing.js";

const name = text(500);
const label = text(100);

const line = record(
    {
        materialId: optional(id),
        name: optional(name),
        qty: required(decimal),
        price: required(decimal),
    },
    sent =>
        sent.materialId === null &&
        sent.name === null && ["materialId", "is required without a name"],
);

const lot = record({
    expiry: optional(expiryDay),
    qty: required(decimal),
    number: optional(label),
});

const effect = record({
    currency: required(currency),
    amount: required(decimal),
});

const lacksCurrency = sent =>
    sent.currency === null &&
    (sent.salePrice !== null ||
        (sent.purchasePrice !== null && sent.purchaseCurrency === null));

const nextExpiryOf = lots =>
    lots
        .filter(({ expiry, qty }) => expiry !== null && qty > 0n)
        .reduce((first, { expiry }) => earlier(first ?? expiry, expiry), null);

const stores = {
    name: "stores",
    key: ["id"],
    shape: record({ id: required(id), name: required(name) }),
    toRow: sent => sent,
};

const summaries = {
    name: "summaries",
    key: ["date", "currency"],
    isDated: true,
    shape: record({
        date: required(day),
        currency: required(currency),
        sales: optional(decimal, 0n),
        purchases: optional(decimal, 0n),
        expenses: optional(decimal, 0n),
        profit: optional(decimal),
    }),
    toRow: sent => sent,
};

const parties = {
    name: "parties",
    key: ["id"],
    shape: record({
        id: required(id),
        kind: required(oneOf(PARTY_KINDS)),
        name: required(name),
        phone: optional(label),
        balanceA: optional(decimal),
        balanceB: optional(decimal),
    }),
    toRow: sent => ({ ...sent, search: fold(sent.name) }),
    stamp: ({ revision, takenAt }) => ({ revision, updatedAt: takenAt }),
};

const materials = {
    name: "materials",
    key: ["id", "storeId"],
    shape: record(
        {
            id: required(id),
            storeId: required(id),
            name: required(name),
            barcode: optional(label),
            unit: optional(label),
            qty: required(decimal),
            minQty: optional(decimal),
            tracksStock: optional(flag, true),
            purchasePrice: optional(decimal),
            salePrice: optional(decimal),
            currency: optional(currency),
            purchaseCurrency: optional(currency),
            lots: listOf(lot),
        },
        sent => lacksCurrency(sent) && ["currency", "is required with a price"],
    ),
    toRow: (sent, stored) => ({
        ...sent,
        tracksStock: BigInt(sent.tracksStock),
        purchaseCurrency: sent.purchaseCurrency ?? sent.currency,
        lots: sent.lots ? packLots(sent.lots) : (stored?.lots ?? "[]"),
        nextExpiry: sent.lots
            ? nextExpiryOf(sent.lots)
            : (stored?.nextExpiry ?? null),
    }),
    stamp: ({ revision }) => ({ revision }),
};

const operations = {
    name: "operations",
    key: ["id"],
    isDated: true,
    shape: record({
        id: required(id),
        type: required(oneOf(OPERATION_TYPES)),
        date: required(wallTime),
        storeId: optional(id),
        partyId: optional(id),
        number: optional(label),
        currency: required(currency),
        total: required(decimal),
        paid: optional(decimal),
        note: optional(text(4000)),
        effects: listOf(effect),
        lines: listOf(line),
    }),
    toRow: (sent, stored) => ({
        ...sent,
        // Folding can lengthen text, and PostgreSQL limits the size of an index entry.
        search: fold(sent.number ?? "")
            .slice(0, 200)
            .toWellFormed(),
        effects: packEffects(sent.effects),
        lines: sent.lines ? packLines(sent.lines) : (stored?.lines ?? "[]"),
    }),
};

/** Each part's table has the part's name. */
export const PARTS = [stores, summaries, parties, materials, operations];

// Stored text never holds NUL, so it can join a key's two halves.
export const keyOf = ({ key }, row) =>
    key.length === 1 ? row[key[0]] : `${row[key[0]]}\0${row[key[1]]}`;
