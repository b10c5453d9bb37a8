// Stands in for react-native-audio-api, with the results that its types declare.
// Time is Jest's, and one recorder and one context serve every `new`.
import { AppState } from "react-native";
import { CachesDirectoryPath, disk } from "./memoryFs";

export { FileDirectory, FileFormat } from "react-native-audio-api/src/types";
export { default as FilePreset } from "react-native-audio-api/src/utils/filePresets";

const now = () => Date.now() / 1000;
let startedAt;
let path;

export const recorder = {
    enableFileOutput: jest.fn(({ subDirectory }) => {
        path = `${CachesDirectoryPath}/${subDirectory}/clip.m4a`;
        return { status: "success" };
    }),
    start: jest.fn(async () => {
        startedAt = now();
        disk.set(path, Buffer.from("aac"));
        return { status: "success" };
    }),
    getCurrentDuration: () => now() - startedAt,
    pause: jest.fn(),
    stop: jest.fn(async () => ({
        status: "success",
        paths: [`file://${path}`],
        size: 0.1,
        duration: now() - startedAt,
    })),
    onError: jest.fn(),
    clearOnError: jest.fn(),
};

export const source = { connect: jest.fn(), start: jest.fn() };

export const context = {
    get currentTime() {
        return now();
    },
    createBufferSource: () => source,
    close: jest.fn(async () => {}),
};

export function AudioRecorder() {
    return recorder;
}

export function AudioContext() {
    return context;
}

export const decodeAudioData = jest.fn(async () => ({ duration: 30 }));

export const AudioManager = {
    getDevicePreferredSampleRate: () => 48_000,
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
};

export const isSessionActive = () =>
    AudioManager.setAudioSessionActivity.mock.lastCall[0];

export const leaveApp = () =>
    AppState.addEventListener.mock.lastCall[1]("background");
