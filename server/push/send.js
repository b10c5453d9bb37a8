import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE } from "../../core/days.js";
import { PushError, quote } from "./faults.js";

const ATTEMPTS = 5;
const TIMEOUT = 5 * MINUTE;
const LONGEST_WAIT_SECONDS = 120;

const ADVICE = {
    unauthorized: "Check SYNC_KEY.",
    stale_snapshot:
        "The server already has a newer export than these files. Export again.",
    removal_needs_confirmation:
        "If the export is whole, run again with --confirm-removal.",
};

/** Where to send, from `--server` and the environment. */
export const readDestination = (server, env) => {
    if (!server) {
        throw new PushError(
            "Give --server URL, or check the files with --dry-run.",
        );
    }
    if (!/^https?:\/\/[^/@]+(\/|$)/i.test(server) || !URL.canParse(server)) {
        throw new PushError(
            `--server must be an address such as https://portal.example.com, not ${quote(server)}.`,
        );
    }
    const key = env.SYNC_KEY?.trim() ?? "";
    if (!/^[!-~]+$/.test(key)) {
        throw new PushError("Set SYNC_KEY to the company's sync key.");
    }
    return { url: `${server.replace(/(\/v1)?\/*$/, "")}/v1/sync`, key };
};

const describeRefusal = (response, reply) => {
    const { code, message, details } = reply?.error ?? {};
    const moved = response.headers.get("location");
    return [
        `The server answered ${response.status}.`,
        message ?? (moved ? `It has moved to ${moved}.` : ""),
        ADVICE[code] ?? (details && JSON.stringify(details).slice(0, 1000)),
        !reply && "Is --server the portal's address?",
    ]
        .filter(Boolean)
        .join(" ");
};

/** Gives null on success, else the `reason` and whether the failure `mayPass`. */
const post = async ({ url, key }, body) => {
    try {
        const response = await fetch(url, {
            method: "POST",
            headers: {
                authorization: `Bearer ${key}`,
                "content-type": "application/json",
                "content-encoding": "gzip",
            },
            body,
            // Following a redirect would turn the POST into a GET, which may well succeed.
            redirect: "manual",
            signal: AbortSignal.timeout(TIMEOUT),
        });
        const text = await response.text();
        const isJson = /json/.test(response.headers.get("content-type"));
        const reply = isJson ? JSON.parse(text) : null;
        if (response.ok && reply) return null;
        return {
            reason: describeRefusal(response, reply),
            mayPass:
                response.status >= 500 || [408, 429].includes(response.status),
            waitSeconds: Number(response.headers.get("retry-after")),
        };
    } catch (error) {
        const cause =
            error.cause?.code ?? error.cause?.message ?? error.message;
        return { reason: `${url} did not answer (${cause}).`, mayPass: true };
    }
};

const postUntilSettled = async (destination, body, { log, wait = sleep }) => {
    for (let attempt = 1; ; attempt += 1) {
        const failure = await post(destination, body);
        if (!failure?.mayPass || attempt === ATTEMPTS) return failure;
        const seconds = Math.min(
            Math.max(failure.waitSeconds || 0, 2 ** (attempt - 1)),
            LONGEST_WAIT_SECONDS,
        );
        log(`${failure.reason} Trying again in ${seconds} s.`);
        await wait(seconds * 1000);
    }
};

/** Sends the requests in order, and stops at the first that fails for good. */
export const sendRequests = async (destination, requests, hooks) => {
    for (const [index, { body, rows }] of requests.entries()) {
        const name = `Request ${index + 1} of ${requests.length}`;
        const failure = await postUntilSettled(destination, body, hooks);
        if (failure) {
            const kept = index > 0 ? "The earlier requests are saved. " : "";
            throw new PushError(
                `${name} failed. ${failure.reason}\n${kept}Running the command again is harmless.`,
            );
        }
        hooks.log(`${name} sent (rows: ${rows}).`);
    }
};
