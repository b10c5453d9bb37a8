import { SCALE } from "../../../core/money";

const MOST_INTERVALS = 5n;

const stepsToReach = (size, step) => (size + step - 1n) / step;

/** The lowest and highest of zero and some values. All zeros get some room above them. */
export const extentOf = values => {
    const known = values.filter(value => value !== null);
    const high = known.reduce((a, b) => (b > a ? b : a), 0n);
    const low = known.reduce((a, b) => (b < a ? b : a), 0n);
    return { low, high: high === low ? 4n * SCALE : high };
};

/** Round values, lowest first and evenly spaced, that span zero and all of `values`. */
export const ticksFor = values => {
    const { low, high } = extentOf(values);
    for (let power = 1n; ; power *= 10n) {
        for (const step of [power, power * 2n, power * 5n]) {
            const below = stepsToReach(-low, step);
            const count = below + stepsToReach(high, step);
            if (count > MOST_INTERVALS) continue;
            return Array.from(
                { length: Number(count) + 1 },
                (_, index) => (BigInt(index) - below) * step,
            );
        }
    }
};

/** Where `count` dates, and amounts from `low` to `high`, fall in a box less its `inset`. */
export const geometryOf = ({
    count,
    low,
    high,
    width,
    height,
    inset,
    banded,
}) => {
    const isCentred = banded || count === 1;
    const band = (width - 2 * inset.x) / (isCentred ? count : count - 1);
    const first = inset.x + (isCentred ? band / 2 : 0);
    const y = units =>
        inset.y +
        (Number(high - units) / Number(high - low)) * (height - 2 * inset.y);
    return {
        width,
        height,
        band,
        y,
        zeroY: y(0n),
        x: index => first + index * band,
        indexAt: x =>
            Math.max(0, Math.min(count - 1, Math.round((x - first) / band))),
    };
};

/** The dates to name so that labels do not touch, counted back from the last. */
export const labelledIndexes = (count, band, labelWidth) => {
    const least = Math.ceil(labelWidth / band);
    const indexes = [];
    for (let index = count - 1; index >= 0; index -= least)
        indexes.unshift(index);
    return indexes;
};
