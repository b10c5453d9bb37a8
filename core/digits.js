const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Arabic and Persian digits as 0-9. Both blocks start at a multiple of 16. */
export const toLatinDigits = text =>
    text.replace(EASTERN_DIGITS, digit => String(digit.charCodeAt(0) % 16));
