import assert from "node:assert/strict";
import { before, it } from "node:test";
import { BUCKETS } from "../../core/ageing.js";
import { onEachEngine } from "../testing/engines.js";
import { uploadDemo } from "./upload.js";

onEachEngine("the demo's companies", server => {
    let wholesaler, pharmacy, owner;
    const items = (path, query) => owner.readAll(path, query);

    before(async () => {
        ({ wholesaler, pharmacy } = await uploadDemo(server, server.clock()));
        owner = await server.owner(wholesaler);
        await owner.post("/companies/link", {
            customerCode: pharmacy.customerCode,
        });
    });

    it("make a profit every whole month, sent by one and estimated for the other", async () => {
        const range = { from: "2025-11-01", to: "2026-02-28", by: "month" };
        for (const company of [wholesaler, pharmacy]) {
            const months = await items(`${company.path}/summaries`, range);
            assert.equal(months.length, company.currencyB ? 8 : 4);
            for (const { profit, profitEstimated } of months) {
                assert.match(profit, /^[1-9]/);
                assert.equal(profitEstimated, company === pharmacy);
            }
        }
    });

    it("have stock in every state", async () => {
        for (const { path } of [wholesaler, pharmacy]) {
            const { counts } = await owner.read(`${path}/material-totals`);
            assert.ok(
                Object.values(counts).every(count => count > 0),
                path,
            );
        }
    });

    it("have debt of every age, a history of it, and ledgers that explain it", async () => {
        const { path } = wholesaler;
        const ageing = await items(`${path}/ageing`);
        const dollars = ageing.find(
            row => row.currency === "USD" && row.side === "receivable",
        );
        for (const bucket of BUCKETS)
            assert.match(dollars[bucket], /^[1-9]/, bucket);
        const past = await items(`${path}/balance-history`, {
            from: "2026-02-10",
        });
        assert.ok(new Set(past.map(row => row.receivable)).size > 20);

        const unexplained = [];
        for (const { id, name } of await items(`${path}/parties`)) {
            for (const currency of ["USD", "IQD"]) {
                const ledger = await owner.read(
                    `${path}/parties/${id}/ledger`,
                    { currency },
                );
                if (ledger.broughtForward !== "0")
                    unexplained.push([name, ledger.broughtForward]);
            }
        }
        assert.deepEqual(unexplained, [["Old Souq Traders", "1850"]]);
    });

    it("raise a stock alert and then a balance alert as they trade", async () => {
        await owner.put(
            `${wholesaler.path}/watches/${wholesaler.watchedPartyId}`,
            {},
        );
        const alertsOf = kind =>
            items("/notifications", { companyId: wholesaler.id, kind });
        const low = await alertsOf("low_stock");
        await wholesaler.trade(server.clock());
        assert.equal((await alertsOf("low_stock")).length, low.length + 1);
        await wholesaler.trade(server.clock());
        assert.ok((await alertsOf("balance_change")).length > 0);
    });
});
