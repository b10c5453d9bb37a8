import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { onEachEngine } from "../testing/engines.js";
import { pushCommand } from "./testing/command.js";
import { push, WRITTEN_AT } from "./testing/folder.js";

const DOCS = new URL("../../docs/", import.meta.url);
const EXAMPLE = fileURLToPath(new URL("example-export", DOCS));
const SMALL = { rows: 2, bytes: Infinity };

/** Sales of 1 each, on these days of March. */
const salesOn = days => ({
    "operations.csv": [
        "id,type,date,currency,total",
        ...days.map(
            (day, index) => `${day}-${index},sale,2026-03-0${day},USD,1`,
        ),
    ],
});

test("the manual shows what the example's dry run prints", async () => {
    const { code, stdout } = await pushCommand([EXAMPLE, "--dry-run"]);
    assert.equal(code, 0);
    const totals = stdout.slice(stdout.indexOf("stores: 1"));
    const manual = await readFile(new URL("file-export.md", DOCS), "utf8");
    assert.ok(totals.includes("lines: 4") && manual.includes(totals), totals);
});

onEachEngine("push", server => {
    const connect = async () => {
        const company = await server.addCompany();
        const owner = await server.owner(company);
        return {
            company,
            send: (files, options) =>
                push(files, {
                    server: server.url,
                    key: company.syncKey,
                    ...options,
                }),
            operation: id => owner.read(`${company.path}/operations/${id}`),
            state: async () => (await owner.read("/companies")).items[0],
            sales: async () => {
                const range = { from: "2026-03-01", to: "2026-03-31" };
                const days = await owner.readAll(
                    `${company.path}/summaries`,
                    range,
                );
                return days.map(
                    day => `${day.date.slice(8)} ${day.currency} ${day.sales}`,
                );
            },
        };
    };

    test("the command loads the example, and again without a change", async () => {
        server.clock.set("2026-03-26T12:00:00Z");
        const { company, state, sales } = await connect();
        const run = () =>
            pushCommand(
                [EXAMPLE, "--server", server.url, "--complete"],
                company.syncKey,
            );
        const { code, stderr } = await run();
        assert.equal(code, 0, stderr);
        assert.deepEqual((await sales()).sort(), [
            "24 USD 104",
            "25 IQD 150000",
            "25 USD -8",
        ]);
        const { revision } = await state();
        assert.equal((await run()).code, 0);
        assert.equal((await state()).revision, revision);
    });

    test("--complete over several requests removes only what the export's days lack", async () => {
        const { send, sales } = await connect();
        await send(salesOn([1, 2, 3, 3, 4, 5, 7, 9]));
        const { stderr } = await send(salesOn([7, 2, 3, 3, 3, 5]), {
            complete: true,
            size: SMALL,
        });
        assert.match(stderr, /Request 5 of 5 sent/);
        assert.deepEqual(await sales(), [
            "01 USD 1",
            "02 USD 1",
            "03 USD 3",
            "05 USD 1",
            "07 USD 1",
            "09 USD 1",
        ]);
    });

    test("--complete keeps the lines of an operation that has moved to a later request", async () => {
        const { send, operation } = await connect();
        const withMoved = (day, days) => ({
            "operations.csv": [
                ...salesOn(days)["operations.csv"],
                `moved,sale,2026-03-0${day},USD,6`,
            ],
        });
        const lines = [
            "operationId,name,qty,price",
            "moved,Tea,2,3",
            "1-0,Rice,1,1",
        ];
        await send({ ...withMoved(1, [1]), "lines.csv": lines });
        const { code, stderr } = await send(withMoved(9, [1, 1, 2, 2]), {
            complete: true,
            size: SMALL,
        });
        assert.equal(code, 0, stderr);
        const moved = await operation("moved");
        assert.deepEqual([moved.date, moved.lines.length], ["2026-03-09", 1]);
        assert.equal((await operation("1-0")).lines.length, 1);
    });

    test("a fault in the last request keeps the first from being sent", async () => {
        const { send, state } = await connect();
        const files = salesOn([1, 2, 3, 4]);
        files["operations.csv"].push("x,sale,2026-03-05,dollars,1");
        assert.equal((await send(files, { size: SMALL })).code, 1);
        assert.equal((await state()).lastSyncAt, null);
    });

    test("the last sync is the files' time, and older files are refused", async () => {
        const { send, state } = await connect();
        await send(salesOn([]));
        assert.equal((await state()).lastSyncAt, WRITTEN_AT);
        const writtenAt = { "operations.csv": "2026-03-09T00:00:00Z" };
        const { code, stderr } = await send({ ...salesOn([1]), writtenAt });
        assert.equal(code, 1);
        assert.match(stderr, /409.*newer export/);
    });

    test("removing most of a part takes --confirm-removal", async () => {
        const { send, state } = await connect();
        const stores = Array.from({ length: 30 }, (_, id) => `${id},Store`);
        await send({ "stores.csv": ["id,name", ...stores] });
        const files = { "stores.csv": "id,name\n1,Store" };
        assert.match(
            (await send(files, { complete: true })).stderr,
            /remove 29 of 30.*--confirm-removal/,
        );
        await send(files, { complete: true, confirmRemoval: true });
        assert.equal((await state()).stores.length, 1);
    });

    test("a wrong key fails at once", async () => {
        const { send } = await connect();
        const { code, stderr, waits } = await send(salesOn([1]), {
            key: "wrong",
        });
        assert.deepEqual([code, waits], [1, []]);
        assert.match(stderr, /401.*Check SYNC_KEY/);
    });
});
