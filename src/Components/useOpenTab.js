import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Opens a tab from any screen, closing the screens that lie over the tabs. */
export const useOpenTab = () => {
    const navigation = useNavigation();
    return useCallback(
        (screen, params) =>
            navigation.navigate("Tabs", { screen, params }, { pop: true }),
        [navigation],
    );
};
