import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Button from "./Button";
import Txt from "./Txt";

const SectionTitle = ({ title, hint, action, style }) => (
    <View style={[styles.row, style]}>
        <View style={styles.words}>
            <Txt heading variant="subtitle" weight="semibold">
                {title}
            </Txt>
            {hint ? (
                <Txt variant="caption" tone="muted">
                    {hint}
                </Txt>
            ) : null}
        </View>
        {action ? <Button kind="plain" {...action} /> : null}
    </View>
);

export default SectionTitle;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    words: { flex: 1 },
});
