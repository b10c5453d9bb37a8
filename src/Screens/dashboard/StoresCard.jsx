import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { abs, compare, toUnits } from "../../../core/money";
import { useBreakdown } from "../../Api/summaries";
import OptionChip from "../../Components/OptionChip";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { space } from "../../Config/theme";
import Amount from "./Amount";
import AmountRow from "../../Components/AmountRow";
import CurrencyChips, {
    currenciesAmong,
    currencyFrom,
} from "../../Components/CurrencyChips";
import { METRIC_LOOKS, metricOptions, useOpenOperations } from "./metrics";
import Section from "../../Components/Section";
import SectionData from "./SectionData";
import ShareBar from "../../Components/ShareBar";

/** Every store of the company, idle ones too, and any other that has figures. Largest first. */
const rowsOf = (company, items, metric, currency, t) => {
    const own = items.filter(item => item.currency === currency);
    const names = new Map(company.stores.map(({ id, name }) => [id, name]));
    const values = new Map(
        own.map(item => [item.storeId, toUnits(item[metric])]),
    );
    const nameOf = id =>
        id === null
            ? t("dashboard.stores.none")
            : t("dashboard.stores.unnamed", { id });
    return [...new Set([...names.keys(), ...values.keys()])]
        .map(id => ({
            id,
            name: names.get(id) ?? nameOf(id),
            value: values.get(id) ?? 0n,
        }))
        .filter(row => names.has(row.id) || row.value !== 0n)
        .sort((a, b) => compare(b.value, a.value));
};

const Comparison = ({ company, period, reply, metric, currency }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const openOperations = useOpenOperations();
    const rows = rowsOf(company, reply.items, metric, currency, t);
    const difference = toUnits(
        reply.differences.find(row => row.currency === currency)?.[metric],
    );
    return (
        <View testID={`stores-${currency}`}>
            {rows.map(({ id, name, value }) => (
                <AmountRow
                    key={id ?? ""}
                    strong
                    label={name}
                    amount={<Amount value={value} currency={currency} />}
                    onPress={
                        id &&
                        (() =>
                            openOperations(metric, period, {
                                storeId: id,
                                currency,
                            }))
                    }
                >
                    <ShareBar
                        value={value}
                        among={rows.map(row => row.value)}
                        tone={METRIC_LOOKS[metric].tone}
                    />
                </AmountRow>
            ))}
            {difference ? (
                <Txt variant="caption" tone="amber" style={styles.note}>
                    {t(
                        difference > 0n
                            ? "dashboard.stores.companyHigher"
                            : "dashboard.stores.companyLower",
                        {
                            amount: format.money(abs(difference), currency, {
                                code: true,
                            }),
                        },
                    )}
                </Txt>
            ) : null}
        </View>
    );
};

const StoresCard = ({ company, period }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [metric, setMetric] = useState("sales");
    const [chosenCurrency, setCurrency] = useState(null);
    const query = useBreakdown(company, "store-figures", period);
    const currencies = currenciesAmong(company, query.data?.items ?? []);
    const currency = currencyFrom(currencies, chosenCurrency);
    return (
        <Section
            testID="stores"
            title={t("dashboard.stores.title")}
            hint={format.range(period.from, period.to)}
        >
            <SectionData
                query={query}
                period={period}
                coverage={query.data}
                icon="storefront-outline"
                emptyTitle={t("dashboard.stores.empty")}
            >
                {reply => (
                    <>
                        <View style={styles.controls}>
                            <OptionChip
                                title={t("dashboard.metric")}
                                options={metricOptions(t)}
                                value={metric}
                                onChange={setMetric}
                            />
                            <CurrencyChips
                                currencies={currencies}
                                value={currency}
                                onChange={setCurrency}
                            />
                        </View>
                        <Comparison
                            company={company}
                            period={period}
                            reply={reply}
                            metric={metric}
                            currency={currency}
                        />
                        {metric === "profit" ? (
                            <Txt variant="caption" tone="muted">
                                {t("dashboard.stores.estimated")}
                            </Txt>
                        ) : null}
                    </>
                )}
            </SectionData>
        </Section>
    );
};

export default StoresCard;

const styles = StyleSheet.create({
    controls: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
    note: { marginTop: space.xs },
});
