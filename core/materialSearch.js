// How a typed search meets a material, on the server and in the app's offline search.
import { fold, searchWords } from "./search.js";

/** The folded name, then the barcode on a line of its own. It is also the order by name. */
export const searchTextOf = ({ name, barcode }) =>
    [fold(name).trim(), searchWords(barcode ?? "").join(" ")].join("\n");

/** The end of a search text that holds its barcode. */
export const barcodeLineOf = text => text.slice(text.lastIndexOf("\n"));

/** A search's words, and the line that a text ends in if the search is its barcode. */
export const readSearch = (query = "") => {
    const words = searchWords(query);
    return { words, barcodeLine: words.length ? `\n${words.join(" ")}` : null };
};

export const isExactBarcode = (text, { barcodeLine }) =>
    barcodeLine !== null && text.endsWith(barcodeLine);
