/** What an empty list says, by what emptied it. */
export const emptyList = (
    t,
    { query: { q, storeId, status }, choose },
    isStored,
) => {
    if (isStored) {
        return {
            icon: "cloud-off-outline",
            tone: "amber",
            title: t("materials.empty.stored"),
            hint: t("materials.empty.storedHint"),
        };
    }
    const isFiltered = Boolean(storeId || status);
    const action = isFiltered
        ? {
              label: t("materials.empty.showAll"),
              onPress: () => choose({ storeId: undefined, status: undefined }),
          }
        : undefined;
    if (q) {
        return {
            icon: "magnify",
            title: t("materials.empty.search", { search: q }),
            hint: t(
                isFiltered
                    ? "materials.empty.filteredHint"
                    : "materials.empty.searchHint",
            ),
            action,
        };
    }
    if (status) {
        return {
            icon: "check-circle-outline",
            tone: "green",
            title: t(`materials.empty.${status}`),
            action,
        };
    }
    return {
        icon: "package-variant-closed",
        title: t(storeId ? "materials.empty.inStore" : "materials.empty.none"),
        hint: t("common.appearsAfterSync"),
        action,
    };
};
