/** For a fake route to throw. */
export const refusal = (status, code, details) => ({
    status,
    data: { error: { code, message: code, details } },
});
