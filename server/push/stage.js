import { daysBetween } from "../../core/days.js";
import { toDecimal, toUnits } from "../../core/money.js";
import { possibleDays } from "./dates.js";
import { describePlace, quote } from "./faults.js";
import { PARTS } from "./parts.js";

export const keyOf = (part, record) =>
    JSON.stringify(PARTS[part].key.map(field => record[field]));

export const describeKey = (part, key) =>
    JSON.parse(key)
        .map((value, index) => `${PARTS[part].key[index]} ${quote(value)}`)
        .join(" with ");

const REPEAT_HINTS = {
    operations: `Give files that share numbers an "idPrefix" each; for a file with a row per line, name it under "lines" too.`,
    materials: `For a file with a row per lot or bin, name it under "lots" too.`,
    parties: `Give files that share numbers an "idPrefix" each.`,
};

const isSameValue = (field, first, value) => {
    if (first === value || field === "note") return true;
    // The lines of an invoice are rung up one by one, perhaps across midnight.
    const [from, to] = [first, value].map(time => String(time).slice(0, 10));
    return field === "date" && Math.abs(daysBetween(from, to)) <= 1;
};

/**
 * Gives the function that stages a feed's records. `siblings` are the feeds of the same
 * table: where one holds this part's lines or lots, a record repeats on several rows.
 */
export const createStager = (feed, siblings, { staging, feeds, faults }) => {
    const { part } = feed;
    const { key: keyFields, parent, child } = PARTS[part];
    const childFeeds = siblings.filter(sibling => sibling.part === child);
    const qtyIndex = feed.columnOf("qty")?.index ?? -1;
    // A quantity that is also the lot's adds up. One in a column of its own is repeated.
    const addsQty = childFeeds.some(
        lots => lots.columnOf("qty")?.index === qtyIndex,
    );
    const sharesStockRows =
        part === "lots" && siblings.some(other => other.part === parent);

    const merge = (at, first, record) => {
        const merged = JSON.parse(first.json);
        for (const [field, value] of Object.entries(record)) {
            if (field === "qty" && addsQty) {
                merged.qty = toDecimal(toUnits(merged.qty) + toUnits(value));
            } else if (!isSameValue(field, (merged[field] ??= value), value)) {
                faults.add(
                    feed.placeOf(at.row, field),
                    `${field} is ${quote(value)}, but ${quote(merged[field])} where ${describeKey(part, at.key)} first appears, in row ${first.row}. If the column belongs to the ${child}, set "${field}": null in the "columns" of ${part}.`,
                );
            }
        }
        if (JSON.stringify(merged) !== first.json) {
            staging.update(part, at.key, merged);
        }
    };

    const stageParent = (at, record) => {
        const day = record.date ? possibleDays(record.date)[0] : null;
        if (staging.add({ ...at, day }, record)) return;
        const first = staging.find(part, at.key);
        if (first.feed === at.feed && childFeeds.length > 0) {
            merge(at, first, record);
            return;
        }
        const place = describePlace(feeds[first.feed].placeOf(first.row));
        faults.add(
            feed.placeOf(at.row, keyFields[0]),
            `${describeKey(part, at.key)} is already in ${place}. ${REPEAT_HINTS[part] ?? ""}`.trim(),
        );
    };

    const stageChild = (at, record) => {
        // In an inventory list, a row with neither is stock that is not kept in lots.
        if (sharesStockRows && !record.expiry && !record.number) return;
        const own = {};
        for (const field in record) {
            if (!keyFields.includes(field)) own[field] = record[field];
        }
        staging.addChild(at, own);
    };

    const feedIndex = feeds.indexOf(feed);
    return (row, record) =>
        (parent ? stageChild : stageParent)(
            { part, key: keyOf(part, record), feed: feedIndex, row },
            record,
        );
};

/** Reports lines and lots that have no parent, or that overlapping files would double. */
export const checkChildren = (part, { staging, feeds, faults }) => {
    const { parent, key: keyFields } = PARTS[part];
    for (const { key, feed, row } of staging.orphans(part)) {
        faults.add(
            feeds[feed].placeOf(row, keyFields[0]),
            `the export's ${parent} have no ${describeKey(parent, key)}. If they have an "idPrefix", their ${part} need the same.`,
        );
    }
    for (const { key, feeds: indexes } of staging.scattered(part)) {
        const holders = JSON.parse(indexes).map(index => feeds[index]);
        if (new Set(holders.map(feed => feed.entry)).size < holders.length) {
            faults.add(
                { file: holders.map(feed => feed.table.file).join(" and ") },
                `each holds ${part} of ${describeKey(parent, key)}. If the files do not overlap, give each its own mapping entry.`,
            );
        }
    }
};
