import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toUnits } from "../../../core/money";
import Pill from "../../Components/Pill";
import { space } from "../../Config/theme";

const LOOKS = {
    low: { tone: "amber", icon: "arrow-down-bold" },
    out: { tone: "red", icon: "cancel" },
    expiring: { tone: "purple", icon: "clock-outline" },
    expired: { tone: "red", icon: "calendar-remove" },
};

/** What is out is also low, which needs saying only if some store is low but not out. */
export const shownStates = ({ states, lowStores = [] }) => {
    const isOnlyLowSomewhere = lowStores.some(({ qty }) => toUnits(qty) > 0n);
    return states.includes("out") && !isOnlyLowSomewhere
        ? states.filter(state => state !== "low")
        : states;
};

/** "Out of stock" would mislead while another store still has some. */
const labelOf = (t, { stockedIn = [], lowStores }, state) =>
    state === "out" && stockedIn.length > 0
        ? t("materials.outIn", {
              count: lowStores.filter(({ qty }) => toUnits(qty) <= 0n).length,
          })
        : t(`materials.state.${state}`);

/** `stock` is a material, or its row in one store. */
const StatePills = ({ stock }) => {
    const { t } = useTranslation();
    if (stock.tracksStock && stock.states.length === 0) return null;
    return (
        <View style={styles.row}>
            {stock.tracksStock ? null : (
                <Pill tone="grey" label={t("materials.untracked")} />
            )}
            {shownStates(stock).map(state => (
                <Pill
                    key={state}
                    label={labelOf(t, stock, state)}
                    {...LOOKS[state]}
                />
            ))}
        </View>
    );
};

export default StatePills;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
