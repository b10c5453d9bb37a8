// Turns the bytes of a sync request into a value, within the stated limits.
import { gunzipSync } from "node:zlib";
import { MAX_SYNC_BYTES } from "../../core/limits.js";
import { ApiError, tooLarge } from "../errors.js";

// More than any real 32 MB holds. JSON of nothing but brackets would take gigabytes to parse.
const MAX_CONTAINERS = 1_500_000;
const OPEN_BRACE = 0x7b;
const OPEN_BRACKET = 0x5b;

export const bodyTooLarge = () =>
    tooLarge(
        "A request holds at most 32 MB unpacked. Send it in several requests.",
    );

const unreadable = reason =>
    new ApiError(422, "invalid_input", `Nothing was saved: body ${reason}.`, [
        { part: "body", row: null, field: null, reason },
    ]);

const unzip = bytes => {
    try {
        return gunzipSync(bytes, { maxOutputLength: MAX_SYNC_BYTES });
    } catch (error) {
        throw error.code === "ERR_BUFFER_TOO_LARGE"
            ? bodyTooLarge()
            : unreadable("is not valid gzip");
    }
};

const countContainers = bytes => {
    let count = 0;
    for (let index = 0; index < bytes.length; index += 1) {
        const byte = bytes[index];
        if (byte === OPEN_BRACE || byte === OPEN_BRACKET) count += 1;
    }
    return count;
};

export const parseBody = (sent, isGzip) => {
    const bytes = isGzip ? unzip(sent) : sent;
    if (countContainers(bytes) > MAX_CONTAINERS) {
        throw tooLarge(
            `A request holds at most ${MAX_CONTAINERS} objects and lists. Send it in several requests.`,
        );
    }
    try {
        return JSON.parse(
            new TextDecoder("utf-8", { fatal: true }).decode(bytes),
        );
    } catch (error) {
        throw unreadable(
            error instanceof SyntaxError
                ? `is not valid JSON (${error.message.toWellFormed().replaceAll("\0", "")})`
                : "is not UTF-8",
        );
    }
};
