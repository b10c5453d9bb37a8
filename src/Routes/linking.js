import { Platform } from "react-native";
import { homeOf, screensFor, TABS } from "./areas";

const pathsOf = screens =>
    Object.fromEntries(
        screens.map(({ name, path, parse }) => [name, { path, parse }]),
    );

/** Ties screens to the browser's address. A linked screen opens over the role's home. */
export const linkingFor = role => ({
    enabled: Platform.OS === "web",
    prefixes: [],
    config: {
        initialRouteName: homeOf(role),
        screens: {
            ...(role === "customer" && { Tabs: { screens: pathsOf(TABS) } }),
            ...pathsOf(screensFor(role)),
        },
    },
});
