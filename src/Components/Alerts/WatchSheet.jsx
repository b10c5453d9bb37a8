import { useTranslation } from "react-i18next";
import { watchOptionsOf } from "../../../core/alerts";
import { usePreferenceChanges } from "../../Api/alertPreferences";
import { useActiveCompany } from "../../Api/companies";
import { useFormat } from "../useFormat";
import AmountsSheet from "./AmountsSheet";

/** Gives a function that says in one line when a watch alerts. */
export const useWatchSummary = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const options = watchOptionsOf(useActiveCompany());
    return watch => {
        const chosen = options.filter(({ name }) => watch[name] !== null);
        if (chosen.length === 0) return t("alerts.watch.anyChange");
        const anyChangeIn = options
            .filter(({ option }) => option === "limit")
            .filter(
                ({ currency }) => !chosen.some(it => it.currency === currency),
            )
            .map(({ currency }) => t("alerts.watch.anyChangeIn", { currency }));
        return chosen
            .map(({ name, option, currency }) =>
                t(`alerts.watch.${option}Set`, {
                    amount: format.money(watch[name], currency, {
                        exact: true,
                        code: true,
                    }),
                }),
            )
            .concat(anyChangeIn)
            .join(" · ");
    };
};

const WatchSheet = ({ watch, onClose }) => {
    const { t } = useTranslation();
    const { saveWatch } = usePreferenceChanges();
    const fields = watchOptionsOf(useActiveCompany()).map(
        ({ name, option, currency }) => ({
            name,
            label: t(`alerts.watch.${option}`, { currency }),
        }),
    );
    return (
        <AmountsSheet
            title={watch.name}
            about={t("alerts.watch.about")}
            fields={fields}
            values={watch}
            onSave={amounts =>
                saveWatch({ partyId: watch.partyId, ...amounts })
            }
            onClose={onClose}
        />
    );
};

export default WatchSheet;
