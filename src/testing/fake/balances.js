import { TODAY } from "./base";
import { refusal } from "./refusal";

const party = (id, kind, name, balanceA, balanceB, lastPaymentDay = null) => ({
    id,
    kind,
    name,
    balanceA,
    balanceB,
    lastPaymentDay,
    owingSince: null,
    updatedAt: "2026-03-10T11:30:00.000Z",
});

const PARTIES = [
    party("p1", "client", "Riverside Market", "500", "-20", "2026-03-05"),
    party("p2", "client", "أسواق الأمل", "0", null),
    party("p3", "supplier", "Northern Mills", "300", "0"),
];

export const fakeMovement = (operationId, type, date, change, balance) => ({
    operationId,
    type,
    date,
    change,
    balance,
    number: operationId.toUpperCase(),
    total: change.replace("-", ""),
    totalCurrency: "USD",
    paid: null,
});

const LEDGER = {
    currency: "USD",
    opening: "430",
    closing: "500",
    broughtForward: "430",
    items: [
        fakeMovement("o2", "receipt", "2026-03-05", "-30", "500"),
        fakeMovement("o1", "sale", "2026-03-01T09:15:00", "100", "530"),
    ],
};

const AGEING = {
    currency: "USD",
    side: "receivable",
    total: "500",
    upTo30: "100",
    upTo60: "0",
    upTo90: "0",
    over90: "0",
    undated: "400",
};

const TOTALS = [
    {
        currency: "USD",
        receivable: "500",
        payable: "300",
        net: "200",
        unknownCount: 0,
    },
    {
        currency: "IQD",
        receivable: "0",
        payable: "20",
        net: "-20",
        unknownCount: 1,
    },
];

const DEBTOR = {
    partyId: "p1",
    kind: "client",
    name: "Riverside Market",
    amount: "500",
};

const list = (items, more) => ({ items, nextCursor: null, ...more });

const partyOf = ({ partyId }) => {
    const found = PARTIES.find(it => it.id === partyId);
    if (!found) throw refusal(410, "gone");
    return { ...found, phone: found.id === "p1" ? "+1 202 555 0101" : null };
};

const REPLIES = {
    "/parties": ({ query: { kind, q = "" } }) =>
        list(
            PARTIES.filter(
                it => it.kind === (kind ?? it.kind) && it.name.includes(q),
            ),
        ),
    "/party-totals": () =>
        list(TOTALS, { counts: { all: 2, owing: 1, credit: 1, settled: 1 } }),
    "/parties/:partyId": ({ params }) => ({
        ...partyOf(params),
        movedCurrencies: ["USD"],
        ageing: [AGEING],
    }),
    "/parties/:partyId/ledger": () => ({ ...LEDGER, nextCursor: null }),
    "/parties/:partyId/statement": ({ params }) => {
        const { id, kind, name, phone, updatedAt } = partyOf(params);
        return {
            ...LEDGER,
            party: { id, kind, name, phone },
            lastSyncAt: updatedAt,
        };
    },
    "/parties/:partyId/balance-history": () =>
        list([{ date: "2026-03-01", balance: "500" }], {
            currency: "USD",
            opening: "430",
        }),
    "/balances": () => list(TOTALS),
    "/largest-balances": () =>
        list([{ ...DEBTOR, currency: "USD", side: "receivable" }]),
    "/ageing": () => list([AGEING]),
    "/ageing/parties": () =>
        list([{ ...DEBTOR, amount: "100" }], {
            currency: "USD",
            count: 1,
            total: "100",
        }),
    "/balance-history": () =>
        list([
            {
                date: TODAY,
                currency: "USD",
                receivable: "500",
                payable: "300",
                net: "200",
            },
        ]),
    "/cash-flow": () =>
        list(
            [
                {
                    date: TODAY,
                    currency: "USD",
                    receipts: "100",
                    payments: "30",
                    net: "70",
                },
            ],
            {
                firstDay: "2025-01-01",
                lastDay: TODAY,
            },
        ),
};

export default Object.entries(REPLIES).map(([path, reply]) => ({
    route: `GET /companies/:companyId${path}`,
    example: { path: `/companies/c1${path.replace(":partyId", "p1")}` },
    reply,
}));
