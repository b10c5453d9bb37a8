import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { addDays } from "../core/days.js";
import { operation, party } from "../server/testing/records.js";
import { expect, test } from "./support/fixtures.js";

const NAME = "=1+1 <b>أسواق</b>";
const SALES = 260;

/** More sales of 2.5 than the largest page holds, on top of a credit of 50 brought forward. */
const openLedger = async ({ page, server, app }, language) => {
    const company = await server.addCompany({ name: "<i>Tigris</i>" });
    await server.sync(company, {
        parties: [party("a/b", { name: NAME, balanceA: "600" })],
        operations: Array.from({ length: SALES }, (_, index) =>
            operation(`o${index}`, {
                partyId: "a/b",
                number: index ? `00${index}` : "<u>1</u>",
                date: addDays("2025-06-01", index),
                total: "2.5",
            }),
        ),
    });
    await app.openAs(company, { path: "/balances", language });
    await page.getByTestId("party").click();
};

const press = ({ page, app }, key) =>
    page.getByRole("button", { name: app.t(`balances.${key}`) }).click();

test("the CSV holds the whole range, with names and numbers as text", async ({
    page,
    server,
    app,
}) => {
    await openLedger({ page, server, app });
    await press({ page, app }, "statement.open");
    const download = page.waitForEvent("download");
    await press({ page, app }, "statement.csv");

    const text = await readFile(await (await download).path(), "utf8");
    expect(text[0]).toBe("\uFEFF");
    const rows = parse(text, { bom: true }).map(row => row.join("|"));
    expect(rows[1]).toBe(`Client|'${NAME}|||||`);
    expect(rows.slice(7, 10)).toEqual([
        "|Brought forward||||-50|",
        "2025-06-01|Sale|<u>1</u>|2.5||-47.5|",
        '2025-06-02|Sale|="001"|2.5||-45|',
    ]);
    expect(rows[8 + SALES]).toBe("|Totals and closing balance||650|0|600|");
});

for (const [language, direction] of [
    ["en", "ltr"],
    ["ar", "rtl"],
]) {
    test(`the printed statement holds the whole range, and no markup of a name (${language})`, async ({
        page,
        server,
        app,
    }) => {
        await openLedger({ page, server, app }, language);
        await press({ page, app }, "statement.open");
        await press({ page, app }, "statement.pdf");

        const sheet = page.frameLocator("#printed-document");
        await expect(sheet.locator("tbody tr")).toHaveCount(SALES + 2);
        await expect(sheet.locator("html")).toHaveAttribute("dir", direction);
        await expect(sheet.locator("dd").first()).toHaveText(NAME);
        await expect(sheet.locator(".verdict")).toContainText(/600\.00\W+USD/);
        await expect(sheet.locator("b, i, u")).toHaveCount(0);
    });
}

test("a browser with no share sheet copies the reminder, and says so", async ({
    page,
    context,
    server,
    app,
}) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await page.addInitScript(() => delete Navigator.prototype.share);
    await openLedger({ page, server, app });
    await press({ page, app }, "reminder.send");

    await expect(page.getByText("Reminder copied")).toBeVisible();
    const copied = await page.evaluate(() => navigator.clipboard.readText());
    expect(copied).toContain(NAME);
    expect(copied).toContain(
        "as of 10 Mar 2026, your account shows 600.00 USD outstanding",
    );
});
