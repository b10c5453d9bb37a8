// Finds a page of the list, or all of it. Each material comes as its listed `rows`.
import { setImmediate as breathe } from "node:timers/promises";
import { chunks } from "../database/bulk.js";
import { pageOf } from "../http/paging.js";
import { RANKINGS, TIERS, byPlace, cursorKeyOf, readPlace } from "./order.js";
import { currencyNumber } from "./rowTable.js";
import { leadOf } from "./selection.js";

const SORTED_AT_ONCE = 5000;

/**
 * Visits the place of each listed material: exact barcodes, then the rest by name from
 * `start`, until `visit` gives true. The place is reused, so `visit` copies what it keeps.
 */
const eachPlace = (selection, { sort, currency }, start, visit) => {
    const [rank, wanted] = [RANKINGS[sort], currencyNumber(currency)];
    const place = {
        tier: TIERS.exactBarcode,
        group: 0,
        amount: 0n,
        position: 0,
    };
    const offer = position => {
        if (!selection.hasStatus()) return false;
        place.position = position;
        rank(place, selection, wanted);
        return visit(place);
    };
    const exact = selection.exactPositions();
    if (exact.some(position => selection.moveTo(position) && offer(position)))
        return;
    const offered = new Set(exact);
    place.tier = TIERS.other;
    selection.walk(
        start,
        exact.length === 0
            ? offer
            : position => !offered.has(position) && offer(position),
    );
};

const copyOf = ({ tier, group, amount, position }, { rows }) => ({
    tier,
    group,
    amount,
    position,
    rows,
});

/** Sorts only what beats the best page so far. By name, it stops once the page is full. */
const firstPlaces = (selection, query, after, count) => {
    const isByName = query.sort === "name";
    const start =
        isByName && after?.tier === TIERS.other ? after.position + 1 : 0;
    let best = [];
    let worst = null;
    eachPlace(selection, query, start, place => {
        if (worst !== null && byPlace(place, worst) > 0) return false;
        if (after !== null && byPlace(place, after) <= 0) return false;
        if (best.push(copyOf(place, selection)) === count * 4) {
            best = best.sort(byPlace).slice(0, count);
            worst = best.at(-1);
        }
        return isByName && best.length === count;
    });
    return best.sort(byPlace).slice(0, count);
};

/** Its items are `{ rows, lead }`. */
export const findPage = (selection, query) => {
    const { index, search } = selection;
    const places = firstPlaces(
        selection,
        query,
        readPlace(index, query.cursor),
        query.limit + 1,
    );
    const page = pageOf(places, query.limit, place =>
        cursorKeyOf(index, place),
    );
    const leadAmong = rows =>
        rows.length === 1 || search.words.length === 0
            ? rows[0]
            : leadOf(rows, search);
    return {
        ...page,
        items: page.items.map(({ rows }) => ({ rows, lead: leadAmong(rows) })),
    };
};

/** The whole list as it stands at the call, whatever is synced while it is sorted. */
export const findAll = async (selection, query) => {
    const places = [];
    eachPlace(selection, query, 0, place => {
        places.push(copyOf(place, selection));
    });
    const runs = [];
    for (const batch of chunks(places, SORTED_AT_ONCE)) {
        await breathe();
        runs.push(batch.sort(byPlace));
    }
    // Sorting runs that are already in order only merges them.
    return runs.flat().sort(byPlace);
};
