import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Badge, { badgeText } from "../Components/Badge";
import Icon from "../Components/Icon";
import Touchable from "../Components/Touchable";
import Txt from "../Components/Txt";
import { colors, column, layout, radius, space, tones } from "../Config/theme";
import { TABS } from "./areas";

const useNoBadge = () => 0;

const Tab = ({ tab, isActive, onPress }) => {
    const { t } = useTranslation();
    const { icon, activeIcon = icon, useBadge = useNoBadge } = tab;
    const number = useBadge();
    const label = t(tab.label);
    const tone = isActive ? "blue" : "muted";
    return (
        <Touchable
            role="tab"
            aria-selected={isActive}
            label={
                number > 0
                    ? t("common.withCount", {
                          label,
                          number: badgeText(number),
                      })
                    : label
            }
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={onPress}
            style={styles.tab}
        >
            {/* Five labels share the width, so they keep their size, as the system's do. */}
            <Txt
                variant="caption"
                tone={tone}
                align="center"
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.label}
            >
                {label}
            </Txt>
            <View style={[styles.icon, isActive && styles.active]}>
                <Icon
                    name={isActive ? activeIcon : icon}
                    size={22}
                    tone={tone}
                />
                {number > 0 ? (
                    <Badge count={number} style={styles.badge} />
                ) : null}
            </View>
        </Touchable>
    );
};

const TabBar = ({ state, navigation, insets }) => (
    <View
        role="navigation"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
        <View role="tablist" style={styles.tabs}>
            {TABS.map((tab, index) => (
                <Tab
                    key={tab.name}
                    tab={tab}
                    isActive={index === state.index}
                    onPress={() =>
                        navigation.navigate(
                            tab.name,
                            state.routes[index].params,
                        )
                    }
                />
            ))}
        </View>
    </View>
);

export default TabBar;

const styles = StyleSheet.create({
    bar: {
        borderTopWidth: 1,
        borderTopColor: colors.rule,
        backgroundColor: colors.card,
    },
    tabs: { ...column, flexDirection: "row" },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        // The label comes first for voice control, and is drawn last.
        flexDirection: "column-reverse",
        minHeight: layout.header,
        alignItems: "center",
        justifyContent: "center",
        gap: space.xxs,
        paddingVertical: 6,
    },
    label: { maxWidth: "100%" },
    icon: {
        maxWidth: "100%",
        width: 52,
        height: 28,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.card,
    },
    active: { backgroundColor: tones.blue.tint },
    badge: { top: -space.xs, start: 28 },
});
