import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import Gutter from "../../Components/Gutter";
import InputBox from "../../Components/InputBox";
import Notice from "../../Components/Notice";
import Txt from "../../Components/Txt";
import { colors, layout, space } from "../../Config/theme";
import AttachBar from "./AttachBar";
import Attachments from "./Attachments";
import AttachProblems from "./AttachProblems";
import { growing } from "./growing";
import LeaveGuard from "./LeaveGuard";
import { replySchema } from "./schemas";
import { useMessageForm } from "./useMessageForm";

const BLANK = { text: "" };

const isSendKey = ({ key, ctrlKey, metaKey }) =>
    key === "Enter" && (ctrlKey || metaKey);

/** The reply box under a thread. */
const Composer = ({ ticketId, subject, isClosed, onQueued }) => {
    const { t } = useTranslation();
    const form = useMessageForm({
        name: `reply/${ticketId}`,
        schema: replySchema,
        defaultValues: BLANK,
        toMessage: ({ text }) => ({ ticketId, subject, text }),
        onQueued,
    });
    const { attachments } = form;
    const { field, fieldState } = useController({
        control: form.control,
        name: "text",
    });
    const error = fieldState.error?.message;

    return (
        <View style={styles.composer}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
            >
                <Gutter style={styles.upper}>
                    {form.failure ? (
                        <Notice tone="red" text={t(form.failure)} />
                    ) : null}
                    <AttachProblems problems={attachments.problems} />
                    <InputBox
                        ref={field.ref}
                        value={field.value}
                        onChangeText={field.onChange}
                        onKeyPress={({ nativeEvent }) =>
                            isSendKey(nativeEvent) && form.submit()
                        }
                        aria-label={t("support.form.reply")}
                        placeholder={t(
                            isClosed
                                ? "support.form.replyToReopen"
                                : "support.form.replyHint",
                        )}
                        isInvalid={Boolean(error)}
                        multiline
                        style={[growing, styles.input]}
                    />
                    {error ? (
                        <Txt role="alert" variant="caption" tone="red">
                            {t(error.key, error.values)}
                        </Txt>
                    ) : null}
                    <Attachments
                        items={attachments.items}
                        onRemove={attachments.remove}
                    />
                </Gutter>
            </ScrollView>
            <Gutter style={styles.lower}>
                <AttachBar compact attachments={attachments}>
                    <Button
                        icon="send"
                        label={t("support.form.send")}
                        busy={form.isSubmitting}
                        disabled={!form.canSubmit}
                        onPress={form.submit}
                        style={styles.send}
                    />
                </AttachBar>
            </Gutter>
            <LeaveGuard isActive={form.isUnsaved} onDiscard={form.clear} />
        </View>
    );
};

export default Composer;

const styles = StyleSheet.create({
    // However much is attached, it scrolls and leaves some of the thread in view.
    composer: {
        maxHeight: "65%",
        borderTopWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.card,
    },
    scroller: { flexGrow: 0 },
    upper: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.xxs },
    lower: { paddingVertical: 6 },
    input: { minHeight: layout.field - 2, maxHeight: 160, paddingVertical: 11 },
    send: { minHeight: layout.target, marginStart: "auto" },
});
