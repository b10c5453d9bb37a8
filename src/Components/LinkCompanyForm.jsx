import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { object, string } from "yup";
import { linkCompany } from "../Api/companies";
import { space } from "../Config/theme";
import Button from "./Button";
import FormField from "./FormField";
import StateView from "./StateView";
import { submitter } from "./submitter";

const resolver = yupResolver(
    object({
        customerCode: string().trim().required("companies.codeRequired"),
    }),
);

const LinkCompanyForm = ({ isFirst, autoFocus, onLinked }) => {
    const { t } = useTranslation();
    const form = useForm({ resolver, defaultValues: { customerCode: "" } });
    const submit = submitter(form, "customerCode", async ({ customerCode }) => {
        await linkCompany(customerCode);
        onLinked?.();
    });
    return (
        <View style={styles.form}>
            {isFirst ? (
                <StateView
                    icon="domain-plus"
                    title={t("companies.none")}
                    hint={t("companies.noneHint")}
                    style={styles.intro}
                />
            ) : null}
            <FormField
                control={form.control}
                name="customerCode"
                label={t("companies.customerCode")}
                icon="key-outline"
                ltr
                autoFocus={autoFocus}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <Button
                label={t("companies.link")}
                busy={form.formState.isSubmitting}
                onPress={submit}
            />
        </View>
    );
};

export default LinkCompanyForm;

const styles = StyleSheet.create({
    form: { gap: space.md },
    intro: { paddingVertical: space.sm, paddingHorizontal: 0 },
});
