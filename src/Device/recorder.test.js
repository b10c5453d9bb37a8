import { request } from "react-native-permissions";
import { stopAudio } from "./audioSession";
import { wipeFiles } from "./files";
import { startRecording } from "./recorder";
import {
    FileFormat,
    isSessionActive,
    leaveApp,
    recorder,
} from "./testing/audioApi";
import { disk, eraseDisk } from "./testing/memoryFs";

jest.mock("@dr.pogodin/react-native-fs", () => require("./testing/memoryFs"));
jest.mock("react-native-audio-api", () => require("./testing/audioApi"));

const FAILURE = { status: "error", message: "Failed to open stream" };

const recordFor = async (seconds, options) => {
    const recording = await startRecording(options);
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    return recording;
};

beforeEach(() => {
    jest.useFakeTimers({ now: 0 });
    jest.clearAllMocks();
    eraseDisk();
});
afterEach(() => stopAudio().then(() => jest.useRealTimers()));

test("a 30 s recording is a small mono M4A that sign-out removes", async () => {
    const recording = await recordFor(30);
    recording.stop();

    expect(await recording.finished).toEqual({
        kind: "audio",
        type: "audio/mp4",
        uri: expect.stringMatching(/^file:.*\.m4a$/),
        durationSec: 30,
    });
    expect(recorder.enableFileOutput.mock.lastCall[0]).toMatchObject({
        format: FileFormat.M4A,
        channelCount: 1,
        preset: { bitRate: 32_000, sampleRate: 16_000 },
    });
    expect(isSessionActive()).toBe(false);
    await wipeFiles("u1");
    expect(disk.size).toBe(0);
});

test("left running for 121 s, it stops by itself within the limit", async () => {
    const onProgress = jest.fn();
    const recording = await recordFor(121, { onProgress });
    recording.stop();

    expect((await recording.finished).durationSec).toBe(120);
    expect(recorder.stop).toHaveBeenCalledTimes(1);
    const { duration } = await recorder.stop.mock.results[0].value;
    expect(duration).toBeGreaterThan(119.5);
    expect(duration).toBeLessThanOrEqual(120);
    expect(onProgress).toHaveBeenLastCalledWith(120);
});

test.each([
    ["the app is left", leaveApp],
    [
        "the library reports an error",
        () => recorder.onError.mock.lastCall[0]({}),
    ],
])("when %s, what was said so far is kept", async (_, interrupt) => {
    const recording = await recordFor(5);
    interrupt();
    expect((await recording.finished).durationSec).toBe(5);
});

test.each([
    ["cancel", 5],
    ["stop", 0],
])("%s after %i s gives no clip and leaves no file", async (end, seconds) => {
    const recording = await recordFor(seconds);
    recording[end]();
    expect(await recording.finished).toBeNull();
    expect(disk.size).toBe(0);
});

test("a denied microphone is not opened", async () => {
    request.mockResolvedValueOnce("denied");
    await expect(startRecording()).rejects.toMatchObject({
        code: "permission_denied",
        permission: "microphone",
    });
    expect(recorder.start).not.toHaveBeenCalled();
});

test.each(["enableFileOutput", "start"])(
    "an error from %s gives the audio session back",
    async step => {
        recorder[step].mockReturnValueOnce(FAILURE);
        await expect(startRecording()).rejects.toMatchObject({
            code: "unavailable",
        });
        expect(isSessionActive()).toBe(false);
    },
);

test("an error from stop reaches whoever waits for the clip", async () => {
    const recording = await recordFor(5);
    recorder.stop.mockResolvedValueOnce(FAILURE);
    recording.stop();
    await expect(recording.finished).rejects.toMatchObject({
        code: "unavailable",
    });
    expect(isSessionActive()).toBe(false);
});
