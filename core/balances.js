// How operations move a party's balance, and who owes whom. Amounts are units.
import { abs } from "./money.js";

export const SIDES = ["receivable", "payable"];
export const PARTY_STATUSES = ["owing", "credit", "settled"];
export const PARTY_SORTS = ["name", "balanceA", "balanceB", "lastPayment"];
export const MAX_STATEMENT_ROWS = 50_000;

/** The operation by which each kind of party's debt is paid. */
export const PAYMENT_TYPE = { client: "receipt", supplier: "payment" };

const CLIENT_SIGN = { sale: 1n, payment: 1n, receipt: -1n, purchase: -1n };

export const signOfKind = kind => (kind === "client" ? 1n : -1n);

/** Whether a balance is owed to the company or by it. Null when settled or unknown. */
export const sideOf = (kind, balance) => {
    if (!balance) return null;
    return balance * signOfKind(kind) > 0n ? "receivable" : "payable";
};

/** The company's currencies that parties have a balance in, each with its field. */
export const balanceFieldsOf = ({ currencyA, currencyB }) => [
    { currency: currencyA, field: "balanceA" },
    ...(currencyB ? [{ currency: currencyB, field: "balanceB" }] : []),
];

/** Null for a third currency, in which the desktop program sends no balance. */
export const balanceIn = (company, party, currency) => {
    const own = balanceFieldsOf(company).find(it => it.currency === currency);
    return own ? party[own.field] : null;
};

/** On a return, `paid` is money handed back, whichever sign it was sent with. */
const unsettledPart = ({ type, total, paid }) => {
    if (!paid || (type !== "sale" && type !== "purchase")) return total;
    return total < 0n ? total + abs(paid) : total - paid;
};

const statedMovements = effects => {
    const amounts = new Map();
    for (const { currency, amount } of effects) {
        amounts.set(currency, (amounts.get(currency) ?? 0n) + amount);
    }
    return [...amounts]
        .filter(([, amount]) => amount !== 0n)
        .map(([currency, amount]) => ({ currency, amount, isStated: true }));
};

/**
 * What an operation moves, at most once per currency. It does not depend on the party,
 * who may arrive later or change kind: a stated amount, from `effects`, holds for either
 * kind, and any other is a client's and is the opposite for a supplier.
 */
export const movementsOf = (operation, effects) => {
    if (effects) return statedMovements(effects);
    const { type, currency } = operation;
    const amount = (CLIENT_SIGN[type] ?? 0n) * unsettledPart(operation);
    return amount === 0n ? [] : [{ currency, amount, isStated: false }];
};

const signOf = balance => {
    if (balance === null) return "?";
    if (balance === 0n) return "0";
    return balance > 0n ? "+" : "-";
};

/** A character for each of the company's currencies: "+?" owes in one, unknown in the other. */
export const signsOf = (party, fields) =>
    fields.map(({ field }) => signOf(party[field])).join("");

/** A party that owes in one currency and is in credit in the other has both statuses. */
export const SIGNS_OF_STATUS = {
    owing: ["+", "++", "+-", "+0", "+?", "-+", "0+", "?+"],
    credit: ["-", "--", "-+", "-0", "-?", "+-", "0-", "?-"],
    settled: ["0", "00", "0?", "?0"],
};
