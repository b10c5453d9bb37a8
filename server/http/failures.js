// Every failure leaves as `{ error: { code, message, details } }`.
import { ApiError, invalidInput, tooLarge, unavailable } from "../errors.js";

const STORAGE_FULL = /^(SQLITE_FULL|SQLITE_IOERR.*|ENOSPC|53100)$/;
// A lock that never came, a lost connection, or PostgreSQL stopping, crowded or deadlocked.
const DATABASE_AWAY =
    /^(SQLITE_(BUSY|CANTOPEN).*|E(CONN.*|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|NOENT|AI_AGAIN)|08...|53...|57P0.|40P01|40001)$/;
// pg gives these no code.
const CONNECTION_LOST =
    /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

const fromValidation = ({ validation: [fault], validationContext }) => {
    const { instancePath, params, keyword, message } = fault;
    const path = [instancePath.slice(1), params.missingProperty];
    const field = path.filter(Boolean).join("/") || validationContext;
    const reasons = {
        required: "is required",
        enum: `must be one of ${params.allowedValues?.join(", ")}`,
    };
    return invalidInput(field, reasons[keyword] ?? message);
};

export const toApiError = error => {
    if (error instanceof ApiError) return error;
    if (error.validation) return fromValidation(error);
    if (error.statusCode === 413) return tooLarge("The request is too large.");
    if (error.statusCode === 415)
        return invalidInput("Content-Type", "must be application/json");
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return invalidInput("request", `cannot be read: ${error.message}`);
    }
    if (STORAGE_FULL.test(error.code)) {
        return unavailable(
            "storage_full",
            "The server cannot write to its disk, which may be full. Nothing was saved; try again later.",
        );
    }
    if (DATABASE_AWAY.test(error.code) || CONNECTION_LOST.test(error.message)) {
        return unavailable(
            "unavailable",
            "The database is not available just now. Try again.",
        );
    }
    return new ApiError(500, "internal", "The server failed unexpectedly.");
};

export const sendFailure = (error, request, reply) => {
    const { status, code, message, details, retryAfter } = toApiError(error);
    if (status >= 500) request.log.error({ err: error }, code);
    if (retryAfter) reply.header("retry-after", retryAfter);
    reply
        .code(status)
        .type("application/json")
        .send({ error: { code, message, details } });
};
