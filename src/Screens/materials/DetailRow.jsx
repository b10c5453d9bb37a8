import { StyleSheet, View } from "react-native";
import Touchable from "../../Components/Touchable";
import Txt from "../../Components/Txt";
import { layout, space } from "../../Config/theme";

/** A title over its facts, with figures at the end that drop below when they lack room. */
const DetailRow = ({ title, facts, pill, children, ...props }) => {
    const Frame = props.onPress ? Touchable : View;
    const hint = facts.filter(Boolean).join(" · ");
    return (
        <Frame {...props} style={styles.row}>
            <View style={styles.words}>
                <Txt weight="semibold">{title}</Txt>
                {hint ? (
                    <Txt variant="caption" tone="muted">
                        {hint}
                    </Txt>
                ) : null}
                {pill}
            </View>
            <View style={styles.figures}>{children}</View>
        </Frame>
    );
};

export default DetailRow;

const styles = StyleSheet.create({
    row: {
        minHeight: layout.header,
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: 12,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: space.xs },
    figures: { maxWidth: "100%", alignItems: "flex-end", gap: space.xs },
});
