// A user's alerts, one by one and in groups.
import { MOST_UNFOLDED } from "../../core/alerts.js";
import { compare } from "../../core/money.js";
import { precompiled } from "../database/precompiled.js";
import { pastCursor } from "../database/sql.js";
import { pageOf, readCursor } from "../http/paging.js";
import { ofMember } from "./memberRules.js";
import { openPresenter } from "./presenter.js";

/** How many alerts of a folded group come with it, as examples. */
const EXAMPLES = 2;

const statusesOf = resolved => {
    if (resolved === undefined) return ["open", "resolved"];
    return [resolved ? "resolved" : "open"];
};

export const listNotifications = async (trx, request) => {
    const { companyId, kind, day, resolved, limit, cursor } = request.query;
    const { companies, present } = await openPresenter(trx, request);
    // Within one company, the key is already in order of time.
    const order = companyId ? ["seq"] : ["createdAt", "companyId", "seq"];
    const after = readCursor(
        cursor,
        order.map(it => (it === "seq" ? "int" : "text")),
    );
    if (companies.length === 0) return { items: [], nextCursor: null };
    let query = trx
        .selectFrom("alerts")
        .selectAll()
        .where(
            "companyId",
            "in",
            companies.map(it => it.id),
        )
        .where("userId", "=", request.user.id)
        .where("status", "in", statusesOf(resolved))
        .limit(limit + 1);
    if (kind) query = query.where("kind", "=", kind);
    if (day) query = query.where("day", "=", day);
    if (after) {
        // A made-up cursor may hold more than the column can.
        const values = after.with(-1, BigInt.asIntN(64, after.at(-1)));
        query = query.where(pastCursor(order, "desc", values));
    }
    for (const column of order) query = query.orderBy(column, "desc");
    const page = pageOf(await query.execute(), limit, row =>
        order.map(it => row[it]),
    );
    return { ...page, items: page.items.map(present) };
};

const ownAlerts = (db, slot) =>
    db
        .selectFrom("alerts")
        .where(
            ofMember(
                { companyId: slot("companyId"), userId: slot("userId") },
                "alerts",
            ),
        );

const findGroups = precompiled((db, slot) =>
    ownAlerts(db, slot)
        .select(["day", "kind", "status"])
        .select(({ fn }) => [
            fn.countAll().as("count"),
            fn.sum("isRead").as("readCount"),
            fn.max("seq").as("lastSeq"),
        ])
        .groupBy(["day", "kind", "status"]),
);

const findNewest = precompiled((db, slot) =>
    ownAlerts(db, slot)
        .selectAll()
        .where("day", "=", slot("day"))
        .where("kind", "=", slot("kind"))
        .where("status", "=", slot("status"))
        .where("seq", "<=", slot("lastSeq"))
        .orderBy("seq", "desc")
        .limit(slot("limit")),
);

const KIND_ORDER = { balance_change: 3, low_stock: 2, expiry: 1 };

/** Sorts downwards: newest day first, then open before resolved, money before stock. */
const toGroup = (companyId, row) => {
    const isOpen = row.status === "open";
    const count = Number(row.count);
    return {
        ...row,
        id: [row.day, Number(isOpen), KIND_ORDER[row.kind], companyId].join(
            ".",
        ),
        companyId,
        resolved: !isOpen,
        count,
        unread: isOpen ? count - Number(row.readCount) : 0,
        lastSeq: Number(row.lastSeq),
        isFolded: count > MOST_UNFOLDED,
    };
};

const readGroups = async (trx, companies, userId) => {
    const groups = [];
    for (const { id: companyId } of companies) {
        for (const row of await findGroups(trx, { companyId, userId })) {
            if (row.status !== "muted") groups.push(toGroup(companyId, row));
        }
    }
    return groups.sort((a, b) => compare(b.id, a.id));
};

/** `count` is of alerts, and `entries` of lines in the list, where a folded group is one. */
const unreadCounts = groups => {
    const totals = new Map();
    for (const { companyId, kind, ...group } of groups.filter(
        it => it.unread > 0,
    )) {
        const key = `${companyId} ${kind}`;
        const total = totals.get(key) ?? {
            companyId,
            kind,
            count: 0,
            entries: 0,
            lastSeq: 0,
        };
        total.count += group.unread;
        total.entries += group.isFolded ? 1 : group.unread;
        total.lastSeq = Math.max(total.lastSeq, group.lastSeq);
        totals.set(key, total);
    }
    return [...totals.values()];
};

export const listGroups = async (trx, request) => {
    const { kind, limit, cursor } = request.query;
    const userId = request.user.id;
    const [after] = readCursor(cursor, ["text"]) ?? [];
    const { companies, present } = await openPresenter(trx, request);
    const groups = await readGroups(trx, companies, userId);
    const listed = groups.filter(
        it => (!kind || it.kind === kind) && (!after || it.id < after),
    );
    const page = pageOf(listed, limit, it => [it.id]);
    for (const group of page.items) {
        const shown = group.isFolded ? EXAMPLES : MOST_UNFOLDED;
        const rows = await findNewest(trx, { ...group, userId, limit: shown });
        group.alerts = rows.map(present);
    }
    return { ...page, unread: unreadCounts(groups) };
};
