import { operation } from "../server/testing/records.js";
import {
    buttonOf,
    chipOf,
    openTrading,
    paramsOf,
    tileOf,
    TRADE,
} from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";

test("a tile leads to its operations, and on to an invoice", async ({
    page,
    server,
    app,
}) => {
    await openTrading({ server, app });
    await expect(tileOf(page, "sales")).toHaveText(
        /^250\.00USDYesterday 200\.00.*\+25%/,
    );
    await expect(tileOf(page, "sales").getByTestId("sparkline")).toBeVisible();
    await expect(tileOf(page, "sales", "IQD")).toHaveText(
        /^1\.5MIQDYesterday 0$/,
    );

    await page.getByTestId("tile-sales").click();
    await expect(page.getByRole("main")).toContainText("1,500,000");
    await expect(buttonOf(page, "P-1")).toBeHidden();
    await buttonOf(page, "S-8").click();
    await expect(page.getByRole("main")).toContainText("Rice 5 kg");
});

test("each period stands against the same stretch of the one before", async ({
    page,
    server,
    app,
}) => {
    await openTrading({ server, app });
    for (const [name, dates, figures] of [
        [
            "This week",
            "7 Mar – 10 Mar 2026Compared with 28 Feb – 3 Mar 2026",
            /^450\.00USDPrevious 300\.00.*\+50%/,
        ],
        [
            "This month",
            "1 Mar – 10 Mar 2026Compared with 1 Feb – 10 Feb 2026",
            /^750\.00USDPrevious 600\.00.*\+25%/,
        ],
        [
            "Last month",
            "1 Feb – 28 Feb 2026Compared with 1 Jan – 31 Jan 2026",
            /^2,000\.00USDPrevious 4,000\.00.*-50%/,
        ],
        [
            "This year",
            "1 Jan – 10 Mar 2026Compared with 1 Jan – 10 Mar 2025",
            /^6,750\.00USDPrevious 5,000\.00.*\+35%/,
        ],
    ]) {
        await chipOf(page, name).click();
        await expect(page.getByTestId("period")).toHaveText(dates);
        await expect(tileOf(page, "sales")).toHaveText(figures);
    }
});

test("a period that is only partly synced has no percentage, and says why", async ({
    page,
    server,
    app,
}) => {
    const operations = TRADE.operations.filter(({ date }) => date >= "2026-02");
    await openTrading({ server, app }, { operations });
    await chipOf(page, "This month").click();
    await expect(tileOf(page, "sales")).toHaveText(
        "750.00USDPrevious (part) 600.00",
    );
    await chipOf(page, "Last month").click();
    await expect(tileOf(page, "sales")).toHaveText(
        "2,000.00USDPrevious No data",
    );
    await expect(
        page.getByText("Synced data starts on 5 Feb 2026."),
    ).toBeVisible();
});

test("steps to any day and back to today", async ({ page, server, app }) => {
    await openTrading({ server, app });
    await expect(buttonOf(page, "Next day")).toBeDisabled();
    await buttonOf(page, "Previous day").click();
    await expect(tileOf(page, "sales")).toHaveText("200.00USDDay before 0.00");

    await buttonOf(page, "Choose a day").click();
    await page.getByLabel("Day", { exact: true }).fill("2025-01-01");
    await buttonOf(page, "Apply").click();
    await expect(tileOf(page, "sales")).toHaveText(
        "5,000.00USDDay before No data",
    );
    await expect(buttonOf(page, "Previous day")).toBeDisabled();

    await chipOf(page, "Back to today").click();
    await expect(tileOf(page, "sales")).toHaveText(/^250\.00/);
});

test("a store filters the tiles and rankings, and goes along to the operations", async ({
    page,
    server,
    app,
}) => {
    await openTrading({ server, app });
    await chipOf(page, "This month").click();
    await buttonOf(page, "Store: All stores").click();
    await page.getByRole("dialog").getByText("Harbour").click();
    await expect(tileOf(page, "sales")).toHaveText(/^90\.00USD/);
    await expect(page.getByTestId("best-sellers")).toHaveText(
        /Harbour1Olive oil990\.00USD/,
    );
    await expect(page.getByTestId("top-clients")).not.toContainText(
        "Corner Shop",
    );

    await page.getByTestId("tile-sales").click();
    await expect(buttonOf(page, "S-9")).toBeVisible();
    await expect(buttonOf(page, "S-8")).toBeHidden();
    expect(paramsOf(page)).toEqual({
        type: "sale",
        from: "2026-03-01",
        to: "2026-03-10",
        storeId: "s2",
    });
});

test("stores side by side account for every operation, and for a summary", async ({
    page,
    server,
    app,
}) => {
    await openTrading(
        { server, app },
        {
            ...TRADE,
            summaries: [
                {
                    date: "2026-03-10",
                    currency: "USD",
                    sales: "300",
                    expenses: "25",
                },
            ],
            operations: [
                ...TRADE.operations,
                operation("late", { storeId: "s9", total: "10" }),
            ],
        },
    );
    const stores = page.getByTestId("stores");
    await expect(stores).toHaveText(
        /Main160\.00USD.*Harbour90\.00USD.*Store s910\.00USD.*40\.00 USD higher/,
    );
    await chipOf(stores, "IQD").click();
    await expect(stores).toHaveText(/Main1,500,000IQD.*Harbour0IQD/);

    await chipOf(stores, "USD").click();
    await buttonOf(stores, "Figure: Sales").click();
    await page.getByRole("dialog").getByText("Expenses").click();
    await expect(stores).toContainText("No store25.00USD");
    await expect(stores).not.toContainText("higher");
});

test("rankings keep currencies apart", async ({ page, server, app }) => {
    await openTrading({ server, app });
    const clients = page.getByTestId("top-clients");
    await expect(clients).toHaveText(
        /1Corner Shop160\.00USD.*2Hotel Tigris90\.00USD/,
    );
    await chipOf(clients, "IQD").click();
    await expect(clients).toHaveText(/1Hotel Tigris1,500,000IQD/);
    await expect(clients).not.toContainText("Corner Shop");
});

test("profit explains itself, estimated or sent, in a third currency too", async ({
    page,
    server,
    app,
}) => {
    await openTrading(
        { server, app },
        {
            ...TRADE,
            summaries: [
                {
                    date: "2026-03-10",
                    currency: "EUR",
                    sales: "150",
                    purchases: "1000",
                    profit: "0",
                },
            ],
        },
    );
    await page.getByTestId("tile-profit").click();
    const dollars = page.getByTestId("profit-USD");
    await expect(dollars).toHaveText(
        /Sales250\.00.*Purchases-400\.00.*Expenses-25\.00.*ProfitEstimated-175\.00/,
    );
    await expect(page.getByTestId("profit-EUR")).toHaveText(
        /expenses-850\.00.*sent\+850\.00Profit0\.00/,
    );

    await buttonOf(dollars, "Purchases").click();
    await expect(buttonOf(page, "P-1")).toBeVisible();
});

test("follows a new sync and the company's midnight by itself", async ({
    page,
    server,
    app,
}) => {
    const company = await openTrading({ server, app });
    await expect(tileOf(page, "sales")).toHaveText(/^250\.00/);
    await server.sync(company, {
        operations: [operation("new", { total: "50" })],
    });
    await expect(tileOf(page, "sales")).toHaveText(/^300\.00/);

    server.clock.set("2026-03-10T21:00:00Z");
    await expect(tileOf(page, "sales")).toHaveText(
        /^No data yetUSDYesterday 300\.00/,
    );
    await expect(page.getByTestId("period")).toContainText(
        "Wednesday, 11 March 2026",
    );
});

test("the overview lists every company on its own day, and opens one", async ({
    page,
    server,
    app,
}) => {
    const contact = "owner@example.com";
    const east = await server.addCompany({
        name: "Zenith",
        currencyA: "NZD",
        timeZone: "Pacific/Auckland",
    });
    await server.sync(east, {
        summaries: [{ date: "2026-03-11", currency: "NZD", sales: "77" }],
    });
    await server.owner(east, contact);
    const home = await openTrading({ server, app }, TRADE, { contact });

    await buttonOf(page, "All companies").click();
    const card = ({ id }) => page.getByTestId(`company-${id}`);
    await expect(card(home)).toHaveText(
        /10 Mar 2026.*250\.00USD.*1,500,000IQD/,
    );
    await expect(card(east)).toHaveText(/11 Mar 2026.*77\.00NZD/);
    await buttonOf(card(east), "Open dashboard").click();
    await expect(tileOf(page, "sales", "NZD")).toBeVisible();
});
