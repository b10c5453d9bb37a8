export const up = async ({ createTable, createIndex }) => {
    await createTable("companies", {
        columns: {
            id: "text",
            name: "text",
            currencyA: "text",
            currencyB: "text?",
            timeZone: "text",
            isPremium: "int",
            customerCodeHash: "text",
            syncKeyHash: "text",
            createdAt: "text",
            lastSyncAt: "text?",
            lastSyncError: "text?",
            lastSyncErrorAt: "text?",
            // Rises with each sync that changes a row.
            revision: "int",
            firstDay: "text?",
            tradedCurrencies: "text",
            hasOperations: "int",
        },
        key: ["id"],
    });
    await createIndex("companies", ["customerCodeHash"]);
    await createIndex("companies", ["syncKeyHash"], { isUnique: true });

    await createTable("users", {
        columns: {
            id: "text",
            authSubject: "text",
            displayName: "text",
            role: "text",
            locale: "text",
            createdAt: "text",
        },
        key: ["id"],
    });
    await createIndex("users", ["authSubject"], { isUnique: true });

    await createTable("memberships", {
        columns: { companyId: "text", userId: "text", createdAt: "text" },
        key: ["companyId", "userId"],
        belongsTo: [
            [["companyId"], "companies", ["id"]],
            [["userId"], "users", ["id"]],
        ],
        isNarrow: true,
    });
    await createIndex("memberships", ["userId"]);

    await createTable("sessions", {
        columns: { tokenHash: "text", userId: "text", createdAt: "text" },
        key: ["tokenHash"],
        belongsTo: [[["userId"], "users", ["id"]]],
        isNarrow: true,
    });
    await createIndex("sessions", ["userId"]);

    await createTable("signInCodes", {
        columns: {
            contactHash: "text",
            codeHash: "text",
            language: "text",
            tries: "int",
            expiresAt: "text",
        },
        key: ["contactHash"],
    });

    await createTable("throttles", {
        columns: { keyHash: "text", times: "text", expiresAt: "text" },
        key: ["keyHash"],
    });
};
