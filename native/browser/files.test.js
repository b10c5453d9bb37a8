/* global device, document, window */
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { beforeEach, test } from "node:test";
import { useDevicePage } from "../testing/devicePage.js";

let requests;
beforeEach(() => (requests = []));

const open = useDevicePage(({ url, headers }, response) => {
    if (!url.startsWith("/attachments/")) return response.writeHead(404).end();
    requests.push(url);
    if (url.endsWith("/stalled")) return response.write("half");
    const allowed = headers.authorization === "Bearer secret";
    response.writeHead(allowed ? 200 : 401).end("picture");
});

const attachment = (id, token = "secret") => ({
    id,
    type: "image/jpeg",
    url: `/attachments/${id}`,
    token,
});

const keep = page =>
    page.evaluate(() => {
        const blob = new Blob(["picture"], { type: "image/jpeg" });
        return device.keepFile("u1", device.blobDraft("image", blob));
    });

const uploaded = (page, userId, file) =>
    page.evaluate(
        args =>
            device.uploadBody(...args).then(
                bytes => new TextDecoder().decode(bytes),
                error => error.code,
            ),
        [userId, file],
    );

const download = (page, userId, item) =>
    page.evaluate(
        args => device.failureOf(device.downloadFile(...args)),
        [userId, item],
    );

test("a kept file survives a reload, for its own user, until it is removed", async t => {
    const page = await open(t);
    const file = await keep(page);
    await page.reload();

    assert.equal(await uploaded(page, "u1", file), "picture");
    assert.equal(await uploaded(page, "u2", file), "file_missing");
    await page.evaluate(file => device.removeFile("u1", file), file);
    assert.equal(await uploaded(page, "u1", file), "file_missing");
});

test("an attachment is fetched once for each user", async t => {
    const page = await open(t);
    await Promise.all([1, 2].map(() => download(page, "u1", attachment("a"))));
    await page.reload();
    assert.equal(await download(page, "u1", attachment("a")), null);
    assert.equal(requests.length, 1);

    await download(page, "u2", attachment("a"));
    assert.equal(requests.length, 2);
});

test("a failed download gives its status, and is tried again", async t => {
    const page = await open(t);
    const refused = await download(page, "u1", attachment("a", "expired"));
    await page.context().setOffline(true);
    const offline = await download(page, "u1", attachment("a"));
    await page.context().setOffline(false);

    assert.deepEqual([refused.code, refused.status], ["download_failed", 401]);
    assert.deepEqual([offline.code, offline.status], ["download_failed", null]);
    assert.equal(await download(page, "u1", attachment("a")), null);
});

test("only the latest 100 downloads stay, and the outbox is untouched", async t => {
    const page = await open(t);
    const file = await keep(page);
    const items = Array.from({ length: 101 }, (_, n) => attachment(n));
    await page.evaluate(async items => {
        for (const item of items) await device.downloadFile("u1", item);
    }, items);
    requests = [];

    await download(page, "u1", items[1]);
    await download(page, "u1", items[0]);
    assert.deepEqual(requests, ["/attachments/0"]);
    assert.equal(await uploaded(page, "u1", file), "picture");
});

test("a wipe removes kept files, downloads and printouts, and ends transfers", async t => {
    const page = await open(t);
    const file = await keep(page);
    await download(page, "u1", attachment("a"));
    await page.evaluate(() => device.sharePdf({ name: "x", html: "Owes 5" }));
    const begun = page.waitForResponse("**/stalled");
    const stalled = download(page, "u1", attachment("stalled"));
    await begun;

    await page.evaluate(() => device.wipeFiles("u1"));
    assert.equal((await stalled).code, "download_failed");
    assert.equal(await uploaded(page, "u1", file), "file_missing");
    assert.equal((await download(page, "u1", attachment("a", ""))).status, 401);
    assert.equal(await page.locator("iframe").count(), 0);
});

test("a wipe leaves another user's unsent files", async t => {
    const page = await open(t);
    const file = await keep(page);
    await page.evaluate(() => device.wipeFiles("u"));
    assert.equal(await uploaded(page, "u1", file), "picture");
});

test("a CSV file is downloaded byte for byte under a safe name", async t => {
    const page = await open(t);
    const text = "\uFEFFالاسم,الرصيد\r\n";
    const [saved] = await Promise.all([
        page.waitForEvent("download"),
        page.evaluate(text => device.shareCsv({ name: "../A/B", text }), text),
    ]);
    assert.equal(saved.suggestedFilename(), "A B.csv");
    assert.deepEqual(await readFile(await saved.path()), Buffer.from(text));
});

test("a document prints with its styles and under its name, and runs no script", async t => {
    const page = await open(t);
    const seen = await page.evaluate(async () => {
        const printed = [];
        const spy = ({ target: { contentWindow: frame } }) => {
            frame.print = () => {
                const text = frame.document.querySelector("p");
                printed.push(
                    document.title,
                    frame.getComputedStyle(text).color,
                );
            };
        };
        document.addEventListener("load", spy, true);
        await device.sharePdf({
            name: "Statement",
            html: "<style>p { color: red }</style><p>Owes<script>parent.ran = true</script>",
        });
        return [printed, document.title, "ran" in window];
    });
    assert.deepEqual(seen, [["Statement", "rgb(255, 0, 0)"], "Device", false]);
});

test("text goes to the share sheet, or to the clipboard where there is none", async t => {
    const page = await open(t, {
        permissions: ["clipboard-read", "clipboard-write"],
    });
    const results = await page.evaluate(async () => {
        const shareWith = sheet => {
            navigator.share = sheet;
            return device.shareText("Please pay").catch(error => error.code);
        };
        const failing = name => () =>
            Promise.reject(new DOMException("", name));
        return [
            await shareWith(async () => {}),
            await shareWith(failing("AbortError")),
            await shareWith(failing("NotAllowedError")),
            await shareWith(undefined),
            await navigator.clipboard.readText(),
        ];
    });
    assert.deepEqual(results, [
        "shared",
        "cancelled",
        "unavailable",
        "copied",
        "Please pay",
    ]);
});
