// Keeps the index of sale and purchase lines by material in step with the operations.
import { movedQuantities } from "../../core/salesRate.js";
import { chunks, insertRows } from "../database/bulk.js";
import { unpackLines } from "../sync/packing.js";

const INDEXED_COLUMNS = ["type", "date", "storeId", "total", "lines"];
const ROWS_PER_DELETE = 2000;

export const monthOf = date => date.slice(0, 7);

const rowsOf = operation => {
    if (operation?.type !== "sale" && operation?.type !== "purchase") return [];
    const { companyId, id, type, date, storeId, total } = operation;
    const lines = unpackLines(operation.lines);
    const quantities = movedQuantities(lines, total);
    const month = monthOf(date);
    return lines
        .map(({ materialId }, position) => ({
            companyId,
            month,
            materialId,
            type,
            date,
            operationId: id,
            position,
            storeId,
            qty: quantities[position],
        }))
        .filter(row => row.materialId !== null);
};

const distinct = (rows, column) => [...new Set(rows.map(row => row[column]))];

const removeRows = async (trx, companyId, rows) => {
    const byMonth = new Map(distinct(rows, "month").map(month => [month, []]));
    for (const row of rows) byMonth.get(row.month).push(row);
    for (const [month, ofMonth] of byMonth) {
        for (const batch of chunks(ofMonth, ROWS_PER_DELETE)) {
            await trx
                .deleteFrom("materialLines")
                .where("companyId", "=", companyId)
                .where("month", "=", month)
                .where("materialId", "in", distinct(batch, "materialId"))
                .where("operationId", "in", distinct(batch, "operationId"))
                .execute();
        }
    }
};

const altersLines = ({ before, after }) =>
    !before ||
    !after ||
    INDEXED_COLUMNS.some(column => before[column] !== after[column]);

export const updateMaterialLines = async (trx, { company, changes }) => {
    const altered = changes.filter(altersLines);
    await removeRows(
        trx,
        company.id,
        altered.flatMap(({ before }) => rowsOf(before)),
    );
    await insertRows(
        trx,
        "materialLines",
        altered.flatMap(({ after }) => rowsOf(after)),
    );
};
