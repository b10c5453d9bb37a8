import { refusal } from "./refusal";

const usd = price => [{ currency: "USD", min: price, max: price }];
const PRICES = {
    purchasePrice: "6.5",
    purchaseCurrency: "USD",
    salePrice: "8",
    currency: "USD",
};
const LOT = { storeId: "s1", number: "L7", expiry: "2026-03-20", qty: "3" };

const item = (id, name, qty, more) => ({
    id,
    storeId: "s1",
    name,
    barcode: null,
    unit: "bag",
    qty,
    ...PRICES,
    quantities: [{ unit: "bag", qty }],
    purchasePrices: usd("6.5"),
    salePrices: usd("8"),
    lots: [],
    nextExpiry: null,
    tracksStock: true,
    storeCount: 1,
    stockedIn: ["s1"],
    states: [],
    lowStores: [],
    ...more,
});

const ITEMS = [
    item("m2", "Flour 10 kg", "40"),
    item("m1", "Rice 5 kg", "4", {
        barcode: "00123",
        lots: [LOT],
        nextExpiry: LOT.expiry,
        states: ["low", "expiring"],
        lowStores: [{ storeId: "s1", qty: "4", unit: "bag", threshold: "5" }],
    }),
];

const VALUES = { m1: ["26", "32"], m2: ["260", "320"] };

const storeRow = ({ id, name, barcode, unit, qty, states, lots }) => ({
    storeId: "s1",
    name,
    barcode,
    unit,
    qty,
    states,
    ...PRICES,
    threshold: "5",
    tracksStock: true,
    purchaseValue: VALUES[id][0],
    saleValue: VALUES[id][1],
    margin: "1.5",
    marginPercent: "18.75",
    lotTotal: lots[0]?.qty ?? null,
});

const line = (operationId, number, price) => ({
    operationId,
    position: 0,
    number,
    date: "2026-03-10T09:15:00",
    storeId: "s1",
    partyName: null,
    currency: "USD",
    qty: "2",
    price,
});

const listed = ({ q = "", status }) =>
    ITEMS.filter(
        it =>
            it.name.toLowerCase().includes(q.toLowerCase()) &&
            (!status || it.states.includes(status)),
    );

const valuation = (stock, expiring) => ({
    values: [{ currency: "USD", stock, expiring, expired: "0" }],
    unpricedRows: 0,
});

export default [
    {
        route: "GET /companies/:companyId/materials",
        example: { path: "/companies/c1/materials" },
        reply: ({ query }) => ({ items: listed(query), nextCursor: null }),
    },
    {
        route: "GET /companies/:companyId/material-totals",
        example: { path: "/companies/c1/material-totals" },
        reply: ({ query }) => ({
            today: "2026-03-10",
            expiryDays: 30,
            counts: { all: 2, low: 1, out: 0, expiring: 1, expired: 0 },
            count: listed(query).length,
            purchase: valuation("286", "19.5"),
            sale: valuation("352", "24"),
            negativeRows: 0,
        }),
    },
    {
        route: "GET /companies/:companyId/material-export",
        example: { path: "/companies/c1/material-export" },
        reply: ({ query }) => ({
            today: "2026-03-10",
            nextCursor: null,
            items: listed(query).map(it => ({
                id: it.id,
                ...storeRow(it),
                listedQty: it.qty,
                nextExpiry: it.nextExpiry,
                expiringQty: it.lots[0]?.qty ?? "0",
                expiredQty: "0",
            })),
        }),
    },
    {
        route: "GET /companies/:companyId/materials/:materialId",
        example: { path: "/companies/c1/materials/m1" },
        reply: ({ params }) => {
            const found = ITEMS.find(({ id }) => id === params.materialId);
            if (!found) throw refusal(410, "gone");
            const rate = { sold: "12", daysLeft: 10 };
            return {
                ...found,
                today: "2026-03-10",
                stores: [storeRow(found)],
                lots: found.lots.map(lot => ({
                    ...lot,
                    daysLeft: 10,
                    state: "expiring",
                    purchaseValue: "19.5",
                    saleValue: "24",
                })),
                sales: {
                    from: "2026-02-09",
                    to: "2026-03-10",
                    days: 30,
                    units: [{ unit: "bag", ...rate }],
                    stores: [{ storeId: "s1", ...rate }],
                    unplaced: "0",
                },
                recentSales: [line("o1", "S-1", "8")],
                recentPurchases: [line("o2", "P-1", "6.5")],
            };
        },
    },
];
