import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { startServer } from "../server/testing/server.js";
import { expect, test as base } from "./support/fixtures.js";
import { waitUntilInstalled } from "./support/stored.js";

const test = base.extend({
    // A copy of the build, so that a test can publish a new version of it.
    server: async ({ now }, use, testInfo) => {
        const webDir = testInfo.outputPath("web");
        await cp(process.env.WEB_DIR ?? "dist/web", webDir, {
            recursive: true,
        });
        const server = await startServer({ now, webDir });
        await use({ ...server, webDir });
        await server.close();
    },
});

test.use({ serviceWorkers: "allow" });

const publishNewVersion = async webDir => {
    const edit = async (name, before, after) => {
        const file = path.join(webDir, name);
        await writeFile(
            file,
            (await readFile(file, "utf8")).replace(before, after),
        );
    };
    await edit("index.html", "<body>", '<body data-version="new">');
    await edit("sw.js", /(url:"index\.html",revision:")\w+/, "$1new");
};

test("has a manifest whose icons load, and keeps no data in the worker's cache", async ({
    page,
    server,
    app,
}) => {
    await app.openAs(await server.addCompany());
    await waitUntilInstalled(page);
    await page.reload();
    await expect(page.getByRole("banner")).toContainText("Test Trading");

    const address = await page
        .locator("link[rel=manifest]")
        .getAttribute("href");
    const manifest = await (await fetch(server.url + address)).json();
    expect(manifest).toMatchObject({ display: "standalone", start_url: "/" });
    for (const { src } of manifest.icons) {
        expect(
            (await fetch(server.url + src)).headers.get("content-type"),
        ).toBe("image/png");
    }
    const cached = await page.evaluate(async () => {
        const all = await Promise.all(
            (await caches.keys()).map(async name =>
                (await caches.open(name)).keys(),
            ),
        );
        return all.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(cached).toContain("/index.html");
    expect(cached.filter(name => name.startsWith("/v1"))).toEqual([]);
    expect(
        await (await page.goto(`${server.url}/v1/openapi.json`)).json(),
    ).toHaveProperty("openapi");
});

test("updates itself at the next launch, and never under a user's fingers", async ({
    page,
    server,
    app,
}) => {
    await app.open();
    await waitUntilInstalled(page);
    await page.getByLabel("E-mail or phone").pressSequentially("half@typed");

    await publishNewVersion(server.webDir);
    await page.evaluate(async () =>
        (await navigator.serviceWorker.ready).update(),
    );
    await expect
        .poll(() =>
            page.evaluate(
                async () =>
                    (await navigator.serviceWorker.ready).waiting?.state,
            ),
        )
        .toBe("installed");
    await expect(page.getByLabel("E-mail or phone")).toHaveValue("half@typed");

    await page.reload({ waitUntil: "commit" });
    await expect(page.locator("body")).toHaveAttribute("data-version", "new");
});
