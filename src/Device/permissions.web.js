import { DeviceError } from "./DeviceError";

// A browser asks by itself, and no page can open its settings.
export const canOpenSettings = false;

export const openSettings = async () => {
    throw new DeviceError("unavailable");
};
