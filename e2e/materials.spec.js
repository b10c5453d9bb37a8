import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { material } from "../server/materials/testing/shop.js";
import { expect, test } from "./support/fixtures.js";
import {
    CREAM,
    EVERYTHING,
    RICE,
    SALT,
    SHOP,
    openShop,
} from "./support/materials.js";

const shareCsv = async (page, app) => {
    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: app.t("materials.share") }).click();
    return parse(await readFile(await (await download).path()), {
        bom: true,
        columns: true,
    });
};

test("keeps the rows while a search is on its way, and drops a late answer", async ({
    server,
    app,
    page,
}) => {
    const { search, expectNames } = await openShop({ server, app, page });
    await expectNames(EVERYTHING);
    const held = new Promise(resolve =>
        page.route(/\/materials\?q=rice/, resolve),
    );
    await search.fill("rice");
    const slow = await held;
    await expectNames(EVERYTHING);
    await search.fill("salt");
    await expectNames([SALT]);
    await slow.continue();
    await expect(page.getByText("1 material", { exact: true })).toBeVisible();
    await expectNames([SALT]);
});

test("shares the low list, whole, as a reorder list", async ({
    server,
    app,
    page,
}) => {
    const spares = Array.from({ length: 120 }, (_, at) =>
        material(`spare ${at}`, { qty: "1" }),
    );
    const body = { ...SHOP, materials: [...SHOP.materials, ...spares] };
    await openShop(
        { server, app, page },
        { body, path: "/materials?status=low" },
    );
    const lines = await shareCsv(page, app);
    expect(lines).toHaveLength(122);
    expect(lines[1]).toMatchObject({
        Name: RICE,
        Barcode: '="00123"',
        Store: "Harbour",
        Quantity: "2",
        Minimum: "5",
        "Below minimum by": "3",
        "Quantity in all stores": "42",
        "Purchase price": "6.37",
    });
});

test("hides purchase prices everywhere, also after a restart", async ({
    server,
    app,
    page,
}) => {
    const { rows } = await openShop({ server, app, page });
    const cost = page.getByText(
        /6\.37|867\.54|191\.10|1\.63|P-1|^Purchase price$|^Margin$/,
    );
    await expect(page.getByTestId("stock-value-purchase")).toContainText(
        "867.54",
    );
    await page.getByRole("switch", { name: "Hide purchase prices" }).click();
    await expect(cost).toHaveCount(0);
    expect(JSON.stringify(await shareCsv(page, app))).not.toMatch(
        /6\.37|purchase/i,
    );

    await page.reload();
    await rows.filter({ hasText: RICE }).click();
    await expect(page.getByRole("button", { name: /S-1/ })).toBeVisible();
    await expect(cost).toHaveCount(0);
});

test("searches what is stored when offline, and says so", async ({
    server,
    app,
    page,
    context,
}) => {
    const { search, chip, expectNames } = await openShop({ server, app, page });
    await expectNames(EVERYTHING);
    await context.setOffline(true);
    await search.fill("00123");
    await expectNames([RICE, CREAM]);
    await expect(
        page.getByText(/Only the 4 materials stored on this device/),
    ).toBeVisible();
    await chip("out").click();
    await expectNames([CREAM]);
    await search.fill("flour");
    await expect(
        page.getByText("No match among the stored materials"),
    ).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByText("No material matches “flour”")).toBeVisible();
});

test("opens the whole low list from the dashboard, whatever was searched before", async ({
    server,
    app,
    page,
}) => {
    const { search, expectNames } = await openShop({ server, app, page });
    await search.fill("salt");
    await expectNames([SALT]);
    await app.tab("tabs.dashboard").click();
    await app.tab("tabs.materials").click();
    await expect(search).toHaveValue("salt");
    await app.tab("tabs.dashboard").click();
    await page.getByRole("button", { name: /\blow\b/i }).click();
    await expectNames([CREAM, RICE]);
});

test("lists a material as low by the member's own minimum", async ({
    server,
    app,
    page,
}) => {
    const { rows, chip, expectNames } = await openShop({ server, app, page });
    await rows.filter({ hasText: SALT }).click();
    await page.getByRole("button", { name: "My minimum" }).click();
    await page.getByLabel("Low at or below").fill("12");
    await page.getByRole("button", { name: "Save" }).click();
    await expect(page.getByTestId("store-stock")).toContainText("Minimum 12");
    await page.getByRole("button", { name: "Back" }).click();
    await chip("low").click();
    await expectNames([CREAM, RICE, SALT]);
});
