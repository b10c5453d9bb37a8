// Holds members' balance watches against the parties that a sync changed.
import { reviewWatch } from "../../core/balanceAlerts.js";
import { upsertRows } from "../database/bulk.js";

export const WATCH_KEY = ["companyId", "userId", "partyId"];

/** The columns of a watch that starts from a party's present row. */
export const startingFrom = party => ({
    name: party.name,
    partyKind: party.kind,
    lastSeenA: party.balanceA,
    lastSeenB: party.balanceB,
});

export const reviewBalances = async (trx, journal, company, partyChanges) => {
    const changes = new Map(
        partyChanges.filter(it => it.after).map(it => [it.after.id, it]),
    );
    if (!company.isPremium || changes.size === 0) return;
    const watches = await trx
        .selectFrom("balanceWatches")
        .selectAll()
        .where("companyId", "=", company.id)
        .execute();
    const reviewed = [];
    for (const stored of watches.filter(it => changes.has(it.partyId))) {
        const refId = stored.partyId;
        const { watch, params } = reviewWatch(
            stored,
            changes.get(refId),
            company,
        );
        reviewed.push(watch);
        if (params) {
            await journal.write(watch, [
                {
                    kind: "balance_change",
                    refId,
                    params: JSON.stringify(params),
                },
            ]);
        }
    }
    await upsertRows(trx, "balanceWatches", WATCH_KEY, reviewed);
};

/** What moved while the company was not premium is never reported. */
export const restartWatches = async (trx, companyId) => {
    const watches = await trx
        .selectFrom("balanceWatches as watch")
        .leftJoin("parties", join =>
            join
                .onRef("parties.companyId", "=", "watch.companyId")
                .onRef("parties.id", "=", "watch.partyId"),
        )
        .select([
            "watch.companyId",
            "userId",
            "partyId",
            "balanceA",
            "balanceB",
        ])
        .select(eb => [
            eb.fn.coalesce("parties.name", "watch.name").as("name"),
            eb.fn.coalesce("kind", "partyKind").as("kind"),
        ])
        .where("watch.companyId", "=", companyId)
        .execute();
    const restarted = watches.map(({ userId, partyId, ...party }) => ({
        companyId,
        userId,
        partyId,
        ...startingFrom(party),
    }));
    await upsertRows(trx, "balanceWatches", WATCH_KEY, restarted);
};
