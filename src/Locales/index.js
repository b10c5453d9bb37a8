import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import "../Device/pluralRules";
import ar from "./ar";
import { isolate } from "./bidi";
import en from "./en";

const i18n = createInstance();

i18n.use(initReactI18next).init({
    resources: { en: { translation: en }, ar: { translation: ar } },
    lng: "en",
    fallbackLng: "en",
    initAsync: false,
    // React keeps values as text already; the escape step serves to isolate them.
    interpolation: { escape: value => isolate(value, i18n.dir()) },
    react: { useSuspense: false },
});

export default i18n;
