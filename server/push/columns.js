import { errorAt, quote } from "./faults.js";
import { foldName, PARTS } from "./parts.js";

/** The column, by name or position, that an entry reads each field from. */
const wantedColumns = ({ part, columns, header }) =>
    Object.keys(PARTS[part].fields)
        .map(field => {
            const byDefault = header === false ? null : field;
            return [field, field in columns ? columns[field] : byDefault];
        })
        .filter(([, column]) => column !== null);

/**
 * Looks for an entry's columns among a row of names: the `indexes` of each field, and the
 * columns that are `missing` though named in the mapping or needed with no fixed value.
 */
export const matchColumns = (entry, names) => {
    const folded = names.map(name => foldName(name ?? ""));
    const indexesOf = column => {
        if (typeof column === "number") return [column - 1];
        const wanted = foldName(column);
        return [...folded.keys()].filter(index => folded[index] === wanted);
    };
    const found = wantedColumns(entry)
        .map(([field, column]) => [field, indexesOf(column)])
        .filter(([, indexes]) => indexes.length > 0);
    const indexes = new Map(found);
    const { fields, needs, needsOneOf } = PARTS[entry.part];
    const isExpected = field =>
        entry.columns[field] ||
        (needs.includes(field) && !(field in entry.fixed));
    const missing = Object.keys(fields)
        .filter(field => isExpected(field) && !indexes.has(field))
        .map(field => entry.columns[field] ?? field);
    const isGiven = field =>
        indexes.has(field) || field in entry.fixed || entry.columns[field];
    if (needsOneOf && !needsOneOf.some(isGiven)) missing.push(needsOneOf[0]);
    return { indexes, missing };
};

export const columnLabel = (names, index) =>
    names[index] ? quote(String(names[index]).trim()) : String(index + 1);

/** An entry's columns in a table, as `{ field, index, label }`. */
export const locateColumns = (entry, { file, names, headerRow, width }) => {
    const { indexes } = matchColumns(entry, names);
    return [...indexes].map(([field, [index, twin]]) => {
        const label = columnLabel(names, index);
        const place = { file, row: headerRow, column: label };
        if (twin !== undefined) {
            throw errorAt(
                place,
                `columns ${index + 1} and ${twin + 1} share this name. Give the position of ${field} in "columns".`,
            );
        }
        if (index >= width) {
            throw errorAt(place, `the table has only ${width} columns.`);
        }
        return { field, index, label };
    });
};
