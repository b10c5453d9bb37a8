import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { dayOf, isDay } from "../../../core/days";
import { OPERATION_TYPES } from "../../../core/records";
import { useActiveCompany } from "../../Api/companies";
import { useOperations, useOperationTotals } from "../../Api/operations";
import Chips from "../../Components/Chips";
import FreshnessNotice from "../../Components/FreshnessNotice";
import Gutter from "../../Components/Gutter";
import IconButton from "../../Components/IconButton";
import PagedList from "../../Components/PagedList";
import { hasData } from "../../Components/QueryView";
import SearchField from "../../Components/SearchField";
import StackScreen from "../../Components/StackScreen";
import StoredSearchNotice from "../../Components/StoredSearchNotice";
import Txt from "../../Components/Txt";
import { useDebounced } from "../../Components/useDebounced";
import { useFormat } from "../../Components/useFormat";
import { useRefresh } from "../../Components/useRefresh";
import { space } from "../../Config/theme";
import FilterSheet from "./FilterSheet";
import OperationCard from "./OperationCard";
import Totals from "./Totals";

/** The filter lives in the route, so that a link or a reload keeps it. */
const filterOf = ({ type = "", from, to, storeId, currency } = {}) => ({
    type:
        OPERATION_TYPES.filter(it => type.split(",").includes(it)).join(",") ||
        undefined,
    ...(isDay(from) && isDay(to)
        ? { from, to }
        : { from: undefined, to: undefined }),
    storeId,
    currency,
});

const withDayHeadings = items =>
    items.flatMap((item, index) => {
        const day = dayOf(item.date);
        return index > 0 && dayOf(items[index - 1].date) === day
            ? [item]
            : [{ day }, item];
    });

const keyOf = row => (row.day ? `day ${row.day}` : `operation ${row.id}`);
const kindOf = row => (row.day ? "day" : "operation");

const whyEmpty = (company, { from, to, q }) => {
    if (!company.hasOperations)
        return company.firstDay ? "summariesOnly" : "noData";
    if (q) return "noMatches";
    return to < company.firstDay || from > company.lastDay ? "noData" : "none";
};

const OperationsScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const company = useActiveCompany();
    const [typed, setTyped] = useState("");
    const [isFiltering, setFiltering] = useState(false);
    const filter = filterOf(route.params);
    const asked = { ...filter, q: useDebounced(typed.trim()) };
    const list = useOperations(asked);
    const totals = useOperationTotals(asked);
    const rows = useMemo(() => withDayHeadings(list.items), [list.items]);

    const open = useCallback(
        operationId => navigation.push("Operation", { operationId }),
        [navigation],
    );
    const renderRow = useCallback(
        ({ item }) =>
            item.day ? (
                <Txt heading weight="semibold" tone="muted" style={styles.day}>
                    {format.relativeDay(item.day, company.today)}
                </Txt>
            ) : (
                <OperationCard operation={item} onOpen={open} />
            ),
        [format, company.today, open],
    );

    const { type = "", from, to, storeId, currency } = filter;
    const nameOf = types =>
        types
            .split(",")
            .map(it => t(`operations.types.${it}`))
            .join(" · ");
    const types = [...(type.includes(",") ? [type] : []), ...OPERATION_TYPES];
    const store = company.stores.find(it => it.id === storeId)?.name ?? storeId;
    const scope = [
        from ? format.range(from, to) : t("operations.periods.any"),
        store,
        currency,
    ];
    const reason = whyEmpty(company, asked);
    const isStored = "storedCount" in list;

    return (
        <StackScreen
            title={
                OPERATION_TYPES.includes(type)
                    ? nameOf(type)
                    : t("operations.title")
            }
            subtitle={scope.filter(Boolean).join(" · ")}
            onRefresh={useRefresh()}
        >
            <Gutter style={styles.bar}>
                <SearchField
                    label={t("operations.search")}
                    value={typed}
                    onChangeText={setTyped}
                >
                    <IconButton
                        outlined
                        icon="filter-variant"
                        label={t("operations.filters")}
                        badge={[from, storeId, currency].filter(Boolean).length}
                        onPress={() => setFiltering(true)}
                    />
                </SearchField>
                <Chips
                    label={t("operations.type")}
                    options={[
                        { value: "", label: t("common.all") },
                        ...types.map(value => ({
                            value,
                            label: nameOf(value),
                        })),
                    ]}
                    value={type}
                    onChange={value =>
                        navigation.setParams({ type: value || undefined })
                    }
                />
            </Gutter>
            <PagedList
                key={JSON.stringify(filter)}
                list={list}
                rows={rows}
                keyOf={keyOf}
                getItemType={kindOf}
                renderItem={renderRow}
                notice={false}
                header={
                    <>
                        <FreshnessNotice query={[list, totals]} />
                        <StoredSearchNotice list={list} />
                        {hasData(list) && !isStored ? (
                            <Totals
                                query={totals}
                                currencies={company.currencies}
                            />
                        ) : null}
                    </>
                }
                empty={{
                    icon: asked.q ? "magnify" : "receipt-text-outline",
                    title: t(`operations.empty.${reason}`),
                    hint: t(`operations.emptyHint.${reason}`),
                }}
            />
            <FilterSheet
                visible={isFiltering}
                company={company}
                filter={filter}
                onClose={() => setFiltering(false)}
                onApply={draft => {
                    setFiltering(false);
                    navigation.setParams(draft);
                }}
            />
        </StackScreen>
    );
};

export default OperationsScreen;

const styles = StyleSheet.create({
    bar: { gap: space.xs, paddingTop: 12 },
    day: { paddingTop: space.xs },
});
