// Building blocks for route schemas, which check requests, write replies and make the
// OpenAPI document.
import { MAX_PAGE_SIZE, MAX_SEARCH_LENGTH } from "../../core/limits.js";

export const text = { type: "string" };
export const integer = { type: "integer" };
export const flag = { type: "boolean" };
export const decimal = { type: "string", pattern: "^-?\\d+(\\.\\d{1,4})?$" };
export const day = { type: "string", format: "date", pattern: "^(19|2\\d)" };
export const currency = { type: "string", pattern: "^[A-Z]{3}$" };
export const recordId = { type: "string", minLength: 1, maxLength: 100 };
export const searchText = { type: "string", maxLength: MAX_SEARCH_LENGTH };

export const oneOf = words => ({ type: "string", enum: words });
export const arrayOf = items => ({ type: "array", items });
export const nullable = schema => ({
    ...schema,
    type: [schema.type, "null"],
    ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** An object with `required` properties, and `optional` ones. */
export const object = (required, optional = {}) => ({
    type: "object",
    required: Object.keys(required),
    properties: { ...required, ...optional },
});

export const listOf = (item, extras = {}) =>
    object({ items: arrayOf(item), nextCursor: nullable(text), ...extras });

export const dayRange = { from: day, to: day };

/** For lists that are short by nature: without `limit` they come whole. */
export const optionalPaging = {
    limit: { type: "integer", minimum: 1, maximum: MAX_PAGE_SIZE },
    cursor: { type: "string", maxLength: 8000 },
};

export const paging = {
    ...optionalPaging,
    limit: { ...optionalPaging.limit, default: 50 },
};

export const errorReply = object({
    error: object({ code: text, message: text, details: {} }),
});
