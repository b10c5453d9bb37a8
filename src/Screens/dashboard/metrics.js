import { useNavigation } from "@react-navigation/native";
import { METRICS } from "../../../core/figures";
import { withoutBlanks } from "../../Api/client";

/** Each figure's look, and the `type` of the operations behind it. */
export const METRIC_LOOKS = {
    sales: { icon: "cart-outline", tone: "blue", type: "sale" },
    purchases: { icon: "truck-outline", tone: "purple", type: "purchase" },
    expenses: { icon: "receipt-text-outline", tone: "amber", type: "expense" },
    profit: { icon: "finance", tone: "teal", type: "sale,purchase,expense" },
};

export const metricOptions = t =>
    METRICS.map(metric => ({
        value: metric,
        label: t(`dashboard.metrics.${metric}`),
    }));

/** A function that opens the operations behind a figure. */
export const useOpenOperations = () => {
    const navigation = useNavigation();
    return (metric, { from, to }, filter) =>
        navigation.navigate(
            "Operations",
            withoutBlanks({
                type: METRIC_LOOKS[metric].type,
                from,
                to,
                ...filter,
            }),
        );
};
