import { imageSize } from "image-size";
import { driveApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import {
    driveSupport,
    PHONE_CLIP,
    PHOTO,
    seedTicket,
    threadsOf,
} from "../support/tickets.js";

test.use({ permissions: ["microphone"], serviceWorkers: "allow" });

// With REAL_TIME=1, check 10 waits out the two minutes and nothing in the page is altered.
const IS_REAL_TIME = Boolean(process.env.REAL_TIME);

/**
 * Runs in the page, during a recording: moves its stopwatch on, and makes the captured
 * sound longer by as much. The stop, the cut, the encoding and the upload are the app's.
 */
const skipAhead = seconds => {
    const now = performance.now.bind(performance);
    performance.now = () => now() + seconds * 1000;
    const { decodeAudioData } = OfflineAudioContext.prototype;
    OfflineAudioContext.prototype.decodeAudioData = async function (bytes) {
        const heard = await decodeAudioData.call(this, bytes);
        const { sampleRate } = heard;
        const longer = new AudioBuffer({
            length: heard.length + seconds * sampleRate,
            sampleRate,
        });
        longer.copyToChannel(heard.getChannelData(0), 0);
        return longer;
    };
};

const recordedSeconds = async page => {
    const [, minutes, seconds] = /(\d):(\d\d)/.exec(
        await page.getByRole("timer").textContent(),
    );
    return 60 * minutes + Number(seconds);
};

const recordUntil = (page, seconds) =>
    expect
        .poll(() => recordedSeconds(page), {
            intervals: [100],
            timeout: 60_000,
        })
        .toBeGreaterThanOrEqual(seconds);

test.describe("Acceptance", () => {
    test("8. Ticket with attachments", async ({ page, server, app }) => {
        test.slow();
        const support = driveSupport(page, app);
        const owner = await app.openAs(await server.addCompany());
        await page.setViewportSize({ width: 2400, height: 1200 });
        const wide = {
            name: "wide.png",
            mimeType: "image/png",
            buffer: await page.screenshot(),
        };
        await page.setViewportSize({ width: 390, height: 844 });

        await app.tab("tabs.support").click();
        await support.button("newTicket").click();
        await support.write(
            "Invoices print blank",
            "Since Sunday, in one store.",
        );
        await support.addPhotos(PHOTO);
        await support.addPhotos(wide);
        // Thirty real seconds from Chromium's fake microphone.
        await support.button("attach.microphone").click();
        await recordUntil(page, 30);
        await support.button("attach.stop").click();
        await support.button("form.submit").click();

        await expect(support.status).toContainText("Open");
        await expect(support.messages).toContainText([
            "Since Sunday, in one store.",
        ]);
        await expect(support.messages).toContainText([/0:3\d/]);
        expect(await support.sizeOfPhoto(2)).toEqual([1600, 800]);
        await support.button("clip.play", { number: 1 }).click();
        await expect(support.button("clip.pause", { number: 1 })).toBeVisible();
        await expect(support.messages).toContainText([/0:0[1-9]/]);

        const [{ status, messages }] = await threadsOf(owner);
        const [first, second, clip] = messages[0].attachments;
        expect([status, first.type, second.type, clip.type]).toEqual([
            "open",
            "image/jpeg",
            "image/jpeg",
            "audio/mpeg",
        ]);
        expect(clip.durationSec).toBeGreaterThanOrEqual(29);
        const { body: photo } = await owner.get(`/attachments/${first.id}`);
        const { width, height } = imageSize(photo);
        expect(await support.sizeOfPhoto(1)).toEqual([width, height]);
        expect(height).toBeGreaterThan(width);
        expect(photo.includes("Exif")).toBe(false);
    });

    test("9. Agent reply", async ({ page, server, app, browser }) => {
        const company = await server.addCompany();
        const owner = await server.owner(company);
        const { id } = await seedTicket(owner, company, {
            files: [PHOTO, PHOTO, PHONE_CLIP],
        });
        const customer = driveSupport(page, app);
        await app.open({ client: owner, path: `/ticket/${id}` });
        await expect(customer.status).toContainText("Open");

        const desk = await browser.newPage({
            viewport: { width: 1280, height: 800 },
        });
        const deskApp = driveApp(desk, server);
        const agent = driveSupport(desk, deskApp);
        const { user } = await deskApp.openAsAgent();
        await agent.tickets.click();
        expect((await agent.sizeOfPhoto(2))[0]).toBeGreaterThan(0);
        await agent.button("clip.play", { number: 1 }).click();
        await expect(agent.button("clip.pause", { number: 1 })).toBeVisible();
        await agent.reply("Please choose A4 paper.");

        await expect(customer.messages.nth(1)).toContainText(
            /^Support.*Please choose A4 paper\.$/,
        );
        await expect(customer.status).toContainText("Answered");
        await expect(page.getByText(user.displayName)).toHaveCount(0);

        await customer.reply("It is still blank.");
        await expect(customer.status).toContainText("Waiting");
        await expect(agent.messages.nth(2)).toContainText("It is still blank.");
        await expect(agent.status).toContainText("Waiting");
        await desk.close();
    });

    test("10. Audio limit", async ({ page, server, app }) => {
        test.slow();
        const support = driveSupport(page, app);
        const owner = await app.openAs(await server.addCompany(), {
            path: "/new-ticket",
        });
        await support.write("A long story", "Please listen.");
        await support.button("attach.microphone").click();
        await recordUntil(page, 1);
        if (!IS_REAL_TIME) await page.evaluate(skipAhead, 110);

        await expect(page.getByRole("timer")).toHaveText(/^1:5\d/, {
            timeout: 130_000,
        });
        await expect(
            support.text("The recording stopped at the limit of 2:00."),
        ).toBeVisible({ timeout: 60_000 });
        await expect(page.getByRole("timer")).toBeHidden();
        await support.button("form.submit").click();

        await expect(support.status).toContainText("Open");
        await expect(support.messages).toContainText(["2:00"]);
        const [{ messages }] = await threadsOf(owner);
        expect(messages[0].attachments).toMatchObject([
            { kind: "audio", durationSec: 120 },
        ]);
    });

    test("11. Offline: a ticket is queued, and sent when the connection returns", async ({
        page,
        context,
        server,
        app,
    }) => {
        const support = driveSupport(page, app);
        const owner = await app.openAs(await server.addCompany(), {
            path: "/support",
        });
        await expect(support.text("No tickets yet")).toBeVisible();
        await page.waitForFunction(() => navigator.serviceWorker.controller);

        await context.setOffline(true);
        await support.button("newTicket").click();
        await support.write("No connection here", "Written on the road.");
        await support.addPhotos(PHOTO);
        await support.button("attach.microphone").click();
        await recordUntil(page, 1);
        await support.button("attach.stop").click();
        await support.button("form.submit").click();
        await expect(support.messages).toContainText(["Queued"]);
        await support.reply("One more thing.");

        await page.reload();
        await expect(support.messages).toContainText([
            /Written on the road.*Queued/,
            /One more thing.*Queued/,
        ]);
        expect((await support.sizeOfPhoto(1))[0]).toBeGreaterThan(0);
        await page.getByRole("button", { name: "Back" }).click();
        await app.tab("tabs.support").click();
        await expect(support.tickets).toContainText([
            /No connection here.*Queued/,
        ]);
        await expect(page.getByRole("status")).toContainText(
            "Offline – showing data from",
        );
        expect(await threadsOf(owner)).toEqual([]);

        await context.setOffline(false);
        await expect(support.tickets).toContainText(["Waiting"]);
        await expect(support.text("Queued")).toBeHidden();
        expect(await threadsOf(owner)).toMatchObject([
            {
                messages: [
                    {
                        text: "Written on the road.",
                        attachments: [{ kind: "image" }, { kind: "audio" }],
                    },
                    { text: "One more thing." },
                ],
            },
        ]);
    });
});
