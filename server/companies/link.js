// Linking by customer code. It runs in the writing thread, since a new member's alerts are
// evaluated with it.
import { toTimestamp } from "../../core/days.js";
import { hashCustomerCode } from "../auth/secrets.js";
import { networkOf, throttle } from "../auth/throttle.js";
import { runHook } from "../hooks.js";
import { lockCompany } from "./companies.js";

const GUESSES_PER_USER = 10;
const GUESSES_PER_ADDRESS = 60;

export const addMember = async (trx, companyId, userId, now) => {
    const company = await lockCompany(trx, companyId);
    const added = await trx
        .insertInto("memberships")
        .values({ companyId, userId, createdAt: toTimestamp(now) })
        .onConflict(it => it.doNothing())
        .returning("userId")
        .executeTakeFirst();
    if (added) await runHook("onLink", trx, { company, userId, now });
};

export const companiesWithCode = async (trx, customerCodeHash) => {
    const rows = await trx
        .selectFrom("companies")
        .select("id")
        .where("customerCodeHash", "=", customerCodeHash)
        .orderBy("id")
        .execute();
    return rows.map(row => row.id);
};

/** Gives the ids of the companies that the code covers: none, if it is wrong. */
export const linkByCode = (database, { customerCode, userId, address, now }) =>
    database.write(async trx => {
        const limits = [
            [`link by ${userId}`, GUESSES_PER_USER],
            [`link from ${networkOf(address)}`, GUESSES_PER_ADDRESS],
        ];
        const countGuess = await throttle(trx, limits, now);
        const codeHash = hashCustomerCode(customerCode);
        for (const id of await companiesWithCode(trx, codeHash)) {
            await lockCompany(trx, id);
        }
        // Asked again under the locks, since a revocation may have just replaced the code.
        const ids = await companiesWithCode(trx, codeHash);
        if (ids.length === 0) await countGuess();
        for (const id of ids) await addMember(trx, id, userId, now);
        return ids;
    });
