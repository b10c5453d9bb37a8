import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { test } from "node:test";
import { writeXlsx } from "hucre/xlsx";
import { assertRefused, snapshotOf } from "./testing/folder.js";

const HEADER = ["id", "type", "date", "currency", "total"];
const DATE = new Date("2026-03-25T09:15:00Z");
const SALE = ["1", "sale", DATE, "USD", 5];

/** `cells` adds formats and formulas, by "row,column" from 0. */
const sheet = (rows, cells = {}, name = "Sales") => ({
    name,
    rows,
    cells: new Map(Object.entries(cells)),
});
const workbook = async (...sheets) => ({
    "operations.xlsx": await writeXlsx({ sheets }),
});

test("cells keep their types: dates, floats, formula results and padded ids", async () => {
    const rows = [
        ["March"],
        [],
        HEADER,
        [123, "sale", DATE, "USD", 0.1 + 0.2],
        ["007", "sale", null, "usd", null],
    ];
    const { operations } = await snapshotOf(
        await workbook(
            sheet(rows, {
                "3,0": { value: 123, style: { numFmt: "00000" } },
                "4,2": {
                    formula: "C4+1",
                    formulaResult: 46107,
                    style: { numFmt: "dd/mm/yyyy" },
                },
                "4,4": { formula: "1+0.234", formulaResult: 1.234 },
            }),
        ),
    );
    const sale = { type: "sale", currency: "USD" };
    assert.deepEqual(operations, [
        { ...sale, id: "00123", date: "2026-03-25T09:15:00", total: "0.3" },
        { ...sale, id: "007", date: "2026-03-26", total: "1.234" },
    ]);
});

test("errors, formulas with no result and mangled ids are refused", async () => {
    const rows = [
        HEADER,
        SALE.with(4, "#N/A"),
        SALE.with(4, null),
        SALE.with(0, 1234567890123450e3),
        SALE.with(0, DATE),
    ];
    await assertRefused(
        await workbook(sheet(rows, { "2,4": { formula: "1+1" } })),
        /row 2, column "total": #N\/A is a spreadsheet error/,
        /row 3, column "total": the formula was saved without/,
        /row 4, column "id": .*lost digits/,
        /row 5, column "id": .*into a date/,
    );
});

test("the sheet that fits is read, and two that fit need choosing", async () => {
    const march = sheet([HEADER, SALE], {}, "March");
    const cover = await workbook(sheet([["Report"]], {}, "Cover"), march);
    assert.equal((await snapshotOf(cover)).operations.length, 1);

    const months = await workbook(
        march,
        sheet([HEADER, SALE.with(0, "2")], {}, "April"),
    );
    await assertRefused(months, /"March" and "April" all fit.*"sheet"/);
    const mapping = { operations: [{ sheet: "April" }, { sheet: "March" }] };
    const { operations } = await snapshotOf({ ...months, mapping });
    assert.deepEqual(
        operations.map(({ id }) => id),
        ["2", "1"],
    );
});

test("a large workbook, which is streamed, keeps its Arabic text and dates", async () => {
    const noteOf = id =>
        `سكر أبيض ${createHash("shake256", { outputLength: 600 }).update(id).digest("base64")}`;
    const ids = Array.from({ length: 2000 }, (_, index) => String(index));
    const files = await workbook(
        sheet([
            [...HEADER, "note"],
            ...ids.map(id => [...SALE.with(0, id), noteOf(id)]),
        ]),
    );
    assert.ok(files["operations.xlsx"].length > 2 ** 20);
    const { operations } = await snapshotOf(files);
    assert.deepEqual(
        operations.map(({ note, date }) => [note, date]),
        ids.map(id => [noteOf(id), "2026-03-25T09:15:00"]),
    );
});

test("a file that is no workbook is refused by name", () =>
    assertRefused(
        { "stores.xlsx": "id,name" },
        /stores\.xlsx: it cannot be read/,
    ));
