import { startOfMonth } from "../../../core/days";
import { METRICS } from "../../../core/figures";
import { sum, toDecimal, toUnits } from "../../../core/money";
import { TODAY } from "./base";

const amounts = (sales, purchases, expenses, profit) => ({
    sales,
    purchases,
    expenses,
    profit,
});

export const fakeSummary = (date, figures, currency = "USD") => ({
    date,
    currency,
    ...amounts("0", "0", "0", "0"),
    profitEstimated: true,
    ...figures,
});

/** Served unless a test sets `state.summaries`. */
const SUMMARIES = [
    fakeSummary("2026-03-09", amounts("800", "500", "100", "200")),
    fakeSummary(TODAY, amounts("1000", "600", "150", "250")),
    fakeSummary(TODAY, amounts("1250000", "0", "0", "1250000"), "IQD"),
];

const sumByMonth = days => {
    const months = new Map();
    for (const day of days) {
        const key = startOfMonth(day.date) + day.currency;
        months.set(key, [...(months.get(key) ?? []), day]);
    }
    return [...months.values()].map(rows => ({
        ...rows[0],
        ...Object.fromEntries(
            METRICS.map(metric => [
                metric,
                toDecimal(sum(rows.map(row => toUnits(row[metric])))),
            ]),
        ),
        date: startOfMonth(rows[0].date),
    }));
};

const covered = ({ params, state }, items) => {
    const { firstDay, lastDay } = state.companies.find(
        ({ id }) => id === params.companyId,
    );
    return { items, nextCursor: null, firstDay, lastDay };
};

const companyRoute = (name, reply) => ({
    route: `GET /companies/:companyId/${name}`,
    example: { path: `/companies/c1/${name}?from=2026-03-01&to=${TODAY}` },
    reply,
});

const ranking = (name, items) =>
    companyRoute(name, () => ({ items, nextCursor: null }));

export default [
    companyRoute("summaries", request => {
        const { from, to, by } = request.query;
        const days = (request.state.summaries ?? SUMMARIES).filter(
            ({ date }) => date >= from && date <= to,
        );
        return covered(request, by === "month" ? sumByMonth(days) : days);
    }),
    companyRoute("store-figures", request => ({
        ...covered(request, [
            {
                storeId: "s1",
                currency: "USD",
                ...amounts("700", "600", "0", "100"),
            },
            {
                storeId: "s2",
                currency: "USD",
                ...amounts("300", "0", "0", "300"),
            },
            {
                storeId: null,
                currency: "USD",
                ...amounts("0", "0", "150", "-150"),
            },
        ]),
        differences: [],
    })),
    ranking("best-sellers", [
        {
            currency: "USD",
            materialId: "m1",
            name: "Basmati 10 kg",
            unit: "bag",
            qty: "40",
            amount: "320",
            isListed: true,
        },
    ]),
    ranking("top-clients", [
        {
            currency: "USD",
            partyId: "p1",
            name: "Riverside Market",
            amount: "640",
            isListed: true,
        },
    ]),
];
