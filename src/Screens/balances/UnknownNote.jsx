import { useTranslation } from "react-i18next";
import Txt from "../../Components/Txt";

/** Says how many parties each currency's totals leave out. */
const UnknownNote = ({ items, tone = "muted" }) => {
    const { t } = useTranslation();
    return items
        .filter(item => item.unknownCount > 0)
        .map(({ currency, unknownCount }) => (
            <Txt key={currency} variant="caption" tone={tone}>
                {t("balances.leftOut", { count: unknownCount, currency })}
            </Txt>
        ));
};

export default UnknownNote;
