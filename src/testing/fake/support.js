import { statusAfterReply } from "../../../core/tickets";
import { refusal } from "./refusal";

export const TICKET_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7";
const OTHER_ID = "16fd2706-8baf-433b-82eb-8c7fada847da";

const message = (id, authorRole, text, createdAt) => ({
    id,
    ticketId: TICKET_ID,
    authorId: `${authorRole}-1`,
    authorRole,
    text,
    attachments: [],
    createdAt,
});

/** The tickets, newest first. A test may change them. */
export const fakeTickets = state =>
    (state.tickets ??= [
        {
            id: TICKET_ID,
            companyId: "c1",
            companyName: "Tigris Trading",
            ownerId: "customer-1",
            ownerName: "customer-1@example.com",
            subject: "Invoices print blank",
            category: "bug",
            status: "answered",
            createdAt: "2026-03-09T08:00:00.000Z",
            updatedAt: "2026-03-09T09:00:00.000Z",
            messages: [
                message(
                    "m1",
                    "customer",
                    "Since Sunday.",
                    "2026-03-09T08:00:00.000Z",
                ),
                message(
                    "m2",
                    "agent",
                    "Which printer is it?",
                    "2026-03-09T09:00:00.000Z",
                ),
            ],
        },
    ]);

const find = (state, id) => {
    const ticket = fakeTickets(state).find(each => each.id === id);
    if (!ticket) throw refusal(404, "not_found");
    return ticket;
};

const write = (state, ticketId, { id, text, attachmentIds = [] }) => ({
    ...message(id, state.user.role, text, state.now),
    ticketId,
    authorId: state.user.id,
    attachments: attachmentIds.map(fileId => {
        if (!state.uploads?.[fileId]) throw refusal(422, "attachment_missing");
        return state.uploads[fileId];
    }),
});

const open = ({ body, state }) => {
    const { id, companyId, subject, category, description } = body;
    if (fakeTickets(state).some(each => each.id === id)) return find(state, id);
    const company = state.companies.find(each => each.id === companyId);
    if (!company) throw refusal(403, "forbidden");
    state.tickets.unshift({
        id,
        companyId,
        companyName: company.name,
        ownerId: state.user.id,
        ownerName: state.user.displayName,
        subject,
        category,
        status: "open",
        createdAt: state.now,
        updatedAt: state.now,
        messages: [write(state, id, { ...body, text: description })],
    });
    return find(state, id);
};

const reply = ({ params, body, state }) => {
    const ticket = find(state, params.ticketId);
    if (!ticket.messages.some(({ id }) => id === body.id)) {
        ticket.messages.push(write(state, ticket.id, body));
        ticket.status = statusAfterReply(state.user.role);
    }
    return ticket;
};

const upload = ({ params: { attachmentId: id }, headers, state }) => {
    const type = headers["Content-Type"];
    const isAudio = type.startsWith("audio/");
    const path = `/v1/attachments/${id}`;
    const file = {
        id,
        type,
        path,
        kind: isAudio ? "audio" : "image",
        durationSec: isAudio ? 30 : null,
    };
    state.uploads = { ...state.uploads, [id]: file };
    return file;
};

const path = `/tickets/${TICKET_ID}`;

export default [
    {
        route: "GET /tickets",
        example: { path: "/tickets?status=answered" },
        reply: ({ query, state }) => ({
            items: fakeTickets(state)
                .filter(({ status }) => status === (query.status ?? status))
                .map(({ messages, ...ticket }) => ticket),
            nextCursor: null,
        }),
    },
    {
        route: "GET /tickets/:ticketId",
        example: { path },
        reply: ({ params, state }) => find(state, params.ticketId),
    },
    {
        route: "POST /tickets",
        example: {
            path: "/tickets",
            body: {
                id: OTHER_ID,
                companyId: "c1",
                subject: "Licence",
                description: "How much?",
                category: "billing",
            },
        },
        reply: open,
    },
    {
        route: "POST /tickets/:ticketId/messages",
        example: {
            path: `${path}/messages`,
            body: { id: OTHER_ID, text: "Thanks" },
        },
        reply,
    },
    {
        route: "PATCH /tickets/:ticketId",
        example: { path, body: { status: "closed" } },
        reply: ({ params, body, state }) =>
            Object.assign(find(state, params.ticketId), body),
    },
    {
        route: "PUT /attachments/:attachmentId",
        example: { path: `/attachments/${OTHER_ID}`, body: {} },
        reply: upload,
    },
];
