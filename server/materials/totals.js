// The counts on the chips, and what the listed stock is worth.
import { compare, toDecimal } from "../../core/money.js";
import { STOCK_STATES } from "../../core/stock.js";
import { FLAGS, NO_VALUE, currencyText } from "./rowTable.js";
import { AT_RISK, STATE_BITS, riskNumber } from "./standing.js";

const STATE_SETS = 2 ** STOCK_STATES.length;

class Valuation {
    #byCurrency = new Map();
    #unpriced = 0;

    constructor(table, standing, kind) {
        this.columns = table.values[kind];
        this.standing = standing;
        this.expiring = riskNumber(kind, "expiring");
        this.expired = riskNumber(kind, "expired");
    }

    add(slot, flags, isAtRisk) {
        const currency = this.columns.currencies[slot];
        if (currency === NO_VALUE) {
            if (flags & FLAGS.isNotZero) this.#unpriced += 1;
            return;
        }
        let total = this.#byCurrency.get(currency);
        if (total === undefined) {
            total = {
                currency: currencyText(currency),
                stock: 0n,
                expiring: 0n,
                expired: 0n,
            };
            this.#byCurrency.set(currency, total);
        }
        total.stock += this.columns.amounts.get(slot);
        if (isAtRisk) {
            total.expiring += this.standing.valueAtRisk(slot, this.expiring);
            total.expired += this.standing.valueAtRisk(slot, this.expired);
        }
    }

    /** In the order of `currencies`, and then of the alphabet. */
    describe(currencies) {
        const rankOf = ({ currency }) =>
            currencies.includes(currency)
                ? String(currencies.indexOf(currency))
                : currency;
        return {
            values: [...this.#byCurrency.values()]
                .sort((a, b) => compare(rankOf(a), rankOf(b)))
                .map(({ currency, stock, expiring, expired }) => ({
                    currency,
                    stock: toDecimal(stock),
                    expiring: toDecimal(expiring),
                    expired: toDecimal(expired),
                })),
            unpricedRows: this.#unpriced,
        };
    }
}

/** `bySet` has the number of materials for each combination of states. */
const countsOf = bySet => {
    const having = bits =>
        bySet.reduce(
            (count, inSet, set) =>
                (set & bits) === bits ? count + inSet : count,
            0,
        );
    return {
        all: having(0),
        ...Object.fromEntries(
            STOCK_STATES.map(state => [state, having(STATE_BITS[state])]),
        ),
    };
};

/** `counts` ignore the status, so that each chip says what choosing it would list. */
export const sumUp = (selection, standing, company) => {
    const { table } = selection;
    const bySet = new Int32Array(STATE_SETS);
    const purchase = new Valuation(table, standing, "purchase");
    const sale = new Valuation(table, standing, "sale");
    let [count, negativeRows] = [0, 0];
    selection.walk(0, () => {
        const { from, to } = selection;
        const states = standing.statesIn(from, to);
        bySet[states % STATE_SETS] += 1;
        if (!selection.hasStatus()) return;
        count += 1;
        for (let slot = from; slot < to; slot += 1) {
            const flags = table.flags[slot];
            if (!(flags & FLAGS.isTracked)) continue;
            if (flags & FLAGS.isNegative) negativeRows += 1;
            const isAtRisk = (states & AT_RISK) !== 0;
            purchase.add(slot, flags, isAtRisk);
            sale.add(slot, flags, isAtRisk);
        }
    });
    const currencies = [company.currencyA, company.currencyB];
    return {
        counts: countsOf(bySet),
        count,
        purchase: purchase.describe(currencies),
        sale: sale.describe(currencies),
        negativeRows,
    };
};
