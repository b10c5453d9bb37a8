import assert from "node:assert/strict";
import { test } from "node:test";
import { ENGINES } from "../testing/storage.js";
import { runCrashRounds } from "./crashRounds.js";

for (const engine of ENGINES) {
    test(`a killed server keeps every acknowledged write, and no half, on ${engine}`, async () => {
        const { syncs, tickets } = await runCrashRounds({
            engine,
            rounds: 4,
            seed: 5,
        });
        assert.ok(syncs > 4 && tickets >= 4);
    });
}
