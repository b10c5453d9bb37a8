import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LANGUAGES } from "../../../core/records";
import { chooseLanguage } from "../../Api/language";
import Button from "../../Components/Button";
import Divider from "../../Components/Divider";
import IconTile from "../../Components/IconTile";
import Notice from "../../Components/Notice";
import Txt from "../../Components/Txt";
import {
    colors,
    gradients,
    layout,
    radius,
    shadow,
    space,
} from "../../Config/theme";
import Gradient from "../../Device/Gradient";
import { setPageTitle } from "../../Device/page";
import { LANGUAGE_NAMES } from "../../Locales/names";
import { useSession } from "../../stores/session";
import CodeStep from "./CodeStep";
import ContactStep from "./ContactStep";

const SignInScreen = () => {
    const { t, i18n } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    const hasExpired = useSession(state => state.hasExpired);
    const [{ contact, isSent }, setStep] = useState({
        contact: "",
        isSent: false,
    });
    const otherLanguage = LANGUAGES.find(
        language => language !== i18n.language,
    );

    // The title of the last user's screen may name one of their clients.
    useEffect(() => setPageTitle(t("common.appName")), [t]);

    return (
        <Gradient
            colors={gradients.backdrop}
            style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}
        >
            <KeyboardAvoidingView
                role="main"
                behavior="padding"
                style={styles.fill}
            >
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.page}
                >
                    <View style={styles.card}>
                        <View style={styles.brand}>
                            <IconTile gradient icon="chart-line" size={64} />
                            <Txt heading={1} variant="display" align="center">
                                {t("common.appName")}
                            </Txt>
                            <Txt tone="muted" align="center">
                                {t("auth.tagline")}
                            </Txt>
                        </View>
                        {hasExpired && !isSent ? (
                            <Notice
                                tone="amber"
                                text={t("errors.unauthorized")}
                            />
                        ) : null}
                        {isSent ? (
                            <CodeStep
                                contact={contact}
                                onBack={() =>
                                    setStep({ contact, isSent: false })
                                }
                            />
                        ) : (
                            <>
                                <ContactStep
                                    contact={contact}
                                    onSent={sentTo =>
                                        setStep({
                                            contact: sentTo,
                                            isSent: true,
                                        })
                                    }
                                />
                                <Divider />
                                <Button
                                    kind="plain"
                                    icon="web"
                                    label={LANGUAGE_NAMES[otherLanguage]}
                                    onPress={() =>
                                        chooseLanguage(otherLanguage)
                                    }
                                />
                            </>
                        )}
                    </View>
                </ScrollView>
            </KeyboardAvoidingView>
        </Gradient>
    );
};

export default SignInScreen;

const styles = StyleSheet.create({
    fill: { flex: 1 },
    page: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        padding: space.md,
    },
    card: {
        width: "100%",
        maxWidth: layout.dialogWidth,
        gap: space.md,
        padding: space.lg,
        paddingBottom: space.md,
        borderRadius: radius.sheet,
        backgroundColor: colors.card,
        ...shadow.raised,
    },
    brand: { alignItems: "center", gap: space.sm, paddingVertical: space.sm },
});
