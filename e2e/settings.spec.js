import { expect, test } from "./support/fixtures.js";
import { storedText } from "./support/stored.js";

const confirm = async (page, name) => {
    await page.getByRole("button", { name }).click();
    await page.getByRole("dialog").getByRole("button", { name }).click();
    await expect(page.getByLabel("E-mail or phone")).toBeVisible();
};

test("the language overrides the device's, mirrors the page and lasts", async ({
    page,
    app,
}) => {
    await app.openAs(null, { path: "/settings" });
    await page.getByRole("button", { name: /Language/ }).click();
    await page.getByRole("radio", { name: "العربية" }).click();

    const back = page.getByRole("button", { name: "رجوع" });
    expect((await back.boundingBox()).x).toBeGreaterThan(300);
    await page.reload();
    await expect(page.locator("html")).toHaveAttribute("lang", "ar");

    await page.getByRole("button", { name: /اللغة/ }).click();
    await page.getByRole("radio", { name: "حسب لغة الجهاز" }).click();
    await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("sign-out revokes the token and leaves nothing for the next user", async ({
    page,
    server,
    app,
}) => {
    const company = await server.addCompany({ name: "Tigris" });
    await server.sync(company, {
        parties: [
            { id: "p1", kind: "client", name: "Corner Shop", balanceA: "5" },
        ],
    });
    const owner = await app.openAs(company, { path: "/settings" });
    await expect.poll(() => storedText(page)).toContain("Corner Shop");

    await confirm(page, "Sign out");

    const traces = new RegExp(
        ["Tigris", "Corner Shop", company.id, owner.user.id, owner.token].join(
            "|",
        ),
    );
    await expect.poll(() => storedText(page)).not.toMatch(traces);
    expect((await owner.get("/me")).status).toBe(401);
    await app.signIn("next@example.com");
    await expect(page.getByRole("main")).toContainText("No company linked yet");
});

test("deleting the account ends access and keeps the company", async ({
    page,
    server,
    app,
}) => {
    const company = await server.addCompany();
    const owner = await app.openAs(company, { path: "/settings" });

    await confirm(page, "Delete account");

    await expect(page.getByText("Your session has ended")).toBeHidden();
    expect((await owner.get("/me")).status).toBe(401);
    const again = await server.signIn(owner.contact);
    expect((await again.read("/companies")).items).toEqual([]);
    expect(
        (await (await server.owner(company)).read("/companies")).items,
    ).toHaveLength(1);
});

for (const language of ["en", "ar"]) {
    test(`Settings and its dialogs are accessible at 320 wide in ${language}`, async ({
        page,
        server,
        app,
    }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        await app.openAs(await server.addCompany(), {
            path: "/settings",
            language,
        });
        await expect(
            page.getByText(app.t("settings.alertsHint")),
        ).toBeVisible();
        await app.expectAccessible();

        for (const row of [
            "settings.language",
            "settings.signOut",
            "settings.delete",
        ]) {
            await page.getByRole("button", { name: app.t(row) }).click();
            await expect(page.getByRole("dialog")).toBeVisible();
            await app.expectAccessible();
            await app.expectNoOverflow();
            await page.keyboard.press("Escape");
            await expect(page.getByRole("dialog")).toBeHidden();
        }
    });
}
