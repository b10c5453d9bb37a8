import { expect, test } from "./support/fixtures.js";

test("a new user signs in, links a company and stays signed in", async ({
    page,
    server,
    app,
}) => {
    const company = await server.addCompany({ name: "Tigris Trading" });
    await app.open();
    await page.getByLabel("E-mail or phone").fill("+964 770 123 4567");
    await page.getByRole("button", { name: "Send code" }).click();

    const code = page.getByLabel("Code", { exact: true });
    await expect(code).toBeFocused();
    const sent = server.codeFor("+9647701234567");
    await code.fill(sent === "000000" ? "111111" : "000000");
    await page.getByRole("button", { name: "Sign in" }).click();
    await expect(page.getByRole("alert")).toContainText("wrong or has expired");
    await code.fill(sent);
    await code.press("Enter");

    await expect(page.getByText("No company linked yet")).toBeVisible();
    await page.getByLabel("Customer code").fill("AAAA-BBBB-CCCC");
    await page.getByRole("button", { name: "Link company" }).click();
    await expect(page.getByRole("alert")).toContainText(
        "No company has that customer code",
    );
    await page
        .getByLabel("Customer code")
        .fill(company.customerCode.toLowerCase().replaceAll("-", ""));
    await page.getByRole("button", { name: "Link company" }).click();

    await expect(page.getByRole("banner")).toContainText("Tigris Trading");
    await page.reload();
    await expect(page.getByRole("banner")).toContainText("Tigris Trading");
});

test("a link to a screen opens it after sign-in", async ({ page, app }) => {
    await app.open({ path: "/settings" });
    await app.signIn("owner@example.com");

    await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("a revoked session returns to sign-in with the reason", async ({
    page,
    server,
    app,
}) => {
    const owner = await app.openAs(await server.addCompany());
    await owner.post("/auth/sign-out");

    await expect(page.getByText("Your session has ended")).toBeVisible();
    await expect(page.getByLabel("E-mail or phone")).toBeVisible();
});

test("an agent lands on the queue and asks for no company", async ({
    page,
    app,
}) => {
    const requests = [];
    page.on("request", request =>
        requests.push(new URL(request.url()).pathname),
    );
    await app.openAsAgent({ path: "/balances" });

    await expect.poll(() => requests).toContain("/v1/tickets");
    await page.getByRole("button", { name: "Settings" }).click();
    await expect(page.getByText("Support agent")).toBeVisible();
    expect(
        requests.filter(path => /companies|notifications/.test(path)),
    ).toEqual([]);
});

for (const language of ["en", "ar"]) {
    test(`sign-in and linking are accessible at 320 wide in ${language}`, async ({
        page,
        app,
    }) => {
        const check = async () => {
            await app.expectAccessible();
            await app.expectNoOverflow();
        };
        await page.setViewportSize({ width: 320, height: 568 });
        await app.open({ language });
        await expect(page.locator("html")).toHaveAttribute(
            "dir",
            language === "ar" ? "rtl" : "ltr",
        );
        await page
            .getByRole("button", { name: app.t("auth.sendCode") })
            .click();
        await expect(page.getByRole("alert")).toHaveText(
            app.t("errors.invalid_contact"),
        );
        await check();

        await app.signIn("owner@example.com");
        await expect(page.getByText(app.t("companies.none"))).toBeVisible();
        await check();

        await page
            .getByRole("button", { name: app.t("companies.title") })
            .click();
        await expect(page.getByRole("dialog")).toContainText(
            app.t("companies.none"),
        );
        await check();
    });
}
