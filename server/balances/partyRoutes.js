import { MAX_STATEMENT_ROWS, PARTY_SORTS } from "../../core/balances.js";
import { todayOf } from "../companies/companies.js";
import { pageOfWhole } from "../http/paging.js";
import {
    arrayOf,
    currency,
    day,
    dayRange,
    decimal,
    listOf,
    nullable,
    object,
    oneOf,
    optionalPaging,
    paging,
    text,
} from "../http/schemas.js";
import { readPartyAgeing } from "./ageing.js";
import { readBalanceLine, readLedger, readMovedCurrencies } from "./ledger.js";
import { listParties, readParty, toParty } from "./parties.js";
import {
    ageing,
    kind,
    ledgerEnds,
    movement,
    partyFields,
    partyFilter,
    period,
    route,
} from "./schemas.js";

const LEDGER = import.meta.resolve("./ledger.js");
const ledgerRange = { currency, ...dayRange };

const accountOf = ({ company, params, query }) => ({
    company,
    partyId: params.partyId,
    query: { ...query },
});

export const partyRoutes = app => {
    app.get(
        "/parties",
        route({
            summary: "Clients and suppliers, with their balances",
            description:
                "A balance sorts largest first and unknown last; with status=credit, the largest credit comes first. lastPayment starts with those who owe and have gone longest without paying.",
            query: {
                ...partyFilter,
                sort: { ...oneOf(PARTY_SORTS), default: "name" },
                ...paging,
            },
            reply: listOf(object(partyFields)),
        }),
        ({ company, query }) => listParties(app.database.db, company.id, query),
    );

    app.get(
        "/parties/:partyId",
        route({
            summary:
                "A party, with its ageing and the currencies that it has movements in",
            reply: object({
                ...partyFields,
                phone: nullable(text),
                movedCurrencies: arrayOf(currency),
                ageing: arrayOf(ageing),
            }),
        }),
        ({ company, params: { partyId } }) =>
            app.database.read(async trx => {
                const party = await readParty(trx, company.id, partyId);
                const today = todayOf(company, app.clock());
                return {
                    ...toParty(party),
                    phone: party.phone,
                    movedCurrencies: await readMovedCurrencies(
                        trx,
                        company.id,
                        partyId,
                    ),
                    ageing: await readPartyAgeing(trx, company, partyId, today),
                };
            }),
    );

    app.get(
        "/parties/:partyId/ledger",
        route({
            summary: "A party's movements in one currency, newest first",
            description:
                "The currency defaults to the company's first. Where the party's balance in it is unknown, so are opening, closing and each row's balance.",
            query: { ...ledgerRange, ...paging },
            reply: listOf(movement, ledgerEnds),
        }),
        request =>
            app.database.read(trx => readLedger(trx, accountOf(request))),
    );

    app.get(
        "/parties/:partyId/statement",
        route({
            summary: "A whole range of the ledger, read at one moment",
            description: `More than ${MAX_STATEMENT_ROWS} movements is 422 statement_too_long.`,
            query: ledgerRange,
            reply: object({
                party: object({
                    id: text,
                    kind,
                    name: text,
                    phone: nullable(text),
                }),
                lastSyncAt: text,
                ...ledgerEnds,
                items: arrayOf(movement),
            }),
        }),
        async (request, reply) => {
            const json = await app.jobs.read(
                LEDGER,
                "writeStatement",
                accountOf(request),
            );
            reply.type("application/json; charset=utf-8");
            return json;
        },
    );

    app.get(
        "/parties/:partyId/balance-history",
        route({
            summary:
                "The balance after each day or month in which it moved, oldest first",
            query: { ...ledgerRange, by: period, ...optionalPaging },
            reply: listOf(object({ date: day, balance: decimal }), {
                currency,
                opening: nullable(decimal),
            }),
        }),
        async request => {
            const line = await app.database.read(trx =>
                readBalanceLine(trx, accountOf(request)),
            );
            return {
                ...line,
                ...pageOfWhole(line.items, request.query, it => it.date),
            };
        },
    );
};
