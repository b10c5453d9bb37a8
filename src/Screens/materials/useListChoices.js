import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { STOCK_STATES } from "../../../core/stock";
import { useDebounced } from "../../Components/useDebounced";

const TYPING_PAUSE = 80;

/** The orders on offer, each with the parameters that ask for it. */
const ordersOf = ({ currencies }, isCostHidden) => [
    { value: "name", words: "name" },
    { value: "quantity", words: "quantity", sort: "quantity" },
    { value: "-quantity", words: "mostQuantity", sort: "-quantity" },
    // Values in two currencies cannot be ranked together, so the owner picks which leads.
    ...currencies.map(currency => ({
        value: `value-${currency}`,
        words: currencies.length > 1 ? "valueIn" : "value",
        sort: isCostHidden ? "saleValue" : "value",
        currency,
    })),
    { value: "expiry", words: "expiry", sort: "expiry" },
];

/** What the list shows. All but the search is in the route, so links and reloads keep it. */
export const useListChoices = (company, isCostHidden) => {
    const navigation = useNavigation();
    const { params } = useRoute();
    const [text, setText] = useState("");
    const q = useDebounced(text.trim(), TYPING_PAUSE) || undefined;

    // "12 materials are low" must open those twelve, whatever was last searched for.
    const isOwnChange = useRef(false);
    useEffect(() => {
        if (!isOwnChange.current) setText("");
        isOwnChange.current = false;
    }, [params]);

    const orders = ordersOf(company, isCostHidden);
    const order =
        orders.find(({ value }) => value === params?.order) ?? orders[0];
    return {
        text,
        setText,
        orders,
        order,
        query: {
            q,
            storeId: company.stores.find(({ id }) => id === params?.storeId)
                ?.id,
            status: STOCK_STATES.find(state => state === params?.status),
            sort: order.sort,
            currency: order.currency,
        },
        choose: choices => {
            isOwnChange.current = true;
            navigation.setParams(choices);
        },
    };
};
