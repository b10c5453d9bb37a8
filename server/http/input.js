// Checks that hold for every request, whatever its route.
import { isStorableText, UNSTORABLE_REASON } from "../../core/text.js";
import { invalidInput } from "../errors.js";

const MAX_DEPTH = 8;

const checkValue = (value, name, depth) => {
    if (typeof value === "string" && !isStorableText(value)) {
        throw invalidInput(name, UNSTORABLE_REASON);
    }
    if (typeof value !== "object" || value === null) {
        return;
    }
    if (depth > MAX_DEPTH) throw invalidInput(name, "is nested too deeply");
    for (const key of Object.keys(value)) {
        checkValue(value[key], depth === 0 ? key : name, depth + 1);
    }
};

export const checkText = async ({ params, query, body }) => {
    checkValue(params, "path", 0);
    checkValue(query, "query", 0);
    checkValue(body, "body", 0);
};

/** What a schema cannot say, checked after it. */
export const checkValues = async ({ query, body }) => {
    for (const [name, value] of Object.entries({ ...query, ...body })) {
        // Ajv turns "1e400" into Infinity, and then skips its own range checks.
        if (value === Infinity || value === -Infinity) {
            throw invalidInput(name, "is too large");
        }
    }
    if (query.from > query.to) {
        throw invalidInput("from", "must not be after to");
    }
};
