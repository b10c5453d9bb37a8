import { chartPeriod } from "../../core/periods";
import { PARTY_KINDS } from "../../core/records";
import {
    companyListQuery,
    companyQuery,
    prefetch,
    useCompanyList,
    useCompanyQuery,
} from "./queries";
import { useStoredSearch } from "./useStoredSearch";

const PARTIES = "/parties";
export const FIRST_SORT = "balanceA";
export const FIRST_RANGE = "30d";

const stepsIn = ({ from, to, by }) => ({ from, to, by });
const byPartyId = item => item.partyId;

const nameOf = party => party.name;

export const useParties = filter =>
    useStoredSearch(useCompanyList(PARTIES, filter), PARTIES, filter, nameOf);

export const usePartyTotals = ({ kind, status, q }) =>
    useCompanyQuery(
        "/party-totals",
        { kind, status, q },
        { keepPrevious: true },
    );

export const useBalances = () => useCompanyQuery("/balances");
export const useAgeing = () => useCompanyQuery("/ageing");
export const useLargestBalances = () => useCompanyQuery("/largest-balances");
export const useCashFlow = period =>
    useCompanyQuery("/cash-flow", stepsIn(period));
export const useBalanceHistory = period =>
    useCompanyQuery("/balance-history", stepsIn(period));

export const useBucketParties = bucket =>
    useCompanyList("/ageing/parties", bucket, { keyOf: byPartyId });

export const fetchBalancesAhead = ({ id, lastKnownDay }) => {
    const steps = stepsIn(chartPeriod(FIRST_RANGE, lastKnownDay));
    return Promise.all(
        [
            ...PARTY_KINDS.flatMap(kind => [
                companyListQuery(id, PARTIES, { kind, sort: FIRST_SORT }),
                companyQuery(id, "/party-totals", { kind }),
            ]),
            ...["/balances", "/ageing", "/largest-balances"].map(path =>
                companyQuery(id, path),
            ),
            ...["/cash-flow", "/balance-history"].map(path =>
                companyQuery(id, path, steps),
            ),
        ].map(prefetch),
    );
};
