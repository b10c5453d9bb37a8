import * as fs from "@dr.pogodin/react-native-fs";
import { toByteArray } from "base64-js";
import { v4 as uuid } from "uuid";
import { DeviceError, failAs } from "./DeviceError";
import { describeDraft, once } from "./fileRecords";
import {
    CACHE_ROOT,
    KEPT_ROOT,
    makeFolder,
    removePath,
    toFileUri,
    toPath,
} from "./folders";

// The audio library picks its decoder by the extension.
const EXTENSIONS = {
    "image/jpeg": "jpg",
    "image/png": "png",
    "image/webp": "webp",
    "audio/mp4": "m4a",
    "audio/x-m4a": "m4a",
    "audio/mpeg": "mp3",
    "audio/ogg": "ogg",
    "audio/wav": "wav",
};
const SILENCE_TIMEOUT_MS = 15_000;

const nameOf = ({ id, type }) => `${id}.${EXTENSIONS[type] ?? "bin"}`;

// Worked out on each use: iOS moves the app's folders when it is updated.
const keptPath = (userId, file) => `${KEPT_ROOT}/${userId}/${nameOf(file)}`;

const existing = async path => {
    if (!(await fs.exists(path))) throw new DeviceError("file_missing");
    return path;
};

/** Copies a draft to where it survives restarts, and describes it in plain JSON. */
export const keepFile = async (userId, draft) => {
    const file = describeDraft(draft);
    const source = await existing(toPath(draft.uri));
    await makeFolder(`${KEPT_ROOT}/${userId}`);
    await fs.copyFile(source, keptPath(userId, file));
    return file;
};

export const fileUri = async (userId, file) =>
    toFileUri(await existing(keptPath(userId, file)));

/** The file's bytes, as axios takes them for `data`. */
export const uploadBody = async (userId, file) => {
    const path = await existing(keptPath(userId, file));
    return toByteArray(await fs.readFile(path, "base64")).buffer;
};

export const removeFile = (userId, file) => removePath(keptPath(userId, file));

export const discardDraft = draft => removePath(toPath(draft.uri));

// A broken transfer must never pass for the file, so it gets its name last.
const transfer = async ({ url, token }, path) => {
    const partial = `${path}.${uuid()}.part`;
    try {
        const { statusCode } = await fs
            .downloadFile({
                fromUrl: url,
                toFile: partial,
                headers: { Authorization: `Bearer ${token}` },
                cacheable: false,
                connectionTimeout: SILENCE_TIMEOUT_MS,
                readTimeout: SILENCE_TIMEOUT_MS,
            })
            .promise.catch(failAs("download_failed", { status: null }));
        if (statusCode !== 200) {
            throw new DeviceError("download_failed", { status: statusCode });
        }
        await fs.moveFile(partial, path);
    } finally {
        await removePath(partial);
    }
};

/** The local address of an attachment, which is fetched only the first time. */
export const downloadFile = (userId, attachment) => {
    const folder = `${CACHE_ROOT}/downloads/${userId}`;
    const path = `${folder}/${nameOf(attachment)}`;
    return once(path, async () => {
        if (!(await fs.exists(path))) {
            await makeFolder(folder);
            await transfer(attachment, path);
        }
        return toFileUri(path);
    });
};

/**
 * Removes this user's kept files and everyone's cached ones. Another user's
 * unsent tickets wait for them, as their session may only have expired.
 */
export const wipeFiles = async userId => {
    await Promise.all([`${KEPT_ROOT}/${userId}`, CACHE_ROOT].map(removePath));
};
