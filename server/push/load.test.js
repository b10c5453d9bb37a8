import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, snapshotOf } from "./testing/folder.js";

const OPERATIONS = [
    "id,type,date,currency,total",
    "1,sale,2026-03-10,USD,",
    "2,Sale,2026-03-10,USD,9",
    "3,receipt,2026-03-10,USD,0",
];
const LINES = [
    "Operation ID,material_id,qty,price",
    "1,m1,2,8",
    "2,m1,1,10",
    "1,m2,0.5,3",
];
const INVOICES = {
    operations: {
        file: "sales*.csv",
        fixed: { type: "sale", currency: "USD" },
    },
    lines: { file: "sales*.csv", columns: { operationId: "id" } },
};
const INVOICE_HEADER = "id,date,partyId,name,qty,price";
const STOCK = {
    fixed: { storeId: "s" },
    materials: { file: "stock.csv" },
    lots: { file: "stock.csv", columns: { materialId: "id" } },
};

const pluck = (rows, ...fields) =>
    rows.map(row => fields.map(field => row[field]));

test("a total wins over the lines, which stand in where there is none", async () => {
    const { operations } = await snapshotOf({
        "operations.csv": OPERATIONS,
        "lines.csv": LINES,
    });
    assert.deepEqual(
        operations.map(({ total, lines }) => [total, lines.length]),
        [
            ["17.5", 2],
            ["9", 1],
            ["0", 0],
        ],
    );
    assert.deepEqual(operations[0].lines[1], {
        materialId: "m2",
        qty: "0.5",
        price: "3",
    });
});

test("no lines file keeps the stored lines, and an empty one clears them", async () => {
    const files = { "operations.csv": OPERATIONS.toSpliced(1, 1) };
    assert.equal("lines" in (await snapshotOf(files)).operations[0], false);
    const emptied = await snapshotOf({ ...files, "lines.csv": LINES[0] });
    assert.deepEqual(emptied.operations[0].lines, []);
});

test("the sync format's faults are placed in the file that caused them", async () => {
    await assertRefused(
        { "operations.csv": OPERATIONS },
        /operations\.csv, row 2, column "total": total is required/,
    );
    await assertRefused(
        {
            "operations.csv": [...OPERATIONS, "4,sale,2026-03-10,$,1"],
            "lines.csv": [...LINES, "1,,1,1"],
        },
        /operations\.csv, row 5, column "currency": currency must be a three-letter/,
        /lines\.csv, row 5, column "material_id": materialId is required/,
    );
});

test("lines and lots with no parent are refused", async () => {
    await assertRefused(
        {
            "operations.csv": OPERATIONS,
            "lines.csv": [...LINES, "01,m1,1,1"],
            "lots.csv": "materialId,storeId,qty\nm1,s,1",
        },
        /lines\.csv, row 5, column "Operation ID": .*no id "01"/,
        /lots\.csv, row 2.*no id "m1" with storeId "s"/,
    );
});

test("files that share numbers need a prefix each", async () => {
    const entry = (file, type, idPrefix) => ({
        file,
        idPrefix,
        header: false,
        columns: { id: 1, date: 2, partyId: 3, total: 4 },
        fixed: { type },
    });
    const files = (...prefixes) => ({
        "a.txt": "1,2026-03-10,7,5",
        "b.txt": "1,2026-03-10,NULL,6",
        mapping: {
            empty: "NULL",
            fixed: { currency: "USD" },
            operations: [
                entry("a.txt", "sale", prefixes[0]),
                entry("b.txt", "purchase", prefixes[1]),
            ],
        },
    });
    await assertRefused(
        files(),
        /b\.txt, row 1, column 1: id "1" is already in a\.txt, row 1.*idPrefix/,
    );
    const { operations } = await snapshotOf(
        files({ id: "S", partyId: "C" }, "P"),
    );
    assert.deepEqual(pluck(operations, "id", "type", "partyId"), [
        ["S1", "sale", "C7"],
        ["P1", "purchase", undefined],
    ]);
});

test("a fixed value fills a gap, and never overrides the file", async () => {
    const { summaries } = await snapshotOf({
        "summaries.csv": "date,currency,profit\n2026-03-10,IQD,0\n2026-03-10,,",
        mapping: { fixed: { currency: "USD" } },
    });
    assert.deepEqual(pluck(summaries, "currency", "profit"), [
        ["IQD", "0"],
        ["USD", undefined],
    ]);
});

test("words for kinds come from the mapping", async () => {
    const files = { "parties.csv": "id,kind,name\n1,زبون,A\n2,SUPPLIER,B" };
    await assertRefused(files, /row 2, column "kind": .*"kinds"/);
    const { parties } = await snapshotOf({
        ...files,
        mapping: { kinds: { زبون: "client" } },
    });
    assert.deepEqual(pluck(parties, "kind"), [["client"], ["supplier"]]);
});

test("one file feeds operations and lines, the first line giving the time", async () => {
    const { operations } = await snapshotOf({
        "sales.csv": [
            INVOICE_HEADER,
            "1,2026-03-10 23:59,p,Tea,1,2",
            "2,2026-03-10 23:59,,Tea,-1,2",
            "1,2026-03-11 00:01,,Tea,1,2",
        ],
        mapping: INVOICES,
    });
    assert.deepEqual(pluck(operations, "id", "date", "partyId", "total"), [
        ["1", "2026-03-10T23:59:00", "p", "4"],
        ["2", "2026-03-10T23:59:00", undefined, "-2"],
    ]);
});

test("two invoices with one number are not merged", async () => {
    const first = [INVOICE_HEADER, "1,2026-03-10,p,Tea,1,2"];
    const mapping = INVOICES;
    await assertRefused(
        { mapping, "sales.csv": [...first, "1,2026-03-10,q,Tea,1,2"] },
        /row 3, column "partyId"/,
    );
    await assertRefused(
        { mapping, "sales.csv": [...first, "1,2025-03-10,p,Tea,1,2"] },
        /row 3, column "date"/,
    );
    await assertRefused(
        { mapping, "sales.csv": [...first, "1,2026-03-11,p,Tea,1,2"] },
        /row 3, column "date".*Two invoices cannot share an id/,
    );
    await assertRefused(
        { mapping, "sales.csv": first, "sales (copy).csv": first },
        /already in sales/,
    );
});

test("overlapping files do not double an operation's lines", () =>
    assertRefused(
        {
            "operations.csv": OPERATIONS,
            "l1.csv": LINES,
            "l2.csv": LINES,
            mapping: { lines: { file: "l*.csv" } },
        },
        /l1\.csv and l2\.csv: each holds lines of id "1"/,
    ));

test("a material on several rows adds up its lots and bins", async () => {
    const rows = [
        "id,name,expiry,qty",
        "m,Rice,2026-04-20,4",
        "n,Tea,,1",
        "m,Rice,2026-05-20,6",
        "m,Rice,,0.5",
    ];
    const { materials } = await snapshotOf({
        "stock.csv": rows,
        mapping: STOCK,
    });
    assert.deepEqual(pluck(materials, "qty", "lots"), [
        [
            "10.5",
            [
                { expiry: "2026-04-20", qty: "4" },
                { expiry: "2026-05-20", qty: "6" },
            ],
        ],
        ["1", []],
    ]);
    await assertRefused(
        { "stock.csv": rows, mapping: { ...STOCK, lots: [] } },
        /row 4.*already in.*"lots"/,
    );
});

test("a material's own quantity, repeated beside each lot, is not added up", async () => {
    const { materials } = await snapshotOf({
        "stock.csv": [
            "id,name,qty,expiry,In lot",
            "m,Rice,10,2026-04-20,4",
            "m,Rice,10,2026-05-20,6",
            "n,Tea,3,,",
        ],
        mapping: {
            ...STOCK,
            lots: {
                file: "stock.csv",
                columns: { materialId: "id", qty: "In lot" },
            },
        },
    });
    assert.deepEqual(
        materials.map(({ qty, lots }) => [qty, lots.length]),
        [
            ["10", 2],
            ["3", 0],
        ],
    );
});

test("takenAt is the time of the newest table that is read", async () => {
    const later = "2026-03-12T00:00:00.000Z";
    const { takenAt } = await snapshotOf({
        "stores.csv": "id,name",
        "parties.csv": "id,kind,name",
        "other.csv": "",
        mapping: {},
        writtenAt: {
            "parties.csv": "2026-03-11T08:00:00Z",
            "other.csv": later,
            "mapping.json": later,
        },
    });
    assert.equal(takenAt, "2026-03-11T08:00:00.000Z");
});

test("a wrong folder or mapping is refused with its cause", async () => {
    const stores = { "stores.csv": "id,name\n1,a" };
    const cases = [
        [{ "notes.csv": "a" }, /holds none of stores/],
        [
            { ...stores, "stores.tsv": "id\tname" },
            /stores\.csv and stores\.tsv both hold/,
        ],
        [
            { ...stores, "mapping.json": "{" },
            /mapping\.json cannot be read as JSON/,
        ],
        [
            { ...stores, mapping: { dateorder: "dmy" } },
            /takes no "dateorder".*dateOrder/,
        ],
        [
            { ...stores, mapping: { dateOrder: "DD/MM" } },
            /dateOrder must be one of "dmy"/,
        ],
        [
            { ...stores, mapping: { encoding: "arabic?!x" } },
            /encoding .* is unknown/,
        ],
        [
            { ...stores, mapping: { stores: [{ columns: { title: "a" } }] } },
            /stores\.0\.columns takes no "title"/,
        ],
        [
            { ...stores, mapping: { stores: { columns: { name: 3 } } } },
            /only 2 columns/,
        ],
        [{ ...stores, mapping: { stores: [{}, {}] } }, /stores\.csv twice/],
        [
            { ...stores, mapping: { parties: { file: "c*.csv" } } },
            /no such file/,
        ],
        [{ ...stores, mapping: { parties: {} } }, /no parties\.csv/],
    ];
    for (const [files, pattern] of cases) await assertRefused(files, pattern);
});
