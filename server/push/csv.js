import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { pipeline } from "node:stream";
import { CsvError, parse } from "csv-parse";
import iconv from "iconv-lite";
import { errorAt } from "./faults.js";

/** In the order of preference where several split a file equally well. */
const DELIMITERS = ["\t", ";", "|", ","];
const MAX_ROW_BYTES = 1024 * 1024;
const UNCLOSED_QUOTE =
    "a quotation mark opens this cell but none ends it. Double those inside a cell.";

/** Yields the records in lists, since waiting for each costs as much as parsing it. */
async function* readRecords(path, encoding, options) {
    const parser = pipeline(
        createReadStream(path),
        iconv.decodeStream(encoding),
        parse({
            record_delimiter: ["\r\n", "\n", "\r"],
            relax_column_count: true,
            // Product names hold inch marks, which few programs escape.
            relax_quotes: true,
            ltrim: true,
            rtrim: true,
            max_record_size: MAX_ROW_BYTES,
            ...options,
        }),
        // The parser's iterator throws whatever failed.
        () => {},
    );
    for await (const first of parser) {
        const records = [first];
        for (let next; (next = parser.read());) records.push(next);
        yield records;
    }
}

const faultOfCell = (cell, encoding, delimiter) => {
    if (cell.includes("\uFFFD") || cell.includes("\0")) {
        return `these bytes are not ${encoding}. Set "encoding" in the mapping, such as "windows-1256", "windows-1252" or "utf-16".`;
    }
    // A stray quote runs on to the next one, and would swallow the rows between.
    const runsOn =
        cell[0] === '"' && /[\r\n]/.test(cell) && cell.includes(delimiter);
    return runsOn ? UNCLOSED_QUOTE : null;
};

/** Whether a file ends with a line end, of which UTF-16 leaves a zero, or with Ctrl+Z. */
export const endsItsLine = async ({ path }) => {
    const start = Math.max(0, (await stat(path)).size - 1);
    const [bytes] = await createReadStream(path, { start }).toArray();
    return [0x0a, 0x0d, 0x00, 0x1a].includes(bytes?.[0]);
};

/** The ways in which a text file may be a table: one for each delimiter. */
export const csvTables = ({ file, path }, { encoding = "UTF-8" }) =>
    DELIMITERS.map(delimiter => ({
        delimiter,
        faultOfCell: cell => faultOfCell(cell, encoding, delimiter),
        async *batches(limit) {
            // A preview under the wrong delimiter meets errors that the file does not have.
            const preview = limit && {
                to: limit,
                skip_records_with_error: true,
            };
            let row = 0;
            try {
                const options = { delimiter, ...preview };
                for await (const records of readRecords(
                    path,
                    encoding,
                    options,
                )) {
                    yield records.map(cells => ({ row: (row += 1), cells }));
                }
            } catch (error) {
                if (!(error instanceof CsvError)) throw error;
                throw errorAt(
                    { file, row: error.records + 1, column: error.index + 1 },
                    UNCLOSED_QUOTE,
                );
            }
        },
    }));
