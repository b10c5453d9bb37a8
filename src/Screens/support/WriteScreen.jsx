import { useEffect, useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CATEGORIES } from "../../../core/tickets";
import { useActiveCompany, useCompanies } from "../../Api/companies";
import Button from "../../Components/Button";
import Chips from "../../Components/Chips";
import FormField from "../../Components/FormField";
import Notice from "../../Components/Notice";
import ScrollBody from "../../Components/ScrollBody";
import StackScreen from "../../Components/StackScreen";
import Txt from "../../Components/Txt";
import { space } from "../../Config/theme";
import NoCompany from "../companies/NoCompany";
import AttachBar from "./AttachBar";
import Attachments from "./Attachments";
import AttachProblems, { LIMITS } from "./AttachProblems";
import { growing } from "./growing";
import LeaveGuard from "./LeaveGuard";
import { replySchema, ticketSchema } from "./schemas";
import { useMessageForm } from "./useMessageForm";

const TicketFields = ({ control }) => {
    const { t } = useTranslation();
    const options = CATEGORIES.map(value => ({
        value,
        label: t(`support.category.${value}`),
    }));
    return (
        <>
            <FormField
                control={control}
                name="subject"
                label={t("support.form.subject")}
            />
            <View style={styles.group}>
                <Txt weight="semibold">{t("support.form.category")}</Txt>
                <Controller
                    control={control}
                    name="category"
                    render={({ field }) => (
                        <Chips
                            wrap
                            label={t("support.form.category")}
                            options={options}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            </View>
        </>
    );
};

const ticketForm = (entry, company) => ({
    schema: ticketSchema,
    defaultValues: {
        subject: entry?.subject ?? "",
        category: entry?.opens.category ?? CATEGORIES[0],
        text: entry?.text ?? "",
    },
    toMessage: ({ category, ...words }) => ({
        ...words,
        id: entry?.id,
        opens: { category, companyId: company.id, companyName: company.name },
    }),
});

const replyForm = ({ id, ticketId, subject, text }) => ({
    schema: replySchema,
    defaultValues: { text },
    toMessage: values => ({ ...values, id, ticketId, subject }),
});

/** A new ticket or, given an outbox `entry`, the ticket or reply in it. */
const WriteScreen = ({ navigation, entry }) => {
    const { t } = useTranslation();
    const active = useActiveCompany();
    const company =
        useCompanies().find(({ id }) => id === entry?.opens?.companyId) ??
        active;
    const isTicket = !entry || Boolean(entry.opens);
    const [queued, setQueued] = useState(null);
    const form = useMessageForm({
        ...(isTicket ? ticketForm(entry, company) : replyForm(entry)),
        name: entry ? `edit/${entry.id}` : "ticket",
        files: entry?.files,
        onQueued: setQueued,
    });
    const { control, attachments } = form;

    // After the render in which the guard stood down.
    useEffect(() => {
        if (!queued) return;
        if (entry) navigation.goBack();
        else navigation.replace("Ticket", { ticketId: queued.ticketId });
    }, [queued, entry, navigation]);

    return (
        <StackScreen
            title={t(entry ? "support.editTitle" : "support.newTicket")}
            subtitle={isTicket ? company?.name : entry.subject}
        >
            {isTicket && !company ? (
                <NoCompany />
            ) : (
                <ScrollBody>
                    {isTicket ? <TicketFields control={control} /> : null}
                    <FormField
                        control={control}
                        name="text"
                        label={t(
                            isTicket
                                ? "support.form.description"
                                : "support.form.reply",
                        )}
                        multiline
                        style={[growing, styles.text]}
                    />
                    <View style={styles.group}>
                        <Txt weight="semibold">
                            {t("support.form.attachments")}
                        </Txt>
                        <Txt variant="caption" tone="muted">
                            {t("support.form.attachmentsHint", LIMITS)}
                        </Txt>
                    </View>
                    <AttachBar attachments={attachments} />
                    <AttachProblems problems={attachments.problems} />
                    <Attachments
                        items={attachments.items}
                        onRemove={attachments.remove}
                    />
                    {form.failure ? (
                        <Notice tone="red" text={t(form.failure)} />
                    ) : null}
                    <Button
                        icon="send"
                        label={t(
                            isTicket
                                ? "support.form.submit"
                                : "support.form.send",
                        )}
                        busy={form.isSubmitting}
                        disabled={!form.canSubmit}
                        onPress={form.submit}
                    />
                </ScrollBody>
            )}
            <LeaveGuard
                isActive={form.isUnsaved && !queued}
                onDiscard={form.clear}
            />
        </StackScreen>
    );
};

export default WriteScreen;

const styles = StyleSheet.create({
    group: { gap: space.xs },
    text: { minHeight: 140, maxHeight: 240 },
});
