import { columnLabel, matchColumns } from "./columns.js";
import { csvTables } from "./csv.js";
import { errorAt, quote } from "./faults.js";
import { workbookTables } from "./workbook.js";

/** How far down the header is looked for. */
const PREVIEW_ROWS = 50;

/** DOS programs end a file with Ctrl+Z. */
const BLANKS = new Set([undefined, null, "", "\x1A"]);

const isFilled = cell =>
    !BLANKS.has(typeof cell === "string" ? cell.trim() : cell);

/** How many rows share the commonest width, which a wrong delimiter rarely keeps up. */
const evenness = rows => {
    const counts = new Map();
    for (const { cells } of rows.filter(row => row.cells.length > 1)) {
        counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
    }
    return Math.max(0, ...counts.values());
};

const matchRow = (entries, { row, cells }) => {
    const matches = entries.map(entry => matchColumns(entry, cells));
    return {
        headerRow: row,
        names: cells,
        missing: [...new Set(matches.flatMap(match => match.missing))],
        found: matches.reduce((sum, match) => sum + match.indexes.size, 0),
    };
};

const byFit = (a, b) =>
    a.missing.length - b.missing.length ||
    b.found - a.found ||
    // Columns given by position fit any row, but a title has a single cell.
    Math.min(b.names.filter(isFilled).length, 2) -
        Math.min(a.names.filter(isFilled).length, 2);

const examine = async (table, entries, hasHeader) => {
    const preview = [];
    for await (const rows of table.batches(PREVIEW_ROWS)) {
        preview.push(...rows.filter(row => row.cells.some(isFilled)));
    }
    const noHeader = { row: 0, cells: [] };
    const rows = hasHeader && preview.length > 0 ? preview : [noHeader];
    const [best] = rows.map(row => matchRow(entries, row)).sort(byFit);
    return { ...table, ...best, preview, evenness: evenness(preview) };
};

const refuseHeader = (file, table, hasHeader) => {
    for (const { row, cells } of table.preview) {
        if (row > table.headerRow && table.headerRow > 0) break;
        const index = cells.findIndex(cell => table.faultOfCell?.(cell));
        if (index >= 0) {
            const place = { file, row, column: index + 1 };
            throw errorAt(place, table.faultOfCell(cells[index]));
        }
    }
    if (hasHeader && table.preview.length === 0) {
        throw errorAt({ file }, "the file is empty, without even a header.");
    }
    if (table.missing.length === 0) return;
    const missing = table.missing.map(quote).join(", ");
    const names = table.names.filter(isFilled).map(quote).join(", ");
    throw errorAt(
        { file, row: table.headerRow },
        hasHeader
            ? `no column ${missing} among ${names}. In the mapping, give its name in "columns" or its value in "fixed", or set "header": false.`
            : `with "header": false, ${missing} needs a position in "columns" or a value in "fixed".`,
    );
};

const refuseRivalSheets = (file, tables) => {
    const fitting = tables.filter(
        ({ sheet, missing, preview }) =>
            sheet && missing.length === 0 && preview.length > 0,
    );
    if (fitting.length < 2) return;
    const names = fitting.map(table => quote(table.sheet)).join(" and ");
    throw errorAt(
        { file },
        `the sheets ${names} all fit. Choose with "sheet" in the mapping, or give each an entry.`,
    );
};

/** Positions fit any row, so they cannot tell a header from a first record. */
const refuseUnsureHeader = ({ file, entries }, names) => {
    const isByPosition = entry =>
        [...matchColumns(entry, names).indexes.keys()].every(
            field => typeof entry.columns[field] === "number",
        );
    if (entries.length > 0 && entries.every(isByPosition)) {
        throw errorAt(
            { file },
            'its columns are given by position, so set "header" to true or false in the mapping.',
        );
    }
};

const sharedSetting = ({ file, entries }, name) => {
    const values = new Set(entries.map(entry => entry[name]));
    values.delete(undefined);
    if (values.size > 1) {
        throw errorAt({ file }, `its mapping entries differ in "${name}".`);
    }
    return [...values][0];
};

/**
 * Opens a file under the delimiter or sheet, and from the header row, that best fit its
 * mapping entries. `batches` then yields lists of its data rows, from `firstRow` on.
 */
export const openTable = async source => {
    const { file } = source;
    const [encoding, sheet, header] = ["encoding", "sheet", "header"].map(
        name => sharedSetting(source, name),
    );
    const hasHeader = header !== false;
    const open = /\.xlsx$/i.test(file) ? workbookTables : csvTables;
    const tables = [];
    for (const table of await open(source, { encoding, sheet })) {
        tables.push(await examine(table, source.entries, hasHeader));
    }
    refuseRivalSheets(file, tables);
    const [table] = tables.sort(
        (a, b) => byFit(a, b) || b.evenness - a.evenness,
    );
    refuseHeader(file, table, hasHeader);
    if (header === undefined) refuseUnsureHeader(source, table.names);

    const { names, headerRow, delimiter, preview, faultOfCell } = table;
    const isData = ({ row, cells }) =>
        row > headerRow &&
        cells.some(isFilled) &&
        // A report of several pages repeats its header.
        !(hasHeader && names.every((name, index) => name === cells[index]));
    const widths = preview.filter(isData).map(row => row.cells.length);
    const unbounded = !delimiter || (!hasHeader && widths.length === 0);
    const width = unbounded
        ? Infinity
        : hasHeader
          ? names.length
          : (widths.find(count => count > 1) ?? 1);
    // Some programs end every row but the header with a delimiter. An extra comma may
    // just as well be that of an unquoted 1,200.
    const endsRows = delimiter !== "," && widths.every(count => count > width);
    const longest = endsRows ? width + 1 : width;

    const faultOfRow = cells => {
        if (!delimiter) return null;
        const index = cells.findIndex(faultOfCell);
        if (index >= 0) {
            return [columnLabel(names, index), faultOfCell(cells[index])];
        }
        const spills =
            cells.length > width &&
            (cells.length > longest || cells.slice(width).some(isFilled));
        return spills
            ? [
                  width + 1,
                  `the row has ${cells.length} cells, not ${width}. A value that holds ${quote(delimiter)} must be in quotation marks.`,
              ]
            : null;
    };

    async function* batches(firstRow = 0) {
        for await (const rows of table.batches()) {
            const batch = rows.filter(it => it.row >= firstRow && isData(it));
            if (batch.length > 0) yield batch;
        }
    }
    return { file, names, headerRow, width, delimiter, faultOfRow, batches };
};
