// What each operation does to its party: a row per currency moved, and one per payment.
import { movementsOf, PAYMENT_TYPE } from "../../core/balances.js";
import { deleteRows, insertRows } from "../database/bulk.js";
import { splitAmount } from "../database/sql.js";
import { unpackEffects } from "../sync/packing.js";

const PAYMENT_TYPES = Object.values(PAYMENT_TYPE);
const DECIDING = "partyId date type currency total paid effects".split(" ");

const rowsOf = (companyId, operations) => {
    const movements = [];
    const payments = [];
    for (const operation of operations) {
        const { id: operationId, partyId, date, type } = operation;
        const effects = unpackEffects(operation.effects);
        for (const movement of movementsOf(operation, effects)) {
            const { high, low } = splitAmount(movement.amount);
            movements.push({
                companyId,
                partyId,
                currency: movement.currency,
                date,
                operationId,
                high,
                low,
                isStated: movement.isStated ? 1n : 0n,
            });
        }
        if (PAYMENT_TYPES.includes(type) && operation.total > 0n) {
            payments.push({ companyId, partyId, type, date, operationId });
        }
    }
    return { movements, payments };
};

const movesTheSame = ({ before, after }) =>
    before && after && DECIDING.every(it => before[it] === after[it]);

/** Gives the rows that went, as `old`, and those that came, as `fresh`. */
export const updateMovements = async (trx, companyId, changes) => {
    const real = changes.filter(change => !movesTheSame(change));
    const [old, fresh] = ["before", "after"].map(side =>
        rowsOf(
            companyId,
            real.map(it => it[side]).filter(it => it?.partyId),
        ),
    );
    const drop = (table, column, rows) => {
        const key = ["partyId", column, "date", "operationId"];
        return deleteRows(trx, table, companyId, key, rows);
    };
    await drop("movements", "currency", old.movements);
    await drop("partyPayments", "type", old.payments);
    await insertRows(trx, "movements", fresh.movements);
    await insertRows(trx, "partyPayments", fresh.payments);
    return { old, fresh };
};
