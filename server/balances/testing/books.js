export const party = (id, balanceA, more) => ({
    id,
    kind: "client",
    name: id,
    balanceA,
    ...more,
});

export const operation = (id, type, date, total, more) => ({
    id,
    type,
    date,
    total,
    partyId: "p",
    currency: "USD",
    ...more,
});

/** A new company after one sync, with its owner's reads relative to the company. */
export const openBooks = async (server, body, options) => {
    const company = await server.addCompany(options);
    const owner = await server.owner(company);
    const sync = next => server.sync(company, next);
    await sync(body);
    const within = name => (path, query) =>
        owner[name](company.path + path, query);
    return {
        sync,
        get: within("get"),
        read: within("read"),
        readAll: within("readAll"),
    };
};

/** Each item as a list of the named fields. */
export const columns = (items, ...names) =>
    items.map(item => names.map(name => item[name]));
