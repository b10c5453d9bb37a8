// Which materials a search, a store and a status list, and with which of their rows.
import { isExactBarcode, readSearch } from "../../core/materialSearch.js";
import { hasEveryWord } from "../../core/search.js";

/** `tests` are the member's, from `stateTests`. */
export const createFilter = ({ q, storeId, status }, tests) => {
    const search = readSearch(q);
    const { words } = search;
    const isInStore = row => row.storeId === storeId;
    const isExact = row => isExactBarcode(row.text, search);
    const isMatch = row => hasEveryWord(row.text, words);

    return {
        search,
        isExact,

        /** A material's rows in the chosen stores, or null if the search misses them. */
        rowsOf: entry => {
            const { hasOneName } = entry;
            if (hasOneName && !isMatch(entry)) return null;
            if (storeId === undefined) {
                return hasOneName || entry.rows.some(isMatch)
                    ? entry.rows
                    : null;
            }
            const row = entry.rows.find(isInStore);
            return row && (hasOneName || isMatch(row)) ? [row] : null;
        },

        hasStatus: rows => status === undefined || rows.some(tests[status]),

        /** The row that names a listed material: the one that the search found. */
        leadOf: rows =>
            words.length === 0 || rows.length === 1
                ? rows[0]
                : (rows.find(isExact) ?? rows.find(isMatch)),
    };
};
