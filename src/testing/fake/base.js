import { refusal } from "./refusal";

export const NOW = "2026-03-10T12:00:00.000Z";
export const TODAY = "2026-03-10";
export const SIGN_IN_CODE = "123456";
export const CUSTOMER_CODE = "ABCD-EFGH-JKMN";

export const fakeUser = (role = "customer", id = `${role}-1`) => ({
    id,
    authSubject: `${id}@example.com`,
    displayName: id,
    role,
    locale: "en",
    createdAt: "2026-01-05T08:00:00.000Z",
});

export const fakeCompany = overrides => ({
    id: "c1",
    name: "Tigris Trading",
    currencyA: "USD",
    currencyB: "IQD",
    isPremium: true,
    timeZone: "Asia/Baghdad",
    today: TODAY,
    lastSyncAt: "2026-03-10T11:30:00.000Z",
    revision: 1,
    firstDay: "2025-01-01",
    lastDay: TODAY,
    stores: [
        { id: "s1", name: "Main" },
        { id: "s2", name: "Harbour" },
    ],
    currencies: ["USD", "IQD"],
    hasOperations: true,
    ...overrides,
});

export const freshState = () => ({
    now: NOW,
    user: fakeUser(),
    companies: [fakeCompany()],
});

const list = items => ({ items, nextCursor: null });

export default [
    {
        route: "POST /auth/code",
        example: { path: "/auth/code", body: { contact: "a@example.com" } },
        reply: () => ({}),
    },
    {
        route: "POST /auth/verify",
        example: {
            path: "/auth/verify",
            body: { contact: "a@example.com", code: SIGN_IN_CODE },
        },
        reply: ({ body, state }) => {
            if (body.code !== SIGN_IN_CODE) throw refusal(422, "wrong_code");
            state.hasExpired = false;
            return { token: `token-of-${state.user.id}`, user: state.user };
        },
    },
    {
        route: "POST /auth/sign-out",
        example: { path: "/auth/sign-out" },
        reply: () => ({}),
    },
    { route: "DELETE /me", example: { path: "/me" }, reply: () => ({}) },
    {
        route: "GET /companies",
        example: { path: "/companies" },
        reply: ({ state }) => list(state.companies),
    },
    {
        route: "POST /companies/link",
        example: {
            path: "/companies/link",
            body: { customerCode: CUSTOMER_CODE },
        },
        reply: ({ body, state }) => {
            if (body.customerCode !== CUSTOMER_CODE)
                throw refusal(422, "unknown_customer_code");
            const company = fakeCompany({ id: "c2", name: "Amman Pharmacy" });
            state.companies.push(company);
            return list([company]);
        },
    },
];
