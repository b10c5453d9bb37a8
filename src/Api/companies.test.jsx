import { act, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";
import { keysUnder } from "../Device/storage";
import { userStorage } from "../Offline/userStorage";
import { noteServerTime } from "../stores/clock";
import { fakeCompany } from "../testing/fake/base";
import { fakeApi } from "../testing/fakeApi";
import { renderPart } from "../testing/render";
import { selectCompany, useActiveCompany } from "./companies";
import { refreshCompany, useCompanyQuery } from "./queries";
import { COMPANIES_KEY, queryClient } from "./queryClient";
import { useCompanyUpkeep } from "./useCompanyUpkeep";

const ROUTE = "GET /companies/:companyId/figure";
const fetchAhead = jest.fn();

const Probe = () => {
    useCompanyUpkeep(fetchAhead);
    const company = useActiveCompany();
    const { data } = useCompanyQuery("/figure", {}, { keepPrevious: true });
    return (
        <>
            <Text>{`${company?.id}: ${data?.sales}`}</Text>
            <Text>{`${company?.today} after ${company?.lastKnownDay}`}</Text>
        </>
    );
};

const poll = () =>
    act(() => queryClient.refetchQueries({ queryKey: COMPANIES_KEY }));
const storedOf = async id =>
    (await keysUnder("cache/")).filter(key => key.includes(`"${id}"`));

beforeEach(async () => {
    fetchAhead.mockClear();
    fakeApi.state.companies.push(fakeCompany({ id: "c2" }));
    fakeApi.state.sales = { c1: "100", c2: "200" };
    fakeApi.on(ROUTE, ({ params, state }) => ({
        sales: state.sales[params.companyId],
    }));
    await renderPart(<Probe />);
    await screen.findByText("c1: 100");
});

test("a new sync refreshes the figures and fetches ahead; an idle poll does neither", async () => {
    fakeApi.state.sales.c1 = "150";
    await poll();
    expect(screen.getByText("c1: 100")).toBeOnTheScreen();
    expect(fetchAhead).toHaveBeenCalledTimes(1);

    fakeApi.state.companies[0].revision += 1;
    await poll();

    expect(await screen.findByText("c1: 150")).toBeOnTheScreen();
    expect(fetchAhead).toHaveBeenCalledTimes(2);
});

test("one company's figures never stand in for another's", async () => {
    fakeApi.goOffline();
    await act(async () => selectCompany("c2"));

    expect(screen.getByText("c2: undefined")).toBeOnTheScreen();
});

test("a slow answer from before a sync does not pass for the new figure", async () => {
    let answerLate;
    fakeApi.on(ROUTE, ({ state }) =>
        answerLate
            ? { sales: state.sales.c2 }
            : new Promise(
                  resolve => (answerLate = () => resolve({ sales: "200" })),
              ),
    );
    await act(async () => selectCompany("c2"));
    await waitFor(() => expect(answerLate).toBeDefined());

    fakeApi.state.sales.c2 = "250";
    fakeApi.state.companies[1].revision += 1;
    await poll();
    await waitFor(() => expect(fetchAhead).toHaveBeenCalledTimes(3));
    answerLate();

    expect(await screen.findByText("c2: 250")).toBeOnTheScreen();
});

test("a 403 drops the company and its cache once the list confirms it", async () => {
    await userStorage().set("outbox", ["ticket"]);
    expect(await storedOf("c1")).toHaveLength(1);
    fakeApi.state.companies.shift();

    await act(() => refreshCompany("c1"));

    expect(await screen.findByText("c2: 200")).toBeOnTheScreen();
    await waitFor(async () => expect(await storedOf("c1")).toEqual([]));
    expect(queryClient.getQueriesData({ queryKey: ["company", "c1"] })).toEqual(
        [],
    );
    expect(await userStorage().get("outbox")).toEqual(["ticket"]);
});

test("a 404 that the list does not confirm drops nothing", async () => {
    fakeApi.fail({ status: 404, code: "not_found" }, ROUTE);

    await act(() => refreshCompany("c1"));

    await waitFor(() =>
        expect(fakeApi.requests.at(-1)).toMatchObject({
            path: "/companies",
            status: 200,
        }),
    );
    expect(screen.getByText("c1: 100")).toBeOnTheScreen();
    expect(await storedOf("c1")).toHaveLength(1);
});

test("the day rolls over at the company's midnight, even offline", async () => {
    fakeApi.goOffline();

    await act(async () => noteServerTime(Date.parse("2026-03-10T20:58:00Z")));
    expect(screen.getByText("2026-03-10 after 2026-03-10")).toBeOnTheScreen();

    await act(async () => noteServerTime(Date.parse("2026-03-10T21:00:00Z")));
    expect(screen.getByText("2026-03-11 after 2026-03-10")).toBeOnTheScreen();
});
