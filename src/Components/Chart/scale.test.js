import fc from "fast-check";
import { toDecimal, toUnits } from "../../../core/money";
import { runsOf, splitRuns } from "./paths";
import { geometryOf, labelledIndexes, ticksFor } from "./scale";

const ticksOf = (...values) => ticksFor(values.map(toUnits)).map(toDecimal);
const BOX = {
    low: 0n,
    high: 10n,
    width: 120,
    height: 100,
    inset: { x: 10, y: 0 },
};

it("picks round ticks that include zero", () => {
    expect(ticksOf("430", null, "870")).toEqual([
        "0",
        "200",
        "400",
        "600",
        "800",
        "1000",
    ]);
    expect(ticksOf("-850", "120")).toEqual(["-1000", "-500", "0", "500"]);
    expect(ticksOf("0", null)).toEqual(["0", "1", "2", "3", "4"]);
});

it("spans any amounts with two to six ticks", () => {
    const amounts = fc.array(
        fc.bigInt({ min: -(10n ** 22n), max: 10n ** 22n }),
    );
    const holds = values => {
        const ticks = ticksFor(values);
        expect(ticks).toContain(0n);
        expect(ticks.length >= 2 && ticks.length <= 6).toBe(true);
        expect(
            values.every(value => value >= ticks[0] && value <= ticks.at(-1)),
        ).toBe(true);
    };
    fc.assert(fc.property(amounts, holds), { seed: 2 });
});

it("centres a lone point and bars, and finds the date nearest a finger", () => {
    expect(geometryOf({ ...BOX, count: 1 }).x(0)).toBe(60);
    expect(geometryOf({ ...BOX, count: 2, banded: true }).x(0)).toBe(35);
    const { indexAt } = geometryOf({ ...BOX, count: 5 });
    expect([-40, 22, 23, 500].map(indexAt)).toEqual([0, 0, 1, 4]);
});

it("names the last date, and as many others as fit", () => {
    expect(labelledIndexes(7, 40, 64)).toEqual([0, 2, 4, 6]);
    expect(labelledIndexes(1, 300, 64)).toEqual([0]);
});

it("breaks the line at no data but not at zero, and sets unfinished steps apart", () => {
    const runs = runsOf([null, 1n, null, 0n, 2n, 3n]);
    expect(runs).toEqual([[1], [3, 4, 5]]);
    expect(splitRuns(runs, [5])).toEqual({
        firm: [[1], [3, 4], [5]],
        open: [[4, 5]],
    });
});
