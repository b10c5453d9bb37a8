import { I18nManager, Platform, Settings } from "react-native";

/** The phone's language tags, most wanted first. */
export const deviceLanguages = () =>
    Platform.OS === "ios"
        ? (Settings.get("AppleLanguages") ?? [])
        : [I18nManager.getConstants().localeIdentifier ?? "en"];
