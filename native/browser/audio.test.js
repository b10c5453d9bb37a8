/* global device, AudioBuffer, OfflineAudioContext */
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { fileTypeFromBuffer } from "file-type";
import { parseBuffer } from "music-metadata";
import { bytesOf, useDevicePage } from "../testing/devicePage.js";
import { inProject } from "../testing/project.js";

const open = useDevicePage();
const ALLOWED = { permissions: ["microphone"] };

// Two seconds, encoded by FFmpeg with the phone recorder's settings.
const PHONE_CLIP = readFileSync(
    inProject("native/testing/media/phone-clip.m4a"),
);

const measure = async bytes =>
    (await parseBuffer(bytes, undefined, { duration: true })).format;

const recordFor = (page, seconds) =>
    page.evaluateHandle(async seconds => {
        let reached;
        const enough = new Promise(resolve => (reached = resolve));
        const recording = await device.startRecording({
            onProgress: elapsed => elapsed >= seconds && reached(),
        });
        await enough;
        return recording;
    }, seconds);

const stop = recording =>
    recording.evaluateHandle(({ stop, finished }) => (stop(), finished));

const phoneClip = page =>
    page.evaluateHandle(
        bytes =>
            device.blobDraft(
                "audio",
                new Blob([new Uint8Array(bytes)], { type: "audio/mp4" }),
            ),
        [...PHONE_CLIP],
    );

/** The positions reported until the clip ends by itself. */
const playThrough = (draft, from) =>
    draft.evaluate(
        ({ uri }, from) =>
            new Promise((resolve, reject) => {
                const seen = [];
                device
                    .playClip(uri, {
                        from,
                        onProgress: seconds => seen.push(seconds),
                        onEnd: () => resolve(seen),
                    })
                    .catch(reject);
            }),
        from,
    );

test("a recording is an MP3 with sound in it, which the server's libraries read", async t => {
    const draft = await stop(await recordFor(await open(t, ALLOWED), 2));
    const bytes = await bytesOf(draft);
    const format = await measure(bytes);
    const { durationSec, peak } = await draft.evaluate(async draft => {
        const audio = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(
            await draft.blob.arrayBuffer(),
        );
        const peak = audio.getChannelData(0).reduce((a, b) => Math.max(a, b));
        return { durationSec: draft.durationSec, peak };
    });

    assert.equal((await fileTypeFromBuffer(bytes)).mime, "audio/mpeg");
    assert.deepEqual([format.numberOfChannels, format.bitrate], [1, 32_000]);
    assert.ok(Math.abs(format.duration - durationSec) < 1);
    assert.ok(peak > 0.01);
    assert.ok((await playThrough(draft, 0)).length > 0);
});

test("at 120 s it stops by itself and cuts off what a late timer let in", async t => {
    const page = await open(t, ALLOWED);
    const recording = await recordFor(page, 1);
    // As after a long sleep: the clock has run on, and so has the recording.
    await page.evaluate(() => {
        const now = performance.now.bind(performance);
        performance.now = () => now() + 125_000;
        OfflineAudioContext.prototype.decodeAudioData = async function () {
            const { sampleRate } = this;
            return new AudioBuffer({ length: 125 * sampleRate, sampleRate });
        };
    });
    const draft = await recording.evaluateHandle(({ finished }) => finished);
    const bytes = await bytesOf(draft);
    const { duration } = await measure(bytes);

    assert.equal(await draft.evaluate(({ durationSec }) => durationSec), 120);
    assert.ok(duration >= 120 && duration < 120.2, `${duration} s`);
    assert.ok(bytes.length < 500_000);
});

test("cancelling gives no clip and frees the microphone", async t => {
    const page = await open(t, ALLOWED);
    const result = await page.evaluate(async () => {
        const { mediaDevices } = navigator;
        const stream = await mediaDevices.getUserMedia({ audio: true });
        mediaDevices.getUserMedia = async () => stream;
        const recording = await device.startRecording();
        recording.cancel();
        return [await recording.finished, stream.active];
    });
    assert.deepEqual(result, [null, false]);
});

test("a denied microphone is reported as such", async t => {
    const page = await open(t, { permissions: [] });
    assert.deepEqual(
        await page.evaluate(() => device.failureOf(device.startRecording())),
        {
            name: "DeviceError",
            code: "permission_denied",
            permission: "microphone",
        },
    );
});

test("a clip in the phones' format is measured, and plays from a position", async t => {
    assert.equal(Math.round((await measure(PHONE_CLIP)).duration), 2);
    const seen = await playThrough(await phoneClip(await open(t)), 1);
    assert.ok(seen.length > 0 && seen.every(seconds => seconds >= 1));
});

test("starting a clip ends the one before it, once", async t => {
    const draft = await phoneClip(await open(t));
    const ended = await draft.evaluate(async ({ uri }) => {
        const ended = [];
        const play = name =>
            device.playClip(uri, { onEnd: () => ended.push(name) });
        const first = await play("first");
        const second = await play("second");
        const afterSecondStarted = [...ended];
        first.stop();
        second.stop();
        return [afterSecondStarted, ended];
    });
    assert.deepEqual(ended, [["first"], ["first", "second"]]);
});

test("a damaged clip is unreadable", async t => {
    const page = await open(t);
    const { code } = await page.evaluate(() => {
        const { uri } = device.blobDraft("audio", new Blob(["noise"]));
        return device.failureOf(device.playClip(uri));
    });
    assert.equal(code, "unreadable");
});
