import { I18nManager, Settings } from "react-native";
import RNRestart from "react-native-restart";
import { chooseLanguage, restoreLanguage } from "../Api/language";
import i18n from "../Locales";
import { storage } from "./storage";

const setPhone = ({ language, isRTL }) => {
    Settings.get.mockReturnValue([language.replace("_", "-")]);
    I18nManager.getConstants = () => ({ localeIdentifier: language });
    I18nManager.isRTL = isRTL;
};

beforeEach(async () => {
    jest.clearAllMocks();
    jest.spyOn(I18nManager, "forceRTL");
    await storage.clear();
});

test.each([
    ["ar_IQ", true, "ar"],
    ["en_GB", false, "en"],
    ["fr_FR", false, "en"],
])(
    "follows a phone set to %s without a restart",
    async (language, isRTL, expected) => {
        setPhone({ language, isRTL });
        await restoreLanguage();

        expect(i18n.language).toBe(expected);
        expect(RNRestart.restart).not.toHaveBeenCalled();
    },
);

test("turns the layout round on a Persian phone, but never restarts in a loop", async () => {
    setPhone({ language: "fa_IR", isRTL: true });
    await restoreLanguage();
    await restoreLanguage();

    expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(false);
    expect(RNRestart.restart).toHaveBeenCalledTimes(1);
});

test("an override wins over the phone's language at the next launch", async () => {
    setPhone({ language: "en_GB", isRTL: false });
    await chooseLanguage("ar");
    expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);

    await i18n.changeLanguage("en");
    setPhone({ language: "en_GB", isRTL: true });
    await restoreLanguage();

    expect(i18n.language).toBe("ar");
    expect(RNRestart.restart).toHaveBeenCalledTimes(1);
});
