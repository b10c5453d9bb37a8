import { sumOfLines, toDecimal, toUnits } from "../../core/money.js";
import { createFaults } from "./faults.js";
import { readMapping } from "./mapping.js";
import { PARTS, SENT_PARTS } from "./parts.js";
import { readSource } from "./readSource.js";
import { findSources } from "./sources.js";
import { checkChildren, keyOf } from "./stage.js";

const totalOf = lines =>
    toDecimal(
        sumOfLines(
            lines.map(({ qty, price }) => ({
                qty: toUnits(qty),
                price: toUnits(price),
            })),
        ),
    );

/**
 * Reads an export's files into `staging`, or throws a PushError that lists their faults.
 * Gives the parts that it holds, their `rows` in the sync format, and where each came from.
 */
export const loadExport = async (folder, mappingFile, staging) => {
    const entries = await readMapping(folder, mappingFile);
    const { sources, unread } = await findSources(folder, entries);
    const [feeds, faults, notes] = [[], createFaults(), new Set()];
    const context = { staging, feeds, faults, notes };
    if (unread.length > 0) notes.add(`Files not read: ${unread.join(", ")}.`);

    let newest = 0;
    for (const source of sources) {
        newest = Math.max(newest, await readSource(source, context));
    }
    faults.throwIfAny();
    checkChildren("lines", context);
    checkChildren("lots", context);
    faults.throwIfAny();

    const held = new Set(feeds.map(feed => feed.part));
    return {
        takenAt: new Date(Math.round(newest)).toISOString(),
        parts: SENT_PARTS.filter(part => held.has(part)),
        notes,

        *rows(part, { byDay = false } = {}) {
            const { child } = PARTS[part];
            for (const [record, children] of staging.list(part, { byDay })) {
                if (child === "lines" && children.length > 0) {
                    record.total ??= totalOf(children);
                }
                // With no file of lines or lots, the server keeps those that it has.
                if (held.has(child)) record[child] = children;
                yield record;
            }
        },

        /** The cell of a record's field, or of a field of its line or lot `childIndex`. */
        placeOf: (part, record, field, childIndex) => {
            const key = keyOf(part, record);
            const { feed, row } =
                childIndex === undefined
                    ? staging.find(part, key)
                    : staging.findChild(PARTS[part].child, key, childIndex);
            return feeds[feed].placeOf(row, field);
        },
    };
};
