import { useEffect, useRef, useState } from "react";
import { MAX_CLIP_SECONDS } from "../../../core/media";
import { MAX_ATTACHMENTS } from "../../../core/tickets";
import { discardDraft } from "../../Device/files";
import { pickPhotos } from "../../Device/photos";
import { startRecording } from "../../Device/recorder";

/** Files that are already in the outbox have no `uri`, and are the outbox's to remove. */
const discard = items =>
    Promise.allSettled(items.filter(item => item.uri).map(discardDraft));

const problemOf = ({ code, permission }, device) => {
    if (code === "permission_denied") return `denied_${permission}`;
    return code === "unavailable" ? `no_${device}` : `failed_${device}`;
};

/**
 * The photos and clips of a message that is being written. `problems` are keys under
 * support.problem, and `seconds` is null unless a recording runs.
 */
export const useAttachments = initial => {
    const [items, setItems] = useState(initial);
    const [problems, setProblems] = useState([]);
    const [task, setTask] = useState(null);
    const [seconds, setSeconds] = useState(null);
    const held = useRef({ items, recording: null, isGone: false }).current;

    useEffect(() => {
        held.isGone = false;
        return () => {
            held.isGone = true;
            held.recording?.cancel();
            discard(held.items);
        };
    }, [held]);

    const replace = next => {
        discard(held.items.filter(item => !next.includes(item)));
        held.items = next;
        setItems(next);
    };

    const roomFor = kind =>
        MAX_ATTACHMENTS[kind] - items.filter(item => item.kind === kind).length;

    const gather = async (device, kind, work) => {
        if (roomFor(kind) <= 0) return setProblems([`too_many_${kind}`]);
        setProblems([]);
        setTask(device);
        try {
            const drafts = await work();
            if (held.isGone) discard(drafts);
            else replace([...held.items, ...drafts]);
        } catch (error) {
            setProblems([problemOf(error, device)]);
        } finally {
            setTask(null);
            setSeconds(null);
        }
    };

    const addPhotos = source =>
        gather(source, "image", async () => {
            const { photos, refused } = await pickPhotos({
                source,
                limit: roomFor("image"),
            });
            setProblems([...new Set(refused)].map(reason => `${reason}_image`));
            return photos;
        });

    const record = () =>
        gather("microphone", "audio", async () => {
            const onProgress = elapsed => setSeconds(Math.floor(elapsed));
            held.recording = await startRecording({ onProgress });
            if (held.isGone) held.recording.cancel();
            setSeconds(0);
            const clip = await held.recording.finished;
            if (clip?.durationSec === MAX_CLIP_SECONDS)
                setProblems(["clip_limit"]);
            return clip ? [clip] : [];
        });

    return {
        items,
        problems,
        task,
        seconds,
        isChanged:
            task !== null ||
            items.length !== initial.length ||
            items.some(item => item.uri),
        addPhotos,
        record,
        stopRecording: () => {
            held.recording.stop();
            setSeconds(null);
        },
        remove: item => {
            replace(held.items.filter(other => other !== item));
            setProblems([]);
        },
        reset: () => {
            replace(initial);
            setProblems([]);
        },
    };
};
