import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import TextField from "./TextField";

/** A react-hook-form field. Its error message is a locale key, or `{ key, values }`. */
const FormField = ({ control, name, error, ...props }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    const message = fieldState.error?.message;
    return (
        <TextField
            ref={field.ref}
            value={String(field.value ?? "")}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={message ? t(message.key ?? message, message.values) : error}
            {...props}
        />
    );
};

export default FormField;
