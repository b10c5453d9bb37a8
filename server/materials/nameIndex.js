// A company's search texts in order, with some bits each that settle most searches without
// reading them: one for each common letter, and one of 128 for each pair of characters.
import { barcodeLineOf } from "../../core/materialSearch.js";
import { compare } from "../../core/money.js";
import { hasEveryWord } from "../../core/search.js";

const LETTERS =
    "0123456789abcdefghijklmnopqrstuvwxyzءابتثجحخدذرزسشصضطظعغفقكلمنهوي.,-+/%()'";
const LETTER_BITS = new Map(
    [...LETTERS].map((letter, place) => [letter.charCodeAt(0), 128 + place]),
);
const LANES = 7;

const byName = (a, b) => compare(a.sortText, b.sortText) || compare(a.id, b.id);

const mark = (text, marks, offset) => {
    const set = bit => (marks[offset + (bit >>> 5)] |= 1 << (bit & 31));
    for (let at = 0; at < text.length; at += 1) {
        const code = text.charCodeAt(at);
        if (LETTER_BITS.has(code)) set(LETTER_BITS.get(code));
        if (at > 0)
            set(
                Math.imul(
                    (text.charCodeAt(at - 1) << 16) | code,
                    0x9e3779b1,
                ) >>> 25,
            );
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
    /** Each is `{ id, text, sortText, slot }`: one of a material's names, and its first row. */
    entries = [];
    slots = new Int32Array();
    #marks = new Int32Array();
    #barcodes = new Int32Array();
    // The texts again, end to end, so that a search reads memory in order.
    #texts = "";
    #starts = new Int32Array(1);

    /** The position of the first entry that sorts after `key`. */
    positionAfter(key) {
        let [low, high] = [0, this.entries.length];
        while (low < high) {
            const middle = (low + high) >>> 1;
            if (byName(this.entries[middle], key) > 0) high = middle;
            else low = middle + 1;
        }
        return low;
    }

    /** Merges in new entries, and drops the old ones of a set of slots. */
    update(added, droppedSlots) {
        const room = this.entries.length + added.length;
        const entries = new Array(room);
        const [slots, barcodes] = [new Int32Array(room), new Int32Array(room)];
        const starts = new Int32Array(room + 1);
        const marks = new Int32Array(room * LANES);
        const pieces = [];
        let [from, to] = [0, 0];

        const copyUntil = end => {
            slots.set(this.slots.subarray(from, end), to);
            barcodes.set(this.#barcodes.subarray(from, end), to);
            marks.set(
                this.#marks.subarray(from * LANES, end * LANES),
                to * LANES,
            );
            pieces.push(
                this.#texts.slice(this.#starts[from], this.#starts[end]),
            );
            const shift = starts[to] - this.#starts[from];
            while (from < end) {
                entries[to++] = this.entries[from++];
                starts[to] = this.#starts[from] + shift;
            }
        };
        const keepUntil = end => {
            for (let at = from; droppedSlots.size > 0 && at < end; at += 1) {
                if (!droppedSlots.has(this.slots[at])) continue;
                copyUntil(at);
                from += 1;
            }
            copyUntil(end);
        };

        for (const entry of added.sort(byName)) {
            keepUntil(this.positionAfter(entry));
            entries[to] = entry;
            slots[to] = entry.slot;
            barcodes[to] = hashOf(barcodeLineOf(entry.text));
            mark(entry.text, marks, to * LANES);
            pieces.push(entry.text);
            starts[to + 1] = starts[to] + entry.text.length;
            to += 1;
        }
        keepUntil(this.entries.length);
        entries.length = to;
        this.entries = entries;
        this.slots = slots;
        this.#marks = marks;
        this.#barcodes = barcodes.subarray(0, to);
        this.#starts = starts;
        this.#texts = pieces.join("");
    }

    /** The positions of every entry with this barcode, and perhaps a few more. */
    nearBarcode(barcodeLine) {
        const hash = hashOf(barcodeLine);
        const found = [];
        let position = -1;
        while ((position = this.#barcodes.indexOf(hash, position + 1)) >= 0)
            found.push(position);
        return found;
    }

    /** Visits the positions of the entries that hold every word, until `visit` gives true. */
    scan(words, start, visit) {
        const wanted = new Int32Array(LANES);
        for (const word of words) mark(word, wanted, 0);
        const lanes = [...wanted.keys()].filter(lane => wanted[lane] !== 0);
        const unsettled = words.filter(
            word => word.length > 1 || !LETTERS.includes(word),
        );
        const { entries } = this;
        const [marks, texts, starts] = [this.#marks, this.#texts, this.#starts];
        next: for (
            let position = start;
            position < entries.length;
            position += 1
        ) {
            for (let at = 0; at < lanes.length; at += 1) {
                if (wanted[lanes[at]] & ~marks[position * LANES + lanes[at]])
                    continue next;
            }
            if (
                unsettled.length > 0 &&
                !hasEveryWord(
                    texts.slice(starts[position], starts[position + 1]),
                    unsettled,
                )
            )
                continue;
            if (visit(position)) return;
        }
    }
}
