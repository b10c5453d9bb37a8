// A cursor is the sort key of a page's last row, so rows that arrive between two pages
// shift nothing.
import { dayOf, isDay } from "../../core/days.js";
import { isStorableText } from "../../core/text.js";
import { invalidInput } from "../errors.js";

const badCursor = () => invalidInput("cursor", "is not from this list");

const writeCursor = values =>
    Buffer.from(JSON.stringify(values.map(String))).toString("base64url");

const parseCursor = cursor => {
    try {
        return JSON.parse(Buffer.from(cursor, "base64url").toString());
    } catch {
        throw badCursor();
    }
};

/** A cursor's values, one for each of `kinds` ("text", "date" or "int"), or null. */
export const readCursor = (cursor, kinds) => {
    if (!cursor) return null;
    const values = parseCursor(cursor);
    if (!Array.isArray(values) || values.length !== kinds.length) {
        throw badCursor();
    }
    return values.map((value, index) => {
        if (typeof value !== "string" || !isStorableText(value)) {
            throw badCursor();
        }
        if (kinds[index] === "text") return value;
        if (kinds[index] === "date") {
            if (!isDay(dayOf(value))) throw badCursor();
            return value;
        }
        if (!/^-?\d{1,40}$/.test(value)) throw badCursor();
        return BigInt(value);
    });
};

/** The page in `rows`, which were fetched with one to spare. `keyOf` gives a sort key. */
export const pageOf = (rows, limit, keyOf) => {
    const items = rows.slice(0, limit);
    const hasMore = rows.length > items.length;
    return {
        items,
        nextCursor: hasMore ? writeCursor(keyOf(items.at(-1))) : null,
    };
};

/** A page of a short list that is already whole, and in ascending order of a text key. */
export const pageOfWhole = (rows, { limit, cursor }, keyOf) => {
    const [after] = readCursor(cursor, ["text"]) ?? [];
    const rest = cursor ? rows.filter(row => keyOf(row) > after) : rows;
    return pageOf(rest, limit, row => [keyOf(row)]);
};
