import {
    companyListQuery,
    companyQuery,
    prefetch,
    useCompanyList,
    useCompanyQuery,
} from "./queries";
import { useStoredSearch } from "./useStoredSearch";

const LIST = "/operations";
const TOTALS = "/operation-totals";

const textOf = ({ number, partyName }) => `${number ?? ""} ${partyName ?? ""}`;

/** While a search is typed, the last answer stays on screen; any other change clears it. */
const keptWhileSearching = ({ q, ...filter }) => ({
    placeholderData: (data, previous) =>
        previous && isSameFilter(previous.queryKey[3], filter)
            ? data
            : undefined,
});

const isSameFilter = (a, b) =>
    ["type", "from", "to", "storeId", "currency"].every(
        name => (a[name] || "") === (b[name] || ""),
    );

/** `filter` is `{ type, from, to, storeId, currency, q }`, each optional. */
export const useOperations = filter =>
    useStoredSearch(
        useCompanyList(LIST, filter, keptWhileSearching(filter)),
        LIST,
        filter,
        textOf,
    );

export const useOperationTotals = filter =>
    useCompanyQuery(TOTALS, filter, keptWhileSearching(filter));

export const useOperation = id =>
    useCompanyQuery(`${LIST}/${encodeURIComponent(id)}`);

/** Today's sales are what an owner opens most, so they are kept ready for offline. */
export const fetchOperationsAhead = ({ id, today }) => {
    const filter = { type: "sale", from: today, to: today };
    return Promise.all(
        [
            companyListQuery(id, LIST, filter),
            companyQuery(id, TOTALS, filter),
        ].map(prefetch),
    );
};
