import { toLatinDigits } from "../../core/digits.js";
import { OPERATION_TYPES, PARTY_KINDS } from "../../core/records.js";
import { createDateReader, hasOffset } from "./dates.js";
import { CellFault, quote } from "./faults.js";
import { foldName, PARTS } from "./parts.js";
import { NO_RESULT } from "./workbook.js";

const INVISIBLE = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const SPREADSHEET_ERROR =
    /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#{3,})$/;
const SCIENTIFIC = /^\d(?:[.,]\d+)?E\+\d+$/i;
/** How exports stop Excel from dropping zeros: ="00123" and '00123. */
const KEPT_AS_TEXT = /^(?:="(.*)"|'(\d+))$/;
const MAY_BE_DRESSED = new RegExp(`^[\\s=']|\\s$|${INVISIBLE.source}`);
const FLAGS = new Map([
    ...["true", "yes", "y", "1", "نعم"].map(word => [word, true]),
    ...["false", "no", "n", "0", "لا"].map(word => [word, false]),
]);

/** Gives a cell without its padding, or null where it is empty. */
export const createCleaner = ({ empty = [] }) => {
    const emptyWords = ["", empty].flat();
    return cell => {
        if (typeof cell !== "string") return cell ?? null;
        const text = MAY_BE_DRESSED.test(cell)
            ? cell.replace(INVISIBLE, "").trim().replace(KEPT_AS_TEXT, "$1$2")
            : cell;
        return emptyWords.includes(text) ? null : text;
    };
};

const readText = value => {
    if (!(value instanceof Date)) return String(value);
    throw new CellFault(
        "the spreadsheet has turned this cell into a date. Export the column as text.",
    );
};

const readCode = value => {
    // Excel keeps fifteen digits of a number.
    if (typeof value === "number" ? value >= 1e15 : SCIENTIFIC.test(value)) {
        throw new CellFault(
            `${quote(value)} has lost digits in a spreadsheet. Export the column as text.`,
        );
    }
    return toLatinDigits(readText(value));
};

const readFlag = value => {
    const flag = FLAGS.get(toLatinDigits(foldName(value)));
    if (flag !== undefined) return flag;
    throw new CellFault(`${quote(value)} is neither true nor false.`);
};

const wordReader = (setting, meanings, entry) => {
    const fold = word => toLatinDigits(foldName(word));
    const words = new Map(meanings.map(word => [word, word]));
    for (const [word, meaning] of Object.entries(entry[setting])) {
        words.set(fold(word), meaning);
    }
    return value => {
        const meaning = words.get(fold(value));
        if (meaning) return meaning;
        throw new CellFault(
            `${quote(value)} is none of ${meanings.join(", ")}. Say which it means in "${setting}" in the mapping.`,
        );
    };
};

const dayReader = entry => {
    const dates = createDateReader(entry.dateOrder);
    const readDay = value => {
        const time = dates.read(value);
        // Many programs write a day as its midnight, in whatever zone.
        if (!hasOffset(time) || time.includes("T00:00:00")) {
            return time.slice(0, 10);
        }
        throw new CellFault(
            `${quote(value)} must be a day, with no time zone.`,
        );
    };
    return { ...dates, read: readDay };
};

const READERS = {
    text: () => ({ read: readText }),
    code: () => ({ read: readCode }),
    flag: () => ({ read: readFlag }),
    currency: () => ({ read: value => readText(value).toUpperCase() }),
    word: entry => ({
        read:
            entry.part === "parties"
                ? wordReader("kinds", PARTY_KINDS, entry)
                : wordReader("types", OPERATION_TYPES, entry),
    }),
    decimal: (entry, numbers) => ({
        observe: numbers.observe,
        isUnsure: () => !entry.decimalMark && numbers.isUnsure(),
        read: value => numbers.read(value, entry.decimalMark),
    }),
    day: dayReader,
    time: entry => createDateReader(entry.dateOrder),
};

const refuseError = value => {
    if (value === NO_RESULT) {
        throw new CellFault(
            "the formula was saved without its result. Export values instead.",
        );
    }
    if (SPREADSHEET_ERROR.test(value)) {
        throw new CellFault(
            `${value} is a spreadsheet error. If it means "no value", set "empty" in the mapping.`,
        );
    }
};

/**
 * Turns one field's cells into values of the sync format. `read` throws a CellFault;
 * `observe`, where there is one, learns the file's habits beforehand, and `isUnsure` says
 * that the rows so far do not settle them.
 */
export const createCellReader = (entry, field, numbers) => {
    const kind = PARTS[entry.part].fields[field];
    const { read, ...learning } = READERS[kind](entry, numbers);
    const prefix = entry.idPrefix[field];
    return {
        ...learning,
        read: value => {
            if (value[0] === "#") refuseError(value);
            return prefix ? prefix + read(value) : read(value);
        },
    };
};
