import { MAX_CLIP_SECONDS } from "../../core/media";

// Speech in one channel: two minutes take about 480 KB. At these two rates every
// MP3 frame is the same size, so the server measures a clip exactly, and the
// MP3 encoder does not resample, which gives silence.
export const SAMPLE_RATE = 16_000;
export const BIT_RATE = 32_000;

const TICK_MS = 100;

let stopCurrent = () => {};

/**
 * Ends whatever is playing or recording, as only one may at a time. Resolves
 * once the speaker and microphone are free.
 */
export const stopAudio = async () => {
    await stopCurrent();
};

/** The whole seconds that a clip of this length shows. */
export const wholeSeconds = seconds =>
    Math.min(MAX_CLIP_SECONDS, Math.max(1, Math.round(seconds)));

// Calls `tick` until the returned function is called, which runs `end` once.
const supervise = (tick, end) => {
    stopCurrent();
    const timer = setInterval(tick, TICK_MS);
    let ending;
    stopCurrent = (...args) => {
        clearInterval(timer);
        ending ??= { result: end(...args) };
        return ending.result;
    };
    return stopCurrent;
};

/** Follows a clip that has begun to play. */
export const followPlayback = ({ position, release }, listeners) => {
    const stop = supervise(
        () => listeners.onProgress?.(position()),
        async () => {
            const released = release();
            listeners.onEnd?.();
            await released;
        },
    );
    return { stop: () => stop() };
};

/**
 * Follows a recording that has begun, and ends it once `elapsed()` reaches
 * `stopAt`. `finish(keep)` frees the microphone and gives the draft, or null.
 */
export const followRecording = ({ elapsed, stopAt, finish }, onProgress) => {
    let settle;
    const finished = new Promise(resolve => (settle = resolve));
    const end = supervise(
        () => {
            const seconds = elapsed();
            const full = seconds >= stopAt;
            if (full) end();
            onProgress?.(full ? MAX_CLIP_SECONDS : seconds);
        },
        (keep = true) => {
            const draft = finish(keep);
            settle(draft);
            // A failure is for those who wait on `finished`.
            return draft.catch(() => {});
        },
    );
    return {
        stop: () => void end(true),
        cancel: () => void end(false),
        finished,
    };
};
