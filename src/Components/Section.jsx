import { StyleSheet, View } from "react-native";
import Card from "./Card";
import Txt from "./Txt";
import { space } from "../Config/theme";

/** A titled card. Its `control` sits at the end of the title. */
const Section = ({ title, hint, control, children, ...props }) => (
    <Card {...props} style={styles.card}>
        <View style={styles.head}>
            <View style={styles.words}>
                <Txt heading variant="subtitle" weight="semibold">
                    {title}
                </Txt>
                <Txt variant="caption" tone="muted">
                    {hint}
                </Txt>
            </View>
            {control}
        </View>
        {children}
    </Card>
);

export default Section;

const styles = StyleSheet.create({
    card: { gap: space.xs },
    head: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
