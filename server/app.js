import compress from "@fastify/compress";
import swagger from "@fastify/swagger";
import Fastify, { LogController } from "fastify";
import { MINUTE } from "../core/days.js";
import { createSender } from "./auth/sender.js";
import { withDatabase } from "./database/migrate.js";
import { openDatabase } from "./database/open.js";
import { api } from "./http/api.js";
import { sendFailure } from "./http/failures.js";
import { loggerOptions, logResponse } from "./http/logging.js";
import { object, text } from "./http/schemas.js";
import { closeWhenDrained } from "./http/shutdown.js";
import { webApp } from "./http/webApp.js";
import { scheduleChores } from "./jobs/chores.js";
import { startJobs } from "./jobs/jobs.js";
import { VERSION } from "./version.js";

const bearer = description => ({ type: "http", scheme: "bearer", description });

const OPENAPI = {
    openapi: "3.1.0",
    info: { title: "Sales Portal", version: VERSION },
    components: {
        securitySchemes: {
            session: bearer("The token from POST /v1/auth/verify"),
            syncKey: bearer("The key from `sales-portal company add`"),
        },
    },
};

const health = {
    summary: "Whether the server and its database answer",
    security: [],
    response: { 200: object({ status: text }) },
};

/** Migrates the database and builds the server, which is not yet listening. */
export const buildApp = async ({
    config,
    clock = Date.now,
    sendCode = createSender(config),
}) => {
    await withDatabase(config);
    const app = Fastify({
        logger: loggerOptions(config),
        logController: new LogController({ disableRequestLogging: true }),
        trustProxy: config.trustProxy,
        bodyLimit: 64 * 1024,
        // Long enough for the largest upload on a poor line.
        requestTimeout: 15 * MINUTE,
        // Too long an id must reach its route's schema: 404 would mean a lost company.
        routerOptions: { maxParamLength: 16_384 },
        // Its own 503 is not in our error format; such a request is served instead.
        return503OnClosing: false,
        frameworkErrors: sendFailure,
        ajv: { customOptions: { allowUnionTypes: true } },
    });
    const database = await openDatabase(config);
    const jobs = startJobs({ config, database, clock });
    for (const [name, value] of Object.entries({
        database,
        jobs,
        clock,
        sendCode,
    })) {
        app.decorate(name, value);
    }
    app.decorateRequest("user", null);
    app.decorateRequest("company", null);
    app.setErrorHandler(sendFailure);
    app.addHook("onResponse", logResponse);
    app.addHook("onClose", async () => {
        await jobs.close();
        await database.close();
    });
    scheduleChores(app);
    closeWhenDrained(app);

    await app.register(swagger, { openapi: OPENAPI });
    await app.register(compress, {
        encodings: ["br", "gzip"],
        globalDecompression: false,
    });
    app.get("/health", { schema: health }, async () => {
        await database.db.selectNoFrom(eb => eb.lit(1).as("one")).execute();
        return { status: "ok" };
    });
    app.register(api, { prefix: "/v1" });
    app.register(webApp, { webDir: config.webDir });
    return app;
};
