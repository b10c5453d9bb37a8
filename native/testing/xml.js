import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";
import { read } from "./project.js";

/** Parses a project file, and gives a function from a tag to its elements. */
export const readXml = path => {
    const document = new DOMParser({
        onError: onWarningStopParsing,
    }).parseFromString(read(path), "text/xml");
    return tag => [...document.getElementsByTagName(tag)];
};
