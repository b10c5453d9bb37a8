import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, push, snapshotOf } from "./testing/folder.js";

const STORES = [
    { id: "007", name: "Main, north" },
    { id: "2", name: 'Pipe 3" سكر' },
];

test("a table reads the same however it was saved", async () => {
    const files = {
        plain: 'id,name\n007,"Main, north"\n2,"Pipe 3"" سكر"\n',
        "BOM and CRLF": '\uFEFFid,name\r\n007,"Main, north"\r\n2,Pipe 3" سكر',
        semicolons: 'sep=;\nName;ID\nMain, north;007\n"Pipe 3"" سكر";٢',
        tabs: 'x\tid\tname\n\t007\tMain, north\n\t2\tPipe 3" سكر',
        "title and gaps":
            'Stores, all, 2026\n\n I D , NAME \n,\n 007 , "Main, north" \n\n2,Pipe 3" سكر\n,,\n',
        "DOS report":
            'id;name\r="007";Main, north;\rid;name\r2;Pipe 3" سكر;\r\x1A',
    };
    for (const [name, text] of Object.entries(files)) {
        const { stores } = await snapshotOf({ "Stores.CSV": text });
        assert.deepEqual(stores, STORES, name);
    }
});

test("bytes that are not UTF-8 stop the upload until the encoding is set", async () => {
    const files = {
        "stores.csv": Buffer.from("id,name\n1,a\n2,\xD3\xDF\xD1", "latin1"),
    };
    await assertRefused(
        files,
        /stores\.csv, row 3, column "name": .*not UTF-8.*"encoding"/,
    );
    const { stores } = await snapshotOf({
        ...files,
        mapping: { encoding: "windows-1256" },
    });
    assert.equal(stores[1].name, "سكر");
});

test("Excel's Unicode text needs its encoding set too", async () => {
    const files = {
        "stores.tsv": Buffer.from("\uFEFFid\tname\r\n1\tسكر", "utf16le"),
    };
    await assertRefused(files, /stores\.tsv, row 1, column 1: .*"encoding"/);
    const { stores } = await snapshotOf({
        ...files,
        mapping: { encoding: "utf-16" },
    });
    assert.deepEqual(stores, [{ id: "1", name: "سكر" }]);
});

test("an ambiguous cell is placed by file, row and column", async () => {
    await assertRefused(
        {
            "summaries.csv": [
                "Report",
                "",
                "Date;Currency;Sales",
                "03/04/2026;USD;12,5",
                "2026-04-05;USD;1.234",
            ],
        },
        /summaries\.csv, row 4, column "Date": "03\/04\/2026".*"dateOrder"/,
        /summaries\.csv, row 5, column "Sales": "1.234".*"decimalMark"/,
    );
});

test("rows that stray commas or quotes would shift or swallow are refused", async () => {
    const header = "id,kind,name,balanceA,balanceB";
    await assertRefused(
        { "parties.csv": [header, "1,client,A,5,", "2,client,B,1,200,"] },
        /row 3.*6 cells, not 5/,
    );
    await assertRefused(
        { "parties.csv": [header, '1,client,"A,5,', "2,client,B,6,"] },
        /row 2, column 3: .*quotation mark/,
    );
    await assertRefused(
        { "parties.csv": [header, '1,client,"A,5,', '2,client,B 3" x,6,'] },
        /row 2.*quotation mark/,
    );
});

test("missing, doubled and absent headers are named", async () => {
    await assertRefused(
        { "stores.csv": "id,title\n1,a" },
        /no column "name" among "id", "title"/,
    );
    await assertRefused(
        { "stores.csv": "id,name,Name\n1,a,b" },
        /columns 2 and 3 share/,
    );
    await assertRefused({ "stores.csv": "" }, /stores\.csv: the file is empty/);
});

test("columns by position do not cost a file its first row", async () => {
    const files = header => ({
        "stores.csv": "1,a\n2,b",
        mapping: { header, stores: { columns: { id: 1, name: 2 } } },
    });
    await assertRefused(files(), /set "header" to true or false/);
    assert.equal((await snapshotOf(files(false))).stores.length, 2);
    assert.equal((await snapshotOf(files(true))).stores.length, 1);
});

test("total rows are left out with a note, but a party called Total is kept", async () => {
    const { stdout, stderr } = await push(
        {
            "parties.csv": [
                "id,name,balanceA,Balance",
                "TOTAL,Total,5,",
                "2,B,6,",
                "Total:,,11,",
                ",الإجمالي,11,",
            ],
            mapping: { parties: { fixed: { kind: "supplier" } } },
        },
        { dryRun: true },
    );
    assert.match(stdout, /supplier +2 +11 +-/);
    assert.match(stderr, /total rows left out: 4, 5/);
    assert.match(stderr, /columns not read: "Balance"/);
});

test("a barcode that a spreadsheet has shortened is refused", () =>
    assertRefused(
        {
            "materials.csv":
                "id,storeId,name,qty,barcode\n1,s,Rice,4,6.281E+12",
        },
        /row 2, column "barcode": .*lost digits/,
    ));

test("rows that end early are noted, and a file that was cut off is refused", async () => {
    const text =
        "id,kind,name,balanceA,balanceB\n1,client,A,1500,0\n2,client,B,15";
    await assertRefused(
        { "parties.csv": text },
        /row 3: the file stops in the middle/,
    );
    const { code, stderr } = await push(
        { "parties.csv": `${text}\r\n` },
        { dryRun: true },
    );
    assert.equal(code, 0);
    assert.match(stderr, /missing last cells count as empty: 3\./);
});

test("summaries with no figure that is read do not become days of zero", () =>
    assertRefused(
        { "summaries.csv": "date,currency,Net Sales\n2026-03-01,USD,5" },
        /no column "sales" among .*"Net Sales"/,
    ));

test("the last row of a long file settles, or unsettles, its first", async () => {
    const files = (...lastRows) => ({
        "operations.csv": [
            "id;date;total",
            "first;03/04/2026;1,234",
            ...Array.from({ length: 6000 }, (_, id) => `${id};2026-04-01;1`),
            ...lastRows,
        ],
        mapping: { fixed: { type: "sale", currency: "USD" } },
    });
    const last = "last;25/04/2026;9.5";
    const [first] = (await snapshotOf(files(last))).operations;
    assert.deepEqual([first.date, first.total], ["2026-04-03", "1234"]);
    await assertRefused(
        files(last, "more;2026-04-01;9,5"),
        /row 2, column "total": .*ambiguous/,
    );
});
