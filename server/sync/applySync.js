// One sync, from bytes to commit. It runs in the writing thread.
import { toTimestamp } from "../../core/days.js";
import { lockCompany } from "../companies/companies.js";
import { ApiError } from "../errors.js";
import { runHook } from "../hooks.js";
import { describeHistory } from "../summaries/history.js";
import { applyPart } from "./applyPart.js";
import { parseBody } from "./body.js";
import { readSnapshot } from "./snapshot.js";

const effectiveTakenAt = (sent, { lastSyncAt }, now) => {
    const latest = lastSyncAt === null ? -Infinity : Date.parse(lastSyncAt);
    // "Now" is never late, even if another server's clock runs a little ahead.
    if (sent === null || sent > now) return toTimestamp(Math.max(now, latest));
    if (sent < latest) {
        throw new ApiError(
            409,
            "stale_snapshot",
            `Nothing was saved: this snapshot was taken at ${toTimestamp(sent)}, and one from ${lastSyncAt} is already applied.`,
            { lastSyncAt },
        );
    }
    return toTimestamp(sent);
};

const applyParts = async (trx, sync, parts) => {
    const counts = {};
    const changes = { stores: [], summaries: [], parties: [], materials: [] };
    for (const sent of parts) {
        const { name } = sent.part;
        const count = { changed: 0, removed: 0 };
        for await (const batch of applyPart(trx, sync, sent)) {
            if (batch.length === 0) continue;
            count[batch[0].after ? "changed" : "removed"] += batch.length;
            if (name === "operations") {
                await runHook("onOperations", trx, { ...sync, changes: batch });
            } else {
                changes[name].push(...batch);
            }
        }
        counts[name] = count;
    }
    return { counts, changes };
};

const commitSnapshot = async (trx, companyId, snapshot, now) => {
    const before = await lockCompany(trx, companyId);
    const sync = {
        company: before,
        revision: before.revision + 1n,
        takenAt: effectiveTakenAt(snapshot.takenAt, before, now),
        confirmRemoval: snapshot.confirmRemoval,
        now,
    };
    const { counts, changes } = await applyParts(trx, sync, snapshot.parts);
    const touched = name => counts[name].changed + counts[name].removed > 0;

    const update = { lastSyncAt: sync.takenAt };
    if (Object.keys(counts).some(touched)) update.revision = sync.revision;
    if (touched("operations") || touched("summaries")) {
        Object.assign(update, await describeHistory(trx, companyId));
    }
    await trx
        .updateTable("companies")
        .set(update)
        .where("id", "=", companyId)
        .execute();

    const company = { ...before, ...update };
    await runHook("afterSync", trx, { ...sync, company, changes, counts });
    return { lastSyncAt: company.lastSyncAt, ...counts };
};

export const applySync = (database, { company, bytes, isGzip, now }) => {
    const snapshot = readSnapshot(parseBody(bytes, isGzip), company);
    return database.write(trx =>
        commitSnapshot(trx, company.id, snapshot, now),
    );
};
