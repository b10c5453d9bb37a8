import { yupResolver } from "@hookform/resolvers/yup";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { object, string } from "yup";
import { toLatinDigits } from "../../../core/digits";
import { SIGN_IN_CODE_LENGTH } from "../../../core/limits";
import { errorText } from "../../Api/errors";
import { requestCode, signIn } from "../../Api/session";
import Button from "../../Components/Button";
import FormField from "../../Components/FormField";
import Notice from "../../Components/Notice";
import { submitter } from "../../Components/submitter";
import Txt from "../../Components/Txt";

const resolver = yupResolver(
    object({
        code: string()
            .transform(typed => toLatinDigits(typed).replace(/\D/g, ""))
            .length(SIGN_IN_CODE_LENGTH, "auth.codeLength"),
    }),
);

const CodeStep = ({ contact, onBack }) => {
    const { t } = useTranslation();
    const form = useForm({ resolver, defaultValues: { code: "" } });
    const submit = submitter(form, "code", ({ code }) =>
        signIn({ contact, code }),
    );
    const resend = useMutation({
        mutationFn: () => requestCode(contact),
        onSuccess: () => form.reset(),
    });
    return (
        <>
            <Txt tone="muted" align="center">
                {t("auth.codeSent", { contact })}
            </Txt>
            <FormField
                control={form.control}
                name="code"
                label={t("auth.code")}
                icon="lock-outline"
                pill
                ltr
                autoFocus
                inputMode="numeric"
                autoComplete="one-time-code"
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <Button
                kind="gradient"
                label={t("auth.signIn")}
                busy={form.formState.isSubmitting}
                onPress={submit}
            />
            {resend.isSuccess ? (
                <Notice tone="green" text={t("auth.resent")} />
            ) : null}
            {resend.isError ? (
                <Notice tone="red" text={errorText(resend.error)} />
            ) : null}
            <View>
                <Button
                    kind="plain"
                    label={t("auth.resend")}
                    busy={resend.isPending}
                    onPress={() => resend.mutate()}
                />
                <Button
                    kind="plain"
                    label={t("auth.changeContact")}
                    onPress={onBack}
                />
            </View>
        </>
    );
};

export default CodeStep;
