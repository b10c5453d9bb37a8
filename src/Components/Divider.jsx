import { StyleSheet, View } from "react-native";
import { colors } from "../Config/theme";

const Divider = ({ style }) => <View style={[styles.rule, style]} />;

export default Divider;

const styles = StyleSheet.create({
    rule: { height: 1, backgroundColor: colors.rule },
});
