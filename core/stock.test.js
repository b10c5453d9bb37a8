import assert from "node:assert/strict";
import { test } from "node:test";
import { toUnits } from "./money.js";
import {
    expiryWindow,
    isLow,
    lotState,
    lotsAtRisk,
    stateTests,
    statesOf,
    thresholdOf,
} from "./stock.js";

const rules = (own = []) => ({
    lowStock: toUnits("5"),
    minimums: new Map(own),
});
const row = (qty, more) => ({
    id: "m",
    qty: toUnits(qty),
    minQty: null,
    tracksStock: true,
    lots: [],
    ...more,
});
const lot = (expiry, qty = "1") => ({ expiry, qty: toUnits(qty) });
const window = expiryWindow("2026-03-10", 30);

test("stock is low at the threshold and not just above it", () => {
    assert.equal(isLow(row("5"), rules()), true);
    assert.equal(isLow(row("5.0001"), rules()), false);
});

test("the larger of the setting and the desktop's minimum counts, unless the member has their own", () => {
    const withMinimum = minQty => row("1", { minQty: toUnits(minQty) });
    assert.equal(thresholdOf(withMinimum("2"), rules()), toUnits("5"));
    assert.equal(thresholdOf(withMinimum("20"), rules()), toUnits("20"));
    assert.equal(thresholdOf(withMinimum("20"), rules([["m", 0n]])), 0n);
});

test("on 10 March with 30 days, 10 March and 9 April are expiring and 10 April is not", () => {
    const days = ["2026-03-09", "2026-03-10", "2026-04-09", "2026-04-10", null];
    assert.deepEqual(
        days.map(day => lotState(lot(day), window)),
        ["expired", "expiring", "expiring", null, null],
    );
});

test("a lot with nothing left is in no state", () => {
    assert.equal(lotState(lot("2026-03-01", "0"), window), null);
    assert.equal(lotState(lot("2026-03-01", "-1"), window), null);
});

test("a material is in each state that any of its stores is in", () => {
    const rows = [
        row("-2"),
        row("90", { lots: [lot("2026-01-01"), lot("2026-03-20")] }),
    ];
    assert.deepEqual(statesOf(rows, stateTests(rules(), window)), [
        "low",
        "out",
        "expiring",
        "expired",
    ]);
});

test("what is not tracked is in no state", () => {
    const service = row("0", { tracksStock: false, lots: [lot("2026-01-01")] });
    assert.deepEqual(statesOf([service], stateTests(rules(), window)), []);
    assert.deepEqual(lotsAtRisk(service, window), []);
});
