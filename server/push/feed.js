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

const REMEMBERED_CELLS = 10_000;

/** A column repeats its dates, prices and names, and reading a cell is most of the work. */
const remembering = read => {
    const known = new Map();
    return cell => {
        if (typeof cell !== "string") return read(cell);
        let value = known.get(cell);
        if (value === undefined) {
            if (known.size === REMEMBERED_CELLS) known.clear();
            value = read(cell);
            known.set(cell, value);
        }
        return value;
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
    const onRawCells = use =>
        remembering(cell => {
            const value = clean(cell);
            return value === null ? null : (use(value) ?? null);
        });
    const columns = locateColumns(entry, table).map(column => {
        const { observe, read } = createCellReader(
            entry,
            column.field,
            numbers,
        );
        return {
            ...column,
            observe: observe && onRawCells(observe),
            read: onRawCells(read),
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
