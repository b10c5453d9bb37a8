import { MAX_PHOTO_BYTES } from "../../core/media.js";
import { tooLarge } from "../errors.js";
import { createIntake } from "../http/intake.js";
import { object } from "../http/schemas.js";
import { readAttachment, saveAttachment } from "./attachments.js";
import { attachment, uuid } from "./schemas.js";

const INSPECT = import.meta.resolve("./inspect.js");

export const attachmentRoutes = async app => {
    const intake = createIntake(app, {
        maxBytes: MAX_PHOTO_BYTES,
        tooLarge: () => tooLarge("An attachment can be at most 10 MB."),
    });

    app.put(
        "/attachments/:attachmentId",
        {
            schema: {
                summary: "Upload a photo or a clip, as the raw body",
                description:
                    "It is cleared after a day unless a message claims it.",
                params: object({ attachmentId: uuid }),
                response: { 200: attachment },
            },
        },
        ({ raw, params, user }) =>
            intake(raw, async bytes => {
                const found = await app.jobs.read(INSPECT, "inspect", {
                    bytes,
                });
                const file = { id: params.attachmentId, ...found, bytes };
                return app.database.write(trx =>
                    saveAttachment(trx, user, file, app.clock()),
                );
            }),
    );

    app.get(
        "/attachments/:attachmentId",
        {
            compress: false,
            schema: {
                summary:
                    "An attachment's bytes, for its ticket's owner or an agent",
            },
        },
        async ({ params, user }, reply) => {
            const { db } = app.database;
            const file = await readAttachment(db, user, params.attachmentId);
            reply.type(file.type).header("content-disposition", "attachment");
            return file.bytes;
        },
    );
};
