/** One language's texts. Each area may word its own error codes under `errors`. */
export const mergeTexts = (shared, errors, areas) => ({
    ...shared,
    ...areas,
    errors: Object.assign(
        {},
        errors,
        ...Object.values(areas).map(area => area.errors),
    ),
});
