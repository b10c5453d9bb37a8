// A member's settings, material rules and watches, as the interface shows them.
import { WATCH_OPTIONS } from "../../core/alerts.js";
import { SCALE, toDecimal } from "../../core/money.js";
import { pageOf, readCursor } from "../http/paging.js";
import { ofMember, readMemberRules } from "./memberRules.js";

export const readSettings = async (db, { companyId, userId }) => {
    const { lowStock, expiryDays, dailyReminders } = await readMemberRules(
        db,
        companyId,
        userId,
    );
    return { lowStock: Number(lowStock / SCALE), expiryDays, dailyReminders };
};

/** A page of one of the member's tables, with the present name of each row's record. */
const ownPage = async (
    db,
    member,
    { table, key, records },
    { limit, cursor },
) => {
    const [after] = readCursor(cursor, ["text"]) ?? [""];
    const rows = await db
        .selectFrom(table)
        .selectAll()
        .select(eb =>
            eb
                .selectFrom(records)
                .select(`${records}.name`)
                .whereRef(`${records}.companyId`, "=", `${table}.companyId`)
                .whereRef(`${records}.id`, "=", key)
                .orderBy(`${records}.name`)
                .limit(1)
                .as("listedName"),
        )
        .where(ofMember(member, table))
        .where(key, ">", after)
        .orderBy(key)
        .limit(limit + 1)
        .execute();
    return pageOf(rows, limit, row => [row[key]]);
};

export const toMaterialRule = row => ({
    materialId: row.materialId,
    minimum: toDecimal(row.minimum),
    muted: Boolean(row.isMuted),
});

export const readMaterialRule = async (
    db,
    { companyId, userId },
    materialId,
) => {
    const { minimums, muted } = await readMemberRules(db, companyId, userId);
    const minimum = minimums.get(materialId);
    return toMaterialRule({
        materialId,
        minimum,
        isMuted: muted.has(materialId),
    });
};

export const listMaterialRules = async (db, member, query) => {
    const source = {
        table: "materialRules",
        key: "materialId",
        records: "materials",
    };
    const { items, nextCursor } = await ownPage(db, member, source, query);
    return {
        items: items.map(row => ({
            ...toMaterialRule(row),
            name: row.listedName,
        })),
        nextCursor,
    };
};

export const toWatch = row => ({
    userId: row.userId,
    partyId: row.partyId,
    name: row.listedName ?? row.name,
    partyKind: row.partyKind,
    isListed: row.listedName !== null,
    ...Object.fromEntries(
        ["lastSeenA", "lastSeenB", ...WATCH_OPTIONS].map(field => [
            field,
            toDecimal(row[field]),
        ]),
    ),
});

export const listWatches = async (db, member, query) => {
    const source = {
        table: "balanceWatches",
        key: "partyId",
        records: "parties",
    };
    const { items, nextCursor } = await ownPage(db, member, source, query);
    return { items: items.map(toWatch), nextCursor };
};
