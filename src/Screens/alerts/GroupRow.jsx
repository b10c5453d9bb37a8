import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { markAllRead } from "../../Api/notifications";
import EntryCard from "./EntryCard";
import { groupTitle, lookOf } from "./kinds";
import { useAlertReader } from "./useAlertReader";

const GroupRow = ({ group }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { companyId, day, kind, resolved, count, unread, isUnread } = group;
    const { format, companyName } = useAlertReader(companyId);
    const names = [
        ...new Set(group.alerts.map(alert => format.name(alert.params.name))),
    ];
    const open = () => {
        if (isUnread) markAllRead([group]);
        const status = resolved ? "resolved" : "open";
        navigation.navigate("AlertGroup", { companyId, day, kind, status });
    };
    return (
        <EntryCard
            testID="alert-group"
            look={lookOf(group)}
            title={groupTitle(t, format, group)}
            lines={[
                t("alerts.including", { names: names.join(t("alerts.comma")) }),
            ]}
            details={[
                resolved && t(`alerts.kind.${kind}`),
                isUnread &&
                    unread < count &&
                    t("alerts.newCount", { number: format.count(unread) }),
                companyName && format.name(companyName),
            ]}
            isUnread={isUnread}
            isResolved={resolved}
            onPress={open}
        />
    );
};

export default GroupRow;
