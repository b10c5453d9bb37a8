import { yupResolver } from "@hookform/resolvers/yup";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import Button from "../Button";
import FormField from "../FormField";
import Sheet from "../Sheet";
import Txt from "../Txt";
import ChangeFailure from "./ChangeFailure";
import { optionalAmount } from "./fields";

const byName = (fields, valueOf) =>
    Object.fromEntries(fields.map(({ name }) => [name, valueOf(name)]));

/** Edits optional amounts, `fields` being `[{ name, label }]`. Mount it to open it. */
const AmountsSheet = ({ title, about, fields, values, onSave, onClose }) => {
    const { t } = useTranslation();
    const form = useForm({
        resolver: yupResolver(object(byName(fields, () => optionalAmount))),
        defaultValues: byName(fields, name => values[name] ?? ""),
    });
    const saving = useMutation({ mutationFn: onSave, onSuccess: onClose });
    const submit = form.handleSubmit(amounts => saving.mutate(amounts));
    return (
        <Sheet
            visible
            title={title}
            onClose={onClose}
            footer={
                <>
                    <ChangeFailure error={saving.error} />
                    <Button
                        label={t("common.save")}
                        busy={saving.isPending}
                        onPress={submit}
                    />
                </>
            }
        >
            <Txt tone="muted">{about}</Txt>
            {fields.map(field => (
                <FormField
                    key={field.name}
                    {...field}
                    control={form.control}
                    ltr
                    inputMode="decimal"
                    maxLength={20}
                    onSubmitEditing={submit}
                />
            ))}
        </Sheet>
    );
};

export default AmountsSheet;
