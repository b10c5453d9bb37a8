import { readFileSync } from "node:fs";
import { join } from "node:path";

export const inProject = (path = "") =>
    join(import.meta.dirname, "../..", path);

export const read = path => readFileSync(inProject(path), "utf8");
