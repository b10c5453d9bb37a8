import { BUCKETS } from "../../core/ageing.js";
import { coverageOf, readCompany, todayOf } from "../companies/companies.js";
import { pageOfWhole } from "../http/paging.js";
import {
    currency,
    day,
    dayRange,
    decimal,
    integer,
    listOf,
    nullable,
    object,
    oneOf,
    optionalPaging,
    paging,
} from "../http/schemas.js";
import { readAgeing } from "./ageing.js";
import { readBalanceHistory, readCashFlow } from "./days.js";
import { readLargest } from "./parties.js";
import {
    ageing,
    partyAmount,
    partyFilter,
    period,
    route,
    side,
    statusCounts,
    totals,
} from "./schemas.js";
import { readTotals, toPosition } from "./totals.js";

const AGEING = import.meta.resolve("./ageing.js");
const datedQuery = { ...dayRange, by: period, ...optionalPaging };
const byDate = row => row.date + row.currency;

/** A list that is short by nature, in its own order. */
const pageInOrder = (items, query) =>
    pageOfWhole(items, query, item => String(items.indexOf(item)).padStart(2));

export const summaryRoutes = app => {
    const { db, read } = app.database;

    const totalsReply = async (company, query, filter) => {
        const { items, counts } = await readTotals(db, company, filter);
        return { ...pageInOrder(items.map(toPosition), query), counts };
    };

    app.get(
        "/balances",
        route({
            summary: "All that is owed to the company and by it, per currency",
            description:
                "A currency in which no party has a known balance is left out.",
            query: optionalPaging,
            reply: listOf(totals),
        }),
        ({ company, query }) => totalsReply(company, query),
    );

    app.get(
        "/party-totals",
        route({
            summary:
                "The totals of a party list, and its size under each status",
            query: { ...partyFilter, ...optionalPaging },
            reply: listOf(totals, { counts: statusCounts }),
        }),
        ({ company, query }) => totalsReply(company, query, query),
    );

    app.get(
        "/largest-balances",
        route({
            summary: "The five largest debtors and creditors per currency",
            query: optionalPaging,
            reply: listOf(object({ currency, side, ...partyAmount })),
        }),
        async ({ company, query }) =>
            pageInOrder(await read(trx => readLargest(trx, company)), query),
    );

    app.get(
        "/ageing",
        route({
            summary:
                "Receivables and payables by age, taking the oldest debt as paid first",
            query: optionalPaging,
            reply: listOf(ageing),
        }),
        async ({ company, query }) => {
            const today = todayOf(company, app.clock());
            return pageInOrder(await readAgeing(db, company, today), query);
        },
    );

    app.get(
        "/ageing/parties",
        route({
            summary:
                "The parties with debt in one ageing bucket, largest first",
            query: {
                currency,
                side: { ...side, default: "receivable" },
                bucket: { ...oneOf(BUCKETS), default: "over90" },
                ...paging,
            },
            reply: listOf(object(partyAmount), {
                currency,
                count: integer,
                total: decimal,
            }),
        }),
        ({ company, query }) =>
            app.jobs.read(AGEING, "listBucket", {
                company,
                query: { ...query },
            }),
    );

    app.get(
        "/balance-history",
        route({
            summary:
                "Receivable and payable as the last sync of each day or month left them",
            query: datedQuery,
            reply: listOf(
                object({
                    date: day,
                    currency,
                    receivable: decimal,
                    payable: decimal,
                    net: decimal,
                }),
            ),
        }),
        async ({ company, query }) =>
            pageOfWhole(
                await readBalanceHistory(db, company.id, query),
                query,
                byDate,
            ),
    );

    app.get(
        "/cash-flow",
        route({
            summary:
                "Receipts less payments per day or month and currency, oldest first",
            description:
                "Only dates with receipts or payments are listed. Any other day is zero from firstDay to lastDay, and has no data outside them.",
            query: datedQuery,
            reply: listOf(
                object({
                    date: day,
                    currency,
                    receipts: decimal,
                    payments: decimal,
                    net: decimal,
                }),
                { firstDay: nullable(day), lastDay: nullable(day) },
            ),
        }),
        ({ company, query }) =>
            read(async trx => ({
                ...pageOfWhole(
                    await readCashFlow(trx, company.id, query),
                    query,
                    byDate,
                ),
                ...coverageOf(await readCompany(trx, company.id)),
            })),
    );
};
