import { hash, randomBytes, randomInt } from "node:crypto";
import { toLatinDigits } from "../../core/digits.js";
import { SIGN_IN_CODE_LENGTH } from "../../core/limits.js";

// Crockford's base 32, which leaves out the letters that are mistaken for digits.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

const randomText = (alphabet, length) =>
    Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");

export const hashSecret = secret => hash("sha256", secret, "base64url");

/** 60 random bits. Short, since a company's id starts every key in the database. */
export const newId = () => randomText(ALPHABET, 12).toLowerCase();

export const newToken = prefix =>
    `${prefix}_${randomBytes(32).toString("base64url")}`;

export const newSignInCode = () =>
    randomText("0123456789", SIGN_IN_CODE_LENGTH);

/** 80 random bits, as XXXX-XXXX-XXXX-XXXX. */
export const newCustomerCode = () =>
    randomText(ALPHABET, 16).match(/.{4}/g).join("-");

export const hashCustomerCode = typed =>
    hashSecret(
        toLatinDigits(typed)
            .toUpperCase()
            .replace(/[\s\p{Dash}\p{Cf}]/gu, "")
            .replaceAll("O", "0")
            .replace(/[IL]/g, "1"),
    );
