// One company's materials in memory. A sync replaces a material's rows and never edits
// them, so whoever holds some rows keeps the moment at which they took them.
import { LRUCache } from "lru-cache";
import { NameIndex } from "./nameIndex.js";
import { RowTable } from "./rowTable.js";
import { Standing, standingKeyOf } from "./standing.js";

// Folding can lengthen a name many times over, and a cursor has to carry it.
const LONGEST_SORT_TEXT = 600;
const STANDINGS = 6;

const BYTES = { catalogue: 8000, name: 200, character: 5, row: 340, lot: 110 };

const sortTextOf = text =>
    text.length > LONGEST_SORT_TEXT
        ? text.slice(0, LONGEST_SORT_TEXT).toWellFormed()
        : text;

const textsOf = rows => [...new Set(rows.map(row => row.text))];

const bytesOf = rows => {
    let bytes = 0;
    for (const row of rows) bytes += BYTES.row + row.lots.length * BYTES.lot;
    for (const text of textsOf(rows))
        bytes += BYTES.name + text.length * BYTES.character;
    return bytes;
};

const hasSameNames = (before, after) =>
    before.length === after.length &&
    after.every((row, at) => row.text === before[at].text);

export class Catalogue {
    /** An estimate of the memory that it takes. */
    bytes = BYTES.catalogue;
    table = new RowTable();
    index = new NameIndex();
    #slots = new Map();
    #standings = new LRUCache({ max: STANDINGS });

    /** `revision` is the company's revision that it holds. */
    constructor(revision) {
        this.revision = revision;
    }

    standingOf(view) {
        const key = standingKeyOf(view);
        if (!this.#standings.has(key))
            this.#standings.set(key, new Standing(this.table, view));
        return this.#standings.get(key);
    }

    /** Gives each material its new rows. One with no rows is removed. */
    replace(rowsById) {
        const { table } = this;
        const { capacity } = table;
        const standings = [...this.#standings.values()];
        const [added, droppedSlots] = [[], new Set()];
        for (const [id, rows] of rowsById) {
            let slot = this.#slots.get(id);
            const before = slot === undefined ? [] : table.rowsAt(slot);
            this.bytes += bytesOf(rows) - bytesOf(before);
            if (before.length > 0 && !hasSameNames(before, rows)) {
                table.release(slot);
                droppedSlots.add(slot);
                this.#slots.delete(id);
            }
            if (rows.length === 0) continue;
            if (!this.#slots.has(id)) {
                slot = table.take(rows.length);
                this.#slots.set(id, slot);
                for (const text of textsOf(rows))
                    added.push({ id, text, sortText: sortTextOf(text), slot });
            }
            table.write(slot, rows);
            for (const standing of standings)
                standing.forget(slot, rows.length);
        }
        if (table.capacity !== capacity) this.#standings.clear();
        if (added.length + droppedSlots.size > 0)
            this.index.update(added, droppedSlots);
    }
}
