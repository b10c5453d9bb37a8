// The `sales-portal` command, as a process of its own.
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const MAIN = fileURLToPath(new URL("../cli/main.js", import.meta.url));

// Only the given settings, so that a developer's own cannot reach a real database.
const only = env => ({ env: { PATH: process.env.PATH, ...env } });

/** Gives `{ code, stdout, stderr }`. */
export const runCommand = (env, ...args) =>
    new Promise(resolve => {
        execFile(
            process.execPath,
            [MAIN, ...args],
            only(env),
            (error, stdout, stderr) =>
                resolve({ code: error?.code ?? 0, stdout, stderr }),
        );
    });

/** What a command that must succeed prints with --json. */
export const readCommand = async (env, ...args) => {
    const { code, stdout, stderr } = await runCommand(env, ...args, "--json");
    if (code !== 0) throw new Error(stderr);
    return JSON.parse(stdout);
};

/** Runs `serve` on a free port. `stop(signal)` gives its exit code. */
export const startServing = async env => {
    const child = spawn(process.execPath, [MAIN, "serve"], {
        ...only({ PORT: "0", ...env }),
        stdio: ["ignore", "pipe", "inherit"],
    });
    const exited = once(child, "close").then(([code]) => code);
    const log = [];
    const url = await new Promise((resolve, reject) => {
        exited.then(code => reject(new Error(`serve exited with ${code}`)));
        createInterface(child.stdout).on("line", line => {
            log.push(line);
            const [, address] = /listening at (http:[^"]+)/.exec(line) ?? [];
            if (address) resolve(address);
        });
    });
    const stop = (signal = "SIGTERM") => {
        child.kill(signal);
        return exited;
    };
    return { url, log, pid: child.pid, stop };
};
