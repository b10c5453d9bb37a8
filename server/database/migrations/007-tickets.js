export const up = async ({ createTable, createIndex }) => {
    await createTable("tickets", {
        columns: {
            id: "text",
            companyId: "text",
            ownerId: "text",
            subject: "text",
            category: "text",
            status: "text",
            createdAt: "text",
            updatedAt: "text",
        },
        key: ["id"],
        belongsTo: [
            [["companyId"], "companies", ["id"]],
            [["ownerId"], "users", ["id"]],
        ],
    });
    await createIndex("tickets", ["ownerId", "updatedAt", "id"]);
    await createIndex("tickets", ["status", "updatedAt", "id"]);
    await createIndex("tickets", ["updatedAt", "id"]);

    await createTable("messages", {
        columns: {
            ticketId: "text",
            id: "text",
            position: "int",
            // An answer stays with its ticket when the agent's account is deleted.
            authorId: "text?",
            authorRole: "text",
            text: "text",
            createdAt: "text",
        },
        key: ["ticketId", "id"],
        belongsTo: [
            [["ticketId"], "tickets", ["id"]],
            [["authorId"], "users", ["id"], "set null"],
        ],
    });
    await createIndex("messages", ["authorId"]);

    await createTable("attachments", {
        columns: {
            id: "text",
            // An attachment belongs to its uploader until a message claims it.
            uploaderId: "text?",
            ticketId: "text?",
            messageId: "text?",
            position: "int?",
            kind: "text",
            type: "text",
            durationSec: "int?",
            createdAt: "text",
            bytes: "bytes",
        },
        key: ["id"],
        belongsTo: [
            [["uploaderId"], "users", ["id"]],
            [["ticketId"], "tickets", ["id"]],
        ],
    });
    await createIndex("attachments", ["ticketId"]);
    await createIndex("attachments", ["uploaderId", "createdAt"]);
};
