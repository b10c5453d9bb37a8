import { useQuery } from "@tanstack/react-query";
import { later } from "../../core/days";
import { rangeBefore } from "../../core/periodFigures";
import { chartPeriod, dashboardPeriod } from "../../core/periods";
import { companyQuery, prefetch } from "./queries";
import { queryClient } from "./queryClient";

const SUMMARIES = "/summaries";
export const FIRST_CHART_RANGE = "30d";

const summariesQuery = (company, { from, to, by }, storeId) =>
    companyQuery(company.id, SUMMARIES, { from, to, by, storeId });

/** A day's trend holds the day before as well, so one request serves both. */
const periodQueries = (company, period, storeId) => {
    const range = period.trend ?? period;
    const before =
        range.from <= period.before.from ? range : rangeBefore(period);
    return [range, before].map(each => summariesQuery(company, each, storeId));
};

/** Two queries: a period's summaries, and those of the period before. */
export const usePeriodSummaries = (company, period, storeId) => {
    const [now, before] = periodQueries(company, period, storeId);
    return [useQuery(now), useQuery(before)];
};

const dayQuery = (company, day) =>
    periodQueries(company, dashboardPeriod("day", day))[0];

/**
 * The company's today, unless its figures have not arrived and an earlier day's are stored:
 * then that day, so that opening the app after midnight or offline shows something at once.
 */
export const useLatestDay = company => {
    const { data } = useQuery(dayQuery(company, company.today));
    if (data) return company.today;
    const storedDays = queryClient
        .getQueryCache()
        .findAll({ queryKey: ["company", company.id, SUMMARIES] })
        .map(({ queryKey: [, , , params] }) => params.to)
        .filter(
            day =>
                day < company.today &&
                queryClient.getQueryData(dayQuery(company, day).queryKey),
        );
    return storedDays.length > 0 ? storedDays.reduce(later) : company.today;
};

const breakdownQuery = (company, name, { from, to }, storeId) =>
    companyQuery(company.id, `/${name}`, { from, to, storeId });

/** `name` is "store-figures", "best-sellers" or "top-clients". */
export const useBreakdown = (...subject) =>
    useQuery(breakdownQuery(...subject));

/** Summaries have no store, so figures by store need operations as well as stores. */
export const hasStoreFigures = company =>
    company.hasOperations && company.stores.length > 1;

export const fetchDashboardAhead = company => {
    const { today } = company;
    const breakdowns = [
        ...(hasStoreFigures(company) ? ["store-figures"] : []),
        ...(company.hasOperations ? ["best-sellers", "top-clients"] : []),
    ];
    return Promise.all(
        [
            dayQuery(company, today),
            ...breakdowns.map(name =>
                breakdownQuery(company, name, { from: today, to: today }),
            ),
            ...periodQueries(company, chartPeriod(FIRST_CHART_RANGE, today)),
        ].map(prefetch),
    );
};
