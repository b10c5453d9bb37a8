import { sum, toDecimal } from "../../core/money.js";
import { gone } from "../errors.js";
import { unpackEffects } from "../sync/packing.js";
import { linesWithAmounts } from "./lineAmounts.js";
import { ROW_COLUMNS, withParty } from "./list.js";
import { readMaterialNames } from "./materialNames.js";

export const readOperation = async (trx, companyId, id) => {
    const row = await withParty(trx.selectFrom("operations"))
        .select([...ROW_COLUMNS, "parties.kind as partyKind"])
        .select(["paid", "note", "effects", "lines"])
        .where("operations.companyId", "=", companyId)
        .where("operations.id", "=", id)
        .executeTakeFirst();
    if (!row) throw gone("operation");
    const lines = linesWithAmounts(row);
    const ids = lines.flatMap(line => line.materialId ?? []);
    const describe = await readMaterialNames(trx, companyId, ids);
    const toLine = ({ materialId, name, qty, price, amount }) => {
        const material = describe(materialId, row.storeId);
        return {
            materialId,
            name: name ?? material?.name ?? null,
            unit: material?.unit ?? null,
            qty: toDecimal(qty),
            price: toDecimal(price),
            amount: toDecimal(amount),
            isListed: material !== null,
        };
    };
    return {
        ...row,
        total: toDecimal(row.total),
        paid: toDecimal(row.paid),
        effects:
            unpackEffects(row.effects)?.map(({ currency, amount }) => ({
                currency,
                amount: toDecimal(amount),
            })) ?? null,
        lines: lines.map(toLine),
        // With no lines there is nothing for the total to differ from.
        remainder: toDecimal(
            lines.length ? row.total - sum(lines.map(line => line.amount)) : 0n,
        ),
    };
};
