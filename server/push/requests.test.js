import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, parseWallTime } from "../../core/days.js";
import { MAX_SYNC_ROWS } from "../../core/limits.js";
import { possibleDays } from "./dates.js";
import { planRequests } from "./requests.js";

const COMPLETE = { complete: true, size: { rows: 3, bytes: Infinity } };

const exportOf = (part, records) => ({
    parts: [part],
    rows: () =>
        records.map((record, index) => ({ key: `["${index}"]`, record })),
});

const byDay = dates =>
    dates.toSorted((a, b) =>
        possibleDays(a)[0].localeCompare(possibleDays(b)[0]),
    );

test("in any zone, a complete range holds every row that falls in it, and no day beyond the export", () => {
    const date = fc
        .tuple(
            fc.nat(12),
            fc.constantFrom(
                "",
                "T00:10:00",
                "T00:10:00Z",
                "T11:00:00Z",
                "T23:50:00-05:00",
            ),
        )
        .map(([days, time]) => addDays("2026-03-01", days) + time);
    const zone = fc.constantFrom(
        "Pacific/Kiritimati",
        "Asia/Baghdad",
        "Pacific/Pago_Pago",
    );
    const property = fc.property(
        fc.array(date, { maxLength: 30, size: "max" }),
        zone,
        (dates, timeZone) => {
            const records = byDay(dates).map(date => ({ date }));
            const days = records.map(({ date }) =>
                parseWallTime(date, timeZone).slice(0, 10),
            );
            const sent = new Set();
            let previous;
            for (const { rows, complete } of planRequests(
                exportOf("operations", records),
                COMPLETE,
            )) {
                const held = rows.map(row => Number(JSON.parse(row.key)[0]));
                assert.equal(new Set(held).size, held.length);
                held.forEach(index => sent.add(index));
                if (!complete.operations) continue;
                const { from, to } = complete.operations;
                days.forEach((day, index) =>
                    assert.ok(day < from || day > to || held.includes(index)),
                );
                assert.ok(
                    days.some(day => day <= from) &&
                        days.some(day => day >= to),
                );
                if (previous) assert.equal(from, addDays(previous, 1));
                previous = to;
            }
            assert.equal(sent.size, records.length);
        },
    );
    fc.assert(property, { seed: 9, numRuns: 200 });
});

test("a complete part with no dates stays in one request", () => {
    const parties = exportOf("parties", Array(7).fill({}));
    const sizes = options =>
        [...planRequests(parties, options)].map(({ rows }) => rows.length);
    assert.deepEqual(sizes(COMPLETE), [7]);
    assert.deepEqual(sizes({ ...COMPLETE, complete: false }), [3, 3, 1]);
});

test("a complete part or day that outgrows a request is refused", () => {
    const plan = (part, record) => () => [
        ...planRequests(
            exportOf(part, Array(MAX_SYNC_ROWS + 1).fill(record)),
            COMPLETE,
        ),
    ];
    assert.throws(
        plan("parties", {}),
        /--complete cannot be used: the parties do not fit/,
    );
    assert.throws(
        plan("operations", { date: "2026-03-10" }),
        /the operations of 2026-03-10 do not fit/,
    );
});
