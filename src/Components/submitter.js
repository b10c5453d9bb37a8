import { ApiError, errorKeys } from "../Api/errors";

/** Submits a form to the server, and shows a refusal or failure beside the field `name`. */
export const submitter = (form, name, send) =>
    form.handleSubmit(async values => {
        try {
            await send(values);
        } catch (error) {
            if (!(error instanceof ApiError)) throw error;
            form.setError(name, { message: { key: errorKeys(error) } });
        }
    });
