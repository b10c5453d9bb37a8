import { fetchDashboardAhead } from "../../Api/summaries";
import ChartsScreen from "./ChartsScreen";
import DashboardScreen from "./DashboardScreen";
import OverviewScreen from "./OverviewScreen";

export default {
    tab: {
        name: "Dashboard",
        path: "",
        label: "tabs.dashboard",
        icon: "view-dashboard-outline",
        activeIcon: "view-dashboard",
        component: DashboardScreen,
    },
    screens: [
        { name: "Charts", path: "charts", component: ChartsScreen },
        { name: "Overview", path: "companies", component: OverviewScreen },
    ],
    fetchAhead: fetchDashboardAhead,
};
