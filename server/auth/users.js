import { normalizeContact } from "../../core/contact.js";
import { toTimestamp } from "../../core/days.js";
import { ApiError } from "../errors.js";
import { hashSecret, newId, newToken } from "./secrets.js";

export const readContact = typed => {
    const contact = normalizeContact(typed);
    if (contact) return contact;
    const reason = "must be an e-mail address or a phone number";
    throw new ApiError(422, "invalid_contact", `The contact ${reason}.`, [
        { field: "contact", reason },
    ]);
};

/** The user with this contact, made on first sight. `changes` apply either way. */
export const saveUser = (trx, contact, changes, now) =>
    trx
        .insertInto("users")
        .values({
            id: newId(),
            authSubject: contact,
            displayName: contact.split("@")[0],
            role: "customer",
            locale: "en",
            createdAt: toTimestamp(now),
            ...changes,
        })
        .onConflict(it => it.column("authSubject").doUpdateSet(changes))
        .returningAll()
        .executeTakeFirstOrThrow();

export const openSession = async (trx, userId, now) => {
    const token = newToken("session");
    await trx
        .insertInto("sessions")
        .values({
            tokenHash: hashSecret(token),
            userId,
            createdAt: toTimestamp(now),
        })
        .execute();
    return token;
};

export const closeSession = (trx, tokenHash) =>
    trx.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();

/** Everything that belongs to the user goes with them, by foreign key. */
export const deleteUser = (trx, userId) =>
    trx.deleteFrom("users").where("id", "=", userId).execute();

export const addAgent = (trx, contact, now) =>
    saveUser(trx, readContact(contact), { role: "agent" }, now);

export const removeAgent = async (trx, contact) => {
    const user = await trx
        .updateTable("users")
        .set({ role: "customer" })
        .where("authSubject", "=", readContact(contact))
        .where("role", "=", "agent")
        .returningAll()
        .executeTakeFirst();
    if (!user) throw new Error(`${contact} is not an agent.`);
    // Signing them out also wipes the tickets that their device has cached.
    await trx.deleteFrom("sessions").where("userId", "=", user.id).execute();
    return user;
};

export const listAgents = db =>
    db
        .selectFrom("users")
        .select(["id", "authSubject as contact", "createdAt"])
        .where("role", "=", "agent")
        .orderBy("authSubject")
        .execute();
