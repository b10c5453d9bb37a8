import { toDecimal } from "../../core/money.js";
import { coverageOf, readCompany } from "../companies/companies.js";
import { pageOfWhole } from "../http/paging.js";
import {
    currency,
    day,
    dayRange,
    decimal,
    flag,
    listOf,
    nullable,
    object,
    oneOf,
    optionalPaging,
    recordId,
} from "../http/schemas.js";
import { readDayFigures, sortKeyOf, sumByMonth } from "./figures.js";

const summary = object({
    date: day,
    currency,
    sales: decimal,
    purchases: decimal,
    expenses: decimal,
    profit: decimal,
    profitEstimated: flag,
});

const toSummary = row => ({
    ...row,
    sales: toDecimal(row.sales),
    purchases: toDecimal(row.purchases),
    expenses: toDecimal(row.expenses),
    profit: toDecimal(row.profit),
});

export const member = app => {
    app.get(
        "/summaries",
        {
            schema: {
                summary: "Figures per day or month and currency, oldest first",
                description:
                    "Only dates with records are listed. Any other day is zero from firstDay to lastDay, and has no data outside them.",
                querystring: object(
                    {},
                    {
                        ...dayRange,
                        by: { ...oneOf(["day", "month"]), default: "day" },
                        storeId: recordId,
                        ...optionalPaging,
                    },
                ),
                response: {
                    200: listOf(summary, {
                        firstDay: nullable(day),
                        lastDay: nullable(day),
                    }),
                },
            },
        },
        ({ company, query }) =>
            app.database.read(async trx => {
                const days = await readDayFigures(trx, company.id, query);
                const rows = query.by === "month" ? sumByMonth(days) : days;
                const page = pageOfWhole(rows, query, sortKeyOf);
                return {
                    items: page.items.map(toSummary),
                    nextCursor: page.nextCursor,
                    ...coverageOf(await readCompany(trx, company.id)),
                };
            }),
    );
};
