import { AppState } from "react-native";
import {
    AudioContext,
    AudioManager,
    decodeAudioData,
} from "react-native-audio-api";
import { followPlayback, stopAudio } from "./audioSession";
import { failAs } from "./DeviceError";

/** Plays a local clip from `from` seconds. `onEnd` fires once, however it ends. */
export const playClip = async (uri, { from = 0, ...listeners } = {}) => {
    const sampleRate = AudioManager.getDevicePreferredSampleRate();
    const buffer = await decodeAudioData(uri, sampleRate).catch(
        failAs("unreadable"),
    );
    await stopAudio();
    // "playback" uses the loudspeaker, even with the ring switch on silent.
    AudioManager.setAudioSessionOptions({
        iosCategory: "playback",
        iosMode: "spokenAudio",
    });
    await AudioManager.setAudioSessionActivity(true).catch(
        failAs("unavailable"),
    );

    const context = new AudioContext({ sampleRate });
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(context.destination);
    const startedAt = context.currentTime;

    const release = async () => {
        source.onEnded = null;
        leaving.remove();
        // Giving the session back lets the user's music resume.
        await context
            .close()
            .then(() => AudioManager.setAudioSessionActivity(false))
            .catch(() => {});
    };
    const playback = followPlayback(
        {
            position: () =>
                Math.min(
                    buffer.duration,
                    from + context.currentTime - startedAt,
                ),
            release,
        },
        listeners,
    );
    const leaving = AppState.addEventListener("change", state => {
        if (state === "background") playback.stop();
    });
    source.onEnded = playback.stop;
    source.start(startedAt, from);
    return playback;
};
