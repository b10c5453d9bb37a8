import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useCompanyUpkeep } from "../Api/useCompanyUpkeep";
import ErrorBoundary from "../Components/ErrorBoundary";
import { colors } from "../Config/theme";
import { backgroundsFor, fetchAhead, homeOf, screensFor } from "./areas";
import Guarded from "./Guarded";
import { linkingFor } from "./linking";
import Tabs from "./Tabs";

const { Navigator, Screen } = createNativeStackNavigator();

const THEME = {
    ...DefaultTheme,
    colors: {
        ...DefaultTheme.colors,
        primary: colors.brand,
        background: colors.page,
    },
};

const CompanyUpkeep = () => {
    useCompanyUpkeep(fetchAhead);
    return null;
};

const SignedIn = ({ role, initialState }) => {
    const { t, i18n } = useTranslation();
    const linking = useMemo(() => linkingFor(role), [role]);
    const formatter = options =>
        [options?.title, t("common.appName")].filter(Boolean).join(" · ");

    return (
        <NavigationContainer
            theme={THEME}
            direction={i18n.dir()}
            linking={linking}
            initialState={initialState}
            documentTitle={{ formatter }}
        >
            <Navigator
                initialRouteName={homeOf(role)}
                screenOptions={{ headerShown: false }}
            >
                {role === "customer" ? (
                    <Screen name="Tabs" component={Tabs} />
                ) : null}
                {screensFor(role).map(screen => (
                    <Screen key={screen.name} name={screen.name}>
                        {props => (
                            <Guarded
                                screen={screen}
                                isRoot={screen.name === homeOf(role)}
                                {...props}
                            />
                        )}
                    </Screen>
                ))}
            </Navigator>
            <CompanyUpkeep />
            {backgroundsFor(role).map((Background, index) => (
                <ErrorBoundary key={index} fallback={() => null}>
                    <Background />
                </ErrorBoundary>
            ))}
        </NavigationContainer>
    );
};

export default SignedIn;
