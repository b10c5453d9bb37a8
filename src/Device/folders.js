import {
    CachesDirectoryPath,
    DocumentDirectoryPath,
    exists,
    mkdir,
    unlink,
} from "@dr.pogodin/react-native-fs";

// Every file that the phone app writes lies under one of these two, so that
// sign-out can remove them all. The system may empty the cache at any time.
export const KEPT_ROOT = `${DocumentDirectoryPath}/outbox`;
export const CACHE_FOLDER = "user-files";
export const CACHE_ROOT = `${CachesDirectoryPath}/${CACHE_FOLDER}`;

export const toFileUri = path => `file://${encodeURI(path)}`;

export const toPath = uri => decodeURI(uri.replace(/^file:\/\//, ""));

export const makeFolder = async path => {
    await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
    return path;
};

/** Removes a file or a whole folder; `unlink` alone rejects when it is gone. */
export const removePath = async path => {
    if (await exists(path)) await unlink(path);
};
