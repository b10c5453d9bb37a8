const MEMBER = ["companyId", "userId"];

export const up = async ({ createTable, createIndex }) => {
    /** Its rows go when the member is revoked or deletes their account. */
    const createMemberTable = (name, key, columns, { isNarrow = true } = {}) =>
        createTable(name, {
            columns: { companyId: "text", userId: "text", ...columns },
            key: [...MEMBER, ...key],
            belongsTo: [[MEMBER, "memberships", MEMBER]],
            isNarrow,
        });

    await createMemberTable("alertSettings", [], {
        lowStock: "int",
        expiryDays: "int",
        dailyReminders: "int",
    });

    await createMemberTable("materialRules", ["materialId"], {
        materialId: "text",
        minimum: "int?",
        isMuted: "int",
    });

    await createMemberTable("balanceWatches", ["partyId"], {
        partyId: "text",
        // The party as last synced, so that a watch outlives a missing row.
        name: "text",
        partyKind: "text",
        lastSeenA: "int?",
        lastSeenB: "int?",
        minChangeA: "int?",
        minChangeB: "int?",
        limitA: "int?",
        limitB: "int?",
    });

    await createMemberTable(
        "alerts",
        ["seq"],
        {
            // Counted per company under its lock, so alerts commit in this order.
            seq: "int",
            kind: "text",
            refId: "text",
            day: "text",
            // "open", "resolved" or "muted".
            status: "text",
            isRead: "int",
            createdAt: "text",
            params: "text",
        },
        // Stored in its key's order, it would be scanned by SQLite in spite of the indexes.
        { isNarrow: false },
    );
    await createIndex("alerts", [...MEMBER, "refId"]);
    await createIndex("alerts", [
        ...MEMBER,
        ...["day", "kind", "status", "seq", "isRead"],
    ]);

    await createTable("alertStates", {
        columns: {
            companyId: "text",
            lastSeq: "int",
            passDay: "text",
            nextPassAt: "text",
        },
        key: ["companyId"],
        belongsTo: [[["companyId"], "companies", ["id"]]],
        isNarrow: true,
    });
    await createIndex("alertStates", ["nextPassAt"]);

    await createTable("pushDevices", {
        columns: {
            userId: "text",
            pushId: "text",
            platform: "text",
            registeredAt: "text",
        },
        key: ["userId", "pushId"],
        belongsTo: [[["userId"], "users", ["id"]]],
        isNarrow: true,
    });
};
