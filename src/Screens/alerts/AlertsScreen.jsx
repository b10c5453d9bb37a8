import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ALERT_KINDS } from "../../../core/alerts";
import { useActiveCompany, useCompanies } from "../../Api/companies";
import {
    countEntries,
    markAllRead,
    useAlertGroups,
    useUnreadTotals,
} from "../../Api/notifications";
import Button from "../../Components/Button";
import Chips from "../../Components/Chips";
import PagedList from "../../Components/PagedList";
import SectionTitle from "../../Components/SectionTitle";
import TabScreen from "../../Components/TabScreen";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { useRefresh } from "../../Components/useRefresh";
import { layout, space } from "../../Config/theme";
import AlertRow from "./AlertRow";
import GroupRow from "./GroupRow";

const toRows = groups =>
    groups.flatMap((group, index) => [
        ...(group.day === groups[index - 1]?.day
            ? []
            : [{ type: "day", id: group.day }]),
        ...(group.isFolded
            ? [{ type: "group", id: group.id, group }]
            : group.alerts.map(alert => ({
                  type: "alert",
                  id: alert.id,
                  alert,
              }))),
    ]);

const DayHeading = ({ day }) => {
    const format = useFormat();
    return (
        <SectionTitle
            title={format.relativeDay(day, useActiveCompany().today)}
            style={styles.day}
        />
    );
};

const renderRow = ({ item }) => {
    if (item.type === "day") return <DayHeading day={item.id} />;
    return item.group ? (
        <GroupRow group={item.group} />
    ) : (
        <AlertRow alert={item.alert} />
    );
};

const Filters = ({ kind, onChange, hasRows }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const hasSeveral = useCompanies().length > 1;
    const totals = useUnreadTotals();
    const unreadOf = chosen =>
        totals.filter(total => !chosen || total.kind === chosen);
    const options = [undefined, ...ALERT_KINDS].map(value => ({
        value,
        label: value ? t(`alerts.filter.${value}`) : t("common.all"),
        count: (value && countEntries(unreadOf(value))) || undefined,
    }));
    const unread = countEntries(unreadOf(kind));
    const status = [
        unread > 0
            ? t("alerts.newCount", { number: format.count(unread) })
            : t("alerts.allRead"),
        hasSeveral && t("alerts.allCompanies"),
    ];
    return (
        <View>
            <Chips
                label={t("alerts.filter.label")}
                options={options}
                value={kind}
                onChange={onChange}
            />
            {hasRows ? (
                <View style={styles.status}>
                    <Txt tone="muted" style={styles.count}>
                        {status.filter(Boolean).join(" · ")}
                    </Txt>
                    {unread > 0 ? (
                        <Button
                            kind="plain"
                            icon="check-all"
                            label={t("alerts.markAll")}
                            onPress={() => markAllRead(unreadOf(kind))}
                        />
                    ) : null}
                </View>
            ) : null}
        </View>
    );
};

const AlertsScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const kind = ALERT_KINDS.find(each => each === route.params?.kind);
    const { list, groups } = useAlertGroups(kind);
    const rows = useMemo(() => toRows(groups), [groups]);
    const settings = {
        label: t("alerts.settings.title"),
        onPress: () => navigation.navigate("AlertSettings"),
    };
    return (
        <TabScreen
            title={t("tabs.alerts")}
            actions={[{ icon: "bell-cog-outline", ...settings }]}
            onRefresh={useRefresh()}
        >
            <PagedList
                list={list}
                rows={rows}
                renderItem={renderRow}
                getItemType={row => row.type}
                header={
                    <Filters
                        kind={kind}
                        hasRows={rows.length > 0}
                        onChange={value =>
                            navigation.setParams({ kind: value })
                        }
                    />
                }
                empty={{
                    icon: "bell-check-outline",
                    title: t(kind ? "alerts.emptyKind" : "alerts.empty"),
                    hint: t("alerts.emptyHint"),
                    action: settings,
                }}
            />
        </TabScreen>
    );
};

export default AlertsScreen;

const styles = StyleSheet.create({
    day: { paddingTop: space.xs },
    status: {
        minHeight: layout.target,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        marginBottom: -space.sm,
    },
    count: { flexGrow: 1, flexShrink: 1 },
});
