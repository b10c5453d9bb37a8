import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isStale } from "../../../core/coverage";
import Icon from "../../Components/Icon";
import Notice from "../../Components/Notice";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { space } from "../../Config/theme";
import { useNow } from "../../stores/clock";
import { useIsOnline } from "../../stores/connection";

export const LastSynced = ({ company: { lastSyncAt } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const tone = isStale(lastSyncAt, now) ? "amber" : "muted";
    return (
        <View style={styles.line}>
            <Icon name="sync" size={14} tone={tone} />
            <Txt variant="caption" tone={tone} style={styles.words}>
                {lastSyncAt
                    ? t("dashboard.sync.last", {
                          time: format.ago(lastSyncAt, now),
                      })
                    : t("dashboard.sync.never")}
            </Txt>
        </View>
    );
};

export const StaleBanner = ({ company: { lastSyncAt } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    // Offline, the desktop program may well have synced without our hearing of it.
    const hint = useIsOnline()
        ? "dashboard.sync.staleHint"
        : "dashboard.sync.staleOffline";
    return isStale(lastSyncAt, now) ? (
        <Notice
            tone="amber"
            icon="clock-alert-outline"
            title={t("dashboard.sync.stale")}
            text={t(hint, { time: format.dateTime(lastSyncAt) })}
        />
    ) : null;
};

const styles = StyleSheet.create({
    line: {
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
    },
    words: { flexShrink: 1 },
});
