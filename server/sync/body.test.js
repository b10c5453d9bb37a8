import assert from "node:assert/strict";
import { it } from "node:test";
import { gzipSync } from "node:zlib";
import { MAX_SYNC_BYTES, MAX_SYNC_ROWS } from "../../core/limits.js";
import { onEachEngine } from "../testing/engines.js";

const GZIP = { "content-encoding": "gzip" };
const padded = size => Buffer.from("{}".padEnd(size));

onEachEngine("a sync's body", server => {
    const send = async (body, headers) =>
        server.trySync(await server.addCompany(), body, headers);

    it("may be gzipped, start with a BOM, or come with any content type", async () => {
        const text = '\uFEFF{"stores":[{"id":"s1","name":"الرئيسي"}]}';
        for (const sent of [
            [gzipSync(text), GZIP],
            [
                Buffer.from(text),
                { "content-type": "application/x-www-form-urlencoded" },
            ],
            [Buffer.from(text)],
        ]) {
            assert.equal((await send(...sent)).body.stores.changed, 1);
        }
    });

    it("is refused with the cause when it cannot be read", async () => {
        const cases = [
            [/not valid JSON/, Buffer.from("{")],
            [/not valid JSON/, Buffer.alloc(0)],
            [/must be an object/, []],
            [/not UTF-8/, Buffer.from([0x22, 0xd3, 0xdf, 0x22])],
            [/not valid gzip/, Buffer.from("{}"), GZIP],
            [
                /Content-Encoding/,
                Buffer.from("{}"),
                { "content-encoding": "br" },
            ],
        ];
        for (const [cause, ...sent] of cases) {
            const { status, body } = await send(...sent);
            assert.equal(status, 422);
            assert.match(body.error.message, cause);
        }
    });

    it("is taken up to 32 MB unpacked, and is 413 past any limit", async () => {
        assert.equal(
            (await send(gzipSync(padded(MAX_SYNC_BYTES)), GZIP)).status,
            200,
        );
        for (const sent of [
            [padded(MAX_SYNC_BYTES + 1)],
            [gzipSync(padded(MAX_SYNC_BYTES + 1)), GZIP],
            [gzipSync("[".repeat(MAX_SYNC_BYTES)), GZIP],
            [{ deleted: { operations: Array(MAX_SYNC_ROWS + 1).fill(1) } }],
        ]) {
            assert.equal((await send(...sent)).status, 413);
        }
    });

    it("waits or is told when to retry in a burst, and the burst leaves no trace", async () => {
        const large = padded(MAX_SYNC_BYTES);
        const company = await server.addCompany();
        const replies = await Promise.all(
            Array.from({ length: 8 }, () => server.trySync(company, large)),
        );
        const outcomes = replies.map(
            it => `${it.status} ${it.headers.get("retry-after")}`,
        );
        assert.deepEqual([...new Set(outcomes)].sort(), ["200 null", "503 5"]);
        assert.equal((await server.trySync(company, large)).status, 200);
    });
});
