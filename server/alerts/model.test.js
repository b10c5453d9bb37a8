// Random syncs, settings and clock steps against a plain statement of the rules, which
// looks at everything after every step and shares no code with the server.
import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { addDays } from "../../core/days.js";
import { NOON, onEachEngine } from "../testing/engines.js";
import { material, openDevice, openShop } from "./testing/shop.js";

const IDS = ["a", "b"];
const dayNumbered = number => addDays("2026-03-10", number);

const createModel = () => {
    const state = {
        today: 0,
        lowStock: 5,
        expiryDays: 30,
        dailyReminders: true,
        rows: new Map(),
        rules: {},
        alerts: [],
    };

    const troublesOf = (id, kind) =>
        [...state.rows.values()]
            .filter(row => row.id === id && row.tracksStock)
            .flatMap(({ storeId, qty, minQty, lots }) => {
                if (kind === "low_stock") {
                    const threshold =
                        state.rules[id]?.minimum ??
                        Math.max(state.lowStock, minQty ?? 0);
                    return qty <= threshold
                        ? [{ place: storeId, qty, isSevere: qty <= 0 }]
                        : [];
                }
                return lots
                    .filter(
                        lot =>
                            lot.qty > 0 &&
                            lot.day <= state.today + state.expiryDays,
                    )
                    .map(lot => ({
                        place: storeId + dayNumbered(lot.day),
                        qty: lot.qty,
                        isSevere: lot.day < state.today,
                    }));
            });

    /** Says whether a new alert fires. */
    const review = (id, kind) => {
        const troubles = troublesOf(id, kind);
        const last = state.alerts.findLast(
            it => it.id === id && it.kind === kind,
        );
        const isOpen = last?.status === "open";
        if (troubles.length === 0 || state.rules[id]?.muted) {
            if (isOpen)
                last.status = troubles.length === 0 ? "resolved" : "muted";
            return false;
        }
        const isKnown = now =>
            last.troubles.some(
                old =>
                    old.place === now.place && (old.isSevere || !now.isSevere),
            );
        const fires =
            last?.day !== state.today &&
            (!isOpen || state.dailyReminders || !troubles.every(isKnown));
        if (!fires) {
            Object.assign(last, { status: "open", troubles });
            return false;
        }
        if (isOpen) last.status = "replaced";
        state.alerts.push({
            id,
            kind,
            day: state.today,
            status: "open",
            troubles,
        });
        return true;
    };

    return {
        state,
        evaluate: () =>
            IDS.flatMap(id => [
                review(id, "low_stock"),
                review(id, "expiry"),
            ]).filter(Boolean).length,
        listed: () =>
            state.alerts
                .filter(alert => ["open", "resolved"].includes(alert.status))
                .map(({ id, kind, day, status, troubles }) =>
                    [
                        id,
                        kind,
                        dayNumbered(day),
                        status,
                        troubles.map(it => `${it.place}=${it.qty}`).sort(),
                    ].join(" "),
                )
                .sort(),
    };
};

const described = ({ refId, kind, day, resolved, params }) => {
    const places = (params.stores ?? params.lots).map(
        it => `${it.storeId}${it.expiry ?? ""}=${it.qty}`,
    );
    return [
        refId,
        kind,
        day,
        resolved ? "resolved" : "open",
        places.sort(),
    ].join(" ");
};

const between = (min, max) => fc.nat(max - min).map(offset => min + offset);
const place = {
    id: fc.constantFrom(...IDS),
    storeId: fc.constantFrom("s1", "s2"),
};
const row = fc.record({
    ...place,
    qty: between(-1, 9),
    minQty: fc.option(between(0, 9)),
    tracksStock: fc.constantFrom(true, true, true, true, false),
    lots: fc.uniqueArray(
        fc.record({ day: between(-1, 12), qty: between(0, 3) }),
        { maxLength: 2, selector: lot => lot.day },
    ),
});
const step = fc.record({
    daysLater: fc.constantFrom(0, 0, 0, 1, 1, 3),
    action: fc.oneof(
        { weight: 5, arbitrary: fc.record({ row }) },
        fc.record({ removed: fc.record(place) }),
        {
            weight: 2,
            arbitrary: fc.record({
                settings: fc.record({
                    lowStock: between(0, 8),
                    expiryDays: between(1, 5),
                    dailyReminders: fc.boolean(),
                }),
            }),
        },
        fc.record({
            id: place.id,
            rule: fc.record({
                minimum: fc.option(between(0, 12)),
                muted: fc.boolean(),
            }),
        }),
        fc.constant({}),
    ),
});

const act = async (
    server,
    shop,
    state,
    { row: sent, removed, settings, id, rule },
) => {
    if (sent) {
        state.rows.set(sent.id + sent.storeId, sent);
        const lots = sent.lots.map(lot => ({
            expiry: dayNumbered(lot.day),
            qty: lot.qty,
        }));
        await shop.stock(material(sent.id, sent.qty, { ...sent, lots }));
    } else if (removed) {
        state.rows.delete(removed.id + removed.storeId);
        await shop.sync({ deleted: { materials: [removed] } });
    } else if (settings) {
        Object.assign(state, settings);
        await shop.settings(settings);
    } else if (rule && [...state.rows.values()].some(it => it.id === id)) {
        state.rules[id] = rule;
        await shop.rule(id, {
            ...rule,
            minimum: rule.minimum?.toString() ?? null,
        });
    } else {
        await server.runChores();
    }
};

onEachEngine("Stock alerts under random histories", server => {
    it("agree with the rules after every step", () =>
        fc.assert(
            fc.asyncProperty(
                fc.array(step, { minLength: 20, maxLength: 30 }),
                async steps => {
                    server.clock.set(NOON);
                    const shop = await openShop(server);
                    const poll = await openDevice(shop.owner);
                    const model = createModel();
                    for (const { daysLater, action } of steps) {
                        shop.nextDay(daysLater);
                        model.state.today += daysLater;
                        await act(server, shop, model.state, action);
                        const fired = model.evaluate();
                        assert.deepEqual(
                            (await shop.alerts()).map(described).sort(),
                            model.listed(),
                        );
                        const news = await poll();
                        assert.equal(
                            news.reduce((total, it) => total + it.count, 0),
                            fired,
                        );
                    }
                },
            ),
            { seed: 6, numRuns: 12 },
        ));
});
