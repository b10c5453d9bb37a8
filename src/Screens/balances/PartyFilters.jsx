import { useState } from "react";
import { useTranslation } from "react-i18next";
import { balanceFieldsOf, PARTY_STATUSES } from "../../../core/balances";
import Chips from "../../Components/Chips";
import IconButton from "../../Components/IconButton";
import OptionSheet from "../../Components/OptionSheet";
import SearchField from "../../Components/SearchField";

export const sortOptions = (company, t) => [
    ...balanceFieldsOf(company).map(({ currency, field }) => ({
        value: field,
        label: t("balances.sort.amount", { currency }),
    })),
    { value: "name", label: t("balances.sort.name") },
    { value: "lastPayment", label: t("balances.sort.lastPayment") },
];

const PartyFilters = ({ company, filter, counts, onChange }) => {
    const { t } = useTranslation();
    const [isSorting, setSorting] = useState(false);
    const { kind, text, status, sort } = filter;
    const statuses = PARTY_STATUSES.map(value => ({
        value,
        label: t(`balances.${kind}.${value}`),
        count: counts?.[value],
    }));
    return (
        <>
            <SearchField
                label={t(`balances.${kind}.search`)}
                value={text}
                onChangeText={next => onChange({ text: next })}
            >
                <IconButton
                    outlined
                    icon="sort"
                    label={t("balances.sort.title")}
                    onPress={() => setSorting(true)}
                />
            </SearchField>
            <Chips
                label={t("balances.show")}
                options={[
                    { value: null, label: t("common.all"), count: counts?.all },
                    ...statuses,
                ]}
                value={status}
                onChange={next => onChange({ status: next })}
            />
            <OptionSheet
                visible={isSorting}
                title={t("balances.sort.title")}
                options={sortOptions(company, t)}
                value={sort}
                onChange={next => onChange({ sort: next })}
                onClose={() => setSorting(false)}
            />
        </>
    );
};

export default PartyFilters;
