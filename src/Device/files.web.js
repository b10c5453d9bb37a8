import * as idb from "idb-keyval";
import { DeviceError, failAs } from "./DeviceError";
import { describeDraft, once } from "./fileRecords";
import { forgetAllBlobs, forgetBlob, showBlob } from "./blobs";
import { removePrintedDocument } from "./printing";

// An agent opens attachments all day, and the outbox needs the space more.
const MAX_DOWNLOADS = 100;
const DOWNLOAD_ORDER = "downloads";
const KEPT = "kept/";

// Bytes are stored, as Safari's private windows cannot store a Blob.
const store = idb.createStore("sales-portal-files", "files");

let session = new AbortController();

const keptKey = (userId, { id }) => `${KEPT}${userId}/${id}`;

export const keepFile = async (userId, draft) => {
    const file = describeDraft(draft);
    await idb.set(keptKey(userId, file), await draft.blob.arrayBuffer(), store);
    return file;
};

export const uploadBody = async (userId, file) => {
    const bytes = await idb.get(keptKey(userId, file), store);
    if (!bytes) throw new DeviceError("file_missing");
    return bytes;
};

export const fileUri = async (userId, file) =>
    showBlob(
        keptKey(userId, file),
        new Blob([await uploadBody(userId, file)], { type: file.type }),
    );

export const removeFile = async (userId, file) => {
    forgetBlob(keptKey(userId, file));
    await idb.del(keptKey(userId, file), store);
};

export const discardDraft = async draft => forgetBlob(draft.blob);

const transfer = async ({ url, token }, signal) => {
    const offline = failAs("download_failed", { status: null });
    const response = await fetch(url, {
        headers: { Authorization: `Bearer ${token}` },
        cache: "no-store",
        signal,
    }).catch(offline);
    if (!response.ok) {
        throw new DeviceError("download_failed", { status: response.status });
    }
    return response.arrayBuffer().catch(offline);
};

const cache = async (key, bytes) => {
    let dropped;
    const append = (keys = []) => {
        const order = [...keys.filter(other => other !== key), key];
        dropped = order.slice(0, -MAX_DOWNLOADS);
        return order.slice(-MAX_DOWNLOADS);
    };
    // Both are queued at once, so that a wipe cannot fall between them.
    await Promise.all([
        idb.set(key, bytes, store),
        idb.update(DOWNLOAD_ORDER, append, store),
    ]);
    await idb.delMany(dropped, store);
};

export const downloadFile = (userId, attachment) => {
    const key = `download/${userId}/${attachment.id}`;
    const { signal } = session;
    return once(key, async () => {
        let bytes = await idb.get(key, store);
        if (!bytes) {
            bytes = await transfer(attachment, signal);
            // With a full disk the attachment still shows; it is only not kept.
            await cache(key, bytes).catch(() => {});
        }
        return showBlob(key, new Blob([bytes], { type: attachment.type }));
    });
};

export const wipeFiles = async userId => {
    session.abort();
    session = new AbortController();
    forgetAllBlobs();
    removePrintedDocument();
    const doomed = (await idb.keys(store)).filter(
        key => !key.startsWith(KEPT) || key.startsWith(`${KEPT}${userId}/`),
    );
    await idb.delMany(doomed, store);
};
