// The orders of the list. A listed material's place is `{ tier, group, amount, position }`,
// compared in that order, where `position` is its place among the names.
import { compare } from "../../core/money.js";
import { readCursor } from "../http/paging.js";
import { FLAGS, NO_EXPIRY, NO_VALUE } from "./rowTable.js";

export const TIERS = { exactBarcode: 0, other: 1 };
const FIRST = 0;
const LAST = NO_EXPIRY;

/** With several units, the first store's counts. What is not tracked comes last. */
const byQuantity = (place, { table: { flags, quantities }, from, to }) => {
    let amount = quantities[from];
    let held = flags[from];
    for (let slot = from + 1; slot < to; slot += 1) {
        held |= flags[slot];
        if (flags[slot] & FLAGS.hasFirstUnit) amount += quantities[slot];
    }
    place.group = held & FLAGS.isTracked ? FIRST : LAST;
    place.amount = amount;
};

/** Highest first within a currency. The wanted currency leads, and no value comes last. */
const byValue = (place, { amounts, currencies }, { from, to }, wanted) => {
    let [best, amount] = [LAST, 0n];
    for (let slot = from; slot < to; slot += 1) {
        if (currencies[slot] === NO_VALUE) continue;
        const group = currencies[slot] === wanted ? FIRST : currencies[slot];
        if (group === best) amount += amounts.get(slot);
        else if (group < best) {
            best = group;
            amount = amounts.get(slot);
        }
    }
    place.group = best;
    place.amount = -amount;
};

/** Each sets the `group` and `amount` of a place from the selection's current material. */
export const RANKINGS = {
    name: () => {},
    quantity: byQuantity,
    "-quantity": (place, selection) => {
        byQuantity(place, selection);
        place.amount = -place.amount;
    },
    value: (place, selection, wanted) =>
        byValue(place, selection.table.values.purchase, selection, wanted),
    saleValue: (place, selection, wanted) =>
        byValue(place, selection.table.values.sale, selection, wanted),
    expiry: (place, { table, from, to }) => {
        place.group = LAST;
        for (let slot = from; slot < to; slot += 1)
            place.group = Math.min(place.group, table.expiries[slot]);
    },
};

export const SORTS = Object.keys(RANKINGS);

export const byPlace = (a, b) =>
    a.tier - b.tier ||
    a.group - b.group ||
    compare(a.amount, b.amount) ||
    a.position - b.position;

/** Positions shift with each new name, so a cursor holds the name itself. */
export const cursorKeyOf = (index, { tier, group, amount, position }) => {
    const { sortText, id } = index.entries[position];
    return [tier, group, amount, sortText, id];
};

export const readPlace = (index, cursor) => {
    const values = readCursor(cursor, ["int", "int", "int", "text", "text"]);
    if (!values) return null;
    const [tier, group, amount, sortText, id] = values;
    return {
        tier: Number(tier),
        group: Number(group),
        amount,
        position: index.positionAfter({ sortText, id }) - 1,
    };
};
