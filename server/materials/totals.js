// The counts on the chips, and what the listed stock is worth.
import { valueOf } from "../../core/materials.js";
import { compare, toDecimal } from "../../core/money.js";
import { lotState } from "../../core/stock.js";

class Valuation {
    #byCurrency = new Map();
    #unpriced = 0;

    constructor(kind, window) {
        Object.assign(this, { kind, window });
    }

    add(row, value, currency) {
        if (value === null) {
            if (row.qty !== 0n) this.#unpriced += 1;
            return;
        }
        let total = this.#byCurrency.get(currency);
        if (total === undefined) {
            total = { currency, stock: 0n, expiring: 0n, expired: 0n };
            this.#byCurrency.set(currency, total);
        }
        total.stock += value;
        for (const lot of row.lots) {
            const state = lotState(lot, this.window);
            if (state !== null)
                total[state] += valueOf(row, this.kind, lot.qty);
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

/** `counts` ignore the status, so that each chip says what choosing it would list. */
export const sumUp = (catalogue, filter, { tests, window }, company) => {
    const counts = { all: 0, low: 0, out: 0, expiring: 0, expired: 0 };
    const purchase = new Valuation("purchase", window);
    const sale = new Valuation("sale", window);
    let [count, negativeRows] = [0, 0];
    for (const entry of catalogue.byId.values()) {
        const rows = filter.rowsOf(entry);
        if (rows === null) continue;
        counts.all += 1;
        if (rows.some(tests.low)) counts.low += 1;
        if (rows.some(tests.out)) counts.out += 1;
        if (rows.some(tests.expiring)) counts.expiring += 1;
        if (rows.some(tests.expired)) counts.expired += 1;
        if (!filter.hasStatus(rows)) continue;
        count += 1;
        for (const row of rows) {
            if (!row.tracksStock) continue;
            if (row.qty < 0n) negativeRows += 1;
            purchase.add(row, row.purchaseValue, row.purchaseCurrency);
            sale.add(row, row.saleValue, row.currency);
        }
    }
    const currencies = [company.currencyA, company.currencyB];
    return {
        counts,
        count,
        purchase: purchase.describe(currencies),
        sale: sale.describe(currencies),
        negativeRows,
    };
};
