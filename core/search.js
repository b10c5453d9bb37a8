import { toLatinDigits } from "./digits.js";

// Accents, Arabic vowel marks and hamza, tatweel, and invisible direction marks.
const IGNORED =
    /[\u0300-\u036F]|[\u0610-\u061A]|[\u064B-\u065F]|\u0670|[\u06D6-\u06ED]|[\u0640\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

// Letters that NFKD leaves alone but people type interchangeably.
const VARIANTS = {
    ة: "ه",
    ە: "ه",
    ھ: "ه",
    ہ: "ه",
    ى: "ي",
    ی: "ي",
    ک: "ك",
    ٱ: "ا",
    ß: "ss",
    ø: "o",
    ı: "i",
    æ: "ae",
    œ: "oe",
    đ: "d",
    ł: "l",
    ς: "σ",
    "’": "'",
    "‘": "'",
    "“": '"',
    "”": '"',
    "٫": ".",
};
const VARIANT = new RegExp(`[${Object.keys(VARIANTS).join("")}]`, "g");
const PLAIN = /^[ -~]*$/;

/** Text without what a search ignores: case, accents, letter variants and kind of digits. */
export const fold = text =>
    PLAIN.test(text)
        ? text.toLowerCase()
        : toLatinDigits(text.normalize("NFKD").toLowerCase())
              .replace(IGNORED, "")
              .replace(VARIANT, letter => VARIANTS[letter]);

export const searchWords = query => fold(query).split(/\s+/).filter(Boolean);

/** Whether every word occurs in a text that is already folded. */
export const hasEveryWord = (folded, words) =>
    words.every(word => folded.includes(word));
