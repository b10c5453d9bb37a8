import { useState } from "react";
import { useTranslation } from "react-i18next";
import { balanceFieldsOf, SIDES } from "../../../core/balances";
import { abs, toUnits } from "../../../core/money";
import { useBalances } from "../../Api/balances";
import { useActiveCompany } from "../../Api/companies";
import QueryView from "../../Components/QueryView";
import ScrollBody from "../../Components/ScrollBody";
import SummaryCard from "../../Components/SummaryCard";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { useRefresh } from "../../Components/useRefresh";
import CurrencyChips, { currencyFrom } from "../../Components/CurrencyChips";
import AgeingSection from "./AgeingSection";
import CashFlowSection from "./CashFlowSection";
import HistorySection from "./HistorySection";
import LargestSection from "./LargestSection";
import UnknownNote from "./UnknownNote";

const netWords = net => {
    if (net === 0n) return "balances.net.even";
    return net > 0n ? "balances.net.ahead" : "balances.net.behind";
};

const Position = ({ currency, totals }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const money = (value, options) =>
        format.money(value, currency, { exact: true, ...options });
    const net = toUnits(totals?.net);
    return (
        <SummaryCard
            title={t("balances.position", { currency })}
            figures={SIDES.map(side => ({
                label: t(`balances.sides.${side}`),
                value: money(totals?.[side]),
            }))}
        >
            <Txt tone="white" weight="semibold" align="center">
                {totals
                    ? t(netWords(net), {
                          amount: money(abs(net), { code: true }),
                      })
                    : t("balances.net.unknown", { currency })}
            </Txt>
            <UnknownNote items={totals ? [totals] : []} tone="white" />
        </SummaryCard>
    );
};

const Summary = () => {
    const { t } = useTranslation();
    const refresh = useRefresh();
    const company = useActiveCompany();
    const balances = useBalances();
    const [chosen, choose] = useState(null);
    /** Each section offers its own currencies, and all of them follow one choice. */
    const among = currencies => {
        const currency = currencyFrom(currencies, chosen);
        const control = (
            <CurrencyChips
                currencies={currencies}
                value={currency}
                onChange={choose}
            />
        );
        return { company, currency, control };
    };
    const known = among(balances.data?.items.map(item => item.currency) ?? []);

    return (
        <ScrollBody onRefresh={refresh}>
            <QueryView
                query={balances}
                isEmpty={({ items }) => items.length === 0}
                compact={company.hasOperations}
                empty={{
                    icon: "scale-balance",
                    title: t("balances.none"),
                    hint: t("common.appearsAfterSync"),
                }}
            >
                {({ items }) =>
                    balanceFieldsOf(company).map(({ currency }) => (
                        <Position
                            key={currency}
                            currency={currency}
                            totals={items.find(it => it.currency === currency)}
                        />
                    ))
                }
            </QueryView>
            {company.hasOperations ? (
                <CashFlowSection {...among(company.currencies)} />
            ) : null}
            {known.currency ? (
                <>
                    {SIDES.map(side => (
                        <AgeingSection key={side} side={side} {...known} />
                    ))}
                    {SIDES.map(side => (
                        <LargestSection key={side} side={side} {...known} />
                    ))}
                    <HistorySection {...known} />
                </>
            ) : null}
        </ScrollBody>
    );
};

export default Summary;
