import { create } from "zustand";
import { LANGUAGES } from "../../core/records";
import { applyDirection, needsRestartFor, restart } from "../Device/direction";
import { deviceLanguages } from "../Device/language";
import { ifPossible, readJson, writeJson } from "../Device/storage";
import i18n from "../Locales";

const CHOICE_KEY = "device/language";
const RESTART_KEY = "device/restartedFor";

export const FOLLOW_DEVICE = "device";

const useLanguageStore = create(() => ({ choice: FOLLOW_DEVICE }));

export const useLanguageChoice = () => useLanguageStore(state => state.choice);

const languageOf = choice =>
    [choice, ...deviceLanguages().map(tag => tag.split(/[-_]/)[0])].find(
        language => LANGUAGES.includes(language),
    ) ?? LANGUAGES[0];

export const restartsApp = choice =>
    needsRestartFor(i18n.dir(languageOf(choice)));

const adopt = choice => {
    const language = languageOf(choice);
    applyDirection(i18n.dir(language), language);
    useLanguageStore.setState({ choice });
    return i18n.changeLanguage(language);
};

export const chooseLanguage = async choice => {
    await ifPossible(writeJson(CHOICE_KEY, choice));
    await adopt(choice);
    if (restartsApp(choice)) restart();
};

/** Restarts once at most if the phone laid the app out for a different language. */
export const restoreLanguage = async () => {
    const choice = (await ifPossible(readJson(CHOICE_KEY))) ?? FOLLOW_DEVICE;
    await adopt(choice);
    if (!restartsApp(choice) || (await readJson(RESTART_KEY)) === i18n.language)
        return;
    await writeJson(RESTART_KEY, i18n.language);
    restart();
};
