import { manyLow, material } from "../server/alerts/testing/shop.js";
import { listen, openWatchingShop, shown } from "./support/alerts.js";
import { expect, test } from "./support/fixtures.js";

const HUGE = "99999999999999";

test.use({ viewport: { width: 320, height: 700 } });

for (const language of ["en", "ar"]) {
    test(`alert screens pass axe and fit 320 wide in ${language}`, async ({
        page,
        server,
        app,
    }) => {
        const button = (key, values) =>
            page.getByRole("button", { name: app.t(key, values) });
        const check = async () => {
            await app.expectAccessible();
            await app.expectNoOverflow();
        };
        const shop = await openWatchingShop(server);
        await shop.watch({ limitA: "9999999999999", minChangeB: HUGE });
        const lots = [{ expiry: "2026-03-01", qty: HUGE, number: "L-1" }];
        await shop.stock(
            ...manyLow(8),
            material("old", HUGE, { name: "حليب Nido مجفف 2.5 kg", lots }),
        );
        await shop.rule("m1", { muted: true, minimum: HUGE });
        await listen({ page, app }, shop, "/alerts", language);

        await shop.balance(HUGE, { balanceB: `-${HUGE}` });
        await expect(shown(page, "alert-banner")).toBeVisible();
        await check();
        await expect(shown(page, "alert-banner")).toBeHidden();
        await shown(page, "alert-group").click();
        await expect(shown(page, "alert").first()).toContainText("Item");
        await check();

        await button("common.back").click();
        await button("alerts.settings.title").click();
        await page.getByLabel(app.t("alerts.settings.expiryDays")).fill("0");
        await expect(page.getByRole("alert")).toContainText("365");
        await check();
        await page.getByRole("button", { name: /^Corner Shop/ }).click();
        await expect(page.getByRole("dialog")).toBeVisible();
        await check();
        await page
            .getByRole("dialog")
            .getByRole("button", { name: app.t("common.close") })
            .click();
        await button("alerts.watch.add").click();
        await expect(
            page.getByText(app.t("alerts.watch.watched"), { exact: true }),
        ).toBeVisible();
        await check();
    });
}
