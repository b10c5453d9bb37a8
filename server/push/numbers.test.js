import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { toDecimal } from "../../core/money.js";
import { createNumberReader } from "./numbers.js";

/** Reads a file's cells. A refused one gives its reason. */
const readAll = (cells, { delimiter = ",", decimalMark } = {}) => {
    const numbers = createNumberReader({ delimiter });
    cells.forEach(numbers.observe);
    return cells.map(cell => {
        try {
            return numbers.read(cell, decimalMark);
        } catch (fault) {
            return fault.reason;
        }
    });
};

test("numbers that can be read one way need no setting", () => {
    const cases = [
        ["2.450,75", "2450.75"],
        ["2,450.75", "2450.75"],
        ["2\u00A0450,75", "2450.75"],
        ["2'450.750", "2450.75"],
        ["٢٬٤٥٠٫٧٥", "2450.75"],
        ["١٫٢٣٤", "1.234"],
        ["1,23,456.5", "123456.5"],
        ["1.250.000", "1250000"],
        ["0,125", "0.125"],
        ["1234,567", "1234.567"],
        ["(1,200.50)", "-1200.5"],
        ["12.50-", "-12.5"],
        ["−7", "-7"],
        ["+007", "7"],
        ["2.45075E+03", "2450.75"],
        ["-1,2345E+01", "-12.345"],
        ["1.1e-13", "0"],
        ["2.5E-02", "0.025"],
        ["99999999999999.9999", "99999999999999.9999"],
        [0.1 + 0.2, "0.3"],
        [1e-17, "0"],
    ];
    for (const [cell, value] of cases)
        assert.deepEqual(readAll([cell]), [value]);
});

test("other cells, even later ones, settle a number with two readings", () => {
    assert.equal(readAll(["1,234", "9.5"])[0], "1234");
    assert.equal(readAll(["1,234", "1,000,000"])[0], "1234");
    assert.equal(readAll(["1,234", "9,5"])[0], "1.234");
    assert.equal(readAll(["150.000", "1.250.000"])[0], "150000");
    assert.equal(readAll(["1.234", "9.5"], { delimiter: ";" })[0], "1.234");
    assert.equal(readAll(["1.234"])[0], "1.234");
});

test("a number that nothing settles names the setting", () => {
    const files = [
        ["1.234", "9,5"],
        ["1.234", "2.450,75"],
        ["1,234"],
        ["1,234", "9,5", "9.5"],
    ];
    for (const cells of files)
        assert.match(readAll(cells)[0], /ambiguous.*decimalMark/);
    assert.match(readAll(["1.234"], { delimiter: ";" })[0], /ambiguous/);
});

test("decimalMark settles numbers, and refuses those that contradict it", () => {
    const [grouped, stray] = readAll(["1.234", "9.5"], { decimalMark: "," });
    assert.equal(grouped, "1234");
    assert.match(stray, /does not fit/);
});

test("what is not a plain number is refused", () => {
    const cells = [
        "-",
        ".",
        "12 5",
        "1,2,3",
        "1.5E+06",
        "5%",
        "$5",
        "-5-",
        "(-5)",
        "10 kg",
        true,
        new Date(0),
    ];
    for (const reason of readAll(cells))
        assert.match(reason, /not a plain number/);
});

test("amounts in any one style are read exactly or refused, never misread", () => {
    const styles = [
        [",", "."],
        [".", ","],
        [" ", ","],
        ["", ","],
        ["", "."],
    ];
    const amount = fc.tuple(
        fc.bigInt(-(10n ** 8n), 10n ** 8n),
        fc.constantFrom(1n, 10n, 100n, 10_000n),
    );
    const property = fc.property(
        fc.array(amount),
        fc.constantFrom(...styles),
        (amounts, [group, mark]) => {
            const values = amounts.map(([size, step]) =>
                toDecimal(size * step),
            );
            const cells = values.map(value =>
                value
                    .split(".")
                    .map((digits, index) =>
                        index
                            ? digits
                            : digits.replace(/\B(?=(\d{3})+$)/g, group),
                    )
                    .join(mark),
            );
            readAll(cells, { delimiter: ";" }).forEach((result, index) =>
                assert.ok(result === values[index] || /ambiguous/.test(result)),
            );
            assert.deepEqual(readAll(cells, { decimalMark: mark }), values);
        },
    );
    fc.assert(property, { seed: 9 });
});
