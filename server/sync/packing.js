// Lines, lots and effects are only ever read with their row, so they are stored in it as
// JSON tuples, with amounts as strings of units.

export const packLines = lines =>
    JSON.stringify(
        lines.map(({ materialId, qty, price, name }) =>
            name === null
                ? [materialId, String(qty), String(price)]
                : [materialId, String(qty), String(price), name],
        ),
    );

export const unpackLines = packed =>
    JSON.parse(packed).map(([materialId, qty, price, name = null]) => ({
        materialId,
        qty: BigInt(qty),
        price: BigInt(price),
        name,
    }));

export const packLots = lots =>
    JSON.stringify(
        lots.map(({ expiry, qty, number }) => [expiry, String(qty), number]),
    );

export const unpackLots = packed =>
    JSON.parse(packed).map(([expiry, qty, number]) => ({
        expiry,
        qty: BigInt(qty),
        number,
    }));

/** Null means that none were sent; an empty list means that nothing moves. */
export const packEffects = effects =>
    effects
        ? JSON.stringify(
              effects.map(({ currency, amount }) => [currency, String(amount)]),
          )
        : null;

export const unpackEffects = packed =>
    packed &&
    JSON.parse(packed).map(([currency, amount]) => ({
        currency,
        amount: BigInt(amount),
    }));
