import { once } from "node:events";
import { createServer } from "node:http";
import { after, before } from "node:test";
import { chromium } from "@playwright/test";
import { build } from "vite";
import { launchOptions } from "../../e2e/support/chromium.js";
import { inProject } from "./project.js";

const POLICY =
    "default-src 'self'; img-src blob:; media-src blob:; style-src 'unsafe-inline'";
const PAGE = `<!doctype html><title>Device</title><button>Go</button><script type="module" src="/device.js"></script>`;

const bundle = async () => {
    const { output } = await build({
        configFile: false,
        logLevel: "error",
        root: inProject(),
        resolve: { extensions: [".web.js", ".js"] },
        build: {
            write: false,
            rolldownOptions: {
                input: inProject("native/testing/deviceEntry.js"),
                output: { entryFileNames: "device.js" },
            },
        },
    });
    return new Map(
        output.map(file => [`/${file.fileName}`, file.code ?? file.source]),
    );
};

/**
 * Serves the browser side of src/Device as `window.device`, under a strict
 * content policy. Returns a function that opens it in a fresh profile.
 * `serve(request, response)` answers every other address.
 */
export const useDevicePage = serve => {
    let server;
    let browser;

    before(async () => {
        const files = (await bundle()).set("/", PAGE);
        server = createServer((request, response) => {
            if (!files.has(request.url)) {
                if (serve) serve(request, response);
                else response.writeHead(404).end();
                return;
            }
            response.writeHead(200, {
                "Content-Security-Policy": POLICY,
                "Content-Type":
                    request.url === "/" ? "text/html" : "text/javascript",
            });
            response.end(files.get(request.url));
        });
        await once(server.listen(0, "127.0.0.1"), "listening");
        browser = await chromium.launch(launchOptions);
    });

    after(async () => {
        await browser?.close();
        server?.close();
    });

    return async (t, options) => {
        const page = await browser.newPage(options);
        t.after(() => page.close());
        await page.goto(`http://127.0.0.1:${server.address().port}/`);
        await page.click("button");
        return page;
    };
};

/** The bytes of a draft that the page holds. */
export const bytesOf = async draftHandle =>
    Buffer.from(
        await draftHandle.evaluate(async ({ blob }) => [
            ...new Uint8Array(await blob.arrayBuffer()),
        ]),
    );
