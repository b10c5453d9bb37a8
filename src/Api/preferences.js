import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { ifPossible } from "../Device/storage";
import { userStorage } from "../Offline/userStorage";
import { queryClient } from "./queryClient";

const queryKeyOf = name => ["preference", name];

/** A choice of this user's on this device: `[value, setValue, isLoaded]`. */
export const usePreference = (name, fallback) => {
    const { data, isPending } = useQuery({
        queryKey: queryKeyOf(name),
        queryFn: () => ifPossible(userStorage().get(`preference/${name}`)),
        staleTime: "static",
    });
    const setValue = useCallback(
        value => {
            queryClient.cancelQueries(
                { queryKey: queryKeyOf(name) },
                { revert: false },
            );
            queryClient.setQueryData(queryKeyOf(name), value);
            ifPossible(userStorage().set(`preference/${name}`, value));
        },
        [name],
    );
    return [data ?? fallback, setValue, !isPending];
};
