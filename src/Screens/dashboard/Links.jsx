import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { withoutBlanks } from "../../Api/client";
import { useCompanies } from "../../Api/companies";
import Button from "../../Components/Button";
import { space } from "../../Config/theme";

/** The screens that open from the dashboard, with its period and store. */
const Links = ({ company, period: { name, from, to }, storeId }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasOthers = useCompanies().length > 1;
    const links = [
        company.firstDay && {
            screen: "Charts",
            icon: "chart-line",
            label: "dashboard.charts.title",
            params: { storeId },
        },
        company.hasOperations && {
            screen: "Operations",
            icon: "format-list-bulleted",
            label: "dashboard.operations",
            params: { from, to, storeId },
        },
        hasOthers && {
            screen: "Overview",
            icon: "domain",
            label: "dashboard.overview.title",
            params: { period: name },
        },
    ].filter(Boolean);
    return (
        <View style={styles.row}>
            {links.map(({ screen, icon, label, params }) => (
                <Button
                    key={screen}
                    kind="secondary"
                    icon={icon}
                    label={t(label)}
                    onPress={() =>
                        navigation.navigate(screen, withoutBlanks(params))
                    }
                    style={styles.link}
                />
            ))}
        </View>
    );
};

export default Links;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    link: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
