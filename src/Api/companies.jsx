import { useQuery } from "@tanstack/react-query";
import { createContext, useContext, useMemo } from "react";
import { dayAt, later } from "../../core/days";
import { useClock } from "../stores/clock";
import { useCompanyChoice } from "../stores/company";
import { useUser } from "../stores/session";
import { api, fetchAllPages } from "./client";
import { rememberCompany } from "./localSession";
import { COMPANIES_KEY, queryClient } from "./queryClient";

const POLL_INTERVAL = 10_000;
const NONE = [];

const COMPANIES_QUERY = {
    queryKey: COMPANIES_KEY,
    queryFn: ({ signal }) => fetchAllPages("/companies", {}, { signal }),
    staleTime: POLL_INTERVAL / 2,
    meta: { persist: true },
};

const CompaniesContext = createContext(NONE);
const ActiveCompanyContext = createContext(null);

export const useCompanies = () => useContext(CompaniesContext);

export const useActiveCompany = () => useContext(ActiveCompanyContext);

/** The request behind the list, for showing that it is loading or has failed. */
export const useCompaniesQuery = options =>
    useQuery({
        ...COMPANIES_QUERY,
        enabled: useUser()?.role === "customer",
        ...options,
    });

export const selectCompany = rememberCompany;

/** Links the companies of a customer code and makes the first new one active. */
export const linkCompany = async customerCode => {
    const { items: linked } = await api.post("/companies/link", {
        customerCode,
    });
    await queryClient.cancelQueries({ queryKey: COMPANIES_KEY });
    const known = queryClient.getQueryData(COMPANIES_KEY)?.items ?? NONE;
    const added = linked.filter(({ id }) => !known.some(old => old.id === id));
    selectCompany((added[0] ?? linked[0]).id);
    queryClient.setQueryData(COMPANIES_KEY, {
        items: [...known, ...added],
        nextCursor: null,
    });
};

export const CompaniesProvider = ({ children }) => {
    const { data } = useCompaniesQuery({ refetchInterval: POLL_INTERVAL });
    const listed = data?.items ?? NONE;
    const chosenId = useCompanyChoice(state => state.companyId);
    // One string, so that the clock's ticks draw nothing until a day changes.
    const days = useClock(({ now }) =>
        listed
            .map(({ today, timeZone }) => later(today, dayAt(now, timeZone)))
            .join(),
    );
    const companies = useMemo(
        () =>
            listed.map((company, index) => ({
                ...company,
                today: days.split(",")[index],
                lastKnownDay: company.today,
            })),
        [listed, days],
    );
    const active =
        companies.find(({ id }) => id === chosenId) ?? companies[0] ?? null;

    return (
        <CompaniesContext value={companies}>
            <ActiveCompanyContext value={active}>
                {children}
            </ActiveCompanyContext>
        </CompaniesContext>
    );
};
