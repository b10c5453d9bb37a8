import { manyLow, material, openShop } from "../server/alerts/testing/shop.js";
import { listen, nextPoll, openWatchingShop, shown } from "./support/alerts.js";
import { expect, test } from "./support/fixtures.js";

const button = (page, name) => page.getByRole("button", { name });
const shownText = (page, text) =>
    page.getByText(text).filter({ visible: true });
const unreadCount = async shop =>
    (await shop.alerts()).filter(alert => !alert.read).length;

test("1,000 low items give one banner and one group, under a balance change", async ({
    page,
    server,
    app,
}) => {
    const shop = await openWatchingShop(server);
    await shop.balance("650");
    await listen({ page, app }, shop);
    await shop.stock(...manyLow(999), material("out", 0));

    await expect(shown(page, "alert-banner")).toHaveText([
        /1,000 materials are low/,
    ]);
    await button(page, "1,000 materials are low").click();
    await expect(shown(page, "alert")).toHaveText([/Corner Shop/]);
    await expect(app.tab("tabs.alerts")).toHaveAccessibleName("Alerts, 2 new");

    await shown(page, "alert-group").click();
    await expect(shown(page, "alert").first()).toContainText("Item out");
    await button(page, "Back").click();
    await expect(app.tab("tabs.alerts")).toHaveAccessibleName("Alerts, 1 new");
    await expect.poll(() => unreadCount(shop)).toBe(1);
});

test("what came while the app was closed is announced once", async ({
    page,
    server,
    app,
}) => {
    const shop = await openShop(server);
    await listen({ page, app }, shop, "/alerts");
    await page.goto("about:blank");
    await shop.stock(material("m1", 4));
    await page.goto(`${server.url}/alerts`);
    await expect(shown(page, "alert-banner")).toContainText("Item m1");

    await page.reload();
    expect((await (await nextPoll(page)).json()).items).toEqual([]);
    await expect(shown(page, "alert").getByText("Item m1")).toHaveCSS(
        "font-family",
        /Bold/,
    );
    expect(await shown(page, "alert-banner").count()).toBe(0);
});

test("a tap marks an alert read and opens its ledger in its own company", async ({
    page,
    server,
    app,
}) => {
    const active = await openShop(server, { name: "A Grocery" });
    const other = await openShop(server, { name: "B Pharmacy", premium: true });
    await active.balance("1", { name: "Same id, other company" });
    await other.balance("500");
    await active.owner.post("/companies/link", {
        customerCode: other.company.customerCode,
    });
    await active.owner.put(`${other.company.path}/watches/p1`);
    await other.balance("650");
    await listen({ page, app }, active, "/alerts");

    await shown(page, "alert").filter({ hasText: "B Pharmacy" }).click();
    await expect(
        page.getByRole("switch", { name: "Alert on change" }),
    ).toBeChecked();
    await expect(
        page.getByRole("heading", { name: "Corner Shop" }).first(),
    ).toBeVisible();
    await button(page, "Back").click();
    await expect(button(page, /Company: B Pharmacy/)).toBeVisible();
    await expect(shown(page, "alert").getByText("Corner Shop")).toHaveCSS(
        "font-family",
        /Regular/,
    );

    await server.revoke(other.company, active.owner.contact);
    await expect(page.getByText("No alerts")).toBeVisible();
    await expect(button(page, /Company: A Grocery/)).toBeVisible();
});

test("an alert whose material has gone says so, and the company stays", async ({
    page,
    server,
    app,
}) => {
    const shop = await openShop(server);
    await shop.stock(material("m1", 4));
    await shop.sync({ deleted: { materials: [{ id: "m1", storeId: "s1" }] } });
    await listen({ page, app }, shop, "/alerts");

    await shown(page, "alert").filter({ hasText: "Resolved" }).click();
    await expect(shownText(page, /no longer/)).toBeVisible();
    await button(page, "Back").click();
    await expect(button(page, /Company: Test Trading/)).toBeVisible();
});

test("marks made offline survive a restart, and reach the server later", async ({
    page,
    server,
    app,
}) => {
    const shop = await openShop(server);
    await shop.stock(...manyLow(2));
    await listen({ page, app }, shop, "/alerts");
    await expect(shown(page, "alert")).toHaveCount(2);
    await page.route("**/v1/**", route => route.abort());
    await button(page, "Mark all read").click();
    await expect(shownText(page, /^Offline – showing data/)).toBeVisible();

    await page.reload();
    await expect(shown(page, "alert")).toHaveCount(2);
    await expect(page.getByText("Nothing new")).toBeVisible();
    expect(await unreadCount(shop)).toBe(2);
    await page.unroute("**/v1/**");
    await expect.poll(() => unreadCount(shop)).toBe(0);
});

test("the dashboard counts what needs attention, and opens it", async ({
    page,
    server,
    app,
}) => {
    const shop = await openWatchingShop(server);
    const withLot = (id, expiry) =>
        material(id, 50, { lots: [{ expiry, qty: "1" }] });
    await shop.stock(
        material("low", 4),
        material("out", 0),
        withLot("soon", "2026-03-10"),
        withLot("past", "2026-03-09"),
    );
    await shop.balance("650");
    await listen({ page, app }, shop);
    await expect(shown(page, /^attention-/)).toHaveText([
        /2Low or out/,
        /1Out of stock/,
        /1Expiring/,
        /1Expired/,
        /1New balance changes/,
    ]);

    await shown(page, "attention-expired").click();
    await expect(shown(page, "material-row")).toHaveText([/Item past/]);
    await app.tab("tabs.dashboard").click();
    await shown(page, "attention-balances").click();
    await expect(shown(page, "alert")).toHaveText([/Corner Shop/]);
});

test("signing out unregisters the device", async ({ page, server, app }) => {
    const shop = await openShop(server);
    const devices = () =>
        server.app.database.db
            .selectFrom("pushDevices")
            .select("platform")
            .execute();
    await listen({ page, app }, shop, "/settings");
    expect(await devices()).toEqual([{ platform: "web" }]);

    await button(page, "Sign out").click();
    await button(page.getByRole("dialog"), "Sign out").click();
    await expect(page.getByLabel("E-mail or phone")).toBeVisible();
    expect(await devices()).toEqual([]);
});
