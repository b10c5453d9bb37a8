import EntryCard from "./EntryCard";
import { lookOf } from "./kinds";
import { useAlertReader } from "./useAlertReader";
import { useOpenAlert } from "./useOpenAlert";

const AlertRow = ({ alert }) => {
    const { format, companyName, linesOf } = useAlertReader(alert.companyId);
    const openAlert = useOpenAlert();
    return (
        <EntryCard
            testID="alert"
            look={lookOf(alert)}
            title={alert.params.name}
            lines={linesOf(alert)}
            details={[
                format.time(alert.createdAt),
                companyName && format.name(companyName),
            ]}
            isUnread={alert.isUnread}
            isResolved={alert.resolved}
            onPress={() => openAlert(alert)}
        />
    );
};

export default AlertRow;
