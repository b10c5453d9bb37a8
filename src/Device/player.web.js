import { followPlayback, stopAudio } from "./audioSession";
import { failAs } from "./DeviceError";

export const playClip = async (uri, { from = 0, ...listeners } = {}) => {
    // Not awaited: Safari plays only in direct answer to a tap.
    stopAudio();
    const audio = new Audio(uri);
    audio.currentTime = from;
    await audio.play().catch(failAs("unreadable"));

    const playback = followPlayback(
        { position: () => audio.currentTime, release: () => audio.pause() },
        listeners,
    );
    // "pause" also fires at the end, and from a headset's button.
    audio.onpause = audio.onerror = playback.stop;
    return playback;
};
