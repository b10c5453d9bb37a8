import { buttonOf, chipOf, openTrading, TRADE } from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";

const LARGEST = "99999999999999.99";
const HUGE_TRADE = {
    ...TRADE,
    operations: TRADE.operations.map(row => ({ ...row, total: LARGEST })),
};

// A browser's 200% text is a zoom, which leaves a 390-wide phone 195 to lay out in.
for (const width of [320, 195]) {
    for (const language of ["en", "ar"]) {
        test(`is accessible and unclipped with 14 digits: ${language}, ${width} wide`, async ({
            page,
            server,
            app,
        }) => {
            const contact = "owner@example.com";
            const check = async testId => {
                await expect(page.getByTestId(testId).last()).toBeVisible();
                await app.expectNoOverflow();
                await app.expectAccessible();
            };
            const press = key =>
                buttonOf(page, app.t(`dashboard.${key}`)).click();
            await page.setViewportSize({ width, height: 700 });
            await server.owner(
                await server.addCompany({ name: "Zenith" }),
                contact,
            );
            await openTrading({ server, app }, HUGE_TRADE, {
                language,
                contact,
            });

            await check("stores-USD");
            await press("showExact");
            await check("tile-sales");
            await page.getByTestId("tile-profit").click();
            await check("profit-USD");
            await page.keyboard.press("Escape");

            await press("charts.title");
            await check("chart");
            await chipOf(page, app.t("dashboard.ranges.12mo")).click();
            await check("chart");
            await page.goBack();

            await press("overview.title");
            await check(/^company-/);
        });
    }
}
