// The writes of one evaluation, made with the company locked.
import { RETENTION_DAYS } from "../../core/alerts.js";
import { addDays, instantAt, toTimestamp } from "../../core/days.js";
import { todayOf } from "../companies/companies.js";
import { chunks, insertRows, upsertRows } from "../database/bulk.js";
import { ofMember } from "./memberRules.js";

/** Updating the rows makes an account's deletion wait for the alerts that refer to them. */
export const lockMembers = (trx, companyId) =>
    trx
        .updateTable("memberships")
        .set(eb => ({ createdAt: eb.ref("createdAt") }))
        .where("companyId", "=", companyId)
        .returning(["companyId", "userId"])
        .execute();

const deleteAlerts = async (trx, member, seqs) => {
    for (const batch of chunks(seqs, 1000)) {
        await trx
            .deleteFrom("alerts")
            .where(ofMember(member, "alerts"))
            .where("seq", "in", batch)
            .execute();
    }
};

export const pruneAlerts = (trx, member, today) =>
    trx
        .deleteFrom("alerts")
        .where(ofMember(member, "alerts"))
        .where("day", "<", addDays(today, -RETENTION_DAYS))
        .where(eb =>
            eb.or([
                eb("status", "!=", "open"),
                eb("kind", "=", "balance_change"),
            ]),
        )
        .execute();

/** Numbers a company's new alerts, and knows whether today's pass has run. */
export const openJournal = async (trx, company, now) => {
    const state = await trx
        .selectFrom("alertStates")
        .selectAll()
        .where("companyId", "=", company.id)
        .executeTakeFirst();
    const clockDay = todayOf(company, now);
    // Around midnight, a server whose clock is behind must not take the day back.
    const today =
        state?.passDay === addDays(clockDay, 1) ? state.passDay : clockDay;
    const isPassDue = state?.passDay !== today;
    const createdAt = toTimestamp(now);
    let lastSeq = state?.lastSeq ?? 0n;

    const numbered = ({ companyId, userId }, { kind, refId, params }) => ({
        companyId,
        userId,
        seq: (lastSeq += 1n),
        kind,
        refId,
        day: today,
        status: "open",
        isRead: 0,
        createdAt,
        params,
    });

    return {
        today,
        isPassDue,
        /** `raised` holds `{ kind, refId, params, replaces }`, and `updated` whole rows. */
        write: async (member, raised, updated = []) => {
            const replaced = raised.flatMap(it => it.replaces ?? []);
            await deleteAlerts(trx, member, replaced);
            const key = ["companyId", "userId", "seq"];
            await upsertRows(trx, "alerts", key, updated);
            const rows = raised.map(alert => numbered(member, alert));
            await insertRows(trx, "alerts", rows);
        },
        close: async () => {
            const isSame = lastSeq === state?.lastSeq && !isPassDue;
            if (isSame && state.nextPassAt > createdAt) return;
            const midnight = `${addDays(today, 1)}T00:00:00`;
            const nextPassAt = toTimestamp(
                instantAt(midnight, company.timeZone),
            );
            await upsertRows(
                trx,
                "alertStates",
                ["companyId"],
                [
                    {
                        companyId: company.id,
                        lastSeq,
                        passDay: today,
                        nextPassAt,
                    },
                ],
            );
        },
    };
};
