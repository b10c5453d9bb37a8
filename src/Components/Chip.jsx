import { StyleSheet, View } from "react-native";
import { colors, layout, radius, space } from "../Config/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Txt from "./Txt";
import { useFormat } from "./useFormat";

const Chip = ({ label, icon, endIcon, count, selected, style, ...props }) => {
    const format = useFormat();
    const tone = selected ? "white" : "blue";
    return (
        <Touchable {...props} style={[styles.target, style]}>
            <View style={[styles.pill, selected && styles.selected]}>
                {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
                <Txt weight="semibold" tone={tone} style={styles.label}>
                    {label}
                </Txt>
                {Number.isFinite(count) ? (
                    <Txt face="figures" tone={tone}>
                        {format.count(count)}
                    </Txt>
                ) : null}
                {endIcon ? <Icon name={endIcon} size={16} tone={tone} /> : null}
            </View>
        </Touchable>
    );
};

export default Chip;

const styles = StyleSheet.create({
    target: {
        minHeight: layout.target,
        maxWidth: "100%",
        justifyContent: "center",
    },
    pill: {
        minHeight: 36,
        minWidth: layout.target,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        paddingHorizontal: 12,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.brand,
        backgroundColor: colors.card,
    },
    selected: { backgroundColor: colors.brand },
    label: { flexShrink: 1 },
});
