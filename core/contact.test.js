import assert from "node:assert/strict";
import { test } from "node:test";
import { normalizeContact } from "./contact.js";

test("a contact has one spelling however it is typed", () => {
    assert.equal(normalizeContact(" Owner@Example.COM "), "owner@example.com");
    for (const typed of [
        "+964 770 000 0001",
        "00964-770-000-0001",
        "\u202A+٩٦٤ (٧٧٠) ٠٠٠٠٠٠١\u202C",
    ]) {
        assert.equal(normalizeContact(typed), "+9647700000001");
    }
});

test("text that could name a second recipient or a header is no contact", () => {
    for (const typed of [
        "",
        "owner",
        "12345",
        "a@b",
        "a@example.com,b@example.com",
        "A <a@example.com>",
        "a@example.com\r\nBcc: b",
    ]) {
        assert.equal(normalizeContact(typed), null, typed);
    }
});
