// Receives large bodies while keeping the bytes that wait in memory under one budget.
import { invalidInput, unavailable } from "../errors.js";

const BUDGET = 64 * 1024 * 1024;
// Routine syncs are small, and a burst of large ones must not shut them out.
const SMALL_BODY = 256 * 1024;
const SMALL_BUDGET = BUDGET * 1.5;

const busy = () =>
    unavailable("busy", "The server is busy with other uploads. Try again.");

/** Leaves the bodies of this scope's routes unread, and gives the function that reads one. */
export const createIntake = (app, { maxBytes, tooLarge }) => {
    let held = 0;
    app.removeAllContentTypeParsers();
    app.addContentTypeParser("*", (request, stream, done) => done(null));

    /** Reads a request's body, and counts it against the budget until `use` is done. */
    return async (stream, use) => {
        if (Number(stream.headers["content-length"]) > maxBytes) {
            throw tooLarge();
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
                if (size > maxBytes) throw tooLarge();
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
