import { readFileSync } from "node:fs";
import { MAX_PHOTO_BYTES } from "../core/media.js";
import { expect, test } from "./support/fixtures.js";
import {
    answer,
    driveSupport,
    PHONE_CLIP,
    PHOTO,
    seedTicket,
    textsOf,
    threadsOf,
} from "./support/tickets.js";

const file = (name, buffer = readFileSync(PHOTO)) => ({
    name,
    mimeType: "image/jpeg",
    buffer,
});

const withTicket = async (server, fields) => {
    const company = await server.addCompany();
    const owner = await server.owner(company);
    return { company, owner, ticket: await seedTicket(owner, company, fields) };
};

test("photos past a limit are left out with the reason, and the rest stay", async ({
    page,
    server,
    app,
}) => {
    const support = driveSupport(page, app);
    const owner = await app.openAs(await server.addCompany(), {
        path: "/new-ticket",
    });
    await support.write("Printer", "See the photos.");

    await support.addPhotos([
        file(
            "huge.jpg",
            Buffer.concat([readFileSync(PHOTO)], MAX_PHOTO_BYTES + 1),
        ),
        file("notes.jpg", Buffer.from("not a photo")),
        ...[..."123456"].map(name => file(`${name}.jpg`)),
    ]);

    await expect(page.getByRole("status")).toContainText([
        "over 10 MB",
        "couldn't be read",
        "at most 5 photos",
    ]);
    await support.button("photo.remove", { number: 5 }).click();
    await support.button("form.submit").click();
    await expect(support.status).toContainText("Open");
    expect((await threadsOf(owner))[0].messages[0].attachments).toHaveLength(4);
});

test("with the microphone denied, the ticket goes as text", async ({
    page,
    context,
    server,
    app,
}) => {
    const support = driveSupport(page, app);
    await context.grantPermissions([]);
    const owner = await app.openAs(await server.addCompany(), {
        path: "/new-ticket",
    });
    await support.write("Printer", "<b>Only</b> words.");

    await support.button("attach.microphone").click();
    await expect(page.getByRole("status")).toContainText(
        /microphone is off.*browser's site settings/,
    );
    await support.button("form.submit").click();

    await expect(support.status).toContainText("Open");
    await expect(support.messages).toContainText(["<b>Only</b> words."]);
    expect(await textsOf(owner)).toEqual([["<b>Only</b> words."]]);
});

test("typed text outlasts a reload, and the browser's Back asks before it is lost", async ({
    page,
    server,
    app,
}) => {
    const support = driveSupport(page, app);
    await app.openAs(await server.addCompany(), { path: "/support" });
    await support.button("newTicket").click();
    await support.write("Printer", "Half a thought");

    await page.evaluate(() => history.back());
    await support.button("leave.stay").click();
    await expect(page).toHaveURL(/new-ticket/);
    await page.reload();
    await expect(support.field("description")).toHaveValue("Half a thought");

    await page.getByRole("button", { name: "Back" }).click();
    await support.button("discard").click();
    await app.tab("tabs.support").click();
    await support.button("newTicket").click();
    await expect(support.field("subject")).toHaveValue("");
});

test("a customer closes a ticket, and reopens it with a photo alone", async ({
    page,
    server,
    app,
}) => {
    const support = driveSupport(page, app);
    const { owner, ticket } = await withTicket(server);
    await app.open({ client: owner, path: `/ticket/${ticket.id}` });

    await support.button("close.action").click();
    await page
        .getByRole("dialog")
        .getByRole("button", { name: "Close ticket" })
        .click();
    await expect(support.status).toContainText("Closed");

    await support.addPhotos(PHOTO);
    await support.button("form.send").click();
    await expect(support.status).toContainText("Waiting");
    await expect(support.messages).toHaveCount(2);
});

test("a long thread opens at its end and follows new replies, but not while it is read", async ({
    page,
    server,
    app,
}) => {
    const support = driveSupport(page, app);
    const { owner, ticket } = await withTicket(server);
    const agent = await server.addAgent();
    for (let step = 1; step <= 30; step++)
        await answer(agent, ticket, `Step ${step}`);
    await app.open({ client: owner, path: `/ticket/${ticket.id}` });
    await expect(support.text("Step 30")).toBeInViewport();

    await answer(agent, ticket, "Step 31");
    await expect(support.text("Step 31")).toBeInViewport();

    await support.messages.first().scrollIntoViewIfNeeded();
    await answer(agent, ticket, "Step 32");
    await expect(support.messages).toHaveCount(33);
    await expect(support.messages.first()).toBeInViewport();

    await support.reply("Done");
    await expect(support.text("Done")).toBeInViewport();
});

test("another customer's ticket does not open", async ({
    page,
    server,
    app,
}) => {
    const support = driveSupport(page, app);
    const { company, ticket } = await withTicket(server);
    await app.openAs(company, { path: `/ticket/${ticket.id}` });

    await expect(support.text("This ticket isn't available")).toBeVisible();
    await expect(support.field("reply")).toBeHidden();
});

test("an agent filters the queue, replies from the keyboard and sets a status", async ({
    page,
    server,
    app,
}) => {
    const support = driveSupport(page, app);
    const { owner } = await withTicket(server, { subject: "Licence" });
    const other = await withTicket(server, { subject: "Backup" });
    await other.owner.patch(`/tickets/${other.ticket.id}`, {
        status: "closed",
    });
    await page.setViewportSize({ width: 1280, height: 800 });
    await app.openAsAgent();
    await expect(support.tickets).toHaveCount(2);

    await page.getByRole("radio", { name: "Open" }).click();
    await expect(page).toHaveURL(/status=open/);
    await expect(support.tickets).toHaveCount(1);
    await expect(support.tickets).toContainText(owner.user.displayName);
    await support.tickets.click();
    await support.field("reply").fill("It is in the post.");
    await page.keyboard.press("Control+Enter");
    await expect(support.status).toContainText("Answered");
    await expect(support.field("reply")).toHaveValue("");
    await support.button("setStatus").click();
    await page
        .getByRole("dialog")
        .getByRole("radio", { name: "Closed" })
        .click();
    await expect(support.status).toContainText("Closed");

    await page.goBack();
    await expect(support.text("No tickets with this status")).toBeVisible();
    await page.getByRole("radio", { name: "Closed" }).click();
    await expect(support.tickets).toHaveCount(2);
});

// A browser's 200% text is a zoom, which leaves a 440-wide phone 220 to lay out in.
const WINDOWS = ["en", "ar"].flatMap(language => [
    { language, width: 320, height: 568 },
    { language, width: 220, height: 460 },
]);

for (const { language, ...viewport } of WINDOWS) {
    test.describe(`in ${language}, ${viewport.width} wide`, () => {
        test.use({ viewport, permissions: ["microphone"] });
        const LONG = {
            subject: "W".repeat(120),
            description: "x".repeat(300),
            files: [PHOTO, PHONE_CLIP],
        };

        const inspect = async (app, ready) => {
            await ready.first().waitFor();
            await app.expectAccessible();
            await app.expectNoOverflow();
        };

        test("a customer's screens are accessible and whole", async ({
            page,
            server,
            app,
        }) => {
            const support = driveSupport(page, app);
            const { owner } = await withTicket(server, LONG);
            await app.open({ client: owner, path: "/support", language });
            await inspect(app, support.tickets);

            await support.tickets.click();
            await inspect(app, support.messages.locator("img"));
            await support.button("photo.name", { number: 1 }).click();
            await inspect(app, page.getByRole("dialog"));

            await page.goto(`${server.url}/new-ticket`);
            await support.button("form.submit").click();
            await support.addPhotos(PHOTO);
            await support.button("attach.microphone").click();
            await inspect(app, page.getByRole("timer"));
        });

        test("an agent's screens are accessible and whole", async ({
            page,
            server,
            app,
        }) => {
            const support = driveSupport(page, app);
            await withTicket(server, LONG);
            await app.openAsAgent({ language });
            await inspect(app, support.tickets);

            await support.tickets.click();
            await support.button("form.send").click();
            await inspect(app, page.getByRole("alert"));
        });
    });
}
