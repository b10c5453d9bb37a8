import assert from "node:assert/strict";
import { test } from "node:test";
import { sumOf, useDataSet } from "./load.js";

const data = useDataSet("online-retail");

const salesOf = async (from, to) => {
    const path = `${data.company.path}/summaries`;
    return sumOf(await data.owner.readAll(path, { from, to }), "sales");
};

test("online-retail: the command reports the published sales", () => {
    assert.deepEqual(data.report.counts, { operations: 2025, lines: 42481 });
    assert.deepEqual(data.report.totals.operations, [
        { type: "sale", currency: "GBP", count: 2025, total: "748957.02" },
    ]);
});

test("online-retail: the server gives December 2010 and its last days", async () => {
    assert.equal(await salesOf("2010-12-01", "2010-12-31"), "748957.02");
    assert.equal(await salesOf("2010-12-23", "2010-12-23"), "11796.31");
    assert.equal(await salesOf("2010-12-22", "2010-12-22"), "6134.57");
});

test("online-retail: a second, complete push changes nothing", async () => {
    const revision = async () =>
        (await data.owner.read("/companies")).items[0].revision;
    const before = await revision();
    await data.push("--complete");
    assert.equal(await revision(), before);
    assert.equal(await salesOf("2010-12-01", "2010-12-31"), "748957.02");
});
