import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { compare } from "../../core/money.js";
import { fold } from "../../core/search.js";
import { readCompany } from "../companies/companies.js";
import { NOON, onEachEngine } from "../testing/engines.js";
import { startServer } from "../testing/server.js";
import { createCatalogues } from "./catalogues.js";
import { material, openShop } from "./testing/shop.js";

const of = fc.constantFrom;
const key = {
    id: of(..."abcdefghijklmnopqrst"),
    storeId: of("s1", "s2", "s3"),
};
const anyRow = fc.record(
    {
        ...key,
        name: of(
            "Rice",
            "rice flour",
            "Crème 12",
            "أرز",
            "ارز بسمتي",
            "Ｚinc",
            "😀 tea",
        ),
        barcode: of(null, "12", "123"),
        qty: fc.integer({ min: -2, max: 9 }),
        lots: fc.array(
            fc.record({
                expiry: of("2026-03-09", "2026-03-10", "2026-06-01"),
                qty: of(0, 1),
            }),
            { maxLength: 2 },
        ),
    },
    { noNullPrototype: true },
);
const keyOf = row => `${row.id} ${row.storeId}`;
const anyStep = fc.record({
    saved: fc.uniqueArray(anyRow, {
        selector: keyOf,
        maxLength: 25,
        size: "max",
    }),
    deleted: fc.uniqueArray(fc.record(key), { selector: keyOf, maxLength: 8 }),
    query: fc.record({
        q: of(undefined, undefined, "r", "rice", "12", "رز", "flour 12"),
        storeId: of(undefined, "s2"),
        status: of(undefined, undefined, "low", "out", "expiring", "expired"),
        sort: of("name", "name", "quantity", "-quantity", "value", "expiry"),
        limit: of(1, 3, 50),
    }),
});

const dates = rows =>
    rows
        .flatMap(row =>
            row.lots.filter(lot => lot.qty > 0).map(lot => lot.expiry),
        )
        .sort();
const total = rows => rows.reduce((qty, row) => qty + row.qty, 0);
const IS = {
    low: row => row.qty <= 5,
    out: row => row.qty <= 0,
    expiring: row => dates([row]).includes("2026-03-10"),
    expired: row => dates([row]).includes("2026-03-09"),
};
const RANK = {
    name: () => 0,
    quantity: total,
    "-quantity": rows => -total(rows),
    value: rows => -total(rows),
    expiry: rows => dates(rows)[0] ?? "9999",
};

/** The list's rules, said as plainly as they can be. */
const plainList = (all, { q = "", storeId, status, sort }) =>
    [...new Set(all.map(row => row.id))]
        .flatMap(id => {
            const rows = all
                .filter(
                    row =>
                        row.id === id && (!storeId || row.storeId === storeId),
                )
                .sort((a, b) => compare(a.storeId, b.storeId));
            const exact = rows.find(row => row.barcode === q);
            const lead =
                exact ??
                rows.find(row =>
                    q
                        .split(" ")
                        .every(word =>
                            fold(`${row.name} ${row.barcode ?? ""}`).includes(
                                word,
                            ),
                        ),
                );
            if (!lead || (status && !rows.some(IS[status]))) return [];
            const place = [
                exact ? 0 : 1,
                RANK[sort](rows),
                fold(lead.name),
                lead.barcode ?? "",
                id,
            ];
            return { place, shown: [id, lead.name, String(total(rows))] };
        })
        .sort((a, b) =>
            a.place.map((part, at) => compare(part, b.place[at])).find(Boolean),
        )
        .map(({ shown }) => shown);

const rowsIn = ({ table }) =>
    table.rows
        .filter(Boolean)
        .map(row => `${keyOf(row)} ${row.qty / 10_000n}`)
        .sort();
const many = (count, more) =>
    Array.from({ length: count }, (_, at) =>
        material(`m${Math.floor(at / 5)}`, { storeId: `s${at % 5}`, ...more }),
    );

onEachEngine("The catalogue in memory", server => {
    const syncElsewhere = async ({ company }, body) => {
        const other = await startServer({ storage: server.storage, now: NOON });
        await other.sync(company, body).finally(other.close);
    };
    const now = ({ company }) =>
        readCompany(server.app.database.db, company.id);

    it("agrees with a plain statement of the rules through random syncs", async () => {
        const shop = await openShop(server, []);
        const stored = new Map();
        for (const { saved, deleted, query } of fc.sample(anyStep, {
            seed: 5,
            numRuns: 80,
        })) {
            const removed = deleted.filter(
                gone => !saved.some(row => keyOf(row) === keyOf(gone)),
            );
            await shop.sync({
                materials: saved.map(row => material(row.id, row)),
                deleted: { materials: removed },
            });
            for (const row of removed) stored.delete(keyOf(row));
            for (const row of saved) stored.set(keyOf(row), row);

            const expected = plainList([...stored.values()], query);
            const ids = expected.map(([id]) => id);
            const listed = await shop.list(query);
            assert.deepEqual(
                listed.map(({ id, name, qty }) => [id, name, qty]),
                expected,
                JSON.stringify(query),
            );
            const { count, counts, sale } = await shop.totals(query);
            const rows = [...stored.values()].filter(
                row =>
                    ids.includes(row.id) &&
                    (!query.storeId || row.storeId === query.storeId),
            );
            const expired = rows.flatMap(row =>
                row.lots.filter(lot => lot.expiry === "2026-03-09"),
            );
            const { stock = "0", expired: expiredValue = "0" } =
                sale.values[0] ?? {};
            assert.deepEqual(
                [count, counts.low, stock, expiredValue],
                [
                    ids.length,
                    plainList([...stored.values()], { ...query, status: "low" })
                        .length,
                    String(total(rows) * 8),
                    String(total(expired) * 8),
                ],
            );
            assert.deepEqual(
                [...new Set((await shop.exported(query)).map(row => row.id))],
                ids,
            );
        }
    });

    it("follows a sync that another server took", async () => {
        const shop = await openShop(server, [material("a"), material("b")]);
        assert.deepEqual(await shop.ids(), ["a", "b"]);
        await syncElsewhere(shop, {
            materials: [material("c")],
            complete: { materials: true },
        });
        assert.deepEqual(await shop.ids(), ["c"]);
    });

    it("loads in chunks that split a material, and afresh after a large sync", async () => {
        const shop = await openShop(server, many(21));
        const catalogueOf = createCatalogues(server.app.database, {
            bytes: 1e6,
            chunk: 3,
            patch: 4,
        });
        const first = await catalogueOf(await now(shop));
        assert.equal(rowsIn(first).length, 21);

        await shop.sync({ materials: many(2, { qty: "1" }) });
        assert.equal(await catalogueOf(await now(shop)), first);

        await shop.sync({ materials: many(21, { qty: "2" }) });
        const second = await catalogueOf(await now(shop));
        assert.notEqual(second, first);
        assert.deepEqual(
            rowsIn(second),
            many(21)
                .map(row => `${keyOf(row)} 2`)
                .sort(),
        );
    });

    it("makes up for a sync that lands while it loads", async () => {
        const shop = await openShop(server, many(10));
        const { database } = server.app;
        const syncs = [
            {
                materials: many(1, { qty: "3" }),
                deleted: { materials: [{ id: "m0", storeId: "s1" }] },
            },
        ];
        const db = database.db.withPlugin({
            transformQuery: ({ node }) => node,
            transformResult: async ({ result }) => {
                if (result.rows[0]?.storeId && syncs.length > 0)
                    await syncElsewhere(shop, syncs.pop());
                return result;
            },
        });
        const catalogueOf = createCatalogues(
            { ...database, db },
            { bytes: 1e6, chunk: 3, patch: 4 },
        );
        const rows = rowsIn(await catalogueOf(await now(shop)));
        assert.deepEqual(
            [rows.length, ...rows.slice(0, 2)],
            [9, "m0 s0 3", "m0 s2 10"],
        );
    });

    it("keeps within its memory, and still serves a company that is larger than that", async () => {
        const [one, two] = [
            await openShop(server, many(20)),
            await openShop(server, many(20)),
        ];
        const catalogueOf = createCatalogues(server.app.database, {
            bytes: 2000,
            chunk: 50,
            patch: 50,
        });
        const first = await catalogueOf(await now(one));
        assert.equal(await catalogueOf(await now(one)), first);
        await catalogueOf(await now(two));
        const again = await catalogueOf(await now(one));
        assert.notEqual(again, first);
        assert.deepEqual(rowsIn(again), rowsIn(first));
    });
});
