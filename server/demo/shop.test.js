import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
    MINUTE,
    addMonths,
    dayAt,
    dayOf,
    wallTimeAt,
} from "../../core/days.js";
import { SCALE, sum, toUnits } from "../../core/money.js";
import { PHARMACY } from "./pharmacy.js";
import { openShop } from "./shop.js";
import { openShelves } from "./stock.js";
import { WHOLESALER } from "./wholesaler.js";

const NOW = Date.parse("2026-03-10T11:00:00Z");
const shelfKey = (id, storeId) => `${id} ${storeId}`;

/** What a server holds after the history and some live syncs. */
const afterTrading = profile => {
    const shop = openShop(profile, NOW);
    const syncs = [...shop.history];
    for (let turn = 1; turn <= 40; turn += 1)
        syncs.push(shop.trade(NOW + turn * MINUTE));
    const latest = (part, keyOf) => [
        ...new Map(
            syncs.flatMap(sync => sync[part]).map(row => [keyOf(row), row]),
        ).values(),
    ];
    return {
        operations: syncs.flatMap(sync => sync.operations),
        parties: latest("parties", party => party.id),
        materials: latest("materials", row => shelfKey(row.id, row.storeId)),
        summaries: latest("summaries", row => row.date + row.currency),
    };
};

const movesOf = (operation, kind) => {
    if (operation.effects) {
        return operation.effects.map(effect => [
            effect.currency,
            toUnits(effect.amount),
        ]);
    }
    const rest = toUnits(operation.total) - toUnits(operation.paid ?? "0");
    const adds =
        ["sale", "payment"].includes(operation.type) === (kind === "client");
    return [[operation.currency, adds ? rest : -rest]];
};

for (const profile of [WHOLESALER, PHARMACY]) {
    describe(profile.company.name, () => {
        const { currencyA, currencyB, timeZone } = profile.company;
        const { operations, parties, materials } = afterTrading(profile);

        test("each balance is what was brought forward plus the party's operations", () => {
            const listed = [...profile.clients, ...profile.suppliers];
            for (const { id, kind, name, balanceA, balanceB } of parties) {
                const moves = operations
                    .filter(operation => operation.partyId === id)
                    .flatMap(operation => movesOf(operation, kind));
                const moved = currency =>
                    sum(
                        moves
                            .filter(move => move[0] === currency)
                            .map(move => move[1]),
                    );
                const { broughtForward = "0" } = listed.find(
                    party => party.name === name,
                );
                assert.equal(
                    toUnits(balanceA),
                    toUnits(broughtForward) + moved(currencyA),
                );
                assert.equal(
                    toUnits(balanceB),
                    currencyB ? moved(currencyB) : null,
                );
            }
        });

        test("stock is the opening stock plus purchases less sales, and never negative", () => {
            const stock = new Map(
                openShelves(profile)
                    .filter(shelf => shelf.tracksStock !== false)
                    .map(shelf => [
                        shelfKey(shelf.id, shelf.storeId),
                        BigInt(shelf.qty) * SCALE,
                    ]),
            );
            for (const { type, storeId, lines = [] } of operations) {
                for (const { materialId, qty } of lines) {
                    const key = shelfKey(materialId, storeId);
                    if (!stock.has(key)) continue;
                    stock.set(
                        key,
                        stock.get(key) +
                            (type === "sale" ? -1n : 1n) * toUnits(qty),
                    );
                    assert.ok(stock.get(key) >= 0n);
                }
            }
            for (const row of materials.filter(
                ({ tracksStock }) => tracksStock !== false,
            )) {
                assert.equal(
                    toUnits(row.qty),
                    stock.get(shelfKey(row.id, row.storeId)),
                );
                if (row.lots.length === 0) continue;
                assert.equal(
                    sum(row.lots.map(lot => toUnits(lot.qty))),
                    toUnits(row.qty),
                );
            }
        });

        for (const [when, instant] of [
            ["at the stroke of midnight", "2026-01-29T21:00:00Z"],
            ["before opening on the day of rest", "2026-07-03T02:30:00Z"],
            ["late on a leap day", "2028-02-29T20:59:59Z"],
        ]) {
            test(`has every figure for today and nothing later ${when}`, () => {
                const now = Date.parse(instant);
                const today = dayAt(now, timeZone);
                const past = openShop(profile, now).history.flatMap(
                    sync => sync.operations,
                );
                const dates = past.map(operation => operation.date);
                assert.deepEqual(dates, dates.toSorted());
                assert.equal(
                    dayOf(dates[0]),
                    addMonths(today, -profile.months),
                );
                assert.ok(dates.at(-1) <= wallTimeAt(now, timeZone));
                const todays = past.filter(({ date }) => dayOf(date) === today);
                for (const type of ["sale", "purchase", "expense"]) {
                    assert.ok(
                        todays.some(operation => operation.type === type),
                        type,
                    );
                }
            });
        }

        test("the same moment gives the same data", () => {
            assert.deepEqual(
                openShop(profile, NOW).history,
                openShop(profile, NOW).history,
            );
        });
    });
}

test("the wholesaler's summaries equal its operations", () => {
    const { operations, summaries } = afterTrading(WHOLESALER);
    const totals = new Map();
    for (const { date, currency, type, total } of operations) {
        const key = dayOf(date) + currency + type;
        totals.set(key, (totals.get(key) ?? 0n) + toUnits(total));
    }
    assert.ok(summaries.length > 800);
    for (const summary of summaries) {
        for (const type of ["sale", "purchase", "expense"]) {
            const total =
                totals.get(summary.date + summary.currency + type) ?? 0n;
            assert.equal(toUnits(summary[`${type}s`]), total);
        }
    }
});
