import { expect, test } from "./support/fixtures.js";
import { storedText } from "./support/stored.js";

const addTrader = async (server, name, sales) => {
    const company = await server.addCompany({ name });
    await server.sync(company, {
        summaries: [{ date: "2026-03-10", currency: "USD", sales }],
    });
    return company;
};

const openPicker = page =>
    page.getByRole("button", { name: /Change company/ }).click();

test("links a second company, switches between them and remembers the choice", async ({
    page,
    server,
    app,
}) => {
    await app.openAs(await addTrader(server, "Tigris", "1111"));
    const second = await addTrader(server, "Zab", "2222");
    const main = page.getByRole("main");
    await expect(main).toContainText("1,111.00");

    await openPicker(page);
    await page.getByRole("button", { name: "Link another company" }).click();
    await page.getByLabel("Customer code").fill(second.customerCode);
    await page.getByRole("button", { name: "Link company" }).click();
    await expect(page.getByRole("banner")).toContainText("Zab");
    await expect(main).toContainText("2,222.00");

    await page.reload();
    await expect(page.getByRole("banner")).toContainText("Zab");
    await openPicker(page);
    await page.getByRole("radio", { name: /Tigris/ }).click();
    await expect(page.getByRole("banner")).toContainText("Tigris");
    await expect(main).toContainText("1,111.00");
});

test("a company that is lost leaves the screen and the device", async ({
    page,
    server,
    app,
}) => {
    const company = await addTrader(server, "Tigris", "987654.32");
    const { contact } = await app.openAs(company);
    await expect.poll(() => storedText(page)).toContain("987654.32");

    await server.revoke(company, contact);

    await expect(page.getByText("No company linked yet")).toBeVisible();
    await expect.poll(() => storedText(page)).not.toMatch(/987654\.32|Tigris/);
});

test("Support and Settings open with no company", async ({ page, app }) => {
    await app.openAs(null);

    await app.tab("tabs.support").click();
    await expect(
        page.getByRole("heading", { name: "Support", exact: true }),
    ).toBeVisible();
    await page.getByRole("button", { name: "Settings", exact: true }).click();
    await expect(page.getByRole("button", { name: /Sign out/ })).toBeVisible();
});
