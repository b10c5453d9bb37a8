import { useEffect, useMemo } from "react";
import { MINUTE } from "../../core/days";
import { toUnits } from "../../core/money";
import { api, companyPath } from "./client";
import { useCompanyList, useCompanyQuery } from "./queries";

const pathOf = (partyId, part = "") =>
    `/parties/${encodeURIComponent(partyId)}${part}`;
const byOperationId = row => row.operationId;

export const useParty = partyId => useCompanyQuery(pathOf(partyId));

export const useBalanceLine = (partyId, currency, { from, to, by }) =>
    useCompanyQuery(pathOf(partyId, "/balance-history"), {
        currency,
        from,
        to,
        by,
    });

/** A whole range in one reply, so that a sync cannot land in the middle of it. */
export const fetchStatement = (companyId, partyId, range) =>
    api.get(companyPath(companyId, pathOf(partyId, "/statement")), range, {
        timeout: 2 * MINUTE,
    });

const carriesOn = (page, above) => {
    if (page.opening !== above.opening || page.closing !== above.closing)
        return false;
    if (page.closing === null) return true;
    const { balance, change } = above.items[above.items.length - 1];
    return (
        toUnits(balance) - toUnits(change) ===
        toUnits(page.items[0]?.balance ?? page.opening)
    );
};

/**
 * A sync between two pages can leave balances that do not follow from one another. The
 * list then stops at the break until it has been fetched again.
 */
export const useLedger = (partyId, range) => {
    const list = useCompanyList(pathOf(partyId, "/ledger"), range, {
        keyOf: byOperationId,
        enabled: Boolean(range.currency),
    });
    const { data, refetch } = list;
    const soundItems = useMemo(() => {
        const pages = data?.pages ?? [];
        const end = pages.findIndex(
            (page, place) => place > 0 && !carriesOn(page, pages[place - 1]),
        );
        return end < 0 ? null : pages.slice(0, end).flatMap(page => page.items);
    }, [data]);
    useEffect(() => {
        if (soundItems) refetch({ cancelRefetch: false });
    }, [soundItems, refetch]);
    return soundItems
        ? {
              ...list,
              items: soundItems,
              hasNextPage: true,
              fetchNextPage: refetch,
          }
        : list;
};
