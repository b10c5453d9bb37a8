import { AppState } from "react-native";
import {
    AudioManager,
    AudioRecorder,
    FileDirectory,
    FileFormat,
    FilePreset,
} from "react-native-audio-api";
import { v4 as uuid } from "uuid";
import { MAX_CLIP_SECONDS } from "../../core/media";
import {
    BIT_RATE,
    followRecording,
    SAMPLE_RATE,
    stopAudio,
    wholeSeconds,
} from "./audioSession";
import { DeviceError } from "./DeviceError";
import { CACHE_FOLDER, removePath, toPath } from "./folders";
import { requirePermission } from "./permissions";

// The library has no limit of its own and cannot trim, so we stop just short,
// by more than the wait between two looks at its clock.
const STOP_AT_SECONDS = MAX_CLIP_SECONDS - 0.25;

// AAC in MP4, the one compact format it writes. Every browser plays it.
const output = () => ({
    format: FileFormat.M4A,
    channelCount: 1,
    preset: { ...FilePreset.Low, sampleRate: SAMPLE_RATE, bitRate: BIT_RATE },
    directory: FileDirectory.Cache,
    subDirectory: `${CACHE_FOLDER}/drafts`,
});

// The library returns its failures instead of throwing them.
const succeeded = result => {
    if (result.status === "success") return result;
    throw new DeviceError("unavailable", { cause: new Error(result.message) });
};

const releaseMicrophone = () =>
    AudioManager.setAudioSessionActivity(false).catch(() => {});

const openRecorder = async () => {
    const recorder = new AudioRecorder();
    try {
        AudioManager.setAudioSessionOptions({
            iosCategory: "record",
            iosMode: "default",
        });
        await AudioManager.setAudioSessionActivity(true);
        succeeded(recorder.enableFileOutput(output()));
        succeeded(await recorder.start({ fileNameOverride: uuid() }));
        return recorder;
    } catch (cause) {
        await releaseMicrophone();
        throw new DeviceError("unavailable", { cause });
    }
};

/** Starts a recording that stops by itself at the limit. See followRecording. */
export const startRecording = async ({ onProgress } = {}) => {
    await requirePermission("microphone");
    await stopAudio();
    const recorder = await openRecorder();

    const finish = async keep => {
        // `pause` takes effect at once, while `stop` waits for another thread.
        recorder.pause();
        recorder.clearOnError();
        leaving.remove();
        const { paths, duration } = succeeded(
            await recorder.stop().finally(releaseMicrophone),
        );
        const [uri] = paths;
        if (keep && duration > 0) {
            const durationSec = wholeSeconds(duration);
            return { kind: "audio", type: "audio/mp4", uri, durationSec };
        }
        if (uri) await removePath(toPath(uri));
        return null;
    };

    const recording = followRecording(
        {
            elapsed: () => recorder.getCurrentDuration(),
            stopAt: STOP_AT_SECONDS,
            finish,
        },
        onProgress,
    );
    // Timers stand still in the background, where nothing would keep the limit.
    const leaving = AppState.addEventListener("change", state => {
        if (state === "background") recording.stop();
    });
    recorder.onError(recording.stop);
    return recording;
};
