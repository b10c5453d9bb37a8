import assert from "node:assert/strict";
import { it } from "node:test";
import { onEachEngine } from "../testing/engines.js";
import { material, operation, party } from "../testing/records.js";

const many = (count, make) =>
    Array.from({ length: count }, (_, id) => make(`r${id}`));

onEachEngine("sync", server => {
    const stored = ({ id }, table) =>
        server.app.database.db
            .selectFrom(table)
            .selectAll()
            .where("companyId", "=", id)
            .execute();
    const storedIds = async (...args) =>
        (await stored(...args)).map(row => row.id).sort();

    const EVERY_PART = {
        stores: [{ id: 1, name: "Main" }],
        summaries: [
            { date: "2026-03-10", currency: "usd", sales: 0.1, unknown: true },
        ],
        parties: [party("p1", { balanceA: "500", balanceB: null })],
        materials: [
            material("m1", {
                barcode: "00123",
                lots: [{ expiry: "2026-03-20", qty: 4 }],
            }),
        ],
        operations: [
            operation(7, {
                lines: [{ materialId: "m9", qty: "2", price: "8" }],
            }),
        ],
    };

    it("stores every part, and changes nothing when it is sent again", async () => {
        const { company, owner } = await server.trading(EVERY_PART);
        const before = await owner.read("/companies");
        assert.deepEqual(before.items[0].stores, [{ id: "1", name: "Main" }]);
        const { lastSyncAt, ...counts } = await server.sync(
            company,
            EVERY_PART,
        );
        assert.equal(lastSyncAt, "2026-03-10T12:00:00.000Z");
        for (const count of Object.values(counts)) {
            assert.deepEqual(count, { changed: 0, removed: 0 });
        }
        assert.deepEqual(await owner.read("/companies"), before);
        const [client] = await stored(company, "parties");
        assert.deepEqual(
            [client.balanceA, client.balanceB],
            [5_000_000n, null],
        );
    });

    it("keeps lines and lots that are absent, and clears them on []", async () => {
        const { company } = await server.trading(EVERY_PART);
        const send = async list => {
            await server.sync(company, {
                operations: [operation(7, { total: "2", lines: list })],
                materials: [material("m1", { lots: list })],
            });
            const [{ lines }] = await stored(company, "operations");
            const [{ lots, nextExpiry }] = await stored(company, "materials");
            return [
                JSON.parse(lines).length,
                JSON.parse(lots).length,
                nextExpiry,
            ];
        };
        assert.deepEqual(await send(undefined), [1, 1, "2026-03-20"]);
        assert.deepEqual(await send([]), [0, 0, null]);
    });

    it("deletes rows of any part, in its own company only", async () => {
        const { company, owner } = await server.trading(EVERY_PART);
        const other = await server.trading(EVERY_PART);
        await server.sync(company, {
            deleted: {
                stores: [1],
                summaries: [{ date: "2026-03-10", currency: "USD" }],
                parties: ["p1", "never sent"],
                materials: [{ id: "m1", storeId: "s1" }],
                operations: ["7"],
            },
        });
        for (const table of [...Object.keys(EVERY_PART), "dailyTotals"]) {
            assert.equal((await stored(company, table)).length, 0, table);
            assert.equal((await stored(other.company, table)).length, 1, table);
        }
        assert.equal((await owner.read("/companies")).items[0].firstDay, null);
    });

    it("removes the rest of a complete part or range", async () => {
        const { company } = await server.trading({
            materials: [material("m1"), material("m1", { storeId: "s2" })],
            operations: [
                operation("before", { date: "2026-02-28T23:59:59" }),
                operation("first", { date: "2026-03-01" }),
                operation("moved", { date: "2026-03-02" }),
                operation("last", { date: "2026-03-09T23:59:59.999" }),
                operation("after", { date: "2026-03-10" }),
            ],
        });
        await server.sync(company, {
            materials: [material("m1", { storeId: "s2" })],
            operations: [operation("moved", { date: "2026-01-01" })],
            complete: {
                materials: true,
                operations: { from: "2026-03-01", to: "2026-03-09" },
            },
        });
        assert.deepEqual(await storedIds(company, "operations"), [
            "after",
            "before",
            "moved",
        ]);
        assert.deepEqual(
            (await stored(company, "materials")).map(row => row.storeId),
            ["s2"],
        );
    });

    it("asks before removing over 20 rows and over half, and saves nothing until then", async () => {
        const { company } = await server.trading({
            operations: many(41, operation),
        });
        const body = {
            stores: [{ id: "s1", name: "Main" }],
            operations: many(20, operation),
            complete: { operations: true },
        };
        const refused = await server.trySync(company, body);
        assert.equal(refused.status, 409);
        assert.deepEqual(refused.body.error.details, {
            part: "operations",
            removed: 21,
            stored: 41,
        });
        assert.deepEqual(await storedIds(company, "stores"), []);
        const confirmed = await server.sync(company, {
            ...body,
            confirmRemoval: true,
        });
        assert.equal(confirmed.operations.removed, 21);
        const misspelt = { operatons: [], complete: body.complete };
        assert.equal((await server.trySync(company, misspelt)).status, 422);
        const few = await server.sync(company, {
            operations: [],
            complete: { operations: true },
        });
        assert.equal(few.operations.removed, 20);
    });

    it("orders snapshots by takenAt", async () => {
        const company = await server.addCompany();
        const send = async takenAt => {
            const { status, body } = await server.trySync(company, { takenAt });
            return body.lastSyncAt ?? status;
        };
        assert.equal(
            await send("2026-03-09T10:00:00+03:00"),
            "2026-03-09T07:00:00.000Z",
        );
        assert.equal(
            await send("2026-03-09T10:00:00"),
            "2026-03-09T07:00:00.000Z",
        );
        assert.equal(await send("2026-03-09T06:59:59Z"), 409);
        assert.equal(
            await send("2030-01-01T00:00:00Z"),
            "2026-03-10T12:00:00.000Z",
        );
        server.clock.advance(1000);
        assert.equal(await send(undefined), "2026-03-10T12:00:01.000Z");
    });

    it("adds up syncs that arrive together", async () => {
        const { company, owner, path } = await server.trading({});
        await Promise.all(
            many(12, id =>
                server.sync(company, {
                    operations: [operation(id), operation("same")],
                }),
            ),
        );
        assert.equal(
            (await owner.read(`${path}/summaries`)).items[0].sales,
            "13",
        );
    });

    it("lists each fault by part, row, field and reason, and saves nothing", async () => {
        const company = await server.addCompany();
        const { status, body } = await server.trySync(company, {
            takenAt: "yesterday",
            stores: [{ id: "s1", name: "Fine" }, "s2"],
            parties: [
                party("p1", { kind: "friend", name: "a\0b" }),
                party("p2", { name: "\ud800" }),
            ],
            materials: [
                material("m1", { salePrice: "1" }),
                material("m2", { qty: "1,000" }),
            ],
            operations: [
                operation(1),
                operation("1", { type: "purchase" }),
                operation(2, { date: "2026-02-30", total: "100000000000000" }),
                operation(3, {
                    total: 100000000000.5,
                    lines: [{ materialId: "m1", qty: 1 }],
                }),
            ],
            deleted: { operations: [1] },
            complete: { parties: "yes" },
        });
        assert.equal(status, 422);
        assert.ok(body.error.details.every(fault => fault.reason));
        assert.deepEqual(
            body.error.details.map(it => `${it.part} ${it.row} ${it.field}`),
            [
                "stores 1 null",
                "parties 0 kind",
                "parties 0 name",
                "parties 1 name",
                "complete.parties null null",
                "materials 0 currency",
                "materials 1 qty",
                "operations 1 id",
                "operations 2 date",
                "operations 2 total",
                "operations 3 total",
                "operations 3 lines[0].price",
                "deleted.operations 0 id",
                "takenAt null null",
            ],
        );
        assert.deepEqual(await storedIds(company, "stores"), []);
    });

    it("takes a lot that expires in 9999 as one that never does", async () => {
        const lots = [{ expiry: "9999-12-31T00:00:00", qty: 1 }];
        const { company } = await server.trading({
            materials: [material("m1", { lots })],
        });
        assert.equal((await stored(company, "materials"))[0].nextExpiry, null);
    });

    it("reads a day that is written as a midnight", async () => {
        const expiries = [
            "2026-03-20T00:00:00+09:00",
            "2026-03-19T21:00:00.000Z",
            "2026-03-20 00:00",
        ];
        const { company } = await server.trading({
            materials: expiries.map(expiry =>
                material(expiry, { lots: [{ expiry, qty: 1 }] }),
            ),
        });
        const rows = await stored(company, "materials");
        assert.deepEqual(
            rows.map(row => row.nextExpiry),
            Array(3).fill("2026-03-20"),
        );
    });
});
