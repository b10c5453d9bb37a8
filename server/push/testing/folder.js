import assert from "node:assert/strict";
import { mkdtemp, rm, utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Writable } from "node:stream";
import { runPush } from "../run.js";

export const WRITTEN_AT = "2026-03-10T11:00:00.000Z";

/**
 * Writes `files` to a folder that lasts for one call of `use`. A file is text, bytes or a
 * list of lines, and `mapping` is an object. `writtenAt` gives some of them another time.
 */
export const withFolder = async ({ mapping, writtenAt, ...files }, use) => {
    const folder = await mkdtemp(path.join(tmpdir(), "export-"));
    if (mapping) files["mapping.json"] = JSON.stringify(mapping);
    try {
        for (const [name, content] of Object.entries(files)) {
            const file = path.join(folder, name);
            const time = new Date(writtenAt?.[name] ?? WRITTEN_AT);
            await writeFile(
                file,
                Array.isArray(content) ? content.join("\n") : content,
            );
            await utimes(file, time, time);
        }
        return await use(folder);
    } finally {
        await rm(folder, { recursive: true });
    }
};

/** Pushes files in this process. It records the `waits` between retries and skips them. */
export const push = (files, { key, ...options }) =>
    withFolder(files, async folder => {
        const result = { stdout: "", stderr: "", waits: [] };
        const collect = name =>
            new Writable({
                write(chunk, _, done) {
                    result[name] += chunk;
                    done();
                },
            });
        result.code = await runPush(folder, options, {
            env: { SYNC_KEY: key },
            stdout: collect("stdout"),
            stderr: collect("stderr"),
            wait: millis => result.waits.push(millis),
        });
        return result;
    });

export const snapshotOf = async (files, options) => {
    const result = await push(files, { dryRun: true, json: true, ...options });
    assert.equal(result.code, 0, result.stderr);
    return JSON.parse(result.stdout);
};

/** Asserts that the files are refused with a message that matches each pattern. */
export const assertRefused = async (files, ...patterns) => {
    const { code, stdout, stderr } = await push(files, { dryRun: true });
    assert.deepEqual({ code, stdout }, { code: 1, stdout: "" });
    for (const pattern of patterns) assert.match(stderr, pattern);
};
