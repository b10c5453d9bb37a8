import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

const onPath = () =>
    (process.env.PATH ?? "")
        .split(path.delimiter)
        .flatMap(folder => NAMES.map(name => path.join(folder, name)))
        .find(existsSync);

/** The browser in CHROMIUM_PATH, else one on PATH, else Playwright's own. */
export const launchOptions = {
    executablePath: process.env.CHROMIUM_PATH ?? onPath(),
    args: [
        "--disable-gpu",
        "--disable-quic",
        "--use-fake-device-for-media-stream",
    ],
};
