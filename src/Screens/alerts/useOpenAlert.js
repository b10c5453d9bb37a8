import { useNavigation } from "@react-navigation/native";
import { selectCompany } from "../../Api/companies";
import { markAlertRead } from "../../Api/notifications";
import { KINDS } from "./kinds";

/** Marks an alert read, and opens its material or ledger in its company. */
export const useOpenAlert = () => {
    const navigation = useNavigation();
    return alert => {
        if (!alert.read) markAlertRead(alert);
        selectCompany(alert.companyId);
        navigation.navigate(...KINDS[alert.kind].target(alert));
    };
};
