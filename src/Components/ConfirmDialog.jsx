import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, layout, radius, space } from "../Config/theme";
import Button from "./Button";
import Notice from "./Notice";
import Overlay from "./Overlay";
import Txt from "./Txt";

const ConfirmDialog = ({
    visible,
    title,
    message,
    confirmLabel,
    cancelLabel,
    destructive,
    busy,
    error,
    onConfirm,
    onCancel,
    children,
}) => {
    const { t } = useTranslation();
    const cancel = () => !busy && onCancel();
    return (
        <Overlay
            visible={visible}
            label={title}
            onClose={cancel}
            style={styles.window}
        >
            <View style={styles.dialog}>
                <ScrollView contentContainerStyle={styles.body}>
                    <Txt heading variant="heading">
                        {title}
                    </Txt>
                    {message ? <Txt tone="muted">{message}</Txt> : null}
                    {children}
                    {error ? <Notice tone="red" text={error} /> : null}
                    <View style={styles.buttons}>
                        <Button
                            kind="secondary"
                            label={cancelLabel ?? t("common.cancel")}
                            onPress={cancel}
                            style={styles.button}
                        />
                        <Button
                            kind={destructive ? "danger" : "primary"}
                            label={confirmLabel}
                            busy={busy}
                            onPress={onConfirm}
                            style={styles.button}
                        />
                    </View>
                </ScrollView>
            </View>
        </Overlay>
    );
};

export default ConfirmDialog;

const styles = StyleSheet.create({
    window: { justifyContent: "center", padding: space.md },
    dialog: {
        width: "100%",
        maxWidth: layout.dialogWidth,
        maxHeight: "90%",
        borderRadius: radius.feature,
        backgroundColor: colors.card,
    },
    body: { gap: space.md, padding: space.lg },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: { flexGrow: 1 },
});
