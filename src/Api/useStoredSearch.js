import { useMemo } from "react";
import { fold, hasEveryWord, searchWords } from "../../core/search";
import { useIsOnline } from "../stores/connection";
import { useActiveCompany } from "./companies";
import { withoutBlanks } from "./client";
import { storedItems } from "./queries";

const signature = params =>
    String(Object.entries(withoutBlanks(params)).sort());

/**
 * While a search cannot reach the server, answers it from the stored rows of the same list
 * without the search. Gives a list to show in `list`'s place, with `storedCount`, or `list`.
 * `textOf(row)` is what is searched; keep it a constant.
 */
export const useStoredSearch = (list, path, { q, ...params }, textOf) => {
    const { id } = useActiveCompany();
    const isOnline = useIsOnline();
    const hasAnswer = list.data && !list.isPlaceholderData;
    const isCutOff = Boolean(
        q && !hasAnswer && (!isOnline || list.error?.isUnreachable),
    );
    const wanted = signature(params);

    const found = useMemo(() => {
        if (!isCutOff) return null;
        const { items, updatedAt } = storedItems(
            id,
            path,
            it => signature(it) === wanted,
        );
        if (updatedAt === null) return null;
        const words = searchWords(q);
        const seen = new Set();
        const rows = items.filter(
            ({ id: key }) => !seen.has(key) && seen.add(key),
        );
        return {
            data: rows,
            items: rows.filter(row => hasEveryWord(fold(textOf(row)), words)),
            storedCount: rows.length,
            dataUpdatedAt: updatedAt,
        };
    }, [isCutOff, id, path, wanted, q, textOf]);

    return found
        ? { ...found, error: list.error, refetch: list.refetch }
        : list;
};
