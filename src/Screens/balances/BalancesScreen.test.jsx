import { fireEvent, screen, within } from "@testing-library/react-native";
import { fakeApi } from "../../testing/fakeApi";
import { renderApp } from "../../testing/render";

const PARTIES = "GET /companies/:companyId/parties";

test("says who owes whom in each currency, and a dash for an unknown balance", async () => {
    await renderApp({ path: "/balances" });

    const [first, second] = await screen.findAllByTestId("party");
    expect(first).toHaveTextContent(
        /Last payment 5 Mar 2026.*Owes you500.00 USDYou owe20 IQD/,
    );
    expect(second).toHaveTextContent(/Settled0.00 USDNo IQD balance sent–/);
    expect(
        await screen.findByText(
            "Leaves out 1 account with no IQD balance sent.",
        ),
    ).toBeVisible();
});

test("shows that it is loading, and then that nothing has synced", async () => {
    fakeApi.on(PARTIES, () => ({ items: [], nextCursor: null }));
    await renderApp({ path: "/balances?segment=suppliers" });

    await screen.findByText("No suppliers yet");
    fakeApi.delay(100);
    fireEvent.press(screen.getByRole("radio", { name: /To pay/ }));
    expect(screen.getByText("Loading…")).toBeVisible();
    expect(await screen.findByText("Nothing matches")).toBeVisible();
});

test("a failed list is not an empty one, and can be tried again", async () => {
    fakeApi.fail({ status: 422, code: "invalid_input" }, PARTIES);
    await renderApp({ path: "/balances" });
    await screen.findByText("Couldn't load this");

    fakeApi.recover();
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(await screen.findByText("Riverside Market")).toBeVisible();
});

test("a search offline covers the stored parties, and shows no totals for them", async () => {
    await renderApp({ path: "/balances" });
    await screen.findByTestId("party-totals");

    fakeApi.goOffline();
    fireEvent.changeText(screen.getByLabelText("Search clients"), "الامل");

    await screen.findByText(/^Offline – showing data from/);
    expect(screen.getByTestId("party")).toHaveTextContent(/أسواق الأمل/);
    expect(screen.queryByTestId("party-totals")).toBeNull();
});

test("the summary words each net position, and a bucket opens its parties", async () => {
    await renderApp({ path: "/balances?segment=summary" });

    await screen.findByText("Net: 200.00 USD in your favour");
    expect(screen.getByText("Net: 20 IQD against you")).toBeVisible();
    const readout = within(await screen.findByTestId("cash-flow-readout"));
    expect(readout.getByText("+70.00 USD")).toBeVisible();

    fireEvent.press(await screen.findByTestId("receivable-upTo30"));
    expect(await screen.findByText("100.00 USD")).toBeVisible();
});
