import { Platform } from "react-native";

// An Android emulator reaches the computer that runs it at 10.0.2.2.
const DEVELOPMENT_URL = Platform.select({
    android: "http://10.0.2.2:8080",
    default: "http://localhost:8080",
});

/** Written into the bundle by babel.config.cjs, which insists on HTTPS for a release. */
export const serverUrl = process.env.SERVER_URL || DEVELOPMENT_URL;
