import { createCellReader, createCleaner } from "./cells.js";
import { locateColumns } from "./columns.js";
import { CellFault, errorAt } from "./faults.js";
import { foldName, PARTS } from "./parts.js";

const TOTAL_LABEL =
    /^((grand|sub)?totals?|sum|(ال)?مجموع(الكلي|العام)?|(ال)?[إا]جمالي)[:.]?$/;

const attempt = (read, value, onFault) => {
    try {
        return read(value);
    } catch (error) {
        if (error instanceof CellFault) return onFault(error.reason);
        throw error;
    }
};

/** Fixed values are written in the mapping, so the file's decimal mark does not apply. */
const readFixed = (entry, numbers) => {
    const settings = { ...entry, decimalMark: "." };
    const fields = Object.keys(PARTS[entry.part].fields);
    const read = field =>
        attempt(
            createCellReader(settings, field, numbers).read,
            entry.fixed[field],
            reason => {
                const file = `The mapping's fixed ${field} of ${entry.part}`;
                throw errorAt({ file }, reason);
            },
        );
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
    const columns = locateColumns(entry, table).map(column => ({
        ...column,
        ...createCellReader(entry, column.field, numbers),
    }));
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
            for (const { index, observe } of observed) {
                const value = clean(cells[index]);
                if (value !== null) observe(value);
            }
        },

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
            const record = { ...fixed };
            let isSound = true;
            const report = (field, reason) => {
                isSound = false;
                faults.add(placeOf(row, field), reason);
            };
            for (const { field, index, read } of columns) {
                const value = clean(cells[index]);
                if (value !== null) {
                    record[field] = attempt(read, value, reason =>
                        report(field, reason),
                    );
                } else if (
                    PARTS[part].needs.includes(field) &&
                    !(field in fixed)
                ) {
                    report(field, `${field} is empty.`);
                }
            }
            return isSound ? record : null;
        },
    };
};
