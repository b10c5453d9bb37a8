import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { inProject } from "../../native/testing/project.js";
import { ticket } from "../../server/testing/records.js";

export const PHOTO = inProject("native/testing/media/sideways-with-gps.jpg");
export const PHONE_CLIP = inProject("native/testing/media/phone-clip.m4a");

/** Opens a ticket through the API, with the files at these paths, and gives it. */
export const seedTicket = async (
    owner,
    company,
    { files = [], ...fields } = {},
) => {
    const attachmentIds = [];
    for (const file of files) {
        const { body } = await owner.put(
            `/attachments/${randomUUID()}`,
            readFileSync(file),
        );
        attachmentIds.push(body.id);
    }
    return (
        await owner.post(
            "/tickets",
            ticket(company, { ...fields, attachmentIds }),
        )
    ).body;
};

export const answer = (client, { id }, text) =>
    client.post(`/tickets/${id}/messages`, { id: randomUUID(), text });

/** Every ticket that a client can see, with its messages. */
export const threadsOf = async client => {
    const { items } = await client.read("/tickets");
    return Promise.all(items.map(({ id }) => client.read(`/tickets/${id}`)));
};

export const textsOf = async client =>
    (await threadsOf(client)).map(({ messages }) =>
        messages.map(({ text }) => text),
    );

/** What tests do on the support screens. Keys are those under `support`. */
export const driveSupport = (page, app) => {
    const t = (key, values) => app.t(`support.${key}`, values);
    const button = (key, values) =>
        page.getByRole("button", { name: t(key, values), exact: true });
    const field = key =>
        page.getByRole("textbox", { name: t(`form.${key}`), exact: true });
    const shown = id => page.getByTestId(id).filter({ visible: true });
    return {
        t,
        button,
        field,
        text: words => page.getByText(words).filter({ visible: true }),
        messages: shown("message"),
        tickets: shown("ticket"),
        status: shown("ticket-status"),
        write: async (subject, description) => {
            await field("subject").fill(subject);
            await field("description").fill(description);
        },
        addPhotos: async files => {
            const chooser = page.waitForEvent("filechooser");
            await button("attach.library").click();
            await (await chooser).setFiles(files);
        },
        reply: async text => {
            await field("reply").fill(text);
            await button("form.send").click();
            await shown("message").filter({ hasText: text }).waitFor();
        },
        /** The size in pixels of a thumbnail's picture, once it has loaded. */
        sizeOfPhoto: number =>
            button("photo.name", { number })
                .locator("img")
                .evaluate(async image => {
                    await image.decode();
                    return [image.naturalWidth, image.naturalHeight];
                }),
    };
};
