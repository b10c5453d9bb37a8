import assert from "node:assert/strict";
import { it } from "node:test";
import { onEachEngine } from "../testing/engines.js";
import { material, openDevice, openShop } from "./testing/shop.js";

const withLot = (id, expiry, qty = "2") =>
    material(id, 50, { lots: [{ expiry, qty, number: "L1" }] });
const refIds = alerts => alerts.map(alert => alert.refId).sort();
const states = alerts => alerts.map(alert => [alert.day, alert.resolved]);

onEachEngine("Stock alerts", server => {
    it("raises one alert that names every low store, and none for the same snapshot", async () => {
        const shop = await openShop(server);
        const rows = [
            material("m1", 5),
            material("m1", 0, { storeId: "s2" }),
            material("m2", "5.0001"),
        ];
        await shop.stock(...rows);
        const alerts = await shop.alerts();
        assert.deepEqual(
            alerts.map(alert => [
                alert.kind,
                alert.refId,
                alert.read,
                alert.text,
            ]),
            [
                [
                    "low_stock",
                    "m1",
                    false,
                    "Item m1: Out of stock in Depot: 0 bag, threshold 5; 5 bag left in Main, threshold 5",
                ],
            ],
        );
        await shop.stock(...rows);
        assert.deepEqual(await shop.alerts(), alerts);
    });

    it("takes the member's minimum, else the larger of the threshold and minQty", async () => {
        const shop = await openShop(server);
        await shop.stock(
            material("desktop", 9, { minQty: "10" }),
            material("threshold", 4, { minQty: "2" }),
            material("ownLower", 9, { minQty: "10" }),
            material("ownHigher", 80),
            {
                ...withLot("service", "2026-03-01"),
                qty: "0",
                tracksStock: false,
            },
        );
        await shop.rule("ownLower", { minimum: "1" });
        await shop.rule("ownHigher", { minimum: "80" });
        const expected = ["desktop", "ownHigher", "threshold"];
        assert.deepEqual(
            refIds(await shop.alerts({ resolved: false })),
            expected,
        );
        shop.nextDay();
        await server.runChores();
        assert.deepEqual(
            refIds(await shop.alerts({ day: "2026-03-11" })),
            expected,
        );
    });

    it("counts lots of today and of the window's last day as expiring", async () => {
        const shop = await openShop(server);
        await shop.stock(
            withLot("today", "2026-03-10"),
            withLot("last", "2026-04-09"),
            withLot("beyond", "2026-04-10"),
            withLot("empty", "2026-03-01", "0"),
        );
        assert.deepEqual(
            (await shop.alerts()).map(alert => alert.text),
            [
                "Item today: Expires today (2026-03-10): 2 bag in Main, lot L1",
                "Item last: Expires in 30 days (2026-04-09): 2 bag in Main, lot L1",
            ],
        );
    });

    it("keeps one true alert a day while stock flaps and settings change", async () => {
        const shop = await openShop(server);
        const poll = await openDevice(shop.owner);
        await shop.stock(material("m1", 4));
        const [{ id }] = await shop.alerts();
        assert.equal((await poll()).length, 1);
        await shop.owner.post(`/notifications/${id}/read`);
        const seen = async () =>
            (await shop.alerts()).map(it => [
                it.id,
                it.resolved,
                it.read,
                it.params.stores[0].qty,
            ]);

        await shop.stock(material("m1", 20));
        assert.deepEqual(await seen(), [[id, true, true, "4"]]);
        await shop.stock(material("m1", 3));
        await shop.settings({ lowStock: 1 });
        await shop.settings({ lowStock: 9 });
        await shop.rule("m1", { muted: true });
        assert.deepEqual(await seen(), []);
        await shop.rule("m1", { muted: false });
        assert.deepEqual(await seen(), [[id, false, true, "3"]]);
        await shop.stock(material("m1", 0));
        assert.deepEqual(await seen(), [[id, false, false, "0"]]);
        assert.deepEqual(await poll(), []);
    });

    it("replaces the alert with a reminder at the company's midnight", async () => {
        const shop = await openShop(server);
        await shop.stock(material("m1", 4));
        server.clock.set("2026-03-10T20:59:59Z");
        await server.runChores();
        assert.deepEqual(states(await shop.alerts()), [["2026-03-10", false]]);
        server.clock.set("2026-03-10T21:00:00Z");
        await server.runChores();
        const reminders = await shop.alerts();
        assert.deepEqual(states(reminders), [["2026-03-11", false]]);

        // A second server's clock is a moment behind.
        server.clock.set("2026-03-10T20:59:59Z");
        await shop.stock(material("m1", 4, { barcode: "1" }));
        assert.deepEqual(await shop.alerts(), reminders);
    });

    it("counts the day's first sync as its pass, after days of downtime", async () => {
        const shop = await openShop(server);
        await shop.stock(
            material("stays", 4),
            material("refilled", 4),
            withLot("ages", "2026-04-12"),
        );
        shop.nextDay(3);
        await shop.stock(material("refilled", 40));
        const alerts = await shop.alerts();
        assert.deepEqual(
            alerts.map(alert => [alert.refId, alert.day, alert.resolved]),
            [
                ["stays", "2026-03-13", false],
                ["ages", "2026-03-13", false],
                ["refilled", "2026-03-10", true],
            ],
        );
        await server.runChores();
        assert.deepEqual(await shop.alerts(), alerts);
    });

    const daysWithNews = async (shop, steps) => {
        const poll = await openDevice(shop.owner);
        const days = [];
        for (const [index, rows] of steps.entries()) {
            await shop.stock(...rows);
            await server.runChores();
            if ((await poll()).length > 0) days.push(index + 1);
            shop.nextDay();
        }
        return days;
    };

    it("without reminders, alerts on becoming low and on running out", async () => {
        const shop = await openShop(server);
        await shop.settings({ dailyReminders: false });
        const steps = [4, 4, 20, 3, 2, 0, -1].map(qty => [material("m1", qty)]);
        assert.deepEqual(await daysWithNews(shop, steps), [1, 4, 6]);
        assert.deepEqual(states(await shop.alerts()), [
            ["2026-03-15", false],
            ["2026-03-10", true],
        ]);
    });

    it("without reminders, alerts on a lot entering the window and on its expiring", async () => {
        const shop = await openShop(server);
        await shop.settings({ dailyReminders: false, expiryDays: 1 });
        const steps = [[withLot("m1", "2026-03-12")], [], [], [], []];
        assert.deepEqual(await daysWithNews(shop, steps), [2, 4]);
    });

    it("evaluates for a member who links later, by their own settings", async () => {
        const shop = await openShop(server);
        await shop.settings({ lowStock: 0 });
        await shop.stock(material("m1", 4));
        const partner = await server.owner(shop.company);
        assert.deepEqual(refIds(await shop.alerts({}, partner)), ["m1"]);
        assert.deepEqual(await shop.alerts(), []);
    });

    it("resolves the alert of a deleted material, and drops it after 90 days", async () => {
        const shop = await openShop(server);
        await shop.settings({ dailyReminders: false });
        await shop.stock(material("m1", 4), material("m2", 4));
        await shop.sync({
            deleted: { materials: [{ id: "m1", storeId: "s1" }] },
        });
        shop.nextDay(90);
        await server.runChores();
        assert.deepEqual(refIds(await shop.alerts({ resolved: true })), ["m1"]);
        shop.nextDay();
        await server.runChores();
        assert.deepEqual(refIds(await shop.alerts()), ["m2"]);
    });

    it("keeps no alert of a sync that is refused", async () => {
        const shop = await openShop(server);
        await shop.sync({ takenAt: "2026-03-10T12:00:00Z" });
        const late = {
            takenAt: "2026-03-10T11:00:00Z",
            materials: [material("m1", 1)],
        };
        assert.equal((await server.trySync(shop.company, late)).status, 409);
        assert.deepEqual(await shop.alerts(), []);
    });
});
