import { addDays } from "../core/days.js";
import { operation, party } from "../server/testing/records.js";
import { expect, test } from "./support/fixtures.js";

const ago = days => addDays("2026-03-10", -days);
const LARGEST = "99999999999999.9999";

const BOOKS = {
    parties: [
        party("shop", {
            name: "Corner Shop",
            balanceA: "110",
            balanceB: "-5000",
            phone: "+1 202 555 0101",
        }),
        party("amal", {
            name: "أسواق الأمل",
            balanceA: "-200",
            balanceB: "9000",
        }),
        party("mill", { name: "Mill", kind: "supplier", balanceA: "300" }),
        ...Array.from({ length: 70 }, (_, index) =>
            party(`c${index}`, { balanceA: "1", balanceB: "0" }),
        ),
    ],
    operations: [
        ["S-1", "shop", "sale", 70, "100"],
        ["S-2", "shop", "sale", 5, "40"],
        ["R-1", "shop", "receipt", 1, "30"],
        ["P-1", "mill", "payment", 1, "80"],
    ].map(([number, partyId, type, age, total]) =>
        operation(number, { number, partyId, type, date: ago(age), total }),
    ),
};

const openBooks = async ({ server, app }, options, ...more) => {
    const company = await server.addCompany({ premium: true });
    for (const body of [BOOKS, ...more]) await server.sync(company, body);
    await app.openAs(company, options);
    return company;
};

const shown = (page, id) => page.getByTestId(id).filter({ visible: true });

test("sorts, filters and totals all parties, not only those loaded", async ({
    page,
    server,
    app,
}) => {
    await openBooks({ server, app }, { path: "/balances" });
    const first = page.getByTestId("party").first();
    const totals = page.getByTestId("party-totals");
    await expect(first).toContainText("Corner Shop");
    await expect(totals).toHaveText(
        "Owed to you180.00 USD9,000 IQDYou owe200.00 USD5,000 IQD",
    );

    await page.getByRole("button", { name: "Sort by" }).click();
    await page
        .getByRole("dialog")
        .getByText("Largest IQD balance first")
        .click();
    await expect(first).toContainText("أسواق الأمل");

    await page.getByRole("radio", { name: "In credit" }).click();
    await expect(page.getByTestId("party")).toHaveCount(2);
    await page.getByRole("searchbox").fill("الامل");
    await expect(totals).toHaveText(
        "Owed to you0.00 USD9,000 IQDYou owe200.00 USD0 IQD",
    );
});

test("leads from the dashboard through a bucket to a ledger, an operation and back", async ({
    page,
    server,
    app,
}) => {
    await openBooks({ server, app });
    await page.getByTestId("balances-card").getByText("180.00 USD").click();
    await expect(page.getByText("Net: 320.00 USD against you")).toBeVisible();
    await page.getByTestId("receivable-upTo90").click();
    await page.getByRole("button", { name: /Corner Shop.*70\.00/ }).click();

    await expect(
        page.getByRole("switch", { name: "Alert on change" }),
    ).toBeVisible();
    await page.getByRole("radio", { name: "This month" }).click();
    await expect(page.getByTestId("ledger-opening")).toContainText(
        "Owes you100.00 USD",
    );
    await expect(page.getByTestId("ledger-closing")).toContainText(
        "Owes you110.00 USD",
    );

    await page.getByRole("button", { name: /S-2/ }).click();
    await page.getByRole("button", { name: /^Corner Shop/ }).click();
    await expect(shown(page, "movement")).toHaveCount(3);
});

test("the cash-flow chart gives a day's net and opens its receipts and payments", async ({
    page,
    server,
    app,
}) => {
    await openBooks({ server, app }, { path: "/balances?segment=summary" });
    await page.getByTestId("cash-flow").press("ArrowLeft");
    await expect(
        page.getByTestId("cash-flow-readout").getByText("-50.00 USD"),
    ).toHaveCSS("color", "rgb(198, 40, 40)");

    await page
        .getByRole("button", { name: "See receipts and payments" })
        .click();
    await expect(
        page.getByRole("button", { name: /R-1|P-1|S-\d/ }),
    ).toHaveCount(2);
});

test("an open ledger follows a sync that adds a back-dated receipt", async ({
    page,
    server,
    app,
}) => {
    const company = await openBooks({ server, app }, { path: "/ledger/shop" });
    await expect(page.getByTestId("movement")).toHaveCount(3);
    await server.sync(company, {
        parties: [{ ...BOOKS.parties[0], balanceA: "85" }],
        operations: [
            operation("e", {
                partyId: "shop",
                number: "R-0",
                type: "receipt",
                date: ago(20),
                total: "25",
            }),
        ],
    });
    await page.getByRole("button", { name: "Refresh" }).click();

    await expect(page.getByRole("button", { name: /R-0/ })).toContainText(
        "Owes you75.00",
    );
    await expect(page.getByRole("button", { name: /S-2/ })).toContainText(
        "Owes you115.00",
    );
});

test("every segment opens offline without having been visited", async ({
    page,
    context,
    server,
    app,
}) => {
    const paths = [
        "kind=supplier&sort",
        "party-totals?kind=supplier",
        "/ageing",
        "/cash-flow",
    ];
    const fetched = paths.map(path =>
        page.waitForEvent("requestfinished", it => it.url().includes(path)),
    );
    await openBooks({ server, app });
    await Promise.all(fetched);
    await context.setOffline(true);

    await app.tab("tabs.balances").click();
    await page.getByRole("tab", { name: "Suppliers" }).click();
    await expect(page.getByTestId("party")).toContainText("You owe300.00 USD");
    await page.getByRole("tab", { name: "Summary" }).click();
    await expect(page.getByTestId("receivable-upTo90")).toContainText("70.00");
    await expect(page.getByTestId("cash-flow")).toBeVisible();
    await expect(
        page.getByRole("status").getByText(/^Offline – showing data/),
    ).toBeVisible();
});

for (const language of ["en", "ar"]) {
    test(`is accessible and unclipped at 320 wide with 14-digit amounts (${language})`, async ({
        page,
        server,
        app,
    }) => {
        test.slow();
        await page.setViewportSize({ width: 320, height: 1400 });
        await openBooks(
            { server, app },
            { path: "/balances", language },
            {
                parties: [
                    {
                        ...BOOKS.parties[0],
                        balanceA: LARGEST,
                        balanceB: `-${LARGEST}`,
                    },
                ],
                operations: ["sale", "receipt"].map(type =>
                    operation(type, { type, partyId: "shop", total: LARGEST }),
                ),
            },
        );
        const check = async ready => {
            await expect(ready.first()).toBeVisible();
            await app.expectAccessible();
            await app.expectNoOverflow();
        };
        const choose = (role, key) =>
            page
                .getByRole(role, {
                    name: app.t(`balances.${key}`),
                    exact: true,
                })
                .click();

        await check(shown(page, "party-totals"));
        await choose("tab", "segments.summary");
        await check(shown(page, "balance-history"));
        await page.getByTestId("receivable-upTo30").click();
        await check(
            page.getByText(app.t("balances.ageing.accounts"), { exact: true }),
        );
        await page.getByRole("button", { name: /Corner Shop/ }).click();
        await check(shown(page, "movement"));
        await choose("tab", "ledger.views.ageing");
        await check(shown(page, "receivable-upTo30"));
        await choose("tab", "ledger.views.trend");
        await check(shown(page, "balance-line"));
        await choose("button", "statement.open");
        await check(page.getByRole("dialog"));
    });
}
