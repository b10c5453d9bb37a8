// Sales by material or by client are stored as one text of entries, each ",id,amount,qty"
// in JSON: reading thousands of table rows costs ten times as much as parsing it, and a
// sync only has to append. A tally is those entries added up, as a Map by id.

// JSON numbers are quicker to read than strings, and exact up to this size.
const SAFE = BigInt(Number.MAX_SAFE_INTEGER);
const packUnits = units =>
    units <= SAFE && units >= -SAFE ? units : `"${units}"`;

export const entryOf = (id, amount, qty) =>
    `,${JSON.stringify(id)},${packUnits(amount)},${packUnits(qty)}`;

export const tallyOf = texts => {
    const tally = new Map();
    for (const entries of texts) {
        const values = JSON.parse(`[${entries.slice(1)}]`);
        for (let at = 0; at < values.length; at += 3) {
            const amount = BigInt(values[at + 1]);
            const qty = BigInt(values[at + 2]);
            const sum = tally.get(values[at]);
            if (sum) {
                sum.amount += amount;
                sum.qty += qty;
            } else {
                tally.set(values[at], { amount, qty });
            }
        }
    }
    return tally;
};

/** The same sales, with one entry for each id. */
export const merge = texts => {
    let entries = "";
    for (const [id, { amount, qty }] of tallyOf(texts)) {
        if (amount || qty) entries += entryOf(id, amount, qty);
    }
    return entries;
};

/** The `count` largest positive amounts, as `{ id, amount, qty }`. Ties go by id. */
export const leaders = (tally, count) => {
    const isAhead = (a, b) =>
        a.amount > b.amount || (a.amount === b.amount && a.id < b.id);
    const best = [];
    for (const [id, { amount, qty }] of tally) {
        if (amount <= 0n || amount < best[count - 1]?.amount) continue;
        best.push({ id, amount, qty });
        best.sort((a, b) => (isAhead(a, b) ? -1 : 1)).splice(count);
    }
    return best;
};
