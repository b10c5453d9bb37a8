import { StyleSheet, View } from "react-native";
import { column, space } from "../Config/theme";

/** The page's margins and greatest width. */
const Gutter = ({ style, ...props }) => (
    <View {...props} style={[styles.gutter, style]} />
);

export default Gutter;

const styles = StyleSheet.create({
    gutter: { ...column, paddingHorizontal: space.md },
});
