import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import MaterialAlertControls from "../../Components/MaterialAlertControls";
import WatchToggle from "../../Components/WatchToggle";
import { fakeApi } from "../../testing/fakeApi";
import { renderPart } from "../../testing/render";
import AlertSettingsScreen from "./AlertSettingsScreen";

// The forms validate asynchronously.
const type = async (label, text) => {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
};
const press = async text => {
    const control = await screen.findByText(text);
    await act(async () => fireEvent.press(control));
};
const writes = () => fakeApi.requests.filter(({ method }) => method !== "GET");

test.each([
    ["Low-stock threshold", "100001", "0 to 100,000"],
    ["Low-stock threshold", "", "0 to 100,000"],
    ["Low-stock threshold", "2.5", "0 to 100,000"],
    ["Expiry warning days", "0", "1 to 365"],
    ["Expiry warning days", "366", "1 to 365"],
])("%s refuses %p beside the field", async (label, text, range) => {
    await renderPart(<AlertSettingsScreen />);
    await type(label, text);
    await press("Save");

    expect(
        await screen.findByText(`Enter a whole number from ${range}.`),
    ).toBeOnTheScreen();
    expect(writes()).toEqual([]);
});

test("says why it cannot save offline, and keeps what was typed in Arabic digits", async () => {
    await renderPart(<AlertSettingsScreen />);
    await type("Low-stock threshold", "١٢");
    fakeApi.goOffline();
    await press("Save");
    await screen.findByText(/this change needs a connection/);

    fakeApi.recover();
    await press("Save");
    await screen.findByText(/^Saved/);
    expect(fakeApi.state.alertSettings).toEqual({
        lowStock: 12,
        expiryDays: 30,
        dailyReminders: true,
    });
});

test("offers no form for settings that could not be loaded", async () => {
    fakeApi.fail({ status: 500 }, "GET /companies/:companyId/alert-settings");
    await renderPart(<AlertSettingsScreen />);

    expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByText("Save")).toBeNull();
});

test("the watch toggle falls back when the change fails", async () => {
    await renderPart(<WatchToggle partyId="p1" />);
    await waitFor(() => expect(screen.getByRole("switch")).toBeEnabled());
    fakeApi.fail(
        { status: 422, code: "premium_only" },
        "PUT /companies/:companyId/watches/:partyId",
    );
    fireEvent.press(screen.getByRole("switch"));

    expect(await screen.findByText("Premium accounts only")).toBeOnTheScreen();
    expect(screen.getByRole("switch")).not.toBeChecked();
});

test("a company that is not premium has no watch toggle", async () => {
    fakeApi.state.companies[0].isPremium = false;
    await renderPart(<WatchToggle partyId="p1" />);
    expect(screen.queryByRole("switch")).toBeNull();
});

test("a minimum is refused, set, and removed by leaving it blank", async () => {
    await renderPart(<MaterialAlertControls materialId="m1" />);
    await press("My minimum");
    await type("Low at or below", "1,5");
    await press("Save");
    await screen.findByText(/^Enter zero or more/);
    await type("Low at or below", "٢٫٥");
    await press("Save");
    await press("Low at 2.5 or less");
    await type("Low at or below", " ");
    await press("Save");
    await screen.findByText(/^Not set/);

    expect(writes().map(({ body }) => body)).toEqual([
        { minimum: "2.5" },
        { minimum: null },
    ]);
});
