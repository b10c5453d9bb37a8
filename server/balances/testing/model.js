// The rules of balances worked out the slow way, from whole rows, to hold the server against.
import { daysBetween } from "../../../core/days.js";
import { abs, compare, sum, toUnits } from "../../../core/money.js";

const changeOf = (operation, kind, currency) => {
    const { type, effects } = operation;
    if (effects) {
        const own = effects.filter(it => it.currency === currency);
        return sum(own.map(it => toUnits(it.amount)));
    }
    if (type === "expense" || operation.currency !== currency) return 0n;
    const total = toUnits(operation.total);
    const isInvoice = type === "sale" || type === "purchase";
    const paid = isInvoice ? (toUnits(operation.paid) ?? 0n) : 0n;
    const rest = total - (total < 0n ? -abs(paid) : paid);
    const adds =
        (type === "sale" || type === "payment") === (kind === "client");
    return adds ? rest : -rest;
};

/** A party's movements, oldest first, each with the balance after it. */
export const modelLedger = (operations, party, currency, balance) => {
    const rows = operations
        .filter(it => it.partyId === party.id)
        .sort((a, b) => compare(a.date, b.date) || compare(a.id, b.id))
        .map(it => ({ ...it, change: changeOf(it, party.kind, currency) }))
        .filter(it => it.change !== 0n);
    const start = balance - sum(rows.map(it => it.change));
    let running = start;
    for (const row of rows) row.balance = running += row.change;
    return { start, rows };
};

const bucketOf = (date, today) => {
    if (!date) return "undated";
    const age = daysBetween(date.slice(0, 10), today);
    const limit = [30, 60, 90].find(days => age <= days);
    return limit ? `upTo${limit}` : "over90";
};

/** Runs forwards, with each movement paying off the oldest debt that goes the other way. */
export const modelAgeing = ({ start, rows }, today) => {
    const open = [];
    for (const { date, change } of [{ change: start }, ...rows]) {
        let rest = change;
        while (open.length > 0 && open[0].amount * rest < 0n) {
            const left = open[0].amount + rest;
            const isCleared = left * open[0].amount <= 0n;
            if (isCleared) open.shift();
            else open[0].amount = left;
            rest = isCleared ? left : 0n;
        }
        if (rest !== 0n) open.push({ date, amount: rest });
    }
    return open.map(it => ({
        bucket: bucketOf(it.date, today),
        amount: abs(it.amount),
    }));
};
