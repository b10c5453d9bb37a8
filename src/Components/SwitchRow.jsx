import { StyleSheet, View } from "react-native";
import { colors, radius } from "../Config/theme";
import ListRow from "./ListRow";

// Drawn, because the whole row is the switch, and a real one inside would be a second.
const Toggle = ({ isOn }) => (
    <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
    </View>
);

const SwitchRow = ({ value, onChange, ...row }) => (
    <ListRow
        {...row}
        role="switch"
        label={row.title}
        accessibilityHint={row.hint}
        aria-checked={value}
        onPress={() => onChange(!value)}
        end={<Toggle isOn={value} />}
    />
);

export default SwitchRow;

const styles = StyleSheet.create({
    track: {
        width: 48,
        padding: 3,
        alignItems: "flex-start",
        borderRadius: radius.pill,
        backgroundColor: colors.fieldBorder,
    },
    on: { alignItems: "flex-end", backgroundColor: colors.brand },
    thumb: {
        width: 22,
        height: 22,
        borderRadius: radius.pill,
        backgroundColor: colors.white,
    },
});
