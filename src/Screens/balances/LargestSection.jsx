import { useTranslation } from "react-i18next";
import { toUnits } from "../../../core/money";
import { useLargestBalances } from "../../Api/balances";
import { SIDE_TONES } from "../../Components/BalanceTotals";
import QueryView from "../../Components/QueryView";
import Section from "../../Components/Section";
import ShareBar from "../../Components/ShareBar";
import DebtRow from "./DebtRow";

const LargestSection = ({ side, currency, control }) => {
    const { t } = useTranslation();
    const query = useLargestBalances();
    const items = query.data?.items.filter(
        it => it.side === side && it.currency === currency,
    );
    // The ageing above has already said that nothing is owed.
    if (items?.length === 0) return null;
    return (
        <Section
            testID={`largest-${side}`}
            title={t(`balances.largest.${side}`)}
            hint={t(`balances.owedIn.${side}`, { currency })}
            control={control}
        >
            <QueryView compact notice={false} query={query}>
                {() =>
                    items.map(item => (
                        <DebtRow
                            key={item.partyId}
                            item={item}
                            side={side}
                            currency={currency}
                        >
                            <ShareBar
                                value={toUnits(item.amount)}
                                among={[toUnits(items[0].amount)]}
                                tone={SIDE_TONES[side]}
                            />
                        </DebtRow>
                    ))
                }
            </QueryView>
        </Section>
    );
};

export default LargestSection;
