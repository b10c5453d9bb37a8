import { MAX_CLIP_SECONDS } from "../../core/media";
import {
    followRecording,
    SAMPLE_RATE,
    stopAudio,
    wholeSeconds,
} from "./audioSession";
import { blobDraft } from "./blobs";
import { DeviceError, failAs } from "./DeviceError";

const openMicrophone = async () => {
    try {
        return await navigator.mediaDevices.getUserMedia({
            audio: { channelCount: 1 },
        });
    } catch (cause) {
        throw cause.name === "NotAllowedError"
            ? new DeviceError("permission_denied", { permission: "microphone" })
            : new DeviceError("unavailable", { cause });
    }
};

const encodeMp3 = samples => {
    const worker = new Worker(new URL("./mp3Worker.js", import.meta.url), {
        type: "module",
    });
    return new Promise((resolve, reject) => {
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = reject;
        worker.postMessage(samples, [samples.buffer]);
    }).finally(() => worker.terminate());
};

// Each browser records its own format, and the phones' audio library cannot
// open Chromium's WebM. MP3 plays everywhere, and re-encoding lets us cut the
// clip at the limit even when a hidden tab's timer came late.
const toDraft = async recorded => {
    const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
    const audio = await context.decodeAudioData(await recorded.arrayBuffer());
    const samples = audio
        .getChannelData(0)
        .slice(0, MAX_CLIP_SECONDS * SAMPLE_RATE);
    return {
        ...blobDraft("audio", await encodeMp3(samples)),
        durationSec: wholeSeconds(audio.duration),
    };
};

export const startRecording = async ({ onProgress } = {}) => {
    const stream = await openMicrophone();
    await stopAudio();
    const recorder = new MediaRecorder(stream);
    const recorded = new Promise(resolve => {
        recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    const startedAt = performance.now();

    const finish = async keep => {
        if (recorder.state !== "inactive") recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        const blob = await recorded;
        if (!keep || blob.size === 0) return null;
        return toDraft(blob).catch(failAs("unreadable"));
    };

    const recording = followRecording(
        {
            elapsed: () => (performance.now() - startedAt) / 1000,
            stopAt: MAX_CLIP_SECONDS,
            finish,
        },
        onProgress,
    );
    // The browser stops by itself when the microphone is unplugged.
    recorder.onstop = recording.stop;
    return recording;
};
