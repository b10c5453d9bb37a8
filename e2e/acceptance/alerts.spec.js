import { material, openShop } from "../../server/alerts/testing/shop.js";
import { listen, shown } from "../support/alerts.js";
import { expect, test } from "../support/fixtures.js";

test.describe("Acceptance", () => {
    test("5. Low-stock alert", async ({ page, server, app }) => {
        const shop = await openShop(server);
        await shop.stock(material("m1", 4, { name: "Rice 5 kg" }));
        await listen({ page, app }, shop);
        await app.tab("tabs.alerts").click();
        await expect(shown(page, "alert")).toHaveText([
            /Rice 5 kg.*4 bag left in Main, threshold 5/,
        ]);

        await shop.stock(material("m1", 3, { name: "Rice 5 kg" }));
        await expect(shown(page, "alert")).toHaveText([/3 bag left/]);
        expect(await shown(page, "alert-banner").count()).toBe(0);
        expect((await shop.alerts()).map(alert => alert.kind)).toEqual([
            "low_stock",
        ]);
    });

    test("6. Expiry alert", async ({ page, server, app }) => {
        const shop = await openShop(server);
        await listen({ page, app }, shop, "/alerts");
        await expect(page.getByText("No alerts")).toBeVisible();

        const lots = [{ expiry: "2026-03-20", qty: "12", number: "L7" }];
        await shop.stock(material("m1", 40, { name: "Yoghurt", lots }));
        await expect(shown(page, "alert")).toHaveText([
            /Yoghurt.*Expires in 10 days \(20 Mar 2026\): 12 bag in Main, lot L7/,
        ]);
    });

    test("7. Balance watch (premium)", async ({ page, server, app }) => {
        const shop = await openShop(server);
        await shop.balance("500");
        await listen({ page, app }, shop, "/alerts");
        await page
            .getByRole("banner")
            .getByRole("button", { name: "Alert settings" })
            .click();
        await expect(page.getByText("Premium accounts only")).toBeVisible();

        await server.setPremium(shop.company, true);
        await page.getByRole("button", { name: "Add a watch" }).click();
        await page.getByRole("searchbox").fill("corner");
        await page
            .getByRole("dialog")
            .getByRole("button", { name: "Corner Shop" })
            .click();
        await expect(
            page.getByRole("button", { name: "Stop watching Corner Shop" }),
        ).toBeVisible();

        await shop.balance("650");
        await expect(shown(page, "alert-banner")).toHaveText(
            /Corner Shop.*owes you 650.00 USD\s+Before: owes you 500.00, difference \+150.00/,
        );
    });
});
