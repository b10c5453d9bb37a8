import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, layout, space } from "../Config/theme";
import Button from "./Button";
import IconTile from "./IconTile";
import Txt from "./Txt";

const StateView = ({
    icon = "tray",
    tone = "blue",
    title,
    hint,
    action,
    busy,
    compact,
    style,
}) => (
    <View
        aria-live="polite"
        style={[styles.block, compact && styles.compact, style]}
    >
        {busy ? (
            <ActivityIndicator
                aria-hidden
                size={compact ? "small" : "large"}
                color={colors.brand}
            />
        ) : (
            <IconTile round icon={icon} tone={tone} size={compact ? 48 : 88} />
        )}
        <Txt
            variant={compact || busy ? "body" : "subtitle"}
            weight={busy ? "regular" : "semibold"}
            tone={busy ? "muted" : "ink"}
            align="center"
        >
            {title}
        </Txt>
        {hint ? (
            <Txt
                variant={compact ? "caption" : "body"}
                tone="muted"
                align="center"
            >
                {hint}
            </Txt>
        ) : null}
        {action ? (
            <Button
                kind={compact ? "plain" : "secondary"}
                {...action}
                style={!compact && styles.action}
            />
        ) : null}
    </View>
);

export default StateView;

const styles = StyleSheet.create({
    block: {
        width: "100%",
        maxWidth: layout.dialogWidth,
        alignSelf: "center",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xl,
    },
    compact: { paddingVertical: space.md },
    action: { marginTop: space.sm },
});
