import { material } from "../server/materials/testing/shop.js";
import { expect, test } from "./support/fixtures.js";
import {
    ASPIRIN,
    CREAM,
    EVERYTHING,
    RICE,
    SALT,
    SHOP,
    openShop,
} from "./support/materials.js";

for (const language of ["en", "ar"]) {
    test.describe(`Materials in ${language}`, () => {
        test("searches by name or barcode as it is typed", async ({
            server,
            app,
            page,
        }) => {
            const { search, expectNames } = await openShop(
                { server, app, page },
                { language },
            );
            await expectNames(EVERYTHING);
            await app.expectAccessible();
            const searches = [
                ["اسبرين", [ASPIRIN]],
                ["creme", [CREAM]],
                ["٠٠١٢٣", [RICE, CREAM]],
                ["%", [CREAM]],
                ["_", []],
            ];
            for (const [text, names] of searches) {
                await search.clear();
                await search.pressSequentially(text);
                await expectNames(names);
                await expect(search).toBeFocused();
            }
            await expect(
                page.getByText(
                    app.t("materials.empty.search", { search: "_" }),
                ),
            ).toBeVisible();
        });

        test("filters by each state and by store, and sorts", async ({
            server,
            app,
            page,
        }) => {
            const { rows, chip, choose, expectNames } = await openShop(
                { server, app, page },
                { language },
            );
            const states = {
                low: [CREAM, RICE],
                out: [CREAM],
                expiring: [RICE],
                expired: [ASPIRIN],
            };
            for (const [state, names] of Object.entries(states)) {
                await expect(chip(state)).toContainText(String(names.length));
                await chip(state).click();
                await expectNames(names);
            }
            await app.expectAccessible();
            await chip("expired").click();
            await expect(rows.filter({ hasText: RICE })).toContainText(
                /Harbour.*42.*8\.00.*9\.00/,
            );

            await choose(
                "materials.sort.title",
                app.t("materials.sort.quantity"),
            );
            await expectNames([CREAM, SALT, RICE, ASPIRIN]);
            await choose(
                "materials.sort.title",
                app.t("materials.sort.valueIn", { currency: "IQD" }),
            );
            await expectNames([SALT, ASPIRIN, RICE, CREAM]);
            await choose(
                "materials.sort.title",
                app.t("materials.sort.expiry"),
            );
            await expectNames([ASPIRIN, RICE, CREAM, SALT]);
            await choose("common.store", "Harbour");
            await expectNames([ASPIRIN, RICE]);
            await expect(page.getByTestId("stock-value-sale")).toContainText(
                "818.00",
            );
        });

        test("shows a material's stores, lots and sales, and opens an operation and back", async ({
            server,
            app,
            page,
        }) => {
            const { rows } = await openShop(
                { server, app, page },
                { language },
            );
            const days = (key, count) =>
                app.t(`materials.detail.${key}`, {
                    count,
                    number: String(count),
                });
            await rows.filter({ hasText: RICE }).click();
            await expect(page.getByTestId("store-stock")).toContainText([
                /Main.*40.*6\.37.*8\.00.*1\.63/,
                /Harbour.*2.*9\.00.*2\.63/,
            ]);
            await expect(page.getByTestId("lot")).toContainText(
                days("daysLeft", 10),
            );
            await expect(page.getByTestId("lot")).toContainText("191.10");
            await expect(
                page.getByRole("status").filter({ hasText: /Main.*30.*40/ }),
            ).toBeVisible();
            await expect(
                page.getByText(days("days", 20), { exact: true }),
            ).toBeVisible();
            await app.expectAccessible();

            await page.getByRole("button", { name: /S-1/ }).click();
            await expect(page).toHaveURL(/S-1/);
            await page.getByRole("button", { name: new RegExp(RICE) }).click();
            await expect(page).toHaveURL(/materials\/rice/);
        });

        test("clips nothing at 320 wide with long names and 14-digit amounts", async ({
            server,
            app,
            page,
        }) => {
            const most = "99999999999999";
            const huge = {
                name: "Extraordinarilylongunbrokenname".repeat(3),
                barcode: "7".repeat(60),
                qty: most,
                purchasePrice: most,
                lots: [{ expiry: "2026-03-11", qty: most }],
            };
            const materials = [
                material("rice", { ...huge, salePrice: most }),
                material("rice", {
                    ...huge,
                    storeId: "s2",
                    salePrice: "88888888888888",
                }),
            ];
            await page.setViewportSize({ width: 320, height: 900 });
            const { rows } = await openShop(
                { server, app, page },
                { language, body: { ...SHOP, materials } },
            );
            await expect(rows).toContainText("199,999,999,999,998");
            await app.expectNoOverflow();
            await rows.click();
            await expect(page.getByTestId("lot")).toHaveCount(2);
            await app.expectNoOverflow();
        });
    });
}
