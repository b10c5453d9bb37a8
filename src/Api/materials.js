import { useMemo } from "react";
import { MINUTE } from "../../core/days";
import {
    isExactBarcode,
    readSearch,
    searchTextOf,
} from "../../core/materialSearch";
import { compare } from "../../core/money";
import { hasEveryWord } from "../../core/search";
import { useIsOnline } from "../stores/connection";
import { api, companyPath } from "./client";
import { useActiveCompany } from "./companies";
import {
    companyListQuery,
    companyQuery,
    prefetch,
    refreshCompany,
    storedItems,
    useCompanyList,
    useCompanyQuery,
} from "./queries";

const LIST = "/materials";
const TOTALS = "/material-totals";
// A whole catalogue is a long download on a poor line.
const EXPORT_TIMEOUT = 3 * MINUTE;

/** While a search is typed the last answer stays, but never under another store or state. */
const whileTyping = ({ storeId, status }) => ({
    placeholderData: (data, previous) => {
        const before = previous?.queryKey[3];
        return before?.storeId === storeId && before?.status === status
            ? data
            : undefined;
    },
});

export const materialTotalsQuery = (companyId, params) =>
    companyQuery(companyId, TOTALS, params);

/** `lowStock` and `expiryDays` preview other settings, and such answers are not stored. */
export const useMaterialTotals = (params = {}, options) => {
    const isPreview = "lowStock" in params || "expiryDays" in params;
    return useCompanyQuery(TOTALS, params, {
        ...(isPreview && { meta: { persist: false } }),
        ...options,
    });
};

export const useListedTotals = ({ q, storeId, status }) =>
    useMaterialTotals({ q, storeId, status }, whileTyping({ storeId, status }));

export const useMaterialList = params =>
    useCompanyList(LIST, params, whileTyping(params));

const readStored = (companyId, storeId) => {
    const { items, updatedAt } = storedItems(
        companyId,
        LIST,
        params => params.storeId === storeId,
    );
    // The newest copy of a material comes first, and the last one set in a map stays.
    const newest = new Map(items.reverse().map(item => [item.id, item]));
    const entries = [...newest.values()].map(item => ({
        item,
        text: searchTextOf(item),
    }));
    return {
        entries: entries.sort((a, b) => compare(a.text, b.text)),
        updatedAt,
    };
};

/**
 * When `list` cannot be fetched: the matches among the materials that earlier lists left
 * on the device, by name, as `{ items, storedCount, updatedAt }`. Otherwise null.
 */
export const useStoredMatches = (list, { q, storeId, status }) => {
    const companyId = useActiveCompany().id;
    const isOnline = useIsOnline();
    const isLacking = list.data === undefined || list.isPlaceholderData;
    const isNeeded =
        isLacking && (!isOnline || Boolean(list.error?.isUnreachable));
    const stored = useMemo(
        () => (isNeeded ? readStored(companyId, storeId) : null),
        [isNeeded, companyId, storeId],
    );
    return useMemo(() => {
        if (!stored?.entries.length) return null;
        const search = readSearch(q);
        const matches = stored.entries.filter(
            ({ item, text }) =>
                hasEveryWord(text, search.words) &&
                (!status || item.states.includes(status)),
        );
        const isExact = ({ text }) => isExactBarcode(text, search);
        return {
            items: [
                ...matches.filter(isExact),
                ...matches.filter(it => !isExact(it)),
            ].map(({ item }) => item),
            storedCount: stored.entries.length,
            updatedAt: stored.updatedAt,
        };
    }, [stored, q, status]);
};

export const useMaterial = materialId =>
    useCompanyQuery(`${LIST}/${encodeURIComponent(materialId)}`);

export const fetchMaterialExport = (companyId, params) =>
    api.get(companyPath(companyId, "/material-export"), params, {
        timeout: EXPORT_TIMEOUT,
    });

export const refreshMaterials = companyId =>
    refreshCompany(companyId, "/material");

export const fetchMaterialsAhead = ({ id }) =>
    Promise.all([
        prefetch(companyListQuery(id, LIST)),
        prefetch(materialTotalsQuery(id)),
    ]);
