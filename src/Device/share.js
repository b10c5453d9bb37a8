import { moveFile, writeFile } from "@dr.pogodin/react-native-fs";
import { generatePDF } from "react-native-html-to-pdf";
import Share from "react-native-share";
import { v4 as uuid } from "uuid";
import { fileName } from "./fileName";
import { CACHE_ROOT, makeFolder, removePath, toFileUri } from "./folders";

// A4 in points. Android takes its margins from the document's @page rule; iOS
// takes them from `padding`, and tints the paper unless told otherwise.
const PAPER = {
    width: 595,
    height: 842,
    padding: 36,
    bgColor: "#FFFFFF",
    shouldPrintBackgrounds: true,
};

const openSheet = async options => {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    return success ? "shared" : "cancelled";
};

// The receiving app may read the file long after the sheet has closed, so it
// stays in the cache until sign-out.
const shareFile = async (name, type, write) => {
    const folder = await makeFolder(`${CACHE_ROOT}/shared/${uuid()}`);
    const path = `${folder}/${name}`;
    await write(path);
    return openSheet({ url: toFileUri(path), type });
};

export const shareText = text => openSheet({ message: text });

export const shareCsv = ({ name, text }) =>
    shareFile(fileName(name, "csv"), "text/csv", path =>
        writeFile(path, text, "utf8"),
    );

export const sharePdf = ({ name, html }) =>
    shareFile(fileName(name, "pdf"), "application/pdf", async path => {
        const { filePath } = await generatePDF({ html, ...PAPER });
        try {
            await moveFile(filePath, path);
        } finally {
            await removePath(filePath);
        }
    });
