import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useActiveCompany } from "../../Api/companies";
import IconButton from "../../Components/IconButton";
import IconTile from "../../Components/IconTile";
import Touchable from "../../Components/Touchable";
import Txt from "../../Components/Txt";
import { useOpenTab } from "../../Components/useOpenTab";
import { colors, layout, radius, shadow, space } from "../../Config/theme";
import { groupTitle, lookOf } from "./kinds";
import { useAlertReader } from "./useAlertReader";
import { useOpenAlert } from "./useOpenAlert";

const SHOWN_FOR = 10_000;

const countOf = items => items.reduce((sum, item) => sum + item.count, 0);

/** A batch is a list of `{ companyId, kind, count, newest }`. */
const useBatchWords = batch => {
    const { t } = useTranslation();
    const [{ companyId, newest }] = batch;
    const { format, companyName, linesOf } = useAlertReader(companyId);
    const source = batch.every(item => item.companyId === companyId)
        ? companyName
        : undefined;
    if (countOf(batch) === 1) {
        return {
            title: newest.params.name,
            text: linesOf(newest).join("\n"),
            source,
        };
    }
    const counts = [...new Set(batch.map(item => item.kind))].map(kind =>
        groupTitle(t, format, {
            kind,
            count: countOf(batch.filter(item => item.kind === kind)),
        }),
    );
    return counts.length === 1
        ? { title: counts[0], text: t("alerts.tapToSee"), source }
        : { title: t("alerts.news"), text: counts.join("\n"), source };
};

/** One banner for one batch, over whatever screen is open. */
const AlertBanner = ({ batch, onClose }) => {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    const activeId = useActiveCompany()?.id;
    const openTab = useOpenTab();
    const openAlert = useOpenAlert();
    const { title, text, source } = useBatchWords(batch);
    const only = countOf(batch) === 1 ? batch[0].newest : null;
    const { icon, tone } = lookOf(only ?? batch[0]);

    useEffect(() => {
        // iOS has no live regions.
        if (Platform.OS === "ios")
            AccessibilityInfo.announceForAccessibility(`${title}. ${text}`);
        const timer = setTimeout(onClose, SHOWN_FOR);
        return () => clearTimeout(timer);
    }, [batch, title, text, onClose]);

    const open = () => {
        onClose();
        // Screens of one company must not stay open under those of another.
        if (only?.companyId !== activeId)
            openTab("Alerts", { kind: undefined });
        if (only) openAlert(only);
    };

    return (
        <View style={[styles.layer, { top: top + layout.header + space.sm }]}>
            <View
                role="alert"
                aria-live="polite"
                testID="alert-banner"
                style={styles.banner}
            >
                <Touchable onPress={open} style={styles.body}>
                    <IconTile gradient icon={icon} tone={tone} />
                    <View style={styles.words}>
                        <Txt weight="bold" numberOfLines={2}>
                            {title}
                        </Txt>
                        <Txt variant="caption" numberOfLines={4}>
                            {text}
                        </Txt>
                        {source ? (
                            <Txt
                                variant="caption"
                                tone="muted"
                                numberOfLines={1}
                            >
                                {source}
                            </Txt>
                        ) : null}
                    </View>
                </Touchable>
                <IconButton
                    icon="close"
                    tone="muted"
                    label={t("alerts.dismiss")}
                    onPress={onClose}
                />
            </View>
        </View>
    );
};

export default AlertBanner;

const styles = StyleSheet.create({
    layer: {
        position: "absolute",
        start: space.sm,
        end: space.sm,
        alignItems: "center",
        pointerEvents: "box-none",
    },
    banner: {
        width: "100%",
        maxWidth: layout.sheetWidth,
        flexDirection: "row",
        alignItems: "center",
        paddingEnd: space.xs,
        borderWidth: 1,
        borderColor: colors.brand,
        borderRadius: radius.feature,
        backgroundColor: colors.card,
        ...shadow.raised,
    },
    body: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: 12,
        padding: 12,
    },
    words: { flex: 1, gap: space.xxs },
});
