// What decides whether a material is low or expiring for one member.
import { sql } from "kysely";
import { DEFAULT_ALERT_SETTINGS } from "../../core/alerts.js";
import { SCALE } from "../../core/money.js";
import { precompiled } from "../database/precompiled.js";

/** A query's condition for the rows of one member. */
export const ofMember =
    ({ companyId, userId }, table) =>
    eb =>
        eb.and([
            eb(`${table}.companyId`, "=", companyId),
            eb(`${table}.userId`, "=", userId),
        ]);

// One query, since it runs with every material search. The settings have no material.
const findRules = precompiled((db, slot) => {
    const member = { companyId: slot("companyId"), userId: slot("userId") };
    const none = name => sql`null`.as(name);
    return db
        .selectFrom("alertSettings")
        .select(["lowStock", "expiryDays", "dailyReminders"])
        .select(["materialId", "minimum", "isMuted"].map(none))
        .where(ofMember(member, "alertSettings"))
        .unionAll(
            db
                .selectFrom("materialRules")
                .select(["lowStock", "expiryDays", "dailyReminders"].map(none))
                .select(["materialId", "minimum", "isMuted"])
                .where(ofMember(member, "materialRules")),
        );
});

/** `lowStock` and the values of `minimums` are units; `expiryDays` is a number. */
export const readMemberRules = async (db, companyId, userId) => {
    let settings = DEFAULT_ALERT_SETTINGS;
    const minimums = new Map();
    const muted = new Set();
    for (const row of await findRules(db, { companyId, userId })) {
        if (row.materialId === null) settings = row;
        if (row.minimum !== null) minimums.set(row.materialId, row.minimum);
        if (row.isMuted) muted.add(row.materialId);
    }
    return {
        lowStock: BigInt(settings.lowStock) * SCALE,
        expiryDays: Number(settings.expiryDays),
        dailyReminders: Boolean(settings.dailyReminders),
        minimums,
        muted,
    };
};
