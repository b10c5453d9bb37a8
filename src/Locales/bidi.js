const RTL_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Lets a name or number take its own direction without disturbing the words around it. */
export const isolate = (text, direction) =>
    direction === "rtl" || RTL_LETTER.test(text) ? `\u2068${text}\u2069` : text;

/** Keeps a figure and its sign in order in a right-to-left line. */
export const leftToRight = (text, direction) =>
    direction === "rtl" ? `\u2066${text}\u2069` : text;
