import { wipeFiles } from "../Device/files";
import { resetAddress } from "../Device/page";
import { ifPossible } from "../Device/storage";
import i18n from "../Locales";
import { userStorage } from "../Offline/userStorage";
import { currentUser } from "../stores/session";
import { api } from "./client";
import { beginSession, endSession } from "./localSession";

// Signing out must not wait long for a server that is out of reach.
const FAREWELL_TIME = 3_000;

export const requestCode = contact =>
    api.post("/auth/code", { contact, language: i18n.language });

export const signIn = async ({ contact, code }) =>
    beginSession(await api.post("/auth/verify", { contact, code }));

const briefly = work =>
    new Promise(resolve => {
        const timer = setTimeout(resolve, FAREWELL_TIME);
        ifPossible(work).then(() => resolve(clearTimeout(timer)));
    });

const runAll = steps => Promise.allSettled(steps.map(async step => step()));

const wipeDevice = async user => {
    await endSession();
    resetAddress();
    await Promise.allSettled([
        userStorage(user.id).clear(),
        wipeFiles(user.id),
    ]);
};

/** `lastSteps` run while the token still works. */
export const signOut = async lastSteps => {
    const user = currentUser();
    await briefly(runAll(lastSteps).then(() => api.post("/auth/sign-out")));
    await wipeDevice(user);
};

export const deleteAccount = async lastSteps => {
    const user = currentUser();
    await api.delete("/me");
    await briefly(runAll(lastSteps));
    await wipeDevice(user);
};
