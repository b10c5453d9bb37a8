import { forgetBlob, showBlob } from "./blobs";
import { failAs } from "./DeviceError";
import { fileName } from "./fileName";
import { printDocument } from "./printing";

// Safari reads a download's address some time after the click.
const DOWNLOAD_GRACE_MS = 60_000;

export const shareText = async text => {
    try {
        if (navigator.share) {
            await navigator.share({ text });
            return "shared";
        }
        await navigator.clipboard.writeText(text);
        return "copied";
    } catch (error) {
        if (error.name === "AbortError") return "cancelled";
        return failAs("unavailable")(error);
    }
};

export const shareCsv = async ({ name, text }) => {
    const blob = new Blob([text], { type: "text/csv;charset=utf-8" });
    const link = document.createElement("a");
    link.href = showBlob(blob, blob);
    link.download = fileName(name, "csv");
    link.click();
    setTimeout(() => forgetBlob(blob), DOWNLOAD_GRACE_MS);
    return "shared";
};

export const sharePdf = async ({ name, html }) => {
    await printDocument(name, html);
    return "shared";
};
