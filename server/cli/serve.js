import { readConfig } from "../config.js";

const SETTINGS = `
Settings come from the environment:
  HOST, PORT           where to listen (127.0.0.1, 8080)
  DATA_DIR             the folder of the SQLite database (./data)
  DATABASE_URL         use PostgreSQL instead
  SMTP_URL, MAIL_FROM  send sign-in codes by e-mail
  SMS_GATEWAY_URL      send sign-in codes by SMS
  TRUST_PROXY          addresses of the proxies in front, such as 127.0.0.1
  LOG_LEVEL            debug, info, warn, error or silent (info)`;

/** Listens until SIGTERM or SIGINT, then finishes the requests in flight. */
export const listenUntilStopped = async (app, { host, port }) => {
    try {
        await app.listen({ host, port });
    } catch (error) {
        await app.close();
        throw error;
    }
    for (const signal of ["SIGTERM", "SIGINT"]) {
        process.once(signal, () => app.close());
    }
    return app.listeningOrigin;
};

const serve = async () => {
    const config = readConfig(process.env);
    const { buildApp } = await import("../app.js");
    const app = await buildApp({ config });
    if (!config.smtpUrl && !config.smsGatewayUrl) {
        app.log.warn(
            "No way to send sign-in codes, so nobody can sign in. Set SMTP_URL and MAIL_FROM, or SMS_GATEWAY_URL.",
        );
    }
    await listenUntilStopped(app, config);
};

export const addServeCommand = program =>
    program
        .command("serve")
        .description("migrate the database and run the server")
        .addHelpText("after", SETTINGS)
        .action(serve);
