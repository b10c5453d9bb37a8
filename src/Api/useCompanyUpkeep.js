import { useEffect, useRef } from "react";
import { useIsOnline } from "../stores/connection";
import { useActiveCompany, useCompanies, useCompaniesQuery } from "./companies";
import { keepOnlyCompanies } from "./localSession";
import { refreshCompany } from "./queries";

// Any field may bear on the figures but the time of a sync that changed nothing.
const versionOf = ({ lastSyncAt, ...company }) => JSON.stringify(company);

/**
 * Keeps the cache in step with the company list: drops lost companies, refreshes those
 * that changed, and then calls `fetchAhead` with the active one.
 */
export const useCompanyUpkeep = fetchAhead => {
    const companies = useCompanies();
    const active = useActiveCompany();
    const isListed = useCompaniesQuery().data !== undefined;
    const isOnline = useIsOnline();
    const versions = useRef(new Map());
    const fetchedAhead = useRef(null);

    useEffect(() => {
        if (!isListed) return;
        keepOnlyCompanies(companies.map(({ id }) => id));
        for (const company of companies) {
            const before = versions.current.get(company.id);
            if (before && before !== versionOf(company))
                refreshCompany(company.id);
            versions.current.set(company.id, versionOf(company));
        }
    }, [companies, isListed]);

    useEffect(() => {
        const version = isOnline && active ? versionOf(active) : null;
        if (version && version !== fetchedAhead.current) fetchAhead(active);
        fetchedAhead.current = version;
    }, [active, isOnline, fetchAhead]);
};
