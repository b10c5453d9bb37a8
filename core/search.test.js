import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { fold, hasEveryWord, searchWords } from "./search.js";

const finds = (query, name) => hasEveryWord(fold(name), searchWords(query));

test("a search ignores case, accents, letter variants, marks and the kind of digits", () => {
    const pairs = [
        ["اسبرين", "أسبرين"],
        ["creme", "Crème"],
        ["رز", "رز بسمتي"],
        ["بسمتى رز", "رز بسمتي"],
        ["قهوه", "قَهْـــوة"],
        ["کیک", "كيك"],
        ["٥٠٠", "Panadol 500"],
        ["STRASSE", "Straße"],
        ["istanbul", "İSTANBUL"],
        ["joe’s", "Joe's"],
    ];
    for (const [query, name] of pairs) assert.ok(finds(query, name), query);
});

test("every word must occur", () => {
    assert.equal(finds("rice 10", "Rice 5 kg"), false);
});

test("any name finds itself", () => {
    fc.assert(
        fc.property(fc.string({ unit: "grapheme" }), name => finds(name, name)),
        { seed: 3 },
    );
});
