// What the rules of stock say about each row, for one set of thresholds on one day. A row
// is judged when it is first asked about, and again after a sync has changed it.
import { valueOf } from "../../core/materials.js";
import { sum } from "../../core/money.js";
import { STOCK_STATES, lotState } from "../../core/stock.js";
import { Amounts } from "./amounts.js";

export const STATE_BITS = Object.fromEntries(
    STOCK_STATES.map((state, place) => [state, 1 << place]),
);
export const AT_RISK = STATE_BITS.expiring | STATE_BITS.expired;
const JUDGED = 64;
const VALUED = 128;

const RISKS = [
    ["purchase", "expiring"],
    ["purchase", "expired"],
    ["sale", "expiring"],
    ["sale", "expired"],
];

export const riskNumber = (kind, state) =>
    RISKS.findIndex(risk => risk[0] === kind && risk[1] === state);

/** Members with the same thresholds share a standing. */
export const standingKeyOf = ({ rules, window }) =>
    JSON.stringify([
        window,
        String(rules.lowStock),
        ...[...rules.minimums].flat().map(String),
    ]);

export class Standing {
    #table;
    #view;
    #bits;
    #risks = null;

    constructor(table, view) {
        this.#table = table;
        this.#view = view;
        this.#bits = new Uint8Array(table.capacity);
    }

    forget(first, span) {
        this.#bits.fill(0, first, first + span);
    }

    /** The `STATE_BITS` of the rows from one slot up to another. */
    statesIn(from, to) {
        let bits = 0;
        for (let slot = from; slot < to; slot += 1)
            bits |= this.#bits[slot] || this.#judge(slot);
        return bits;
    }

    /** What a row's expiring or expired lots are worth. `risk` is from `riskNumber`. */
    valueAtRisk(slot, risk) {
        if (!(this.#bits[slot] & VALUED)) this.#value(slot);
        return this.#risks.get(slot * RISKS.length + risk);
    }

    #judge(slot) {
        const row = this.#table.rows[slot];
        const { low, out, expiring, expired } = this.#view.tests;
        return (this.#bits[slot] =
            JUDGED |
            (low(row) && STATE_BITS.low) |
            (out(row) && STATE_BITS.out) |
            (expiring(row) && STATE_BITS.expiring) |
            (expired(row) && STATE_BITS.expired));
    }

    #value(slot) {
        const row = this.#table.rows[slot];
        this.#risks ??= new Amounts(this.#bits.length * RISKS.length);
        RISKS.forEach(([kind, state], risk) => {
            const lots = row.lots.filter(
                lot => lotState(lot, this.#view.window) === state,
            );
            this.#risks.set(
                slot * RISKS.length + risk,
                sum(lots.map(lot => valueOf(row, kind, lot.qty) ?? 0n)),
            );
        });
        this.#bits[slot] = this.statesIn(slot, slot + 1) | VALUED;
    }
}
