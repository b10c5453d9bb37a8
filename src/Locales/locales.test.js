import { findInSources } from "../testing/sources";
import i18n from ".";
import ar from "./ar";
import en from "./en";

const PLURAL = /_(zero|one|two|few|many|other)$/;
const PRODUCT_NAMES = /Excel/g;
const FORMS = {
    en: ["one", "other"],
    ar: ["zero", "one", "two", "few", "many", "other"],
};

const flatten = (texts, prefix = "") =>
    Object.entries(texts).flatMap(([key, value]) =>
        typeof value === "string"
            ? [[prefix + key, value]]
            : flatten(value, `${prefix}${key}.`),
    );

const TEXTS = { en: new Map(flatten(en)), ar: new Map(flatten(ar)) };
const stemOf = key => key.replace(PLURAL, "");
const stemsOf = texts => [...new Set([...texts.keys()].map(stemOf))].sort();
const STEMS = stemsOf(TEXTS.en);

const wordsOf = text => text.replace(/\{\{.*?\}\}/g, "");
const valuesOf = text => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

test("English and Arabic have the same keys", () => {
    expect(stemsOf(TEXTS.ar)).toEqual(STEMS);
});

test.each(["en", "ar"])(
    "%s has every plural form of every counted text",
    language => {
        const counted = [...TEXTS.en.keys(), ...TEXTS.ar.keys()].filter(key =>
            key.endsWith("_one"),
        );
        const needed = counted.flatMap(key =>
            FORMS[language].map(form => `${stemOf(key)}_${form}`),
        );

        expect(needed.filter(key => !TEXTS[language].has(key))).toEqual([]);
    },
);

test("an Arabic text holds the same values as its English one", () => {
    const differing = [...TEXTS.en]
        .filter(([key]) => !/_(zero|one|two)$/.test(key) && TEXTS.ar.has(key))
        .filter(
            ([key, text]) =>
                String(valuesOf(text)) !== String(valuesOf(TEXTS.ar.get(key))),
        );

    expect(differing).toEqual([]);
});

test("nothing is left untranslated", () => {
    const isEnglish = text =>
        /[a-z]/.test(wordsOf(text).replace(PRODUCT_NAMES, ""));

    expect(
        [...TEXTS.ar].filter(([, text]) => text === "" || isEnglish(text)),
    ).toEqual([]);
    expect(
        [...TEXTS.en].filter(([, text]) => /[\u0600-\u06FF]/.test(text)),
    ).toEqual([]);
});

test("every key that the code names exists", () => {
    const sections = Object.keys(en).join("|");
    const whole = findInSources(
        "src",
        new RegExp(`"((?:${sections})\\.[\\w.]+)"`, "g"),
    );
    const called = findInSources("src", /\bt\(\s*"([^"]+)"/g);
    const begun = findInSources(
        "src",
        new RegExp(`\`((?:${sections})\\.[\\w.]*)\\$\\{`, "g"),
    );
    const isBegun = text => STEMS.some(stem => stem.startsWith(text));

    expect(called.length).toBeGreaterThan(0);
    expect(
        [...whole, ...called].filter(({ text }) => !STEMS.includes(text)),
    ).toEqual([]);
    expect(begun.filter(({ text }) => !isBegun(text))).toEqual([]);
});

test("a value is isolated where its direction could differ, and never escaped", async () => {
    const naming = name => i18n.t("companies.switch", { name });

    expect(naming("<b> & Sons")).toBe("Company: <b> & Sons. Change company");
    expect(naming("دجلة")).toContain("\u2068دجلة\u2069");
    await i18n.changeLanguage("ar");
    expect(naming("Tigris")).toContain("\u2068Tigris\u2069");
});
