import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useActiveCompany } from "../../Api/companies";
import {
    useListedTotals,
    useMaterialList,
    useStoredMatches,
} from "../../Api/materials";
import FreshnessNotice from "../../Components/FreshnessNotice";
import Gutter from "../../Components/Gutter";
import IconButton from "../../Components/IconButton";
import Notice from "../../Components/Notice";
import PagedList from "../../Components/PagedList";
import SearchField from "../../Components/SearchField";
import TabScreen from "../../Components/TabScreen";
import { useFormat } from "../../Components/useFormat";
import { useRefresh } from "../../Components/useRefresh";
import { colors, space } from "../../Config/theme";
import { toServerTime } from "../../stores/clock";
import { emptyList } from "./emptyList";
import ListFilters from "./ListFilters";
import ListSummary from "./ListSummary";
import MaterialCard from "./MaterialCard";
import { useCostHidden } from "./useCostHidden";
import { useListChoices } from "./useListChoices";

const StoredNotice = ({ stored: { storedCount: count, updatedAt } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Notice
            tone="amber"
            icon="cloud-off-outline"
            title={t("state.offline", {
                time: format.dateTime(toServerTime(updatedAt)),
            })}
            text={t("materials.storedOnly", {
                count,
                number: format.count(count),
            })}
        />
    );
};

const MaterialsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const company = useActiveCompany();
    const refresh = useRefresh();
    const { isHidden, toggle } = useCostHidden();
    const choices = useListChoices(company, isHidden);
    const { query } = choices;
    const list = useMaterialList(query);
    const totals = useListedTotals(query);
    const stored = useStoredMatches(list, query);

    const scroller = useRef(null);
    useEffect(() => {
        scroller.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query.q, query.status, query.storeId]);

    const showsStores = !query.storeId && company.stores.length > 1;
    const showsExpiry = query.sort === "expiry";
    const open = useCallback(
        materialId => navigation.navigate("Material", { materialId }),
        [navigation],
    );
    const renderItem = useCallback(
        ({ item }) => (
            <MaterialCard
                material={item}
                company={company}
                showsStores={showsStores}
                showsExpiry={showsExpiry}
                isCostHidden={isHidden}
                onOpen={open}
            />
        ),
        [company, showsStores, showsExpiry, isHidden, open],
    );

    const header = (
        <>
            {stored ? (
                <StoredNotice stored={stored} />
            ) : (
                <FreshnessNotice query={[list, totals]} />
            )}
            <ListFilters company={company} choices={choices} />
            {!stored && list.items.length > 0 ? (
                <ListSummary
                    company={company}
                    query={query}
                    totals={totals}
                    isSearching={
                        list.isPlaceholderData || totals.isPlaceholderData
                    }
                    isCostHidden={isHidden}
                />
            ) : null}
        </>
    );
    // The last search's "no match" says nothing about the one that is on its way.
    const isAwaited = list.isPlaceholderData && !stored;

    return (
        <TabScreen title={t("tabs.materials")} onRefresh={refresh}>
            <Gutter style={styles.search}>
                <SearchField
                    label={t("materials.search")}
                    value={choices.text}
                    onChangeText={choices.setText}
                >
                    <IconButton
                        {...toggle}
                        outlined
                        tone={toggle["aria-checked"] ? "white" : "blue"}
                        style={toggle["aria-checked"] && styles.switchedOn}
                    />
                </SearchField>
            </Gutter>
            <PagedList
                ref={scroller}
                {...(stored ? { rows: stored.items } : { list })}
                renderItem={renderItem}
                header={header}
                notice={false}
                // In a browser any scroll would take the focus, even the one back to the top.
                keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
                empty={
                    isAwaited
                        ? { busy: true, title: t("state.loading") }
                        : emptyList(t, choices, Boolean(stored))
                }
            />
        </TabScreen>
    );
};

export default MaterialsScreen;

const styles = StyleSheet.create({
    search: { paddingTop: 12, paddingBottom: space.xxs },
    switchedOn: { backgroundColor: colors.brand, borderColor: colors.brand },
});
