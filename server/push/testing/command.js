import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";

const BIN = fileURLToPath(new URL("../../cli/main.js", import.meta.url));

/** Runs the real `sales-portal push`, and gives its exit `code`, `stdout` and `stderr`. */
export const pushCommand = (args, syncKey = "") =>
    new Promise(resolve => {
        const env = { ...process.env, SYNC_KEY: syncKey };
        execFile(
            process.execPath,
            [BIN, "push", ...args],
            { env, maxBuffer: Infinity },
            (error, stdout, stderr) =>
                resolve({
                    code: error ? (error.code ?? 1) : 0,
                    stdout,
                    stderr,
                }),
        );
    });
