// What is typed into a form outlasts a reload, an expired session, and a phone that closes
// the app to make room for its camera.
import { ifPossible } from "../Device/storage";
import { userStorage } from "../Offline/userStorage";

export const typedText = (userId, name) => {
    const storage = userStorage(userId);
    const key = `typed/${name}`;
    return {
        read: () => ifPossible(storage.get(key)),
        write: values => ifPossible(storage.set(key, values)),
        forget: () => ifPossible(storage.remove(key)),
    };
};
