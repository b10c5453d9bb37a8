import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
    abs,
    multiply,
    parseDecimal,
    parseTyped,
    percentChange,
    roundedQuotient,
    toDecimal,
    toUnits,
} from "./money.js";
import {
    formatAmount,
    formatExactAmount,
    formatPercent,
    shorten,
} from "./moneyText.js";

const units = fc.bigInt({ min: -(10n ** 24n), max: 10n ** 24n });
const holds = (...args) => fc.assert(fc.property(...args), { seed: 1 });

test("any amount survives being written and read", () => {
    holds(units, value => parseDecimal(toDecimal(value)) === value);
    holds(
        units,
        value =>
            toUnits(formatExactAmount(value, "IQD").replaceAll(",", "")) ===
            value,
    );
});

test("a fifth place rounds half away from zero, and zero has no sign", () => {
    const cases = {
        0.00005: "0.0001",
        "-0.00005": "-0.0001",
        "-0.00004999": "0",
        9.99995: "10",
        "+.5": "0.5",
        "007.": "7",
    };
    for (const [text, expected] of Object.entries(cases)) {
        assert.equal(toDecimal(parseDecimal(text)), expected);
    }
});

test("anything but a plain decimal is refused", () => {
    for (const text of ["", ".", "-", "1,000", "1e3", " 1", "0x10", "1.2.3"]) {
        assert.equal(parseDecimal(text), null, text);
    }
});

test("a field takes Arabic digits", () => {
    assert.equal(toDecimal(parseTyped(" ١٢٫۵ ")), "12.5");
});

test("a quotient is never off by more than a half", () => {
    const divisor = units.filter(value => value !== 0n);
    holds(
        units,
        divisor,
        (a, b) => abs(roundedQuotient(a, b) * b - a) * 2n <= abs(b),
    );
    holds(units, units, (a, b) => multiply(-a, b) === -multiply(a, b));
});

test("a change is measured against the size of what was before, and not against zero", () => {
    const change = (...pair) => toDecimal(percentChange(...pair.map(toUnits)));
    assert.equal(change("150", "100"), "50");
    assert.equal(change("-50", "-100"), "50");
    assert.equal(change("5", "0"), null);
    assert.equal(formatPercent(toUnits("-0.04")), "0");
});

test("amounts have their currency's places, and never read as zero when they are not", () => {
    const cases = [
        ["1234567.5", "USD", "1,234,567.50"],
        ["150000.4", "IQD", "150,000"],
        ["1.2345", "KWD", "1.235"],
        ["-0.004", "USD", "-0.004"],
        ["0.25", "IQD", "0.25"],
        ["0", "USD", "0.00"],
        ["18000000000000002", "USD", "18,000,000,000,000,002.00"],
    ];
    for (const [value, currency, expected] of cases) {
        assert.equal(formatAmount(toUnits(value), currency), expected);
    }
    holds(
        units,
        value => /[1-9]/.test(formatAmount(value, "IQD")) === (value !== 0n),
    );
});

test("figures shorten from a million up", () => {
    const short = value =>
        Object.values(shorten(toUnits(value)) ?? {}).join(" ");
    assert.equal(short("999999.99"), "");
    assert.equal(short("-1200000"), "-1.2 million");
    assert.equal(short("999999999"), "1 billion");
    assert.equal(short("18000000000000002"), "18,000 trillion");
});
