import assert from "node:assert/strict";
import { it } from "node:test";
import { onEachEngine } from "../testing/engines.js";
import { operation } from "../testing/records.js";

const idsOf = items => items.map(item => item.id);

onEachEngine("operations", server => {
    const TRADE = {
        parties: [
            { id: "p1", kind: "client", name: "أسواق النور" },
            { id: "p2", kind: "client", name: "100% Café" },
        ],
        operations: [
            operation("a", {
                number: "S-1042",
                partyId: "p1",
                storeId: "s1",
                total: "10",
            }),
            operation("b", {
                number: "S-2042",
                partyId: "p2",
                storeId: "s2",
                total: "20",
            }),
            operation("c", {
                type: "receipt",
                date: "2026-03-09T23:59:59",
                total: "5",
            }),
            operation("d", {
                type: "payment",
                date: "2024-01-01",
                currency: "EUR",
                total: "7",
            }),
            operation("e", {
                date: "2026-03-09T21:30:00Z",
                currency: "IQD",
                total: "-1500",
            }),
        ],
    };

    it("lists newest first, under each filter", async () => {
        const { owner, path } = await server.trading(TRADE);
        const cases = [
            [{}, "baecd"],
            [{ type: "sale" }, "bae"],
            [{ type: "receipt,payment" }, "cd"],
            [{ from: "2026-03-10", to: "2026-03-10" }, "bae"],
            [{ to: "2026-03-09" }, "cd"],
            [{ storeId: "s1" }, "a"],
            [{ currency: "EUR" }, "d"],
            [{ partyId: "p2" }, "b"],
            [{ q: "٠٤٢" }, "ba"],
            [{ q: "اسواق" }, "a"],
            [{ q: "cafe s-20" }, "b"],
            [{ q: "%" }, "b"],
            [{ q: "_" }, ""],
        ];
        for (const [query, expected] of cases) {
            for (const limit of [1, 50]) {
                const items = await owner.readAll(`${path}/operations`, {
                    ...query,
                    limit,
                });
                assert.equal(
                    idsOf(items).join(""),
                    expected,
                    JSON.stringify(query),
                );
            }
            const totals = await owner.read(`${path}/operation-totals`, query);
            const count = totals.items.reduce((sum, it) => sum + it.count, 0);
            assert.equal(count, expected.length, JSON.stringify(query));
        }
    });

    it("loses and repeats no row when a sync lands between pages", async () => {
        const operations = [..."abcdef"].map(id => operation(id));
        const { owner, path, company } = await server.trading({ operations });
        const first = await owner.read(`${path}/operations`, { limit: 3 });
        await server.sync(company, {
            operations: [operation("z"), operation("y")],
            deleted: { operations: ["d"] },
        });
        const rest = await owner.read(`${path}/operations`, {
            cursor: first.nextCursor,
        });
        assert.equal(idsOf([...first.items, ...rest.items]).join(""), "fedcba");
    });

    it("totals per type and currency, and says where a summary differs", async () => {
        const { owner, path } = await server.trading({
            ...TRADE,
            summaries: [
                {
                    date: "2026-03-10",
                    currency: "USD",
                    sales: "1000",
                    expenses: "3",
                },
            ],
        });
        const totalsOf = async query => {
            const { items } = await owner.read(
                `${path}/operation-totals`,
                query,
            );
            return items.map(Object.values).map(values => values.join(" "));
        };
        assert.deepEqual(await totalsOf({ from: "2026-03-09" }), [
            "sale IQD 1 -1500 ",
            "sale USD 2 30 1000",
            "expense USD 0 0 3",
            "receipt USD 1 5 ",
        ]);
        assert.deepEqual(await totalsOf({ storeId: "s2" }), ["sale USD 1 20 "]);
        assert.deepEqual(await totalsOf({ q: "042" }), ["sale USD 2 30 "]);
    });

    it("totals a search beyond 64 bits", async () => {
        const operations = Array.from({ length: 20 }, (_, id) =>
            operation(id, { number: "X", total: "99999999999999.9999" }),
        );
        const { owner, path } = await server.trading({ operations });
        const { items } = await owner.read(`${path}/operation-totals`, {
            q: "x",
        });
        assert.equal(items[0].total, "1999999999999999.998");
    });

    it("shows lines, the remainder and the note", async () => {
        const id = "2026/7 ؟#";
        const { owner, path } = await server.trading({
            materials: [
                { id: "m1", storeId: "s1", name: "Rice", unit: "bag", qty: 1 },
            ],
            operations: [
                operation(id, {
                    total: "15",
                    note: "Left at the door",
                    lines: [
                        { materialId: "m1", qty: "2", price: "8" },
                        { name: "Delivery", qty: "0.5", price: "1.25" },
                    ],
                }),
            ],
        });
        const detail = await owner.read(
            `${path}/operations/${encodeURIComponent(id)}`,
        );
        assert.equal(detail.remainder, "-1.625");
        assert.equal(detail.note, "Left at the door");
        assert.deepEqual(
            detail.lines.map(it => [it.name, it.unit, it.amount, it.isListed]),
            [
                ["Rice", "bag", "16", true],
                ["Delivery", null, "0.625", false],
            ],
        );
    });

    it("answers 410, never 404, for an operation that is gone", async () => {
        const { owner, path } = await server.trading({});
        assert.equal((await owner.get(`${path}/operations/o1`)).status, 410);
        const long = await owner.get(`${path}/operations/${"x".repeat(500)}`);
        assert.equal(long.status, 422);
    });

    it("ranks materials and clients per currency, net of returns", async () => {
        const line = (materialId, qty, price, name) => ({
            materialId,
            qty,
            price,
            name,
        });
        const { owner, path } = await server.trading({
            parties: TRADE.parties,
            materials: [
                { id: "m1", storeId: "s1", name: "Rice", unit: "bag", qty: 1 },
                { id: "m1", storeId: "s2", name: "Rice", unit: "kg", qty: 1 },
            ],
            operations: [
                operation("a", {
                    storeId: "s1",
                    partyId: "p1",
                    total: 50,
                    lines: [line("m1", 4, 10), line("m2", 1, 10, "Tea")],
                }),
                operation("b", {
                    storeId: "s1",
                    partyId: "p1",
                    total: -35,
                    lines: [line("m1", -3.5, 10)],
                }),
                operation("c", {
                    partyId: "p9",
                    total: 20,
                    lines: [line(null, 1, 20, "Repair")],
                }),
                operation("d", {
                    type: "purchase",
                    total: 900,
                    lines: [line("m1", 90, 10)],
                }),
            ],
        });
        const range = { from: "2026-03-01", to: "2026-03-31" };
        const read = async (url, query, ...fields) => {
            const { items } = await owner.read(`${path}/${url}`, {
                ...range,
                ...query,
            });
            return items.map(item => fields.map(field => item[field]));
        };
        assert.deepEqual(
            await read("best-sellers", {}, "name", "qty", "amount"),
            [
                ["Repair", "1", "20"],
                ["Tea", "1", "10"],
                ["Rice", null, "5"],
            ],
        );
        assert.deepEqual(
            await read("best-sellers", { storeId: "s1" }, "qty", "unit"),
            [
                ["1", null],
                ["0.5", "bag"],
            ],
        );
        assert.deepEqual(
            await read("top-clients", {}, "partyId", "amount", "isListed"),
            [
                ["p9", "20", false],
                ["p1", "15", true],
            ],
        );
    });

    it("reads a return the same way however its signs are written", async () => {
        const sale = (id, total, qty, price) =>
            operation(id, { total, lines: [{ materialId: "m1", qty, price }] });
        const operations = Array.from({ length: 4000 }, (_, id) =>
            sale(id, 5, 1, 5),
        );
        const { company, owner, path } = await server.trading({ operations });
        await server.sync(company, {
            operations: [
                sale("a", -5, -1, 5),
                sale("b", -5, 1, -5),
                sale("c", -5, 1, 5),
            ],
        });
        const range = { from: "2026-03-10", to: "2026-03-10" };
        const [best] = (await owner.read(`${path}/best-sellers`, range)).items;
        assert.deepEqual([best.qty, best.amount], ["3997", "19985"]);
        for (const id of "abc") {
            const { lines, remainder } = await owner.read(
                `${path}/operations/${id}`,
            );
            assert.deepEqual(
                [lines[0].qty, lines[0].amount, remainder],
                ["-1", "-5", "0"],
            );
        }
    });
});
