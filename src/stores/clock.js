import { create } from "zustand";
import { MINUTE } from "../../core/days";

// A Date header is cut to the second and is late by the trip, so small changes are noise.
const TOLERANCE = 5_000;
const MOST_CORRECTIONS = 20;

/**
 * The phone's clock may be wrong, and may be reset. Each of the `corrections`, newest
 * first, says how far the server's was ahead of it (`offset`) from a time on (`since`).
 */
export const useClock = create(() => ({
    corrections: [{ since: 0, offset: 0 }],
    now: Date.now(),
}));

export const serverNow = () =>
    Date.now() + useClock.getState().corrections[0].offset;

/** The server's time at a past moment that the phone's clock marked. */
export const toServerTime = phoneTime => {
    const { corrections } = useClock.getState();
    const then =
        corrections.find(({ since }) => since <= phoneTime) ??
        corrections[corrections.length - 1];
    return phoneTime + then.offset;
};

/** The server's time, to the minute. */
export const useNow = () => useClock(state => state.now);

export const setCorrections = corrections =>
    useClock.setState({ corrections, now: Date.now() + corrections[0].offset });

export const noteServerTime = instant => {
    if (Math.abs(instant - serverNow()) > TOLERANCE) {
        const since = Date.now();
        const earlier = useClock
            .getState()
            .corrections.slice(0, MOST_CORRECTIONS - 1);
        setCorrections([{ since, offset: instant - since }, ...earlier]);
    }
};

export const tick = () => useClock.setState({ now: serverNow() });

/** Ticks as each of the server's minutes begins. Returns a way to stop. */
export const startClock = () => {
    let timer;
    const schedule = () => {
        clearTimeout(timer);
        timer = setTimeout(tick, MINUTE - (serverNow() % MINUTE));
    };
    const unsubscribe = useClock.subscribe(schedule);
    tick();
    return () => {
        unsubscribe();
        clearTimeout(timer);
    };
};
