import { MINUTE } from "../../core/days";
import { deliver } from "../Api/ticketDelivery";
import { ApiError } from "../Api/errors";
import { onForegroundChange } from "../Device/foreground";
import { ifPossible } from "../Device/storage";
import { useConnection } from "../stores/connection";
import {
    closeOutbox,
    loadOutbox,
    removeSent,
    setRefusal,
    useOutbox,
} from "./outbox";

const FIRST_PAUSE = 2_000;
const LONGEST_PAUSE = MINUTE;

const isRefusal = error =>
    error instanceof ApiError
        ? !error.isRetryable
        : error.code === "file_missing";

/** Entries that are not refused, nor replies to a ticket that is. */
const sendable = entries =>
    entries.filter(
        ({ id, ticketId }) =>
            !entries.some(
                other => other.refusal && [id, ticketId].includes(other.id),
            ),
    );

const sendOne = async (userId, entry) => {
    try {
        await deliver(userId, entry);
    } catch (error) {
        if (!isRefusal(error)) throw error;
        return setRefusal(userId, entry, error.code);
    }
    return removeSent(userId, entry);
};

/** Tries everything once, oldest first. Gives whether something is left to try again. */
const sendAll = async (userId, isStopped) => {
    await loadOutbox(userId);
    const tried = new Set();
    // A message that failed holds back the later ones of its ticket, and no others.
    const held = new Set();
    const delays = {};
    const next = () =>
        sendable(useOutbox.getState().entries).find(
            ({ id, ticketId }) => !tried.has(id) && !held.has(ticketId),
        );

    for (let entry = next(); entry && !isStopped(); entry = next()) {
        tried.add(entry.id);
        useOutbox.setState({ sendingId: entry.id });
        try {
            await sendOne(userId, entry);
        } catch (error) {
            if (error.isUnreachable) break;
            held.add(entry.ticketId);
            delays[entry.id] = error.code ?? "unexpected";
        }
    }
    if (!isStopped()) useOutbox.setState({ sendingId: null, delays });
    return sendable(useOutbox.getState().entries).length > 0;
};

const hasNewWork = (now, before) => {
    const known = sendable(before.entries).map(({ id }) => id);
    return (
        before.isLoaded &&
        sendable(now.entries).some(({ id }) => !known.includes(id))
    );
};

/** Sends a user's outbox whenever there is reason to try. Returns a way to stop. */
export const startSending = userId => {
    let timer;
    let pause = FIRST_PAUSE;
    let isStopped = false;
    let isRunning = false;
    let isWanted = false;

    const wake = async () => {
        isWanted = true;
        if (isRunning) return;
        isRunning = true;
        clearTimeout(timer);
        let isUnfinished = false;
        while (isWanted && !isStopped) {
            isWanted = false;
            isUnfinished = await sendAll(userId, () => isStopped);
        }
        isRunning = false;
        if (isUnfinished && !isStopped) timer = setTimeout(wake, pause);
        pause = isUnfinished ? Math.min(2 * pause, LONGEST_PAUSE) : FIRST_PAUSE;
    };

    const stops = [
        useOutbox.subscribe((now, before) => hasNewWork(now, before) && wake()),
        useConnection.subscribe(({ isOnline }) => isOnline && wake()),
        onForegroundChange(isInFront => isInFront && wake()),
    ];
    wake();
    return () => {
        isStopped = true;
        clearTimeout(timer);
        stops.forEach(stop => stop());
        closeOutbox();
    };
};

/** A ticket that was refused for want of its company goes once the user has it again. */
export const resumeCompanies = (userId, companyIds) =>
    useOutbox
        .getState()
        .entries.filter(
            ({ refusal, opens }) =>
                refusal === "forbidden" &&
                companyIds.includes(opens?.companyId),
        )
        .forEach(entry => ifPossible(setRefusal(userId, entry, null)));
