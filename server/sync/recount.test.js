// After any sequence of uploads, edits and deletions, what the server maintains equals a
// plain recount of the rows that remain.
import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { OPERATION_TYPES } from "../../core/records.js";
import { abs, compare, sum, toDecimal, toUnits } from "../../core/money.js";
import { onEachEngine } from "../testing/engines.js";

const DAYS = [
    "2025-12-31",
    "2026-01-01",
    "2026-01-31",
    "2026-02-14",
    "2026-03-10",
];
const day = fc.constantFrom(...DAYS);
const id = fc.constantFrom(..."abcdefgh");
const currency = fc.constantFrom("IQD", "USD");
const LARGEST = 10n ** 18n - 1n;
const amount = fc.bigInt({ min: -LARGEST, max: LARGEST }).map(toDecimal);
const range = fc.tuple(day, day).map(days => {
    const [from, to] = days.sort();
    return { from, to };
});

const operation = fc.record({
    id,
    type: fc.constantFrom("sale", "sale", ...OPERATION_TYPES),
    date: fc
        .tuple(day, fc.constantFrom("", "T00:00:00", "T23:59:59"))
        .map(it => it.join("")),
    storeId: fc.constantFrom(null, "s1", "s2"),
    partyId: fc.constantFrom(null, "p1", "p2"),
    currency,
    total: amount,
    lines: fc.option(
        fc.array(
            fc.record({
                materialId: fc.constantFrom("m1", "m2", "m3"),
                qty: fc.integer({ min: -2, max: 9 }),
                price: amount,
            }),
            { maxLength: 3 },
        ),
    ),
});

const upload = fc
    .record({
        operations: fc.uniqueArray(operation, {
            selector: it => it.id,
            maxLength: 6,
        }),
        summaries: fc.array(fc.record({ date: day, currency, sales: amount }), {
            maxLength: 1,
        }),
        removed: fc.array(id, { maxLength: 2 }),
        complete: fc.option(range, { freq: 2 }),
    })
    .map(({ removed, complete, ...rows }) => ({
        ...rows,
        deleted: {
            operations: removed.filter(
                it => !rows.operations.some(row => row.id === it),
            ),
        },
        complete: { operations: complete, summaries: complete },
    }));

const isWithin = ({ date }, { from, to }) =>
    from <= date.slice(0, 10) && date.slice(0, 10) <= to;

const replay = uploads => {
    const [operations, summaries] = [new Map(), new Map()];
    for (const body of uploads) {
        const linesBefore = new Map(
            [...operations].map(([key, it]) => [key, it.lines]),
        );
        const { operations: complete } = body.complete;
        for (const rows of complete ? [operations, summaries] : []) {
            for (const [key, row] of rows)
                if (isWithin(row, complete)) rows.delete(key);
        }
        for (const key of body.deleted.operations) operations.delete(key);
        for (const row of body.operations) {
            operations.set(row.id, {
                ...row,
                lines: row.lines ?? linesBefore.get(row.id) ?? [],
            });
        }
        for (const row of body.summaries)
            summaries.set(row.date + row.currency, row);
    }
    return {
        operations: [...operations.values()],
        summaries: [...summaries.values()],
    };
};

/** Adds up `[key, units]` pairs, as decimals by key. */
const addUp = pairs => {
    const keys = new Set(pairs.map(([key]) => key));
    const totalOf = key =>
        sum(pairs.filter(it => it[0] === key).map(it => it[1]));
    return Object.fromEntries(
        [...keys].map(key => [key, toDecimal(totalOf(key))]),
    );
};

const keep = (totals, isKept) =>
    Object.fromEntries(
        Object.entries(totals).filter(([, it]) =>
            isKept(compare(toUnits(it), 0n)),
        ),
    );

const recount = (stored, query) => {
    const isShown = row =>
        isWithin(row, query) &&
        (!query.storeId || row.storeId === query.storeId);
    const operations = stored.operations.filter(isShown);
    const sales = operations.filter(it => it.type === "sale");
    const dayKey = it => it.date.slice(0, 10) + it.currency;
    const sent = stored.summaries
        .filter(isShown)
        .map(it => [dayKey(it), it.sales]);
    const lineAmounts = sales.flatMap(({ currency, total, lines }) => {
        const isUnsignedReturn =
            total.startsWith("-") && lines.every(it => it.qty >= 0);
        return lines.map(({ materialId, qty, price }) => {
            const value = toUnits(price) * BigInt(qty);
            return [
                currency + materialId,
                isUnsignedReturn ? -abs(value) : value,
            ];
        });
    });
    const clientAmounts = sales
        .filter(it => it.partyId)
        .map(it => [it.currency + it.partyId, toUnits(it.total)]);
    return {
        totals: addUp(
            operations.map(it => [it.type + it.currency, toUnits(it.total)]),
        ),
        sales: keep(
            {
                ...addUp(sales.map(it => [dayKey(it), toUnits(it.total)])),
                ...Object.fromEntries(sent),
            },
            sign => sign !== 0,
        ),
        sellers: keep(addUp(lineAmounts), sign => sign > 0),
        clients: keep(addUp(clientAmounts), sign => sign > 0),
    };
};

const maintained = async ({ owner, path }, query) => {
    const read = async (url, toEntry) => {
        const { items } = await owner.read(`${path}/${url}`, query);
        return Object.fromEntries(
            items.filter(it => it.count !== 0).map(toEntry),
        );
    };
    return {
        totals: await read("operation-totals", it => [
            it.type + it.currency,
            it.total,
        ]),
        sales: keep(
            await read("summaries", it => [it.date + it.currency, it.sales]),
            sign => sign !== 0,
        ),
        sellers: await read("best-sellers", it => [
            it.currency + it.materialId,
            it.amount,
        ]),
        clients: await read("top-clients", it => [
            it.currency + it.partyId,
            it.amount,
        ]),
    };
};

onEachEngine("maintained totals", server => {
    it("equal a plain recount", () =>
        fc.assert(
            fc.asyncProperty(
                fc.array(upload, { minLength: 1, maxLength: 7 }),
                range,
                async (uploads, someDays) => {
                    const trade = await server.trading({});
                    for (const body of uploads)
                        await server.sync(trade.company, body);
                    const stored = replay(uploads);
                    const allDays = { from: "2025-12-01", to: "2026-03-31" };
                    for (const query of [
                        allDays,
                        someDays,
                        { ...allDays, storeId: "s1" },
                    ]) {
                        assert.deepEqual(
                            await maintained(trade, query),
                            recount(stored, query),
                        );
                    }
                },
            ),
            { seed: 20260310, numRuns: 40 },
        ));
});
