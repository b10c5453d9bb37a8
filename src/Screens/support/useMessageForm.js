import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect, useMemo, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { typedText } from "../../Api/typedText";
import { queueMessage } from "../../Offline/outbox";
import { useUser } from "../../stores/session";
import { useAttachments } from "./useAttachments";

const NO_FILES = [];

const useTypedText = ({ subscribe, getValues, reset }, name) => {
    const userId = useUser()?.id;
    const typed = useMemo(() => typedText(userId, name), [userId, name]);
    useEffect(() => {
        const blank = JSON.stringify(getValues());
        const isBlank = values => JSON.stringify(values) === blank;
        typed.read().then(values => {
            if (values && isBlank(getValues()))
                reset(values, { keepDefaultValues: true });
        });
        return subscribe({
            formState: { values: true },
            callback: ({ values }) =>
                isBlank(values) ? typed.forget() : typed.write(values),
        });
    }, [typed, subscribe, getValues, reset]);
};

/**
 * A form that ends in the outbox. `toMessage` makes the message from the form's values,
 * and `name` is what its unsent text is kept under.
 */
export const useMessageForm = ({
    name,
    schema,
    defaultValues,
    files = NO_FILES,
    toMessage,
    onQueued,
}) => {
    const attachments = useAttachments(files);
    const hasAttachments = attachments.items.length > 0;
    const form = useForm({
        resolver: yupResolver(schema),
        defaultValues,
        context: { hasAttachments },
    });
    const { isDirty, isSubmitting, isSubmitted } = form.formState;
    const { trigger } = form;
    const [failure, setFailure] = useState(null);
    const isSaving = useRef(false);
    useTypedText(form, name);

    useEffect(() => {
        if (isSubmitted && hasAttachments) trigger("text");
    }, [isSubmitted, hasAttachments, trigger]);

    const clear = () => {
        form.reset(defaultValues);
        attachments.reset();
    };

    const submit = async () => {
        if (isSaving.current || attachments.task) return;
        isSaving.current = true;
        setFailure(null);
        let entry;
        await form.handleSubmit(async values => {
            try {
                entry = await queueMessage({
                    ...toMessage(values),
                    attachments: attachments.items,
                });
            } catch (error) {
                setFailure(
                    error.code === "file_missing"
                        ? "errors.file_missing"
                        : "support.form.notSaved",
                );
            }
        })();
        isSaving.current = false;
        if (!entry) return;
        clear();
        onQueued(entry);
    };

    return {
        control: form.control,
        attachments,
        failure,
        isSubmitting,
        canSubmit: attachments.task === null,
        isUnsaved: isDirty || attachments.isChanged,
        submit,
        clear,
    };
};
