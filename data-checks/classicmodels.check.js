import assert from "node:assert/strict";
import { test } from "node:test";
import { sumOf, useDataSet } from "./load.js";

const data = useDataSet("classicmodels");
const readAll = (path, query) =>
    data.owner.readAll(data.company.path + path, query);

test("classicmodels: the command reports the published sales and receipts", () => {
    assert.deepEqual(data.report.totals.operations, [
        { type: "receipt", currency: "USD", count: 273, total: "8853839.23" },
        { type: "sale", currency: "USD", count: 326, total: "9604190.61" },
    ]);
});

test("classicmodels: the server gives each year's sales", async () => {
    const published = {
        2003: "3317348.39",
        2004: "4515905.51",
        2005: "1770936.71",
    };
    for (const [year, sales] of Object.entries(published)) {
        const range = { from: `${year}-01-01`, to: `${year}-12-31` };
        const months = await readAll("/summaries", { ...range, by: "month" });
        assert.equal(sumOf(months, "sales"), sales);
    }
});

test("classicmodels: the server gives the receipts", async () => {
    const receipts = await readAll("/operations", { type: "receipt" });
    assert.equal(sumOf(receipts, "total"), "8853839.23");
});

test("classicmodels: balances, which the files lack, stay unknown", async () => {
    const clients = await readAll("/parties", { kind: "client" });
    assert.equal(clients.length, 122);
    assert.ok(clients.every(client => client.balanceA === null));
});
