import { dayOf, HOUR, parseInstant } from "../../core/days.js";
import { toDecimal, toUnits } from "../../core/money.js";
import { possibleDays } from "./dates.js";
import { describePlace, quote } from "./faults.js";
import { PARTS } from "./parts.js";

const LONGEST_RUN = 1000;
const LONGEST_INVOICE = 6 * HOUR;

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

const instantOf = time => parseInstant(time, "UTC");

const isSameValue = (field, first, value) => {
    if (first === value || field === "note") return true;
    if (field !== "date") return false;
    // The lines of an invoice are rung up one by one, perhaps across midnight. Any longer
    // gap is a till that starts its numbers again each day.
    return (
        dayOf(first) === dayOf(value) ||
        Math.abs(instantOf(first) - instantOf(value)) <= LONGEST_INVOICE
    );
};

const adviceOn = (part, field) =>
    field === "date"
        ? "Two invoices cannot share an id: export one that never repeats."
        : `If the column belongs to the ${PARTS[part].child}, set "${field}": null in the "columns" of ${part}.`;

/** Stages a part's own records. Beside its lines or lots, one may repeat on several rows. */
const parentWriter = (feed, siblings, { staging, feeds, faults }) => {
    const { part } = feed;
    const { key: keyFields, child } = PARTS[part];
    const childFeeds = siblings.filter(sibling => sibling.part === child);
    const qtyIndex = feed.columnOf("qty")?.index ?? -1;
    // A quantity that is also the lot's adds up. One in a column of its own is repeated.
    const addsQty = childFeeds.some(
        lots => lots.columnOf("qty")?.index === qtyIndex,
    );

    const merge = (key, first, merged, row, record) => {
        for (const field in record) {
            const value = record[field];
            if (field === "qty" && addsQty) {
                merged.qty = toDecimal(toUnits(merged.qty) + toUnits(value));
            } else if (!isSameValue(field, (merged[field] ??= value), value)) {
                faults.add(
                    feed.placeOf(row, field),
                    `${field} is ${quote(value)}, but ${quote(merged[field])} where ${describeKey(part, key)} first appears, in row ${first.row}. ${adviceOn(part, field)}`,
                );
            }
        }
    };

    const addRepeat = (key, first, merged, row, record) => {
        if (feeds[first.feed] === feed && childFeeds.length > 0) {
            merge(key, first, merged, row, record);
            return;
        }
        const place = describePlace(feeds[first.feed].placeOf(first.row));
        faults.add(
            feed.placeOf(row, keyFields[0]),
            `${describeKey(part, key)} is already in ${place}. ${REPEAT_HINTS[part] ?? ""}`.trim(),
        );
    };

    return ({ key, feed: feedIndex, rows }, records) => {
        const [record] = records;
        const day = record.date ? possibleDays(record.date)[0] : null;
        const at = { part, key, day, feed: feedIndex, row: rows[0] };
        for (let index = 1; index < rows.length; index += 1) {
            addRepeat(key, at, record, rows[index], records[index]);
        }
        if (staging.add(at, record)) return;
        const first = staging.find(part, key);
        const merged = JSON.parse(first.json);
        addRepeat(key, first, merged, at.row, record);
        staging.update(part, key, merged);
    };
};

const childWriter =
    (feed, _, { staging }) =>
    (run, records) => {
        for (const record of records) {
            // The parent has these, and JSON leaves out what is undefined.
            for (const field of PARTS[feed.part].key) record[field] = undefined;
        }
        staging.addChildren(run, records);
    };

/**
 * Stages a feed's rows through `add`, until `flush`. `siblings` are the feeds of the same
 * table. Neighbouring rows with one key are written together, which is far quicker.
 */
export const createStager = (feed, siblings, context) => {
    const { part } = feed;
    const { key: keyFields, parent } = PARTS[part];
    const write = (parent ? childWriter : parentWriter)(
        feed,
        siblings,
        context,
    );
    const feedIndex = context.feeds.indexOf(feed);
    const isStockList =
        part === "lots" && siblings.some(other => other.part === parent);
    let [rows, records] = [[], []];

    const flush = () => {
        if (records.length === 0) return;
        write(
            { part, key: keyOf(part, records[0]), feed: feedIndex, rows },
            records,
        );
        [rows, records] = [[], []];
    };
    const continues = record =>
        records.length < LONGEST_RUN &&
        keyFields.every(field => record[field] === records[0]?.[field]);

    const add = (row, cells) => {
        // In a stock list, a row with neither is stock that is not kept in lots.
        if (
            isStockList &&
            !feed.hasValue(cells, "expiry") &&
            !feed.hasValue(cells, "number")
        )
            return;
        const record = feed.read(row, cells, context.faults);
        if (!record) return;
        if (!continues(record)) flush();
        rows.push(row);
        records.push(record);
    };
    return { add, flush };
};

/** Reports lines and lots that have no parent, or that overlapping files would double. */
export const checkChildren = (part, { staging, feeds, faults }) => {
    const { parent, key: keyFields } = PARTS[part];
    for (const key of staging.orphans(part)) {
        const { feed, row } = staging.findChild(part, key, 0);
        faults.add(
            feeds[feed].placeOf(row, keyFields[0]),
            `the export's ${parent} have no ${describeKey(parent, key)}. If they have an "idPrefix", their ${part} need the same.`,
        );
    }
    if (feeds.filter(feed => feed.part === part).length < 2) return;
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
