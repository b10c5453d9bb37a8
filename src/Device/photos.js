import { writeFile } from "@dr.pogodin/react-native-fs";
import { fromByteArray, toByteArray } from "base64-js";
import { Image } from "react-native-compressor";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { v4 as uuid } from "uuid";
import { MAX_PHOTO_SIDE } from "../../core/media";
import { DeviceError } from "./DeviceError";
import {
    CACHE_ROOT,
    makeFolder,
    removePath,
    toFileUri,
    toPath,
} from "./folders";
import { withoutMetadata } from "./jpeg";
import { requirePermission } from "./permissions";
import { PHOTO_QUALITY, preparePhotos } from "./photoBatch";

const shrink = async asset => {
    const base64 = await Image.compress(asset.uri, {
        // "auto" turns the pixels upright and, unlike "manual", never enlarges.
        compressionMethod: "auto",
        maxWidth: MAX_PHOTO_SIDE,
        maxHeight: MAX_PHOTO_SIDE,
        quality: PHOTO_QUALITY,
        output: "jpg",
        // Asked for a file, it returns the original whenever that is smaller.
        returnableOutputType: "base64",
    });
    // Android breaks base64 into lines, and iOS copies the original's GPS tags.
    const jpeg = withoutMetadata(toByteArray(base64.replace(/\s/g, "")));
    const path = `${await makeFolder(`${CACHE_ROOT}/drafts`)}/${uuid()}.jpg`;
    await writeFile(path, fromByteArray(jpeg), "base64");
    return { kind: "image", type: "image/jpeg", uri: toFileUri(path) };
};

const launch = async (source, limit) => {
    if (source === "library") {
        return launchImageLibrary({
            mediaType: "photo",
            selectionLimit: limit,
        });
    }
    // The picker does not report a denied camera as such.
    await requirePermission("camera");
    return launchCamera({ mediaType: "photo", saveToPhotos: false });
};

/** Up to `limit` photos from the "camera" or the "library", ready to send. */
export const pickPhotos = async ({ source, limit }) => {
    const { errorCode, assets = [] } = await launch(source, limit);
    if (errorCode === "permission") {
        const permission = source === "camera" ? "camera" : "photos";
        throw new DeviceError("permission_denied", { permission });
    }
    if (errorCode) {
        const noCamera = errorCode === "camera_unavailable";
        throw new DeviceError(noCamera ? "unavailable" : "unreadable");
    }
    const result = await preparePhotos(assets, {
        limit,
        sizeOf: asset => asset.fileSize,
        shrink,
    });
    // The picker's own copies lie outside the folders that sign-out empties.
    await Promise.allSettled(
        assets.map(async ({ uri }) => removePath(toPath(uri))),
    );
    return result;
};
