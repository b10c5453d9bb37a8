// Each area of the app declares its tab, screens and background work in its routes.js.
import alerts from "../Screens/alerts/routes";
import balances from "../Screens/balances/routes";
import dashboard from "../Screens/dashboard/routes";
import materials from "../Screens/materials/routes";
import operations from "../Screens/operations/routes";
import SettingsScreen from "../Screens/settings/SettingsScreen";
import support from "../Screens/support/routes";

const AREAS = [dashboard, operations, balances, materials, alerts, support];
const CUSTOMERS = ["customer"];

const each = part => AREAS.flatMap(area => area[part] ?? []);

const Settings = () => (
    <SettingsScreen
        unsentCount={support.useUnsentCount()}
        signOutSteps={each("onSignOut")}
    />
);

const SETTINGS = {
    name: "Settings",
    path: "settings",
    component: Settings,
    roles: ["customer", "agent"],
    needsCompany: false,
};

export const TABS = each("tab");

export const homeOf = role => (role === "agent" ? "AgentQueue" : "Tabs");

export const screensFor = role =>
    [...each("screens"), SETTINGS].filter(({ roles = CUSTOMERS }) =>
        roles.includes(role),
    );

export const backgroundsFor = role =>
    AREAS.filter(({ backgroundRoles = CUSTOMERS }) =>
        backgroundRoles.includes(role),
    ).flatMap(area => area.Background ?? []);

export const fetchAhead = company =>
    Promise.allSettled(each("fetchAhead").map(async fetch => fetch(company)));
