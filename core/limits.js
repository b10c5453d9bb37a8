// Limits of the HTTP interface that the server enforces and its clients keep to.
export const MAX_PAGE_SIZE = 200;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_SYNC_BYTES = 32 * 1024 * 1024;
/** Stores, summaries, parties, materials, operations and deletions; not lines or lots. */
export const MAX_SYNC_ROWS = 100_000;
export const SIGN_IN_CODE_LENGTH = 6;
