import { pastCursor } from "../database/sql.js";
import { notFound } from "../errors.js";
import { pageOf, readCursor } from "../http/paging.js";
import { describeAttachment } from "./attachments.js";

/** A customer's own tickets, or everyone's for an agent. */
export const visibleTo = user => eb =>
    eb.and(user.role === "agent" ? [] : [eb("ownerId", "=", user.id)]);

const selectTickets = (db, user) =>
    db
        .selectFrom("tickets")
        .innerJoin("companies", "companies.id", "tickets.companyId")
        .innerJoin("users", "users.id", "tickets.ownerId")
        .selectAll("tickets")
        .select(["companies.name as companyName", "displayName as ownerName"])
        .where(visibleTo(user));

export const listTickets = async (db, user, { status, limit, cursor }) => {
    const after = readCursor(cursor, ["text", "text"]);
    const rows = await selectTickets(db, user)
        .$if(Boolean(status), query => query.where("status", "=", status))
        .$if(Boolean(after), query =>
            query.where(pastCursor(["updatedAt", "tickets.id"], "desc", after)),
        )
        .orderBy("updatedAt", "desc")
        .orderBy("tickets.id", "desc")
        .limit(limit + 1)
        .execute();
    return pageOf(rows, limit, row => [row.updatedAt, row.id]);
};

export const readTicket = async (trx, user, id) => {
    const ticket = await selectTickets(trx, user)
        .where("tickets.id", "=", id)
        .executeTakeFirst();
    if (!ticket) throw notFound("ticket");
    const inOrder = (table, columns) =>
        trx
            .selectFrom(table)
            .select(columns)
            .where("ticketId", "=", id)
            .orderBy("position")
            .execute();
    const messages = await inOrder("messages", [
        "id",
        "ticketId",
        "authorId",
        "authorRole",
        "text",
        "createdAt",
    ]);
    const files = await inOrder("attachments", [
        "id",
        "messageId",
        "kind",
        "type",
        "durationSec",
    ]);
    return {
        ...ticket,
        messages: messages.map(message => ({
            ...message,
            attachments: files
                .filter(file => file.messageId === message.id)
                .map(describeAttachment),
        })),
    };
};
