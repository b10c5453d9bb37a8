import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SIDES } from "../../../core/balances";
import { toUnits } from "../../../core/money";
import { useBalanceHistory } from "../../Api/balances";
import { SIDE_TONES } from "../../Components/BalanceTotals";
import Chart from "../../Components/Chart/Chart";
import QueryView from "../../Components/QueryView";
import Section from "../../Components/Section";
import Txt from "../../Components/Txt";
import { rowsByDate, usePeriod } from "./chartSteps";

const History = ({ items, period, currency }) => {
    const { t } = useTranslation();
    const series = useMemo(() => {
        const rows = rowsByDate(items, currency);
        const lineOf = name => ({
            label: t(`balances.sides.${name}`),
            values: period.dates.map(date => toUnits(rows.get(date)?.[name])),
        });
        return [
            ...SIDES.map(side => ({ ...lineOf(side), tone: SIDE_TONES[side] })),
            { ...lineOf("net"), tone: "blue", signed: true },
        ];
    }, [t, items, period, currency]);
    const isNew = series[0].values.filter(it => it !== null).length < 2;
    return (
        <>
            <Chart
                testID="balance-history"
                label={t("balances.history.chart", { currency })}
                dates={period.dates}
                by={period.by}
                currency={currency}
                series={series}
            />
            {isNew ? (
                <Txt variant="caption" tone="muted">
                    {t("balances.history.recorded")}
                </Txt>
            ) : null}
        </>
    );
};

const HistorySection = ({ company, currency, control }) => {
    const { t } = useTranslation();
    const [period, chips] = usePeriod(company);
    return (
        <Section
            title={t("balances.history.title")}
            hint={t(`balances.history.by.${period.by}`)}
            control={control}
        >
            {chips}
            <QueryView
                compact
                notice={false}
                query={useBalanceHistory(period)}
                isEmpty={({ items }) =>
                    !items.some(row => row.currency === currency)
                }
                empty={{
                    icon: "chart-line",
                    title: t("balances.noDataInPeriod"),
                    hint: t("balances.history.recorded"),
                }}
            >
                {({ items }) => (
                    <History
                        items={items}
                        period={period}
                        currency={currency}
                    />
                )}
            </QueryView>
        </Section>
    );
};

export default HistorySection;
