import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import Ajv from "ajv";
import iconv from "iconv-lite";
import { OPERATION_TYPES, PARTY_KINDS } from "../../core/records.js";
import { PushError, quote } from "./faults.js";
import { PARTS } from "./parts.js";

const only = properties => ({
    type: "object",
    properties,
    additionalProperties: false,
});
const each = (names, schema) =>
    only(Object.fromEntries(names.map(name => [name, schema])));
const wordsFor = meanings => ({
    type: "object",
    additionalProperties: { enum: meanings },
});
const fieldsOf = part => Object.keys(PARTS[part].fields);
const VALUE = { type: ["string", "number", "boolean"] };

const SETTINGS = {
    encoding: { type: "string" },
    dateOrder: { enum: ["dmy", "mdy", "ymd"] },
    decimalMark: { enum: [".", ","] },
    empty: { type: ["string", "array"], items: { type: "string" } },
    header: { type: "boolean" },
    types: wordsFor(OPERATION_TYPES),
    kinds: wordsFor(PARTY_KINDS),
};

const entrySchema = part =>
    only({
        ...SETTINGS,
        file: { type: "string", minLength: 1 },
        sheet: { type: "string" },
        columns: each(fieldsOf(part), {
            type: ["string", "integer", "null"],
            minimum: 1,
            minLength: 1,
        }),
        fixed: each(fieldsOf(part), VALUE),
        idPrefix: {
            ...each(
                fieldsOf(part).filter(field => /^id$|Id$/.test(field)),
                { type: "string" },
            ),
            type: part === "summaries" ? "object" : ["string", "object"],
        },
    });

const partSchema = part => ({
    if: { type: "array" },
    then: { type: "array", items: entrySchema(part) },
    else: entrySchema(part),
});

const isMapping = new Ajv({ allowUnionTypes: true, verbose: true }).compile(
    only({
        ...SETTINGS,
        fixed: each(Object.keys(PARTS).flatMap(fieldsOf), VALUE),
        ...Object.fromEntries(
            Object.keys(PARTS).map(part => [part, partSchema(part)]),
        ),
    }),
);

const describeFault = ({ instancePath, params, message, parentSchema }) => {
    const where = instancePath.slice(1).replaceAll("/", ".") || "the top level";
    if (params.additionalProperty !== undefined) {
        const known = Object.keys(parentSchema.properties).join(", ");
        return `${where} takes no ${quote(params.additionalProperty)}. It takes: ${known}.`;
    }
    return params.allowedValues
        ? `${where} must be one of ${params.allowedValues.map(quote).join(", ")}.`
        : `${where} ${message}.`;
};

const readJson = async file => {
    try {
        const decoder = new TextDecoder("utf-8", { fatal: true });
        return JSON.parse(decoder.decode(await readFile(file)));
    } catch (error) {
        throw new PushError(
            `${file} cannot be read as JSON in UTF-8: ${error.message}`,
        );
    }
};

/** An entry with the mapping's top-level settings filled in. */
const completeEntry = (part, mapping, entry) => {
    const { idPrefix = {} } = entry;
    const inherited = Object.keys(SETTINGS).map(name => [name, mapping[name]]);
    return {
        ...Object.fromEntries(inherited),
        columns: {},
        ...entry,
        part,
        fixed: { ...mapping.fixed, ...entry.fixed },
        types: { ...mapping.types, ...entry.types },
        kinds: { ...mapping.kinds, ...entry.kinds },
        idPrefix:
            typeof idPrefix === "string"
                ? { [PARTS[part].key[0]]: idPrefix }
                : idPrefix,
        isListed: part in mapping,
    };
};

/** The mapping as a list of entries: at least one a part, unless the part is `[]`. */
export const readMapping = async (folder, chosenFile) => {
    const file = chosenFile ?? path.join(folder, "mapping.json");
    const mapping = chosenFile || existsSync(file) ? await readJson(file) : {};
    if (!isMapping(mapping)) {
        throw new PushError(`${file}: ${describeFault(isMapping.errors[0])}`);
    }
    const entries = Object.keys(PARTS).flatMap(part =>
        [mapping[part] ?? {}]
            .flat()
            .map(entry => completeEntry(part, mapping, entry)),
    );
    for (const { encoding = "utf-8" } of entries) {
        if (!iconv.encodingExists(encoding)) {
            throw new PushError(
                `${file}: the encoding ${quote(encoding)} is unknown. Names look like "windows-1256" and "utf-16".`,
            );
        }
    }
    return entries;
};
