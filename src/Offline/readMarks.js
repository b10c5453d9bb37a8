// "Mark as read" takes effect on screen at once, and waits here until the server has it.
// A mark is `{ companyId, id }` for one alert, or `{ companyId, upTo, kind?, day? }`.
import { create } from "zustand";
import { ifPossible } from "../Device/storage";
import { userStorage } from "./userStorage";

const MARKS_KEY = "readMarks";
const CLOSED = { storage: null, marks: [] };

const useQueue = create(() => CLOSED);

export const useReadMarks = () => useQueue(state => state.marks);

export const waitingMarks = () => useQueue.getState().marks;

const change = edit => {
    const { storage, marks: before } = useQueue.getState();
    if (!storage) return;
    const marks = edit(before);
    useQueue.setState({ marks });
    ifPossible(storage.set(MARKS_KEY, marks));
};

export const addMarks = added => change(marks => [...marks, ...added]);

export const dropMarks = sent =>
    change(marks => marks.filter(mark => !sent.includes(mark)));

/** Takes up the marks that a user left on this device. Returns a way to close. */
export const openReadMarks = userId => {
    const storage = userStorage(userId);
    useQueue.setState({ storage, marks: [] });
    ifPossible(storage.get(MARKS_KEY)).then(stored => {
        const isOpen = useQueue.getState().storage === storage;
        if (isOpen && Array.isArray(stored)) addMarks(stored);
    });
    return () => useQueue.setState(CLOSED);
};

/** Whether the marks cover an alert, or every alert of a group or an unread total. */
export const isMarked = (
    marks,
    { companyId, id, kind, day, seq, lastSeq = seq },
) =>
    marks.some(mark =>
        mark.id
            ? mark.id === id
            : mark.companyId === companyId &&
              mark.upTo >= lastSeq &&
              (!mark.kind || mark.kind === kind) &&
              (!mark.day || mark.day === day),
    );
