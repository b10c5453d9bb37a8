import { TODAY } from "./base";
import { refusal } from "./refusal";

const ROW = {
    id: "o1",
    type: "sale",
    number: "S-1042",
    date: `${TODAY}T09:15:00`,
    storeId: "s1",
    partyId: "p1",
    partyName: "Riverside Market",
    currency: "USD",
    total: "15",
};

const DETAIL = {
    ...ROW,
    partyKind: "client",
    paid: "5",
    note: "Left at the door",
    effects: null,
    lines: [
        {
            materialId: "m1",
            name: "Basmati 10 kg",
            unit: "bag",
            qty: "2",
            price: "8",
            amount: "16",
            isListed: true,
        },
    ],
    remainder: "-1",
};

const TOTAL = {
    type: "sale",
    currency: "USD",
    count: 1,
    total: "15",
    reportedTotal: "1000",
};

const list = (name, item) => ({
    route: `GET /companies/:companyId/${name}`,
    example: { path: `/companies/c1/${name}` },
    reply: ({ query: { type = "sale" } }) => ({
        items: type.includes("sale") ? [item] : [],
        nextCursor: null,
    }),
});

export default [
    list("operations", ROW),
    list("operation-totals", TOTAL),
    {
        route: "GET /companies/:companyId/operations/:operationId",
        example: { path: "/companies/c1/operations/o1" },
        reply: ({ params }) => {
            if (params.operationId !== ROW.id) throw refusal(410, "gone");
            return DETAIL;
        },
    },
];
