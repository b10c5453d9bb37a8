import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { refreshNotifications } from "../../Api/notifications";
import { fakeAlert } from "../../testing/fake/alerts";
import { fakeApi } from "../../testing/fakeApi";
import { renderApp } from "../../testing/render";

const GROUPS = "GET /notification-groups";
const open = options => renderApp({ path: "/alerts", ...options });
const badge = number => screen.findByLabelText(`Alerts, ${number} new`);

const oneOfEach = () => [
    fakeAlert(1, "low_stock"),
    fakeAlert(2, "expiry"),
    fakeAlert(3, "balance_change"),
];

test("shows that it is loading, then explains an empty list", async () => {
    let answer;
    const reply = new Promise(resolve => (answer = resolve));
    fakeApi.on(GROUPS, () => reply);
    await open();
    await screen.findByLabelText("Alert settings");
    expect(screen.getByText("Loading…")).toBeOnTheScreen();

    answer({ items: [], nextCursor: null, unread: [] });
    expect(
        await screen.findByText(/after the desktop program syncs/),
    ).toBeOnTheScreen();
});

test("shows a failure as one, and recovers on Retry", async () => {
    fakeApi.state.alerts = oneOfEach();
    fakeApi.fail({ status: 500 }, GROUPS);
    await open();
    const retry = await screen.findByText("Retry");

    fakeApi.recover();
    fireEvent.press(retry);
    expect(await screen.findByText("Rice 5 kg")).toBeOnTheScreen();
});

test("says what matters in each kind of alert without a tap", async () => {
    fakeApi.state.alerts = oneOfEach();
    await open();
    for (const line of [
        "4 bag left in Main, threshold 5",
        "Expires in 10 days (20 Mar 2026): 12 in Main, lot L7",
        "Now owes you 650.00 USD",
        "Before: owes you 500.00, difference +150.00",
    ]) {
        expect(await screen.findByText(line)).toBeOnTheScreen();
    }
});

test("counts a folded group once, and neither resolved alerts nor a lost company's", async () => {
    fakeApi.state.alerts = [
        ...Array.from({ length: 214 }, (_, index) =>
            fakeAlert(index + 1, "low_stock"),
        ),
        fakeAlert(300, "expiry", { resolved: true }),
        fakeAlert(301, "balance_change"),
        fakeAlert(302, "expiry", { companyId: "lost" }),
    ];
    await open();

    expect(await screen.findByText("214 materials are low")).toBeOnTheScreen();
    expect(await badge(2)).toBeOnTheScreen();
    expect(screen.getAllByText("Yoghurt")).toHaveLength(1);
});

test("filters and marks read offline, and sends only what was seen once back", async () => {
    fakeApi.state.alerts = oneOfEach();
    await open();
    await badge(3);
    fakeApi.goOffline();
    await act(refreshNotifications);
    expect(
        await screen.findByText(/^Offline – showing data from/),
    ).toBeOnTheScreen();

    fireEvent.press(screen.getByRole("radio", { name: /^Expiry/ }));
    await waitFor(() => expect(screen.queryByText("Rice 5 kg")).toBeNull());
    fireEvent.press(screen.getByText("Mark all read"));
    await badge(2);

    fakeApi.state.alerts.push(fakeAlert(4, "expiry"));
    fakeApi.recover();
    await act(refreshNotifications);
    await waitFor(() =>
        expect(fakeApi.state.alerts.map(alert => alert.read)).toEqual([
            false,
            true,
            false,
            false,
        ]),
    );
    expect(await badge(3)).toBeOnTheScreen();
});

test("words alerts in Arabic", async () => {
    fakeApi.state.alerts = oneOfEach();
    await open({ language: "ar" });
    expect(
        await screen.findByText(/^تنتهي الصلاحية بعد 10 أيام/),
    ).toBeOnTheScreen();
});
