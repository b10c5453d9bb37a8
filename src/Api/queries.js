import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { MINUTE } from "../../core/days";
import { api, companyPath, fetchAllPages, withoutBlanks } from "./client";
import { useActiveCompany } from "./companies";
import { companyOfKey, queryClient } from "./queryClient";

const FETCHERS = {
    one: (url, params) => ({
        queryFn: ({ signal }) => api.get(url, params, { signal }),
    }),
    all: (url, params) => ({
        queryFn: ({ signal }) => fetchAllPages(url, params, { signal }),
    }),
    pages: (url, params) => ({
        queryFn: ({ signal, pageParam }) =>
            api.get(url, { ...params, cursor: pageParam }, { signal }),
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
    }),
};

const describe = (scope, url, query, kind) => {
    const params = withoutBlanks(query);
    return {
        queryKey: [...scope, params, kind],
        ...FETCHERS[kind](url, params),
        // Each key that is typed makes a search, and those would crowd out the rest.
        ...(params.q ? { gcTime: 5 * MINUTE } : { meta: { persist: true } }),
    };
};

const inCompany = kind => (companyId, path, params) =>
    describe(
        ["company", companyId, path],
        companyPath(companyId, path),
        params,
        kind,
    );

const outsideCompany = kind => (path, params) =>
    describe(["api", path], path, params, kind);

export const companyQuery = inCompany("one");
export const companyAllQuery = inCompany("all");
export const companyListQuery = inCompany("pages");
export const apiQuery = outsideCompany("one");
export const apiListQuery = outsideCompany("pages");

/** Fetches and stores a query that no screen shows yet. Of a list, only the first page. */
export const prefetch = options => {
    if (!options.getNextPageParam) return queryClient.prefetchQuery(options);
    // A list on screen refreshes itself, and keeps the pages that were scrolled to.
    return queryClient.getQueryCache().find(options)?.isActive()
        ? Promise.resolve()
        : queryClient.prefetchInfiniteQuery({ ...options, pages: 1 });
};

const pathOfKey = queryKey => queryKey[queryKey.length - 3];

const isSameSubject = (a, b) =>
    companyOfKey(a) === companyOfKey(b) && pathOfKey(a) === pathOfKey(b);

const withOptions = (query, { keepPrevious, ...options } = {}) => ({
    ...query,
    ...(keepPrevious && {
        placeholderData: (data, previous) =>
            previous && isSameSubject(previous.queryKey, query.queryKey)
                ? data
                : undefined,
    }),
    ...options,
});

const byId = item => item.id;

/** A sync between two pages can move a row into both; the first stays. */
const distinctItems = (pages, keyOf) => {
    const seen = new Set();
    return pages
        .flatMap(page => page.items)
        .filter(item => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
};

const useList = (query, { keyOf = byId, ...options } = {}) => {
    const list = useInfiniteQuery(withOptions(query, options));
    const pages = list.data?.pages;
    const items = useMemo(
        () => distinctItems(pages ?? [], keyOf),
        [pages, keyOf],
    );
    return { ...list, items, keyOf, head: pages?.[0] };
};

export const useApiQuery = (path, params, options) =>
    useQuery(withOptions(apiQuery(path, params), options));

export const useApiList = (path, params, options) =>
    useList(apiListQuery(path, params), options);

const useInActiveCompany = (build, path, params) => {
    const company = useActiveCompany();
    return { ...build(company?.id, path, params), enabled: company !== null };
};

export const useCompanyQuery = (path, params, options) =>
    useQuery(
        withOptions(useInActiveCompany(companyQuery, path, params), options),
    );

export const useCompanyAll = (path, params, options) =>
    useQuery(
        withOptions(useInActiveCompany(companyAllQuery, path, params), options),
    );

export const useCompanyList = (path, params, options) =>
    useList(useInActiveCompany(companyListQuery, path, params), options);

const refreshWhere = isMatch => {
    const filter = { predicate: query => isMatch(query.queryKey) };
    // A first answer that is still on its way may predate the change, yet pass for fresh.
    queryClient.cancelQueries(filter);
    return queryClient.invalidateQueries(filter);
};

export const refreshCompany = (companyId, pathPrefix = "") =>
    refreshWhere(
        key =>
            companyOfKey(key) === companyId &&
            pathOfKey(key).startsWith(pathPrefix),
    );

export const refreshApi = pathPrefix =>
    refreshWhere(
        key => key[0] === "api" && pathOfKey(key).startsWith(pathPrefix),
    );

/**
 * The items of every cached list at a path, newest list first, for searching offline.
 * `updatedAt` is that of the oldest list, or null if there is none.
 */
export const storedItems = (companyId, path, isWanted = () => true) => {
    const lists = queryClient
        .getQueryCache()
        .findAll({ queryKey: ["company", companyId, path] })
        .filter(({ queryKey, state }) => state.data && isWanted(queryKey[3]))
        .map(query => query.state)
        .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
    return {
        items: lists
            .flatMap(({ data }) => data.pages ?? data)
            .flatMap(page => page.items),
        updatedAt: lists[lists.length - 1]?.dataUpdatedAt ?? null,
    };
};
