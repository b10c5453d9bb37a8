// Makes the README's pictures from the demo. Run `npm run build` first.
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { launchOptions } from "../e2e/support/chromium.js";
import { storeSession } from "../e2e/support/session.js";
import { uploadDemo } from "../server/demo/upload.js";
import { startServer } from "../server/testing/server.js";
import { ROOT } from "./run.js";

const PICTURES = [
    ["dashboard", "wholesaler", "en", "/"],
    ["balances", "wholesaler", "en", "/balances"],
    ["materials", "pharmacy", "ar", "/materials"],
];

const server = await startServer({ now: "2027-01-06T13:00:00Z" });
const demo = await uploadDemo(server, server.clock());
const browser = await chromium.launch(launchOptions);
for (const [name, company, locale, path] of PICTURES) {
    const viewport = { width: 390, height: 844 };
    const page = await browser.newPage({ locale, viewport });
    await storeSession(page, server.url, await server.owner(demo[company]));
    await page.goto(server.url + path, { waitUntil: "networkidle" });
    await page.waitForTimeout(2000);
    await page.screenshot({ path: join(ROOT, `docs/screenshots/${name}.png`) });
    await page.close();
}
await browser.close();
await server.close();
