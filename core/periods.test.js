import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { addDays, eachDay } from "./days.js";
import {
    CHART_RANGES,
    chartPeriod,
    DASHBOARD_PERIODS,
    dashboardPeriod,
    lengthOf,
    stepsOf,
} from "./periods.js";

const SEEDED = { seed: 11, numRuns: 300 };
const anyDay = fc
    .integer({ min: 0, max: 3000 })
    .map(count => addDays("2023-01-01", count));
const datesOf = ({ from, to, before }) =>
    `${from} ${to} against ${before.from} ${before.to}`;

describe("dashboard periods", () => {
    for (const [name, day, dates] of [
        [
            "day",
            "2024-03-01",
            "2024-03-01 2024-03-01 against 2024-02-29 2024-02-29",
        ],
        [
            "month",
            "2026-03-10",
            "2026-03-01 2026-03-10 against 2026-02-01 2026-02-10",
        ],
        [
            "month",
            "2026-03-31",
            "2026-03-01 2026-03-31 against 2026-02-01 2026-02-28",
        ],
        [
            "month",
            "2024-03-30",
            "2024-03-01 2024-03-30 against 2024-02-01 2024-02-29",
        ],
        [
            "month",
            "2026-02-28",
            "2026-02-01 2026-02-28 against 2026-01-01 2026-01-28",
        ],
        [
            "lastMonth",
            "2026-03-31",
            "2026-02-01 2026-02-28 against 2026-01-01 2026-01-31",
        ],
        [
            "lastMonth",
            "2026-01-01",
            "2025-12-01 2025-12-31 against 2025-11-01 2025-11-30",
        ],
        [
            "year",
            "2024-02-29",
            "2024-01-01 2024-02-29 against 2023-01-01 2023-02-28",
        ],
    ]) {
        it(`${name} on ${day}`, () => {
            assert.equal(datesOf(dashboardPeriod(name, day, "UTC")), dates);
        });
    }

    it("starts the week on the day that the company's country does", () => {
        const weekIn = zone =>
            datesOf(dashboardPeriod("week", "2026-03-10", zone));
        assert.equal(
            weekIn("Asia/Baghdad"),
            "2026-03-07 2026-03-10 against 2026-02-28 2026-03-03",
        );
        assert.equal(
            weekIn("Asia/Riyadh"),
            "2026-03-08 2026-03-10 against 2026-03-01 2026-03-03",
        );
        assert.equal(
            weekIn("Europe/London"),
            "2026-03-09 2026-03-10 against 2026-03-02 2026-03-03",
        );
    });

    it("never overlaps the period before, and lies within its trend", () => {
        const holds = (name, day) => {
            const { from, to, before, trend } = dashboardPeriod(
                name,
                day,
                "Asia/Baghdad",
            );
            assert.ok(
                before.from <= before.to &&
                    before.to < from &&
                    from <= to &&
                    to <= day,
            );
            assert.ok(trend.from <= from && trend.to === to);
        };
        fc.assert(
            fc.property(fc.constantFrom(...DASHBOARD_PERIODS), anyDay, holds),
            SEEDED,
        );
    });
});

describe("chart periods", () => {
    it("compares each range with the one just before it", () => {
        assert.deepEqual(
            CHART_RANGES.map(name => datesOf(chartPeriod(name, "2026-03-10"))),
            [
                "2026-03-04 2026-03-10 against 2026-02-25 2026-03-03",
                "2026-02-09 2026-03-10 against 2026-01-10 2026-02-08",
                "2025-04-01 2026-03-10 against 2024-04-01 2025-03-10",
            ],
        );
    });

    it("goes by day up to 92 days, and then compares whole months with whole months", () => {
        assert.equal(
            chartPeriod({ from: "2025-07-01", to: "2025-09-30" }).by,
            "day",
        );
        const half = chartPeriod({ from: "2025-01-01", to: "2025-06-30" });
        assert.equal(half.by, "month");
        assert.deepEqual(half.before, { from: "2024-07-01", to: "2024-12-31" });
    });

    it("cuts any range into steps that hold each day once, as many as the period before", () => {
        const holds = (from, extra) => {
            const period = chartPeriod({ from, to: addDays(from, extra) });
            const steps = stepsOf(period);
            assert.deepEqual(
                steps.flatMap(step => eachDay(step.from, step.to)),
                eachDay(period.from, period.to),
            );
            assert.equal(
                stepsOf({ ...period.before, by: period.by }).length,
                steps.length,
            );
            assert.ok(period.before.to < period.from);
            assert.equal(lengthOf(period), extra + 1);
        };
        fc.assert(
            fc.property(anyDay, fc.integer({ min: 0, max: 400 }), holds),
            SEEDED,
        );
    });
});
