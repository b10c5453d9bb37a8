import { useTranslation } from "react-i18next";
import Button from "../../Components/Button";
import TabScreen from "../../Components/TabScreen";
import { useRefresh } from "../../Components/useRefresh";
import TicketList from "./TicketList";

const SupportScreen = ({ navigation }) => {
    const { t } = useTranslation();
    return (
        <TabScreen title={t("tabs.support")} onRefresh={useRefresh()}>
            <TicketList
                header={
                    <Button
                        icon="plus"
                        label={t("support.newTicket")}
                        onPress={() => navigation.navigate("NewTicket")}
                    />
                }
                empty={{
                    icon: "lifebuoy",
                    title: t("support.empty"),
                    hint: t("support.emptyHint"),
                }}
            />
        </TabScreen>
    );
};

export default SupportScreen;
