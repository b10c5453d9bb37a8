import assert from "node:assert/strict";
import { it } from "node:test";
import { onEachEngine } from "../testing/engines.js";
import { openShop } from "./testing/shop.js";

onEachEngine("Balance watches", server => {
    const watching = async (balance, options, extras) => {
        const shop = await openShop(server, { premium: true });
        await shop.balance(balance, extras);
        await shop.watch(options);
        return shop;
    };

    /** Oldest first, each as "before>after" and any crossing. */
    const told = async shop =>
        (await shop.alerts())
            .reverse()
            .flatMap(alert => alert.params.changes)
            .map(it => `${it.before}>${it.after} ${it.crossed ?? ""}`.trim());

    const move = async (shop, ...balances) => {
        for (const balance of balances) await shop.balance(balance);
        return told(shop);
    };

    it("gives one alert for both currencies, with old, new and difference", async () => {
        const shop = await watching("500", undefined, { balanceB: "20" });
        await shop.balance("650.5", { balanceB: "-1000" });
        const [alert, ...others] = await shop.alerts();
        assert.deepEqual(others, []);
        assert.deepEqual(
            alert.params.changes.map(it => [
                it.currency,
                it.before,
                it.after,
                it.difference,
            ]),
            [
                ["USD", "500", "650.5", "150.5"],
                ["IQD", "20", "-1000", "-1020"],
            ],
        );
        assert.equal(
            alert.text,
            "Corner Shop: Now owes you 650.50 USD; Before: owes you 500.00, difference +150.50; Now you owe 1,000 IQD; Before: owes you 20, difference -1,020",
        );
    });

    it("has no daily cap, and says nothing of a repeat or a new name", async () => {
        const shop = await watching("1");
        await shop.balance("1", { name: "Renamed" });
        assert.deepEqual(await move(shop, "2", "2", "1"), ["1>2", "2>1"]);
    });

    it("adds up small changes, also when the watch is set again", async () => {
        const shop = await watching("100", { minChangeA: "50" });
        assert.deepEqual(await move(shop, "120", "149.9999"), []);
        await shop.watch();
        assert.deepEqual(await move(shop, "150", "110", "100"), [
            "100>150",
            "150>100",
        ]);
    });

    it("with a limit alone, tells only of crossings", async () => {
        const shop = await watching("100", { limitA: "1000" });
        assert.deepEqual(await move(shop, "900", "1000", "1200", "1500", "0"), [
            "1000>1200 above",
            "1500>0 below",
        ]);
    });

    it("calls out a crossing that is under the smallest change", async () => {
        const shop = await watching("990", {
            limitA: "1000",
            minChangeA: "100",
        });
        assert.deepEqual(await move(shop, "1010", "1050", "1110"), [
            "990>1010 above",
            "1010>1110",
        ]);
    });

    it("never takes an unknown balance for zero", async () => {
        const shop = await watching(null);
        assert.deepEqual(await move(shop, "70", null, "70", null, "80"), [
            "null>70",
            "70>80",
        ]);
        assert.equal(
            (await shop.alerts())[1].params.changes[0].difference,
            null,
        );
    });

    it("follows the debt when a client becomes a supplier", async () => {
        const shop = await watching("500");
        await shop.balance("-500", { kind: "supplier" });
        assert.deepEqual(await told(shop), []);
        await shop.balance("30", { kind: "supplier" });
        assert.match(
            (await shop.alerts())[0].text,
            /you owe 30.00 USD; Before: owes you 500.00/,
        );
    });

    it("outlives a party's removal, and goes on when it returns", async () => {
        const shop = await watching("5");
        const path = `${shop.company.path}/watches`;
        await shop.sync({ deleted: { parties: ["p1"] } });
        const [watch] = await shop.owner.readAll(path);
        assert.deepEqual([watch.name, watch.isListed], ["Corner Shop", false]);
        assert.equal((await shop.owner.put(`${path}/p1`)).status, 410);
        assert.deepEqual(await move(shop, "8"), ["5>8"]);
    });

    it("pauses while the company is not premium, and starts afresh", async () => {
        const shop = await watching("1");
        await server.setPremium(shop.company, false);
        await shop.balance("2");
        const refused = await shop.owner.put(`${shop.company.path}/watches/p1`);
        assert.deepEqual(
            [refused.status, refused.body.error.code],
            [422, "premium_only"],
        );
        await server.setPremium(shop.company, true);
        assert.deepEqual(await move(shop, "2", "3"), ["2>3"]);
    });

    it("alerts only the member who watches, until they stop", async () => {
        const shop = await watching("1");
        const partner = await server.owner(shop.company);
        await shop.balance("2");
        await shop.owner.delete(`${shop.company.path}/watches/p1`);
        assert.deepEqual(await move(shop, "3"), ["1>2"]);
        assert.deepEqual(await shop.alerts({}, partner), []);
    });

    it("accepts an empty body declared as JSON, and refuses bad amounts", async () => {
        const shop = await watching("1");
        const path = `${shop.company.path}/watches/p1`;
        const json = { "content-type": "application/json" };
        assert.equal((await shop.owner.put(path, undefined, json)).status, 200);
        for (const limitA of ["-1", "1,000", "1e5", "1".repeat(15), {}]) {
            const { status, body } = await shop.owner.put(path, { limitA });
            assert.deepEqual(
                [status, body.error.details[0].field],
                [422, "limitA"],
            );
        }
    });
});
