import { buttonOf, openTrading, tileOf } from "../support/dashboard.js";
import { expect, test } from "../support/fixtures.js";
import { storedText, waitUntilInstalled } from "../support/stored.js";

const today = figures => ({
    summaries: [
        {
            date: "2026-03-10",
            currency: "USD",
            sales: "1000",
            purchases: "600",
            ...figures,
        },
    ],
});

test.describe("Acceptance", () => {
    test("1. Link a company", async ({ page, server, app }) => {
        const company = await server.addCompany({ name: "Tigris Trading" });
        await server.sync(company, today());
        await app.open();
        await app.signIn("owner@example.com");
        await expect(page.getByRole("main")).toContainText(
            "No company linked yet",
        );

        await page.getByLabel("Customer code").fill(company.customerCode);
        await buttonOf(page, "Link company").click();

        await expect(tileOf(page, "sales")).toContainText("1,000.00");
        await buttonOf(page.getByRole("banner"), "Tigris Trading").click();
        await expect(page.getByRole("dialog")).toContainText("Tigris Trading");
    });

    test("2. Today's totals", async ({ page, server, app }) => {
        await openTrading({ server, app }, today());
        await expect(tileOf(page, "sales")).toHaveText(/^1,000\.00USD/);
        await expect(tileOf(page, "purchases")).toHaveText(/^600\.00USD/);
    });

    test("3. Profit fallback", async ({ page, server, app }) => {
        await openTrading({ server, app }, today({ expenses: "150" }));
        await expect(tileOf(page, "profit")).toHaveText(/^250\.00USD/);
        await expect(page.getByTestId("tile-profit")).toContainText(
            "Estimated",
        );
    });

    test("12. Stale data", async ({ page, server, app }) => {
        const company = await openTrading(
            { server, app },
            {
                takenAt: "2026-03-09T06:00:00Z",
                summaries: [
                    { date: "2026-03-09", currency: "USD", sales: "70" },
                ],
            },
        );
        const banner = page.getByText("These figures may be out of date");
        await expect(banner).toBeVisible();
        await expect(page.getByText("Last synced 30 hours ago")).toBeVisible();
        await expect(tileOf(page, "sales")).toHaveText(
            /^No data yet.*Yesterday 70\.00/,
        );

        await server.sync(company, {});
        await expect(banner).toBeHidden();
        await expect(tileOf(page, "sales")).toHaveText(/^0\.00USD/);
    });

    test.describe(() => {
        test.use({ serviceWorkers: "allow" });

        test("11. Offline: the dashboard", async ({
            page,
            context,
            server,
            app,
            now,
        }) => {
            await page.clock.setFixedTime(now);
            await openTrading({ server, app }, today({ sales: "1234.56" }));
            await waitUntilInstalled(page);
            await expect.poll(() => storedText(page)).toContain("1234.56");

            await context.setOffline(true);
            await page.reload();
            const label = page
                .getByText("Offline – showing data from 10 Mar 2026, 15:00")
                .first();
            await expect(label).toBeVisible();
            await expect(tileOf(page, "sales")).toHaveText(/^1,234\.56USD/);
            await expect(page.getByTestId("period")).toContainText("Today");

            await page.clock.setFixedTime("2026-03-11T06:00:00Z");
            await page.reload();
            await expect(label).toBeVisible();
            await expect(tileOf(page, "sales")).toHaveText(/^1,234\.56USD/);
            await expect(page.getByTestId("period")).toContainText(
                "10 March 2026Yesterday",
            );

            await page.getByRole("radio", { name: "Back to today" }).click();
            await expect(
                page.getByText("Not available offline").first(),
            ).toBeVisible();
            await expect(tileOf(page, "sales")).toBeHidden();
        });
    });
});
