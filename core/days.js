// A day is an ASCII "YYYY-MM-DD" string, and a wall time is "YYYY-MM-DDTHH:mm:ss" in a
// company's zone. Both sort as text. Instants are milliseconds from an injected clock.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DAY_PATTERN = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_PATTERN =
    /^(.{10})(?:[T ]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.(\d{1,9}))?)? ?(Z|[+-](?:[01]\d|2[0-3])(?::?[0-5]\d)?)?)?$/i;

const midnightOf = day => Date.parse(`${day}T00:00:00Z`);
const utcDay = instant => new Date(instant).toISOString().slice(0, 10);

export const isDay = text =>
    DAY_PATTERN.test(text) &&
    (text.slice(8) <= "28" || text <= endOfMonth(text));

export const addDays = (day, count) => utcDay(midnightOf(day) + count * DAY);

/** How many days `to` lies after `from`. */
export const daysBetween = (from, to) =>
    (midnightOf(to) - midnightOf(from)) / DAY;

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = day => new Date(midnightOf(day)).getUTCDay();

export const startOfMonth = day => `${day.slice(0, 7)}-01`;
export const startOfYear = day => `${day.slice(0, 4)}-01-01`;

const monthEndAfter = (day, months) =>
    utcDay(
        Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) + months, 0),
    );

export const endOfMonth = day => monthEndAfter(day, 0);

/** The same day of another month, or that month's last day where it is shorter. */
export const addMonths = (day, count) => {
    const end = monthEndAfter(day, count);
    return earlier(end.slice(0, 8) + day.slice(8), end);
};

export const earlier = (a, b) => (a < b ? a : b);
export const later = (a, b) => (a > b ? a : b);

export const eachDay = (from, to) =>
    Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
        addDays(from, index),
    );

/** The first day of each month that the range touches. */
export const eachMonth = (from, to) => {
    const months = [];
    for (let day = startOfMonth(from); day <= to; day = addMonths(day, 1)) {
        months.push(day);
    }
    return months;
};

export const dayOf = wallTime => wallTime.slice(0, 10);

const zoneFormats = new Map();

const zoneFormat = timeZone => {
    if (!zoneFormats.has(timeZone)) {
        const two = "2-digit";
        const format = new Intl.DateTimeFormat("en-US", {
            timeZone,
            year: "numeric",
            month: two,
            day: two,
            hour: two,
            minute: two,
            second: two,
            hour12: false,
        });
        zoneFormats.set(timeZone, format);
    }
    return zoneFormats.get(timeZone);
};

export const isTimeZone = name => {
    try {
        return Boolean(name && zoneFormat(name));
    } catch {
        return false;
    }
};

/** What the clocks in a zone show at an instant. */
export const wallTimeAt = (instant, timeZone) => {
    const [month, day, year, hour, minute, second] = zoneFormat(timeZone)
        .format(instant)
        .match(/\d+/g);
    // `hour12: false` writes the first hour of the day as 24.
    return `${year}-${month}-${day}T${hour === "24" ? "00" : hour}:${minute}:${second}`;
};

export const dayAt = (instant, timeZone) =>
    dayOf(wallTimeAt(instant, timeZone));

/** The instant at which a zone's clocks first show a wall time, or skip past it. */
export const instantAt = (wallTime, timeZone) => {
    const asUtc = Date.parse(`${wallTime}Z`);
    const shown = instant => Date.parse(`${wallTimeAt(instant, timeZone)}Z`);
    const [before, after] = [asUtc - DAY, asUtc + DAY].map(
        near => asUtc - (shown(near) - near),
    );
    return shown(before) !== asUtc && shown(after) === asUtc ? after : before;
};

const offsetInstant = (wallTime, offset) => {
    const digits = offset.slice(1).replace(":", "").padEnd(4, "0");
    const size =
        Number(digits.slice(0, 2)) * HOUR + Number(digits.slice(2)) * MINUTE;
    return Date.parse(`${wallTime}Z`) - (offset[0] === "-" ? -size : size);
};

const splitTime = text => {
    const match = TIME_PATTERN.exec(text);
    if (!match || !isDay(match[1])) return null;
    const [, day, hour, minute, second, fraction = "", offset] = match;
    return {
        day,
        hasTime: hour !== undefined,
        wall: `${day}T${hour ?? "00"}:${minute ?? "00"}:${second ?? "00"}`,
        millis: fraction.slice(0, 3).padEnd(3, "0"),
        offset,
    };
};

/**
 * An ISO 8601 date or time as the company's wall time, or null. A time with an offset is
 * converted, one without is kept, and a bare day stays a bare day.
 */
export const parseWallTime = (text, timeZone) => {
    const time = splitTime(text);
    if (!time) return null;
    if (!time.hasTime) return time.day;
    const wall = time.offset
        ? wallTimeAt(offsetInstant(time.wall, time.offset), timeZone)
        : time.wall;
    if (time.offset && !isDay(dayOf(wall))) return null;
    return time.millis === "000" ? wall : `${wall}.${time.millis}`;
};

/** An ISO 8601 date or time as an instant, or null. Without an offset it is wall time. */
export const parseInstant = (text, timeZone) => {
    const time = splitTime(text);
    if (!time) return null;
    const whole = time.offset
        ? offsetInstant(time.wall, time.offset)
        : instantAt(time.wall, timeZone);
    return whole + Number(time.millis);
};

export const toTimestamp = instant => new Date(instant).toISOString();
