import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { boolean, object } from "yup";
import { usePreferenceChanges } from "../../Api/alertPreferences";
import { useMaterialTotals } from "../../Api/materials";
import ChangeFailure from "../../Components/Alerts/ChangeFailure";
import { readSetting, settingField } from "../../Components/Alerts/fields";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ConfirmDialog from "../../Components/ConfirmDialog";
import FormField from "../../Components/FormField";
import Notice from "../../Components/Notice";
import SwitchRow from "../../Components/SwitchRow";
import { useDebounced } from "../../Components/useDebounced";
import { useFormat } from "../../Components/useFormat";
import { space } from "../../Config/theme";

const resolver = yupResolver(
    object({
        lowStock: settingField("lowStock"),
        expiryDays: settingField("expiryDays"),
        dailyReminders: boolean(),
    }),
);

const PREVIEWED = { lowStock: "low", expiryDays: "expiring" };

/** A setting's field, which says how many materials the typed value would flag. */
const SettingField = ({ control, name, onSubmit }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const typed = readSetting(name, useWatch({ control, name }));
    const value = useDebounced(typed, 300);
    const totals = useMaterialTotals(
        { [name]: value },
        { enabled: value !== null },
    );
    const count =
        value === typed ? totals.data?.counts[PREVIEWED[name]] : undefined;
    const hint =
        count === undefined || typed === null
            ? t(
                  totals.error
                      ? "alerts.settings.noPreview"
                      : "alerts.settings.counting",
              )
            : t(`alerts.settings.${name}Preview`, {
                  count,
                  number: format.count(count),
              });
    return (
        <FormField
            control={control}
            name={name}
            label={t(`alerts.settings.${name}`)}
            hint={hint}
            ltr
            inputMode="numeric"
            maxLength={12}
            onSubmitEditing={onSubmit}
        />
    );
};

const LeaveGuard = ({ isDirty }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState(null);
    usePreventRemove(isDirty, ({ data }) => setLeaving(data.action));
    return (
        <ConfirmDialog
            destructive
            visible={leaving !== null}
            title={t("alerts.settings.unsaved")}
            message={t("alerts.settings.unsavedHint")}
            confirmLabel={t("alerts.settings.discard")}
            onConfirm={() => {
                setLeaving(null);
                navigation.dispatch(leaving);
            }}
            onCancel={() => setLeaving(null)}
        />
    );
};

const asTyped = ({ lowStock, expiryDays, dailyReminders }) => ({
    lowStock: String(lowStock),
    expiryDays: String(expiryDays),
    dailyReminders,
});

const SettingsForm = ({ settings }) => {
    const { t } = useTranslation();
    const { saveSettings } = usePreferenceChanges();
    const { control, formState, handleSubmit, reset } = useForm({
        resolver,
        mode: "onChange",
        values: asTyped(settings),
        resetOptions: { keepDirtyValues: true },
    });
    const reminders = useController({ control, name: "dailyReminders" }).field;
    const saving = useMutation({
        mutationFn: saveSettings,
        onSuccess: (reply, saved) =>
            reset(asTyped(saved), { keepDirtyValues: false }),
    });
    const submit = handleSubmit(values => saving.mutate(values));
    return (
        <Card style={styles.card}>
            <SettingField control={control} name="lowStock" onSubmit={submit} />
            <SettingField
                control={control}
                name="expiryDays"
                onSubmit={submit}
            />
            <SwitchRow
                title={t("alerts.settings.reminders")}
                hint={t(
                    reminders.value
                        ? "alerts.settings.remindersOn"
                        : "alerts.settings.remindersOff",
                )}
                value={reminders.value}
                onChange={reminders.onChange}
                style={styles.switch}
            />
            <ChangeFailure error={saving.error} />
            {saving.isSuccess && !formState.isDirty ? (
                <Notice tone="green" text={t("alerts.settings.saved")} />
            ) : null}
            <Button
                label={t("common.save")}
                busy={saving.isPending}
                onPress={submit}
            />
            <LeaveGuard isDirty={formState.isDirty} />
        </Card>
    );
};

export default SettingsForm;

const styles = StyleSheet.create({
    card: { gap: space.md },
    switch: { paddingHorizontal: 0, paddingVertical: 0 },
});
