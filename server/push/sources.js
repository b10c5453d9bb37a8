import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";
import { glob } from "tinyglobby";
import { PushError, quote } from "./faults.js";
import { foldName, PARTS } from "./parts.js";

// Excel keeps a "~$" lock file beside an open workbook.
const isTable = name => /^(?!~\$|\.).*\.(csv|tsv|xlsx)$/i.test(name);

const listTables = async folder => {
    try {
        return (await readdir(folder)).filter(isTable).sort();
    } catch (error) {
        throw new PushError(
            `The folder ${folder} cannot be read (${error.code}).`,
        );
    }
};

const namedFiles = async (folder, { part, file }) => {
    if (existsSync(path.resolve(folder, file))) return [path.normalize(file)];
    const matches = await glob(file, {
        cwd: folder,
        caseSensitiveMatch: false,
        expandDirectories: false,
        ignore: ["**/~$*"],
    });
    if (matches.length === 0) {
        throw new PushError(
            `The mapping takes ${part} from ${quote(file)}, but ${folder} has no such file.`,
        );
    }
    return matches.sort().map(path.normalize);
};

/** The file named after a part; or `null` for an entry whose fixed values are a whole row. */
const defaultFiles = (tables, { part, fixed, isListed }) => {
    const files = tables.filter(
        name => foldName(path.parse(name).name) === part,
    );
    if (files.length > 1) {
        throw new PushError(
            `${files.join(" and ")} both hold ${part}. Remove one, or choose with "file" in the mapping.`,
        );
    }
    if (files.length > 0 || !isListed) return files;
    if (PARTS[part].needs.every(field => field in fixed)) return [null];
    throw new PushError(
        `The mapping describes ${part}, but there is no ${part}.csv, .tsv or .xlsx. Name the file with "file".`,
    );
};

const refuseRepeat = (source, { part, columns, fixed, idPrefix }) => {
    const reading = JSON.stringify([part, columns, fixed, idPrefix]);
    if (source.readings.has(reading)) {
        throw new PushError(
            `The mapping takes ${part} from ${source.file} twice.`,
        );
    }
    source.readings.add(reading);
};

/**
 * The tables to read, each with the mapping entries that it feeds, and the names of the
 * folder's tables that nothing reads.
 */
export const findSources = async (folder, entries) => {
    const tables = await listTables(folder);
    const sources = new Map();
    for (const entry of entries) {
        const files = entry.file
            ? await namedFiles(folder, entry)
            : defaultFiles(tables, entry);
        for (const file of files) {
            const key = JSON.stringify([file, entry.sheet]);
            if (!sources.has(key)) {
                sources.set(key, {
                    file,
                    path: file && path.resolve(folder, file),
                    entries: [],
                    readings: new Set(),
                });
            }
            refuseRepeat(sources.get(key), entry);
            sources.get(key).entries.push(entry);
        }
    }
    const read = new Set([...sources.values()].map(source => source.file));
    if (![...read].some(Boolean)) {
        throw new PushError(
            `${folder} holds none of ${Object.keys(PARTS).join(", ")} as .csv, .tsv or .xlsx. Give other file names in mapping.json.`,
        );
    }
    return {
        sources: [...sources.values()],
        unread: tables.filter(name => !read.has(name)),
    };
};
