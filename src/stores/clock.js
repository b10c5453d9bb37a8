import { create } from "zustand";
import { MINUTE } from "../../core/days";

// A Date header is cut to the second and is late by the trip, so small changes are noise.
const TOLERANCE = 5_000;

/** `offset` is how far the server's clock is ahead of the phone's, which may be wrong. */
export const useClock = create(() => ({ offset: 0, now: Date.now() }));

export const toServerTime = phoneTime => phoneTime + useClock.getState().offset;

export const serverNow = () => toServerTime(Date.now());

/** The server's time, to the minute. */
export const useNow = () => useClock(state => state.now);

export const setOffset = offset =>
    useClock.setState({ offset, now: Date.now() + offset });

export const noteServerTime = instant => {
    if (Math.abs(instant - serverNow()) > TOLERANCE) {
        setOffset(instant - Date.now());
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
