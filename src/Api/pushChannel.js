// The PushChannel: `register()` gives a pushId, `onMessage(handler)` hears each batch of new
// alerts, and `unregister()` ends both. This version polls while the app is in front.
import { Platform } from "react-native";
import { v4 as uuid } from "uuid";
import { isForeground, onForegroundChange } from "../Device/foreground";
import { ifPossible } from "../Device/storage";
import { userStorage } from "../Offline/userStorage";
import { useConnection } from "../stores/connection";
import { api } from "./client";

export const POLL_INTERVAL = 5_000;
const LONGEST_WAIT = 60_000;
const DEVICE_KEY = "pushDevice";

export const createPollingChannel = userId => {
    const storage = userStorage(userId);
    let device = null;
    let registration = null;
    let stopListening = null;

    const pathOf = ({ pushId }) => `/push-devices/${pushId}`;

    const keep = async next => {
        device = next;
        await ifPossible(storage.set(DEVICE_KEY, next));
    };

    const announce = async () => {
        device ??= (await ifPossible(storage.get(DEVICE_KEY))) ?? {
            pushId: uuid(),
        };
        const known = device;
        const { cursor } = await api.put(pathOf(known), {
            platform: Platform.OS,
        });
        // A cursor from an earlier run wins, so that what came since is still delivered.
        if (device === known) await keep({ cursor, ...known });
        return known.pushId;
    };

    const register = () =>
        (registration ??= announce().catch(error => {
            registration = null;
            throw error;
        }));

    const poll = async (handler, isHeard) => {
        await register();
        if (!isHeard()) return;
        const { items, cursor } = await api.get(`${pathOf(device)}/messages`, {
            cursor: device.cursor,
        });
        // A batch that nobody would see is left for the next poll.
        if (!isHeard() || cursor === device.cursor) return;
        await keep({ ...device, cursor });
        if (items.length > 0) handler(items);
    };

    const recoverFrom = error => {
        if (error.status === 422) device = { pushId: device.pushId };
        if (error.status === 422 || error.isGone) registration = null;
    };

    /** One handler at a time. Returns a way to stop. */
    const onMessage = handler => {
        stopListening?.();
        let timer;
        let failures = 0;
        let isPolling = false;
        let isStopped = false;
        const isHeard = () => !isStopped && isForeground();

        const tick = async () => {
            clearTimeout(timer);
            if (isPolling || !isHeard()) return;
            isPolling = true;
            try {
                await poll(handler, isHeard);
                failures = 0;
            } catch (error) {
                recoverFrom(error);
                failures += 1;
            }
            isPolling = false;
            const wait = Math.min(POLL_INTERVAL * 2 ** failures, LONGEST_WAIT);
            if (isHeard()) timer = setTimeout(tick, wait);
        };

        const subscriptions = [
            onForegroundChange(tick),
            useConnection.subscribe(({ isOnline }) => isOnline && tick()),
        ];
        stopListening = () => {
            isStopped = true;
            clearTimeout(timer);
            subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
        };
        tick();
        return stopListening;
    };

    const unregister = async () => {
        stopListening?.();
        const known = device ?? (await ifPossible(storage.get(DEVICE_KEY)));
        device = null;
        registration = null;
        await ifPossible(storage.remove(DEVICE_KEY));
        if (known) await api.delete(pathOf(known));
    };

    return { register, onMessage, unregister };
};
