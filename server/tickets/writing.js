// Tickets and messages carry ids made by the client, so a retry finds its first try and
// changes nothing.
import { toTimestamp } from "../../core/days.js";
import {
    canSetStatus,
    fitsLength,
    MESSAGE_LENGTH,
    replyLength,
    statusAfterReply,
    SUBJECT_LENGTH,
} from "../../core/tickets.js";
import { forbidden, invalidInput, notFound } from "../errors.js";
import { claimAttachments, idTaken } from "./attachments.js";
import { visibleTo } from "./reading.js";

const checked = (field, text, length) => {
    if (fitsLength(text, length)) return text.trim();
    const reason = `must have ${length.min} to ${length.max} characters`;
    throw invalidInput(field, reason);
};

/** Also locks the ticket, so that its messages take their places one at a time. */
const updateTicket = (trx, user, id, changes) =>
    trx
        .updateTable("tickets")
        .set(changes)
        .where("id", "=", id)
        .where(visibleTo(user))
        .returning("id")
        .executeTakeFirst();

const addMessage = async (trx, user, { attachmentIds, ...message }) => {
    const added = await trx
        .insertInto("messages")
        .values(eb => ({
            ...message,
            authorId: user.id,
            authorRole: user.role,
            position: eb
                .selectFrom("messages")
                .select(eb.fn.countAll().as("count"))
                .where("ticketId", "=", message.ticketId),
        }))
        .onConflict(it => it.doNothing())
        .returning(["ticketId", "id as messageId"])
        .executeTakeFirst();
    if (added) await claimAttachments(trx, user, added, attachmentIds);
    return Boolean(added);
};

const exists = async (trx, table, values) =>
    Boolean(
        await trx
            .selectFrom(table)
            .select(Object.keys(values))
            .where(eb => eb.and(values))
            .executeTakeFirst(),
    );

export const openTicket = async (trx, { user, sent, now }) => {
    const { id, companyId, category, attachmentIds } = sent;
    const subject = checked("subject", sent.subject, SUBJECT_LENGTH);
    const text = checked("description", sent.description, MESSAGE_LENGTH);
    const own = { id, ownerId: user.id };
    if (await exists(trx, "tickets", own)) return;
    if (!(await exists(trx, "memberships", { companyId, userId: user.id }))) {
        throw forbidden("A ticket must be about one of your companies.");
    }
    const createdAt = toTimestamp(now);
    const dates = { createdAt, updatedAt: createdAt };
    await trx
        .insertInto("tickets")
        .values({
            ...own,
            companyId,
            subject,
            category,
            status: "open",
            ...dates,
        })
        .onConflict(it => it.doNothing())
        .execute();
    if (!(await exists(trx, "tickets", own))) throw idTaken();
    await addMessage(trx, user, {
        ticketId: id,
        id,
        text,
        createdAt,
        attachmentIds,
    });
};

export const reply = async (trx, { user, id: ticketId, sent, now }) => {
    const { id, attachmentIds } = sent;
    const text = checked(
        "text",
        sent.text,
        replyLength(attachmentIds.length > 0),
    );
    const unchanged = eb => ({ status: eb.ref("status") });
    if (!(await updateTicket(trx, user, ticketId, unchanged))) {
        throw notFound("ticket");
    }
    const createdAt = toTimestamp(now);
    if (
        await addMessage(trx, user, {
            ticketId,
            id,
            text,
            createdAt,
            attachmentIds,
        })
    ) {
        const status = statusAfterReply(user.role);
        await updateTicket(trx, user, ticketId, {
            status,
            updatedAt: createdAt,
        });
    } else if (
        !(await exists(trx, "messages", { ticketId, id, authorId: user.id }))
    ) {
        throw idTaken();
    }
};

export const setStatus = async (trx, { user, id, sent: { status }, now }) => {
    const changes = { status, updatedAt: toTimestamp(now) };
    if (!(await updateTicket(trx, user, id, changes))) throw notFound("ticket");
    if (!canSetStatus(user.role, status)) {
        throw invalidInput("status", "can only be set to closed by a customer");
    }
};
