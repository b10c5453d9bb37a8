// A company's search texts in order, with a few bits each that rule out most of them for
// a search without reading them: one of 128 for each pair of neighbouring characters.
import { barcodeLineOf } from "../../core/materialSearch.js";
import { compare } from "../../core/money.js";

const LANES = 4;

export const byName = (a, b) =>
    compare(a.sortText, b.sortText) || compare(a.id, b.id);

const markPairs = (text, marks, offset) => {
    for (let at = 1; at < text.length; at += 1) {
        const pair = (text.charCodeAt(at - 1) << 16) | text.charCodeAt(at);
        const bit = Math.imul(pair, 0x9e3779b1) >>> 25;
        marks[offset + (bit >>> 5)] |= 1 << (bit & 31);
    }
};

const hashOf = text => {
    let hash = 0;
    for (let at = 0; at < text.length; at += 1) {
        hash = (Math.imul(hash, 31) + text.charCodeAt(at)) | 0;
    }
    return hash;
};

export class NameIndex {
    /** Each is `{ id, text, sortText }`, and whatever else its owner needs. */
    entries = [];
    #marks = new Int32Array();
    #barcodes = new Int32Array();

    /** The place of the first entry that sorts after `key`. */
    placeAfter(key) {
        let [low, high] = [0, this.entries.length];
        while (low < high) {
            const middle = (low + high) >>> 1;
            if (byName(this.entries[middle], key) > 0) high = middle;
            else low = middle + 1;
        }
        return low;
    }

    /** Merges in new entries, and drops the removed ones. */
    update(added, removed) {
        const size = this.entries.length + added.length - removed.length;
        const entries = new Array(size);
        const marks = new Int32Array(size * LANES);
        const barcodes = new Int32Array(size);
        const dropped = new Set(removed);
        let [from, to] = [0, 0];
        const keepUntil = end => {
            for (; from < end; from += 1) {
                if (dropped.size > 0 && dropped.has(this.entries[from]))
                    continue;
                entries[to] = this.entries[from];
                barcodes[to] = this.#barcodes[from];
                for (let lane = 0; lane < LANES; lane += 1) {
                    marks[to * LANES + lane] = this.#marks[from * LANES + lane];
                }
                to += 1;
            }
        };
        for (const entry of added.sort(byName)) {
            keepUntil(this.placeAfter(entry));
            entries[to] = entry;
            barcodes[to] = hashOf(barcodeLineOf(entry.text));
            markPairs(entry.text, marks, to * LANES);
            to += 1;
        }
        keepUntil(this.entries.length);
        this.entries = entries;
        this.#marks = marks;
        this.#barcodes = barcodes;
    }

    /** Every entry with this barcode, and perhaps a few more. */
    nearBarcode(barcodeLine) {
        const hash = hashOf(barcodeLine);
        const found = [];
        let place = -1;
        while ((place = this.#barcodes.indexOf(hash, place + 1)) >= 0) {
            found.push(this.entries[place]);
        }
        return found;
    }

    /** Visits, in order, the entries that may hold the words, until `visit` gives true. */
    scan(words, start, visit) {
        const wanted = new Int32Array(LANES);
        for (const word of words) markPairs(word, wanted, 0);
        const [a, b, c, d] = wanted;
        const { entries } = this;
        const marks = this.#marks;
        for (let place = start; place < entries.length; place += 1) {
            const at = place * LANES;
            const lacking =
                (a & ~marks[at]) |
                (b & ~marks[at + 1]) |
                (c & ~marks[at + 2]) |
                (d & ~marks[at + 3]);
            if (lacking === 0 && visit(entries[place])) return;
        }
    }
}
