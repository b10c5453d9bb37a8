// The real server, listening on loopback, with a clock that tests can set.
import { randomUUID } from "node:crypto";
import { buildApp } from "../app.js";
import { addAgent, openSession, readContact, saveUser } from "../auth/users.js";
import * as admin from "../companies/admin.js";
import { readConfig } from "../config.js";
import { toApiError } from "../http/failures.js";
import { runChores } from "../jobs/chores.js";
import { bodyOf, createClient } from "./client.js";
import { createStorage } from "./storage.js";

const COMPANY = {
    name: "Test Trading",
    currencyA: "USD",
    currencyB: "IQD",
    timeZone: "Asia/Baghdad",
};

/** Stands still at `time` once set, and follows the real clock until then. */
const createClock = time => {
    let instant = time && Date.parse(time);
    const clock = () => instant || Date.now();
    clock.set = next => (instant = Date.parse(next));
    clock.advance = millis => (instant = clock() + millis);
    return clock;
};

/** `env` adds settings. With `storage` from another server, the two share a database. */
export const startServer = async ({
    engine = "sqlite",
    now,
    webDir = process.env.WEB_DIR,
    env,
    storage: shared,
} = {}) => {
    const storage = shared ?? (await createStorage(engine));
    const clock = createClock(now);
    const codes = new Map();
    const keepCode = async ({ contact, code }) => codes.set(contact, code);
    const settings = {
        LOG_LEVEL: "silent",
        WEB_DIR: webDir,
        ...storage.env,
        ...env,
    };
    const app = await buildApp({
        config: readConfig(settings),
        clock,
        sendCode: env?.SMTP_URL || env?.SMS_GATEWAY_URL ? undefined : keepCode,
    });
    app.addHook("onError", async (request, reply, error) => {
        if (toApiError(error).status === 500) console.error(error);
    });
    const url = await app.listen({ host: "127.0.0.1", port: env?.PORT ?? 0 });
    const write = work => app.database.write(work);
    const client = token => createClient(url, token);

    /** A signed-in client. It skips the code, whose hourly limits tests would soon reach. */
    const signIn = async (contact = `${randomUUID()}@example.com`) =>
        write(async trx => {
            const subject = readContact(contact);
            const user = await saveUser(
                trx,
                subject,
                { locale: "en" },
                clock(),
            );
            const token = await openSession(trx, user.id, clock());
            return { ...client(token), user, contact };
        });

    const trySync = (company, ...rest) =>
        client(company.syncKey).post("/sync", ...rest);

    const server = {
        url,
        app,
        clock,
        storage,
        client,
        signIn,
        trySync,
        /** A sync that must succeed. */
        sync: async (company, body) => bodyOf(await trySync(company, body)),
        codeFor: contact => codes.get(readContact(contact)),
        /** Takes `company add`'s options. `path` is the prefix of the company's routes. */
        addCompany: async options => {
            const company = await write(trx =>
                admin.addCompany(trx, { ...COMPANY, ...options }, clock()),
            );
            return { ...company, path: `/companies/${company.id}` };
        },
        setPremium: ({ id }, premium) =>
            write(trx => admin.setCompany(trx, id, { premium }, clock())),
        revoke: ({ id }, contact) =>
            write(trx => admin.revokeMember(trx, id, contact)),
        /** A signed-in client that has linked the company. */
        owner: async ({ customerCode }, contact) => {
            const owner = await signIn(contact);
            bodyOf(await owner.post("/companies/link", { customerCode }));
            return owner;
        },
        /** A new company that has uploaded `body`, and its owner. */
        trading: async (body, options) => {
            const company = await server.addCompany(options);
            await server.sync(company, body);
            const owner = await server.owner(company);
            return { company, owner, path: company.path };
        },
        /** Makes an agent, and gives their signed-in client. */
        addAgent: async (contact = `${randomUUID()}@example.com`) => {
            await write(trx => addAgent(trx, contact, clock()));
            return signIn(contact);
        },
        runChores: () =>
            runChores({
                database: app.database,
                jobs: app.jobs,
                clock,
                log: {
                    error: ({ err }) => {
                        throw err;
                    },
                },
            }),
        close: async () => {
            await app.close();
            if (!shared) await storage.remove();
        },
    };
    return server;
};
