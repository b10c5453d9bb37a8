import { useTranslation } from "react-i18next";
import { hasStoreFigures } from "../../Api/summaries";
import OptionChip from "../../Components/OptionChip";

const ALL = "";

/** A chosen store, for as long as the company still has it to choose. */
export const storeOf = (company, storeId) =>
    hasStoreFigures(company)
        ? company.stores.find(({ id }) => id === storeId)
        : undefined;

const StoreChip = ({ company, value, onChange }) => {
    const { t } = useTranslation();
    if (!hasStoreFigures(company)) return null;
    return (
        <OptionChip
            icon="storefront-outline"
            title={t("common.store")}
            options={[
                { value: ALL, label: t("common.allStores") },
                ...company.stores.map(({ id, name }) => ({
                    value: id,
                    label: name,
                })),
            ]}
            value={value ?? ALL}
            selected={Boolean(value)}
            onChange={onChange}
        />
    );
};

export default StoreChip;
