import { toLatinDigits } from "./digits.js";

const EMAIL = /^[^\s\p{C}@<>()[\],;:"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;
const PHONE = /^\+?\d{7,15}$/;
// Numbers copied from a phone's contacts come wrapped in direction marks.
const DIRECTION_MARKS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

export const isEmail = contact => contact.includes("@");

/** One spelling for each e-mail address or phone number, or null if it is neither. */
export const normalizeContact = typed => {
    const text = typed.replace(DIRECTION_MARKS, "").trim();
    if (isEmail(text)) {
        return text.length <= 254 && EMAIL.test(text)
            ? text.toLowerCase()
            : null;
    }
    const phone = toLatinDigits(text)
        .replace(/[\s().-]/g, "")
        .replace(/^00/, "+");
    return PHONE.test(phone) ? phone : null;
};
