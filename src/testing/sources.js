import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT = path.resolve(__dirname, "../..");

/** Each match of a pattern's first group in the shipped code of a folder. */
export const findInSources = (folder, pattern) =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
        .filter(name => /\.jsx?$/.test(name) && !/\.test\.|testing/.test(name))
        .flatMap(name => {
            const source = readFileSync(path.join(ROOT, folder, name), "utf8");
            return [...source.matchAll(pattern)].map(match => ({
                name,
                text: match[1],
            }));
        });
