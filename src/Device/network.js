import NetInfo from "@react-native-community/netinfo";
import { serverUrl } from "../Config/server";

/** Calls back with whether our server can be reached. Returns a way to stop. */
export const onNetworkChange = listener => {
    // Left alone, NetInfo asks Google, or takes Android's word for the whole internet.
    NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        reachabilityMethod: "GET",
        reachabilityTest: async response => response.status === 200,
        useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isInternetReachable }) => {
        if (isInternetReachable !== null) listener(isInternetReachable);
    });
};
