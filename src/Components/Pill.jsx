import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../Config/theme";
import Icon from "./Icon";
import Txt from "./Txt";

const Pill = ({ label, tone = "blue", icon, style }) => (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }, style]}>
        {icon ? <Icon name={icon} size={14} tone={tone} /> : null}
        <Txt
            variant="caption"
            weight="semibold"
            tone={tone}
            style={styles.label}
        >
            {label}
        </Txt>
    </View>
);

export default Pill;

const styles = StyleSheet.create({
    pill: {
        maxWidth: "100%",
        alignSelf: "flex-start",
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: 3,
        borderRadius: radius.card,
    },
    label: { flexShrink: 1 },
});
