import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { push } from "./testing/folder.js";

const FILES = { "stores.csv": "id,name\n1,a\n2,b" };
const JSON_TYPE = { "content-type": "application/json" };

const answer =
    (status, headers = JSON_TYPE, body = "{}") =>
    response =>
        response.writeHead(status, headers).end(body);
const hangUp = response => response.destroy();

/** Pushes to a stand-in that gives these answers in turn, and then repeats the last. */
const pushTo = async (answers, options) => {
    const paths = [];
    const server = createServer((request, response) => {
        const respond = answers[paths.length] ?? answers.at(-1);
        paths.push(request.url);
        request.resume().on("end", () => respond(response));
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    try {
        const url = `http://127.0.0.1:${server.address().port}/portal/`;
        return {
            ...(await push(FILES, { server: url, key: "k", ...options })),
            paths,
        };
    } finally {
        server.close();
    }
};

test("a broken connection or busy server is tried again, after Retry-After", async () => {
    const busy = answer(429, { ...JSON_TYPE, "retry-after": "30" });
    const { code, waits, paths } = await pushTo([
        hangUp,
        busy,
        answer(503),
        answer(200),
    ]);
    assert.deepEqual({ code, waits }, { code: 0, waits: [1000, 30_000, 4000] });
    assert.deepEqual(paths, Array(4).fill("/portal/v1/sync"));
});

test("a failure that lasts ends with the request and a non-zero exit", async () => {
    const size = { rows: 1, bytes: Infinity };
    const { code, stderr, paths } = await pushTo([answer(200), answer(500)], {
        size,
    });
    assert.deepEqual([code, paths.length], [1, 6]);
    assert.match(
        stderr,
        /Request 2 of 2 failed.*500.*\nThe earlier requests are saved/,
    );
});

test("a redirect or a web page is no success, and is not tried again", async () => {
    const page = answer(
        200,
        { "content-type": "text/html" },
        "<p>Wi-Fi sign-in",
    );
    for (const reply of [page, answer(301, { location: "/moved" })]) {
        const { code, stderr, paths } = await pushTo([reply]);
        assert.deepEqual([code, paths.length], [1, 1]);
        assert.match(stderr, /Is --server the portal's address/);
    }
});

test("a missing key or address is refused before anything is sent", async () => {
    const cases = [
        [{ key: " " }, /Set SYNC_KEY/],
        [{ server: undefined }, /Give --server/],
        [{ server: "portal" }, /--server must be an address/],
        [{ confirmRemoval: true }, /only applies with --complete/],
    ];
    for (const [options, pattern] of cases) {
        const { code, stderr, paths } = await pushTo([answer(200)], options);
        assert.deepEqual([code, paths], [1, []]);
        assert.match(stderr, pattern);
    }
});
