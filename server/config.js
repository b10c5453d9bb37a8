import { isIP } from "node:net";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

const WEB_DIR = fileURLToPath(new URL("../dist/web", import.meta.url));
const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

const readPort = text => {
    if (!/^\d{1,5}$/.test(text) || Number(text) > 65535) {
        throw new Error(`PORT must be a number up to 65535, not "${text}".`);
    }
    return Number(text);
};

const readUrl = (env, name, schemes) => {
    const url = env[name] || null;
    if (url && !schemes.some(scheme => url.startsWith(`${scheme}://`))) {
        const starts = schemes.map(scheme => `${scheme}://`).join(" or ");
        throw new Error(`${name} must start with ${starts}.`);
    }
    return url;
};

const readProxies = text => {
    const proxies = text ? text.split(",").map(proxy => proxy.trim()) : [];
    if (!proxies.every(proxy => isIP(proxy.replace(/\/\d{1,3}$/, "")))) {
        throw new Error(
            "TRUST_PROXY must list addresses or subnets, like 127.0.0.1,10.0.0.0/8.",
        );
    }
    return proxies.length > 0 && proxies;
};

/** The server's settings, from environment variables. An empty one counts as unset. */
export const readConfig = env => {
    const config = {
        host: env.HOST || "127.0.0.1",
        port: readPort(env.PORT || "8080"),
        dataDir: resolve(env.DATA_DIR || "data"),
        databaseUrl: readUrl(env, "DATABASE_URL", ["postgres", "postgresql"]),
        smtpUrl: readUrl(env, "SMTP_URL", ["smtp", "smtps"]),
        mailFrom: env.MAIL_FROM || null,
        smsGatewayUrl: readUrl(env, "SMS_GATEWAY_URL", ["https", "http"]),
        trustProxy: readProxies(env.TRUST_PROXY),
        logLevel: env.LOG_LEVEL || "info",
        webDir: env.WEB_DIR ? resolve(env.WEB_DIR) : WEB_DIR,
    };
    if (config.smtpUrl && !config.mailFrom) {
        throw new Error("SMTP_URL needs MAIL_FROM, the sender's address.");
    }
    if (!LOG_LEVELS.includes(config.logLevel)) {
        throw new Error(`LOG_LEVEL must be one of ${LOG_LEVELS.join(", ")}.`);
    }
    return config;
};
