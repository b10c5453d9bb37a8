import { MAX_SYNC_BYTES } from "../../core/limits.js";
import { recordSyncError } from "../companies/companies.js";
import { ApiError, invalidInput } from "../errors.js";
import { toApiError } from "../http/failures.js";
import { createIntake } from "../http/intake.js";
import { bodyTooLarge } from "./body.js";
import { syncBody, syncReply } from "./schema.js";

const APPLY_SYNC = import.meta.resolve("./applySync.js");
const HEAVY_BODY = 64 * 1024;

const isGzip = ({ headers }) => {
    const encoding = (headers["content-encoding"] ?? "identity").toLowerCase();
    if (encoding !== "gzip" && encoding !== "identity") {
        throw invalidInput("Content-Encoding", "must be gzip, or absent");
    }
    return encoding === "gzip";
};

export const sync = app => {
    const intake = createIntake(app, {
        maxBytes: MAX_SYNC_BYTES,
        tooLarge: bodyTooLarge,
    });

    const apply = request =>
        intake(request.raw, bytes =>
            app.jobs.write(
                APPLY_SYNC,
                "applySync",
                { company: request.company, bytes, isGzip: isGzip(request) },
                { isHeavy: bytes.length > HEAVY_BODY },
            ),
        );

    app.post(
        "/sync",
        {
            schema: {
                summary: "Upload a snapshot, as one transaction",
                body: syncBody,
                response: { 200: syncReply },
            },
            // The body is parsed and checked in the writing thread.
            validatorCompiler: () => () => true,
        },
        async request => {
            try {
                return await apply(request);
            } catch (error) {
                if (error instanceof ApiError && error.status < 500) {
                    await recordSyncError(app, request.company.id, error).catch(
                        // The sender needs the first error more than this one.
                        failure => request.log.warn(toApiError(failure).code),
                    );
                }
                throw error;
            }
        },
    );
};
