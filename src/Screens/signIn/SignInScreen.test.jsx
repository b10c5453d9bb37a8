import { fireEvent, screen } from "@testing-library/react-native";
import * as Keychain from "react-native-keychain";
import { SIGN_IN_CODE } from "../../testing/fake/base";
import { fakeApi } from "../../testing/fakeApi";
import { renderApp } from "../../testing/render";

const type = (label, text) =>
    fireEvent.changeText(screen.getByLabelText(label), text);
const press = name => fireEvent.press(screen.getByRole("button", { name }));

const askForCode = async (contact = "owner@example.com") => {
    await renderApp({ signedIn: false });
    type("E-mail or phone", contact);
    press("Send code");
};

const enterCode = async code => {
    fireEvent.changeText(await screen.findByLabelText("Code"), code);
    press("Sign in");
};

test("signs in with a code and keeps the token in the keychain", async () => {
    await askForCode(" Owner@Example.com ");
    await enterCode(SIGN_IN_CODE);

    expect(await screen.findByText("Tigris Trading")).toBeOnTheScreen();
    expect(fakeApi.requests[0].body).toEqual({
        contact: "owner@example.com",
        language: "en",
    });
    expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
        "session",
        "token-of-customer-1",
        expect.anything(),
    );
});

test("takes a phone number and a code in Arabic digits", async () => {
    await askForCode("+٩٦٤ ٧٧٠ ١٢٣ ٤٥٦٧");
    await enterCode("١٢٣ ٤٥٦");

    await screen.findByText("Tigris Trading");
    expect(fakeApi.requests[1].body).toEqual({
        contact: "+9647701234567",
        code: "123456",
    });
});

test("refuses what is no contact without asking the server", async () => {
    await askForCode("owner");

    expect(await screen.findByRole("alert")).toHaveTextContent(
        /Enter an e-mail address/,
    );
    expect(fakeApi.requests).toEqual([]);
});

test("shows a wrong code beside the field and keeps what was typed", async () => {
    await askForCode();
    await enterCode("000000");

    expect(await screen.findByRole("alert")).toHaveTextContent(
        /wrong or has expired/,
    );
    expect(screen.getByLabelText("Code")).toHaveDisplayValue("000000");
});

test("says so when the server cannot be reached", async () => {
    fakeApi.goOffline();
    await askForCode();

    expect(await screen.findByRole("alert")).toHaveTextContent(
        /Can't reach the server/,
    );
});

test("returns to sign-in with a reason when the session has expired", async () => {
    fakeApi.expireSession();
    await renderApp();

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
