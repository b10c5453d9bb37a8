// Finds a page of the list, or all of it, in a catalogue.
import { setImmediate as breathe } from "node:timers/promises";
import { chunks } from "../database/bulk.js";
import { pageOf } from "../http/paging.js";
import {
    TIERS,
    byPlace,
    createPlacing,
    cursorKeyOf,
    readPlace,
} from "./order.js";

const SORTED_AT_ONCE = 5000;

/** The index is in this order already, so the walk stops once the page is full. */
const firstByName = ({ index }, { search }, placeOf, after, count) => {
    const found = [];
    const take = tier => entry => {
        const place = placeOf(entry);
        // A material with several names is listed under one of them.
        if (place?.tier !== tier || place.lead.text !== entry.text)
            return false;
        if (after === null || byPlace(place, after) > 0) found.push(place);
        return found.length >= count;
    };
    if (search.barcodeLine !== null) {
        const isFull = index
            .nearBarcode(search.barcodeLine)
            .some(take(TIERS.exactBarcode));
        if (isFull) return found;
    }
    const start = after?.tier === TIERS.other ? index.placeAfter(after) : 0;
    index.scan(search.words, start, take(TIERS.other));
    return found;
};

/** Looks at every material, but sorts only those that beat the best page so far. */
const firstByRank = ({ byId }, filter, placeOf, after, count) => {
    let best = [];
    let worst = null;
    for (const entry of byId.values()) {
        const place = placeOf(entry);
        if (place === null) continue;
        if (worst !== null && byPlace(place, worst) > 0) continue;
        if (after !== null && byPlace(place, after) <= 0) continue;
        if (best.push(place) === count * 4) {
            best = best.sort(byPlace).slice(0, count);
            worst = best.at(-1);
        }
    }
    return best.sort(byPlace).slice(0, count);
};

export const findPage = (catalogue, filter, query) => {
    const find = query.sort === "name" ? firstByName : firstByRank;
    const places = find(
        catalogue,
        filter,
        createPlacing(filter, query),
        readPlace(query.cursor),
        query.limit + 1,
    );
    return pageOf(places, query.limit, cursorKeyOf);
};

/** The whole list as it stands at the call, whatever is synced while it is sorted. */
export const findAll = async (catalogue, filter, query) => {
    const placeOf = createPlacing(filter, query);
    const materials = Array.from(catalogue.byId.values(), entry => ({
        ...entry,
    }));
    const runs = [];
    for (const batch of chunks(materials, SORTED_AT_ONCE)) {
        runs.push(batch.map(placeOf).filter(Boolean).sort(byPlace));
        await breathe();
    }
    // Sorting runs that are already in order only merges them.
    return runs.flat().sort(byPlace);
};
