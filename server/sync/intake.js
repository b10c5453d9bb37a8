// Receives sync bodies while keeping the bytes that wait in memory under one budget.
import { MAX_SYNC_BYTES } from "../../core/limits.js";
import { invalidInput, unavailable } from "../errors.js";
import { bodyTooLarge } from "./body.js";

const BUDGET = 2 * MAX_SYNC_BYTES;
// Routine syncs are small, and a burst of large ones must not shut them out.
const SMALL_BODY = 256 * 1024;
const SMALL_BUDGET = BUDGET + MAX_SYNC_BYTES;

const busy = () =>
    unavailable("busy", "The server is busy with other uploads. Try again.");

export const createIntake = () => {
    let held = 0;

    /** Reads a request's body, and counts it against the budget until `use` is done. */
    return async (stream, use) => {
        if (Number(stream.headers["content-length"]) > MAX_SYNC_BYTES) {
            throw bodyTooLarge();
        }
        const pieces = [];
        let size = 0;
        let share = 0;
        let isRefused = false;
        const release = () => {
            held -= share;
            share = 0;
            pieces.length = 0;
        };
        try {
            const body = stream.iterator({ destroyOnReturn: false });
            for await (const piece of body) {
                size += piece.length;
                if (size > MAX_SYNC_BYTES) throw bodyTooLarge();
                const budget = size > SMALL_BODY ? BUDGET : SMALL_BUDGET;
                // A refused body is read to its end, so that its sender gets the answer.
                isRefused ||= held + piece.length > budget;
                if (isRefused) {
                    release();
                } else {
                    held += piece.length;
                    share += piece.length;
                    pieces.push(piece);
                }
            }
        } catch (error) {
            release();
            stream.resume();
            throw error.status ? error : invalidInput("body", "was cut short");
        }
        if (isRefused) throw busy();
        try {
            return await use(Buffer.concat(pieces.splice(0), size));
        } finally {
            release();
        }
    };
};
