// The half of a session that lives on the device.
import { setUser } from "../Device/crashReports";
import { ifPossible, readJson, storage, writeJson } from "../Device/storage";
import {
    readCredentials,
    removeCredentials,
    saveCredentials,
} from "../Device/token";
import { openStoredCache, wipeStoredCaches } from "../Offline/storedCache";
import { useCompanyChoice } from "../stores/company";
import { useSession } from "../stores/session";
import { companyOfKey, queryClient } from "./queryClient";
import { forgetReplies } from "./replies";

const COMPANY_KEY = "session/company";

let storedCache = null;

const enter = async ({ user, token }) => {
    storedCache = await openStoredCache(queryClient, user.id);
    setUser(user.id);
    useSession.setState({ user, token, hasExpired: false });
};

const eraseSession = () =>
    Promise.all([
        ifPossible(removeCredentials()),
        ifPossible(storage.removeItem(COMPANY_KEY)),
        wipeStoredCaches(),
    ]);

export const restoreSession = async () => {
    const [credentials, companyId] = await Promise.all(
        [readCredentials(), readJson(COMPANY_KEY)].map(ifPossible),
    );
    if (!credentials?.user?.id) return;
    useCompanyChoice.setState({ companyId });
    await enter(credentials);
};

export const beginSession = async credentials => {
    await eraseSession();
    await ifPossible(saveCredentials(credentials));
    await enter(credentials);
};

/** Forgets the token and every figure. The user's own storage, and so the outbox, stays. */
export const endSession = ({ hasExpired = false } = {}) => {
    storedCache?.close();
    storedCache = null;
    useSession.setState({ user: null, token: null, hasExpired });
    useCompanyChoice.setState({ companyId: null });
    queryClient.clear();
    forgetReplies();
    setUser(null);
    return eraseSession();
};

export const rememberCompany = companyId => {
    useCompanyChoice.setState({ companyId });
    ifPossible(writeJson(COMPANY_KEY, companyId));
};

/** Drops whatever is cached of any company but these. */
export const keepOnlyCompanies = ids => {
    const isLost = queryKey => {
        const id = companyOfKey(queryKey);
        return id !== null && !ids.includes(id);
    };
    queryClient.removeQueries({ predicate: query => isLost(query.queryKey) });
    storedCache?.forget(isLost);
};
