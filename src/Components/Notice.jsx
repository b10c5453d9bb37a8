import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../Config/theme";
import Button from "./Button";
import Icon from "./Icon";
import Txt from "./Txt";

const USUAL_ICONS = {
    red: "alert-circle-outline",
    amber: "alert-outline",
    green: "check-circle-outline",
};

const Notice = ({ tone = "blue", icon, title, text, action, style }) => (
    <View
        role={tone === "red" ? "alert" : "status"}
        aria-live="polite"
        style={[styles.notice, { backgroundColor: tones[tone].tint }, style]}
    >
        <View style={styles.message}>
            <Icon
                name={icon ?? USUAL_ICONS[tone] ?? "information-outline"}
                tone={tone}
            />
            <View style={styles.words}>
                {title ? (
                    <Txt weight="semibold" tone={tone}>
                        {title}
                    </Txt>
                ) : null}
                {text ? <Txt tone={tone}>{text}</Txt> : null}
            </View>
        </View>
        {action ? <Button kind="plain" {...action} /> : null}
    </View>
);

export default Notice;

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        paddingHorizontal: 12,
        borderRadius: radius.card,
    },
    message: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 180,
        flexDirection: "row",
        gap: space.sm,
        paddingVertical: 12,
    },
    words: { flex: 1 },
});
