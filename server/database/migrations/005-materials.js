export const up = async ({ createTable, createIndex }) => {
    // Finds the lines of sales and purchases by material. The month comes first, so that
    // the rows of one upload stay close together.
    await createTable("materialLines", {
        columns: {
            companyId: "text",
            month: "text",
            materialId: "text",
            type: "text",
            date: "text",
            operationId: "text",
            position: "int",
            storeId: "text?",
            // Negative in a return.
            qty: "int",
        },
        key: [
            "companyId",
            "month",
            "materialId",
            "type",
            "date",
            "operationId",
            "position",
        ],
        isNarrow: true,
    });

    // The last revision that took a material out of a store, for the copies in memory.
    await createTable("materialRemovals", {
        columns: { companyId: "text", id: "text", revision: "int" },
        key: ["companyId", "id"],
        isNarrow: true,
    });
    await createIndex("materialRemovals", ["companyId", "revision"]);
};
