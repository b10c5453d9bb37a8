import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { toUnits } from "../../../core/money";
import { useBreakdown } from "../../Api/summaries";
import Figure from "../../Components/Figure";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import Amount from "./Amount";
import AmountRow from "../../Components/AmountRow";
import CurrencyChips, {
    currenciesAmong,
    currencyFrom,
} from "../../Components/CurrencyChips";
import Section from "../../Components/Section";
import SectionData from "./SectionData";
import ShareBar from "../../Components/ShareBar";

export const RANKINGS = [
    {
        name: "best-sellers",
        icon: "package-variant-closed",
        tone: "blue",
        title: "dashboard.rankings.bestSellers",
        note: "dashboard.rankings.bestSellersNote",
        empty: "dashboard.rankings.noBestSellers",
        unnamed: "dashboard.rankings.unnamedMaterial",
        idOf: item => item.materialId,
        routeOf: ({ materialId }) => ["Material", { materialId }],
    },
    {
        name: "top-clients",
        icon: "account-star-outline",
        tone: "teal",
        title: "dashboard.rankings.topClients",
        empty: "dashboard.rankings.noTopClients",
        unnamed: "dashboard.rankings.unnamedClient",
        idOf: item => item.partyId,
        routeOf: ({ partyId, currency }) => ["Ledger", { partyId, currency }],
    },
];

const Ranks = ({ ranking, items }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const amounts = items.map(item => toUnits(item.amount));
    return items.map((item, index) => (
        <AmountRow
            key={ranking.idOf(item) ?? item.name}
            strong
            lead={
                <Figure tone={ranking.tone} style={styles.place}>
                    {format.count(index + 1)}
                </Figure>
            }
            label={item.name ?? t(ranking.unnamed, { id: ranking.idOf(item) })}
            hint={item.qty ? format.quantity(item.qty, item.unit) : null}
            amount={<Amount value={amounts[index]} currency={item.currency} />}
            onPress={
                item.isListed &&
                (() => navigation.navigate(...ranking.routeOf(item)))
            }
        >
            <ShareBar
                value={amounts[index]}
                among={amounts}
                tone={ranking.tone}
            />
        </AmountRow>
    ));
};

/** One of RANKINGS for a period, a currency at a time. */
const RankingCard = ({ ranking, company, period, store }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [chosenCurrency, setCurrency] = useState(null);
    const query = useBreakdown(company, ranking.name, period, store?.id);
    const currencies = currenciesAmong(company, query.data?.items ?? []);
    const currency = currencyFrom(currencies, chosenCurrency);
    return (
        <Section
            testID={ranking.name}
            title={t(ranking.title)}
            hint={[format.range(period.from, period.to), store?.name]
                .filter(Boolean)
                .join(" · ")}
            control={
                <CurrencyChips
                    currencies={currencies}
                    value={currency}
                    onChange={setCurrency}
                />
            }
        >
            <SectionData
                query={query}
                period={period}
                coverage={company}
                icon={ranking.icon}
                emptyTitle={t(ranking.empty)}
            >
                {({ items }) => (
                    <>
                        <Ranks
                            ranking={ranking}
                            items={items.filter(
                                item => item.currency === currency,
                            )}
                        />
                        {ranking.note ? (
                            <Txt variant="caption" tone="muted">
                                {t(ranking.note)}
                            </Txt>
                        ) : null}
                    </>
                )}
            </SectionData>
        </Section>
    );
};

export default RankingCard;

const styles = StyleSheet.create({ place: { minWidth: 14 } });
