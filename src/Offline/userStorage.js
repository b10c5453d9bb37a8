import {
    keysUnder,
    readJson,
    removeUnder,
    storage,
    writeJson,
} from "../Device/storage";
import { currentUser } from "../stores/session";

const ALL_USERS = "user/";

/** One user's own values. They outlast an expired session and go at sign-out. */
export const userStorage = (userId = currentUser().id) => {
    const base = `${ALL_USERS}${userId}/`;
    return {
        get: key => readJson(base + key),
        set: (key, value) => writeJson(base + key, value),
        remove: key => storage.removeItem(base + key),
        keys: async (prefix = "") =>
            (await keysUnder(base + prefix)).map(key => key.slice(base.length)),
        clear: () => removeUnder(base),
    };
};

/** Whether any user has something stored, such as tickets that wait for their return. */
export const hasStoredUsers = async () =>
    (await keysUnder(ALL_USERS)).length > 0;
