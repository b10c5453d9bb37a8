// A company's rows, with what a pass over all of them needs laid out in columns: following
// pointers from 50,000 objects takes several times as long. A row has a slot, and the rows
// of one material have neighbouring slots.
import { PRICES, nextExpiryOf, valueOf } from "../../core/materials.js";
import { Amounts, lengthened } from "./amounts.js";

export const FLAGS = {
    isTracked: 1,
    isNotZero: 2,
    isNegative: 4,
    /** Its unit is that of the material's first store. */
    hasFirstUnit: 8,
    /** The material's stores differ in name or barcode. */
    hasManyNames: 16,
};

/** Currencies and days as whole numbers that sort as their texts do. */
export const currencyNumber = currency => parseInt(currency, 36);
export const currencyText = number => number.toString(36).toUpperCase();
export const NO_VALUE = 0;
export const NO_EXPIRY = 99_999_999;
const dayNumber = day =>
    day === null ? NO_EXPIRY : Number(day.replaceAll("-", ""));

const flagsOf = (row, rows, hasManyNames) =>
    (row.tracksStock && FLAGS.isTracked) |
    (row.qty !== 0n && FLAGS.isNotZero) |
    (row.qty < 0n && FLAGS.isNegative) |
    (row.unit === rows[0].unit && FLAGS.hasFirstUnit) |
    (hasManyNames && FLAGS.hasManyNames);

const valueColumns = () => ({
    amounts: new Amounts(),
    currencies: new Uint16Array(),
});

export class RowTable {
    rows = [];
    /** At a material's first slot, how many rows it has. */
    spans = new Int32Array();
    stores = new Int32Array();
    flags = new Uint8Array();
    expiries = new Int32Array();
    quantities = new BigInt64Array();
    values = { purchase: valueColumns(), sale: valueColumns() };
    storeNumbers = new Map();
    #freeBySpan = new Map();

    get capacity() {
        return this.spans.length;
    }

    rowsAt(first) {
        return this.rows.slice(first, first + this.spans[first]);
    }

    /** The first of `span` unused slots. */
    take(span) {
        const free = this.#freeBySpan.get(span)?.pop();
        if (free !== undefined) return free;
        const first = this.rows.length;
        for (let count = 0; count < span; count += 1) this.rows.push(null);
        if (this.rows.length > this.capacity)
            this.#lengthen(Math.ceil(this.rows.length * 1.25));
        this.spans[first] = span;
        return first;
    }

    release(first) {
        const span = this.spans[first];
        this.rows.fill(null, first, first + span);
        if (!this.#freeBySpan.has(span)) this.#freeBySpan.set(span, []);
        this.#freeBySpan.get(span).push(first);
    }

    write(first, rows) {
        const hasManyNames = rows.some(row => row.text !== rows[0].text);
        rows.forEach((row, offset) => {
            const slot = first + offset;
            if (!this.storeNumbers.has(row.storeId))
                this.storeNumbers.set(row.storeId, this.storeNumbers.size);
            this.rows[slot] = row;
            this.stores[slot] = this.storeNumbers.get(row.storeId);
            this.flags[slot] = flagsOf(row, rows, hasManyNames);
            this.expiries[slot] = dayNumber(nextExpiryOf([row]));
            this.quantities[slot] = row.qty;
            for (const kind in PRICES) {
                const value = valueOf(row, kind);
                const { amounts, currencies } = this.values[kind];
                amounts.set(slot, value ?? 0n);
                currencies[slot] =
                    value === null
                        ? NO_VALUE
                        : currencyNumber(row[PRICES[kind].currency]);
            }
        });
    }

    #lengthen(length) {
        for (const column of [
            "spans",
            "stores",
            "flags",
            "expiries",
            "quantities",
        ]) {
            this[column] = lengthened(this[column], length);
        }
        for (const columns of Object.values(this.values)) {
            columns.amounts.lengthen(length);
            columns.currencies = lengthened(columns.currencies, length);
        }
    }
}
