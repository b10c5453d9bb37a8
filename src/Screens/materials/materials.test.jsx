import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareCsv } from "../../Device/share";
import { fakeApi } from "../../testing/fakeApi";
import { renderApp } from "../../testing/render";

jest.mock("../../Device/share", () => ({ shareCsv: jest.fn() }));

const LIST = "GET /companies/:companyId/materials";
const EXPORT = "GET /companies/:companyId/material-export";
const NOTHING = { items: [], nextCursor: null };

const openList = async () => {
    await renderApp({ path: "/materials" });
    await screen.findByText("Rice 5 kg");
};
const search = text =>
    fireEvent.changeText(screen.getByLabelText("Name or barcode"), text);

describe("The materials list", () => {
    it("says that it is loading, and then that data appears after a sync", async () => {
        let answer;
        const held = new Promise(resolve => (answer = resolve));
        fakeApi.on(LIST, () => held);
        await renderApp({ path: "/materials" });
        await screen.findByText("Loading…");
        expect(screen.queryByText("No materials yet")).toBeNull();
        answer(NOTHING);
        await screen.findByText("No materials yet");
        expect(
            screen.getByText(/after the desktop program syncs/),
        ).toBeOnTheScreen();
    });

    it("shows a failure as one, and recovers on Retry", async () => {
        fakeApi.fail({ status: 500, code: "internal" }, LIST);
        await renderApp({ path: "/materials" });
        await screen.findByText("Couldn't load this");
        fakeApi.recover();
        fireEvent.press(screen.getByRole("button", { name: "Retry" }));
        expect(await screen.findByText("Rice 5 kg")).toBeOnTheScreen();
    });

    it("searches the stored materials when offline", async () => {
        await openList();
        fakeApi.goOffline();
        search("00123");
        await screen.findByText(/Only the 2 materials stored on this device/);
        expect(screen.getByText("Rice 5 kg")).toBeOnTheScreen();
        expect(screen.queryByText("Flour 10 kg")).toBeNull();
    });

    it("ranks by sale value while purchase prices are hidden", async () => {
        await renderApp({ path: "/materials?order=value-USD" });
        await screen.findAllByText("Purchase price");
        const sorts = [];
        fakeApi.on(LIST, ({ query }) => {
            sorts.push(query.sort);
            return NOTHING;
        });
        fireEvent.press(
            screen.getByRole("switch", { name: "Hide purchase prices" }),
        );
        search("rice");
        await waitFor(() => expect(sorts.at(-1)).toBe("saleValue"));
        expect(sorts).not.toContain("value");
    });

    it("says why a list could not be shared, and shares nothing", async () => {
        await openList();
        fakeApi.fail({ status: 500, code: "internal" }, EXPORT);
        fireEvent.press(
            screen.getByRole("button", { name: "Share the list as CSV" }),
        );
        expect(
            await screen.findByText("Couldn't share the list"),
        ).toBeOnTheScreen();
        expect(shareCsv).not.toHaveBeenCalled();
    });
});

describe("A material", () => {
    it("shows its lots, says that they do not add up, and how long it lasts", async () => {
        await renderApp({ path: "/materials/m1" });
        expect(await screen.findByText("10 days left")).toBeOnTheScreen();
        expect(
            screen.getByText(
                "The lots in Main add up to 3 bag, but its quantity is 4 bag.",
            ),
        ).toBeOnTheScreen();
        expect(screen.getByText("10 days")).toBeOnTheScreen();
    });

    it("says when it has gone", async () => {
        await renderApp({ path: "/materials/removed" });
        expect(
            await screen.findByText("This record no longer exists"),
        ).toBeOnTheScreen();
    });
});
