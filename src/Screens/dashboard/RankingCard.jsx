import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { coveredPart } from "../../../core/coverage";
import { toUnits } from "../../../core/money";
import { useRanking } from "../../Api/summaries";
import Figure from "../../Components/Figure";
import QueryView from "../../Components/QueryView";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import Amount from "./Amount";
import AmountRow from "./AmountRow";
import CurrencyChips, { currenciesAmong, currencyFrom } from "./CurrencyChips";
import Section from "./Section";
import ShareBar from "./ShareBar";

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
    const query = useRanking(`/${ranking.name}`, period, store?.id);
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
            <QueryView
                compact
                notice={false}
                query={query}
                isEmpty={({ items }) => items.length === 0}
                empty={{
                    icon: ranking.icon,
                    title: t(
                        coveredPart(period, company)
                            ? ranking.empty
                            : "dashboard.charts.empty",
                    ),
                }}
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
            </QueryView>
        </Section>
    );
};

export default RankingCard;

const styles = StyleSheet.create({ place: { minWidth: 14 } });
