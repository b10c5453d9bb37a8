// The polling push channel. A cursor holds the last `seq` delivered for each company. One
// number for all would skip alerts, since two companies' syncs can commit out of order.
import { toTimestamp } from "../../core/days.js";
import { upsertRows } from "../database/bulk.js";
import { precompiled } from "../database/precompiled.js";
import { gone, invalidInput } from "../errors.js";
import { ofMember } from "./memberRules.js";
import { openPresenter } from "./presenter.js";

/** A user's older registrations beyond this many are dropped. */
const MOST_DEVICES = 20;
const CURSOR = /^v1(\.[0-9a-z]+-\d{1,15})*$/;

const writeCursor = positions =>
    ["v1", ...positions.map(it => `${it.companyId}-${it.lastSeq}`)].join(".");

const readCursor = cursor => {
    if (!CURSOR.test(cursor))
        throw invalidInput("cursor", "is not from this channel");
    const pairs = cursor
        .split(".")
        .slice(1)
        .map(pair => pair.split("-"));
    return new Map(pairs.map(([companyId, seq]) => [companyId, BigInt(seq)]));
};

const findPositions = precompiled((db, slot) =>
    db
        .selectFrom("pushDevices")
        .leftJoin("memberships", "memberships.userId", "pushDevices.userId")
        .leftJoin(
            "alertStates",
            "alertStates.companyId",
            "memberships.companyId",
        )
        .select(["alertStates.companyId", "lastSeq"])
        .where("pushDevices.userId", "=", slot("userId"))
        .where("pushId", "=", slot("pushId"))
        .orderBy("alertStates.companyId"),
);

const readPositions = async (db, device) => {
    const rows = await findPositions(db, device);
    if (rows.length === 0) throw gone("push device");
    return rows.filter(row => row.companyId !== null);
};

/** Gives the cursor of this moment. */
export const registerDevice = async (trx, device, platform, now) => {
    const row = { ...device, platform, registeredAt: toTimestamp(now) };
    await upsertRows(trx, "pushDevices", ["userId", "pushId"], [row]);
    const isOther = eb =>
        eb.and([
            eb("userId", "=", device.userId),
            eb("pushId", "!=", device.pushId),
        ]);
    const kept = trx
        .selectFrom("pushDevices")
        .select("pushId")
        .where(isOther)
        .orderBy("registeredAt", "desc")
        .limit(MOST_DEVICES - 1);
    await trx
        .deleteFrom("pushDevices")
        .where(isOther)
        .where("pushId", "not in", kept)
        .execute();
    return { cursor: writeCursor(await readPositions(trx, device)) };
};

export const unregisterDevice = (trx, device) =>
    trx
        .deleteFrom("pushDevices")
        .where(eb => eb.and(device))
        .execute();

/** What was read elsewhere or resolved in the meantime is no longer news. */
const newsOf = async (trx, member, { from, lastSeq }, present) => {
    const own = trx.selectFrom("alerts").where(ofMember(member, "alerts"));
    const kinds = await own
        .select(({ fn }) => [
            "kind",
            fn.countAll().as("count"),
            fn.max("seq").as("seq"),
        ])
        .where("seq", ">", from)
        .where("seq", "<=", lastSeq)
        .where("status", "=", "open")
        .where("isRead", "=", 0)
        .groupBy("kind")
        .orderBy("kind")
        .execute();
    const items = [];
    for (const { kind, count, seq } of kinds) {
        const newest = present(
            await own.selectAll().where("seq", "=", seq).executeTakeFirst(),
        );
        items.push({
            companyId: member.companyId,
            kind,
            count: Number(count),
            newest,
        });
    }
    return items;
};

/** One item for each company and kind with new alerts. An idle poll is one query. */
export const pollDevice = async (database, request) => {
    const userId = request.user.id;
    const delivered = readCursor(request.query.cursor);
    const positions = await readPositions(database.db, {
        userId,
        pushId: request.params.pushId,
    });
    const cursor = writeCursor(positions);
    const moved = positions
        .map(it => ({ ...it, from: delivered.get(it.companyId) ?? 0n }))
        .filter(it => it.lastSeq > it.from);
    if (moved.length === 0) return { items: [], cursor };
    return database.read(async trx => {
        const { present } = await openPresenter(trx, request);
        const items = [];
        for (const { companyId, ...range } of moved) {
            items.push(
                ...(await newsOf(trx, { companyId, userId }, range, present)),
            );
        }
        return { items, cursor };
    });
};
