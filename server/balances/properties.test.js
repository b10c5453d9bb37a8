import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { BUCKETS } from "../../core/ageing.js";
import { addDays } from "../../core/days.js";
import { sum, toDecimal, toUnits } from "../../core/money.js";
import { OPERATION_TYPES, PARTY_KINDS } from "../../core/records.js";
import { onEachEngine } from "../testing/engines.js";
import { columns, openBooks, operation, party } from "./testing/books.js";
import { modelAgeing, modelLedger } from "./testing/model.js";

const TODAY = "2026-03-10";
const FIELD_OF = { USD: "balanceA", IQD: "balanceB" };

const rarely = arbitrary =>
    fc.oneof(
        { arbitrary: fc.constant(null), weight: 3 },
        { arbitrary, weight: 1 },
    );
const amount = fc
    .oneof(
        { arbitrary: fc.bigInt(-30n, 99n).map(it => it * 5001n), weight: 12 },
        { arbitrary: fc.bigInt(1n - 10n ** 18n, 10n ** 18n - 1n), weight: 1 },
    )
    .map(toDecimal);
const day = fc
    .constantFrom(-4, 0, 30, 31, 60, 61, 90, 91, 400)
    .map(days => addDays(TODAY, -days));
const currency = fc.constantFrom("USD", "USD", "USD", "IQD", "EUR");
const partyId = fc.constantFrom("p", "q");
const operationId = fc.nat(40).map(String);
const byId = (arbitrary, options) =>
    fc.uniqueArray(arbitrary, {
        selector: row => row.id,
        size: "max",
        ...options,
    });

const anyParty = fc.record({
    id: partyId,
    kind: fc.constantFrom(...PARTY_KINDS),
    name: fc.constant("Name"),
    balanceA: fc.option(amount, { freq: 10 }),
    balanceB: fc.option(amount),
});
const anyOperation = fc.record({
    id: operationId,
    type: fc.constantFrom(...OPERATION_TYPES),
    date: fc
        .tuple(day, fc.constantFrom("", "T00:00:00", "T23:59:59"))
        .map(parts => parts.join("")),
    partyId: fc.option(partyId, { freq: 10 }),
    currency,
    total: amount,
    paid: rarely(amount),
    effects: rarely(
        fc.array(fc.record({ currency, amount }), { maxLength: 3 }),
    ),
});
const anyStep = fc.record({
    parties: byId(anyParty, { maxLength: 2 }),
    operations: byId(anyOperation, { maxLength: 25 }),
    deleted: fc.record({
        parties: rarely(fc.tuple(partyId)),
        operations: fc.array(operationId, { maxLength: 5 }),
    }),
    range: fc.tuple(day, day).map(days => days.sort()),
    ends: fc.subarray(["from", "to"]),
    limit: fc.integer({ min: 1, max: 6 }),
});

const applyStep = async (books, state, step) => {
    const body = { deleted: {} };
    for (const part of ["parties", "operations"]) {
        body[part] = step[part];
        body.deleted[part] = (step.deleted[part] ?? []).filter(
            id => !step[part].some(row => row.id === id),
        );
        for (const id of body.deleted[part]) state[part].delete(id);
        for (const row of step[part]) state[part].set(row.id, row);
    }
    await books.sync(body);
};

const accountsOf = ({ parties, operations }) =>
    [...parties.values()].flatMap(party =>
        Object.entries(FIELD_OF).flatMap(([code, field]) => {
            const balance = toUnits(party[field]);
            if (balance === null) return [];
            const isOwed = balance > 0n === (party.kind === "client");
            return {
                party,
                currency: code,
                side: isOwed ? "receivable" : "payable",
                ledger: modelLedger(
                    [...operations.values()],
                    party,
                    code,
                    balance,
                ),
            };
        }),
    );

const checkLedger = async (books, account, { range, ends, limit }) => {
    const from = ends.includes("from") ? range[0] : undefined;
    const to = ends.includes("to") ? range[1] : undefined;
    const query = { currency: account.currency, from, to };
    const { start, rows } = account.ledger;
    const earlier = rows.filter(it => it.date < from);
    const inside = rows.filter(
        it => !(it.date < from || it.date.slice(0, 10) > to),
    );
    const opening = earlier.at(-1)?.balance ?? start;
    const closing = opening + sum(inside.map(it => it.change));

    const path = `/parties/${account.party.id}`;
    const items = [];
    let cursor;
    do {
        const page = await books.read(`${path}/ledger`, {
            ...query,
            limit,
            cursor,
        });
        assert.deepEqual(
            [page.opening, page.closing],
            [opening, closing].map(toDecimal),
        );
        items.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual(
        columns(items, "operationId", "change", "balance"),
        inside
            .reverse()
            .map(it => [it.id, toDecimal(it.change), toDecimal(it.balance)]),
    );
    const statement = await books.read(`${path}/statement`, query);
    assert.deepEqual(
        [statement.opening, statement.items],
        [toDecimal(opening), items],
    );
};

const checkAgeing = async (books, accounts) => {
    const debts = accounts.flatMap(account =>
        modelAgeing(account.ledger, TODAY).map(it => ({ ...account, ...it })),
    );
    const totalOf = wanted =>
        toDecimal(
            sum(
                debts
                    .filter(debt =>
                        Object.keys(wanted).every(
                            key => debt[key] === wanted[key],
                        ),
                    )
                    .map(debt => debt.amount),
            ),
        );
    const ageing = await books.readAll("/ageing");
    const totals = await books.readAll("/balances");
    for (const code of Object.keys(FIELD_OF)) {
        for (const side of ["receivable", "payable"]) {
            const scope = { currency: code, side };
            const found = ageing.find(
                it => it.currency === code && it.side === side,
            );
            const position = totals.find(it => it.currency === code);
            assert.equal(found?.total ?? "0", totalOf(scope));
            assert.equal(position?.[side] ?? "0", totalOf(scope));
            for (const bucket of found ? BUCKETS : []) {
                assert.equal(found[bucket], totalOf({ ...scope, bucket }));
                if (found[bucket] === "0") continue;
                const parties = await books.readAll("/ageing/parties", {
                    ...scope,
                    bucket,
                    limit: 1,
                });
                assert.equal(
                    toDecimal(sum(parties.map(it => toUnits(it.amount)))),
                    found[bucket],
                );
            }
        }
    }
};

onEachEngine("balances after any syncs", server => {
    const afterEachSync = check =>
        fc.assert(
            fc.asyncProperty(
                fc.array(anyStep, { minLength: 3, maxLength: 5 }),
                async steps => {
                    const books = await openBooks(server, {});
                    const state = { parties: new Map(), operations: new Map() };
                    for (const step of steps) {
                        await applyStep(books, state, step);
                        await check(books, accountsOf(state), step);
                    }
                },
            ),
            { seed: 4, numRuns: 15 },
        );

    it("opening plus movements is closing, for any range and page size", () =>
        afterEachSync(async (books, accounts, step) => {
            for (const account of accounts)
                await checkLedger(books, account, step);
        }));

    it("buckets stay right while a steady client's history only grows", () => {
        const small = fc.integer({ min: -20, max: 60 }).map(String);
        const trade = fc.record({
            type: fc.constantFrom("sale", "sale", "receipt"),
            date: day,
            total: small,
        });
        const step = fc.tuple(
            fc.option(fc.integer({ min: -20, max: 150 }), { freq: 3 }),
            fc.array(trade, { maxLength: 3 }),
        );
        const grow = async steps => {
            const books = await openBooks(server, {});
            const state = { parties: new Map(), operations: new Map() };
            for (const [balance, trades] of steps) {
                const sent = party("p", String(balance), { balanceB: null });
                await applyStep(books, state, {
                    parties: balance === null ? [] : [sent],
                    operations: trades.map(({ type, date, total }, place) =>
                        operation(
                            `${state.operations.size + place}`,
                            type,
                            date,
                            total,
                        ),
                    ),
                    deleted: {},
                });
                await checkAgeing(books, accountsOf(state));
            }
        };
        return fc.assert(
            fc.asyncProperty(fc.array(step, { minLength: 12 }), grow),
            { seed: 4, numRuns: 6 },
        );
    });

    it("buckets match paying the oldest first, and add up to the debt", () =>
        afterEachSync(checkAgeing));
});
