import { act, fireEvent, screen } from "@testing-library/react-native";
import { tones } from "../../Config/theme";
import { queryClient } from "../../Api/queryClient";
import { fakeCompany } from "../../testing/fake/base";
import { fakeSummary } from "../../testing/fake/dashboard";
import { fakeApi } from "../../testing/fakeApi";
import { renderPart } from "../../testing/render";
import ChartsScreen from "./ChartsScreen";
import DashboardScreen from "./DashboardScreen";

const SUMMARIES = "GET /companies/:companyId/summaries";

const show = company => {
    fakeApi.state.companies = [fakeCompany(company)];
    return renderPart(<DashboardScreen />);
};
const tile = name => screen.findByTestId(`tile-${name}`);
const refresh = () => act(() => queryClient.refetchQueries({ type: "active" }));

it("loads, then shows each figure beside yesterday's, coloured by what it means", async () => {
    fakeApi.delay(50);
    await show();
    expect(screen.getAllByText("Loading…")).not.toHaveLength(0);

    expect(await tile("sales-USD")).toHaveTextContent(
        /1,000\.00USDYesterday 800\.00/,
    );
    expect(screen.getAllByText("+25%")[0]).toHaveStyle({
        color: tones.green.text,
    });
    expect(screen.getByText("+50%")).toHaveStyle({ color: tones.red.text });
    expect(screen.getByText("+20%")).toHaveStyle({ color: tones.grey.text });
    expect(await tile("sales-IQD")).not.toHaveTextContent(/%/);
});

it("gives the exact figure of a shortened one in one tap", async () => {
    await show();
    expect(await tile("sales-IQD")).toHaveTextContent(/^1\.25M/);
    fireEvent.press(screen.getByText("Show exact figures"));
    expect(await tile("sales-IQD")).toHaveTextContent(/^1,250,000/);
});

it("says No data yet, not zero, until a sync reaches today", async () => {
    fakeApi.state.summaries = [fakeSummary("2026-03-09", { sales: "800" })];
    await show({ lastDay: "2026-03-09" });
    expect(await tile("sales-USD")).toHaveTextContent(
        "No data yetUSDYesterday 800.00",
    );
});

it("explains an empty company", async () => {
    await show({
        firstDay: null,
        lastDay: null,
        lastSyncAt: null,
        hasOperations: false,
    });
    expect(
        screen.getByText(/after the desktop program syncs/),
    ).toBeOnTheScreen();
    expect(screen.getByText("Not synced yet")).toBeOnTheScreen();
});

it("offers nothing by store to a company that sends only summaries", async () => {
    await show({ hasOperations: false });
    await tile("sales");
    expect(screen.queryByText("All stores")).toBeNull();
    expect(screen.queryByText("Stores side by side")).toBeNull();
});

it("shows a failure with a way to retry", async () => {
    fakeApi.fail({ status: 500, code: "internal" }, SUMMARIES);
    await show();
    const retry = await screen.findByText("Retry");
    fakeApi.recover();
    fireEvent.press(retry);
    expect(await tile("sales-USD")).toHaveTextContent(/1,000\.00/);
});

it("keeps the figures offline, and says so once", async () => {
    await show();
    await screen.findByText("Riverside Market");
    fakeApi.goOffline();
    await refresh();
    expect(
        await screen.findAllByText(/^Offline – showing data from/),
    ).toHaveLength(1);
    expect(await tile("sales-USD")).toHaveTextContent(/1,000\.00/);
});

it("keeps yesterday's figures under their own date while today's cannot be fetched", async () => {
    await show();
    await tile("sales");
    fakeApi.state.companies[0].today = "2026-03-11";
    fakeApi.fail({ status: 500, code: "internal" }, SUMMARIES);
    await refresh();

    expect(await screen.findByText("Back to today")).toBeOnTheScreen();
    expect(screen.getByTestId("period")).toHaveTextContent(
        /Tuesday, 10 March 2026Yesterday/,
    );
    expect(await tile("sales-USD")).toHaveTextContent(
        /1,000\.00USDDay before 800\.00/,
    );
});

it("states a chart's total, and why it has no growth", async () => {
    await renderPart(<ChartsScreen route={{}} />);
    expect(await screen.findByTestId("chart-summary")).toHaveTextContent(
        /1,800\.00USD.*previous period was zero/,
    );
});
