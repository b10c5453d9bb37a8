// Delivers sign-in codes by e-mail, or through the vendor's SMS gateway.
import { isEmail } from "../../core/contact.js";
import { ApiError, unavailable } from "../errors.js";

// Under the app's 15 s, so that the user hears the real cause.
const TIMEOUT = 10_000;

const MESSAGES = {
    en: code => ({
        subject: "Your Sales Portal sign-in code",
        text: `Your Sales Portal code is ${code}. It works once, for ten minutes. Do not share it.`,
    }),
    ar: code => ({
        subject: "رمز الدخول إلى بوابة المبيعات",
        text: `رمز دخولك إلى بوابة المبيعات هو ${code}. يصلح لمرة واحدة خلال عشر دقائق. لا تشاركه مع أحد.`,
    }),
};

const sendMail = async ({ smtpUrl, mailFrom }, to, message) => {
    const { createTransport } = await import("nodemailer");
    const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: TIMEOUT,
        greetingTimeout: TIMEOUT,
        socketTimeout: TIMEOUT,
    });
    await transport.sendMail({ from: mailFrom, to, ...message });
};

const sendSms = async ({ smsGatewayUrl }, to, { text }) => {
    // fetch refuses a URL with a user and password, so they go in a header.
    const { origin, pathname, search, username, password } = new URL(
        smsGatewayUrl,
    );
    const login = Buffer.from(decodeURIComponent(`${username}:${password}`));
    const response = await fetch(origin + pathname + search, {
        method: "POST",
        headers: {
            "content-type": "application/json",
            ...(username && {
                authorization: `Basic ${login.toString("base64")}`,
            }),
        },
        body: JSON.stringify({ to, text }),
        signal: AbortSignal.timeout(TIMEOUT),
        // A followed redirect would turn the POST into a GET and look like success.
        redirect: "error",
    });
    await response.body?.cancel();
    if (!response.ok) {
        const error = new Error("The SMS gateway refused the message.");
        throw Object.assign(error, { code: `HTTP_${response.status}` });
    }
};

const CHANNELS = {
    email: { name: "e-mail", setting: "smtpUrl", send: sendMail },
    phone: { name: "SMS", setting: "smsGatewayUrl", send: sendSms },
};

export const createSender =
    config =>
    async ({ contact, code, language }) => {
        const channel = isEmail(contact) ? "email" : "phone";
        const { name, setting, send } = CHANNELS[channel];
        if (!config[setting]) {
            const message = `This server is not set up to send codes by ${name}.`;
            throw new ApiError(503, "no_sender", message, { channel });
        }
        try {
            await send(config, contact, MESSAGES[language](code));
        } catch (cause) {
            const message = `The code could not be sent by ${name}. Try again.`;
            throw Object.assign(unavailable("send_failed", message), { cause });
        }
    };
