import { useSyncExternalStore } from "react";
import i18n from "../Locales";

const listeners = new Set();
const describe = () => ({ language: i18n.language, direction: i18n.dir() });
let current = describe();

i18n.on("languageChanged", () => {
    current = describe();
    listeners.forEach(listener => listener());
});

const subscribe = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
};

/** `{ language, direction }`. Every text uses it, so it is lighter than useTranslation. */
export const useLanguage = () => useSyncExternalStore(subscribe, () => current);
