/** A failure that the caller is told about. Clients word it by `code`. */
export class ApiError extends Error {
    constructor(status, code, message, details = null, retryAfter = null) {
        super(message);
        Object.assign(this, { status, code, details, retryAfter });
    }
}

export const invalidInput = (field, reason) =>
    new ApiError(422, "invalid_input", `${field} ${reason}.`, [
        { field, reason },
    ]);

/** 404 on a company's routes means "not your company", so a missing record is 410. */
export const gone = what =>
    new ApiError(410, "gone", `This ${what} no longer exists.`);

export const notFound = what =>
    new ApiError(404, "not_found", `There is no such ${what}.`);

export const forbidden = message => new ApiError(403, "forbidden", message);

export const tooLarge = message => new ApiError(413, "too_large", message);

export const unavailable = (code, message) =>
    new ApiError(503, code, message, null, 5);
