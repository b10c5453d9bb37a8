// Shared by the routes that change something.
import { invalidInput } from "../errors.js";

const MEMBER_CHANGES = import.meta.resolve("./memberChanges.js");

export const changeAs = (app, member, name, args) =>
    app.jobs.write(MEMBER_CHANGES, name, { ...args, member });

/** Route options. Some clients declare JSON on every call, even with nothing to send. */
export const allowNoBody = {
    onRequest: async ({ raw: { headers } }) => {
        const hasBody =
            headers["transfer-encoding"] ||
            Number(headers["content-length"]) > 0;
        if (!hasBody) delete headers["content-type"];
    },
    preValidation: async request => {
        request.body ??= {};
    },
};

/** The validator would take null or false for 0, and so save what nobody chose. */
export const refuseCoercion =
    fields =>
    async ({ body }) => {
        for (const [field, { type }] of Object.entries(fields)) {
            const value = body?.[field];
            if (value === undefined) continue;
            if (type === "boolean" && typeof value !== "boolean") {
                throw invalidInput(field, "must be true or false");
            }
            const isNumeric =
                typeof value === "number" ||
                (typeof value === "string" && value.trim());
            if (type === "integer" && !isNumeric) {
                throw invalidInput(field, "must be a whole number");
            }
        }
    };
