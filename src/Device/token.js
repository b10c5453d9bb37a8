import * as Keychain from "react-native-keychain";
import { readJson, storage, writeJson } from "./storage";

const ENTRY = { service: "sales-portal.session" };
const USER_KEY = "session/user";

/** The token and its user, or null. */
export const readCredentials = async () => {
    const [entry, user] = await Promise.all([
        Keychain.getGenericPassword(ENTRY),
        readJson(USER_KEY),
    ]);
    // The iOS keychain outlives an uninstall, so a token alone is not a session.
    return entry && user ? { token: entry.password, user } : null;
};

export const saveCredentials = async ({ token, user }) => {
    await Keychain.setGenericPassword("session", token, {
        ...ENTRY,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await writeJson(USER_KEY, user);
};

export const removeCredentials = () =>
    Promise.all([
        Keychain.resetGenericPassword(ENTRY),
        storage.removeItem(USER_KEY),
    ]);
