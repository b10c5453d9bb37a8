// Totals per type and currency for a whole filter. It is a job, since a search scans.
import { toDecimal } from "../../core/money.js";
import { OPERATION_TYPES } from "../../core/records.js";
import { joinAmount, splitSum } from "../database/sql.js";
import { sql } from "kysely";
import { readDailyTotals } from "../summaries/dailyTotals.js";
import { readSummaries } from "../summaries/figures.js";
import { selectMatching } from "./filter.js";

const METRIC_OF = { sale: "sales", purchase: "purchases", expense: "expenses" };

const countMatches = async (trx, filter) => {
    const rows = await selectMatching(trx, filter)
        .select(["type", "currency", ...splitSum(sql.ref("total"), "total")])
        .select(eb => eb.fn.countAll().as("count"))
        .groupBy(["type", "currency"])
        .execute();
    return rows.map(({ totalHigh, totalLow, ...row }) => {
        const total = joinAmount(totalHigh, totalLow);
        return { ...row, total, reported: total };
    });
};

/** `reported` is the dashboard's figure: a day's summary, where one was sent. */
const sumDays = async (trx, filter) => {
    const { companyId, types, storeId } = filter;
    const sums = new Map();
    const sumOf = (type, currency) => {
        if (!sums.has(type + currency)) {
            const zeros = { total: 0n, reported: 0n, count: 0n };
            sums.set(type + currency, { type, currency, ...zeros });
        }
        return sums.get(type + currency);
    };
    const summaries = storeId
        ? []
        : await readSummaries(trx, companyId, filter);
    const summarised = new Set(summaries.map(it => it.date + it.currency));
    for (const day of await readDailyTotals(trx, companyId, filter)) {
        const hasSummary = summarised.has(day.date + day.currency);
        for (const type of types) {
            const sum = sumOf(type, day.currency);
            sum.total += day[type];
            sum.count += day[`${type}Count`];
            if (!(hasSummary && METRIC_OF[type])) sum.reported += day[type];
        }
    }
    for (const summary of summaries) {
        for (const type of types.filter(it => METRIC_OF[it])) {
            sumOf(type, summary.currency).reported += summary[METRIC_OF[type]];
        }
    }
    return [...sums.values()].filter(
        ({ currency, count, reported }) =>
            (count || reported) && currency === (filter.currency ?? currency),
    );
};

const rank = ({ type, currency }) =>
    `${OPERATION_TYPES.indexOf(type)}${currency}`;

export const operationTotals = async (database, filter) => {
    const add = filter.words.length || filter.partyId ? countMatches : sumDays;
    const sums = await database.read(trx => add(trx, filter));
    return sums
        .sort((a, b) => (rank(a) < rank(b) ? -1 : 1))
        .map(({ type, currency, count, total, reported }) => ({
            type,
            currency,
            count: Number(count),
            total: toDecimal(total),
            reportedTotal: reported === total ? null : toDecimal(reported),
        }));
};
