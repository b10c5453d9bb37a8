import assert from "node:assert/strict";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { readEverything } from "../testing/apiDocument.js";
import { runCommand } from "../testing/command.js";
import { NOON } from "../testing/engines.js";
import { operation } from "../testing/records.js";
import { startServer } from "../testing/server.js";
import { createStorage, ENGINES } from "../testing/storage.js";
import { openTradingHouse } from "../testing/tradingHouse.js";

const newStorage = async (t, engine = "sqlite") => {
    const storage = await createStorage(engine);
    t.after(storage.remove);
    return storage;
};

const serving = async (storage, work) => {
    const server = await startServer({ storage, now: NOON });
    return work(server).finally(server.close);
};

const answersOf = (storage, { owner, ids }) =>
    serving(storage, server => readEverything(server.client(owner.token), ids));

const succeeds = async (...args) => {
    const { code, stdout, stderr } = await runCommand(...args);
    assert.equal(code, 0, stderr);
    return stdout;
};

const fails = async (cause, ...args) => {
    const { code, stderr } = await runCommand(...args);
    assert.equal(code, 1);
    assert.match(stderr, cause);
};

test("a backup made while serving restores to the same answers", async t => {
    const [live, fresh] = [await newStorage(t), await newStorage(t)];
    const file = join(live.env.DATA_DIR, "copies", "it's a backup");
    const house = await serving(live, async server => {
        const opened = await openTradingHouse(server);
        const busy = await server.addCompany();
        let isCopying = true;
        const copied = succeeds(live.env, "backup", file).finally(
            () => (isCopying = false),
        );
        for (let id = 0; isCopying; id += 1)
            await server.sync(busy, { operations: [operation(id)] });
        await copied;
        await fails(/in use/, live.env, "restore", file, "--force");
        return opened;
    });
    await succeeds(fresh.env, "restore", file);
    assert.deepEqual(
        await answersOf(fresh, house),
        await answersOf(live, house),
    );
});

test("neither backup nor restore overwrites anything unasked", async t => {
    const storage = await newStorage(t);
    const { env } = storage;
    const [file, damaged] = ["backup", "damaged"].map(name =>
        join(env.DATA_DIR, name),
    );
    await fails(/no database/, env, "backup", file);
    await serving(storage, server => server.addCompany({ name: "Early" }));
    await succeeds(env, "backup", file);
    await serving(storage, server => server.addCompany({ name: "Late" }));
    await writeFile(damaged, (await readFile(file)).subarray(0, 20_000));

    await fails(/--force/, env, "backup", file);
    await fails(
        /live database/,
        env,
        "backup",
        join(env.DATA_DIR, "sales-portal.sqlite"),
        "--force",
    );
    await fails(/--force/, env, "restore", file);
    await fails(/not a sound backup/, env, "restore", damaged, "--force");
    assert.match(await succeeds(env, "company", "list"), /Late/);

    const [, kept] = /kept as (.*)\./.exec(
        await succeeds(env, "restore", file, "--force"),
    );
    assert.doesNotMatch(await succeeds(env, "company", "list"), /Late/);
    await succeeds(env, "restore", kept, "--force");
    assert.match(await succeeds(env, "company", "list"), /Late/);
});

test("a move to PostgreSQL gives the same answers, and only into an empty database", async t => {
    const [sqlite, postgres] = [
        await newStorage(t),
        await newStorage(t, "postgres"),
    ];
    const env = { ...sqlite.env, ...postgres.env };
    const house = await serving(sqlite, async server => {
        const opened = await openTradingHouse(server);
        await fails(/in use/, env, "move-to-postgres");
        return opened;
    });
    await succeeds(env, "move-to-postgres");
    assert.deepEqual(
        await answersOf(postgres, house),
        await answersOf(sqlite, house),
    );
    await fails(/already holds data/, env, "move-to-postgres");
    await fails(/pg_dump/, env, "backup", "unused");
    const { operations } = await serving(postgres, server =>
        server.sync(house.company, { operations: [operation("new")] }),
    );
    assert.equal(operations.changed, 1);
});

for (const engine of ENGINES) {
    test(`a database from a newer release is refused on ${engine}`, async t => {
        const storage = await newStorage(t, engine);
        await serving(storage, ({ app }) =>
            app.database.write(trx =>
                trx
                    .insertInto("kysely_migration")
                    .values({
                        name: "999-future",
                        timestamp: "2999-01-01T00:00:00Z",
                    })
                    .execute(),
            ),
        );
        await fails(/newer release/, { ...storage.env, PORT: "0" }, "serve");
    });
}
