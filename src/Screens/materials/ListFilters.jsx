import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { STOCK_STATES } from "../../../core/stock";
import { useListedTotals } from "../../Api/materials";
import Chip from "../../Components/Chip";
import OptionChip from "../../Components/OptionChip";
import { space } from "../../Config/theme";

/** The chips wrap, since a chosen one must never lie out of sight. */
const ListFilters = ({ company, choices }) => {
    const { t } = useTranslation();
    const { query, orders, order, choose } = choices;
    const counts = useListedTotals({ q: query.q, storeId: query.storeId }).data
        ?.counts;
    return (
        <View style={styles.row}>
            {STOCK_STATES.map(state => {
                const isChosen = state === query.status;
                return (
                    <Chip
                        key={state}
                        role="checkbox"
                        aria-checked={isChosen}
                        label={t(`materials.state.${state}`)}
                        count={counts?.[state]}
                        selected={isChosen}
                        endIcon={isChosen ? "close" : undefined}
                        onPress={() =>
                            choose({ status: isChosen ? undefined : state })
                        }
                    />
                );
            })}
            {company.stores.length > 1 ? (
                <OptionChip
                    icon="storefront-outline"
                    selected={Boolean(query.storeId)}
                    title={t("common.store")}
                    value={query.storeId}
                    onChange={storeId => choose({ storeId })}
                    options={[
                        { value: undefined, label: t("common.allStores") },
                        ...company.stores.map(({ id, name }) => ({
                            value: id,
                            label: name,
                        })),
                    ]}
                />
            ) : null}
            <OptionChip
                icon="sort"
                title={t("materials.sort.title")}
                value={order.value}
                onChange={value => choose({ order: value })}
                options={orders.map(({ value, words, currency }) => ({
                    value,
                    label: t(`materials.sort.${words}`, { currency }),
                }))}
            />
        </View>
    );
};

export default ListFilters;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
