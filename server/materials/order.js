// The orders of the list. A listed material's place is `{ tier, group, amount, sortText, id }`,
// compared in that order, and a cursor is the place of a page's last material.
import { NEVER, PRICES, nextExpiryOf } from "../../core/materials.js";
import { compare } from "../../core/money.js";
import { readCursor } from "../http/paging.js";
import { sortTextOf } from "./catalogue.js";
import { byName } from "./nameIndex.js";

export const TIERS = { exactBarcode: 0, other: 1 };
const FIRST = "";
const LAST = "~";

/** With several units, the first store's counts. What is not tracked comes last. */
const byQuantity = isDescending => (place, rows) => {
    const { unit } = rows[0];
    place.group = LAST;
    for (const row of rows) {
        if (row.tracksStock) place.group = FIRST;
        if (row.unit !== unit) continue;
        place.amount = isDescending
            ? place.amount - row.qty
            : place.amount + row.qty;
    }
};

/** Highest first within a currency. The wanted currency leads, and no value comes last. */
const byValue = kind => {
    const field = `${kind}Value`;
    const currencyField = PRICES[kind].currency;
    return (place, rows, wanted) => {
        place.group = LAST;
        for (const row of rows) {
            if (row[field] === null) continue;
            const currency = row[currencyField];
            const group = currency === wanted ? FIRST : currency;
            if (group === place.group) {
                place.amount -= row[field];
            } else if (group < place.group) {
                place.group = group;
                place.amount = -row[field];
            }
        }
    };
};

const RANKINGS = {
    name: () => {},
    quantity: byQuantity(false),
    "-quantity": byQuantity(true),
    value: byValue("purchase"),
    saleValue: byValue("sale"),
    expiry: (place, rows) => {
        place.group = nextExpiryOf(rows) ?? NEVER;
    },
};

export const SORTS = Object.keys(RANKINGS);

export const byPlace = (a, b) =>
    a.tier - b.tier ||
    compare(a.group, b.group) ||
    compare(a.amount, b.amount) ||
    byName(a, b);

/** Gives `entry => place`, with the material's `rows` and `lead`; null if it is not listed. */
export const createPlacing = (filter, { sort, currency }) => {
    const rank = RANKINGS[sort];
    return entry => {
        const rows = filter.rowsOf(entry);
        if (rows === null || !filter.hasStatus(rows)) return null;
        const lead = filter.leadOf(rows);
        const place = {
            tier: filter.isExact(lead) ? TIERS.exactBarcode : TIERS.other,
            group: FIRST,
            amount: 0n,
            sortText: sortTextOf(lead.text),
            id: entry.id,
            rows,
            lead,
        };
        rank(place, rows, currency);
        return place;
    };
};

export const cursorKeyOf = ({ tier, group, amount, sortText, id }) => [
    tier,
    group,
    amount,
    sortText,
    id,
];

export const readPlace = cursor => {
    const values = readCursor(cursor, ["int", "text", "int", "text", "text"]);
    if (!values) return null;
    const [tier, group, amount, sortText, id] = values;
    return { tier: Number(tier), group, amount, sortText, id };
};
