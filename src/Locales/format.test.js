import { createFormat } from "./format";

const en = createFormat({ language: "en", timeZone: "Asia/Baghdad" });
const ar = createFormat({ language: "ar", timeZone: "Asia/Baghdad" });
const plain = text => text.replace(/[\u2066-\u2069]/g, "");

test("writes amounts exactly, and unknown as a dash", () => {
    expect(en.money("18000000000000002", "USD")).toBe(
        "18,000,000,000,000,002.00",
    );
    expect(en.money("150000", "IQD", { signed: true, code: true })).toBe(
        "+150,000 IQD",
    );
    expect(en.money(0n, "USD", { signed: true })).toBe("0.00");
    expect(en.money("1.2345", "USD", { exact: true })).toBe("1.2345");
    expect([
        en.money(null, "USD"),
        en.quantity(undefined, "kg"),
        en.percent(null),
    ]).toEqual(["–", "–", "–"]);
});

test("shortens only from a million up", () => {
    expect(en.money("999999", "IQD", { short: true })).toBe("999,999");
    expect(en.money("-1200000", "IQD", { short: true })).toBe("-1.2M");
    expect(plain(ar.money("1200000", "IQD", { short: true }))).toBe(
        "1.2 مليون",
    );
});

test("keeps a minus with its figure in Arabic, in Latin digits", () => {
    expect(ar.money("-850", "USD")).toBe("\u2066-850.00\u2069");
    expect(ar.percent("12.34", { signed: true })).toBe("\u2066+12.3%\u2069");
    expect(ar.dateTime("2026-03-10T09:15:00")).toBe("10 مارس 2026، 09:15");
});

test("gives a change that rounds to nothing no sign", () => {
    expect([en.percent("0.01", { signed: true }), en.percent("-0.01")]).toEqual(
        ["0%", "0%"],
    );
});

test("shows an instant in the company's zone, and a wall time or bare day as it is", () => {
    expect(en.dateTime("2026-03-09T21:30:00Z")).toBe("10 Mar 2026, 00:30");
    expect(en.dayOf(Date.parse("2026-03-09T21:30:00Z"))).toBe("2026-03-10");
    expect(en.dateTime("2026-03-08T02:30:00")).toBe("8 Mar 2026, 02:30");
    expect([en.dateTime("2026-03-10"), en.time("2026-03-10")]).toEqual([
        "10 Mar 2026",
        "",
    ]);
});

test("names ranges and near days", () => {
    expect(en.range("2026-03-01", "2026-03-10")).toBe("1 Mar – 10 Mar 2026");
    expect(en.range("2025-12-30", "2026-01-02")).toBe(
        "30 Dec 2025 – 2 Jan 2026",
    );
    expect(
        ["2026-03-01", "2026-02-28", "2026-02-27"].map(day =>
            en.relativeDay(day, "2026-03-01"),
        ),
    ).toEqual(["Today", "Yesterday", "27 Feb 2026"]);
});

test.each([
    [-5, "just now", "الآن"],
    [1, "1 minute ago", "قبل دقيقة"],
    [2, "2 minutes ago", "قبل دقيقتين"],
    [5, "5 minutes ago", "قبل 5 دقائق"],
    [30 * 60, "30 hours ago", "قبل 30 ساعة"],
    [11 * 24 * 60, "11 days ago", "قبل 11 يومًا"],
])("words an age of %i minutes", (minutes, english, arabic) => {
    const now = Date.parse("2026-03-10T12:00:00Z");
    const time = new Date(now - minutes * 60_000).toISOString();
    expect([en.ago(time, now), plain(ar.ago(time, now))]).toEqual([
        english,
        arabic,
    ]);
});
