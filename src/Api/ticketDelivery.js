// Takes one outbox entry to the server. Every request carries an id made here, so
// repeating any of them is harmless.
import { MINUTE } from "../../core/days";
import { uploadBody } from "../Device/files";
import { currentUser } from "../stores/session";
import { api } from "./client";
import { ApiError } from "./errors";
import { attachmentPath, showTicket, ticketPath } from "./tickets";

// An upload may be as slow as 16 kbit/s, but a dead one must not block the outbox for ever.
const SLOWEST_BYTES_PER_MS = 2;

// A retry after a dropped connection carries on from the file that failed.
const uploadedIds = new Set();

/** Requests go out under the current token, which must be the writer's. */
const clientOf = userId => {
    if (currentUser()?.id === userId) return api;
    throw new ApiError({ status: 401, code: "unauthorized" });
};

const upload = async (userId, file) => {
    if (uploadedIds.has(file.id)) return;
    const bytes = await uploadBody(userId, file);
    await clientOf(userId).put(attachmentPath(file.id), bytes, {
        headers: { "Content-Type": file.type },
        timeout: MINUTE + Math.ceil(bytes.byteLength / SLOWEST_BYTES_PER_MS),
    });
    uploadedIds.add(file.id);
};

const send = async (userId, { id, ticketId, subject, text, files, opens }) => {
    for (const file of files) await upload(userId, file);
    const message = { id, attachmentIds: files.map(file => file.id) };
    const client = clientOf(userId);
    if (!opens)
        return client.post(`${ticketPath(ticketId)}/messages`, {
            ...message,
            text,
        });
    const { companyId, category } = opens;
    return client.post("/tickets", {
        ...message,
        companyId,
        subject,
        category,
        description: text,
    });
};

const forgetUploads = ({ files }) =>
    files.forEach(file => uploadedIds.delete(file.id));

export const deliver = async (userId, entry) => {
    const ticket = await send(userId, entry).catch(error => {
        // The server clears uploads that have waited a day for their message.
        if (error.code !== "attachment_missing") throw error;
        forgetUploads(entry);
        return send(userId, entry);
    });
    forgetUploads(entry);
    showTicket(ticket);
};
