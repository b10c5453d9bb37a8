import assert from "node:assert/strict";
import { it } from "node:test";
import { onEachEngine } from "../testing/engines.js";
import { assertHas, material, openShop } from "./testing/shop.js";

const sale = (id, date, qty, more) => ({
    id,
    date,
    type: "sale",
    storeId: "s1",
    currency: "USD",
    total: String(qty * 8),
    lines: [{ materialId: "rice", qty: String(qty), price: "8" }],
    ...more,
});

const openRice = (server, operations, more) =>
    openShop(server, [material("rice", { qty: "60" })], {
        operations,
        ...more,
    });

onEachEngine("A material's detail", server => {
    it("gives each store's margin, only where both prices share a currency", async () => {
        const shop = await openShop(server, [
            material("a/b"),
            material("a/b", { storeId: "s2", purchaseCurrency: "IQD" }),
            material("a/b", { storeId: "s3", purchasePrice: null }),
            material("a/b", { storeId: "s4", salePrice: "0" }),
        ]);
        const { stores } = await shop.detail("a/b");
        assert.deepEqual(
            stores.map(store => [store.margin, store.marginPercent]),
            [
                ["2", "25"],
                [null, null],
                [null, null],
                ["-6", null],
            ],
        );
    });

    it("lists lots by nearest expiry with days left and value, and what they add up to", async () => {
        const shop = await openShop(server, [
            material("milk", {
                lots: [
                    { qty: "1" },
                    { expiry: "2026-03-20", qty: "4", number: "L2" },
                ],
            }),
            material("milk", {
                storeId: "s2",
                lots: [{ expiry: "2026-03-08", qty: "10" }],
            }),
            material("milk", { storeId: "s3" }),
        ]);
        const { lots, stores } = await shop.detail("milk");
        assert.deepEqual(
            lots.map(lot => [
                lot.storeId,
                lot.daysLeft,
                lot.state,
                lot.purchaseValue,
            ]),
            [
                ["s2", -2, "expired", "60"],
                ["s1", 10, "expiring", "24"],
                ["s1", null, null, "6"],
            ],
        );
        assert.deepEqual(
            stores.map(store => store.lotTotal),
            ["5", "10", null],
        );
    });

    it("counts the last 30 days' sales less returns, and how long the stock lasts", async () => {
        const shop = await openRice(server, [
            sale("old", "2026-02-08T23:59:59", 500),
            sale("first", "2026-02-09", 20),
            sale("today", "2026-03-10T23:00:00", 15, { storeId: null }),
            sale("return", "2026-03-05", -2),
            sale("unsigned return", "2026-03-06", 3, { total: "-24" }),
            sale("bought", "2026-03-07", 100, { type: "purchase" }),
            sale("future", "2026-03-11", 7),
        ]);
        assertHas((await shop.detail("rice")).sales, {
            days: 30,
            units: [{ unit: "bag", sold: "30", daysLeft: 60 }],
            stores: [{ storeId: "s1", sold: "15", daysLeft: 120 }],
            unplaced: "0",
        });
    });

    it("takes the rate over the days that operations cover, and gives none without lines", async () => {
        const shop = await openRice(server, [
            sale("bare", "2026-03-06", 1, { lines: [] }),
        ]);
        assert.equal((await shop.detail("rice")).sales, null);
        await shop.sync({ operations: [sale("a", "2026-03-08", 10)] });
        assertHas((await shop.detail("rice")).sales, {
            from: "2026-03-06",
            days: 5,
            units: [{ unit: "bag", sold: "10", daysLeft: 30 }],
        });
        server.clock.set("2026-05-01T12:00:00Z");
        assert.equal((await shop.detail("rice")).sales, null);
    });

    it("keeps what was sold in different units apart", async () => {
        const shop = await openRice(server, [
            sale("a", "2026-03-10", 2),
            sale("b", "2026-03-10", 5, { storeId: "s2" }),
            sale("c", "2026-03-10", 1, { storeId: null }),
        ]);
        await shop.sync({
            materials: [material("rice", { storeId: "s2", unit: "kg" })],
        });
        assertHas((await shop.detail("rice")).sales, {
            units: [
                { unit: "bag", sold: "2", daysLeft: 30 },
                { unit: "kg", sold: "5", daysLeft: 2 },
            ],
            unplaced: "1",
        });
    });

    it("lists the latest five sales and purchases, however far back they lie", async () => {
        const dates = [
            "2019-01-05",
            "2023-06-01",
            "2025-11-30",
            "2026-01-01",
            "2026-03-10T08:00:00",
            "2026-03-10T09:00:00",
        ];
        const shop = await openRice(
            server,
            [
                ...dates.map(date => sale(date, date, 1)),
                sale("p", "2020-02-02", 9, {
                    type: "purchase",
                    partyId: "v",
                    number: "P-1",
                }),
            ],
            { parties: [{ id: "v", kind: "supplier", name: "Mill" }] },
        );
        const { recentSales, recentPurchases } = await shop.detail("rice");
        assert.deepEqual(
            recentSales.map(line => line.operationId),
            dates.slice(1).reverse(),
        );
        assertHas(recentPurchases[0], {
            operationId: "p",
            number: "P-1",
            partyName: "Mill",
            qty: "9",
            price: "8",
        });
    });

    it("follows operations that are edited, moved, retyped or removed", async () => {
        const shop = await openRice(
            server,
            ["a", "b", "c", "d", "e"].map(id => sale(id, "2026-03-01", 1)),
        );
        await shop.sync({
            operations: [
                sale("a", "2026-03-01", 4),
                sale("b", "2026-01-01", 1, { lines: undefined }),
                sale("c", "2026-03-01", 1, { type: "expense" }),
                sale("e", "2026-03-01", 1, { note: "Only the note changed" }),
            ],
            deleted: { operations: ["d"] },
        });
        const { sales, recentSales } = await shop.detail("rice");
        assert.equal(sales.units[0].sold, "5");
        assert.deepEqual(
            recentSales.map(line => line.operationId),
            ["e", "a", "b"],
        );
    });

    it("answers 410 for a material that has gone", async () => {
        const shop = await openRice(server, []);
        await shop.sync({
            deleted: { materials: [{ id: "rice", storeId: "s1" }] },
        });
        assert.equal(
            (await shop.owner.get(`${shop.company.path}/materials/rice`))
                .status,
            410,
        );
    });
});
