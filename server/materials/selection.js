// Which materials of a catalogue a search, a store and a status list, and with which rows.
// It holds positions and slots, so it is good only until the next `await`.
import { isExactBarcode, readSearch } from "../../core/materialSearch.js";
import { hasEveryWord } from "../../core/search.js";
import { FLAGS } from "./rowTable.js";
import { STATE_BITS } from "./standing.js";

const ANY_STORE = -1;
const UNKNOWN_STORE = -2;

/** The row that names a listed material: the one that the search found. */
export const leadOf = (rows, search) =>
    rows.find(row => isExactBarcode(row.text, search)) ??
    rows.find(row => hasEveryWord(row.text, search.words));

export class Selection {
    /** The slots of the material being visited: from one, up to another. */
    from = 0;
    to = 0;
    #store;
    #status;

    constructor(catalogue, { q, storeId, status }, view) {
        this.table = catalogue.table;
        this.index = catalogue.index;
        this.search = readSearch(q);
        this.#store =
            storeId === undefined
                ? ANY_STORE
                : (this.table.storeNumbers.get(storeId) ?? UNKNOWN_STORE);
        this.#status = STATE_BITS[status] ?? 0;
        this.standing = status ? catalogue.standingOf(view) : null;
    }

    get rows() {
        return this.table.rows.slice(this.from, this.to);
    }

    /** Moves to an entry that holds the words, and says whether the store lists it there. */
    moveTo(position) {
        const { spans, stores, flags } = this.table;
        let from = this.index.slots[position];
        let to = from + spans[from];
        if (this.#store !== ANY_STORE) {
            while (from < to && stores[from] !== this.#store) from += 1;
            if (from === to) return false;
            to = from + 1;
        }
        this.from = from;
        this.to = to;
        // A material with several names is listed under one of them.
        return (
            !(flags[from] & FLAGS.hasManyNames) ||
            leadOf(this.rows, this.search)?.text ===
                this.index.entries[position].text
        );
    }

    hasStatus() {
        return (
            this.#status === 0 ||
            (this.standing.statesIn(this.from, this.to) & this.#status) !== 0
        );
    }

    /** The positions whose barcode is the search. */
    exactPositions() {
        const { search, index } = this;
        if (search.barcodeLine === null) return [];
        return index
            .nearBarcode(search.barcodeLine)
            .filter(position =>
                isExactBarcode(index.entries[position].text, search),
            );
    }

    /** Visits what the search and the store list, in name order, until `visit` gives true. */
    walk(start, visit) {
        this.index.scan(
            this.search.words,
            start,
            position => this.moveTo(position) && visit(position),
        );
    }
}
