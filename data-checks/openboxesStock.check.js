import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { dataPath, useDataSet } from "./load.js";

const LOW_ROWS = { main: 19, boston: 31, chicago: 18 };

const data = useDataSet("openboxes-lots", { now: "2024-01-15T15:00:00Z" });

const list = query =>
    data.owner.readAll(`${data.company.path}/materials`, query);
const idsOf = async query => (await list(query)).map(item => item.id).sort();

/** The codes whose lot has stock and a date in the range, read straight from the file. */
const codesDated = (storeId, from, to) =>
    parse(
        readFileSync(
            dataPath("openboxes-lots", `${storeId}WarehouseInventory.csv`),
        ),
        { columns: true, bom: true },
    )
        .filter(row => {
            const [month, day, year] = row["Expiration date"].split("/");
            const expiry = `${year}-${month}-${day}`;
            return (
                year &&
                Number(row["Physical QOH"]) > 0 &&
                expiry >= from &&
                expiry <= to
            );
        })
        .map(row => row["Product code"])
        .sort();

test("openboxes-lots: 19, 31 and 18 rows are at or below 5, those that are out included", async () => {
    for (const [storeId, count] of Object.entries(LOW_ROWS)) {
        const low = await idsOf({ storeId, status: "low" });
        const out = await idsOf({ storeId, status: "out" });
        const { counts } = await data.owner.read(
            `${data.company.path}/material-totals`,
            { storeId },
        );
        assert.deepEqual([low.length, counts.low], [count, count]);
        assert.ok(out.length > 0 && out.every(id => low.includes(id)));
    }
    const { items } = await data.owner.read(
        `${data.company.path}/material-export`,
        { status: "low" },
    );
    assert.equal(items.length, 19 + 31 + 18);
});

test("openboxes-lots: the expiring and expired lots are the files' own, all through 2024", async () => {
    const seen = { expiring: 0, expired: 0 };
    await data.owner.put(`${data.company.path}/alert-settings`, {
        lowStock: 5,
        expiryDays: 90,
    });
    const days = [
        ["2024-01-14", "2024-01-15", "2024-04-14"],
        ["2024-06-29", "2024-06-30", "2024-09-28"],
        ["2024-09-14", "2024-09-15", "2024-12-14"],
        ["2024-12-30", "2024-12-31", "2025-03-31"],
    ];
    for (const [yesterday, today, lastDay] of days) {
        data.server.clock.set(`${today}T15:00:00Z`);
        const ranges = {
            expiring: [today, lastDay],
            expired: ["1900", yesterday],
        };
        for (const storeId of Object.keys(LOW_ROWS)) {
            for (const [status, range] of Object.entries(ranges)) {
                const expected = codesDated(storeId, ...range);
                assert.deepEqual(
                    await idsOf({ storeId, status }),
                    expected,
                    `${status} in ${storeId} on ${today}`,
                );
                seen[status] += expected.length;
            }
        }
    }
    assert.ok(seen.expiring > 0 && seen.expired > 0);
});
