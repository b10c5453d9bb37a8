import { QueryClientProvider } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from "react-native-safe-area-context";
import { CompaniesProvider } from "./Api/companies";
import { queryClient } from "./Api/queryClient";
import { useLanguage } from "./Components/useLanguage";
import { colors } from "./Config/theme";
import { directionProps } from "./Device/direction";
import { useUser } from "./stores/session";

const Providers = ({ children }) => {
    const { direction } = useLanguage();
    const userId = useUser()?.id;
    return (
        <GestureHandlerRootView style={styles.page}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <QueryClientProvider client={queryClient}>
                    {/* Nothing that one user's screens held reaches the next user's. */}
                    <CompaniesProvider key={userId}>
                        <View
                            {...directionProps(direction)}
                            style={styles.page}
                        >
                            {children}
                        </View>
                    </CompaniesProvider>
                </QueryClientProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default Providers;

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
});
