import { v4 as uuid } from "uuid";

/** What the outbox stores about a draft. */
export const describeDraft = ({ kind, type, durationSec }) => ({
    id: uuid(),
    kind,
    type,
    ...(kind === "audio" && { durationSec }),
});

const running = new Map();

/** Callers that ask for the same key at the same time share one run of `task`. */
export const once = (key, task) => {
    if (!running.has(key)) {
        running.set(
            key,
            task().finally(() => running.delete(key)),
        );
    }
    return running.get(key);
};
