// Reads a /summaries reply: `{ items, firstDay, lastDay }`. A range's `by` is the one that
// the reply was asked with.
import { coveredPart, isWhollyCovered } from "./coverage.js";
import { startOfMonth } from "./days.js";
import { addFigures, METRICS, ZERO_FIGURES } from "./figures.js";
import { percentChange, toUnits } from "./money.js";
import { stepsOf } from "./periods.js";

const inUnits = item => ({
    ...Object.fromEntries(
        METRICS.map(metric => [metric, toUnits(item[metric])]),
    ),
    profitEstimated: item.profitEstimated,
});

const itemsWithin = ({ items }, { from, to, by }) => {
    const first = by === "month" ? startOfMonth(from) : from;
    return items.filter(({ date }) => date >= first && date <= to);
};

/**
 * One currency's figures over a range, or null for no data. Records count even on a day
 * that no sync has reached. `isWhole` says that every day of the range is covered.
 */
export const figuresOver = (reply, range, currency) => {
    const items = itemsWithin(reply, range).filter(
        item => item.currency === currency,
    );
    if (items.length === 0 && !coveredPart(range, reply)) return null;
    return {
        ...items.map(inUnits).reduce(addFigures, ZERO_FIGURES),
        hasRecords: items.length > 0,
        isWhole: isWhollyCovered(range, reply),
    };
};

/** A range's days or months, each as `{ date, from, to, figures }`. */
export const figuresByStep = (reply, range, currency) =>
    stepsOf(range).map(step => ({
        ...step,
        figures: figuresOver(reply, { ...step, by: range.by }, currency),
    }));

/** `{ percent }` from one period's figures to the next's, or the `lack` that forbids one. */
export const growthOf = (now, before, metric) => {
    if (!now || !before) return { percent: null, lack: "noData" };
    if (!now.isWhole || !before.isWhole)
        return { percent: null, lack: "partial" };
    const percent = percentChange(now[metric], before[metric]);
    return { percent, lack: percent === null ? "zero" : null };
};

/** The company's own currencies, then any other that has records in these replies' ranges. */
const currenciesIn = ({ currencyA, currencyB }, ...parts) => {
    const traded = parts.flatMap(([reply, range]) => itemsWithin(reply, range));
    const others = traded.map(item => item.currency).sort();
    return [...new Set([currencyA, currencyB, ...others].filter(Boolean))];
};

export const rangeBefore = ({ before, by }) => ({ ...before, by });

/** `{ currency, now, before }` for each currency worth showing for a period. */
export const comparePeriod = (company, period, [reply, replyBefore]) => {
    const before = rangeBefore(period);
    return currenciesIn(company, [reply, period], [replyBefore, before]).map(
        currency => ({
            currency,
            now: figuresOver(reply, period, currency),
            before: figuresOver(replyBefore, before, currency),
        }),
    );
};

const GOOD_DIRECTION = { sales: 1n, purchases: 0n, expenses: -1n, profit: 1n };

/** More expenses are bad news, and buying more or less stock is neither good nor bad. */
export const verdictOn = (metric, change) => {
    const gain = GOOD_DIRECTION[metric] * change;
    if (gain === 0n) return "neutral";
    return gain > 0n ? "good" : "bad";
};
