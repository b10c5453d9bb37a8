// One material in every store, read from the database at one moment.
import { daysBetween } from "../../core/days.js";
import { quantitiesOf, valueOf } from "../../core/materials.js";
import { sum, toDecimal } from "../../core/money.js";
import { daysOfStock, ratePeriod } from "../../core/salesRate.js";
import { lotState } from "../../core/stock.js";
import { coverageOf, readCompany } from "../companies/companies.js";
import { gone } from "../errors.js";
import { readHistory, readRecent, readSold } from "./activity.js";
import { describeItem, describeLots, describeRow } from "./items.js";
import { groupRows, selectRows } from "./rows.js";

const describeRate = (rows, sales, days) => {
    const sold = sum(sales.map(({ qty }) => qty));
    const tracked = rows.filter(row => row.tracksStock);
    const daysLeft =
        tracked.length > 0
            ? daysOfStock(sum(tracked.map(row => row.qty)), sold, days)
            : null;
    return {
        sold: toDecimal(sold),
        daysLeft: daysLeft === null ? null : Number(daysLeft),
    };
};

/**
 * A line has no unit but that of its store's row. With one unit that is every line's, and
 * with several, what was sold in no store that lists the material is `unplaced`.
 */
const describeSales = (rows, sales, period) => {
    const units = quantitiesOf(rows).map(({ unit }) => unit);
    const soldIn = some =>
        sales.filter(({ storeId }) =>
            some.some(row => row.storeId === storeId),
        );
    const placed = units.length === 1 ? sales : soldIn(rows);
    return {
        ...period,
        units: units.map(unit => {
            const inUnit = rows.filter(row => row.unit === unit);
            return {
                unit,
                ...describeRate(
                    inUnit,
                    units.length === 1 ? sales : soldIn(inUnit),
                    period.days,
                ),
            };
        }),
        stores: rows.map(row => ({
            storeId: row.storeId,
            ...describeRate([row], soldIn([row]), period.days),
        })),
        unplaced: toDecimal(
            sum(
                sales
                    .filter(sale => !placed.includes(sale))
                    .map(({ qty }) => qty),
            ),
        ),
    };
};

const readActivity = async (trx, companyId, rows, today) => {
    const history = await readHistory(trx, companyId);
    if (!history) return { sales: null, recentSales: [], recentPurchases: [] };
    const [{ id }] = rows;
    const { lastDay } = coverageOf(await readCompany(trx, companyId));
    const period = ratePeriod(today, { firstDay: history.firstDay, lastDay });
    const recent = type => readRecent(trx, companyId, id, type, history.months);
    return {
        sales:
            period &&
            describeSales(
                rows,
                await readSold(trx, companyId, id, period),
                period,
            ),
        recentSales: await recent("sale"),
        recentPurchases: await recent("purchase"),
    };
};

export const readDetail = async (trx, companyId, materialId, view) => {
    const [rows] = groupRows(
        await selectRows(trx, companyId).where("id", "=", materialId).execute(),
    );
    if (!rows) throw gone("material");
    const { today } = view.window;
    return {
        ...describeItem({ rows, lead: rows[0] }, view),
        today,
        stores: rows.map(row => describeRow(row, view)),
        lots: describeLots(rows, (lot, row) => ({
            daysLeft: lot.expiry && daysBetween(today, lot.expiry),
            state: row.tracksStock ? lotState(lot, view.window) : null,
            purchaseValue: toDecimal(valueOf(row, "purchase", lot.qty)),
            saleValue: toDecimal(valueOf(row, "sale", lot.qty)),
        })),
        ...(await readActivity(trx, companyId, rows, today)),
    };
};
