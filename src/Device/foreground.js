import { AppState } from "react-native";

export const isForeground = () => AppState.currentState !== "background";

/** Calls back with whether the app is in front. Returns a way to stop. */
export const onForegroundChange = listener => {
    const subscription = AppState.addEventListener("change", state =>
        listener(state !== "background"),
    );
    return () => subscription.remove();
};
