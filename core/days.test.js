import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
    addDays,
    addMonths,
    dayAt,
    daysBetween,
    eachMonth,
    HOUR,
    instantAt,
    isDay,
    parseInstant,
    parseWallTime,
    toTimestamp,
    wallTimeAt,
} from "./days.js";

const holds = (...args) => fc.assert(fc.property(...args), { seed: 2 });

test("a time with an offset moves to the company's zone, and one without stays", () => {
    const cases = {
        "2026-03-09T21:30:00Z": "2026-03-10T00:30:00",
        "2026-03-09T21:30-05:00": "2026-03-10T05:30:00",
        "2026-03-09 21:30:00.1234567+0530": "2026-03-09T19:00:00.123",
        "2026-03-09 21:30:00": "2026-03-09T21:30:00",
        "2026-03-09": "2026-03-09",
    };
    for (const [text, expected] of Object.entries(cases)) {
        assert.equal(parseWallTime(text, "Asia/Baghdad"), expected);
    }
});

test("dates that do not exist or are ambiguous are refused", () => {
    for (const text of [
        "2026-02-29",
        "2026-04-31",
        "03/04/2026",
        "2026-03-09T24:00",
        "0001-01-01",
        "٢٠٢٦-03-09",
    ]) {
        assert.equal(parseWallTime(text, "UTC"), null, text);
    }
    assert.ok(isDay("2024-02-29"));
});

test("the day turns at the company's midnight", () => {
    const midnight = parseInstant("2026-03-10", "Asia/Baghdad");
    assert.equal(toTimestamp(midnight), "2026-03-09T21:00:00.000Z");
    assert.equal(dayAt(midnight - 1, "Asia/Baghdad"), "2026-03-09");
    assert.equal(dayAt(midnight, "Asia/Baghdad"), "2026-03-10");
});

test("a midnight that the clocks skip falls on the new day", () => {
    const instant = instantAt("2026-03-29T00:00:00", "Asia/Beirut");
    assert.equal(wallTimeAt(instant, "Asia/Beirut"), "2026-03-29T01:00:00");
});

test("a wall time leads back to its instant, or to the first of a repeated hour", () => {
    const zone = fc.constantFrom(
        "Asia/Baghdad",
        "Europe/London",
        "America/Santiago",
        "Asia/Kathmandu",
        "Pacific/Kiritimati",
    );
    holds(fc.integer({ min: 1.2e9, max: 2e9 }), zone, (seconds, timeZone) => {
        const back = instantAt(wallTimeAt(seconds * 1000, timeZone), timeZone);
        return [0, HOUR].includes(seconds * 1000 - back);
    });
});

test("days add up, and months keep within their length", () => {
    holds(fc.integer({ min: -20_000, max: 20_000 }), count => {
        const day = addDays("2026-03-10", count);
        return isDay(day) && daysBetween("2026-03-10", day) === count;
    });
    assert.equal(addMonths("2024-03-31", -1), "2024-02-29");
    assert.equal(addMonths("2024-02-29", 12), "2025-02-28");
    assert.deepEqual(eachMonth("2025-12-31", "2026-01-01"), [
        "2025-12-01",
        "2026-01-01",
    ]);
});
