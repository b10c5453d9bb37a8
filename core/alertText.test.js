import assert from "node:assert/strict";
import { test } from "node:test";
import { alertLines } from "./alertText.js";
import { addDays } from "./days.js";

const today = "2026-03-10";
const format = { quantity: String, money: String, day: String, name: String };
const linesOf = (language, kind, params) =>
    alertLines({ kind, params }, { language, today, format });
const lotIn = days => ({ expiry: addDays(today, days), qty: "1" });

test("counts days in every Arabic plural form", () => {
    const counted = [1, 2, 3, 11, 100, -2].map(
        days =>
            linesOf("ar", "expiry", { lots: [lotIn(days)] })[0].match(
                /(بعد|قبل) [^(]+(?= \()/,
            )[0],
    );
    assert.deepEqual(counted, [
        "بعد يوم واحد",
        "بعد يومين",
        "بعد 3 أيام",
        "بعد 11 يومًا",
        "بعد 100 يوم",
        "قبل يومين",
    ]);
});

test("names the first lots of a long list, and counts the rest", () => {
    assert.deepEqual(
        linesOf("en", "expiry", { lots: [-1, 0, 1, 2, 3].map(lotIn) }),
        [
            "Expired 1 day ago (2026-03-09): 1",
            "Expires today (2026-03-10): 1",
            "Expires in 1 day (2026-03-11): 1",
            "and 2 more",
        ],
    );
});

test("starts each Arabic line of a balance change with an Arabic word", () => {
    const changes = [
        { currency: "USD", before: null, after: "0", crossed: null },
        {
            currency: "IQD",
            before: "1",
            after: "9",
            difference: "8",
            limit: "5",
            crossed: "above",
        },
    ];
    const lines = linesOf("ar", "balance_change", {
        partyKind: "supplier",
        changes,
    });
    assert.deepEqual(
        lines.map(line => /^[\u0621-\u064A]/.test(line)),
        Array(5).fill(true),
    );
});
