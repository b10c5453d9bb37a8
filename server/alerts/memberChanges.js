// What a member changes. Each export is a job, since it may scan the company's materials
// and waits for the company's lock.
import {
    MAX_MATERIAL_RULES,
    MAX_WATCHES,
    WATCH_OPTIONS,
} from "../../core/alerts.js";
import { lockCompany } from "../companies/companies.js";
import { upsertRows } from "../database/bulk.js";
import { ApiError, gone, notFound } from "../errors.js";
import { startingFrom, WATCH_KEY } from "./balanceReview.js";
import { evaluateAlerts } from "./evaluate.js";
import { lockMembers } from "./journal.js";
import { ofMember } from "./memberRules.js";
import { readSettings } from "./preferences.js";

const asMember =
    work =>
    (database, { member, ...args }) =>
        database.write(async trx => {
            const company = await lockCompany(trx, member.companyId);
            // They may have been revoked while the job waited.
            const members = await lockMembers(trx, company.id);
            if (!members.some(it => it.userId === member.userId)) {
                throw notFound("company among yours");
            }
            return work(trx, {
                ...args,
                member,
                company,
                userId: member.userId,
            });
        });

const findOwn = (trx, table, member, column, id) =>
    trx
        .selectFrom(table)
        .selectAll()
        .where(ofMember(member, table))
        .where(column, "=", id)
        .executeTakeFirst();

const deleteOwn = async (trx, table, member, column, id) => {
    await trx
        .deleteFrom(table)
        .where(ofMember(member, table))
        .where(column, "=", id)
        .execute();
};

const findRecord = async (trx, table, { companyId }, id, what) => {
    const row = await trx
        .selectFrom(table)
        .selectAll()
        .where("companyId", "=", companyId)
        .where("id", "=", id)
        .executeTakeFirst();
    if (!row) throw gone(what);
    return row;
};

const checkRoom = async (trx, table, member, limit, what) => {
    const { count } = await trx
        .selectFrom(table)
        .select(eb => eb.fn.countAll().as("count"))
        .where(ofMember(member, table))
        .executeTakeFirst();
    if (count >= limit) {
        const message = `You can have ${limit} ${what} in a company. Remove one first.`;
        throw new ApiError(422, "limit_reached", message, { limit });
    }
};

export const saveSettings = asMember(async (trx, event) => {
    const { member, changes } = event;
    const { lowStock, expiryDays, dailyReminders } = {
        ...(await readSettings(trx, member)),
        ...changes,
    };
    await upsertRows(
        trx,
        "alertSettings",
        ["companyId", "userId"],
        [
            {
                ...member,
                lowStock,
                expiryDays,
                dailyReminders: Number(dailyReminders),
            },
        ],
    );
    await evaluateAlerts(trx, { ...event, materialIds: null });
    return { lowStock, expiryDays, dailyReminders };
});

export const saveMaterialRule = asMember(async (trx, event) => {
    const { member, materialId, changes } = event;
    const place = [trx, "materialRules", member, "materialId", materialId];
    const stored = await findOwn(...place);
    const rule = {
        ...member,
        materialId,
        minimum: null,
        isMuted: 0,
        ...stored,
        ...changes,
    };
    if (rule.minimum === null && !rule.isMuted) {
        await deleteOwn(...place);
    } else {
        if (!stored) {
            await findRecord(trx, "materials", member, materialId, "material");
            await checkRoom(
                trx,
                "materialRules",
                member,
                MAX_MATERIAL_RULES,
                "materials with a rule",
            );
        }
        const key = ["companyId", "userId", "materialId"];
        await upsertRows(trx, "materialRules", key, [rule]);
    }
    await evaluateAlerts(trx, { ...event, materialIds: [materialId] });
    return rule;
});

/** Setting a watch again changes only the options sent, so no change is skipped. */
export const saveWatch = asMember(
    async (trx, { member, company, partyId, changes }) => {
        if (!company.isPremium) {
            throw new ApiError(
                422,
                "premium_only",
                "Balance watches are for premium accounts only.",
            );
        }
        const party = await findRecord(
            trx,
            "parties",
            member,
            partyId,
            "party",
        );
        const stored = await findOwn(
            trx,
            "balanceWatches",
            member,
            "partyId",
            partyId,
        );
        if (!stored)
            await checkRoom(
                trx,
                "balanceWatches",
                member,
                MAX_WATCHES,
                "watches",
            );
        const watch = {
            ...member,
            partyId,
            ...startingFrom(party),
            ...Object.fromEntries(WATCH_OPTIONS.map(option => [option, null])),
            ...stored,
            ...changes,
        };
        await upsertRows(trx, "balanceWatches", WATCH_KEY, [watch]);
        return watch;
    },
);

export const removeWatch = asMember((trx, { member, partyId }) =>
    deleteOwn(trx, "balanceWatches", member, "partyId", partyId),
);

/**
 * Says whether any alert matched. It takes the lock so that a sync cannot write back an
 * alert as it was before.
 */
export const markRead = asMember(
    async (trx, { member, seq, upTo, kind, day }) => {
        const match = seq === undefined ? { kind, day, isRead: 0 } : { seq };
        const { numUpdatedRows } = await trx
            .updateTable("alerts")
            .set({ isRead: 1 })
            .where(ofMember(member, "alerts"))
            .where(eb => eb.and(match))
            .$if(upTo !== undefined, query => query.where("seq", "<=", upTo))
            .executeTakeFirst();
        return numUpdatedRows > 0n;
    },
);
