import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { STATUSES } from "../../../core/tickets";
import Chips from "../../Components/Chips";
import Gutter from "../../Components/Gutter";
import StackScreen from "../../Components/StackScreen";
import { useRefresh } from "../../Components/useRefresh";
import { space } from "../../Config/theme";
import TicketList from "./TicketList";

const AgentQueueScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const status = STATUSES.find(each => each === route.params?.status);
    const options = [
        { value: undefined, label: t("common.all") },
        ...STATUSES.map(value => ({
            value,
            label: t(`support.status.${value}`),
        })),
    ];
    return (
        <StackScreen
            root
            title={t("support.queue.title")}
            onRefresh={useRefresh()}
        >
            <Gutter style={styles.filter}>
                <Chips
                    label={t("support.statusLabel")}
                    options={options}
                    value={status}
                    onChange={choice =>
                        navigation.setParams({ status: choice })
                    }
                />
            </Gutter>
            <TicketList
                key={status}
                status={status}
                empty={{
                    icon: "inbox-outline",
                    title: t(
                        status
                            ? "support.queue.noneWithStatus"
                            : "support.empty",
                    ),
                    hint: t("support.queue.emptyHint"),
                }}
            />
        </StackScreen>
    );
};

export default AgentQueueScreen;

const styles = StyleSheet.create({ filter: { paddingTop: space.sm } });
