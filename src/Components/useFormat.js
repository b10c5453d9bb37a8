import { useActiveCompany } from "../Api/companies";
import { createFormat } from "../Locales/format";
import { useLanguage } from "./useLanguage";

const formats = new Map();

/** Figures and dates in the reader's language and the active company's zone. */
export const useFormat = () => {
    const { language } = useLanguage();
    const timeZone = useActiveCompany()?.timeZone;
    const key = `${language} ${timeZone}`;
    if (!formats.has(key))
        formats.set(key, createFormat({ language, timeZone }));
    return formats.get(key);
};
