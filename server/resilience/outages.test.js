import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { sql } from "kysely";
import { createClient } from "../testing/client.js";
import { startServing } from "../testing/command.js";
import { startPostgres } from "../testing/postgres.js";
import { operation } from "../testing/records.js";
import { startServer } from "../testing/server.js";

const sales = prefix => ({
    operations: Array.from({ length: 3000 }, (_, id) =>
        operation(`${prefix}${id}`),
    ),
});

const salesOf = async ({ owner, path }) =>
    (await owner.read(`${path}/summaries`)).items[0].sales;

const assertRefused = ({ status, headers, body }, code) =>
    assert.deepEqual(
        [status, body.error?.code, headers.get("retry-after")],
        [503, code, "5"],
    );

test("SQLite with no room to write says so, keeps reading, and recovers", async t => {
    const server = await startServer();
    const served = await startServing(server.storage.env);
    t.after(() => served.stop("SIGKILL").then(server.close));
    const { company, owner, path } = await server.trading({});
    const desktop = createClient(served.url, company.syncKey);
    const trade = { path, owner: createClient(served.url, owner.token) };
    await desktop.post("/sync", sales("a"));
    // To the process, a limit on the size of its files is a disk with that much room.
    const setRoom = bytes =>
        execFileSync("prlimit", [`--pid=${served.pid}`, `--fsize=${bytes}:`]);

    setRoom(100_000);
    assertRefused(await desktop.post("/sync", sales("b")), "storage_full");
    assertRefused(await trade.owner.post("/auth/sign-out"), "storage_full");
    assert.equal(await salesOf(trade), "3000");

    setRoom("unlimited");
    assert.equal((await desktop.post("/sync", sales("b"))).status, 200);
    assert.equal(await salesOf(trade), "6000");
});

test("PostgreSQL that reports a full disk is answered clearly, and recovers", async t => {
    const server = await startServer({ engine: "postgres" });
    t.after(server.close);
    const trade = await server.trading(sales("a"));
    const run = text =>
        server.app.database.write(trx => sql.raw(text).execute(trx));
    await run(
        `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end'`,
    );
    await run(
        `create trigger no_room before insert on "dailyTotals" execute function no_room()`,
    );
    assertRefused(
        await server.trySync(trade.company, sales("b")),
        "storage_full",
    );
    assert.equal(await salesOf(trade), "3000");

    await run("drop function no_room cascade");
    await server.sync(trade.company, sales("b"));
    assert.equal(await salesOf(trade), "6000");
});

test("a restart of PostgreSQL, even under a sync, is answered clearly and recovered from", async t => {
    const postgres = await startPostgres();
    const storage = { env: { DATABASE_URL: postgres.url } };
    const server = await startServer({ storage });
    t.after(() => server.close().then(postgres.stop));
    const trade = await server.trading(sales("a"));
    const run = text =>
        server.app.database.write(trx => sql.raw(text).execute(trx));
    await run(
        `create function stall() returns trigger language plpgsql as 'begin perform pg_sleep(60); return new; end'`,
    );
    await run(
        `create trigger stall before insert on "dailyTotals" execute function stall()`,
    );
    const cutOff = server.trySync(trade.company, sales("b"));
    while (
        (
            await run(
                "select 1 from pg_stat_activity where wait_event = 'PgSleep'",
            )
        ).rows.length === 0
    );

    await postgres.halt("immediate");
    assertRefused(await cutOff, "unavailable");
    assertRefused(await trade.owner.get("/companies"), "unavailable");
    assert.equal((await fetch(`${server.url}/health`)).status, 503);

    await postgres.start();
    assert.equal(await salesOf(trade), "3000");
    await run("drop function stall cascade");
    await server.sync(trade.company, sales("b"));
    assert.equal(await salesOf(trade), "6000");
});
