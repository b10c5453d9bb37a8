import { ScrollView, StyleSheet } from "react-native";
import { space } from "../Config/theme";
import Gutter from "./Gutter";
import { usePullToRefresh } from "./usePullToRefresh";

const ScrollBody = ({ onRefresh, style, children, ...props }) => (
    <ScrollView
        // A keyboard can then scroll a page that has no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        {...props}
    >
        <Gutter style={[styles.body, style]}>{children}</Gutter>
    </ScrollView>
);

export default ScrollBody;

const styles = StyleSheet.create({
    body: { gap: space.md, paddingTop: space.md, paddingBottom: space.lg },
});
