// A database of each release, made by scripts/keep-release-database.js, opens whole.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { readConfig } from "../config.js";
import { readEverything } from "../testing/apiDocument.js";
import { NOON } from "../testing/engines.js";
import { PNG } from "../testing/media.js";
import { startServer } from "../testing/server.js";
import { createStorage, ENGINES } from "../testing/storage.js";
import { BUSINESS_MARK, TICKET_MARK } from "../testing/tradingHouse.js";
import { VERSION } from "../version.js";
import { copyToPostgres } from "./copyToPostgres.js";
import { sqliteFile } from "./sqlite.js";

const FOLDER = new URL("releases/", import.meta.url);
const RELEASES = readdirSync(FOLDER).flatMap(
    file => /^(.*)\.json$/.exec(file)?.[1] ?? [],
);
const kept = name => readFileSync(new URL(name, FOLDER));

const serveRelease = async (t, release, engine) => {
    const file = await createStorage("sqlite");
    writeFileSync(
        sqliteFile(file.env.DATA_DIR),
        gunzipSync(kept(`${release}.sqlite.gz`)),
    );
    const storage = engine === "sqlite" ? file : await createStorage(engine);
    if (storage !== file)
        await copyToPostgres(readConfig({ ...file.env, ...storage.env }));
    const server = await startServer({ storage, now: NOON });
    t.after(() => server.close().then(file.remove).then(storage.remove));
    return server;
};

test("this release has a database among them", () => {
    assert.ok(RELEASES.includes(VERSION));
});

for (const release of RELEASES) {
    for (const engine of ENGINES) {
        test(`the database of ${release} opens whole on ${engine}`, async t => {
            const server = await serveRelease(t, release, engine);
            const { company, token, ids } = JSON.parse(kept(`${release}.json`));
            const owner = server.client(token);
            for (const [name, { status }] of Object.entries(
                await readEverything(owner, ids),
            )) {
                assert.equal(status, 200, name);
            }
            const values = async (path, field) =>
                (await owner.read(company.path + path)).items.map(
                    it => it[field],
                );
            assert.deepEqual(
                await values("/summaries", "sales"),
                Array(3).fill(BUSINESS_MARK),
            );
            assert.deepEqual(await values("/operations", "id"), ["o1", "o0"]);
            assert.deepEqual(await values("/parties", "balanceB"), [
                "99999999999999.9999",
            ]);
            assert.deepEqual(await values("/parties/p1/ledger", "balance"), [
                BUSINESS_MARK,
                "0",
            ]);
            assert.deepEqual(
                await values("/materials?status=expiring", "qty"),
                ["4"],
            );
            assert.deepEqual(await values("/watches", "partyId"), ["p1"]);
            assert.equal(
                (await owner.read(`${company.path}/alert-settings`)).lowStock,
                7,
            );
            assert.equal((await owner.read("/notifications")).items.length, 3);
            assert.equal(
                (await owner.read(`/tickets/${ids.ticketId}`)).subject,
                TICKET_MARK,
            );
            assert.deepEqual(
                await owner.read(`/attachments/${ids.attachmentId}`),
                PNG,
            );

            await server.sync(company, { deleted: { operations: ["o0"] } });
            assert.deepEqual(await values("/summaries", "date"), [
                "2026-03-09",
                "2026-03-10",
            ]);
            assert.equal(
                (await (await server.owner(company)).read("/companies")).items
                    .length,
                1,
            );
        });
    }
}
