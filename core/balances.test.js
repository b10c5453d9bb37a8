import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { bucketsOf, unpaidByDay } from "./ageing.js";
import { movementsOf, sideOf } from "./balances.js";
import { addDays } from "./days.js";
import { sum } from "./money.js";

const TODAY = "2026-03-10";

const moved = (type, total, paid = null) =>
    movementsOf({ type, total, paid, currency: "USD" }, null)[0]?.amount;

test("a client's sale and payment add, and its receipt and purchase subtract", () => {
    const types = ["sale", "payment", "receipt", "purchase", "expense"];
    assert.deepEqual(
        types.map(type => moved(type, 5n)),
        [5n, 5n, -5n, -5n, undefined],
    );
});

test("an invoice moves only what was not settled on the spot", () => {
    assert.equal(moved("sale", 50n, 20n), 30n);
    assert.equal(moved("sale", 50n, 50n), undefined);
    assert.equal(moved("sale", 50n, 60n), -10n);
    assert.equal(moved("purchase", 50n, 20n), -30n);
    assert.equal(moved("receipt", 50n, 20n), -50n);
});

test("paid on a return is money handed back, with either sign", () => {
    assert.equal(moved("sale", -50n, -20n), -30n);
    assert.equal(moved("sale", -50n, 20n), -30n);
});

test("effects replace the rule, and add up within a currency", () => {
    const expense = { type: "expense", total: 9n, currency: "IQD" };
    const effects = [
        ["USD", -60n],
        ["EUR", 1n],
        ["USD", -40n],
        ["EUR", -1n],
    ].map(([currency, amount]) => ({ currency, amount }));
    assert.deepEqual(movementsOf(expense, effects), [
        { currency: "USD", amount: -100n, isStated: true },
    ]);
    assert.deepEqual(movementsOf({ ...expense, type: "sale" }, []), []);
});

test("a balance's side depends on its party's kind", () => {
    const sides = kind => [1n, -1n, 0n, null].map(it => sideOf(kind, it));
    assert.deepEqual(sides("client"), ["receivable", "payable", null, null]);
    assert.deepEqual(sides("supplier"), ["payable", "receivable", null, null]);
});

test("buckets end at 30, 60 and 90 days, and the future is the newest", () => {
    const debts = [-1, 30, 31, 60, 61, 90, 91].map(age => [
        addDays(TODAY, -age),
        1n,
    ]);
    assert.deepEqual(bucketsOf(unpaidByDay(10n, debts), TODAY), {
        upTo30: 2n,
        upTo60: 2n,
        upTo90: 2n,
        over90: 1n,
        undated: 3n,
    });
});

test("buckets add up to the debt", () => {
    const amount = fc.bigInt(1n, 10n ** 20n);
    const day = fc
        .integer({ min: -200, max: 20 })
        .map(it => addDays(TODAY, it));
    fc.assert(
        fc.property(amount, fc.array(fc.tuple(day, amount)), (owed, debts) => {
            const buckets = bucketsOf(unpaidByDay(owed, debts), TODAY);
            assert.equal(sum(Object.values(buckets)), owed);
        }),
        { seed: 4 },
    );
});
