import { material, operation, party } from "../server/testing/records.js";
import { expect, test } from "./support/fixtures.js";

const TRADE = {
    stores: [
        { id: "s1", name: "Main" },
        { id: "s2", name: "فرع الكرادة" },
    ],
    parties: [
        party("p1", { name: "Corner Shop", balanceA: "15" }),
        party("p2", { name: "أسواق النور" }),
    ],
    materials: [material("m1", { name: "Rice 5 kg", unit: "bag" })],
    operations: [
        operation("2026/7", {
            number: "S-1",
            storeId: "s1",
            partyId: "p1",
            total: "15",
            note: "<b>Left</b> at the door",
            lines: [{ materialId: "m1", qty: "2", price: "8" }],
        }),
        operation("b", {
            number: "S-2",
            storeId: "s2",
            partyId: "p2",
            currency: "IQD",
            total: "-99999999999999",
        }),
        operation("c", {
            number: "S-3",
            storeId: "s2",
            date: "2026-03-09T21:30:00Z",
            total: "100",
        }),
        operation("d", {
            number: "P-1",
            type: "purchase",
            date: "2026-02-11",
            total: "600",
        }),
    ],
};

const openWith = async ({ server, app }, body, options) => {
    const company = await server.addCompany();
    await server.sync(company, body);
    await app.openAs(company, options);
    return company;
};

const shown = (page, testId) =>
    page.getByTestId(testId).filter({ visible: true });
const expectNumbers = (page, numbers) =>
    expect
        .poll(async () =>
            (await shown(page, "operation").allTextContents())
                .map(it => it.slice(0, 3))
                .sort(),
        )
        .toEqual(numbers);

test("a tile leads to its operations, and on to an invoice, its party and its material", async ({
    page,
    server,
    app,
}) => {
    await openWith({ server, app }, TRADE);
    await page.getByTestId("tile-sales").click();
    await expectNumbers(page, ["S-1", "S-2", "S-3"]);
    await expect(shown(page, "total-sale")).toContainText("115.00 USD");
    await expect(
        shown(page, "operation").filter({ hasText: "S-3" }),
    ).toContainText("10 Mar 2026, 00:30");

    await shown(page, "operation").filter({ hasText: "S-1" }).click();
    await page.reload();
    await expect(shown(page, "line")).toHaveText(
        /Rice 5 kg2 bag × 8\.0016\.00/,
    );
    await expect(page.getByRole("main")).toContainText(
        /Discounts and charges-1\.00/,
    );
    await expect(page.getByText("<b>Left</b> at the door")).toBeVisible();
    for (const name of ["Corner Shop", "Rice 5 kg"]) {
        await page.getByRole("button", { name }).click();
        await expect(page.getByRole("heading", { name }).first()).toBeVisible();
        await page.goBack();
    }
});

test("filters are a draft until Apply, and combine with the type and the search", async ({
    page,
    server,
    app,
}) => {
    await openWith({ server, app }, TRADE, { path: "/operations" });
    const choose = async (...names) => {
        await page.getByRole("button", { name: "Filters" }).click();
        for (const name of names) {
            await page
                .getByRole("dialog")
                .getByRole("radio", { name, exact: true })
                .click();
        }
    };
    const apply = () => page.getByRole("button", { name: "Apply" }).click();
    await choose("Last month");
    await page
        .getByRole("dialog")
        .getByRole("button", { name: "Close" })
        .click();
    await expectNumbers(page, ["P-1", "S-1", "S-2", "S-3"]);
    await choose("Last month").then(apply);
    await expectNumbers(page, ["P-1"]);
    await choose("All dates", "فرع الكرادة", "USD").then(apply);
    await expectNumbers(page, ["S-3"]);
    await choose("All stores", "All").then(apply);

    await page.getByRole("radio", { name: "Sales" }).click();
    await page.getByRole("searchbox").fill("اسواق");
    await expectNumbers(page, ["S-2"]);
    await expect(shown(page, "total-sale")).toContainText(
        "1 operation-99,999,999,999,999 IQD",
    );
});

test("offline, a search covers the stored rows and says so", async ({
    page,
    context,
    server,
    app,
}) => {
    await openWith({ server, app }, TRADE, { path: "/operations" });
    await expectNumbers(page, ["P-1", "S-1", "S-2", "S-3"]);
    await context.setOffline(true);
    await page.getByRole("searchbox").fill("corner");
    await expectNumbers(page, ["S-1"]);
    await expect(page.getByText(/stored on this device/)).toBeVisible();
    await expect(
        page
            .getByText(/^Offline – showing data from/)
            .filter({ visible: true }),
    ).toBeVisible();
});

test("long lists and invoices keep few rows mounted", async ({
    page,
    server,
    app,
}) => {
    const lines = Array.from({ length: 1200 }, (_, at) => ({
        name: `Line ${at + 1}`,
        qty: 1,
        price: 1,
    }));
    const operations = Array.from({ length: 300 }, (_, at) =>
        operation(String(1000 + at), {
            number: `N-${at}`,
            total: 1200,
            lines: at ? [] : lines,
        }),
    );
    await openWith({ server, app }, { operations }, { path: "/operations" });
    const scrollTo = async text => {
        await page.mouse.move(200, 600);
        const target = page.getByText(text, { exact: true });
        await expect(async () => {
            await page.mouse.wheel(0, 20_000);
            await expect(target).toBeInViewport({ timeout: 300 });
        }).toPass({ intervals: [0] });
        return target;
    };
    await (await scrollTo("N-0")).click();
    await scrollTo("Line 1200");
    expect(await page.getByTestId("line").count()).toBeLessThan(80);
    expect(await page.getByTestId("operation").count()).toBeLessThan(80);
});

for (const language of ["en", "ar"]) {
    test(`the list, its filters and an invoice are accessible and unclipped in ${language}`, async ({
        page,
        server,
        app,
    }) => {
        await page.setViewportSize({ width: 320, height: 700 });
        await openWith({ server, app }, TRADE, {
            path: "/operations",
            language,
        });
        const check = async locator => {
            await locator.waitFor();
            await app.expectAccessible();
            await app.expectNoOverflow();
        };
        await check(shown(page, "total-sale"));
        await page
            .getByRole("button", { name: app.t("operations.filters") })
            .click();
        await check(page.getByRole("dialog"));
        await page.keyboard.press("Escape");
        await shown(page, "operation").filter({ hasText: "S-1" }).click();
        await check(shown(page, "line"));
    });
}
