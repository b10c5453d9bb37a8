// Keeps each query under a key of its own, since Android cannot read back a large row.
import {
    ifPossible,
    keysUnder,
    parseStored,
    removeUnder,
    storage,
} from "../Device/storage";

const ALL_CACHES = "cache/";
/** Raise it when a reply changes shape: entries of other versions are dropped. */
const VERSION = 1;

export const CACHE_LIMITS = {
    entries: 200,
    entryLength: 400_000,
    totalLength: 4_000_000,
    pages: 4,
};

const isEntry = entry =>
    Array.isArray(entry?.queryKey) &&
    Number.isFinite(entry.updatedAt) &&
    typeof entry.data === "object" &&
    entry.data !== null;

const toEntry = ({ queryKey, state: { data, dataUpdatedAt } }) => ({
    queryKey,
    updatedAt: dataUpdatedAt,
    data: data.pageParams
        ? {
              pages: data.pages.slice(0, CACHE_LIMITS.pages),
              pageParams: data.pageParams.slice(0, CACHE_LIMITS.pages),
          }
        : data,
});

/** Sound entries, oldest first. Damaged ones, and other users' and versions', are removed. */
const readEntries = async prefix => {
    const keys = await keysUnder(ALL_CACHES);
    const texts = await storage.getMany(
        keys.filter(key => key.startsWith(prefix)),
    );
    const entries = Object.entries(texts)
        .map(([key, text]) => ({
            ...parseStored(text),
            key,
            length: text?.length,
        }))
        .filter(isEntry);
    const sound = new Set(entries.map(entry => entry.key));
    ifPossible(storage.removeMany(keys.filter(key => !sound.has(key))));
    return entries.sort((a, b) => a.updatedAt - b.updatedAt);
};

export const wipeStoredCaches = () => ifPossible(removeUnder(ALL_CACHES));

/**
 * Loads a user's stored queries into the client and stores its answers from then on.
 * Gives `forget(isUnwanted)`, which drops entries by query key, and `close()`.
 */
export const openStoredCache = async (queryClient, userId) => {
    const prefix = `${ALL_CACHES}${VERSION}/${userId}/`;
    // In the order of writing, so the first is the one to give up.
    const index = new Map();

    const remove = key => {
        index.delete(key);
        ifPossible(storage.removeItem(key));
    };

    const isOverLimit = () =>
        index.size > CACHE_LIMITS.entries ||
        [...index.values()].reduce((total, { length }) => total + length, 0) >
            CACHE_LIMITS.totalLength;

    const save = query => {
        const key = prefix + query.queryHash;
        const text = JSON.stringify(toEntry(query));
        if (text.length > CACHE_LIMITS.entryLength) return remove(key);
        index.delete(key);
        index.set(key, { queryKey: query.queryKey, length: text.length });
        while (isOverLimit()) remove(index.keys().next().value);
        ifPossible(storage.setItem(key, text));
    };

    const entries = await readEntries(prefix).catch(async () => {
        await wipeStoredCaches();
        return [];
    });
    for (const { key, length, queryKey, data, updatedAt } of entries) {
        index.set(key, { queryKey, length });
        queryClient.setQueryData(queryKey, data, { updatedAt });
    }
    // However recent, a stored answer may predate a sync.
    queryClient.invalidateQueries({ refetchType: "none" });

    const close = queryClient.getQueryCache().subscribe(({ action, query }) => {
        if (action?.type === "success" && query.meta?.persist) save(query);
    });

    const forget = isUnwanted =>
        [...index]
            .filter(([, { queryKey }]) => isUnwanted(queryKey))
            .forEach(([key]) => remove(key));

    return { forget, close };
};
