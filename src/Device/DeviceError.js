/**
 * A failure that a screen can explain. `code` is one of permission_denied (with
 * `permission`), unavailable, unreadable, file_missing and download_failed (with `status`).
 */
export class DeviceError extends Error {
    constructor(code, { cause, ...details } = {}) {
        super(code, { cause });
        Object.assign(this, { name: "DeviceError", code }, details);
    }
}

/** For `.catch`: rethrows a library's failure under one of our codes. */
export const failAs = (code, details) => cause => {
    throw new DeviceError(code, { ...details, cause });
};
