// Tickets and replies that the server has not confirmed. An entry is
// { id, ticketId, subject, text, files, order, createdAt, refusal }, and one that opens a
// ticket adds `opens: { companyId, companyName, category }`.
import { v4 as uuid } from "uuid";
import { create } from "zustand";
import { keepFile, removeFile } from "../Device/files";
import { ifPossible } from "../Device/storage";
import { serverNow } from "../stores/clock";
import { currentUser } from "../stores/session";
import { userStorage } from "./userStorage";

// Each entry has its own key, so that two browser tabs never write over each other.
const PREFIX = "outbox/";

/** `delays` holds, by entry id, the error code of a try that will be repeated. */
export const useOutbox = create(() => ({
    entries: [],
    isLoaded: false,
    sendingId: null,
    delays: {},
}));

export const closeOutbox = () =>
    useOutbox.setState(useOutbox.getInitialState());

const isEntry = entry =>
    typeof entry?.text === "string" && Array.isArray(entry.files);

const readEntries = async storage => {
    const keys = await storage.keys(PREFIX);
    const entries = await Promise.all(keys.map(storage.get));
    return entries.filter(isEntry).sort((a, b) => a.order - b.order);
};

let lastTurn = Promise.resolve();

/** Runs changes one at a time, and then shows what is stored. */
const change = (userId, work) => {
    const storage = userStorage(userId);
    const turn = lastTurn.then(async () => {
        const result = await work(storage);
        const entries = await ifPossible(readEntries(storage));
        if (currentUser()?.id === userId) {
            useOutbox.setState({ isLoaded: true, ...(entries && { entries }) });
        }
        return result;
    });
    lastTurn = ifPossible(turn);
    return turn;
};

const removeFiles = (userId, files) =>
    Promise.allSettled(files.map(file => removeFile(userId, file)));

const without = (files, others) =>
    files.filter(file => !others.some(other => other.id === file.id));

/** Picks up what an earlier run, or another tab, has stored. */
export const loadOutbox = userId => change(userId, () => {});

/**
 * Saves a message and its attachments, and gives the entry. A message without a `ticketId`
 * opens a ticket; one with an `id` replaces that refused entry. If it throws, nothing has
 * changed.
 */
export const queueMessage = ({ attachments, ...message }) => {
    const userId = currentUser().id;
    return change(userId, async storage => {
        const entries = await readEntries(storage);
        const before = entries.find(
            ({ id, refusal }) => refusal && id === message.id,
        );
        // If the entry went while it was edited, the server would ignore its id.
        const id = before?.id ?? uuid();
        const entry = {
            ticketId: id,
            ...message,
            id,
            // Not the time, which can run backwards.
            order:
                before?.order ?? (entries[entries.length - 1]?.order ?? 0) + 1,
            createdAt: serverNow(),
            refusal: null,
            files: [],
        };
        try {
            for (const each of attachments) {
                entry.files.push(each.id ? each : await keepFile(userId, each));
            }
            await storage.set(PREFIX + id, entry);
        } catch (error) {
            await removeFiles(userId, without(entry.files, attachments));
            throw error;
        }
        await removeFiles(userId, without(before?.files ?? [], entry.files));
        return entry;
    });
};

/** Sets or lifts a refusal, unless another tab has sent the entry in the meantime. */
export const setRefusal = (userId, { id }, refusal) =>
    change(userId, async storage => {
        const entry = await storage.get(PREFIX + id);
        if (entry) await storage.set(PREFIX + id, { ...entry, refusal });
    });

// The entry goes first, so that no tab finds it without its files.
const erase = async (userId, storage, entry) => {
    await storage.remove(PREFIX + entry.id);
    await removeFiles(userId, entry.files);
};

export const removeSent = (userId, entry) =>
    change(userId, storage => erase(userId, storage, entry));

/** Discarding a ticket also discards the replies that wait for it. */
export const discardMessage = ({ id }) => {
    const userId = currentUser().id;
    return change(userId, async storage => {
        for (const entry of (await readEntries(storage)).reverse()) {
            if (entry.id === id || entry.ticketId === id) {
                await erase(userId, storage, entry);
            }
        }
    });
};
