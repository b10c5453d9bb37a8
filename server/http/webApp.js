// Serves the browser build.
import { existsSync } from "node:fs";
import { join, sep } from "node:path";
import helmet from "@fastify/helmet";
import serveStatic from "@fastify/static";
import { ApiError, notFound } from "../errors.js";

const POLICY = {
    useDefaults: false,
    directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Attachments are fetched with the bearer header, and shown from memory.
        imgSrc: ["'self'", "blob:", "data:"],
        mediaSrc: ["'self'", "blob:"],
        connectSrc: ["'self'", "blob:"],
    },
};

// Files under assets/ have their content's hash in their name.
const cacheControl = path =>
    path.includes(`${sep}assets${sep}`)
        ? "public, max-age=31536000, immutable"
        : "no-cache";

const isScreen = ({ method, url }) =>
    (method === "GET" || method === "HEAD") &&
    !/^\/(v1|assets)(\/|\?|$)/.test(url);

export const webApp = async (app, { webDir }) => {
    await app.register(helmet, { contentSecurityPolicy: POLICY });
    await app.register(serveStatic, {
        root: webDir,
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
        setHeaders: (reply, path) =>
            reply.header("cache-control", cacheControl(path)),
    });
    app.setNotFoundHandler((request, reply) => {
        if (!isScreen(request)) throw notFound("route");
        if (!existsSync(join(webDir, "index.html"))) {
            const message = "The browser app is not built. Run: npm run build";
            throw new ApiError(404, "not_built", message);
        }
        return reply.sendFile("index.html");
    });
};
