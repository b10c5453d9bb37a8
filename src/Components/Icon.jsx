import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { StyleSheet } from "react-native";
import { colorOf } from "../Config/theme";
import { useLanguage } from "./useLanguage";

const POINTS_ALONG_TEXT = /^((chevron|arrow)-(left|right)|send|logout)/;

const Icon = ({ name, size = 20, tone = "muted", color, style }) => {
    const isMirrored =
        useLanguage().direction === "rtl" && POINTS_ALONG_TEXT.test(name);
    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            size={size}
            color={color ?? colorOf(tone)}
            style={[isMirrored && styles.mirrored, style]}
        />
    );
};

export default Icon;

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
