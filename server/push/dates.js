import { DAY, isDay, parseInstant, parseWallTime } from "../../core/days.js";
import { toLatinDigits } from "../../core/digits.js";
import { CellFault, quote } from "./faults.js";

const ISO = /^\d{4}-\d\d-\d\d(?:[T ]\d\d:\d\d:\d\d)?$/;
const CLOCK =
    /(?:T|,?\s+)(\d\d?):(\d\d)(?::(\d\d)(\.\d{1,9})?)?\s*([ap]\.?m\.?|[صم])?\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const NUMERIC = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)\.?$/;
const DAY_THEN_NAME = /^(\d\d?)[-/. ]*([a-z]{3,})[-/., ]*(\d{4}|\d\d)$/i;
const NAME_THEN_DAY = /^([a-z]{3,})\.? (\d\d?),? (\d{4})$/i;
/** Excel's day numbers from 1982 to 2091. Other numbers are not taken for dates. */
const SERIAL = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);
const MONTHS =
    "january february march april may june july august september october november december".split(
        " ",
    );

const two = number => String(number).padStart(2, "0");

const toDay = (year, month, day) => {
    const century = year.length > 2 ? "" : year < "70" ? "20" : "19";
    const text = `${century}${year}-${two(month)}-${two(day)}`;
    return isDay(text) ? text : null;
};

const monthNamed = name =>
    MONTHS.findIndex(month => month.startsWith(name.toLowerCase())) + 1;

const inAnyOrder = day => ({ any: day });

/** The day that some text means under each order of day, month and year. */
const readingsOfDay = text => {
    let match = NUMERIC.exec(text);
    if (match) {
        const [, a, b, c] = match;
        const readings = { dmy: toDay(c, b, a), mdy: toDay(c, a, b) };
        return c.length === 2 ? { ...readings, ymd: toDay(a, b, c) } : readings;
    }
    match = YEAR_FIRST.exec(text);
    if (match) return inAnyOrder(toDay(...match.slice(1).filter(Boolean)));
    match = DAY_THEN_NAME.exec(text);
    if (match)
        return inAnyOrder(toDay(match[3], monthNamed(match[2]), match[1]));
    match = NAME_THEN_DAY.exec(text);
    return inAnyOrder(match && toDay(match[3], monthNamed(match[1]), match[2]));
};

const timeOf = ([, hour, minute, second = "00", fraction = "", half, zone]) => {
    if (half && Number(hour) > 12) return null;
    const hours = half ? (hour % 12) + (/^[pم]/i.test(half) ? 12 : 0) : hour;
    const offset = /^(z|utc)$/i.test(zone) ? "Z" : (zone ?? "");
    const time = `T${two(hours)}:${minute}:${second}${fraction}${offset}`;
    if (hours > 23 || minute > 59 || second > 59) return null;
    return !offset || parseInstant(`2000-01-01${time}`) !== null ? time : null;
};

/** A spreadsheet's date has no zone; its reader gives the wall time as if it were UTC. */
const fromSpreadsheet = millis => {
    const date = new Date(Math.round(millis / 1000) * 1000);
    const wall = date.toJSON()?.slice(0, 19).replace("T00:00:00", "") ?? "";
    const day = wall.slice(0, 10);
    return { days: inAnyOrder(isDay(day) && day), time: wall.slice(10) };
};

const split = value => {
    if (value instanceof Date) return fromSpreadsheet(value.getTime());
    const text = toLatinDigits(String(value));
    if (SERIAL.test(text)) {
        return fromSpreadsheet(SERIAL_ZERO + text.replace(",", ".") * DAY);
    }
    const clock = CLOCK.exec(text);
    return {
        days: readingsOfDay(text.slice(0, clock?.index)),
        time: clock ? timeOf(clock) : "",
    };
};

const ordersOf = days => Object.keys(days).filter(order => days[order]);

/**
 * Reads the dates of one column as ISO text. Every cell is shown to `observe` first. While
 * `isUnsure`, later cells must be too, so that one 25.03.2026 settles the order of the rest.
 */
export const createDateReader = dateOrder => {
    let possible = dateOrder ? [dateOrder] : ["dmy", "mdy", "ymd"];
    let needsOrder = false;

    const chooseDay = (value, days) => {
        const orders = ordersOf(days).filter(order => possible.includes(order));
        const day = days[orders[0]];
        if (day && orders.every(order => days[order] === day)) return day;
        if (dateOrder) {
            throw new CellFault(
                `${quote(value)} does not fit "dateOrder": "${dateOrder}".`,
            );
        }
        const choices = orders.map(order => `"${order}" for ${days[order]}`);
        throw new CellFault(
            orders.length > 0
                ? `${quote(value)} is ambiguous. Set "dateOrder" in the mapping: ${choices.join(", ")}.`
                : `${quote(value)} is not in the ${possible.join(" or ")} order of the column's other dates. Correct it, or set "dateOrder" in the mapping.`,
        );
    };

    return {
        observe: value => {
            if (possible.length === 1) return;
            if (typeof value !== "string" || ISO.test(value)) return;
            const orders = ordersOf(split(value).days);
            const left = possible.filter(order => orders.includes(order));
            if (left.length > 0) [possible, needsOrder] = [left, true];
        },
        isUnsure: () => needsOrder && possible.length > 1,
        read: value => {
            const { days, time } = split(value);
            if (time === null || ordersOf(days).length === 0) {
                throw new CellFault(
                    `${quote(value)} is not a date such as 2026-03-25 or 25/03/2026 14:30. If it means "no value", set "empty" in the mapping.`,
                );
            }
            return (days.any ?? chooseDay(value, days)) + time;
        },
    };
};

export const hasOffset = time => /T.*[Z+-]/.test(time);

/** The first and last day that a time can fall on, whatever the company's zone. */
export const possibleDays = time => {
    if (!hasOffset(time)) return [time.slice(0, 10), time.slice(0, 10)];
    // These zones are twelve hours behind UTC and fourteen ahead.
    return ["Etc/GMT+12", "Etc/GMT-14"].map(zone =>
        parseWallTime(time, zone).slice(0, 10),
    );
};
