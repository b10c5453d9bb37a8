// CSV that Excel opens as it was meant: Arabic intact, no formulas run, no digits lost.
import Papa from "papaparse";
import { toDecimal } from "./money.js";

// Without it, Excel reads the file in the computer's legacy code page.
const BYTE_ORDER_MARK = "\uFEFF";
const EXCEL_DIGITS = 15;

const NUMBER = /^-?[\d.]+$/;
const FORMULA = /^(\s*[=+\-@]|[\t\r\n])/;
// Excel drops the zeros of 00123, and turns 1-2 into a date and 12E3 into 12000.
const REWRITTEN = /^\d[\d ,./:%Ee+-]{0,250}$/;
const SURVIVES = /^(0|[1-9]\d{0,10}|\d{4}-\d\d-\d\d( \d\d:\d\d)?)$/;

const asText = digits => `="${digits}"`;

const numberCell = units => {
    const decimal = toDecimal(units);
    const digits = decimal.replace(/\D/g, "").replace(/0+$/, "");
    return digits.length > EXCEL_DIGITS ? asText(decimal) : decimal;
};

// Papa Parse's own escaping would also turn negative amounts into text.
const textCell = text => {
    if (FORMULA.test(text)) return `'${text}`;
    return REWRITTEN.test(text) && !SURVIVES.test(text) ? asText(text) : text;
};

const toCell = value => {
    if (typeof value === "bigint") return numberCell(value);
    return typeof value === "string" ? textCell(value) : value;
};

/**
 * The text of a CSV file. In `rows`, a BigInt is an amount or quantity in units, null is
 * an empty cell, and a string stays text, except that "2026-03-10" opens as a date.
 */
export const toCsv = rows =>
    BYTE_ORDER_MARK +
    Papa.unparse(
        rows.map(row => row.map(toCell)),
        {
            newline: "\r\n",
            quotes: cell => !NUMBER.test(cell),
        },
    ) +
    "\r\n";
