import { DAY } from "../core/days.js";
import { expect, test } from "./support/fixtures.js";
import { driveSupport, PHOTO, textsOf, threadsOf } from "./support/tickets.js";

const TICKETS = "**/v1/tickets";

/** Until the returned function is called, `handle` gets each POST of a new ticket. */
const intercept = async (target, handle = route => route.abort()) => {
    let isOn = true;
    await target.route(TICKETS, route =>
        isOn && route.request().method() === "POST"
            ? handle(route)
            : route.fallback(),
    );
    return () => (isOn = false);
};

const writeTicket = async ({ page, server, app }) => {
    const support = driveSupport(page, app);
    const company = await server.addCompany();
    const owner = await app.openAs(company, { path: "/new-ticket" });
    await support.write("Printer", "First");
    await support.addPhotos(PHOTO);
    await support.button("photo.name", { number: 1 }).waitFor();
    return { support, company, owner };
};

test("a ticket whose answer was lost arrives once", async ({
    page,
    server,
    app,
}) => {
    const { support, owner } = await writeTicket({ page, server, app });
    const restore = await intercept(page, async route => {
        await route.fetch();
        await route.abort();
    });
    await support.button("form.submit").click();
    await expect.poll(() => textsOf(owner)).toEqual([["First"]]);
    await expect(support.messages).toContainText([/Queued|Sending/]);

    restore();
    await page.reload();

    await expect(support.status).toContainText("Open");
    await expect(support.messages).toHaveCount(1);
    expect(await threadsOf(owner)).toMatchObject([
        { messages: [{ attachments: [{ kind: "image" }] }] },
    ]);
});

test("two tabs send one outbox once, and in order", async ({
    page,
    context,
    server,
    app,
}) => {
    const { support, owner } = await writeTicket({ page, server, app });
    const restore = await intercept(context);
    await support.button("form.submit").click();
    await support.reply("Second");
    await support.reply("Third");
    const other = await context.newPage();
    await other.goto(page.url());
    const twin = driveSupport(other, app);
    await expect(twin.messages).toHaveCount(3);

    await context.setOffline(true);
    restore();
    await context.setOffline(false);

    for (const tab of [support, twin]) {
        await expect(tab.status).toContainText("Waiting");
        await expect(tab.text(/Queued|Sending|Not sent/)).toHaveCount(0);
        await expect(tab.messages).toContainText(["First", "Second", "Third"]);
    }
    expect(await textsOf(owner)).toEqual([["First", "Second", "Third"]]);
});

test("uploads that the server has cleared are made again", async ({
    page,
    server,
    app,
}) => {
    const { support, owner } = await writeTicket({ page, server, app });
    const restore = await intercept(page);
    const tried = page.waitForEvent(
        "requestfailed",
        request => request.method() === "POST",
    );
    await support.button("form.submit").click();
    await tried;

    server.clock.advance(2 * DAY);
    await server.runChores();
    restore();

    await expect(support.status).toContainText("Open");
    expect(await threadsOf(owner)).toMatchObject([
        { messages: [{ attachments: [{ kind: "image" }] }] },
    ]);
});

test("a ticket waits out an ended session, and goes only as its writer's", async ({
    page,
    server,
    app,
}) => {
    const { support, company, owner } = await writeTicket({
        page,
        server,
        app,
    });
    const restore = await intercept(page);
    await support.button("form.submit").click();
    await expect(support.messages).toContainText([/Queued|Sending/]);
    const agent = await server.addAgent();
    const colleague = await server.owner(company);

    await owner.post("/auth/sign-out");
    await page.getByLabel(app.t("auth.contact"), { exact: true }).waitFor();
    restore();
    await app.signIn(colleague.contact);
    await page.goto(`${server.url}/support`);
    await expect(support.text("No tickets yet")).toBeVisible();
    await page.getByRole("button", { name: app.t("settings.title") }).click();
    await page.getByRole("button", { name: app.t("settings.signOut") }).click();
    await page
        .getByRole("dialog")
        .getByRole("button", { name: app.t("settings.signOut") })
        .click();
    expect(await threadsOf(agent)).toEqual([]);

    await app.signIn(owner.contact);
    await expect
        .poll(() => threadsOf(agent))
        .toMatchObject([
            {
                ownerId: owner.user.id,
                messages: [{ attachments: [{ kind: "image" }] }],
            },
        ]);
});

test("a ticket of a lost company is kept, and goes when the company is back", async ({
    page,
    server,
    app,
}) => {
    const { support, company, owner } = await writeTicket({
        page,
        server,
        app,
    });
    const restore = await intercept(page);
    await support.button("form.submit").click();
    await expect(support.messages).toContainText([/Queued|Sending/]);

    const { customerCode } = await server.revoke(company, owner.contact);
    restore();
    await page.reload();
    await expect(support.messages).toContainText([
        "You no longer have access to Test Trading.",
    ]);
    await app.expectAccessible();

    await owner.post("/companies/link", { customerCode });
    await expect(support.status).toContainText("Open");
    expect(await textsOf(owner)).toEqual([["First"]]);
});

test("a full disk is shown, and what was written can be sent once there is room", async ({
    page,
    server,
    app,
}) => {
    const { support, owner } = await writeTicket({ page, server, app });
    const makeRoom = await page.evaluateHandle(() => {
        const { put } = IDBObjectStore.prototype;
        IDBObjectStore.prototype.put = () => {
            throw new DOMException("The disk is full.", "QuotaExceededError");
        };
        return () => void (IDBObjectStore.prototype.put = put);
    });

    await support.button("form.submit").click();
    await expect(page.getByRole("alert")).toContainText(
        "couldn't be saved on the device",
    );
    await expect(support.field("description")).toHaveValue("First");

    await makeRoom.evaluate(restore => restore());
    await support.button("form.submit").click();
    await expect(support.status).toContainText("Open");
    expect(await threadsOf(owner)).toMatchObject([
        { messages: [{ attachments: [{ kind: "image" }] }] },
    ]);
});
