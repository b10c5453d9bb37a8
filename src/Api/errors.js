import i18n from "../Locales";

// A proxy answers with these when the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];
const CODE_BY_STATUS = {
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    410: "gone",
    413: "too_large",
    429: "too_many_requests",
};

/** A request that failed. `status` is null where no reply came. */
export class ApiError extends Error {
    constructor({ status = null, code, details = null }) {
        super(code);
        this.name = "ApiError";
        this.status = status;
        this.code = code;
        this.details = details;
    }

    get isUnreachable() {
        return this.code === "offline" || this.code === "timeout";
    }

    /** Whether the same request may work later. If not, the server refused it. */
    get isRetryable() {
        return (
            this.isUnreachable ||
            this.status >= 500 ||
            [401, 408, 429].includes(this.status)
        );
    }

    get isGone() {
        return this.status === 410;
    }
}

export const errorOfReply = ({ status, data }) => {
    const { code, details } = data?.error ?? {};
    const fallback = GATEWAY_STATUSES.includes(status)
        ? "offline"
        : (CODE_BY_STATUS[status] ?? "internal");
    return new ApiError({ status, code: code ?? fallback, details });
};

/** The locale key of an error, then the one to fall back on. */
export const errorKeys = error => [`errors.${error.code}`, "errors.unexpected"];

/** Why something failed, in the reader's language. */
export const errorText = error => i18n.t(errorKeys(error));
