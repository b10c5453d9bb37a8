import { readFile } from "node:fs/promises";
import { strFromU8, unzipSync } from "fflate";
import { readXlsx, streamXlsxRows } from "hucre/xlsx";
import { errorAt, quote } from "./faults.js";

const STREAM_FROM_BYTES = 1024 * 1024;
const STYLES = "xl/styles.xml";
const ZEROS_FORMAT = /^0{2,}$/;

/** What a formula that was saved with no result reads as. */
export const NO_RESULT = "#UNCALCULATED";

const hasZerosFormat = bytes => {
    const styles = unzipSync(bytes, { filter: ({ name }) => name === STYLES });
    return (
        STYLES in styles && /formatCode="0{2,}"/.test(strFromU8(styles[STYLES]))
    );
};

const shownValue = (value, cell) => {
    if (value === null && cell?.formula) return NO_RESULT;
    const format = cell?.style?.numFmt ?? "";
    return ZEROS_FORMAT.test(format) &&
        Number.isSafeInteger(value) &&
        value >= 0
        ? String(value).padStart(format.length, "0")
        : value;
};

function* wholeRows({ rows, cells }, limit) {
    for (const [index, values] of rows.slice(0, limit).entries()) {
        const shown = values.map((value, column) =>
            shownValue(value, cells?.get(`${index},${column}`)),
        );
        yield [{ row: index + 1, cells: shown }];
    }
}

async function* streamedRows(bytes, sheet, maxRows) {
    const rows = streamXlsxRows(bytes, { sheet, maxRows });
    for await (const { index, values } of rows) {
        yield [{ row: index + 1, cells: values }];
    }
}

const openSheets = async (bytes, isWanted) => {
    // Only a whole read gives number formats, and 00000 is how Excel shows leading zeros.
    const isWhole = bytes.length < STREAM_FROM_BYTES || hasZerosFormat(bytes);
    const names = [];
    const workbook = await readXlsx(bytes, {
        readStyles: true,
        sheets: info => {
            if (isWanted(info)) names.push(info.name);
            return isWhole && isWanted(info);
        },
    });
    return isWhole
        ? workbook.sheets.map(sheet => ({
              sheet: sheet.name,
              batches: limit => wholeRows(sheet, limit),
          }))
        : names.map(sheet => ({
              sheet,
              batches: limit => streamedRows(bytes, sheet, limit),
          }));
};

/** A workbook's visible sheets as tables, or the one that the mapping names. */
export const workbookTables = async ({ file, path }, { sheet }) => {
    const isWanted = ({ name, hidden, veryHidden }) =>
        sheet === undefined ? !hidden && !veryHidden : name === sheet;
    const tables = await openSheets(await readFile(path), isWanted);
    if (tables.length === 0) {
        throw errorAt(
            { file },
            `there is no sheet ${quote(sheet ?? "to read")}.`,
        );
    }
    return tables;
};
