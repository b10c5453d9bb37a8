import { after, before, beforeEach, describe } from "node:test";
import { startServer } from "./server.js";
import { ENGINES } from "./storage.js";

/** 15:00 on 10 March in Baghdad, the test company's zone. */
export const NOON = "2026-03-10T12:00:00Z";

/**
 * Declares a suite once for each engine. Its tests share `server`, which is filled in
 * before the first of them, and each starts with the clock at `now`.
 */
export const onEachEngine = (
    title,
    declare,
    { now = NOON, ...options } = {},
) => {
    for (const engine of ENGINES) {
        describe(`${title} on ${engine}`, () => {
            const server = { engine };
            before(async () => {
                Object.assign(
                    server,
                    await startServer({ engine, now, ...options }),
                );
            });
            beforeEach(() => server.clock.set(now));
            after(() => server.close());
            declare(server);
        });
    }
};
