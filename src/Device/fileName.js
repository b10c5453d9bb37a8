// Separators, what Windows and URLs reserve, controls, and the marks that
// reorder text, with which a name could disguise its extension.
const UNSAFE = /[\\/:*?"<>|#%\p{Cc}\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;
// A file system allows 255 bytes, and a character takes up to four.
const MAX_CHARACTERS = 60;

/** A file name that every system accepts, made from any text. */
export const fileName = (text, extension) => {
    const words = text
        .replace(UNSAFE, " ")
        .replace(/\s+/g, " ")
        .replace(/^[. ]+/, "");
    const stem = [...words].slice(0, MAX_CHARACTERS).join("").trim();
    return `${stem || "document"}.${extension}`;
};
