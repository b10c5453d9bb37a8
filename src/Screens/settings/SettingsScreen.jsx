import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useActiveCompany } from "../../Api/companies";
import { deleteAccount, signOut } from "../../Api/session";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import Notice from "../../Components/Notice";
import RowGroup from "../../Components/RowGroup";
import ScrollBody from "../../Components/ScrollBody";
import StackScreen from "../../Components/StackScreen";
import { useUser } from "../../stores/session";
import LanguageRow from "./LanguageRow";
import LeaveRow from "./LeaveRow";

/** `signOutSteps` are what the other areas must do before the session ends. */
const SettingsScreen = ({ unsentCount, signOutSteps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const user = useUser();
    const company = useActiveCompany();

    return (
        <StackScreen title={t("settings.title")}>
            <ScrollBody>
                <Card padded={false}>
                    <ListRow
                        icon="account"
                        title={user.authSubject}
                        hint={t(`settings.role.${user.role}`)}
                    />
                </Card>
                <RowGroup>
                    <LanguageRow />
                    {company ? (
                        <ListRow
                            icon="bell-outline"
                            tone="amber"
                            title={t("settings.alerts")}
                            hint={t("settings.alertsHint")}
                            onPress={() => navigation.navigate("AlertSettings")}
                        />
                    ) : null}
                    <LeaveRow
                        icon="logout"
                        tone="purple"
                        title={t("settings.signOut")}
                        hint={t("settings.signOutHint")}
                        question={t("settings.signOutTitle")}
                        message={t("settings.signOutMessage")}
                        leave={() => signOut(signOutSteps)}
                    >
                        {unsentCount > 0 ? (
                            <Notice
                                tone="amber"
                                text={t("settings.unsent", {
                                    count: unsentCount,
                                })}
                            />
                        ) : null}
                    </LeaveRow>
                    <LeaveRow
                        icon="delete-outline"
                        tone="red"
                        title={t("settings.delete")}
                        hint={t("settings.deleteHint")}
                        question={t("settings.deleteTitle")}
                        message={t("settings.deleteMessage")}
                        leave={() => deleteAccount(signOutSteps)}
                    />
                </RowGroup>
            </ScrollBody>
        </StackScreen>
    );
};

export default SettingsScreen;
