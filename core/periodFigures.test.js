import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { isStale } from "./coverage.js";
import { addDays, DAY } from "./days.js";
import { sum, toUnits } from "./money.js";
import {
    comparePeriod,
    figuresByStep,
    figuresOver,
    growthOf,
    verdictOn,
} from "./periodFigures.js";
import { dashboardPeriod } from "./periods.js";

const march = number => addDays("2026-02-28", number);
const days = (from, to = from) => ({
    from: march(from),
    to: march(to),
    by: "day",
});
const item = (day, sales, more) => ({
    date: march(day),
    currency: "USD",
    sales: String(sales),
    purchases: "0",
    expenses: "0",
    profit: String(sales),
    profitEstimated: false,
    ...more,
});
const replyOf = (...items) => ({
    items,
    firstDay: march(3),
    lastDay: march(9),
});

describe("figures over a range", () => {
    const reply = replyOf(
        item(3, 100),
        item(5, 50, { profitEstimated: true }),
        item(5, 9, { currency: "EUR" }),
        item(11, 7),
    );
    const over = (...range) => figuresOver(reply, days(...range), "USD");

    it("tells a quiet day from one with no data", () => {
        assert.equal(over(4).sales, 0n);
        assert.equal(over(2), null);
        assert.equal(over(10), null);
        assert.equal(
            figuresOver(
                { items: [], firstDay: null, lastDay: march(9) },
                days(9),
                "USD",
            ),
            null,
        );
    });

    it("shows records on a day that no sync has reached, as incomplete", () => {
        assert.equal(over(11).sales, toUnits("7"));
        assert.equal(over(11).isWhole, false);
    });

    it("keeps to one currency, and marks profit if any day's is estimated", () => {
        assert.equal(over(3, 9).sales, toUnits("150"));
        assert.equal(over(3, 9).profitEstimated, true);
        assert.equal(over(3, 4).profitEstimated, false);
    });

    it("finds a month's row, which is dated before a range that starts mid-month", () => {
        const range = { ...days(4, 9), by: "month" };
        assert.equal(
            figuresOver(replyOf(item(1, 5)), range, "USD").sales,
            toUnits("5"),
        );
    });

    it("has steps that add up to the total", () => {
        const day = fc.integer({ min: 1, max: 12 });
        const items = fc.uniqueArray(fc.tuple(day, fc.integer()), {
            selector: ([date]) => date,
        });
        const holds = (pairs, from, extra) => {
            const some = replyOf(...pairs.map(pair => item(...pair)));
            const range = days(from, from + extra);
            const known = figuresByStep(some, range, "USD").filter(
                step => step.figures,
            );
            assert.equal(
                figuresOver(some, range, "USD")?.sales,
                known.length > 0
                    ? sum(known.map(step => step.figures.sales))
                    : undefined,
            );
        };
        fc.assert(fc.property(items, day, fc.nat(5), holds), { seed: 5 });
    });
});

describe("growth", () => {
    const reply = replyOf(
        item(3, 100),
        item(5, -200),
        item(6, 150),
        item(7, -100),
    );
    const growth = (now, before) =>
        growthOf(
            figuresOver(reply, now, "USD"),
            figuresOver(reply, before, "USD"),
            "sales",
        );

    it("is a percentage of the size of what came before", () => {
        assert.equal(growth(days(6), days(3)).percent, toUnits("50"));
        assert.equal(growth(days(7), days(5)).percent, toUnits("50"));
    });

    it("is withheld against zero, no data or a period only partly covered", () => {
        assert.deepEqual(growth(days(5), days(4)), {
            percent: null,
            lack: "zero",
        });
        assert.deepEqual(growth(days(3), days(2)), {
            percent: null,
            lack: "noData",
        });
        assert.deepEqual(growth(days(5, 6), days(2, 3)), {
            percent: null,
            lack: "partial",
        });
        assert.deepEqual(growth(days(7, 10), days(3, 6)), {
            percent: null,
            lack: "partial",
        });
    });

    it("is good news for sales and profit, bad for expenses, and neither for purchases", () => {
        assert.deepEqual(
            ["sales", "profit", "expenses", "purchases"].map(metric =>
                verdictOn(metric, 1n),
            ),
            ["good", "good", "bad", "neutral"],
        );
        assert.equal(verdictOn("expenses", -1n), "good");
    });
});

it("adds a third currency only while one of the two periods has it", () => {
    const reply = replyOf(item(5, 9, { currency: "EUR" }));
    const currenciesOn = day =>
        comparePeriod(
            { currencyA: "USD", currencyB: null },
            dashboardPeriod("day", march(day)),
            [reply, reply],
        ).map(row => row.currency);
    assert.deepEqual(currenciesOn(6), ["USD", "EUR"]);
    assert.deepEqual(currenciesOn(7), ["USD"]);
});

it("calls a sync stale only after 24 hours", () => {
    const at = "2026-03-09T12:00:00Z";
    assert.equal(isStale(at, Date.parse(at) + DAY), false);
    assert.equal(isStale(at, Date.parse(at) + DAY + 1), true);
    assert.equal(isStale(null, Date.parse(at)), false);
});
