import assert from "node:assert/strict";
import { it } from "node:test";
import { MAX_WATCHES } from "../../core/alerts.js";
import { insertRows } from "../database/bulk.js";
import { onEachEngine } from "../testing/engines.js";
import { material, openShop } from "./testing/shop.js";

onEachEngine("Alert preferences", server => {
    it("starts from the defaults, and keeps a setting that is not sent", async () => {
        const shop = await openShop(server);
        const read = () =>
            shop.owner.read(`${shop.company.path}/alert-settings`);
        assert.deepEqual(await read(), {
            lowStock: 5,
            expiryDays: 30,
            dailyReminders: true,
        });
        await shop.settings({
            lowStock: 0,
            expiryDays: 1,
            dailyReminders: false,
        });
        await shop.settings({ lowStock: 100_000, expiryDays: 365 });
        assert.deepEqual(await read(), {
            lowStock: 100_000,
            expiryDays: 365,
            dailyReminders: false,
        });
    });

    it("names the setting that is out of range or no whole number", async () => {
        const shop = await openShop(server);
        const faults = [
            ...[-1, 100_001, 1.5, null, true, "", " ", "few", [3]].map(
                lowStock => ({ lowStock }),
            ),
            ...[0, 366].map(expiryDays => ({ expiryDays })),
            { dailyReminders: null },
        ];
        for (const fault of faults) {
            const { status, body } = await shop.owner.put(
                `${shop.company.path}/alert-settings`,
                fault,
            );
            assert.deepEqual(
                [status, body.error.details[0].field],
                [422, Object.keys(fault)[0]],
            );
        }
    });

    it("lists material rules, and lets one be cleared after its material has gone", async () => {
        const shop = await openShop(server);
        const path = `${shop.company.path}/material-rules`;
        await shop.stock(material("m1", 9), material("m2", 9));
        await shop.rule("m1", { minimum: "2.5" });
        await shop.rule("m1", { muted: true });
        await shop.rule("m2", { muted: true });
        await shop.sync({
            deleted: { materials: [{ id: "m2", storeId: "s1" }] },
        });
        assert.deepEqual(await shop.owner.readAll(path, { limit: 1 }), [
            { materialId: "m1", minimum: "2.5", muted: true, name: "Item m1" },
            { materialId: "m2", minimum: null, muted: true, name: null },
        ]);
        await shop.rule("m2", { muted: false });
        assert.equal((await shop.owner.readAll(path)).length, 1);
        assert.equal((await shop.owner.read(`${path}/m1`)).minimum, "2.5");
        assert.equal(
            (await shop.owner.patch(`${path}/m2`, { muted: true })).status,
            410,
        );
    });

    it("refuses a watch beyond the limit", async () => {
        const shop = await openShop(server, { premium: true });
        await shop.balance("1");
        const watches = Array.from({ length: MAX_WATCHES }, (_, index) => ({
            companyId: shop.company.id,
            userId: shop.owner.user.id,
            partyId: `other${index}`,
            name: "Other",
            partyKind: "client",
        }));
        await server.app.database.write(trx =>
            insertRows(trx, "balanceWatches", watches),
        );
        const { status, body } = await shop.owner.put(
            `${shop.company.path}/watches/p1`,
        );
        assert.deepEqual([status, body.error.code], [422, "limit_reached"]);
    });
});
