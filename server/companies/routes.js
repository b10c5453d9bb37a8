import { ApiError } from "../errors.js";
import { pageOfWhole } from "../http/paging.js";
import {
    arrayOf,
    currency,
    day,
    flag,
    integer,
    listOf,
    nullable,
    object,
    optionalPaging,
    text,
} from "../http/schemas.js";
import { companiesOfUser, sortKeyOf } from "./memberView.js";

const LINK = import.meta.resolve("./link.js");

const companies = listOf(
    object({
        id: text,
        name: text,
        currencyA: currency,
        currencyB: nullable(currency),
        currencies: arrayOf(currency),
        isPremium: flag,
        timeZone: text,
        today: day,
        lastSyncAt: nullable(text),
        revision: integer,
        firstDay: nullable(day),
        lastDay: nullable(day),
        hasOperations: flag,
        stores: arrayOf(object({ id: text, name: text })),
    }),
);

export const customer = app => {
    const companiesOf = user =>
        companiesOfUser(app.database.db, user.id, app.clock());

    app.get(
        "/companies",
        {
            schema: {
                summary: "The caller's companies",
                querystring: object({}, optionalPaging),
                response: { 200: companies },
            },
        },
        async ({ user, query }) =>
            pageOfWhole(await companiesOf(user), query, sortKeyOf),
    );

    app.post(
        "/companies/link",
        {
            schema: {
                summary: "Join the companies that a customer code covers",
                body: object({ customerCode: { ...text, maxLength: 100 } }),
                response: { 200: companies },
            },
        },
        async ({ user, body, ip }) => {
            const ids = await app.jobs.write(LINK, "linkByCode", {
                customerCode: body.customerCode,
                userId: user.id,
                address: ip,
            });
            if (ids.length === 0) {
                throw new ApiError(
                    422,
                    "unknown_customer_code",
                    "No company has this customer code. Check it with your vendor.",
                );
            }
            const all = await companiesOf(user);
            const items = all.filter(company => ids.includes(company.id));
            return { items, nextCursor: null };
        },
    );
};
