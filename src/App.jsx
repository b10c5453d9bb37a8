import { useEffect, useState } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import { restoreState, watchSurroundings } from "./Api/startUp";
import CrashView from "./Components/CrashView";
import ErrorBoundary from "./Components/ErrorBoundary";
import { colors } from "./Config/theme";
import Providers from "./Providers";
import SignedIn from "./Routes/SignedIn";
import SignInScreen from "./Screens/signIn/SignInScreen";
import { useUser } from "./stores/session";

/** `initialState` is a React Navigation state to open on, in place of the home screen. */
const App = ({ initialState }) => {
    const [isRestored, setRestored] = useState(false);
    const user = useUser();

    useEffect(() => {
        restoreState().then(() => setRestored(true));
        return watchSurroundings();
    }, []);

    if (!isRestored) return <View style={styles.launch} />;
    return (
        <ErrorBoundary fallback={retry => <CrashView onRetry={retry} />}>
            <StatusBar barStyle="light-content" />
            <Providers>
                {user ? (
                    <SignedIn role={user.role} initialState={initialState} />
                ) : (
                    <SignInScreen />
                )}
            </Providers>
        </ErrorBoundary>
    );
};

export default App;

const styles = StyleSheet.create({
    launch: { flex: 1, backgroundColor: colors.brand },
});
