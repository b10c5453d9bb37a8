import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../Components/ConfirmDialog";

/** Asks before the screen is left with something written in it. */
const LeaveGuard = ({ isActive, onDiscard }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [action, setAction] = useState(null);
    usePreventRemove(isActive, ({ data }) => setAction(data.action));
    return (
        <ConfirmDialog
            visible={action !== null}
            title={t("support.leave.title")}
            message={t("support.leave.message")}
            cancelLabel={t("support.leave.stay")}
            confirmLabel={t("support.discard")}
            destructive
            onCancel={() => setAction(null)}
            onConfirm={() => {
                setAction(null);
                onDiscard();
                navigation.dispatch(action);
            }}
        />
    );
};

export default LeaveGuard;
