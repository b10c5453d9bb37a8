import { gone } from "../errors.js";
import {
    arrayOf,
    day,
    flag,
    integer,
    listOf,
    object,
    paging,
    recordId,
    text,
} from "../http/schemas.js";
import { allowNoBody, changeAs } from "./changeRequests.js";
import { listGroups, listNotifications } from "./inbox.js";
import {
    kind,
    languageQuery,
    notification,
    NOTIFICATION_ID,
} from "./presenter.js";

const filters = { companyId: recordId, kind, ...languageQuery, ...paging };

const group = object({
    id: text,
    companyId: text,
    day,
    kind,
    resolved: flag,
    count: integer,
    unread: integer,
    lastSeq: integer,
    isFolded: flag,
    alerts: arrayOf(notification),
});

const unread = object({
    companyId: text,
    kind,
    count: integer,
    entries: integer,
    lastSeq: integer,
});

export const inboxRoutes = app => {
    const membershipsOf = async (user, companyId) => {
        const members = await app.database.db
            .selectFrom("memberships")
            .select(["companyId", "userId"])
            .where("userId", "=", user.id)
            .execute();
        return members.filter(it => !companyId || it.companyId === companyId);
    };

    app.get(
        "/notifications",
        {
            schema: {
                summary: "The caller's alerts, newest first",
                querystring: object({}, { ...filters, day, resolved: flag }),
                response: { 200: listOf(notification) },
            },
        },
        request => app.database.read(trx => listNotifications(trx, request)),
    );

    app.get(
        "/notification-groups",
        {
            schema: {
                summary:
                    "The caller's alerts by day, kind and company, with unread counts",
                description:
                    "A folded group brings only its first alerts. `unread` covers every kind and page, and leaves out resolved alerts.",
                querystring: object({}, filters),
                response: { 200: listOf(group, { unread: arrayOf(unread) }) },
            },
        },
        request => app.database.read(trx => listGroups(trx, request)),
    );

    app.post(
        "/notifications/:id/read",
        {
            schema: {
                summary: "Mark one alert read",
                response: { 200: object({}) },
            },
            ...allowNoBody,
        },
        async ({ user, params }) => {
            const [, companyId, seq] = NOTIFICATION_ID.exec(params.id) ?? [];
            const [member] = seq ? await membershipsOf(user, companyId) : [];
            if (
                !member ||
                !(await changeAs(app, member, "markRead", { seq: BigInt(seq) }))
            ) {
                throw gone("notification");
            }
            return {};
        },
    );

    app.post(
        "/notifications/read",
        {
            schema: {
                summary: "Mark all alerts read, or all that match",
                description:
                    "`upTo` is the highest `seq` that the reader has seen in the company, so that later alerts stay unread.",
                body: {
                    ...object(
                        {},
                        {
                            companyId: recordId,
                            kind,
                            day,
                            upTo: {
                                ...integer,
                                minimum: 0,
                                maximum: Number.MAX_SAFE_INTEGER,
                            },
                        },
                    ),
                    dependencies: { upTo: ["companyId"] },
                },
                response: { 200: object({}) },
            },
            ...allowNoBody,
        },
        async ({ user, body }) => {
            const match = { kind: body.kind, day: body.day, upTo: body.upTo };
            for (const member of await membershipsOf(user, body.companyId)) {
                await changeAs(app, member, "markRead", match);
            }
            return {};
        },
    );
};
