// The company list that the app polls.
import { precompiled } from "../database/precompiled.js";
import {
    COMPANY_COLUMNS,
    coverageOf,
    currenciesOf,
    todayOf,
} from "./companies.js";

const findCompanies = precompiled((db, slot) =>
    db
        .selectFrom("memberships")
        .innerJoin("companies", "companies.id", "memberships.companyId")
        .leftJoin("stores", "stores.companyId", "companies.id")
        .select(COMPANY_COLUMNS)
        .select(["stores.id as storeId", "stores.name as storeName"])
        .where("userId", "=", slot("userId"))
        .orderBy("stores.name")
        .orderBy("stores.id"),
);

const describe = (company, now) => ({
    ...company,
    ...coverageOf(company),
    isPremium: Boolean(company.isPremium),
    hasOperations: Boolean(company.hasOperations),
    revision: Number(company.revision),
    today: todayOf(company, now),
    currencies: currenciesOf(company),
    stores: [],
});

export const sortKeyOf = ({ name, id }) => `${name} ${id}`;

export const companiesOfUser = async (db, userId, now) => {
    const companies = new Map();
    for (const row of await findCompanies(db, { userId })) {
        if (!companies.has(row.id)) companies.set(row.id, describe(row, now));
        if (row.storeId !== null) {
            const store = { id: row.storeId, name: row.storeName };
            companies.get(row.id).stores.push(store);
        }
    }
    return [...companies.values()].sort((a, b) =>
        sortKeyOf(a) < sortKeyOf(b) ? -1 : 1,
    );
};
