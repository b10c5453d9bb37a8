import { daysBetween } from "../../core/days.js";
import { OPERATION_TYPES, PARTY_KINDS } from "../../core/records.js";
import { todayOf } from "../companies/companies.js";
import { invalidInput } from "../errors.js";
import {
    arrayOf,
    currency,
    dayRange,
    decimal,
    flag,
    integer,
    listOf,
    nullable,
    object,
    oneOf,
    paging,
    recordId,
    searchText,
    text,
} from "../http/schemas.js";
import { readOperation } from "./detail.js";
import { readFilter } from "./filter.js";
import { listOperations } from "./list.js";

const TOTALS = import.meta.resolve("./totals.js");
const RANKINGS = import.meta.resolve("./rankings.js");
const MAX_RANKED_DAYS = 3660;

const maybeText = nullable(text);

const filter = {
    type: {
        ...text,
        description: `One or more of ${OPERATION_TYPES}, with commas`,
    },
    ...dayRange,
    storeId: recordId,
    currency,
    partyId: recordId,
    q: {
        ...searchText,
        description: "Words in the number or the party's name",
    },
};

const row = {
    id: text,
    type: oneOf(OPERATION_TYPES),
    number: maybeText,
    date: { ...text, description: "The company's wall time, or a bare day" },
    storeId: maybeText,
    partyId: maybeText,
    partyName: maybeText,
    currency,
    total: decimal,
};

const material = { materialId: maybeText, name: maybeText, unit: maybeText };
const valued = { amount: decimal, isListed: flag };

const detail = object({
    ...row,
    partyKind: nullable(oneOf(PARTY_KINDS)),
    paid: nullable(decimal),
    note: maybeText,
    effects: nullable(arrayOf(object({ currency, amount: decimal }))),
    lines: arrayOf(
        object({ ...material, qty: decimal, price: decimal, ...valued }),
    ),
    remainder: decimal,
});

const total = object({
    type: row.type,
    currency,
    count: integer,
    total: decimal,
    reportedTotal: {
        ...nullable(decimal),
        description:
            "The dashboard's figure, where sent summaries make it differ",
    },
});

const RANKED = [
    {
        url: "/best-sellers",
        job: "bestSellers",
        summary: "The five materials that sold most in each currency",
        item: { currency, ...material, qty: nullable(decimal), ...valued },
    },
    {
        url: "/top-clients",
        job: "topClients",
        summary: "The five parties that bought most in each currency",
        item: { currency, partyId: text, name: maybeText, ...valued },
    },
];

const whole = async items => ({ items: await items, nextCursor: null });

export const member = app => {
    app.get(
        "/operations",
        {
            schema: {
                summary: "Operations, newest first",
                querystring: object({}, { ...filter, ...paging }),
                response: { 200: listOf(object(row)) },
            },
        },
        ({ company, query }) =>
            listOperations(app, readFilter(company, query), query, {
                firstDay: company.firstDay,
                today: todayOf(company, app.clock()),
            }),
    );

    app.get(
        "/operations/:operationId",
        {
            schema: {
                summary: "An operation with its lines",
                response: { 200: detail },
            },
        },
        ({ company, params }) =>
            app.database.read(trx =>
                readOperation(trx, company.id, params.operationId),
            ),
    );

    app.get(
        "/operation-totals",
        {
            schema: {
                summary:
                    "Totals per type and currency of a filter's operations",
                querystring: object({}, filter),
                response: { 200: listOf(total) },
            },
        },
        ({ company, query }) =>
            whole(
                app.jobs.read(
                    TOTALS,
                    "operationTotals",
                    readFilter(company, query),
                ),
            ),
    );

    for (const { url, job, summary, item } of RANKED) {
        const schema = {
            summary,
            querystring: object(dayRange, { storeId: recordId }),
            response: { 200: listOf(object(item)) },
        };
        app.get(url, { schema }, async ({ company, query }) => {
            if (daysBetween(query.from, query.to) > MAX_RANKED_DAYS) {
                throw invalidInput("to", "must be within ten years of from");
            }
            return whole(
                app.jobs.read(RANKINGS, job, readFilter(company, query)),
            );
        });
    }
};
