import { Platform } from "react-native";

/** A field of several lines grows with its text, as it does by itself on a phone. */
export const growing =
    Platform.OS === "web" ? { fieldSizing: "content" } : null;
