import assert from "node:assert/strict";
import { it } from "node:test";
import { onEachEngine } from "../testing/engines.js";

const operation = (id, type, date, total, more) => ({
    id,
    type,
    date,
    total,
    currency: "USD",
    ...more,
});

onEachEngine("summaries", server => {
    const figuresAfter = async (body, query) => {
        const { owner, path } = await server.trading(body);
        return owner.read(`${path}/summaries`, query);
    };
    const today = { date: "2026-03-10", currency: "USD" };

    it("estimates a profit that was not sent, and keeps a sent zero", async () => {
        const sent = { sales: "150", purchases: "1000" };
        const { items } = await figuresAfter({
            summaries: [
                { ...today, ...sent },
                { ...today, ...sent, currency: "IQD", profit: 0 },
            ],
        });
        const shown = { ...today, ...sent, expenses: "0" };
        assert.deepEqual(items, [
            { ...shown, currency: "IQD", profit: "0", profitEstimated: false },
            { ...shown, profit: "-850", profitEstimated: true },
        ]);
    });

    it("puts an operation on the company's day", async () => {
        const { items } = await figuresAfter({
            operations: [
                operation("a", "sale", "2026-03-09T21:30:00Z", "5"),
                operation("b", "sale", "2026-03-09T21:30:00", "7"),
                operation("c", "sale", "2026-03-10", "-2"),
            ],
        });
        assert.deepEqual(
            items.map(item => [item.date, item.sales]),
            [
                ["2026-03-09", "7"],
                ["2026-03-10", "3"],
            ],
        );
    });

    it("lets a summary win, except for one store", async () => {
        const body = {
            summaries: [{ ...today, sales: "1000" }],
            operations: [
                operation("a", "sale", today.date, "16", { storeId: "s1" }),
                operation("b", "sale", today.date, "4"),
            ],
        };
        assert.equal((await figuresAfter(body)).items[0].sales, "1000");
        const { items } = await figuresAfter(body, { storeId: "s1" });
        assert.equal(items[0].sales, "16");
    });

    it("adds beyond 64 bits exactly", async () => {
        const operations = Array.from({ length: 2000 }, (_, index) =>
            operation(index, "sale", today.date, "9000000000000.001"),
        );
        const { items } = await figuresAfter({ operations });
        assert.equal(items[0].sales, "18000000000000002");
    });

    it("sums a month's days within the range, marked if any is estimated", async () => {
        const summaries = [
            { ...today, date: "2026-02-01", sales: 1000, profit: 1000 },
            { ...today, date: "2026-02-28", sales: 10, profit: 3 },
            { ...today, date: "2026-03-01", sales: 20, profit: 4 },
            { ...today, date: "2026-03-02", sales: 30, expenses: 5 },
        ];
        const range = { from: "2026-02-02", to: "2026-03-02", by: "month" };
        const { items } = await figuresAfter({ summaries }, range);
        assert.deepEqual(
            items.map(it => [it.date, it.sales, it.profit, it.profitEstimated]),
            [
                ["2026-02-01", "10", "3", false],
                ["2026-03-01", "50", "29", true],
            ],
        );
    });

    it("says which days the syncs cover", async () => {
        const reply = await figuresAfter({
            takenAt: "2026-03-08T22:00:00Z",
            operations: [operation("a", "receipt", "2026-03-02T10:00", "5")],
        });
        assert.deepEqual(reply, {
            items: [],
            nextCursor: null,
            firstDay: "2026-03-02",
            lastDay: "2026-03-09",
        });
    });

    it("pages when asked to, and refuses a backward or unreal range", async () => {
        const company = await server.addCompany();
        const dates = ["2026-03-01", "2026-03-02", "2026-03-03"];
        const summaries = dates.map(date => ({ ...today, date }));
        await server.sync(company, { summaries });
        const owner = await server.owner(company);
        const path = `${company.path}/summaries`;
        const items = await owner.readAll(path, { limit: 2 });
        assert.deepEqual(
            items.map(item => item.date),
            dates,
        );
        for (const query of [
            { from: dates[1], to: dates[0] },
            { from: "2026-02-30" },
            { limit: 201 },
            { cursor: "nonsense" },
        ]) {
            assert.equal((await owner.get(path, query)).status, 422);
        }
    });
});
