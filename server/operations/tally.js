// A tally maps a material's or a client's id to its sales, `{ amount, qty }`. It is stored
// as one text, since reading thousands of table rows costs ten times as much as parsing it.

export const addTo = (tally, id, amount, qty) => {
    const entry = tally.get(id);
    if (entry) {
        entry.amount += amount;
        entry.qty += qty;
    } else {
        tally.set(id, { amount, qty });
    }
};

export const addPacked = (tally, packed) => {
    const values = JSON.parse(packed);
    for (let at = 0; at < values.length; at += 3) {
        addTo(
            tally,
            values[at],
            BigInt(values[at + 1]),
            BigInt(values[at + 2]),
        );
    }
};

// JSON numbers are quicker to read than strings, and exact up to this size.
const SAFE = BigInt(Number.MAX_SAFE_INTEGER);
const packUnits = units =>
    units <= SAFE && units >= -SAFE ? Number(units) : String(units);

export const pack = tally => {
    const values = [];
    for (const [id, { amount, qty }] of tally) {
        if (amount || qty) values.push(id, packUnits(amount), packUnits(qty));
    }
    return JSON.stringify(values);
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
