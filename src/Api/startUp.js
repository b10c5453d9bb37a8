import { focusManager } from "@tanstack/react-query";
import { onForegroundChange } from "../Device/foreground";
import { onNetworkChange } from "../Device/network";
import { ifPossible, readJson, writeJson } from "../Device/storage";
import { setCorrections, startClock, tick, useClock } from "../stores/clock";
import { setOnline, useConnection } from "../stores/connection";
import { restoreLanguage } from "./language";
import { restoreSession } from "./localSession";
import { queryClient } from "./queryClient";

const CLOCK_KEY = "device/clock";

const restoreClock = async () => {
    const corrections = await readJson(CLOCK_KEY);
    if (Number.isFinite(corrections?.[0]?.offset)) setCorrections(corrections);
};

/** Reads what the device has kept. It never waits for the network, and never fails. */
export const restoreState = () =>
    Promise.all(
        [restoreLanguage(), restoreClock(), restoreSession()].map(ifPossible),
    );

const retryFailedQueries = () =>
    queryClient.refetchQueries(
        { type: "active", predicate: query => query.state.status === "error" },
        { cancelRefetch: false },
    );

/** Follows the clock, the network and the app's place on screen. Returns a way to stop. */
export const watchSurroundings = () => {
    const stops = [
        startClock(),
        useClock.subscribe(({ corrections }, before) => {
            if (corrections !== before.corrections) {
                ifPossible(writeJson(CLOCK_KEY, corrections));
            }
        }),
        useConnection.subscribe(
            ({ isOnline }) => isOnline && retryFailedQueries(),
        ),
        onNetworkChange(setOnline),
        onForegroundChange(isInFront => {
            tick();
            focusManager.setFocused(isInFront);
        }),
    ];
    return () => stops.forEach(stop => stop());
};
