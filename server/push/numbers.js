import { toLatinDigits } from "../../core/digits.js";
import { parseDecimal, toDecimal } from "../../core/money.js";
import { CellFault, quote } from "./faults.js";

const WHOLE = /^-?\d+$/;
const SIGNED = /^(?:\((.+)\)|[-−–] ?(.+)|(.+?) ?[-−]|\+?(.+))$/;
const SPACED_GROUPS = /^[1-9]\d{0,2}(?:[\s'’٬]\d{3})+(?!\d)/;
// The middle form groups by lakhs: 1,23,456.
const WITH_POINT =
    /^(?:\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d*)?$/;
const WITH_COMMA = /^(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?$/;

const EXPONENT = /^(\d)(?:([.,])(\d+))?E([+-]\d\d?)$/i;

/** 2.45075E+03 as 2450.75. A spreadsheet's 1.23E+11 has lost digits, and is left unread. */
const withoutExponent = text => {
    const [, whole, mark = ".", fraction = "", power] =
        EXPONENT.exec(text) ?? [];
    if (!whole || Number(power) > fraction.length) return text;
    const digits = "0".repeat(Math.max(0, -power)) + whole + fraction;
    const point = 1 + Math.max(0, Number(power));
    // Four places or more cannot be taken for a group of thousands.
    return digits.slice(0, point) + mark + digits.slice(point).padEnd(4, "0");
};

const shortest = text => toDecimal(parseDecimal(text));

/** What some text means if the decimal mark is a point, and if it is a comma. */
const readingsOf = text => {
    if (WHOLE.test(text)) return { ".": text, ",": text };
    const [, bracketed, leading, trailing, positive] =
        SIGNED.exec(toLatinDigits(text).replaceAll("،", ",")) ?? [];
    const sign = positive ? "" : "-";
    const size = positive ?? bracketed ?? leading ?? trailing ?? "";
    const digits = withoutExponent(size.trim()).replace(SPACED_GROUPS, groups =>
        groups.replace(/\D/g, ""),
    );
    if (!/\d/.test(digits)) return {};
    if (/^\d*٫\d+$/.test(digits)) {
        const value = sign + digits.replace("٫", ".");
        return { ".": value, ",": value };
    }
    return {
        ".": WITH_POINT.test(digits) && sign + digits.replaceAll(",", ""),
        ",":
            WITH_COMMA.test(digits) &&
            sign + digits.replaceAll(".", "").replace(",", "."),
    };
};

/** A spreadsheet's float as the decimal that was meant: 0.1 + 0.2 is 0.3. */
const fromFloat = value =>
    shortest(Math.abs(value) < 1e-6 ? "0" : String(value));

/**
 * Reads the numbers of one file. Every cell is shown to `observe` first. Once one like 1,234
 * makes it `isUnsure`, the whole file must be, so that those with one reading settle it.
 */
export const createNumberReader = ({ delimiter }) => {
    const seen = { point: false, comma: false, groupingPoints: false };
    let hasTwoReadings = false;

    const settledMark = text => {
        const hasPoint = text.includes(".");
        if (seen.point) return seen.comma || seen.groupingPoints ? null : ".";
        // Among decimal commas, 1.234 is as likely a stray decimal point as a thousand.
        if (seen.comma) return hasPoint ? null : ",";
        if (seen.groupingPoints) return ",";
        return hasPoint && delimiter === "," ? "." : null;
    };

    const chooseReading = (text, decimalMark) => {
        const readings = readingsOf(text);
        const { ".": point, ",": comma } = readings;
        if (!point && !comma) return null;
        if (decimalMark && !readings[decimalMark]) {
            throw new CellFault(
                `${quote(text)} does not fit "decimalMark": "${decimalMark}".`,
            );
        }
        if (!point || !comma || point === comma) return point || comma;
        const mark = decimalMark ?? settledMark(text);
        if (mark) return readings[mark];
        throw new CellFault(
            `${quote(text)} is ambiguous. Set "decimalMark" in the mapping: "." reads it as ${shortest(point)}, "," as ${shortest(comma)}.`,
        );
    };

    return {
        observe: value => {
            if (typeof value !== "string") return;
            const { ".": point, ",": comma } = readingsOf(value);
            if (point && comma && point !== comma) hasTwoReadings = true;
            if (point && !comma) seen.point = true;
            if (comma && !point) {
                seen[value.includes(",") ? "comma" : "groupingPoints"] = true;
            }
        },
        isUnsure: () => hasTwoReadings,
        read: (value, decimalMark) => {
            const decimal =
                typeof value === "number"
                    ? fromFloat(value)
                    : typeof value === "string" &&
                      shortest(chooseReading(value, decimalMark) ?? "");
            if (decimal) return decimal;
            throw new CellFault(
                `${quote(value)} is not a plain number. If it means "no value", set "empty" in the mapping.`,
            );
        },
    };
};
