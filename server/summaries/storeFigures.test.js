import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { METRICS } from "../../core/figures.js";
import { sum, toUnits } from "../../core/money.js";
import { onEachEngine } from "../testing/engines.js";

const DAY = "2026-03-10";
const RANGE = { from: "2026-03-09", to: DAY };

const numbered = operations =>
    operations.map((operation, id) => ({
        id,
        type: "sale",
        date: DAY,
        currency: "USD",
        ...operation,
    }));

onEachEngine("store figures", server => {
    const readerAfter = async body => {
        const company = await server.addCompany();
        await server.sync(company, body);
        const owner = await server.owner(company);
        return (path = "/store-figures", query = RANGE) =>
            owner.read(company.path + path, query);
    };

    it("lists each store, one that has not arrived, and operations with none", async () => {
        const read = await readerAfter({
            stores: [{ id: "s1", name: "Main" }],
            operations: numbered([
                { storeId: "s1", total: "100" },
                { storeId: "s1", total: "50", date: "2026-03-09T23:59:59" },
                { storeId: "s1", total: "30", type: "purchase" },
                { storeId: "s1", total: "9000", currency: "IQD" },
                { storeId: "s1", total: "999", date: "2026-03-08" },
                { storeId: "s2", total: "999", type: "receipt" },
                { storeId: "late", total: "7" },
                { total: "5", type: "expense" },
            ]),
        });
        const { items, differences } = await read();
        assert.deepEqual(
            items.map(row => [
                row.storeId,
                row.currency,
                ...METRICS.map(metric => row[metric]),
            ]),
            [
                ["late", "USD", "7", "0", "0", "7"],
                ["s1", "IQD", "9000", "0", "0", "9000"],
                ["s1", "USD", "150", "30", "0", "120"],
                [null, "USD", "0", "0", "5", "-5"],
            ],
        );
        assert.deepEqual(differences, []);
    });

    it("says by how much sent summaries differ from the stores", async () => {
        const read = await readerAfter({
            summaries: [
                { date: DAY, currency: "USD", sales: 1000, profit: 10 },
            ],
            operations: numbered([{ storeId: "s1", total: "16" }]),
        });
        assert.deepEqual((await read()).differences, [
            {
                currency: "USD",
                sales: "984",
                purchases: "0",
                expenses: "0",
                profit: "-6",
            },
        ]);
    });

    it("has no data by store before the first operation", async () => {
        const summaries = [{ date: "2026-01-01", currency: "USD", sales: 5 }];
        const alone = await readerAfter({ summaries });
        assert.equal((await alone()).firstDay, null);

        const read = await readerAfter({
            summaries,
            operations: numbered([{ storeId: "s1", total: "16" }]),
        });
        assert.equal((await read("/summaries", {})).firstDay, "2026-01-01");
        assert.equal(
            (await read("/summaries", { storeId: "s1" })).firstDay,
            DAY,
        );
    });

    it("adds beyond 64 bits exactly", async () => {
        const large = { storeId: "s1", total: "9000000000000.001" };
        const read = await readerAfter({
            operations: numbered(Array(2000).fill(large)),
        });
        assert.equal((await read()).items[0].sales, "18000000000000002");
    });

    it("always adds up to the company's figures", async () => {
        const date = fc.constantFrom("2026-03-08", "2026-03-09", DAY);
        const currency = fc.constantFrom("USD", "EUR");
        const amount = fc.integer({ min: -50, max: 500 });
        const body = fc.record({
            summaries: fc.uniqueArray(
                fc.record({
                    date,
                    currency,
                    sales: amount,
                    profit: fc.option(amount),
                }),
                { selector: row => row.date + row.currency, maxLength: 3 },
            ),
            operations: fc
                .array(
                    fc.record({
                        date,
                        currency,
                        total: amount,
                        type: fc.constantFrom(
                            "sale",
                            "purchase",
                            "expense",
                            "payment",
                        ),
                        storeId: fc.constantFrom("s1", "s2", null),
                    }),
                )
                .map(numbered),
        });
        const totalsOf = rows =>
            ["USD", "EUR"].flatMap(code =>
                METRICS.map(metric =>
                    sum(
                        rows
                            .filter(row => row.currency === code)
                            .map(row => toUnits(row[metric])),
                    ),
                ),
            );
        await fc.assert(
            fc.asyncProperty(body, async sent => {
                const read = await readerAfter(sent);
                const { items, differences } = await read();
                assert.deepEqual(
                    totalsOf([...items, ...differences]),
                    totalsOf((await read("/summaries")).items),
                );
            }),
            { seed: 3, numRuns: 25 },
        );
    });
});
