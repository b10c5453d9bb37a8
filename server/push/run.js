import { pipeline } from "node:stream/promises";
import { PushError } from "./faults.js";
import { loadExport } from "./load.js";
import { prepareRequests } from "./prepare.js";
import { reportText, snapshotText } from "./report.js";
import { readDestination, sendRequests } from "./send.js";
import { openStaging } from "./staging.js";
import { withFigures } from "./totals.js";

const push = async (folder, options, staging, { env, stdout, log, wait }) => {
    const print = pieces => pipeline(pieces, stdout, { end: false });
    if (options.confirmRemoval && !options.complete) {
        throw new PushError("--confirm-removal only applies with --complete.");
    }
    const destination = !options.dryRun && readDestination(options.server, env);
    const exported = await loadExport(folder, options.mapping, staging);
    exported.notes.forEach(note => log(note));
    const counted = withFigures(exported);
    const { requests, complete } = prepareRequests(counted, options);
    if (options.complete) {
        for (const part of exported.parts.filter(name => !complete[name])) {
            log(
                `--complete removes no ${part}: the export covers no certain day.`,
            );
        }
    }
    if (options.dryRun && options.json) {
        await print(snapshotText(exported, complete, options));
        return;
    }

    const report = {
        takenAt: exported.takenAt,
        ...counted.figures,
        complete,
        requests: requests.length,
    };
    if (destination) await sendRequests(destination, requests, { log, wait });
    await print([
        options.json
            ? `${JSON.stringify(report, null, 2)}\n`
            : reportText(report),
    ]);
    if (options.dryRun) log("The files are sound. Nothing was sent.");
};

/** Runs the command and gives its exit code. Results go to stdout, all else to stderr. */
export const runPush = async (
    folder,
    options,
    { env, stdout, stderr, wait } = process,
) => {
    const log = line => stderr.write(`${line}\n`);
    const staging = openStaging();
    try {
        await push(folder, options, staging, { env, stdout, log, wait });
        return 0;
    } catch (error) {
        // A reader such as `head` has seen enough.
        if (error.code === "EPIPE") return 0;
        if (!(error instanceof PushError)) throw error;
        log(error.message);
        return 1;
    } finally {
        staging.close();
    }
};
