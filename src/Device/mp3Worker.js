// A browser worker: takes one channel of samples and answers with an MP3 Blob.
import { Mp3Encoder } from "@breezystack/lamejs";
import { BIT_RATE, SAMPLE_RATE } from "./audioSession";

const toInt16 = sample => Math.max(-1, Math.min(1, sample)) * 0x7fff;

self.onmessage = ({ data: samples }) => {
    const encoder = new Mp3Encoder(1, SAMPLE_RATE, BIT_RATE / 1000);
    const body = encoder.encodeBuffer(Int16Array.from(samples, toInt16));
    self.postMessage(new Blob([body, encoder.flush()], { type: "audio/mpeg" }));
};
