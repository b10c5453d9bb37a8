import assert from "node:assert/strict";
import { it } from "node:test";
import { MAX_STATEMENT_ROWS } from "../../core/balances.js";
import { onEachEngine } from "../testing/engines.js";
import { columns, openBooks, operation, party } from "./testing/books.js";

const LEDGER = "/parties/p/ledger";
const LARGEST = "99999999999999.9999";

onEachEngine("ledger", server => {
    const booksWith = (balance, operations, more) =>
        openBooks(server, { parties: [party("p", balance, more)], operations });
    const changesOf = async (books, query) =>
        columns(await books.readAll(LEDGER, query), "operationId", "change");

    it("opens a range at the balance that earlier movements left", async () => {
        const books = await booksWith("140", [
            operation("a", "sale", "2026-02-28", "100"),
            operation("b", "sale", "2026-03-01", "40"),
        ]);
        const ends = async query => {
            const page = await books.read(LEDGER, query);
            return [page.opening, page.closing, page.broughtForward];
        };
        assert.deepEqual(await ends({ from: "2026-03-01" }), [
            "100",
            "140",
            null,
        ]);
        assert.deepEqual(await ends({ to: "2026-02-28" }), ["0", "100", "0"]);
    });

    it("places a back-dated receipt, and brings forward what is unexplained", async () => {
        const books = await booksWith("150", [
            operation("a", "sale", "2026-03-01", "100"),
            operation("b", "sale", "2026-03-10", "50"),
        ]);
        await books.sync({
            parties: [party("p", "120")],
            operations: [operation("c", "receipt", "2026-03-05", "30")],
        });
        const { items } = await books.read(LEDGER);
        assert.deepEqual(
            items.map(row => row.balance),
            ["120", "70", "100"],
        );
        await books.sync({ parties: [party("p", "145")] });
        assert.equal((await books.read(LEDGER)).broughtForward, "25");
    });

    it("follows a party that arrives late and then changes kind", async () => {
        const effects = [{ currency: "USD", amount: "-7" }];
        const books = await openBooks(server, {
            operations: [
                operation("a", "purchase", "2026-03-01", "10"),
                operation("b", "payment", "2026-03-02", "9000", {
                    currency: "IQD",
                    effects,
                }),
            ],
        });
        assert.equal((await books.get(LEDGER)).status, 410);
        await books.sync({ parties: [party("p", "3")] });
        assert.deepEqual(await changesOf(books), [
            ["b", "-7"],
            ["a", "-10"],
        ]);
        await books.sync({ parties: [party("p", "3", { kind: "supplier" })] });
        assert.deepEqual(await changesOf(books), [
            ["b", "-7"],
            ["a", "10"],
        ]);
        assert.deepEqual(await changesOf(books, { currency: "IQD" }), []);
    });

    it("invents no balance where none was sent, or in a third currency", async () => {
        const books = await booksWith(null, [
            operation("a", "sale", "2026-03-01", "10"),
            operation("b", "sale", "2026-03-01", "5", { currency: "EUR" }),
        ]);
        for (const [currency, change] of [
            ["USD", "10"],
            ["EUR", "5"],
        ]) {
            const page = await books.read(LEDGER, { currency });
            assert.deepEqual(columns(page.items, "change", "balance"), [
                [change, null],
            ]);
            assert.deepEqual(
                [page.opening, page.closing, page.broughtForward],
                [null, null, null],
            );
        }
        const { movedCurrencies } = await books.read("/parties/p");
        assert.deepEqual(movedCurrencies, ["EUR", "USD"]);
    });

    it("stays exact past 64 bits", async () => {
        const effects = Array(20).fill({ currency: "USD", amount: LARGEST });
        const sales = Array.from({ length: 20 }, (_, index) =>
            operation(`s${index}`, "sale", "2026-03-01", LARGEST),
        );
        const books = await booksWith("0", [
            ...sales,
            operation("e", "sale", "2026-03-02", "1", { effects }),
        ]);
        const { items, opening } = await books.read(LEDGER, { limit: 1 });
        assert.equal(items[0].change, "1999999999999999.998");
        assert.equal(opening, "-3999999999999999.996");
    });

    it("gives a later page the balances of its own moment", async () => {
        const books = await booksWith(
            "3",
            ["a", "b", "c"].map(id => operation(id, "sale", "2026-03-05", "1")),
        );
        const { nextCursor: cursor } = await books.read(LEDGER, { limit: 1 });
        await books.sync({
            parties: [party("p", "112")],
            operations: [
                operation("new", "sale", "2026-03-09", "100"),
                operation("old", "sale", "2026-03-01", "10"),
            ],
            deleted: { operations: ["c"] },
        });
        const page = await books.read(LEDGER, { cursor });
        assert.deepEqual(columns(page.items, "operationId", "balance"), [
            ["b", "12"],
            ["a", "11"],
            ["old", "10"],
        ]);
        assert.deepEqual([page.opening, page.closing], ["0", "112"]);
    });

    it("gives the balance after each day and month that moved it", async () => {
        const books = await booksWith("100", [
            operation("a", "sale", "2026-02-01T10:00:00", "30"),
            operation("b", "sale", "2026-02-01T11:00:00", "20"),
            operation("c", "receipt", "2026-02-20", "5"),
            operation("d", "sale", "2026-04-01", "40"),
        ]);
        const lineOf = async query => {
            const line = await books.read("/parties/p/balance-history", query);
            return [line.opening, ...columns(line.items, "date", "balance")];
        };
        assert.deepEqual(await lineOf({ to: "2026-03-10" }), [
            "15",
            ["2026-02-01", "65"],
            ["2026-02-20", "60"],
        ]);
        assert.deepEqual(await lineOf({ by: "month" }), [
            "15",
            ["2026-02-01", "60"],
            ["2026-04-01", "100"],
        ]);
    });

    it("refuses a statement that is too long, and a foreign cursor", async () => {
        const sales = Array.from(
            { length: MAX_STATEMENT_ROWS + 1 },
            (_, index) =>
                operation(
                    index,
                    "sale",
                    index ? "2026-03-01" : "2026-03-02",
                    "1",
                ),
        );
        const books = await booksWith("5", sales);
        const { status, body } = await books.get("/parties/p/statement");
        assert.deepEqual(
            [status, body.error.code],
            [422, "statement_too_long"],
        );
        const short = await books.read("/parties/p/statement", {
            from: "2026-03-02",
        });
        assert.deepEqual([short.opening, short.items.length], ["4", 1]);
        assert.equal((await books.get(LEDGER, { cursor: "x" })).status, 422);
    });
});
