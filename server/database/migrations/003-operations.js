export const up = async ({ createTable, createIndex }) => {
    // One wide index answers every filter, search and total without touching the table,
    // and costs an upload less than several narrow ones.
    await createIndex("operations", [
        "companyId",
        "date",
        "id",
        "type",
        "storeId",
        "currency",
        "partyId",
        "total",
        "number",
        "search",
    ]);

    await createTable("salesTallies", {
        columns: {
            companyId: "text",
            // "material" or "client".
            subject: "text",
            // Empty for the whole company.
            storeId: "text",
            // A day, or a month as YYYY-MM.
            period: "text",
            currency: "text",
            // The length of the entries when each id last occurred in them only once.
            mergedLength: "int",
            entries: "text",
        },
        key: ["companyId", "period", "subject", "storeId", "currency"],
    });

    // Months whose tallies exist only day by day, and the revision that last changed them.
    await createTable("openMonths", {
        columns: { companyId: "text", month: "text", revision: "int" },
        key: ["companyId", "month"],
        isNarrow: true,
    });

    // What invoice lines call a material, for when the material itself was never sent.
    await createTable("lineNames", {
        columns: { companyId: "text", materialId: "text", name: "text" },
        key: ["companyId", "materialId"],
        isNarrow: true,
    });
};
