import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, layout, radius, space } from "../Config/theme";
import IconButton from "./IconButton";
import Overlay from "./Overlay";
import Txt from "./Txt";

const Sheet = ({ visible, title, onClose, footer, children }) => {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    return (
        <Overlay
            visible={visible}
            label={title}
            onClose={onClose}
            style={styles.window}
        >
            <View style={[styles.sheet, { paddingBottom: bottom }]}>
                <View style={styles.handle} />
                <View style={styles.header}>
                    <Txt heading variant="heading" style={styles.title}>
                        {title}
                    </Txt>
                    <IconButton
                        icon="close"
                        tone="muted"
                        label={t("common.close")}
                        onPress={onClose}
                    />
                </View>
                <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.body}
                >
                    {children}
                </ScrollView>
                {footer ? <View style={styles.body}>{footer}</View> : null}
            </View>
        </Overlay>
    );
};

export default Sheet;

const styles = StyleSheet.create({
    window: { justifyContent: "flex-end" },
    sheet: {
        width: "100%",
        maxWidth: layout.sheetWidth,
        maxHeight: "88%",
        borderTopStartRadius: radius.sheet,
        borderTopEndRadius: radius.sheet,
        backgroundColor: colors.card,
    },
    handle: {
        width: 40,
        height: space.xs,
        marginTop: space.sm,
        alignSelf: "center",
        borderRadius: radius.pill,
        backgroundColor: colors.rule,
    },
    header: {
        flexDirection: "row",
        alignItems: "center",
        paddingStart: space.md,
        paddingEnd: space.sm,
        paddingVertical: space.xs,
    },
    title: { flex: 1 },
    body: { gap: space.md, padding: space.md, paddingTop: space.xs },
});
