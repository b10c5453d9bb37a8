// Readers for the fields of a sync. Each gives the value to store, or a Fault.
import { dayOf, parseWallTime } from "../../core/days.js";
import { isInRange, parseDecimal } from "../../core/money.js";
import { isStorableText, UNSTORABLE_REASON } from "../../core/text.js";

export class Fault {
    constructor(reason) {
        this.reason = reason;
    }
}

export const MAX_ID_LENGTH = 100;
const MAX_DECIMAL_LENGTH = 64;
const CURRENCY = /^[A-Za-z]{3}$/;
const MIDNIGHT = /^.{10}[T ]00:00(:00(\.0+)?)?(?![:.\d])/;

/** Gives a reader the JSON Schema that describes it in the OpenAPI document. */
const described = (schema, read) => Object.assign(read, { schema });

export const text = limit =>
    described({ type: ["string", "integer"], maxLength: limit }, value => {
        if (Number.isSafeInteger(value)) return String(value);
        if (typeof value !== "string") return new Fault("must be text");
        if (value.length > limit) {
            return new Fault(`must be at most ${limit} characters`);
        }
        return isStorableText(value) ? value : new Fault(UNSTORABLE_REASON);
    });

const idText = text(MAX_ID_LENGTH);

export const id = described(idText.schema, value =>
    // A record is fetched with its id in the path, where these two mean a folder.
    value === "." || value === ".."
        ? new Fault('must not be "." or ".."')
        : idText(value),
);

const isExact = number =>
    Number.isSafeInteger(number) || Math.abs(number) < 1e11;

// String() writes the tiniest numbers with an exponent; they all round to zero.
const numberText = number => (Math.abs(number) < 1e-6 ? "0" : String(number));

export const decimal = described({ type: ["string", "number"] }, value => {
    if (typeof value === "number" && !isExact(value)) {
        return new Fault(
            "is too large to be exact as a JSON number; send it as a string",
        );
    }
    const written = typeof value === "number" ? numberText(value) : value;
    const units =
        typeof written === "string" && written.length <= MAX_DECIMAL_LENGTH
            ? parseDecimal(written)
            : null;
    if (units === null) {
        return new Fault('must be a decimal with no grouping, like "1234.5"');
    }
    return isInRange(units)
        ? units
        : new Fault("must have at most 14 whole digits");
});

export const currency = described(
    { type: "string", pattern: CURRENCY.source },
    value =>
        typeof value === "string" && CURRENCY.test(value)
            ? value.toUpperCase()
            : new Fault('must be a three-letter currency code, like "USD"'),
);

export const oneOf = words =>
    described({ type: "string", enum: words }, value =>
        words.includes(value)
            ? value
            : new Fault(`must be one of ${words.join(", ")}`),
    );

export const flag = described({ type: "boolean" }, value =>
    typeof value === "boolean" ? value : new Fault("must be true or false"),
);

export const NOT_A_TIME =
    'must be a real date in 1900-2999, like "2026-03-10" or "2026-03-10T09:15:00"';

export const wallTime = described(
    {
        type: "string",
        description:
            "ISO 8601; the company's wall time unless it has an offset",
    },
    (value, timeZone) =>
        (typeof value === "string" && parseWallTime(value, timeZone)) ||
        new Fault(NOT_A_TIME),
);

/** Many programs write a day as its midnight, in whatever zone. That day is meant. */
export const day = described(
    { type: "string", description: "YYYY-MM-DD" },
    (value, timeZone) => {
        const time = wallTime(value, timeZone);
        if (time instanceof Fault) return time;
        return dayOf(MIDNIGHT.test(value) ? value : time);
    },
);

/** Programs write "never" as the last day that they can hold. */
export const expiry = described(day.schema, (value, timeZone) =>
    typeof value === "string" && value.startsWith("9999-")
        ? null
        : day(value, timeZone),
);

export const required = read => ({ read, isRequired: true });
export const optional = (read, fallback = null) => ({ read, fallback });

/** A list of records. When absent it is undefined, which keeps what is stored. */
export const listOf = shape => ({ shape });

/** `check(record)` may give `[field, reason]` for a fault that spans fields. */
export const record = (fields, check) => ({
    fields: Object.entries(fields),
    check,
});

export const isObject = value =>
    typeof value === "object" && value !== null && !Array.isArray(value);

const isBlank = value =>
    value === undefined ||
    value === null ||
    (typeof value === "string" && value.trim() === "");

const readList = (shape, list, name, timeZone, report) => {
    if (list === undefined || list === null) return undefined;
    if (!Array.isArray(list)) return report(name, "must be a list");
    return list.map((item, index) =>
        readRecord(shape, item, timeZone, (field, reason) =>
            report(`${name}[${index}]${field ? `.${field}` : ""}`, reason),
        ),
    );
};

/** Reads one record, passing each fault to `report(field, reason)`. Null if it has any. */
export const readRecord = (shape, sent, timeZone, report) => {
    let isSound = true;
    const fail = (field, reason) => {
        isSound = false;
        report(field, reason);
    };
    if (!isObject(sent)) {
        fail(null, "must be an object");
        return null;
    }
    const values = {};
    for (const [name, field] of shape.fields) {
        const value = sent[name];
        if (field.shape) {
            values[name] = readList(field.shape, value, name, timeZone, fail);
        } else if (isBlank(value)) {
            if (field.isRequired) fail(name, "is required");
            values[name] = field.fallback;
        } else {
            const result = field.read(value, timeZone);
            if (result instanceof Fault) fail(name, result.reason);
            values[name] = result;
        }
    }
    const fault = isSound && shape.check?.(values);
    if (fault) fail(...fault);
    return isSound ? values : null;
};
