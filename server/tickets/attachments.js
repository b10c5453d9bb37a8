import { DAY, toTimestamp } from "../../core/days.js";
import { MAX_ATTACHMENTS } from "../../core/tickets.js";
import { ApiError, invalidInput, notFound } from "../errors.js";

const UNCLAIMED_LIFE = DAY;
const MAX_UNCLAIMED = 50;

export const idTaken = () =>
    new ApiError(409, "id_taken", "This id is in use. Make a new one.");

export const describeAttachment = ({ id, kind, type, durationSec }) => ({
    id,
    kind,
    type,
    path: `/v1/attachments/${id}`,
    durationSec: durationSec && Number(durationSec),
});

const visibleAttachment = (db, user, id) =>
    db
        .selectFrom("attachments")
        .leftJoin("tickets", "tickets.id", "attachments.ticketId")
        .where("attachments.id", "=", id)
        .where(eb =>
            eb.or([
                eb("uploaderId", "=", user.id),
                user.role === "agent"
                    ? eb("ticketId", "is not", null)
                    : eb("ownerId", "=", user.id),
            ]),
        );

export const readAttachment = async (db, user, id) => {
    const file = await visibleAttachment(db, user, id)
        .select(["type", "bytes"])
        .executeTakeFirst();
    if (!file) throw notFound("attachment");
    return file;
};

/** Sending the same id again changes nothing. */
export const saveAttachment = async (trx, user, file, now) => {
    const added = await trx
        .insertInto("attachments")
        .values({ ...file, uploaderId: user.id, createdAt: toTimestamp(now) })
        .onConflict(it => it.doNothing())
        .returning("id")
        .executeTakeFirst();
    const { count } = await trx
        .selectFrom("attachments")
        .select(eb => eb.fn.countAll().as("count"))
        .where("uploaderId", "=", user.id)
        .executeTakeFirst();
    if (added && count > MAX_UNCLAIMED) {
        const message = `At most ${MAX_UNCLAIMED} uploads can wait for their message.`;
        throw new ApiError(429, "too_many_requests", message, null, 3600);
    }
    const saved = await visibleAttachment(trx, user, file.id)
        .select(["attachments.id", "kind", "type", "durationSec"])
        .executeTakeFirst();
    if (!saved) throw idTaken();
    return describeAttachment(saved);
};

export const claimAttachments = async (trx, user, message, ids) => {
    const room = { ...MAX_ATTACHMENTS };
    for (const [position, id] of ids.entries()) {
        const claimed = await trx
            .updateTable("attachments")
            .set({ ...message, position, uploaderId: null })
            .where("id", "=", id)
            .where("uploaderId", "=", user.id)
            .returning("kind")
            .executeTakeFirst();
        if (!claimed) {
            const reason = `Attachment ${id} was not uploaded, or is already in a message.`;
            throw new ApiError(422, "attachment_missing", reason, { id });
        }
        room[claimed.kind] -= 1;
        if (room[claimed.kind] < 0) {
            const { image, audio } = MAX_ATTACHMENTS;
            const reason = `can name at most ${image} photos and ${audio} clips`;
            throw invalidInput("attachmentIds", reason);
        }
    }
};

export const clearUnclaimed = ({ database, now }) =>
    database.write(trx =>
        trx
            .deleteFrom("attachments")
            .where("ticketId", "is", null)
            .where("createdAt", "<", toTimestamp(now - UNCLAIMED_LIFE))
            .execute(),
    );
