import { listOf, object, paging, recordId, text } from "../http/schemas.js";
import { attachmentRoutes } from "./attachmentRoutes.js";
import { listTickets, readTicket } from "./reading.js";
import {
    attachmentIds,
    category,
    status,
    thread,
    ticket,
    uuid,
} from "./schemas.js";
import { openTicket, reply, setStatus } from "./writing.js";

/** A route that changes a ticket and answers with the whole of it. */
const changing = (app, summary, body, change) => ({
    schema: { summary, body, response: { 200: thread } },
    handler: ({ user, params, body: sent }) =>
        app.database.write(async trx => {
            const id = params.ticketId ?? sent.id;
            await change(trx, { user, id, sent, now: app.clock() });
            return readTicket(trx, user, id);
        }),
});

export const customer = app => {
    const fields = {
        id: uuid,
        companyId: recordId,
        subject: text,
        description: text,
        category,
    };
    const body = object(fields, { attachmentIds });
    app.post("/tickets", changing(app, "Open a ticket", body, openTicket));
};

export const user = app => {
    app.get(
        "/tickets",
        {
            schema: {
                summary:
                    "The caller's tickets, or all for an agent, last changed first",
                querystring: object({}, { status, ...paging }),
                response: { 200: listOf(ticket) },
            },
        },
        request => listTickets(app.database.db, request.user, request.query),
    );

    app.get(
        "/tickets/:ticketId",
        {
            schema: {
                summary: "A ticket with its messages",
                response: { 200: thread },
            },
        },
        request =>
            app.database.read(trx =>
                readTicket(trx, request.user, request.params.ticketId),
            ),
    );

    app.patch(
        "/tickets/:ticketId",
        changing(app, "Set the status", object({ status }), setStatus),
    );

    const message = object(
        { id: uuid },
        { text: { ...text, default: "" }, attachmentIds },
    );
    app.post(
        "/tickets/:ticketId/messages",
        changing(app, "Reply", message, reply),
    );

    app.register(attachmentRoutes);
};
