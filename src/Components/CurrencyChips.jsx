import { useTranslation } from "react-i18next";
import Chips from "./Chips";

/** The company's currencies in its own order, less those that none of `items` is in. */
export const currenciesAmong = (company, items) =>
    [
        ...new Set([
            ...company.currencies,
            ...items.map(item => item.currency),
        ]),
    ].filter(currency => items.some(item => item.currency === currency));

/** The chosen currency while it is on offer, else the first. */
export const currencyFrom = (currencies, chosen) =>
    currencies.includes(chosen) ? chosen : currencies[0];

const CurrencyChips = ({ currencies, value, onChange }) => {
    const { t } = useTranslation();
    return currencies.length > 1 ? (
        <Chips
            wrap
            label={t("common.currency")}
            options={currencies.map(currency => ({
                value: currency,
                label: currency,
            }))}
            value={value}
            onChange={onChange}
        />
    ) : null;
};

export default CurrencyChips;
