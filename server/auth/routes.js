import { LANGUAGES } from "../../core/records.js";
import { ApiError } from "../errors.js";
import { object, oneOf, text } from "../http/schemas.js";
import { bearerHash } from "./access.js";
import { issueCode, redeemCode } from "./signIn.js";
import { closeSession, deleteUser, readContact } from "./users.js";

const contact = { type: "string", maxLength: 300 };
const empty = object({});
const userReply = object({
    id: text,
    authSubject: text,
    displayName: text,
    role: oneOf(["customer", "agent"]),
    locale: text,
    createdAt: text,
});

export const anyone = app => {
    app.post(
        "/auth/code",
        {
            schema: {
                summary: "Send a one-time code by e-mail or SMS",
                body: object(
                    { contact },
                    { language: { ...oneOf(LANGUAGES), default: "en" } },
                ),
                response: { 200: empty },
            },
        },
        async ({ body, ip }) => {
            await issueCode(app, {
                contact: readContact(body.contact),
                language: body.language,
                address: ip,
                now: app.clock(),
            });
            return {};
        },
    );

    app.post(
        "/auth/verify",
        {
            schema: {
                summary: "Trade a one-time code for a session token",
                body: object({ contact, code: { ...text, maxLength: 20 } }),
                response: { 200: object({ token: text, user: userReply }) },
            },
        },
        async ({ body }) => {
            const tried = {
                contact: readContact(body.contact),
                code: body.code,
            };
            const session = await app.database.write(trx =>
                redeemCode(trx, { ...tried, now: app.clock() }),
            );
            if (session) return session;
            throw new ApiError(
                422,
                "wrong_code",
                "The code is wrong or has expired. Check it, or ask for a new one.",
            );
        },
    );
};

export const user = app => {
    app.post(
        "/auth/sign-out",
        { schema: { summary: "Revoke this token", response: { 200: empty } } },
        async request => {
            const tokenHash = bearerHash(request);
            await app.database.write(trx => closeSession(trx, tokenHash));
            return {};
        },
    );

    app.get(
        "/me",
        { schema: { summary: "The caller", response: { 200: userReply } } },
        async request => request.user,
    );

    app.delete(
        "/me",
        {
            schema: {
                summary: "Delete the account at once; company data stays",
                response: { 200: empty },
            },
        },
        async request => {
            await app.database.write(trx => deleteUser(trx, request.user.id));
            return {};
        },
    );
};
