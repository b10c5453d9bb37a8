import { useTranslation } from "react-i18next";
import { toServerTime } from "../stores/clock";
import { useIsOnline } from "../stores/connection";
import Notice from "./Notice";
import { useDebounced } from "./useDebounced";
import { useFormat } from "./useFormat";

// A refresh that is done sooner than this should not make the page jump.
const SLOW_REFRESH = 2_000;

const NOTICES = {
    offline: { tone: "amber", icon: "cloud-off-outline" },
    outdated: { tone: "amber" },
    updating: { tone: "blue", icon: "sync" },
};

const isRefreshing = query => query.isFetching && !query.isFetchingNextPage;
const refreshError = query => (query.isFetchNextPageError ? null : query.error);

/** Says how old the data on screen is, whenever it may not be the latest. */
const FreshnessNotice = ({ query, style }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const isOnline = useIsOnline();
    const shown = [query]
        .flat()
        .filter(each => each.dataUpdatedAt > 0 && !each.error?.isGone);
    const isFetching = shown.some(isRefreshing);
    const isSlow =
        useDebounced(isFetching, isFetching ? SLOW_REFRESH : 0) && isFetching;
    const errors = shown.map(refreshError).filter(Boolean);

    const kind =
        ((!isOnline || errors.some(error => error.isUnreachable)) &&
            "offline") ||
        (errors.length > 0 && "outdated") ||
        (isSlow && "updating");
    if (!kind || shown.length === 0) return null;

    const oldest = Math.min(...shown.map(each => each.dataUpdatedAt));
    const time = format.dateTime(toServerTime(oldest));
    const retry = {
        label: t("common.retry"),
        onPress: () =>
            shown.filter(refreshError).forEach(each => each.refetch()),
    };
    return (
        <Notice
            action={kind === "outdated" ? retry : null}
            {...NOTICES[kind]}
            text={t(`state.${kind}`, { time })}
            style={style}
        />
    );
};

export default FreshnessNotice;
