import { MAX_PHOTO_BYTES } from "../../core/media";

export const PHOTO_QUALITY = 0.8;

/**
 * Turns picked items into drafts, one at a time to spare a cheap phone's memory.
 * One bad photo costs only itself: `refused` has a reason for each left out.
 */
export const preparePhotos = async (items, { limit, sizeOf, shrink }) => {
    const photos = [];
    const refused = [];
    for (const item of items) {
        if (photos.length >= limit) {
            refused.push("too_many");
        } else if (sizeOf(item) > MAX_PHOTO_BYTES) {
            refused.push("too_large");
        } else {
            await shrink(item).then(
                photo => photos.push(photo),
                () => refused.push("unreadable"),
            );
        }
    }
    return { photos, refused };
};
