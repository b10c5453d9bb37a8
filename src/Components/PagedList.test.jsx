import { act, fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { refreshCompany, useCompanyList } from "../Api/queries";
import { noteServerTime } from "../stores/clock";
import { refusal } from "../testing/fake/refusal";
import { fakeApi } from "../testing/fakeApi";
import { renderPart } from "../testing/render";
import PagedList from "./PagedList";

const ROUTE = "GET /companies/:companyId/things";

const Things = () => (
    <PagedList
        list={useCompanyList("/things")}
        header={<Text>Filters</Text>}
        renderItem={({ item }) => <Text>{`Thing ${item.id}`}</Text>}
    />
);

const page = (ids, nextCursor = null) => ({
    items: ids.map(id => ({ id })),
    nextCursor,
});
const shownThings = () =>
    screen.queryAllByText(/^Thing/).map(text => text.props.children);
const retry = () =>
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));

const showThings = async () => {
    fakeApi.on(ROUTE, () => page([1]));
    await renderPart(<Things />);
    await screen.findByText("Thing 1");
};

test("loads the next page, and shows a row that both pages hold once", async () => {
    fakeApi.on(ROUTE, ({ query }) =>
        query.cursor ? page([2, 3]) : page([1, 2], "next"),
    );
    await renderPart(<Things />);

    await screen.findByText("Thing 3");
    expect(shownThings()).toEqual(["Thing 1", "Thing 2", "Thing 3"]);
});

test("says that a list is cut short, and goes on after a retry", async () => {
    fakeApi.on(ROUTE, ({ query }) => {
        if (query.cursor) throw refusal(500, "internal");
        return page([1], "next");
    });
    await renderPart(<Things />);
    await screen.findByText("Couldn't load the rest of the list.");

    fakeApi.on(ROUTE, () => page([2]));
    retry();

    await screen.findByText("Thing 2");
    expect(shownThings()).toEqual(["Thing 1", "Thing 2"]);
});

test("still offers the rest after a refresh has cleared the failure", async () => {
    let isBroken = true;
    fakeApi.on(ROUTE, ({ query }) => {
        if (query.cursor && isBroken) throw refusal(500, "internal");
        return query.cursor ? page([2]) : page([1], "next");
    });
    await renderPart(<Things />);
    await screen.findByText("Couldn't load the rest of the list.");

    isBroken = false;
    await act(() => refreshCompany("c1"));
    fireEvent.press(await screen.findByRole("button", { name: "Show more" }));

    expect(await screen.findByText("Thing 2")).toBeOnTheScreen();
});

test("tells loading from empty, and keeps its header in both", async () => {
    let answer;
    fakeApi.on(ROUTE, () => new Promise(resolve => (answer = resolve)));
    await renderPart(<Things />);
    expect(screen.getByText("Loading…")).toBeOnTheScreen();
    const header = screen.getByText("Filters");

    await act(async () => answer(page([])));

    expect(
        await screen.findByText(/after the desktop program syncs/),
    ).toBeOnTheScreen();
    expect(screen.getByText("Filters")).toBe(header);
});

test("shows a failure as a failure, with its reason and a retry", async () => {
    fakeApi.on(ROUTE, () => page([1]));
    fakeApi.fail({ status: 503, code: "unavailable" });
    await renderPart(<Things />);
    await screen.findByText(/The server is busy/);

    fakeApi.recover();
    retry();

    expect(await screen.findByText("Thing 1")).toBeOnTheScreen();
});

test("says that a list was never fetched, not that it is empty", async () => {
    fakeApi.goOffline();
    await renderPart(<Things />);

    expect(await screen.findByText("Not available offline")).toBeOnTheScreen();
    expect(screen.queryByText(/showing data/)).toBeNull();
});

test.each([
    ["Offline", fakeApi.goOffline],
    ["Couldn't refresh", fakeApi.fail],
])(
    "keeps its rows under '%s' and the time they were fetched",
    async (label, breakServer) => {
        await showThings();
        breakServer();
        fakeApi.state.now = "2026-03-10T14:00:00Z";
        await act(async () => noteServerTime(Date.parse(fakeApi.state.now)));

        await act(() => refreshCompany("c1"));

        expect(
            await screen.findByText(
                `${label} – showing data from 10 Mar 2026, 15:00`,
            ),
        ).toBeOnTheScreen();
        expect(shownThings()).toEqual(["Thing 1"]);
    },
);

test("takes down the rows of a record that has gone", async () => {
    await showThings();
    fakeApi.fail({ status: 410, code: "gone" });

    await act(() => refreshCompany("c1"));

    expect(
        await screen.findByText("This record no longer exists"),
    ).toBeOnTheScreen();
    expect(shownThings()).toEqual([]);
    expect(screen.queryByText(/showing data/)).toBeNull();
});
