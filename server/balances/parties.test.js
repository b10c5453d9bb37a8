import assert from "node:assert/strict";
import { it } from "node:test";
import { onEachEngine } from "../testing/engines.js";
import { columns, openBooks, operation, party } from "./testing/books.js";

const PARTIES = [
    party("big", "500", { balanceB: "-20", name: "Crème 100%" }),
    party("small", "5", { name: "أسواق الأمل" }),
    party("zero", "0", { name: "Zero" }),
    party("credit", "-200", { balanceB: "7", name: "Best" }),
    party("unknown", null, { name: "Ahmed" }),
    party("mill", "300", { kind: "supplier", name: "Mill" }),
];

onEachEngine("party lists", server => {
    const idsIn = async (books, query) => {
        const all = { kind: "client", limit: 2, ...query };
        return (await books.readAll("/parties", all))
            .map(it => it.id)
            .join(" ");
    };

    it("sorts and filters all parties, across pages", async () => {
        const books = await openBooks(server, { parties: PARTIES });
        for (const [query, ids] of [
            [{}, "unknown credit big zero small"],
            [{ sort: "balanceA" }, "big small zero credit unknown"],
            [{ sort: "balanceB" }, "credit big unknown zero small"],
            [
                { sort: "balanceA", kind: undefined },
                "big mill small zero credit unknown",
            ],
            [{ sort: "balanceA", status: "owing" }, "big small credit"],
            [{ sort: "balanceA", status: "credit", limit: 1 }, "credit big"],
            [{ status: "settled" }, "zero"],
            [{ q: "الامل اسواق" }, "small"],
            [{ q: "CREME" }, "big"],
            [{ q: "%" }, "big"],
            [{ q: "e", limit: 1 }, "unknown credit big zero"],
        ]) {
            assert.equal(await idsIn(books, query), ids, JSON.stringify(query));
        }
    });

    it("totals a filter per currency, with no netting and no unknowns", async () => {
        const books = await openBooks(server, { parties: PARTIES });
        const totalsOf = async query => {
            const { items } = await books.read("/party-totals", query);
            return columns(
                items,
                "currency",
                "receivable",
                "payable",
                "unknownCount",
            );
        };
        assert.deepEqual(await totalsOf({ kind: "client" }), [
            ["USD", "505", "200", 1],
            ["IQD", "7", "20", 3],
        ]);
        assert.deepEqual(await totalsOf({ q: "m", status: "owing" }), [
            ["USD", "500", "300", 0],
            ["IQD", "0", "20", 1],
        ]);
        assert.deepEqual(await totalsOf({ q: "ahmed" }), []);
        const { counts } = await books.read("/party-totals", {
            kind: "client",
        });
        assert.deepEqual(counts, { all: 5, owing: 3, credit: 2, settled: 1 });
    });

    it("puts those who owe and have gone longest without paying first", async () => {
        const of = (partyId, type, date, total = "10") =>
            operation(`${partyId} ${date}`, type, date, total, { partyId });
        const books = await openBooks(server, {
            parties: ["late", "prompt", "new", "undated"]
                .map(id => party(id, "10"))
                .concat(party("clear", "0")),
            operations: [
                of("late", "receipt", "2026-01-05T10:00:00"),
                of("late", "receipt", "2026-03-09", "-10"),
                of("prompt", "receipt", "2025-12-01"),
                of("prompt", "receipt", "2026-03-01"),
                of("new", "sale", "2026-03-08"),
                of("clear", "receipt", "2020-01-01"),
            ],
        });
        const query = { sort: "lastPayment" };
        assert.equal(
            await idsIn(books, query),
            "undated late prompt new clear",
        );
        await books.sync({ deleted: { operations: ["prompt 2026-03-01"] } });
        assert.deepEqual(
            columns(
                await books.readAll("/parties", query),
                "id",
                "lastPaymentDay",
                "owingSince",
            ),
            [
                ["undated", null, null],
                ["prompt", "2025-12-01", null],
                ["late", "2026-01-05", null],
                ["new", null, "2026-03-08"],
                ["clear", "2020-01-01", null],
            ],
        );
    });

    it("ignores a second balance in a company with one currency", async () => {
        const parties = [party("p", "0", { balanceB: "9" })];
        const books = await openBooks(
            server,
            { parties },
            { currencyB: undefined },
        );
        assert.equal(await idsIn(books, { status: "settled" }), "p");
        assert.deepEqual(
            columns(await books.readAll("/balances"), "currency", "net"),
            [["USD", "0"]],
        );
    });

    it("lists the longest names, and refuses a cursor out of range", async () => {
        const name = "ﷺ".repeat(500);
        const books = await openBooks(server, {
            parties: ["a", "b", "c"].map(id => party(id, "1", { name })),
        });
        assert.equal(await idsIn(books, { sort: "balanceA" }), "a b c");
        const cursor = Buffer.from(
            JSON.stringify(["9".repeat(30), "", ""]),
        ).toString("base64url");
        const { status } = await books.get("/parties", {
            sort: "balanceA",
            cursor,
        });
        assert.equal(status, 422);
    });
});
