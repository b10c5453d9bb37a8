import assert from "node:assert/strict";
import { test } from "node:test";
import { createDateReader, possibleDays } from "./dates.js";

/** Reads a column's cells. A refused one gives its reason. */
const readAll = (cells, dateOrder) => {
    const dates = createDateReader(dateOrder);
    cells.forEach(dates.observe);
    return cells.map(cell => {
        try {
            return dates.read(cell);
        } catch (fault) {
            return fault.reason;
        }
    });
};

test("dates that can be read one way need no setting", () => {
    const days = [
        "2026-03-25",
        "2026/3/25",
        "20260325",
        "25.03.2026",
        "3/25/2026",
        "٢٥/٠٣/٢٠٢٦",
        "25-Mar-26",
        "March 25, 2026",
        "46106",
        46106,
        new Date("2026-03-25T00:00:00Z"),
    ];
    for (const cell of days) assert.deepEqual(readAll([cell]), ["2026-03-25"]);
    assert.deepEqual(readAll(["03/03/2026"]), ["2026-03-03"]);
});

test("times keep their hour and offset", () => {
    const cases = [
        ["2026-03-25 9:15", "2026-03-25T09:15:00"],
        ["3/25/2026 12:05:09 AM", "2026-03-25T00:05:09"],
        ["3/25/2026 12:05 pm", "2026-03-25T12:05:00"],
        ["25/03/2026 01:30 م", "2026-03-25T13:30:00"],
        ["2026-03-25T21:30:00Z", "2026-03-25T21:30:00Z"],
        ["2026-03-25 21:30:00.250 +03:00", "2026-03-25T21:30:00.250+03:00"],
        [46106.385416666664, "2026-03-25T09:15:00"],
    ];
    for (const [cell, time] of cases) assert.deepEqual(readAll([cell]), [time]);
});

test("one date settles its column, wherever it stands", () => {
    assert.equal(readAll(["03.04.2026", "25.03.2026"])[0], "2026-04-03");
    assert.equal(readAll(["03/04/2026", "03/25/2026"])[0], "2026-03-04");
});

test("an order that is open or contradicted names the setting", () => {
    assert.match(
        readAll(["03/04/2026", "2026-03-25"])[0],
        /ambiguous.*dateOrder/,
    );
    assert.match(readAll(["25/03/26"])[0], /ambiguous.*dateOrder/);
    assert.match(
        readAll(["25/03/2026", "03/25/2026"])[1],
        /dmy order.*dateOrder/,
    );
    assert.match(readAll(["03/25/2026"], "dmy")[0], /does not fit "dateOrder"/);
    assert.deepEqual(readAll(["03/04/2026", "25/03/26"], "dmy"), [
        "2026-04-03",
        "2026-03-25",
    ]);
});

test("what is not a date is refused", () => {
    const cells = [
        "30/02/2026",
        "2026-03-25 25:00",
        "03/2026",
        "2026",
        "1447-09-06",
        "25 Foo 2026",
        "0",
        0,
        true,
    ];
    for (const reason of readAll(cells)) assert.match(reason, /not a date/);
});

test("only a time with an offset can fall on several days", () => {
    assert.deepEqual(possibleDays("2026-03-09T23:30:00"), [
        "2026-03-09",
        "2026-03-09",
    ]);
    assert.deepEqual(possibleDays("2026-03-09T21:30:00Z"), [
        "2026-03-09",
        "2026-03-10",
    ]);
});
