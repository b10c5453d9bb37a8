import { Platform, RefreshControl } from "react-native";
import { colors } from "../Config/theme";
import { useRefreshing } from "./useRefresh";

export const canPullToRefresh = Platform.OS !== "web";

/** A scroll view's `refreshControl`. */
export const usePullToRefresh = onRefresh => {
    const [isRefreshing, start] = useRefreshing(onRefresh);
    return onRefresh && canPullToRefresh ? (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={start}
            colors={[colors.brand]}
            tintColor={colors.brand}
        />
    ) : undefined;
};
