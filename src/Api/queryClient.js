import { QueryClient } from "@tanstack/react-query";
import { DAY } from "../../core/days";

export const COMPANIES_KEY = ["companies"];

export const queryClient = new QueryClient({
    defaultOptions: {
        // Requests are always tried, so that being offline shows at once as a failure.
        queries: {
            networkMode: "always",
            retry: false,
            staleTime: 30_000,
            gcTime: DAY,
        },
        mutations: { networkMode: "always", gcTime: 0 },
    },
});

/** The company whose figures a query holds, if any. */
export const companyOfKey = ([scope, idOrPath, params]) =>
    scope === "company" ? idOrPath : (params?.companyId ?? null);
