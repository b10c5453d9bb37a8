// Sync rows with every required field filled in, for tests to vary.

export const operation = (id, fields) => ({
    id,
    type: "sale",
    date: "2026-03-10T09:15:00",
    currency: "USD",
    total: "1",
    ...fields,
});

export const party = (id, fields) => ({
    id,
    kind: "client",
    name: `Party ${id}`,
    ...fields,
});

export const material = (id, fields) => ({
    id,
    storeId: "s1",
    name: `Material ${id}`,
    qty: "100",
    ...fields,
});

/** The body of POST /tickets. */
export const ticket = (company, fields) => ({
    id: crypto.randomUUID(),
    companyId: company.id,
    subject: "Printer",
    description: "It prints blank invoices.",
    category: "bug",
    ...fields,
});
