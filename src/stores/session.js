import { create } from "zustand";

/** `hasExpired` is true after the server ended a session that the user did not. */
export const useSession = create(() => ({
    user: null,
    token: null,
    hasExpired: false,
}));

export const useUser = () => useSession(state => state.user);

export const currentUser = () => useSession.getState().user;
