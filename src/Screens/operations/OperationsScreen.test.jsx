import { screen } from "@testing-library/react-native";
import { fakeApi } from "../../testing/fakeApi";
import { renderApp } from "../../testing/render";

const LIST = "GET /companies/:companyId/operations";

test("says by how much a sent summary differs from the operations", async () => {
    await renderApp({ path: "/operations?type=sale" });
    expect(
        await screen.findByText(/1,000\.00 USD.*985\.00 USD.* more than/),
    ).toBeTruthy();
});

test.each([
    ["type=payment", "No operations"],
    ["type=payment&from=2001-01-01&to=2001-01-31", "No data yet"],
])(
    "tells an empty list from days that no sync covers: %s",
    async (query, title) => {
        await renderApp({ path: `/operations?${query}` });
        expect(await screen.findByText(title)).toBeTruthy();
    },
);

test("a failure does not look like an empty list", async () => {
    fakeApi.fail({ status: 500, code: "internal" }, LIST);
    await renderApp({ path: "/operations" });
    expect(await screen.findByText("Couldn't load this")).toBeTruthy();
});

test("an operation that has gone says so", async () => {
    await renderApp({ path: "/operations/removed" });
    expect(
        await screen.findByText("This record no longer exists"),
    ).toBeTruthy();
});
