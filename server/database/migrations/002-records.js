// What the desktop program uploads. Amounts are units of 1/10,000. There are no foreign
// keys between these tables, since a row may name one that has not arrived yet.
export const up = async ({ createTable, createIndex }) => {
    await createTable("stores", {
        columns: { companyId: "text", id: "text", name: "text" },
        key: ["companyId", "id"],
        isNarrow: true,
    });

    await createTable("summaries", {
        columns: {
            companyId: "text",
            date: "text",
            currency: "text",
            sales: "int",
            purchases: "int",
            expenses: "int",
            profit: "int?",
        },
        key: ["companyId", "date", "currency"],
        isNarrow: true,
    });

    await createTable("parties", {
        columns: {
            companyId: "text",
            id: "text",
            kind: "text",
            name: "text",
            search: "text",
            phone: "text?",
            balanceA: "int?",
            balanceB: "int?",
            updatedAt: "text",
            revision: "int",
        },
        key: ["companyId", "id"],
    });
    await createIndex("parties", ["companyId", "revision"]);

    await createTable("materials", {
        columns: {
            companyId: "text",
            id: "text",
            storeId: "text",
            name: "text",
            barcode: "text?",
            unit: "text?",
            qty: "int",
            minQty: "int?",
            tracksStock: "int",
            purchasePrice: "int?",
            purchaseCurrency: "text?",
            salePrice: "int?",
            currency: "text?",
            // The earliest expiry of a lot that still has stock.
            nextExpiry: "text?",
            revision: "int",
            lots: "text",
        },
        key: ["companyId", "id", "storeId"],
    });
    await createIndex("materials", ["companyId", "revision"]);

    await createTable("operations", {
        columns: {
            companyId: "text",
            id: "text",
            // The company's wall time, or a bare day.
            date: "text",
            type: "text",
            storeId: "text?",
            partyId: "text?",
            currency: "text",
            total: "int",
            paid: "int?",
            number: "text?",
            search: "text",
            effects: "text?",
            note: "text?",
            lines: "text",
        },
        key: ["companyId", "id"],
    });

    await createTable("dailyTotals", {
        columns: {
            companyId: "text",
            // Empty for the whole company, which includes operations with no store.
            storeId: "text",
            date: "text",
            currency: "text",
            // Totals are digits in text, since they can pass 64 bits.
            sale: "text",
            saleCount: "int",
            purchase: "text",
            purchaseCount: "int",
            expense: "text",
            expenseCount: "int",
            receipt: "text",
            receiptCount: "int",
            payment: "text",
            paymentCount: "int",
        },
        key: ["companyId", "storeId", "date", "currency"],
        isNarrow: true,
    });
};
