import Bugsnag from "@bugsnag/react-native";
import app from "../../app.json";

const CLASS_NAME = /^[A-Za-z]*(Error|Exception)$/;
// Filled in by the native library: battery, memory, version and the like.
const HARMLESS_SECTIONS = ["app", "device"];

// The stack is parsed from text that starts with the message, so the message's
// later lines can pass for frames.
const realFrames = ({ errorMessage, stacktrace }) => {
    const laterLines = errorMessage.split("\n").slice(1).join("\n");
    return stacktrace.filter(
        ({ file, lineNumber }) =>
            lineNumber !== undefined &&
            !laterLines.includes(`${file}:${lineNumber}`),
    );
};

// Any message can quote an amount, a name or an address, so a report keeps only
// the error's class and stack, the device and the user's id.
const keepOnlyTechnical = event => {
    for (const error of event.errors) {
        error.stacktrace = realFrames(error);
        error.errorMessage = "";
        if (!CLASS_NAME.test(error.errorClass)) error.errorClass = "Error";
    }
    for (const section of Object.keys(event.toJSON().metaData)) {
        if (!HARMLESS_SECTIONS.includes(section)) event.clearMetadata(section);
    }
    event.breadcrumbs = [];
    event.context = undefined;
    event.request = {};
    event.response = {};
};

/** The native side reads the same key, and must have started for this to work. */
export const start = () => {
    if (app.bugsnagApiKey) Bugsnag.start({ onError: keepOnlyTechnical });
};

export const setUser = id => {
    if (Bugsnag.isStarted()) Bugsnag.setUser(id ?? undefined);
};

export const report = error => {
    if (Bugsnag.isStarted()) Bugsnag.notify(error);
};
