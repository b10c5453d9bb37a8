import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, layout, space } from "../Config/theme";
import IconButton from "./IconButton";
import { canPullToRefresh } from "./usePullToRefresh";
import { useRefreshing } from "./useRefresh";

const RefreshButton = ({ onRefresh }) => {
    const { t } = useTranslation();
    const [isRefreshing, start] = useRefreshing(onRefresh);
    return (
        <IconButton
            icon="refresh"
            tone="white"
            label={t("common.refresh")}
            busy={isRefreshing}
            onPress={start}
        />
    );
};

/** The blue header over a page. `lead` is whatever the header holds before its actions. */
const ScreenFrame = ({
    title,
    lead,
    actions = [],
    onRefresh,
    hasGear,
    hasTabBar,
    children,
}) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const sides = { paddingHorizontal: Math.max(left, right) };

    // It becomes the title of the browser's tab.
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    return (
        <View style={[styles.page, !hasTabBar && { paddingBottom: bottom }]}>
            <KeyboardAvoidingView
                behavior="padding"
                enabled={isFocused}
                style={styles.fill}
            >
                <View
                    role="banner"
                    style={[styles.header, sides, { paddingTop: top }]}
                >
                    <View style={styles.bar}>
                        {lead}
                        {onRefresh && !canPullToRefresh ? (
                            <RefreshButton onRefresh={onRefresh} />
                        ) : null}
                        {actions.filter(Boolean).map(action => (
                            <IconButton
                                key={action.label}
                                tone="white"
                                {...action}
                            />
                        ))}
                        {hasGear ? (
                            <IconButton
                                icon="cog-outline"
                                tone="white"
                                label={t("settings.title")}
                                onPress={() => navigation.navigate("Settings")}
                            />
                        ) : null}
                    </View>
                </View>
                <View role="main" style={[styles.fill, sides]}>
                    {children}
                </View>
            </KeyboardAvoidingView>
        </View>
    );
};

export default ScreenFrame;

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    header: { backgroundColor: colors.brand },
    bar: {
        ...column,
        minHeight: layout.header,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: space.xs,
    },
});
