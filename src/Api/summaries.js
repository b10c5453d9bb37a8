import { useQuery } from "@tanstack/react-query";
import { later } from "../../core/days";
import { rangeBefore } from "../../core/periodFigures";
import { chartPeriod, dashboardPeriod } from "../../core/periods";
import { companyQuery, prefetch, useCompanyQuery } from "./queries";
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

export const useStoreFigures = ({ from, to }) =>
    useCompanyQuery("/store-figures", { from, to });

/** `path` is "/best-sellers" or "/top-clients". */
export const useRanking = (path, { from, to }, storeId) =>
    useCompanyQuery(path, { from, to, storeId });

export const fetchSummariesAhead = company =>
    Promise.all(
        [
            dayQuery(company, company.today),
            ...periodQueries(
                company,
                chartPeriod(FIRST_CHART_RANGE, company.today),
            ),
        ].map(prefetch),
    );
