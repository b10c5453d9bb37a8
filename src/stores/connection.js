import { create } from "zustand";

/** Whether the server is within reach, going by the last request and the network. */
export const useConnection = create(() => ({ isOnline: true }));

export const useIsOnline = () => useConnection(state => state.isOnline);

export const setOnline = isOnline => {
    if (isOnline !== useConnection.getState().isOnline) {
        useConnection.setState({ isOnline });
    }
};
