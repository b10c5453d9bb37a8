import assert from "node:assert/strict";
import { test } from "node:test";
import { pushDataSet, sumOf, useDataSet } from "./load.js";

const STORES = [
    { storeId: "boston", count: 57, qty: "78580", withExpiry: 16 },
    { storeId: "chicago", count: 42, qty: "51137", withExpiry: 8 },
    { storeId: "main", count: 57, qty: "198656", withExpiry: 16 },
];

const data = useDataSet("openboxes-lots");

test("openboxes-lots: the snapshot holds each store's stock and expiry dates", async () => {
    const { materials } = await pushDataSet("openboxes-lots", ["--dry-run"]);
    const found = STORES.map(({ storeId }) => {
        const rows = materials.filter(row => row.storeId === storeId);
        const dated = rows.filter(row => row.lots.some(lot => lot.expiry));
        return {
            storeId,
            count: rows.length,
            qty: sumOf(rows, "qty"),
            withExpiry: dated.length,
        };
    });
    assert.deepEqual(found, STORES);
    assert.deepEqual(materials.find(row => row.id === "RV624").lots, [
        { number: "0898984", expiry: "2025-12-31", qty: "9800" },
    ]);
});

test("openboxes-lots: the server gives each store's stock, with prices unknown", async () => {
    for (const { storeId, count, qty } of STORES) {
        const rows = await data.owner.readAll(
            `${data.company.path}/materials`,
            { storeId },
        );
        assert.deepEqual([rows.length, sumOf(rows, "qty")], [count, qty]);
        assert.ok(
            rows.every(
                row => row.salePrice === null && row.purchasePrice === null,
            ),
        );
    }
});
