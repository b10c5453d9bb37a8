import { createCellReader, createCleaner } from "./cells.js";
import { locateColumns } from "./columns.js";
import { CellFault, errorAt } from "./faults.js";
import { foldName, PARTS } from "./parts.js";

const TOTAL_LABEL =
    /^((grand|sub)?totals?|sum|(ال)?مجموع(الكلي|العام)?|(ال)?[إا]جمالي)[:.]?$/;

const reasonOf = error => {
    if (error instanceof CellFault) return error.reason;
    throw error;
};

const REMEMBERED_CELLS = 20_000;

/**
 * A column repeats its prices and words, and an invoice's rows repeat its time. The first
 * cells are kept for good: replacing them costs a column of unique cells more than it saves.
 */
const remembering = read => {
    const known = new Map();
    let [lastCell, lastValue] = ["", read("")];
    return cell => {
        if (cell instanceof Date) return read(cell);
        if (cell === lastCell) return lastValue;
        let value = known.get(cell);
        if (value === undefined) {
            value = read(cell);
            if (known.size < REMEMBERED_CELLS) known.set(cell, value);
        }
        lastCell = cell;
        return (lastValue = value);
    };
};

/** Fixed values are written in the mapping, so the file's decimal mark does not apply. */
const readFixed = (entry, numbers) => {
    const settings = { ...entry, decimalMark: "." };
    const fields = Object.keys(PARTS[entry.part].fields);
    const read = field => {
        try {
            const reader = createCellReader(settings, field, numbers);
            return reader.read(entry.fixed[field]);
        } catch (error) {
            const file = `The mapping's fixed ${field} of ${entry.part}`;
            throw errorAt({ file }, reasonOf(error));
        }
    };
    return Object.fromEntries(
        fields
            .filter(field => field in entry.fixed)
            .map(field => [field, read(field)]),
    );
};

/** One mapping entry applied to one table: turns its rows into records of a part. */
export const createFeed = (entry, table, numbers) => {
    const { part } = entry;
    const clean = createCleaner(entry);
    const fixed = readFixed(entry, numbers);
    const onRawCells = (use, field) => {
        const useRaw = cell => {
            const value = clean(cell);
            return value === null ? null : (use(value) ?? null);
        };
        const isQuick = ["text", "code"].includes(PARTS[part].fields[field]);
        return isQuick ? useRaw : remembering(useRaw);
    };
    const columns = locateColumns(entry, table).map(column => {
        const { field } = column;
        const { observe, isUnsure, read } = createCellReader(
            entry,
            field,
            numbers,
        );
        return {
            ...column,
            observe: observe && onRawCells(observe, field),
            isUnsure,
            read: onRawCells(read, field),
            isNeeded:
                PARTS[part].needs.includes(column.field) &&
                !(column.field in fixed),
        };
    });
    const observed = columns.filter(column => column.observe);
    const columnOf = field => columns.find(column => column.field === field);
    const placeOf = (row, field) => ({
        file: table.file,
        row,
        column: columnOf(field)?.label,
    });

    return {
        part,
        entry,
        table,
        columns,
        columnOf,
        placeOf,

        observe: cells => {
            for (const { index, observe } of observed) observe(cells[index]);
        },

        isUnsure: () => observed.some(column => column.isUnsure()),

        hasValue: (cells, field) =>
            field in fixed || clean(cells[columnOf(field)?.index]) !== null,

        /** Whether a row holds a word such as "Total" and, beside that, only amounts. */
        isTotalRow: cells => {
            const first = cells.findIndex(cell => clean(cell) !== null);
            return (
                columns.every(
                    ({ field, index }) =>
                        index === first ||
                        PARTS[part].fields[field] === "decimal" ||
                        clean(cells[index]) === null,
                ) && TOTAL_LABEL.test(foldName(cells[first]))
            );
        },

        /** A row's record, or null once its faults are reported. */
        read: (row, cells, faults) => {
            const record = {};
            let isSound = true;
            for (const { field, index, read, isNeeded } of columns) {
                try {
                    const value = read(cells[index]);
                    if (value !== null) record[field] = value;
                    else if (isNeeded)
                        throw new CellFault(`${field} is empty.`);
                } catch (error) {
                    faults.add(placeOf(row, field), reasonOf(error));
                    isSound = false;
                }
            }
            for (const field in fixed) record[field] ??= fixed[field];
            return isSound ? record : null;
        },
    };
};
