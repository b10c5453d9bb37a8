import { MINUTE, toTimestamp } from "../../core/days.js";
import { toLatinDigits } from "../../core/digits.js";
import { upsertRows } from "../database/bulk.js";
import { hashSecret, newSignInCode } from "./secrets.js";
import { networkOf, throttle, uncount } from "./throttle.js";
import { openSession, saveUser } from "./users.js";

const CODE_LIFE = 10 * MINUTE;
const MAX_TRIES = 5n;
const CODES_PER_CONTACT = 5;
// Mobile carriers put many subscribers behind one address.
const CODES_PER_ADDRESS = 60;

const hashCode = (contact, code) => hashSecret(`${contact} ${code}`);

/** Sends a code to any contact, known or not. Once sent, it replaces their earlier one. */
export const issueCode = async (
    { database, sendCode },
    { contact, language, address, now },
) => {
    const contactKey = `code for ${contact}`;
    const limits = [
        [contactKey, CODES_PER_CONTACT],
        [`code from ${networkOf(address)}`, CODES_PER_ADDRESS],
    ];
    await database.write(async trx => (await throttle(trx, limits, now))());
    const code = newSignInCode();
    try {
        await sendCode({ contact, code, language });
    } catch (error) {
        // An outage of the mail server must not lock out whoever keeps trying.
        await database.write(trx => uncount(trx, contactKey, now));
        throw error;
    }
    const row = {
        contactHash: hashSecret(contact),
        codeHash: hashCode(contact, code),
        language,
        tries: 0,
        expiresAt: toTimestamp(now + CODE_LIFE),
    };
    await database.write(trx =>
        upsertRows(trx, "signInCodes", ["contactHash"], [row]),
    );
};

/** Gives `{ token, user }`, or null. It does not throw, so that a wrong try is kept. */
export const redeemCode = async (trx, { contact, code, now }) => {
    const contactHash = hashSecret(contact);
    const issued = await trx
        .updateTable("signInCodes")
        .set(eb => ({ tries: eb("tries", "+", 1n) }))
        .where("contactHash", "=", contactHash)
        .where("expiresAt", ">", toTimestamp(now))
        .where("tries", "<", MAX_TRIES)
        .returningAll()
        .executeTakeFirst();
    const typed = toLatinDigits(code).replace(/\s/g, "");
    if (issued?.codeHash !== hashCode(contact, typed)) return null;
    await trx
        .deleteFrom("signInCodes")
        .where("contactHash", "=", contactHash)
        .execute();
    const user = await saveUser(trx, contact, { locale: issued.language }, now);
    return { token: await openSession(trx, user.id, now), user };
};
