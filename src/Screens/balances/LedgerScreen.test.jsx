import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { sharePdf, shareText } from "../../Device/share";
import { fakeMovement } from "../../testing/fake/balances";
import { fakeApi } from "../../testing/fakeApi";
import { renderApp } from "../../testing/render";

jest.mock("../../Device/share");

const LEDGER = "GET /companies/:companyId/parties/:partyId/ledger";
const press = async name =>
    fireEvent.press(await screen.findByRole("button", { name }));

test("runs from what is brought forward to the synced balance", async () => {
    await renderApp({ path: "/ledger/p1" });

    const [receipt, sale] = await screen.findAllByTestId("movement");
    expect(receipt).toHaveTextContent(/Receipt · O2.*-30.00.*Owes you500.00/);
    expect(sale).toHaveTextContent(/Sale · O1.*\+100.00.*Owes you530.00/);
    expect(screen.getByTestId("ledger-start")).toHaveTextContent(
        /Brought forward.*430.00 USD/,
    );
});

test("pages of two different syncs are never shown as one ledger", async () => {
    const page = (opening, row, nextCursor) => ({
        currency: "USD",
        opening,
        closing: "500",
        broughtForward: opening,
        items: [fakeMovement(...row)],
        nextCursor,
    });
    let isSynced = false;
    fakeApi.on(LEDGER, ({ query }) => {
        isSynced ||= Boolean(query.cursor);
        if (query.cursor)
            return page("0", ["a", "sale", "2026-03-01", "450", "450"], null);
        return page(
            "0",
            ["b", "sale", "2026-03-02", isSynced ? "50" : "100", "500"],
            "next",
        );
    });
    await renderApp({ path: "/ledger/p1" });

    await screen.findByText("+450.00");
    expect(screen.getByText("+50.00")).toBeVisible();
    expect(screen.queryByText("+100.00")).toBeNull();
});

test("says so when the party has gone", async () => {
    await renderApp({ path: "/ledger/nobody" });
    expect(
        await screen.findByText("This record no longer exists"),
    ).toBeVisible();
});

test("a reminder names what is owed and what is in credit, each in its currency", async () => {
    await renderApp({ path: "/ledger/p1" });
    await press("Remind");

    await waitFor(() =>
        expect(shareText).toHaveBeenCalledWith(
            expect.stringMatching(
                /^Hello Riverside Market,\n.*500.00 USD outstanding.\n.*20 IQD in credit/,
            ),
        ),
    );
});

test("a supplier whom the company owes has no reminder, and no call without a number", async () => {
    await renderApp({ path: "/ledger/p3" });

    await screen.findByRole("button", { name: "Statement" });
    expect(screen.queryByRole("button", { name: /Remind|Call/ })).toBeNull();
});

test("a statement is not made from stored rows while offline", async () => {
    await renderApp({ path: "/ledger/p1" });
    await screen.findAllByTestId("movement");
    fakeApi.goOffline();
    await press("Statement");
    await press("Share or print as PDF");

    await screen.findByText(/connection/i);
    expect(sharePdf).not.toHaveBeenCalled();

    fakeApi.recover();
    await press("Share or print as PDF");
    await waitFor(() => expect(sharePdf).toHaveBeenCalledTimes(1));
    expect(sharePdf.mock.calls[0][0].html).toContain(
        "Riverside Market owes Tigris Trading 500.00\u00A0USD",
    );
});
