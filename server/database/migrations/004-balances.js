// Everything here but balanceHistory is derived from parties and operations at sync.
// An amount that can pass 64 bits is stored as `high` and `low`, or as digits in text.
export const up = async ({ createTable, createIndex }) => {
    await createTable("movements", {
        columns: {
            companyId: "text",
            partyId: "text",
            currency: "text",
            date: "text",
            operationId: "text",
            high: "int",
            low: "int",
            // See movementsOf in core/balances.js.
            isStated: "int",
        },
        key: ["companyId", "partyId", "currency", "date", "operationId"],
        isNarrow: true,
    });

    await createTable("partyPayments", {
        columns: {
            companyId: "text",
            partyId: "text",
            type: "text",
            date: "text",
            operationId: "text",
        },
        key: ["companyId", "partyId", "type", "date", "operationId"],
        isNarrow: true,
    });

    // The party list: a row for each party, with the keys that it sorts and filters by.
    await createTable("standings", {
        columns: {
            companyId: "text",
            kind: "text",
            id: "text",
            signs: "text",
            search: "text",
            rankA: "int",
            rankB: "int",
            waitRank: "text",
            sortName: "text",
            name: "text",
            lastPaymentDay: "text?",
            owingSince: "text?",
            updatedAt: "text",
        },
        key: ["companyId", "kind", "id"],
        isNarrow: true,
    });
    for (const rank of [["rankA"], ["rankB"], ["waitRank"], []]) {
        const columns = ["companyId", "kind", ...rank, "sortName", "id"];
        await createIndex("standings", columns);
    }

    await createTable("standingTotals", {
        columns: {
            companyId: "text",
            kind: "text",
            signs: "text",
            count: "int",
            balanceAHigh: "int",
            balanceALow: "int",
            balanceBHigh: "int",
            balanceBLow: "int",
        },
        key: ["companyId", "kind", "signs"],
        isNarrow: true,
    });

    await createTable("balanceHistory", {
        columns: {
            companyId: "text",
            date: "text",
            currency: "text",
            receivable: "text",
            payable: "text",
        },
        key: ["companyId", "date", "currency"],
        isNarrow: true,
    });

    // Each balance other than zero, spread over the days that are still unpaid.
    await createTable("debts", {
        columns: {
            companyId: "text",
            currency: "text",
            partyId: "text",
            side: "text",
            oldestDay: "text",
            newestDay: "text",
            unpaid: "text",
        },
        key: ["companyId", "currency", "partyId"],
        isNarrow: true,
    });

    await createTable("debtsByDay", {
        columns: {
            companyId: "text",
            currency: "text",
            side: "text",
            day: "text",
            high: "int",
            low: "int",
        },
        key: ["companyId", "currency", "side", "day"],
        isNarrow: true,
    });
};
