import { useTranslation } from "react-i18next";
import { RETENTION_DAYS } from "../../../core/alerts";
import { useAlertSettings } from "../../Api/alertPreferences";
import { useActiveCompany } from "../../Api/companies";
import Notice from "../../Components/Notice";
import QueryView from "../../Components/QueryView";
import ScrollBody from "../../Components/ScrollBody";
import StackScreen from "../../Components/StackScreen";
import Txt from "../../Components/Txt";
import { useRefresh } from "../../Components/useRefresh";
import MaterialRulesSection from "./MaterialRulesSection";
import SettingsForm from "./SettingsForm";
import WatchesSection from "./WatchesSection";

const AlertSettingsScreen = () => {
    const { t } = useTranslation();
    const refresh = useRefresh();
    return (
        <StackScreen
            title={t("alerts.settings.title")}
            subtitle={useActiveCompany().name}
        >
            <ScrollBody onRefresh={refresh}>
                <Notice
                    icon="cellphone-message"
                    text={t("alerts.settings.delivery")}
                />
                <QueryView compact query={useAlertSettings()}>
                    {settings => <SettingsForm settings={settings} />}
                </QueryView>
                <WatchesSection />
                <MaterialRulesSection />
                <Txt variant="caption" tone="muted">
                    {t("alerts.settings.retention", { days: RETENTION_DAYS })}
                </Txt>
            </ScrollBody>
        </StackScreen>
    );
};

export default AlertSettingsScreen;
