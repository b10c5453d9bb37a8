import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { reviewWatch } from "./balanceAlerts.js";
import { abs, toUnits } from "./money.js";

const COMPANY = { currencyA: "USD", currencyB: null };
const RUNS = { seed: 6, numRuns: 300 };
const amount = fc.bigInt(-20n, 20n);
const balances = fc.array(fc.option(amount), { maxLength: 15 });
const partyAt = balanceA => ({
    name: "Shop",
    kind: "client",
    balanceA,
    balanceB: null,
});

/** What a watch set at `start` tells of a run of synced balances. */
const follow = (start, synced, options) => {
    let watch = {
        partyKind: "client",
        lastSeenA: start,
        lastSeenB: null,
        minChangeA: null,
        limitA: null,
        ...options,
    };
    return synced.flatMap((balance, index) => {
        const before = partyAt([start, ...synced][index]);
        const review = reviewWatch(
            watch,
            { before, after: partyAt(balance) },
            COMPANY,
        );
        watch = review.watch;
        return review.params?.changes ?? [];
    });
};

const known = values => values.filter(value => value !== null);

test("alerts join up, and leave less than the smallest change untold", () =>
    fc.assert(
        fc.property(
            amount,
            balances,
            fc.option(fc.bigInt(1n, 10n)),
            (start, synced, minChangeA) => {
                const smallest = minChangeA ?? 1n;
                let told = start;
                for (const change of follow(start, synced, { minChangeA })) {
                    assert.equal(toUnits(change.before), told);
                    assert.ok(abs(toUnits(change.difference)) >= smallest);
                    told += toUnits(change.difference);
                    assert.equal(toUnits(change.after), told);
                }
                assert.ok(
                    abs(known([start, ...synced]).at(-1) - told) < smallest,
                );
            },
        ),
        RUNS,
    ));

test("every crossing of a limit is called out, and nothing else is", () =>
    fc.assert(
        fc.property(
            amount,
            balances,
            fc.bigInt(0n, 10n),
            fc.option(fc.bigInt(1n, 30n)),
            (start, synced, limitA, minChangeA) => {
                const sides = known([start, ...synced]).map(balance =>
                    balance > limitA ? "above" : "below",
                );
                assert.deepEqual(
                    known(
                        follow(start, synced, { limitA, minChangeA }).map(
                            change => change.crossed,
                        ),
                    ),
                    sides.filter(
                        (side, index) => index > 0 && side !== sides[index - 1],
                    ),
                );
            },
        ),
        RUNS,
    ));
