import { StyleSheet, View } from "react-native";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Txt from "./Txt";
import { layout, space } from "../Config/theme";

/** A name with an amount at its end, which drops below when the two do not fit. */
const AmountRow = ({
    label,
    hint,
    strong,
    amount,
    lead,
    onPress,
    children,
    ...props
}) => {
    const Frame = onPress ? Touchable : View;
    return (
        <Frame {...props} {...(onPress && { onPress })} style={styles.row}>
            {lead}
            <View style={styles.body}>
                <View style={styles.line}>
                    <View style={styles.words}>
                        <Txt weight={strong ? "semibold" : "regular"}>
                            {label}
                        </Txt>
                        {hint ? (
                            <Txt variant="caption" tone="muted">
                                {hint}
                            </Txt>
                        ) : null}
                    </View>
                    <View style={styles.amount}>{amount}</View>
                </View>
                {children}
            </View>
            <View style={styles.chevron}>
                {onPress ? <Icon name="chevron-right" /> : null}
            </View>
        </Frame>
    );
};

export default AmountRow;

const styles = StyleSheet.create({
    row: {
        minHeight: layout.target,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingVertical: 6,
    },
    body: { flex: 1, gap: space.xs },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
    amount: { maxWidth: "100%", marginStart: "auto" },
    chevron: { width: 20, marginHorizontal: -space.xs, alignItems: "center" },
});
