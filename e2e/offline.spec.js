import { expect, test } from "./support/fixtures.js";
import { addShop } from "./support/shop.js";
import { storedText, waitUntilInstalled } from "./support/stored.js";

const OFFLINE = /Offline – showing data from 10 Mar 2026, 15:0\d/;
const main = page => page.getByRole("main");

/** Opens the dashboard, and waits until the other tabs have been fetched ahead. */
const openShop = async ({ page, server, app }) => {
    const company = await addShop(server);
    await app.openAs(company);
    for (const text of [
        "4321",
        "Corner Shop",
        "Rice 0000",
        "low_stock",
        "/tickets",
    ]) {
        await expect.poll(() => storedText(page)).toContain(text);
    }
    return company;
};

test.describe("once installed", () => {
    test.use({ serviceWorkers: "allow" });

    test("a cold start with no network opens every tab, then catches up", async ({
        page,
        context,
        server,
        app,
    }) => {
        const company = await openShop({ page, server, app });
        await waitUntilInstalled(page);
        await context.setOffline(true);
        await page.reload();

        const tabs = {
            "tabs.balances": "Corner Shop",
            "tabs.materials": "Rice 0000",
            "tabs.alerts": "Rice 0000",
            "tabs.support": "ticket",
            "tabs.dashboard": "4,321.00",
        };
        for (const [tab, text] of Object.entries(tabs)) {
            await app.tab(tab).click();
            await expect(main(page)).toContainText(text);
            await expect(main(page)).toContainText(OFFLINE);
            await expect(main(page)).not.toContainText("Not available offline");
        }
        await app.expectAccessible();

        await server.sync(company, {
            summaries: [{ date: "2026-03-10", currency: "USD", sales: "5000" }],
        });
        await context.setOffline(false);
        await expect(main(page)).toContainText("5,000.00");
        await expect(main(page)).not.toContainText("Offline");
    });
});

test("a dead server counts as offline, and what was never fetched says so", async ({
    page,
    server,
    app,
}) => {
    await openShop({ page, server, app });
    await page.route("**/v1/**", route =>
        route.fulfill({ status: 502, body: "Bad gateway" }),
    );

    await page.reload();
    await expect(main(page)).toContainText(OFFLINE);
    await expect(main(page)).toContainText("4,321.00");

    await page.goto(`${server.url}/ledger/p1`);
    await expect(main(page)).toContainText("Not available offline");
});

test("a server that never answers holds nothing up, and ends as offline", async ({
    page,
    server,
    app,
}) => {
    await openShop({ page, server, app });
    await page.route("**/v1/**", () => {});

    await page.reload();

    await expect(main(page)).toContainText("Updating – showing data from");
    await expect(main(page)).toContainText("4,321.00");
    await expect(main(page)).toContainText(OFFLINE, { timeout: 40_000 });
});

test("yesterday's stored figures are not shown as today's", async ({
    page,
    server,
    app,
}) => {
    await page.clock.install({ time: "2031-07-01T00:00:00Z" });
    await openShop({ page, server, app });
    await page.route("**/v1/**", route => route.abort());

    await page.clock.fastForward("10:00:00");
    await page.reload();

    await expect(main(page)).toContainText(OFFLINE);
    await expect(main(page)).toContainText("4,321.00");
    await expect(main(page)).toContainText(
        /Tuesday, 10 March 2026\s*Yesterday/,
    );
});

test("an unchanged refresh is answered with 304s", async ({
    page,
    server,
    app,
}) => {
    await openShop({ page, server, app });
    const summaries = page.waitForResponse(/\/summaries/);

    await page.getByRole("button", { name: "Refresh" }).click();

    expect((await summaries).status()).toBe(304);
    await expect(main(page)).toContainText("4,321.00");
});
