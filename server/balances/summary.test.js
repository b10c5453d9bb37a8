import assert from "node:assert/strict";
import { it } from "node:test";
import { BUCKETS } from "../../core/ageing.js";
import { addDays } from "../../core/days.js";
import { onEachEngine } from "../testing/engines.js";
import { columns, openBooks, operation, party } from "./testing/books.js";

const ago = days => addDays("2026-03-10", -days);
const POSITION = ["currency", "receivable", "payable", "net"];

onEachEngine("balances summary", server => {
    it("nets nothing between parties, and names the largest on each side", async () => {
        const books = await openBooks(server, {
            parties: [
                party("a", "500"),
                party("b", "-200"),
                party("c", "300", { kind: "supplier" }),
                party("d", null),
            ],
        });
        assert.deepEqual(
            columns(await books.readAll("/balances"), ...POSITION),
            [["USD", "500", "500", "0"]],
        );
        const largest = await books.readAll("/largest-balances", { limit: 2 });
        assert.deepEqual(columns(largest, "side", "partyId", "amount"), [
            ["receivable", "a", "500"],
            ["payable", "c", "300"],
            ["payable", "b", "200"],
        ]);
    });

    it("totals and ages past 64 bits", async () => {
        const parties = Array.from({ length: 2000 }, (_, index) =>
            party(`p${index}`, "9000000000000.001"),
        );
        const books = await openBooks(server, { parties });
        const total = "18000000000000002";
        assert.equal((await books.readAll("/balances"))[0].receivable, total);
        assert.equal(
            (await books.readAll("/party-totals", { q: "p" }))[0].receivable,
            total,
        );
        assert.equal((await books.readAll("/ageing"))[0].undated, total);
    });

    it("takes the oldest debt as paid first, and ages it with no sync", async () => {
        const books = await openBooks(server, {
            parties: [party("p", "110")],
            operations: [
                operation("a", "sale", ago(70), "100"),
                operation("b", "sale", ago(10), "40"),
                operation("c", "receipt", ago(1), "30"),
            ],
        });
        const buckets = async () =>
            columns(await books.readAll("/ageing"), ...BUCKETS);
        assert.deepEqual(await buckets(), [["40", "0", "70", "0", "0"]]);
        // Midnight in Baghdad, 21 days on.
        server.clock.set("2026-03-30T21:00:00Z");
        assert.deepEqual(await buckets(), [["0", "40", "0", "70", "0"]]);
        const inBucket = await books.read("/ageing/parties");
        assert.deepEqual([inBucket.total, inBucket.count], ["70", 1]);
        assert.deepEqual(inBucket.items, [
            { partyId: "p", kind: "client", name: "p", amount: "70" },
        ]);
    });

    it("ages a client's credit as a payable", async () => {
        const books = await openBooks(server, {
            parties: [party("p", "-50")],
            operations: [
                operation("a", "receipt", ago(40), "30"),
                operation("b", "sale", ago(5), "99"),
            ],
        });
        const { ageing } = await books.read("/parties/p");
        assert.deepEqual(
            columns(ageing, "side", "upTo60", "undated", "total"),
            [["payable", "30", "20", "50"]],
        );
    });

    it("keeps each day's last totals, on the day that the data was taken", async () => {
        const at = (takenAt, balance) => ({
            takenAt,
            parties: [party("p", balance)],
        });
        const books = await openBooks(server, at("2026-02-27T10:00:00", "1"));
        await books.sync(at("2026-02-28T10:00:00", "2"));
        await books.sync(at("2026-02-28T23:00:00", "-3"));
        await books.sync({});
        const historyBy = async by =>
            columns(
                await books.readAll("/balance-history", { by }),
                "date",
                "net",
            );
        assert.deepEqual(await historyBy("day"), [
            ["2026-02-27", "1"],
            ["2026-02-28", "-3"],
            ["2026-03-10", "-3"],
        ]);
        assert.deepEqual(await historyBy("month"), [
            ["2026-02-01", "-3"],
            ["2026-03-01", "-3"],
        ]);
    });

    it("gives cash flow per currency, from receipts and payments alone", async () => {
        const books = await openBooks(server, {
            operations: [
                operation("a", "receipt", ago(0), "100"),
                operation("b", "receipt", ago(0), "150000", {
                    currency: "IQD",
                }),
                operation("c", "payment", ago(0), "30", { partyId: null }),
                operation("d", "payment", ago(2), "80"),
                operation("e", "sale", ago(1), "5", { paid: "5" }),
                operation("f", "expense", ago(1), "5"),
            ],
        });
        const flowOf = async query =>
            columns(
                await books.readAll("/cash-flow", query),
                "date",
                "currency",
                "receipts",
                "payments",
                "net",
            );
        assert.deepEqual(await flowOf({ from: ago(1), limit: 1 }), [
            [ago(0), "IQD", "150000", "0", "150000"],
            [ago(0), "USD", "100", "30", "70"],
        ]);
        assert.deepEqual((await flowOf({ by: "month" }))[1], [
            "2026-03-01",
            "USD",
            "100",
            "110",
            "-10",
        ]);
    });
});
