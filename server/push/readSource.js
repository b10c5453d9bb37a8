import { stat } from "node:fs/promises";
import { columnLabel } from "./columns.js";
import { endsItsLine } from "./csv.js";
import { errorAt, PushError } from "./faults.js";
import { createFeed } from "./feed.js";
import { createNumberReader } from "./numbers.js";
import { createStager } from "./stage.js";
import { openTable } from "./table.js";

const NOTED_ROWS = 10;

/** The single row of an entry that has fixed values and no file. */
const FIXED_TABLE = {
    file: "The mapping",
    names: [],
    width: 0,
    faultOfRow: () => null,
    batches: () => [[{ row: 0, cells: [] }]],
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

const noteRows = (table, what, rows, notes) => {
    if (rows.length === 0) return;
    const more = rows.length > NOTED_ROWS ? " and more" : "";
    notes.add(
        `${table.file}: ${what}: ${rows.slice(0, NOTED_ROWS).join(", ")}${more}.`,
    );
};

/** Shows rows to the feeds, and tells whether their decimal mark or date order is in doubt. */
const leaveDoubt = (rows, feeds) => {
    for (const { cells } of rows) {
        for (const feed of feeds) feed.observe(cells);
    }
    return feeds.some(feed => feed.isUnsure());
};

/**
 * Yields a table's rows, in one reading where it can. Any row may settle a doubt, so from
 * the first one on the rows are only observed, and then yielded from a second reading.
 */
async function* settledBatches(table, feeds, firstRow = 0) {
    let heldFrom = null;
    let isSettled = false;
    for await (const batch of table.batches(firstRow)) {
        if (leaveDoubt(batch, feeds)) heldFrom ??= batch[0].row;
        else if (heldFrom === null) yield batch;
        else {
            isSettled = true;
            break;
        }
    }
    if (isSettled) yield* settledBatches(table, feeds, heldFrom);
    else if (heldFrom !== null) yield* table.batches(heldFrom);
}

const stageSource = async (source, context) => {
    const { faults, notes } = context;
    const table = source.file ? await openTable(source) : FIXED_TABLE;
    const numbers = createNumberReader(table);
    const feeds = source.entries.map(entry =>
        createFeed(entry, table, numbers),
    );
    context.feeds.push(...feeds);
    const stagers = feeds.map(feed => createStager(feed, feeds, context));
    noteUnusedColumns(table, feeds, notes);

    const [totalRows, shortRows] = [[], []];
    let lastRow;
    for await (const rows of settledBatches(table, feeds)) {
        for (const { row, cells } of rows) {
            if (feeds.every(feed => feed.isTotalRow(cells))) {
                totalRows.push(row);
                continue;
            }
            lastRow = row;
            if (table.delimiter && cells.length < table.width)
                shortRows.push(row);
            const [column, reason] = table.faultOfRow(cells) ?? [];
            if (reason) faults.add({ file: table.file, row, column }, reason);
            else for (const stager of stagers) stager.add(row, cells);
        }
    }
    stagers.forEach(stager => stager.flush());
    noteRows(table, "total rows left out", totalRows, notes);
    // Some programs leave off empty cells at the end of a row, but they finish the file.
    noteRows(
        table,
        "rows whose missing last cells count as empty",
        shortRows,
        notes,
    );
    if (
        shortRows.length === 1 &&
        shortRows[0] === lastRow &&
        !(await endsItsLine(source))
    ) {
        throw errorAt(
            { file: table.file, row: lastRow },
            "the file stops in the middle of this row. Export it again.",
        );
    }
};

/** Stages a source's records, and gives the time at which its file was written. */
export const readSource = async (source, context) => {
    const writtenAt = async () =>
        source.file ? (await stat(source.path)).mtimeMs : 0;
    const place = { file: source.file };
    try {
        const before = await writtenAt();
        await stageSource(source, context);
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
