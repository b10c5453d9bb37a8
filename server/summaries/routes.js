import { toDecimal } from "../../core/money.js";
import { coverageOf, readCompany } from "../companies/companies.js";
import { pageOfWhole } from "../http/paging.js";
import {
    arrayOf,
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
import { readFirstOperationDay, readStoreFigures } from "./storeFigures.js";

const figures = {
    currency,
    sales: decimal,
    purchases: decimal,
    expenses: decimal,
    profit: decimal,
};
const summary = object({ date: day, ...figures, profitEstimated: flag });
const storeFigures = object({ storeId: nullable(recordId), ...figures });
const coverage = { firstDay: nullable(day), lastDay: nullable(day) };

const withDecimals = row => ({
    ...row,
    sales: toDecimal(row.sales),
    purchases: toDecimal(row.purchases),
    expenses: toDecimal(row.expenses),
    profit: toDecimal(row.profit),
});

const readCoverage = async (trx, companyId, { isByStore }) => ({
    ...coverageOf(await readCompany(trx, companyId)),
    ...(isByStore && { firstDay: await readFirstOperationDay(trx, companyId) }),
});

export const member = app => {
    app.get(
        "/summaries",
        {
            schema: {
                summary: "Figures per day or month and currency, oldest first",
                description:
                    "Only dates with records are listed. Any other day is zero from firstDay to lastDay, and has no data outside them. A store's figures come from operations alone, so its firstDay is that of the company's first operation.",
                querystring: object(
                    {},
                    {
                        ...dayRange,
                        by: { ...oneOf(["day", "month"]), default: "day" },
                        storeId: recordId,
                        ...optionalPaging,
                    },
                ),
                response: { 200: listOf(summary, coverage) },
            },
        },
        ({ company, query }) =>
            app.database.read(async trx => {
                const days = await readDayFigures(trx, company.id, query);
                const rows = query.by === "month" ? sumByMonth(days) : days;
                const page = pageOfWhole(rows, query, sortKeyOf);
                return {
                    items: page.items.map(withDecimals),
                    nextCursor: page.nextCursor,
                    ...(await readCoverage(trx, company.id, {
                        isByStore: Boolean(query.storeId),
                    })),
                };
            }),
    );

    app.get(
        "/store-figures",
        {
            schema: {
                summary: "Each store's figures over a range, per currency",
                description:
                    "Summed from operations, so profit is always estimated. A null storeId stands for operations with no store. `differences` is what sent summaries add to the company's figures beyond these.",
                querystring: object(dayRange),
                response: {
                    200: listOf(storeFigures, {
                        differences: arrayOf(object(figures)),
                        ...coverage,
                    }),
                },
            },
        },
        ({ company, query }) =>
            app.database.read(async trx => {
                const read = await readStoreFigures(trx, company.id, query);
                return {
                    items: read.items.map(withDecimals),
                    nextCursor: null,
                    differences: read.differences.map(withDecimals),
                    ...(await readCoverage(trx, company.id, {
                        isByStore: true,
                    })),
                };
            }),
    );
};
