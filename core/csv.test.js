import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { toCsv } from "./csv.js";
import { toUnits } from "./money.js";

const readBack = row => parse(toCsv([row]), { bom: true })[0];

test("a file starts with a byte order mark and ends its lines with CRLF", () => {
    assert.equal(
        toCsv([
            ["الاسم", "Amount"],
            ['Abu "Ali", Basra', toUnits("-12.5")],
            [null, 0n],
        ]),
        '\uFEFF"الاسم","Amount"\r\n"Abu ""Ali"", Basra",-12.5\r\n,0\r\n',
    );
});

test("text that looks like a formula stays text", () => {
    const names = ["=1+1", "+964", "-5", "@A1", " =1", "=1\n+1", '="001"'];
    assert.deepEqual(
        readBack(names),
        names.map(name => `'${name}`),
    );
});

test("codes keep their zeros and digits, and days stay dates", () => {
    assert.deepEqual(
        readBack(["00123", "6291041500213", "1-2", "12E3", "77", "2026-03-10"]),
        [
            '="00123"',
            '="6291041500213"',
            '="1-2"',
            '="12E3"',
            "77",
            "2026-03-10",
        ],
    );
});

test("an amount with more digits than Excel keeps is written as text", () => {
    assert.deepEqual(
        readBack(["99999999999999.9999", "99999999999999.9"].map(toUnits)),
        ['="99999999999999.9999"', "99999999999999.9"],
    );
});

test("no text becomes a formula other than a quoted constant", () => {
    const text = fc.string({ unit: fc.constantFrom(...'=+-@"01a,; \t\n(') });
    fc.assert(
        fc.property(text, value => {
            const [cell] = readBack([value, "end"]);
            assert.ok(!/^\s*[=+\-@]/.test(cell) || /^="[^"]*"$/.test(cell));
            assert.ok([value, `'${value}`, `="${value}"`].includes(cell));
        }),
        { seed: 4, numRuns: 500 },
    );
});
