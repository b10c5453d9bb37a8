import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { normalizeContact } from "../../../core/contact";
import { requestCode } from "../../Api/session";
import Button from "../../Components/Button";
import FormField from "../../Components/FormField";
import { submitter } from "../../Components/submitter";

const resolver = yupResolver(
    object({
        contact: string()
            .transform(typed => normalizeContact(typed) ?? "")
            .required("errors.invalid_contact"),
    }),
);

const ContactStep = ({ contact, onSent }) => {
    const { t } = useTranslation();
    const form = useForm({ resolver, defaultValues: { contact } });
    const submit = submitter(form, "contact", async values => {
        await requestCode(values.contact);
        onSent(values.contact);
    });
    return (
        <>
            <FormField
                control={form.control}
                name="contact"
                label={t("auth.contact")}
                hint={t("auth.contactHint")}
                icon="account-outline"
                pill
                ltr
                autoCapitalize="none"
                autoComplete="username"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={submit}
            />
            <Button
                kind="gradient"
                label={t("auth.sendCode")}
                busy={form.formState.isSubmitting}
                onPress={submit}
            />
        </>
    );
};

export default ContactStep;
