import { material, openShop } from "../server/alerts/testing/shop.js";
import { listen, shown } from "./support/alerts.js";
import { expect, test } from "./support/fixtures.js";

const tap = (page, name) => page.getByRole("button", { name }).first().click();

test("settings preview a threshold, guard unsaved changes and apply at once", async ({
    page,
    server,
    app,
}) => {
    const shop = await openShop(server);
    await shop.stock(material("m1", 4), material("m2", 8), material("m3", 10));
    await listen({ page, app }, shop, "/alerts");
    await tap(page, "Alert settings");
    await page.getByLabel("Low-stock threshold").fill("9");
    await expect(page.getByText(/^Flags 2 materials now/)).toBeVisible();
    expect(await shop.alerts()).toHaveLength(1);

    await tap(page, "Back");
    await tap(page, "Cancel");
    await tap(page, "Save");
    await expect(page.getByText(/^Saved/)).toBeVisible();
    await page.getByLabel("Low-stock threshold").fill("10");
    await tap(page, "Back");
    await tap(page, "Discard");
    await expect(shown(page, "alert")).toHaveText([
        /threshold 9/,
        /threshold 9/,
    ]);
});

test("a material is muted on its page, and unmuted in the settings", async ({
    page,
    server,
    app,
}) => {
    const shop = await openShop(server);
    await shop.stock(material("m1", 4));
    await listen({ page, app }, shop, "/alerts");
    await shown(page, "alert").click();
    await page.getByRole("switch", { name: "Mute alerts" }).click();
    await tap(page, "Back");
    await expect(page.getByText("No alerts", { exact: true })).toBeVisible();

    await tap(page, "Alert settings");
    await tap(page, "Unmute Item m1");
    await expect(page.getByText(/^Nothing is muted/)).toBeVisible();
    await tap(page, "Back");
    await expect(shown(page, "alert")).toHaveCount(1);
});

test("a ledger's watch takes a limit, whose crossing is called out", async ({
    page,
    server,
    app,
}) => {
    const shop = await openShop(server, { premium: true });
    await shop.balance("500");
    await listen({ page, app }, shop, "/ledger/p1");
    await page.getByRole("switch", { name: "Alert on change" }).click();
    await tap(page, "When to alert");
    await page.getByLabel("Limit (USD)").fill("1000");
    await tap(page, "Save");
    await expect(
        page.getByText("Crossing 1,000.00 USD · Any change in IQD"),
    ).toBeVisible();

    await shop.balance("900");
    await shop.balance("1200");
    await expect(shown(page, "alert-banner")).toContainText(
        "Above your limit of 1,000.00 USD",
    );
    await tap(page, "Dismiss");
    await page.getByRole("switch", { name: "Alert on change" }).click();
    await expect
        .poll(() => shop.owner.readAll(`${shop.company.path}/watches`))
        .toEqual([]);
});
