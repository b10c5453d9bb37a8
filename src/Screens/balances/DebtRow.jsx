import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SIDE_TONES } from "../../Components/BalanceTotals";
import Money from "../../Components/Money";
import AmountRow from "../../Components/AmountRow";

/** A party with an amount that it owes or is owed. It opens the party's ledger. */
const DebtRow = ({
    item: { partyId, kind, name, amount },
    side,
    currency,
    children,
}) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <AmountRow
            strong
            label={name}
            hint={t(`balances.${kind}.one`)}
            amount={
                <Money
                    exact
                    value={amount}
                    currency={currency}
                    tone={SIDE_TONES[side]}
                />
            }
            onPress={() => navigation.navigate("Ledger", { partyId, currency })}
        >
            {children}
        </AmountRow>
    );
};

export default DebtRow;
