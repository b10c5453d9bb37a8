// The /v1 interface. A subject's routes.js exports a Fastify plugin for each kind of caller
// that it serves (see auth/access.js), so a route cannot be added without its check.
import etag from "@fastify/etag";
import * as alerts from "../alerts/routes.js";
import { ACCESS } from "../auth/access.js";
import * as auth from "../auth/routes.js";
import * as balances from "../balances/routes.js";
import * as companies from "../companies/routes.js";
import * as materials from "../materials/routes.js";
import * as operations from "../operations/routes.js";
import * as summaries from "../summaries/routes.js";
import * as sync from "../sync/routes.js";
import * as tickets from "../tickets/routes.js";
import { checkValues, checkText } from "./input.js";
import { errorReply, object, recordId } from "./schemas.js";

const SUBJECTS = {
    auth,
    companies,
    sync,
    summaries,
    operations,
    balances,
    materials,
    alerts,
    tickets,
};

const HEADERS = {
    // Business data stays out of the browser's HTTP cache, which sign-out cannot wipe.
    "cache-control": "no-store",
    "content-security-policy":
        "default-src 'none'; frame-ancestors 'none'; sandbox",
    "x-content-type-options": "nosniff",
};

/** Fills in what a route's schema shares with the rest of its scope. */
const completeSchema = (tag, security) => route => {
    const names = [...route.url.matchAll(/:(\w+)/g)].map(match => match[1]);
    const { params, response } = route.schema;
    route.schema = {
        tags: [tag],
        security: security ? [{ [security]: [] }] : [],
        ...route.schema,
        params: object({
            ...Object.fromEntries(names.map(name => [name, recordId])),
            ...params?.properties,
        }),
        response: { ...response, default: errorReply },
    };
};

export const api = async app => {
    await app.register(etag, { weak: true });
    app.addHook("onRequest", (request, reply, done) => {
        reply.headers(HEADERS);
        // The app reckons the company's day from this, since a phone's clock may be wrong.
        reply.header("date", new Date(app.clock()).toUTCString());
        done();
    });
    app.addHook("preValidation", checkText);
    app.addHook("preHandler", checkValues);

    app.get("/openapi.json", { schema: { hide: true } }, async () =>
        app.swagger(),
    );

    for (const [caller, { check, prefix, security }] of Object.entries(
        ACCESS,
    )) {
        for (const [tag, subject] of Object.entries(SUBJECTS)) {
            if (!subject[caller]) continue;
            const scope = async routes => {
                routes.addHook("onRoute", completeSchema(tag, security));
                if (check) routes.addHook("onRequest", check);
                await subject[caller](routes);
            };
            app.register(scope, { prefix });
        }
    }
};
