import assert from "node:assert/strict";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import fc from "fast-check";
import { addDays, parseWallTime } from "../../core/days.js";
import { MAX_SYNC_ROWS } from "../../core/limits.js";
import { possibleDays } from "./dates.js";
import { prepareRequests } from "./prepare.js";
import { planRequests } from "./requests.js";

const COMPLETE = { complete: true, size: { rows: 3, bytes: Infinity } };

const exportOf = (part, records) => ({
    takenAt: "2026-03-10T11:00:00Z",
    parts: [part],
    rows: () => records.map((record, id) => ({ id, ...record })),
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
                const held = rows.map(row => row.record.id);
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

test("no range of operations is complete until every row has been sent", () => {
    const sale = { type: "sale", currency: "USD", total: "1", lines: [] };
    const records = [1, 1, 2, 3, 3, 4, 5, 6].map(day => ({
        ...sale,
        date: `2026-03-0${day}`,
    }));
    const { requests, complete } = prepareRequests(
        exportOf("operations", records),
        COMPLETE,
    );
    const bodies = requests.map(({ body }) => JSON.parse(gunzipSync(body)));
    const sent = new Set();
    for (const body of bodies) {
        for (const { id, lines } of body.operations) {
            assert.equal(Boolean(lines), !sent.has(id));
            sent.add(id);
        }
        assert.equal(Boolean(body.complete), sent.size === records.length);
    }
    assert.deepEqual(complete.operations, {
        from: "2026-03-01",
        to: "2026-03-06",
    });
});
