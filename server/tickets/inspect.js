// What an uploaded file really is, whatever it was called. It is a job, since measuring a
// clip can mean reading all of it.
import { fileTypeFromBuffer } from "file-type";
import { imageSize } from "image-size";
import { parseBuffer } from "music-metadata";
import { MAX_CLIP_SECONDS } from "../../core/media.js";
import { ApiError } from "../errors.js";

// Encoders pad a clip to whole frames.
const PADDING_SECONDS = 0.5;
// A small file can unpack into a picture that exhausts the memory of whoever opens it.
const MAX_PIXELS = 50_000_000;

const IMAGE_TYPES = ["image/jpeg", "image/png", "image/webp"];
// Only what both phones and browsers can play. An MP4 is named for its box, not its tracks.
const AUDIO_TYPES = {
    "audio/mpeg": "audio/mpeg",
    "audio/wav": "audio/wav",
    "audio/mp4": "audio/mp4",
    "audio/x-m4a": "audio/mp4",
    "video/mp4": "audio/mp4",
};

const refusal = (code, message) => new ApiError(422, code, message);

const unsupported = () =>
    refusal(
        "unsupported_attachment",
        "An attachment must be a JPEG, PNG or WebP photo, or an M4A, MP3 or WAV clip.",
    );

const inspectImage = (bytes, type) => {
    const { width, height } = imageSize(bytes);
    if (width * height > MAX_PIXELS) {
        throw refusal("too_large", "A photo can have at most 50 megapixels.");
    }
    return { kind: "image", type, durationSec: null };
};

const inspectAudio = async (bytes, type) => {
    const options = { duration: true, skipCovers: true };
    const { format } = await parseBuffer(bytes, { mimeType: type }, options);
    if (format.hasVideo || !(format.duration > 0)) throw unsupported();
    if (format.duration > MAX_CLIP_SECONDS + PADDING_SECONDS) {
        const message = `A clip can last at most ${MAX_CLIP_SECONDS} seconds.`;
        throw refusal("clip_too_long", message);
    }
    const seconds = Math.min(Math.round(format.duration), MAX_CLIP_SECONDS);
    return { kind: "audio", type, durationSec: Math.max(seconds, 1) };
};

export const inspect = async (database, { bytes }) => {
    try {
        const { mime } = (await fileTypeFromBuffer(bytes)) ?? {};
        if (IMAGE_TYPES.includes(mime)) return inspectImage(bytes, mime);
        if (AUDIO_TYPES[mime])
            return await inspectAudio(bytes, AUDIO_TYPES[mime]);
    } catch (error) {
        // Anything else is a parser giving up on a damaged file.
        if (error instanceof ApiError) throw error;
    }
    throw unsupported();
};
