// A real SMTP server and an SMS gateway on loopback, which keep what they are sent.
import { once } from "node:events";
import { createServer } from "node:http";
import { json, text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export const startSenders = async () => {
    const senders = { mails: [], texts: [], gatewayStatus: 200 };
    const smtp = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        onData: async (stream, { envelope }, done) => {
            const to = envelope.rcptTo.map(it => it.address);
            const from = envelope.mailFrom.address;
            senders.mails.push({ from, to, raw: await text(stream) });
            done();
        },
    });
    const gateway = createServer(async (request, response) => {
        const { authorization } = request.headers;
        senders.texts.push({ ...(await json(request)), authorization });
        response.writeHead(senders.gatewayStatus).end();
    });
    const servers = [smtp, gateway].map(it => it.listen(0, "127.0.0.1"));
    await Promise.all(servers.map(server => once(server, "listening")));
    const [smtpPort, gatewayPort] = servers.map(it => it.address().port);
    return Object.assign(senders, {
        env: {
            SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
            MAIL_FROM: "Vendor <codes@example.com>",
            SMS_GATEWAY_URL: `http://vendor:p%40ss@127.0.0.1:${gatewayPort}/send`,
        },
        lastMailedCode: () =>
            /code is (\d{6})/.exec(senders.mails.at(-1).raw)[1],
        close: () => {
            smtp.close();
            gateway.close();
        },
    });
};
