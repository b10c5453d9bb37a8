// A company's row, as requests and jobs see it.
import { dayAt, toTimestamp } from "../../core/days.js";

const FIELDS = [
    "id",
    "name",
    "currencyA",
    "currencyB",
    "timeZone",
    "isPremium",
    "lastSyncAt",
    "revision",
    "firstDay",
    "tradedCurrencies",
    "hasOperations",
];

export const COMPANY_COLUMNS = FIELDS.map(field => `companies.${field}`);

/** For a read that must agree with other queries of the same transaction. */
export const readCompany = (trx, companyId) =>
    trx
        .selectFrom("companies")
        .select(COMPANY_COLUMNS)
        .where("id", "=", companyId)
        .executeTakeFirst();

/** Reads a company, and makes other writers of it, on any server, wait for this one. */
export const lockCompany = (trx, companyId) =>
    trx
        .updateTable("companies")
        .set(eb => ({ revision: eb.ref("revision") }))
        .where("id", "=", companyId)
        .returning(FIELDS)
        .executeTakeFirst();

export const todayOf = (company, now) => dayAt(now, company.timeZone);

/** The days that syncs have covered. A day outside them has no data, which is not zero. */
export const coverageOf = ({ firstDay, lastSyncAt, timeZone }) => ({
    firstDay,
    lastDay: lastSyncAt && dayAt(Date.parse(lastSyncAt), timeZone),
});

/** The company's own currencies, then any others that it has traded in. */
export const currenciesOf = ({ currencyA, currencyB, tradedCurrencies }) => [
    ...new Set(
        [currencyA, currencyB, ...tradedCurrencies.split(" ")].filter(Boolean),
    ),
];

export const recordSyncError = ({ database, clock }, companyId, error) =>
    database.write(trx =>
        trx
            .updateTable("companies")
            .set({
                lastSyncError: `${error.status} ${error.message}`,
                lastSyncErrorAt: toTimestamp(clock()),
            })
            .where("id", "=", companyId)
            .execute(),
    );
