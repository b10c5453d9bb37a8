import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { openTable } from "../server/push/table.js";
import { dataPath } from "./load.js";

const files = readdirSync(dataPath("csv-spectrum", "csvs"));

test("csv-spectrum: there are cases", () => assert.ok(files.length > 0));

for (const file of files) {
    test(`csv-spectrum: ${file}`, async () => {
        const path = dataPath("csv-spectrum", "csvs", file);
        const table = await openTable({ file, path, entries: [] });
        const records = [];
        for await (const rows of table.batches()) {
            for (const { cells } of rows) {
                assert.equal(table.faultOfRow(cells), null);
                records.push(
                    Object.fromEntries(
                        table.names.map((name, index) => [name, cells[index]]),
                    ),
                );
            }
        }
        const expected = dataPath(
            "csv-spectrum",
            "json",
            file.replace(/csv$/, "json"),
        );
        assert.deepEqual(records, JSON.parse(readFileSync(expected, "utf8")));
    });
}
