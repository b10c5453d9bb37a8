import { ActivityIndicator, StyleSheet } from "react-native";
import {
    colorOf,
    colors,
    gradients,
    layout,
    radius,
    space,
    tones,
} from "../Config/theme";
import Gradient from "../Device/Gradient";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Txt from "./Txt";

const TEXT_TONES = { secondary: "blue", plain: "blue" };

const Button = ({
    label,
    icon,
    kind = "primary",
    busy,
    onPress,
    style,
    ...props
}) => {
    const tone = TEXT_TONES[kind] ?? "white";
    return (
        <Touchable
            aria-busy={busy}
            {...props}
            onPress={busy ? undefined : onPress}
            style={[styles.button, styles[kind], style]}
        >
            {kind === "gradient" ? (
                <Gradient
                    colors={gradients.behindText}
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
            {busy ? (
                <ActivityIndicator aria-hidden color={colorOf(tone)} />
            ) : null}
            {icon && !busy ? <Icon name={icon} tone={tone} /> : null}
            <Txt
                weight="semibold"
                tone={tone}
                align="center"
                style={styles.label}
            >
                {label}
            </Txt>
        </Touchable>
    );
};

export default Button;

const styles = StyleSheet.create({
    button: {
        minHeight: layout.field,
        minWidth: layout.target,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.control,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.brand },
    danger: { backgroundColor: tones.red.text },
    secondary: {
        borderWidth: 1,
        borderColor: colors.brand,
        backgroundColor: colors.card,
    },
    plain: { minHeight: layout.target, paddingHorizontal: space.sm },
    gradient: {
        borderRadius: radius.pill,
        overflow: "hidden",
        backgroundColor: colors.brand,
    },
});
