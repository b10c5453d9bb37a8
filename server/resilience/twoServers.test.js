import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { DAY } from "../../core/days.js";
import { NOON } from "../testing/engines.js";
import { material, operation, party } from "../testing/records.js";
import { startServer } from "../testing/server.js";
import { createStorage } from "../testing/storage.js";

describe("two servers on one PostgreSQL", () => {
    let storage, servers, first, second;
    const inTurns = (count, call) =>
        Promise.all(
            Array.from({ length: count }, (_, index) =>
                call(servers[index % 2], index),
            ),
        );

    before(async () => {
        storage = await createStorage("postgres");
        // Both find an empty database, and both try to migrate it.
        servers = await Promise.all(
            [1, 2].map(() => startServer({ storage, now: NOON })),
        );
        [first, second] = servers;
    });

    after(async () => {
        await Promise.all(servers.map(server => server.close()));
        await storage.remove();
    });

    it("share one sign-in limit", async () => {
        const replies = await inTurns(12, server =>
            server
                .client()
                .post("/auth/code", { contact: "owner@example.com" }),
        );
        assert.equal(replies.filter(it => it.status === 200).length, 5);
    });

    it("end on the newest snapshot, and both show it", async () => {
        const { company, owner, path } = await first.trading({
            takenAt: "2026-03-01",
        });
        const shown = async server => {
            const read = async part =>
                (await server.client(owner.token).read(`${path}/${part}`))
                    .items[0];
            return [
                (await read("summaries"))?.sales,
                (await read("materials"))?.qty,
                (await read("parties"))?.balanceA,
            ];
        };
        await inTurns(2, shown);
        const replies = await inTurns(10, (server, index) =>
            server.trySync(company, {
                takenAt: `2026-03-10T10:0${index}:00`,
                operations: [operation("o1", { total: index })],
                materials: [material("m1", { qty: index })],
                parties: [party("p1", { balanceA: index })],
            }),
        );
        assert.ok(replies.every(it => it.status === 200 || it.status === 409));
        assert.deepEqual(await inTurns(2, shown), [[..."999"], [..."999"]]);
    });

    it("raise each alert once, from syncs and from the daily pass", async () => {
        const start = { parties: [party("p1", { balanceA: "1" })] };
        const { company, owner, path } = await second.trading(start, {
            premium: true,
        });
        await owner.put(`${path}/watches/p1`);
        const kinds = async () =>
            (await owner.readAll("/notifications", { companyId: company.id }))
                .map(it => it.kind)
                .sort();
        await inTurns(6, server =>
            server.sync(company, {
                parties: [party("p1", { balanceA: "2" })],
                materials: [
                    material("low", { qty: "1" }),
                    material("ageing", {
                        lots: [{ expiry: "2026-04-10", qty: "9" }],
                    }),
                ],
            }),
        );
        assert.deepEqual(await kinds(), ["balance_change", "low_stock"]);

        for (const server of servers) server.clock.advance(DAY);
        await inTurns(4, server => server.runChores());
        assert.deepEqual(await kinds(), [
            "balance_change",
            "expiry",
            "low_stock",
        ]);
    });
});
