import { BUCKETS } from "../../core/ageing.js";
import { PARTY_STATUSES, SIDES } from "../../core/balances.js";
import { OPERATION_TYPES, PARTY_KINDS } from "../../core/records.js";
import {
    currency,
    day,
    decimal,
    integer,
    nullable,
    object,
    oneOf,
    searchText,
    text,
} from "../http/schemas.js";

const each = (names, schema) =>
    Object.fromEntries(names.map(name => [name, schema]));

const described = (schema, description) => ({ ...schema, description });

export const kind = oneOf(PARTY_KINDS);
export const side = oneOf(SIDES);
export const period = { ...oneOf(["day", "month"]), default: "day" };

export const partyFilter = {
    kind,
    q: searchText,
    status: described(
        oneOf(PARTY_STATUSES),
        "owing has a positive balance in either currency, and credit a negative one",
    ),
};

export const partyFields = {
    id: text,
    kind,
    name: text,
    balanceA: nullable(decimal),
    balanceB: nullable(decimal),
    lastPaymentDay: nullable(day),
    owingSince: described(
        nullable(day),
        "The oldest unpaid day of a party that has made no payment",
    ),
    updatedAt: text,
};

export const totals = object({
    currency,
    receivable: decimal,
    payable: decimal,
    net: decimal,
    unknownCount: described(integer, "Parties left out for want of a balance"),
});

export const statusCounts = object(each(["all", ...PARTY_STATUSES], integer));

export const ageing = object({
    currency,
    side,
    total: decimal,
    ...each(BUCKETS, decimal),
});

export const partyAmount = { partyId: text, kind, name: text, amount: decimal };

export const movement = object({
    operationId: text,
    date: text,
    change: decimal,
    balance: nullable(decimal),
    type: oneOf(OPERATION_TYPES),
    number: nullable(text),
    total: decimal,
    totalCurrency: currency,
    paid: nullable(decimal),
});

export const ledgerEnds = {
    currency,
    opening: nullable(decimal),
    closing: nullable(decimal),
    broughtForward: described(
        nullable(decimal),
        "What synced operations do not explain. Null when movements precede the range",
    ),
};

/** The options of a GET whose parameters are all optional. */
export const route = ({ query = {}, reply, ...words }) => ({
    schema: {
        ...words,
        querystring: object({}, query),
        response: { 200: reply },
    },
});
