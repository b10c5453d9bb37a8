import * as blobs from "../../src/Device/blobs";
import * as files from "../../src/Device/files";
import * as photos from "../../src/Device/photos";
import * as player from "../../src/Device/player";
import * as recorder from "../../src/Device/recorder";
import * as share from "../../src/Device/share";

globalThis.device = {
    ...blobs,
    ...files,
    ...photos,
    ...player,
    ...recorder,
    ...share,
    /** What a call rejects with, in a form that can leave the page. */
    failureOf: promise =>
        promise.then(
            () => null,
            error => ({ ...error }),
        ),
};
