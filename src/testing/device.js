// Importing this gives each test a phone on which the app has never run.
import { notifyManager } from "@tanstack/react-query";
import { act, cleanup } from "@testing-library/react-native";
import { beginSession, endSession } from "../Api/localSession";
import { storage } from "../Device/storage";
import i18n from "../Locales";
import { setCorrections } from "../stores/clock";
import { setOnline } from "../stores/connection";
import { fakeUser, NOW } from "./fake/base";
import { fakeApi } from "./fakeApi";

// Answers reach the screen from a timer, which React would report as outside the test.
notifyManager.setNotifyFunction(notify => act(() => void notify()));

export const credentialsOf = (role = "customer") => {
    if (fakeApi.state.user.role !== role) fakeApi.state.user = fakeUser(role);
    const { user } = fakeApi.state;
    return { user, token: `token-of-${user.id}` };
};

/** A session with no screen, for tests of Api/ and Offline/. */
export const startSession = role => beginSession(credentialsOf(role));

beforeEach(async () => {
    setCorrections([{ since: 0, offset: Date.parse(NOW) - Date.now() }]);
    setOnline(true);
    await i18n.changeLanguage("en");
});

afterEach(async () => {
    cleanup();
    jest.useRealTimers();
    await endSession();
    await storage.clear();
});
