import assert from "node:assert/strict";
import { it } from "node:test";
import { onEachEngine } from "../testing/engines.js";
import { manyLow, material, openDevice, openShop } from "./testing/shop.js";

const unreadIds = alerts =>
    alerts.filter(alert => !alert.read).map(alert => alert.refId);

onEachEngine("Notifications", server => {
    it("folds 1,000 low items into one group and one message, under a balance change", async () => {
        const shop = await openShop(server, { premium: true });
        await shop.balance("1");
        await shop.watch();
        await shop.balance("2");
        const poll = await openDevice(shop.owner);
        await shop.stock(...manyLow(999), material("out", 0));

        assert.deepEqual(
            (await poll()).map(news => [news.kind, news.count]),
            [["low_stock", 1000]],
        );
        const { items, unread } = await shop.groups();
        assert.deepEqual(
            items.map(group => [
                group.kind,
                group.count,
                group.isFolded,
                group.alerts[0].refId,
            ]),
            [
                ["balance_change", 1, false, "p1"],
                ["low_stock", 1000, true, "out"],
            ],
        );
        assert.deepEqual(
            unread.map(total => [total.count, total.entries]),
            [
                [1, 1],
                [1000, 1],
            ],
        );
        const listed = await shop.alerts({
            kind: "low_stock",
            day: "2026-03-10",
            resolved: false,
        });
        assert.equal(new Set(listed.map(alert => alert.id)).size, 1000);
    });

    it("pages groups by day, and does not count resolved alerts as unread", async () => {
        const shop = await openShop(server);
        await shop.stock(material("m1", 1));
        shop.nextDay();
        await shop.stock(
            material("m1", 50),
            material("m2", 1),
            material("m3", 1),
        );
        await shop.stock(material("m3", 50));
        const groups = await shop.owner.readAll("/notification-groups", {
            limit: 1,
        });
        assert.deepEqual(
            groups.map(group => [
                group.day,
                group.resolved,
                group.unread,
                group.alerts[0].refId,
            ]),
            [
                ["2026-03-11", false, 1, "m2"],
                ["2026-03-11", true, 0, "m3"],
                ["2026-03-10", true, 0, "m1"],
            ],
        );
        assert.deepEqual((await shop.groups({ kind: "expiry" })).items, []);
    });

    it("marks one, then those seen so far, then all", async () => {
        const shop = await openShop(server);
        await shop.stock(material("m1", 1), material("m2", 2));
        const [first] = await shop.alerts();
        assert.equal(
            (await shop.owner.post(`/notifications/${first.id}/read`)).status,
            200,
        );
        assert.deepEqual(unreadIds(await shop.alerts()), ["m2"]);
        await shop.stock(material("m3", 1));
        await shop.owner.post("/notifications/read", {
            companyId: shop.company.id,
            upTo: first.seq,
        });
        await shop.owner.post("/notifications/read", { kind: "expiry" });
        assert.deepEqual(unreadIds(await shop.alerts()), ["m3"]);
        await shop.owner.post("/notifications/read");
        assert.deepEqual((await shop.groups()).unread, []);
    });

    it("lists all of a user's companies newest first, and nobody else's", async () => {
        const [own, second, foreign] = [
            await openShop(server),
            await openShop(server),
            await openShop(server),
        ];
        await own.owner.post("/companies/link", {
            customerCode: second.company.customerCode,
        });
        for (const [index, shop] of [own, second, foreign, own].entries()) {
            server.clock.advance(1000);
            await shop.stock(material(`m${index}`, 1));
        }
        const all = await own.owner.readAll("/notifications", { limit: 1 });
        assert.deepEqual(
            all.map(alert => alert.refId),
            ["m3", "m1", "m0"],
        );
        assert.deepEqual(await foreign.alerts({}, own.owner), []);

        for (const shop of [second, foreign]) {
            const [{ id }] = await shop.alerts();
            assert.equal(
                (await own.owner.post(`/notifications/${id}/read`)).status,
                410,
            );
            await own.owner.post("/notifications/read", {
                companyId: shop.company.id,
            });
            assert.equal((await shop.alerts())[0].read, false);
        }
        assert.equal(
            (await (await server.addAgent()).get("/notifications")).status,
            403,
        );
    });

    it("words the text in the reader's language, with the store's present name", async () => {
        const shop = await openShop(server);
        await shop.stock(
            material("m1", 50, { lots: [{ expiry: "2026-03-12", qty: "3" }] }),
        );
        await shop.sync({ stores: [{ id: "s1", name: "الفرع" }] });
        const { body } = await shop.owner.get(
            "/notifications",
            {},
            { "accept-language": "ar-IQ,ar" },
        );
        assert.match(body.items[0].text, /بعد يومين.*الفرع/);
        assert.deepEqual(await shop.alerts({ language: "ar" }), body.items);
    });

    it("gives a revoked member nothing more", async () => {
        const shop = await openShop(server);
        const poll = await openDevice(shop.owner);
        await shop.stock(material("m1", 1));
        await server.revoke(shop.company, shop.owner.contact);
        await shop.stock(material("m2", 1));
        assert.deepEqual(
            [await shop.alerts(), await poll(), (await shop.groups()).items],
            [[], [], []],
        );
    });
});
