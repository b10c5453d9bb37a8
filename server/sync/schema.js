// The sync format for the OpenAPI document, derived from the same shapes that check it.
import { integer, object, text } from "../http/schemas.js";
import { PARTS } from "./parts.js";

const jsonOf = ({ fields }) => ({
    type: "object",
    required: fields.filter(([, f]) => f.isRequired).map(([name]) => name),
    properties: Object.fromEntries(
        fields.map(([name, field]) => [
            name,
            field.shape ? listOf(jsonOf(field.shape)) : fieldOf(field),
        ]),
    ),
});

const fieldOf = ({ read, isRequired }) => {
    const { type, ...rest } = read.schema;
    return { type: [type, isRequired ? [] : "null"].flat(), ...rest };
};

const listOf = items => ({ type: ["array", "null"], items });

const keyOf = ({ key, shape }) => {
    const fields = shape.fields.filter(([name]) => key.includes(name));
    return key.length === 1 ? fieldOf(fields[0][1]) : jsonOf({ fields });
};

const perPart = describe =>
    Object.fromEntries(PARTS.map(part => [part.name, describe(part)]));

const day = { type: "string", format: "date" };
const completeOf = ({ isDated }) =>
    isDated
        ? { anyOf: [{ type: "boolean" }, object({ from: day, to: day })] }
        : { type: "boolean" };

export const syncBody = {
    type: "object",
    properties: {
        takenAt: { ...text, description: "When the data was read, ISO 8601" },
        ...perPart(part => listOf(jsonOf(part.shape))),
        deleted: {
            type: "object",
            properties: perPart(part => listOf(keyOf(part))),
        },
        complete: { type: "object", properties: perPart(completeOf) },
        confirmRemoval: { type: "boolean" },
    },
};

export const syncReply = object({
    lastSyncAt: text,
    ...perPart(() => object({ changed: integer, removed: integer })),
});
