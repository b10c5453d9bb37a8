import { CATEGORIES, MAX_ATTACHMENTS, STATUSES } from "../../core/tickets.js";
import {
    arrayOf,
    integer,
    nullable,
    object,
    oneOf,
    text,
} from "../http/schemas.js";

export const uuid = {
    ...text,
    pattern: "^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$",
    description: "A UUID made by the client, so that a retry is harmless",
};

export const status = oneOf(STATUSES);
export const category = oneOf(CATEGORIES);

export const attachmentIds = {
    ...arrayOf(uuid),
    maxItems: MAX_ATTACHMENTS.image + MAX_ATTACHMENTS.audio,
    default: [],
};

export const attachment = object({
    id: text,
    kind: oneOf(Object.keys(MAX_ATTACHMENTS)),
    type: text,
    path: text,
    durationSec: nullable(integer),
});

const message = object({
    id: text,
    ticketId: text,
    authorId: nullable(text),
    authorRole: oneOf(["customer", "agent"]),
    text,
    attachments: arrayOf(attachment),
    createdAt: text,
});

export const ticket = object({
    id: text,
    companyId: text,
    companyName: text,
    ownerId: text,
    ownerName: text,
    subject: text,
    category,
    status,
    createdAt: text,
    updatedAt: text,
});

export const thread = object({
    ...ticket.properties,
    messages: arrayOf(message),
});
