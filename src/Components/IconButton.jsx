import { ActivityIndicator, StyleSheet } from "react-native";
import { colorOf, colors, layout, radius } from "../Config/theme";
import Badge, { badgeText } from "./Badge";
import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({
    icon,
    label,
    tone = "blue",
    badge,
    outlined,
    busy,
    style,
    ...props
}) => (
    <Touchable
        aria-busy={busy}
        label={badge ? `${label} (${badgeText(badge)})` : label}
        {...props}
        style={[styles.button, outlined && styles.outlined, style]}
    >
        {busy ? (
            <ActivityIndicator aria-hidden color={colorOf(tone)} />
        ) : (
            <Icon name={icon} size={24} tone={tone} />
        )}
        {badge ? <Badge count={badge} style={styles.badge} /> : null}
    </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
    button: {
        width: layout.target,
        height: layout.target,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.control,
    },
    outlined: {
        width: layout.field,
        height: layout.field,
        borderWidth: 1,
        borderColor: colors.fieldBorder,
        backgroundColor: colors.card,
    },
    badge: { top: 2, end: 2 },
});
