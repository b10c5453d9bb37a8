// What decides whether a material is low or expiring for one member.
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

const memberRows = table =>
    precompiled((db, slot) =>
        db
            .selectFrom(table)
            .selectAll()
            .where("companyId", "=", slot("companyId"))
            .where("userId", "=", slot("userId")),
    );

const findSettings = memberRows("alertSettings");
const findMaterialRules = memberRows("materialRules");

export const readSettings = async (db, member) => {
    const [row] = await findSettings(db, member);
    if (!row) return DEFAULT_ALERT_SETTINGS;
    return {
        lowStock: Number(row.lowStock),
        expiryDays: Number(row.expiryDays),
        dailyReminders: Boolean(row.dailyReminders),
    };
};

/** `lowStock` and the values of `minimums` are units; `expiryDays` is a number. */
export const readMemberRules = async (db, companyId, userId) => {
    const settings = await readSettings(db, { companyId, userId });
    const minimums = new Map();
    const muted = new Set();
    for (const rule of await findMaterialRules(db, { companyId, userId })) {
        if (rule.minimum !== null) minimums.set(rule.materialId, rule.minimum);
        if (rule.isMuted) muted.add(rule.materialId);
    }
    const lowStock = BigInt(settings.lowStock) * SCALE;
    return { ...settings, lowStock, minimums, muted };
};
