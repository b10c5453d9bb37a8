import assert from "node:assert/strict";
import { it } from "node:test";
import { DAY } from "../../core/days.js";
import { NOON, onEachEngine } from "../testing/engines.js";
import { startServer } from "../testing/server.js";
import { manyLow, material, openDevice, openShop } from "./testing/shop.js";

const countOf = items => items.reduce((total, news) => total + news.count, 0);

onEachEngine("The push channel", server => {
    const startSecond = async t => {
        const second = await startServer({
            storage: server.storage,
            now: NOON,
        });
        t.after(() => second.close());
        return second;
    };

    it("delivers each later alert once to each device, unless it was read", async () => {
        const shop = await openShop(server);
        await shop.stock(material("earlier", 1));
        const phone = await openDevice(shop.owner, "phone");
        const tablet = await openDevice(shop.owner, "tablet");
        await shop.stock(material("m1", 1));
        assert.deepEqual(
            (await phone()).map(news => [news.count, news.newest.refId]),
            [[1, "m1"]],
        );
        assert.deepEqual(await phone(), []);
        await shop.owner.post("/notifications/read");
        await shop.stock(material("m2", 1));
        assert.deepEqual(
            [countOf(await phone()), countOf(await tablet())],
            [1, 1],
        );
    });

    it("delivers the alerts of a company linked after registering", async () => {
        const shop = await openShop(server);
        await shop.stock(...manyLow(3));
        const user = await server.signIn();
        const poll = await openDevice(user);
        assert.deepEqual(await poll(), []);
        await user.post("/companies/link", {
            customerCode: shop.company.customerCode,
        });
        assert.equal(countOf(await poll()), 3);
    });

    it("answers 410 for a device that is unregistered, pushed out or another's", async () => {
        const [user, other] = [await server.signIn(), await server.signIn()];
        const statusOf = async (client, pushId, cursor = "v1") =>
            (await client.get(`/push-devices/${pushId}/messages`, { cursor }))
                .status;
        for (let index = 0; index <= 20; index += 1) {
            server.clock.advance(1);
            await openDevice(user, `d${index}`);
        }
        await user.delete("/push-devices/d1");
        assert.deepEqual(
            [
                await statusOf(user, "d0"),
                await statusOf(user, "d1"),
                await statusOf(other, "d2"),
                await statusOf(user, "d2"),
            ],
            [410, 410, 410, 200],
        );
        assert.equal(await statusOf(user, "d2", "nonsense"), 422);
    });

    it("misses and repeats nothing while two servers take syncs of two companies", async t => {
        const second = await startSecond(t);
        const [big, small] = [await openShop(server), await openShop(server)];
        const { owner } = big;
        await owner.post("/companies/link", {
            customerCode: small.company.customerCode,
        });
        const poll = await openDevice(owner);
        const syncs = [server, second].flatMap(through => [
            through.sync(big.company, { materials: manyLow(600) }),
            ...manyLow(8).map(row =>
                through.sync(small.company, { materials: [row] }),
            ),
        ]);
        let delivered = 0;
        for (const sync of syncs.toReversed()) {
            await sync;
            delivered += countOf(await poll());
            delivered += countOf(await poll(second.client(owner.token)));
        }
        assert.equal(delivered, 608);
        assert.equal(
            (await owner.readAll("/notifications", { limit: 200 })).length,
            608,
        );
    });

    it("makes one daily pass when two servers come for it at once", async t => {
        const second = await startSecond(t);
        const shop = await openShop(server);
        await shop.stock(...manyLow(3));
        for (const { clock } of [server, second]) clock.advance(DAY);
        await Promise.all([server.runChores(), second.runChores()]);
        assert.deepEqual(
            (await shop.alerts()).map(alert => alert.seq),
            [6, 5, 4],
        );
    });
});
