import { expect, test } from "./support/fixtures.js";
import { addShop } from "./support/shop.js";

const title = page => page.getByRole("heading", { level: 1 });

test("the browser's back, forward and reload follow the screens", async ({
    page,
    server,
    app,
}) => {
    await app.openAs(await addShop(server));
    await app.tab("tabs.balances").click();
    await page.getByRole("button", { name: /Corner Shop/ }).click();
    await expect(page).toHaveURL(/\/ledger\/p1/);
    await expect(page).toHaveTitle(/ · Sales Portal$/);

    await page.goBack();
    await expect(title(page)).toHaveText("Balances");
    await page.goBack();
    await expect(title(page)).toHaveText("Dashboard");
    await page.goForward();
    await expect(title(page)).toHaveText("Balances");
    await page.goForward();
    await expect(page).toHaveURL(/\/ledger\/p1/);

    await page.reload();
    await expect(
        page.getByRole("heading", { name: "Corner Shop" }).first(),
    ).toBeVisible();
    await page.getByRole("button", { name: "Back", exact: true }).click();
    await expect(app.tab("tabs.balances")).toBeVisible();
});

test("an unknown address opens the dashboard", async ({
    page,
    server,
    app,
}) => {
    await app.openAs(await addShop(server), { path: "/no/such/screen" });

    await expect(title(page)).toHaveText("Dashboard");
});

test("a list behind another screen keeps its place and mounts no more rows", async ({
    page,
    server,
    app,
}) => {
    const company = await addShop(server, 600);
    await app.openAs(company, { path: "/materials" });
    const mounted = page.getByText(/^Rice \d{4}$/);
    const row = page.getByRole("button", { name: /Rice 0070/ });
    await mounted.first().hover();
    await expect(async () => {
        if ((await row.count()) === 0) await page.mouse.wheel(0, 600);
        await expect(row).toHaveCount(1, { timeout: 200 });
    }).toPass({ intervals: [0] });

    await row.click();
    await expect(page).toHaveURL(/\/materials\/m70/);
    await server.sync(company, {
        materials: [
            {
                id: "m70",
                storeId: "s1",
                name: "Rice 0070",
                qty: "7654",
                currency: "USD",
            },
        ],
    });
    await expect(page.getByRole("main")).toContainText("7,654");
    expect(await mounted.count()).toBeLessThan(40);
    await page.goBack();
    await expect(row).toBeInViewport();

    await app.tab("tabs.support").click();
    await expect(row).toBeHidden();
    await page.setViewportSize({ width: 400, height: 900 });
    await app.tab("tabs.materials").click();
    await expect(row).toBeInViewport();
    expect(await mounted.count()).toBeLessThan(40);
});

test("the first visit loads under 450 KB of compressed JavaScript", async ({
    page,
    server,
    app,
}) => {
    await app.openAs(await addShop(server));
    await expect(page.getByRole("main")).toContainText("4,321.00");

    const sizes = await page.evaluate(() =>
        performance
            .getEntriesByType("resource")
            .filter(({ name }) => name.endsWith(".js"))
            .map(entry => entry.encodedBodySize),
    );
    expect(Math.min(...sizes)).toBeGreaterThan(0);
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(450_000);
});
