import { Platform } from "react-native";
import * as permissions from "react-native-permissions";
import { DeviceError } from "./DeviceError";

const { PERMISSIONS, RESULTS } = permissions;

// Photos need none: both systems' pickers hand over only what the user chose.
const NAMES = {
    camera: {
        ios: PERMISSIONS.IOS.CAMERA,
        android: PERMISSIONS.ANDROID.CAMERA,
    },
    microphone: {
        ios: PERMISSIONS.IOS.MICROPHONE,
        android: PERMISSIONS.ANDROID.RECORD_AUDIO,
    },
};

export const canOpenSettings = true;

export const openSettings = () => permissions.openSettings("application");

/** Asks if need be. `check` is no use first: on Android it never says "blocked". */
export const requirePermission = async permission => {
    const result = await permissions.request(NAMES[permission][Platform.OS]);
    if (result === RESULTS.UNAVAILABLE) throw new DeviceError("unavailable");
    if (result !== RESULTS.GRANTED) {
        throw new DeviceError("permission_denied", { permission });
    }
};
