import { addDays, dayOf, earlier, later } from "../../core/days.js";
import { toDecimal } from "../../core/money.js";
import { pastCursor } from "../database/sql.js";
import { pageOf, readCursor } from "../http/paging.js";
import { selectMatching } from "./filter.js";

const NEAR_DAYS = 60;

export const ROW_COLUMNS = [
    "operations.id",
    "type",
    "number",
    "date",
    "storeId",
    "partyId",
    "parties.name as partyName",
    "currency",
    "total",
];

export const withParty = query =>
    query.leftJoin("parties", join =>
        join
            .onRef("parties.companyId", "=", "operations.companyId")
            .onRef("parties.id", "=", "operations.partyId"),
    );

export const readRows = ({ db }, { filter, after, count }) => {
    const query = withParty(selectMatching(db, filter))
        .select(ROW_COLUMNS)
        .orderBy("date", "desc")
        .orderBy("operations.id", "desc")
        .limit(count);
    const key = ["date", "operations.id"];
    return (
        after ? query.where(pastCursor(key, "desc", after)) : query
    ).execute();
};

/**
 * Nearly every page lies within a few weeks of where it starts, and is read at once. A
 * search or a rare filter may scan years, which is a job for the reading thread.
 */
const readPage = async ({ database, jobs }, wanted, { firstDay, today }) => {
    const { filter, after, count } = wanted;
    if (filter.words.length === 0) {
        const start = [filter.to, after && dayOf(after[0]), today];
        const near = addDays(start.filter(Boolean).reduce(earlier), -NEAR_DAYS);
        const oldest = later(filter.from ?? "", firstDay ?? today);
        if (oldest >= near) return readRows(database, wanted);
        const nearOnly = { ...wanted, filter: { ...filter, from: near } };
        const rows = await readRows(database, nearOnly);
        if (rows.length === count) return rows;
    }
    return jobs.read(import.meta.url, "readRows", wanted);
};

export const listOperations = async (app, filter, { limit, cursor }, days) => {
    const after = readCursor(cursor, ["date", "text"]);
    // An upper bound past the cursor would make the engine start from there and skip.
    const isPastEnd = after && filter.to && dayOf(after[0]) <= filter.to;
    const wanted = {
        filter: isPastEnd ? { ...filter, to: undefined } : filter,
        after,
        count: limit + 1,
    };
    const rows = await readPage(app, wanted, days);
    const page = pageOf(rows, limit, row => [row.date, row.id]);
    for (const row of page.items) row.total = toDecimal(row.total);
    return page;
};
