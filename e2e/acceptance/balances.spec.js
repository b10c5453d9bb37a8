import { party } from "../../server/testing/records.js";
import { expect, test } from "../support/fixtures.js";

test.describe("Acceptance", () => {
    test("4. Separate currencies", async ({ page, server, app }) => {
        const company = await server.addCompany();
        await server.sync(company, {
            parties: [party("p1", { balanceA: "500", balanceB: "20" })],
        });
        await app.openAs(company);
        await app.tab("tabs.balances").click();

        for (const part of ["party", "party-totals"]) {
            await expect(page.getByTestId(part)).toContainText("500.00 USD");
            await expect(page.getByTestId(part)).toContainText("20 IQD");
        }
        await expect(page.locator("body")).not.toContainText("520");
    });
});
