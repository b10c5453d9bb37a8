import assert from "node:assert/strict";

/** A sync's material row in store s1, named after its id unless `more` says otherwise. */
export const material = (id, more) => ({
    id,
    storeId: "s1",
    name: id,
    unit: "bag",
    qty: "10",
    purchasePrice: "6",
    salePrice: "8",
    currency: "USD",
    ...more,
});

/** A company that has synced `materials`, and its owner's calls. */
export const openShop = async (server, materials, more) => {
    const company = await server.addCompany();
    const owner = await server.owner(company);
    const sync = body => server.sync(company, body);
    await sync({ materials, ...more });
    const list = query => owner.readAll(`${company.path}/materials`, query);
    return {
        company,
        owner,
        sync,
        list,
        ids: async query => (await list(query)).map(item => item.id),
        totals: query => owner.read(`${company.path}/material-totals`, query),
        exported: async query =>
            (await owner.read(`${company.path}/material-export`, query)).items,
        detail: id =>
            owner.read(`${company.path}/materials/${encodeURIComponent(id)}`),
    };
};

/** Compares only the fields that `expected` names. */
export const assertHas = (item, expected) =>
    assert.deepEqual(
        Object.fromEntries(
            Object.keys(expected).map(field => [field, item[field]]),
        ),
        expected,
    );
