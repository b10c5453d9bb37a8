import { fetchPreferencesAhead } from "../../Api/alertPreferences";
import { countEntries, useUnreadTotals } from "../../Api/notifications";
import AlertDelivery, { stopDelivery } from "./AlertDelivery";
import AlertGroupScreen from "./AlertGroupScreen";
import AlertSettingsScreen from "./AlertSettingsScreen";
import AlertsScreen from "./AlertsScreen";

const useBadge = () => countEntries(useUnreadTotals());

export default {
    tab: {
        name: "Alerts",
        path: "alerts",
        label: "tabs.alerts",
        icon: "bell-outline",
        activeIcon: "bell",
        component: AlertsScreen,
        useBadge,
    },
    screens: [
        {
            name: "AlertSettings",
            path: "alert-settings",
            component: AlertSettingsScreen,
        },
        {
            name: "AlertGroup",
            path: "alerts/:companyId/:day/:kind/:status",
            component: AlertGroupScreen,
            // It names its own company, and keeps its place when a tap switches to that one.
            needsCompany: false,
        },
    ],
    Background: AlertDelivery,
    // The badge already keeps the tab's first page fetched.
    fetchAhead: fetchPreferencesAhead,
    onSignOut: stopDelivery,
};
