import { stat } from "node:fs/promises";
import { sumOfLines, toDecimal, toUnits } from "../../core/money.js";
import { columnLabel } from "./columns.js";
import { createFaults, errorAt, PushError } from "./faults.js";
import { createFeed } from "./feed.js";
import { readMapping } from "./mapping.js";
import { createNumberReader } from "./numbers.js";
import { PARTS, SENT_PARTS } from "./parts.js";
import { findSources } from "./sources.js";
import { checkChildren, createStager } from "./stage.js";
import { openTable } from "./table.js";

/** The single row of an entry that has fixed values and no file. */
const FIXED_TABLE = {
    file: "The mapping",
    names: [],
    width: 0,
    faultOfRow: () => null,
    eachRow: visit => visit(0, []),
};

const noteUnusedColumns = (table, feeds, notes) => {
    const used = new Set(
        feeds.flatMap(feed => feed.columns.map(column => column.index)),
    );
    const unused = [...table.names.keys()]
        .filter(index => table.names[index] && !used.has(index))
        .map(index => columnLabel(table.names, index));
    if (unused.length > 0) {
        const name = feeds[0].entry.file ?? table.file;
        notes.add(`${name}: columns not read: ${unused.join(", ")}.`);
    }
};

const readSource = async (source, context) => {
    const { faults, notes } = context;
    const table = source.file ? await openTable(source) : FIXED_TABLE;
    const numbers = createNumberReader(table);
    const feeds = source.entries.map(entry =>
        createFeed(entry, table, numbers),
    );
    context.feeds.push(...feeds);
    const stagers = feeds.map(feed => createStager(feed, feeds, context));
    noteUnusedColumns(table, feeds, notes);

    // The first pass learns the decimal mark and date order, which any row may settle.
    await table.eachRow((_, cells) =>
        feeds.forEach(feed => feed.observe(cells)),
    );
    const totalRows = [];
    await table.eachRow((row, cells) => {
        const [column, reason] = table.faultOfRow(cells) ?? [];
        if (reason) {
            faults.add({ file: table.file, row, column }, reason);
        } else if (feeds.every(feed => feed.isTotalRow(cells))) {
            totalRows.push(row);
        } else {
            stagers.forEach(stager => stager.add(row, cells));
        }
    });
    stagers.forEach(stager => stager.flush());
    if (totalRows.length > 0) {
        const more = totalRows.length > 10 ? " and more" : "";
        notes.add(
            `${table.file}: total rows left out: ${totalRows.slice(0, 10).join(", ")}${more}.`,
        );
    }
};

/** Reads a source, and gives the time at which its file was written. */
const readDated = async (source, context) => {
    const writtenAt = async () =>
        source.file ? (await stat(source.path)).mtimeMs : 0;
    const place = { file: source.file };
    try {
        const before = await writtenAt();
        await readSource(source, context);
        if (before === (await writtenAt())) return before;
        throw errorAt(place, "it changed while it was read. Run again.");
    } catch (error) {
        context.faults.addError(
            error instanceof PushError
                ? error
                : errorAt(place, `it cannot be read: ${error.message}`),
        );
        return 0;
    }
};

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
        newest = Math.max(newest, await readDated(source, context));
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
            for (const row of staging.list(part, { byDay })) {
                const { record, children } = row;
                if (child === "lines" && children.length > 0) {
                    record.total ??= totalOf(children);
                }
                // With no file of lines or lots, the server keeps those that it has.
                if (held.has(child)) record[child] = children;
                yield row;
            }
        },

        /** The cell of a record's field, or of a field of its line or lot `childIndex`. */
        placeOf: (part, key, field, childIndex) => {
            const { feed, row } =
                childIndex === undefined
                    ? staging.find(part, key)
                    : staging.findChild(PARTS[part].child, key, childIndex);
            return feeds[feed].placeOf(row, field);
        },
    };
};
