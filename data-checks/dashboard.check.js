import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { chromium, expect as expectSoon } from "@playwright/test";
import { driveApp } from "../e2e/support/app.js";
import { launchOptions } from "../e2e/support/chromium.js";
import { chipOf, tileOf } from "../e2e/support/dashboard.js";
import { useDataSet } from "./load.js";

const expect = expectSoon.configure({ timeout: 20_000 });

if (!process.env.WEB_DIR) {
    process.env.WEB_DIR = mkdtempSync(path.join(tmpdir(), "sales-portal-web-"));
    after(() => rmSync(process.env.WEB_DIR, { recursive: true }));
    execFileSync("npm", ["run", "build"], { stdio: "pipe" });
}

const data = useDataSet("online-retail", { now: "2010-12-23T18:00:00Z" });

test("online-retail: the dashboard in Chromium on 23 December 2010", async t => {
    const browser = await chromium.launch(launchOptions);
    t.after(() => browser.close());
    const page = await browser.newPage();
    await driveApp(page, data.server).open({ client: data.owner });

    const sales = tileOf(page, "sales", "GBP");
    await expect(sales).toHaveText(
        /^11,796\.31GBPYesterday 6,134\.57.*\+92\.3%/,
    );
    await chipOf(page, "This month").click();
    await expect(sales).toHaveText("748,957.02GBPPrevious No data");
});
