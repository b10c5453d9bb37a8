// Money and quantities are BigInts of ten-thousandths ("units") in code, and plain
// decimal strings on the wire.
import { toLatinDigits } from "./digits.js";

const PLACES = 4;
export const SCALE = 10_000n;
const LARGEST_VALUE = 10n ** 18n - 1n;
const DECIMAL = /^([+-]?)(\d*)(?:\.(\d*))?$/;

export const abs = units => (units < 0n ? -units : units);
export const sum = list => list.reduce((total, units) => total + units, 0n);
export const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** Whether one value fits the limit of 14 whole digits. Sums may be larger. */
export const isInRange = units => abs(units) <= LARGEST_VALUE;

/** Integer division that rounds half away from zero. */
export const roundedQuotient = (dividend, divisor) => {
    const size = (abs(dividend) * 2n + abs(divisor)) / (abs(divisor) * 2n);
    return dividend < 0n !== divisor < 0n ? -size : size;
};

export const multiply = (a, b) => roundedQuotient(a * b, SCALE);
export const divide = (a, b) => roundedQuotient(a * SCALE, b);

/** Reads a plain decimal string into units, or gives null. Extra places are rounded. */
export const parseDecimal = text => {
    const match = DECIMAL.exec(text);
    if (!match || !(match[2] || match[3])) return null;
    const [, sign, whole, fraction = ""] = match;
    const kept = BigInt(whole + fraction.slice(0, PLACES).padEnd(PLACES, "0"));
    const size = fraction.charAt(PLACES) >= "5" ? kept + 1n : kept;
    return sign === "-" ? -size : size;
};

/** Reads a number as a person types it into a field, in any digits, or gives null. */
export const parseTyped = text =>
    parseDecimal(toLatinDigits(text).trim().replace("٫", "."));

/** Units of a decimal string that is known to be valid. Unknown stays null. */
export const toUnits = text => {
    if (text === null || text === undefined) return null;
    const units = parseDecimal(text);
    if (units === null) throw new TypeError("Not a decimal");
    return units;
};

/** The shortest exact decimal string of some units. Unknown stays null. */
export const toDecimal = units => {
    if (units === null || units === undefined) return null;
    const digits = String(abs(units)).padStart(PLACES + 1, "0");
    const point = digits.length - PLACES;
    let end = digits.length;
    while (end > point && digits[end - 1] === "0") end -= 1;
    const fraction = end > point ? `.${digits.slice(point, end)}` : "";
    return `${units < 0n ? "-" : ""}${digits.slice(0, point)}${fraction}`;
};

/** What an operation's lines add up to, each line rounded as it is shown. */
export const sumOfLines = lines =>
    sum(lines.map(line => multiply(line.qty, line.price)));

/** The change from `before` to `after` in percent, as units. Null against zero. */
export const percentChange = (after, before) =>
    before === 0n ? null : divide((after - before) * 100n, abs(before));
