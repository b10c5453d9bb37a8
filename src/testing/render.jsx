import {
    getStateFromPath,
    NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { I18nManager } from "react-native";
import { COMPANIES_KEY, queryClient } from "../Api/queryClient";
import App from "../App";
import { writeJson } from "../Device/storage";
import { saveCredentials } from "../Device/token";
import i18n from "../Locales";
import Providers from "../Providers";
import { linkingFor } from "../Routes/linking";
import { useUser } from "../stores/session";
import { credentialsOf, startSession } from "./device";
import { fakeApi } from "./fakeApi";

const { Navigator, Screen } = createNativeStackNavigator();

const WhileSignedIn = ({ children }) => (useUser() ? children : null);

/** Launches the whole app against the fake API, on the screen at `path`. */
export const renderApp = async ({
    path,
    language = "en",
    role = "customer",
    signedIn = true,
} = {}) => {
    I18nManager.isRTL = language === "ar";
    await writeJson("device/language", language);
    if (signedIn) await saveCredentials(credentialsOf(role));
    const state = path && getStateFromPath(path, linkingFor(role).config);
    const view = render(<App initialState={state} />);
    await screen.findAllByRole("heading");
    return view;
};

/** Shows one part as a screen of a signed-in user whose companies have loaded. */
export const renderPart = async (part, { language = "en", role } = {}) => {
    await i18n.changeLanguage(language);
    await startSession(role);
    queryClient.setQueryData(COMPANIES_KEY, {
        items: structuredClone(role === "agent" ? [] : fakeApi.state.companies),
        nextCursor: null,
    });
    const wrapper = ({ children }) => (
        <Providers>
            <NavigationContainer>
                <Navigator screenOptions={{ headerShown: false }}>
                    <Screen name="Part">
                        {() => <WhileSignedIn>{children}</WhileSignedIn>}
                    </Screen>
                </Navigator>
            </NavigationContainer>
        </Providers>
    );
    const view = render(part, { wrapper });
    await act(async () => {});
    return view;
};
