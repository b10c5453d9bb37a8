// Limits of a ticket's photos and recordings, for the app and the server.
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
/** The longer side, in pixels. */
export const MAX_PHOTO_SIDE = 1600;
export const MAX_CLIP_SECONDS = 120;
