// The whole list with a row per store, written a piece at a time.
import { setImmediate as breathe } from "node:timers/promises";
import { nextExpiryOf } from "../../core/materials.js";
import { sum, toDecimal } from "../../core/money.js";
import { lotState, lotsAtRisk } from "../../core/stock.js";
import { chunks } from "../database/bulk.js";
import { describeRow } from "./items.js";

const WRITTEN_AT_ONCE = 300;

const totalOf = list => toDecimal(sum(list.map(({ qty }) => qty)));

const exportRow = (row, listedRows, view) => {
    const lots = lotsAtRisk(row, view.window);
    const inState = state =>
        totalOf(lots.filter(lot => lotState(lot, view.window) === state));
    return {
        id: row.id,
        ...describeRow(row, view),
        listedQty: totalOf(listedRows.filter(({ unit }) => unit === row.unit)),
        nextExpiry: nextExpiryOf([row]),
        expiringQty: inState("expiring"),
        expiredQty: inState("expired"),
    };
};

/** With a status, only the stores in that state have a row. */
export async function* writeExport(places, status, view) {
    const isListed = view.tests[status] ?? (() => true);
    yield `{"today":"${view.window.today}","nextCursor":null,"items":[`;
    let separator = "";
    for (const batch of chunks(places, WRITTEN_AT_ONCE)) {
        const items = batch.flatMap(({ rows }) =>
            rows.filter(isListed).map(row => exportRow(row, rows, view)),
        );
        yield separator + JSON.stringify(items).slice(1, -1);
        separator = ",";
        await breathe();
    }
    yield "]}";
}
