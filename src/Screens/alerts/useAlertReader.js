import { alertLines } from "../../../core/alertText";
import { useCompanies } from "../../Api/companies";
import { useLanguage } from "../../Components/useLanguage";
import { isolate } from "../../Locales/bidi";
import { createFormat } from "../../Locales/format";

/** Words and times for one company's alerts, which need not be the active company's. */
export const useAlertReader = companyId => {
    const { language, direction } = useLanguage();
    const companies = useCompanies();
    const company = companies.find(({ id }) => id === companyId);
    const format = {
        ...createFormat({ language, timeZone: company?.timeZone }),
        name: text => isolate(text, direction),
    };
    return {
        format,
        companyName: companies.length > 1 ? company?.name : undefined,
        linesOf: alert =>
            alertLines(alert, {
                language,
                format,
                today: company?.today ?? alert.day,
            }),
    };
};
