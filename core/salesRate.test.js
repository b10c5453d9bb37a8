import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { daysOfStock, movedQuantities, ratePeriod } from "./salesRate.js";

const lines = (...quantities) => quantities.map(qty => ({ qty }));

test("a return counts backwards however it is written, and an exchange as it was sent", () => {
    assert.deepEqual(movedQuantities(lines(-2n), -16n), [-2n]);
    assert.deepEqual(movedQuantities(lines(2n, 1n), -16n), [-2n, -1n]);
    assert.deepEqual(movedQuantities(lines(-2n, 1n), -8n), [-2n, 1n]);
    assert.deepEqual(movedQuantities(lines(2n), 0n), [2n]);
});

test("the rate covers only days that the syncs have reached", () => {
    const period = (firstDay, lastDay) =>
        ratePeriod("2026-03-10", { firstDay, lastDay });
    assert.deepEqual(period("2025-01-01", "2026-03-10"), {
        from: "2026-02-09",
        to: "2026-03-10",
        days: 30,
    });
    assert.deepEqual(period("2026-03-01", "2026-03-05"), {
        from: "2026-03-01",
        to: "2026-03-05",
        days: 5,
    });
    assert.equal(period("2025-01-01", "2026-02-08"), null);
    assert.equal(period(null, null), null);
});

test("stock lasts the days that it says, and not one more", () => {
    const positive = fc.bigInt({ min: 1n, max: 10n ** 18n });
    fc.assert(
        fc.property(
            positive,
            positive,
            fc.integer({ min: 1, max: 30 }),
            (qty, sold, days) => {
                const left = daysOfStock(qty, sold, days);
                const held = qty * BigInt(days);
                return left * sold <= held && (left + 1n) * sold > held;
            },
        ),
        { seed: 5 },
    );
});

test("nothing lasts no days, and what does not sell has no answer", () => {
    assert.equal(daysOfStock(-3n, 10n, 30), 0n);
    assert.equal(daysOfStock(3n, 0n, 30), null);
    assert.equal(daysOfStock(3n, -1n, 30), null);
});
