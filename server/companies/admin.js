// What the operator does to companies and their members.
import { toTimestamp } from "../../core/days.js";
import {
    hashCustomerCode,
    hashSecret,
    newCustomerCode,
    newId,
    newToken,
} from "../auth/secrets.js";
import { readContact } from "../auth/users.js";
import { runHook } from "../hooks.js";
import { lockCompany, readCompany } from "./companies.js";
import { companiesWithCode } from "./link.js";

const found = (company, id) => {
    if (company) return company;
    throw new Error(`No company has the id "${id}". See: company list`);
};

const update = (trx, id, changes) =>
    trx.updateTable("companies").set(changes).where("id", "=", id).execute();

export const addCompany = async (trx, options, now) => {
    const { name, currencyA, currencyB = null, timeZone, premium } = options;
    if (currencyA === currencyB) {
        throw new Error("The two currencies must differ.");
    }
    const customerCode = options.customerCode ?? newCustomerCode();
    const customerCodeHash = hashCustomerCode(customerCode);
    const sharers = await companiesWithCode(trx, customerCodeHash);
    if (options.customerCode !== undefined && sharers.length === 0) {
        throw new Error(
            "No company has that customer code. Leave it out to get a new one.",
        );
    }
    const [id, syncKey] = [newId(), newToken("sync")];
    await trx
        .insertInto("companies")
        .values({
            id,
            name,
            currencyA,
            currencyB,
            timeZone,
            isPremium: premium ? 1 : 0,
            customerCodeHash,
            syncKeyHash: hashSecret(syncKey),
            createdAt: toTimestamp(now),
            revision: 0,
            tradedCurrencies: "",
            hasOperations: 0,
        })
        .execute();
    return { id, customerCode, syncKey };
};

export const listCompanies = async db => {
    const rows = await db
        .selectFrom("companies")
        .select(["id", "name", "currencyA", "currencyB", "timeZone"])
        .select(["isPremium", "lastSyncAt", "lastSyncError", "lastSyncErrorAt"])
        .orderBy("name")
        .orderBy("id")
        .execute();
    return rows.map(row => ({ ...row, isPremium: Boolean(row.isPremium) }));
};

export const setCompany = async (trx, id, { name, premium }, now) => {
    const before = found(await lockCompany(trx, id), id);
    const changes = {
        name: name ?? before.name,
        isPremium: BigInt(premium ?? before.isPremium),
    };
    await update(trx, id, changes);
    const company = { ...before, ...changes };
    if (company.isPremium !== before.isPremium) {
        await runHook("onPremiumChange", trx, { company, now });
    }
    return { id, name: company.name, isPremium: Boolean(company.isPremium) };
};

/** Companies that share the code get the new one together, so the old one opens nothing. */
export const rotateCode = async (trx, id) => {
    found(await readCompany(trx, id), id);
    const customerCode = newCustomerCode();
    const sharers = await trx
        .updateTable("companies")
        .set({ customerCodeHash: hashCustomerCode(customerCode) })
        .where("customerCodeHash", "=", eb =>
            eb
                .selectFrom("companies")
                .select("customerCodeHash")
                .where("id", "=", id),
        )
        .returning("id")
        .execute();
    return { id, customerCode, companyIds: sharers.map(it => it.id).sort() };
};

export const rotateKey = async (trx, id) => {
    found(await lockCompany(trx, id), id);
    const syncKey = newToken("sync");
    await update(trx, id, { syncKeyHash: hashSecret(syncKey) });
    return { id, syncKey };
};

export const listMembers = async (db, id) => {
    found(await readCompany(db, id), id);
    return db
        .selectFrom("memberships")
        .innerJoin("users", "users.id", "memberships.userId")
        .select(["userId", "authSubject as contact", "memberships.createdAt"])
        .where("companyId", "=", id)
        .orderBy("authSubject")
        .execute();
};

/** The code is replaced too, or the member could simply link again. */
export const revokeMember = async (trx, id, typed) => {
    const contact = readContact(typed);
    const members = await listMembers(trx, id);
    const member = members.find(it => it.contact === contact);
    if (!member) throw new Error(`${typed} is not a member of ${id}.`);
    const rotated = await rotateCode(trx, id);
    await trx
        .deleteFrom("memberships")
        .where("companyId", "=", id)
        .where("userId", "=", member.userId)
        .execute();
    return rotated;
};
