import { object, string } from "yup";
import {
    CATEGORIES,
    fitsLength,
    lengthOf,
    MESSAGE_LENGTH,
    replyLength,
    SUBJECT_LENGTH,
} from "../../../core/tickets";

/** `limitsOf` gets the form's context, and `tooShort` is a locale key. */
const textWithin = (limitsOf, tooShort) =>
    string()
        .trim()
        .test((text, { options, createError }) => {
            const limits = limitsOf(options.context);
            if (fitsLength(text, limits)) return true;
            const length = lengthOf(text);
            const key = length < limits.min ? tooShort : "support.form.tooLong";
            return createError({
                message: { key, values: { ...limits, length } },
            });
        });

export const ticketSchema = object({
    subject: textWithin(() => SUBJECT_LENGTH, "support.form.subjectTooShort"),
    category: string().oneOf(CATEGORIES).required(),
    text: textWithin(() => MESSAGE_LENGTH, "support.form.descriptionRequired"),
});

export const replySchema = object({
    text: textWithin(
        ({ hasAttachments }) => replyLength(hasAttachments),
        "support.form.replyRequired",
    ),
});
