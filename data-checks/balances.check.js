import assert from "node:assert/strict";
import { before, describe, it } from "node:test";
import { BUCKETS } from "../core/ageing.js";
import { sum, toDecimal, toUnits } from "../core/money.js";
import { pushDataSet, useDataSet } from "./load.js";

describe("classicmodels balances", () => {
    const data = useDataSet("classicmodels", { now: "2005-06-10T20:00:00Z" });
    const read = (path, query) =>
        data.owner.read(data.company.path + path, query);
    const readAll = (path, query) =>
        data.owner.readAll(data.company.path + path, query);

    // The files hold no balances, so each is taken as the customer's orders less its payments.
    before(async () => {
        const { parties, operations } = await pushDataSet("classicmodels", [
            "--dry-run",
        ]);
        const signed = ({ type, total }) =>
            (type === "sale" ? 1n : -1n) * toUnits(total);
        const balanceOf = ({ id }) =>
            sum(operations.filter(row => row.partyId === id).map(signed));
        await data.server.sync(data.company, {
            parties: parties.map(party => ({
                ...party,
                balanceA: toDecimal(balanceOf(party)),
            })),
        });
    });

    it("21 clients owe 750,351.38, and its ages add up", async () => {
        const [totals] = await readAll("/balances");
        assert.equal(totals.receivable, "750351.38");
        assert.equal(
            (await readAll("/parties", { status: "owing" })).length,
            21,
        );

        const [ageing] = await readAll("/ageing");
        assert.equal(
            toDecimal(sum(BUCKETS.map(name => toUnits(ageing[name])))),
            "750351.38",
        );
        assert.equal(ageing.undated, "0");
    });

    it("customer 141's ledger opens at 0 and closes at 104,950.56", async () => {
        const { opening, closing } = await read("/parties/141/ledger", {
            limit: 7,
        });
        assert.deepEqual([opening, closing], ["0", "104950.56"]);
    });

    it("every customer's operations explain its whole balance", async () => {
        for (const { id } of await readAll("/parties")) {
            assert.equal(
                (await read(`/parties/${id}/ledger`)).broughtForward,
                "0",
                id,
            );
        }
    });
});
