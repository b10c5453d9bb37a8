import { useTranslation } from "react-i18next";
import { isDay } from "../../../core/days";
import { useGroupAlerts } from "../../Api/notifications";
import PagedList from "../../Components/PagedList";
import StackScreen from "../../Components/StackScreen";
import { useRefresh } from "../../Components/useRefresh";
import AlertRow from "./AlertRow";
import { useAlertReader } from "./useAlertReader";

const renderRow = ({ item }) => <AlertRow alert={item} />;

/** The alerts that a group folds, most urgent first within each sync. */
const AlertGroupScreen = ({ route }) => {
    const { t } = useTranslation();
    const { companyId, day, kind, status } = route.params;
    const resolved = status === "resolved";
    const { list, alerts } = useGroupAlerts({ companyId, day, kind, resolved });
    const { format, companyName } = useAlertReader(companyId);
    const subtitle = [
        resolved && t("alerts.resolved"),
        isDay(day) && format.day(day),
        companyName,
    ];
    return (
        <StackScreen
            title={t([`alerts.filter.${kind}`, "tabs.alerts"])}
            subtitle={subtitle.filter(Boolean).join(" · ")}
            onRefresh={useRefresh()}
        >
            <PagedList
                list={list}
                rows={alerts}
                renderItem={renderRow}
                empty={{
                    icon: "bell-check-outline",
                    title: t("alerts.groupEmpty"),
                    hint: t("alerts.groupEmptyHint"),
                }}
            />
        </StackScreen>
    );
};

export default AlertGroupScreen;
