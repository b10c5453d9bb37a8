import {
    keysUnder,
    readJson,
    removeUnder,
    storage,
    writeJson,
} from "../Device/storage";
import { currentUser } from "../stores/session";

/** One user's own values. They outlast an expired session and go at sign-out. */
export const userStorage = (userId = currentUser().id) => {
    const base = `user/${userId}/`;
    return {
        get: key => readJson(base + key),
        set: (key, value) => writeJson(base + key, value),
        remove: key => storage.removeItem(base + key),
        keys: async (prefix = "") =>
            (await keysUnder(base + prefix)).map(key => key.slice(base.length)),
        clear: () => removeUnder(base),
    };
};
