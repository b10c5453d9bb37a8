import { arrayOf, integer, object, oneOf, text } from "../http/schemas.js";
import { allowNoBody } from "./changeRequests.js";
import { kind, languageQuery, notification } from "./presenter.js";
import { pollDevice, registerDevice, unregisterDevice } from "./push.js";

const news = object({
    companyId: text,
    kind,
    count: integer,
    newest: notification,
});

const deviceOf = ({ user, params }) => ({
    userId: user.id,
    pushId: params.pushId,
});

export const pushRoutes = app => {
    app.put(
        "/push-devices/:pushId",
        {
            schema: {
                summary: "Register a device for alerts",
                description:
                    "Polling from the reply's cursor gives the alerts that come later.",
                body: object({ platform: oneOf(["android", "ios", "web"]) }),
                response: { 200: object({ cursor: text }) },
            },
        },
        request =>
            app.database.write(trx =>
                registerDevice(
                    trx,
                    deviceOf(request),
                    request.body.platform,
                    app.clock(),
                ),
            ),
    );

    app.get(
        "/push-devices/:pushId/messages",
        {
            schema: {
                summary:
                    "New alerts since a cursor, counted by company and kind",
                description:
                    "Send the reply's cursor next time. 410 means: register again.",
                querystring: object(
                    { cursor: { ...text, maxLength: 15_000 } },
                    languageQuery,
                ),
                response: {
                    200: object({ items: arrayOf(news), cursor: text }),
                },
            },
        },
        request => pollDevice(app.database, request),
    );

    app.delete(
        "/push-devices/:pushId",
        {
            schema: {
                summary: "Unregister a device",
                response: { 200: object({}) },
            },
            ...allowNoBody,
        },
        async request => {
            await app.database.write(trx =>
                unregisterDevice(trx, deviceOf(request)),
            );
            return {};
        },
    );
};
