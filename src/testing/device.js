// Importing this gives each test a phone on which the app has never run.
import { cleanup } from "@testing-library/react-native";
import { beginSession, endSession } from "../Api/localSession";
import { storage } from "../Device/storage";
import i18n from "../Locales";
import { setOffset } from "../stores/clock";
import { setOnline } from "../stores/connection";
import { fakeUser, NOW } from "./fake/base";
import { fakeApi } from "./fakeApi";

export const credentialsOf = (role = "customer") => {
    if (fakeApi.state.user.role !== role) fakeApi.state.user = fakeUser(role);
    const { user } = fakeApi.state;
    return { user, token: `token-of-${user.id}` };
};

/** A session with no screen, for tests of Api/ and Offline/. */
export const startSession = role => beginSession(credentialsOf(role));

beforeEach(async () => {
    setOffset(Date.parse(NOW) - Date.now());
    setOnline(true);
    await i18n.changeLanguage("en");
});

afterEach(async () => {
    cleanup();
    jest.useRealTimers();
    await endSession();
    await storage.clear();
});
