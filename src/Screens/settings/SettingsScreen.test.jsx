import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Keychain from "react-native-keychain";
import RNRestart from "react-native-restart";
import { wipeFiles } from "../../Device/files";
import { readJson, storage } from "../../Device/storage";
import { userStorage } from "../../Offline/userStorage";
import { currentUser } from "../../stores/session";
import { fakeApi } from "../../testing/fakeApi";
import { renderPart } from "../../testing/render";
import SettingsScreen from "./SettingsScreen";

jest.mock("../../Device/files");

const press = name =>
    fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
const calls = () =>
    fakeApi.requests.map(({ method, path }) => `${method} ${path}`);

const openSettings = async props => {
    await renderPart(
        <SettingsScreen unsentCount={0} signOutSteps={[]} {...props} />,
    );
    await userStorage().set("outbox", ["ticket"]);
};

const confirm = name => {
    press(name);
    press(name);
};

const expectNothingLeft = async () => {
    await waitFor(() => expect(wipeFiles).toHaveBeenCalledWith("customer-1"));
    expect(currentUser()).toBeNull();
    expect(await storage.getAllKeys()).toEqual([]);
    expect(
        await Keychain.getGenericPassword({ service: "sales-portal.session" }),
    ).toBe(false);
};

beforeEach(jest.clearAllMocks);

test("sign-out runs each area's last step, revokes the token and wipes the device", async () => {
    const seen = [];
    const failing = () => Promise.reject(new Error("No network"));
    await openSettings({
        signOutSteps: [failing, async () => seen.push(calls())],
    });

    confirm(/Sign out/);

    await expectNothingLeft();
    expect(seen).toEqual([[]]);
    expect(calls()).toEqual(["POST /auth/sign-out"]);
});

test("sign-out works offline", async () => {
    await openSettings();
    fakeApi.goOffline();

    confirm(/Sign out/);

    await expectNothingLeft();
});

test("warns of unsent tickets, and keeps them on Cancel", async () => {
    await openSettings({ unsentCount: 2 });

    press(/Sign out/);
    expect(
        screen.getByText(/2 support messages haven't been sent/),
    ).toBeOnTheScreen();
    press("Cancel");

    expect(await userStorage().get("outbox")).toEqual(["ticket"]);
});

test("deletes the account only once confirmed", async () => {
    await openSettings();

    press(/Delete account/);
    expect(calls()).toEqual([]);
    press(/Delete account/);

    await expectNothingLeft();
    expect(calls()).toEqual(["DELETE /me"]);
});

test("a deletion that did not reach the server says so and removes nothing", async () => {
    await openSettings();
    fakeApi.goOffline();

    confirm(/Delete account/);

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(await userStorage().get("outbox")).toEqual(["ticket"]);
});

test("asks before the restart that Arabic needs, and stores the choice first", async () => {
    await openSettings();

    press(/Language/);
    fireEvent.press(screen.getByRole("radio", { name: "العربية" }));
    expect(RNRestart.restart).not.toHaveBeenCalled();
    press("Restart");

    await waitFor(() => expect(RNRestart.restart).toHaveBeenCalledTimes(1));
    expect(await readJson("device/language")).toBe("ar");
});
