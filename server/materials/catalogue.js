// One company's materials in memory. A sync replaces a material's rows and never edits
// them, so whoever holds some rows keeps the moment at which they took them.
import { NameIndex } from "./nameIndex.js";

// Folding can lengthen a name many times over, and a cursor has to carry it.
const LONGEST_SORT_TEXT = 600;

const BYTES = { material: 330, row: 300, lot: 140, character: 4 };

export const sortTextOf = text =>
    text.length > LONGEST_SORT_TEXT
        ? text.slice(0, LONGEST_SORT_TEXT).toWellFormed()
        : text;

const textsOf = rows => [...new Set(rows.map(row => row.text))];

const bytesOf = rows =>
    rows.reduce(
        (bytes, row) => bytes + BYTES.row + row.lots.length * BYTES.lot,
        textsOf(rows).reduce(
            (bytes, text) =>
                bytes + BYTES.material + text.length * BYTES.character,
            0,
        ),
    );

export class Catalogue {
    /** The company's revision that it holds. */
    revision;
    /** An estimate of the memory that it takes. */
    bytes = 1000;
    /**
     * The first entry of each material. Stores may give a material different names or
     * barcodes. Each has an entry with all of its rows, and `next` leads to the others.
     */
    byId = new Map();
    index = new NameIndex();

    constructor(revision) {
        this.revision = revision;
    }

    #entriesOf(id) {
        const entries = [];
        for (let it = this.byId.get(id); it; it = it.next) entries.push(it);
        return entries;
    }

    /** Gives each material its new rows. One with no rows is removed. */
    replace(rowsById) {
        const [added, removed] = [[], []];
        for (const [id, rows] of rowsById) {
            const before = this.#entriesOf(id);
            const after = textsOf(rows).map(
                text =>
                    before.find(entry => entry.text === text) ?? {
                        id,
                        text,
                        sortText: sortTextOf(text),
                        rows,
                        next: null,
                        hasOneName: true,
                    },
            );
            this.bytes += bytesOf(rows) - bytesOf(before[0]?.rows ?? []);
            after.forEach((entry, place) => {
                entry.rows = rows;
                entry.next = after[place + 1] ?? null;
                entry.hasOneName = after.length === 1;
            });
            added.push(...after.filter(entry => !before.includes(entry)));
            removed.push(...before.filter(entry => !after.includes(entry)));
            if (after.length > 0) this.byId.set(id, after[0]);
            else this.byId.delete(id);
        }
        if (added.length + removed.length > 0)
            this.index.update(added, removed);
    }
}
