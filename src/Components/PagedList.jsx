import { FlashList } from "@shopify/flash-list";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../Config/theme";
import Button from "./Button";
import FreshnessNotice from "./FreshnessNotice";
import Gutter from "./Gutter";
import Notice from "./Notice";
import QueryView, { hasData } from "./QueryView";
import StateView from "./StateView";
import { usePullToRefresh } from "./usePullToRefresh";
import { useRefresh } from "./useRefresh";

const NO_ROWS = [];
const WITHOUT_REQUEST = { data: NO_ROWS };
// Left on, a new filter's first rows would open above the visible part.
const FOLLOW_TOP = { disabled: true };

const byId = row => row.id;

const ListEnd = ({ list }) => {
    const { t } = useTranslation();
    if (list.isFetchingNextPage)
        return <StateView compact busy title={t("state.loading")} />;
    if (!list.hasNextPage || !hasData(list)) return null;

    // A list that stops short must not look complete.
    const onPress = () => list.fetchNextPage();
    return list.isError ? (
        <Notice
            tone="amber"
            text={t("state.moreFailed")}
            action={{ label: t("common.retry"), onPress }}
        />
    ) : (
        <Button kind="plain" label={t("state.showMore")} onPress={onPress} />
    );
};

const PagedList = ({
    list = WITHOUT_REQUEST,
    rows = list.items,
    keyOf = list.keyOf ?? byId,
    renderItem,
    header,
    footer,
    empty,
    notice = true,
    ...props
}) => {
    const refresh = useRefresh();
    const renderRow = useCallback(
        info => <Gutter style={styles.row}>{renderItem(info)}</Gutter>,
        [renderItem],
    );
    const loadMore = () => {
        if (
            list.hasNextPage &&
            !list.isPlaceholderData &&
            !list.isFetchNextPageError
        ) {
            // A refresh under way finishes first, so that pages of two syncs never mix.
            const settled = list.isRefetching
                ? list.refetch({ cancelRefetch: false })
                : Promise.resolve();
            settled.then(() => list.fetchNextPage({ cancelRefetch: false }));
        }
    };

    return (
        <FlashList
            tabIndex={0}
            data={hasData(list) ? rows : NO_ROWS}
            keyExtractor={row => String(keyOf(row))}
            renderItem={renderRow}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={FOLLOW_TOP}
            keyboardShouldPersistTaps="handled"
            refreshControl={usePullToRefresh(list.refetch && refresh)}
            ListHeaderComponent={
                <Gutter style={styles.header}>
                    {notice ? <FreshnessNotice query={list} /> : null}
                    {header}
                </Gutter>
            }
            ListEmptyComponent={
                <QueryView
                    query={list}
                    notice={false}
                    isEmpty={() => true}
                    empty={empty}
                />
            }
            ListFooterComponent={
                <Gutter style={styles.footer}>
                    <ListEnd list={list} />
                    {footer}
                </Gutter>
            }
            {...props}
        />
    );
};

export default PagedList;

const styles = StyleSheet.create({
    header: { gap: space.sm, paddingTop: 12, paddingBottom: space.sm },
    row: { paddingBottom: space.sm },
    footer: { gap: space.sm, paddingBottom: space.md },
});
