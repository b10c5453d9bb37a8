import { useCallback, useState } from "react";
import { queryClient } from "../Api/queryClient";

const refetchShown = () => queryClient.refetchQueries({ type: "active" });

/** A function that fetches again all that is on screen. */
export const useRefresh = () => refetchShown;

/** `[isRefreshing, start]`: true only while a refresh that the user asked for runs. */
export const useRefreshing = onRefresh => {
    const [isRefreshing, setRefreshing] = useState(false);
    const start = useCallback(async () => {
        setRefreshing(true);
        try {
            await onRefresh();
        } finally {
            setRefreshing(false);
        }
    }, [onRefresh]);
    return [isRefreshing, start];
};
