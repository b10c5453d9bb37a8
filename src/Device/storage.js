import { createAsyncStorage } from "@react-native-async-storage/async-storage";

/** SQLite on phones and IndexedDB in the browser. */
export const storage = createAsyncStorage("sales-portal");

/** A stored value, or null where it is missing or damaged. */
export const parseStored = text => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};

export const readJson = async key => parseStored(await storage.getItem(key));

export const writeJson = (key, value) =>
    storage.setItem(key, JSON.stringify(value));

export const keysUnder = async prefix =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

export const removeUnder = async prefix =>
    storage.removeMany(await keysUnder(prefix));

/** For what the app can do without when the disk is full or unreadable. */
export const ifPossible = work => work.catch(() => null);
