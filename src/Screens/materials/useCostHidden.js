import { useTranslation } from "react-i18next";
import { usePreference } from "../../Api/preferences";

/** Whether purchase prices are hidden, and the props of the icon button that switches it. */
export const useCostHidden = () => {
    const { t } = useTranslation();
    const [isOn, setOn, isLoaded] = usePreference("hidePurchasePrices", false);
    // A customer may be looking, so nothing shows until the choice is known.
    const isHidden = isOn || !isLoaded;
    return {
        isHidden,
        toggle: {
            icon: isOn ? "eye-off" : "eye-outline",
            label: t("materials.hideCost"),
            role: "switch",
            "aria-checked": isOn,
            onPress: () => setOn(!isOn),
        },
    };
};
