import { stopAudio } from "./audioSession";
import { playClip } from "./player";
import {
    AudioManager,
    context,
    decodeAudioData,
    isSessionActive,
    leaveApp,
    source,
} from "./testing/audioApi";

jest.mock("react-native-audio-api", () => require("./testing/audioApi"));

const CLIP = "file:///app/Caches/clip.mp3";

beforeEach(() => {
    jest.useFakeTimers({ now: 0 });
    jest.clearAllMocks();
});
afterEach(() => stopAudio().then(() => jest.useRealTimers()));

test("a clip plays on the loudspeaker from a position, and reports where it is", async () => {
    const onProgress = jest.fn();
    await playClip(CLIP, { from: 10, onProgress });
    await jest.advanceTimersByTimeAsync(2000);

    // A buffer at another rate than the context's would play at the wrong speed.
    expect(decodeAudioData).toHaveBeenCalledWith(CLIP, 48_000);
    expect(AudioManager.setAudioSessionOptions.mock.lastCall[0]).toMatchObject({
        iosCategory: "playback",
    });
    expect(source.start).toHaveBeenCalledWith(0, 10);
    expect(onProgress).toHaveBeenLastCalledWith(12);
});

test.each([
    ["by itself", () => source.onEnded({})],
    ["by stop", playback => playback.stop()],
    ["by leaving the app", leaveApp],
])("ending %s is told once and frees the speaker", async (_, end) => {
    const listeners = { onEnd: jest.fn(), onProgress: jest.fn() };
    const playback = await playClip(CLIP, listeners);
    end(playback);
    expect(listeners.onEnd).toHaveBeenCalledTimes(1);

    playback.stop();
    await jest.advanceTimersByTimeAsync(1000);
    expect(listeners.onEnd).toHaveBeenCalledTimes(1);
    expect(listeners.onProgress).not.toHaveBeenCalled();
    expect(context.close).toHaveBeenCalledTimes(1);
    expect(isSessionActive()).toBe(false);
});

test("a second clip ends the first and keeps the session", async () => {
    const onEnd = jest.fn();
    await playClip(CLIP, { onEnd });
    await playClip(CLIP);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onEnd).toHaveBeenCalledTimes(1);
    expect(isSessionActive()).toBe(true);
});

test.each([
    ["unreadable", decodeAudioData],
    ["unavailable", AudioManager.setAudioSessionActivity],
])("a failure is reported as %s", async (code, step) => {
    step.mockRejectedValueOnce(new Error("native"));
    await expect(playClip(CLIP)).rejects.toMatchObject({ code });
    expect(source.start).not.toHaveBeenCalled();
});
