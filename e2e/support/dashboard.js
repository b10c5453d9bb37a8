import { operation, party } from "../../server/testing/records.js";

const sale = (id, date, total, more) =>
    operation(id, {
        number: id,
        date: `${date}T10:00:00`,
        total,
        storeId: "s1",
        ...more,
    });

/** Two stores' trade up to Tuesday 10 March 2026, with a different total in every period. */
export const TRADE = {
    stores: [
        { id: "s1", name: "Main" },
        { id: "s2", name: "Harbour" },
    ],
    parties: [
        party("p1", { name: "Corner Shop" }),
        party("p2", { name: "Hotel Tigris" }),
    ],
    operations: [
        sale("S-1", "2025-01-01", "5000"),
        sale("S-2", "2025-03-11", "70000"),
        sale("S-3", "2026-01-31", "4000"),
        sale("S-4", "2026-02-05", "600"),
        sale("S-5", "2026-02-11", "1400"),
        sale("S-6", "2026-03-02", "300"),
        sale("S-7", "2026-03-09", "200"),
        sale("S-8", "2026-03-10", "160", {
            partyId: "p1",
            lines: [
                { materialId: "m1", name: "Rice 5 kg", qty: "20", price: "8" },
            ],
        }),
        sale("S-9", "2026-03-10", "90", {
            storeId: "s2",
            partyId: "p2",
            lines: [
                { materialId: "m2", name: "Olive oil", qty: "9", price: "10" },
            ],
        }),
        sale("S-10", "2026-03-10", "1500000", {
            currency: "IQD",
            partyId: "p2",
        }),
        sale("P-1", "2026-03-10", "400", { type: "purchase" }),
        sale("E-1", "2026-03-10", "25", { type: "expense", storeId: null }),
    ],
};

/** Opens the app for a new company that has synced `body`, and gives the company. */
export const openTrading = async ({ server, app }, body = TRADE, options) => {
    const company = await server.addCompany();
    await server.sync(company, body);
    await app.openAs(company, options);
    return company;
};

export const tileOf = (page, metric, currency = "USD") =>
    page.getByTestId(`tile-${metric}-${currency}`);

export const chipOf = (scope, name) =>
    scope.getByRole("radio", { name, exact: true });

export const buttonOf = (scope, name) => scope.getByRole("button", { name });

export const paramsOf = page =>
    Object.fromEntries(new URL(page.url()).searchParams);
