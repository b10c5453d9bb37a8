import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { coveredPart } from "../../../core/coverage";
import { sum, toUnits } from "../../../core/money";
import { useCashFlow } from "../../Api/balances";
import Chart from "../../Components/Chart/Chart";
import FigureStrip from "../../Components/FigureStrip";
import QueryView from "../../Components/QueryView";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import Section from "../../Components/Section";
import CashFlowMarks from "./CashFlowMarks";
import { rowsByDate, usePeriod } from "./chartSteps";

const FLOWS = ["receipts", "payments", "net"];

const toneOfNet = net => {
    if (net === 0n) return "ink";
    return net > 0n ? "green" : "red";
};

const PeriodTotals = ({ rows, currency }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const figures = FLOWS.map(flow => {
        const total = sum([...rows.values()].map(row => toUnits(row[flow])));
        const signed = flow === "net";
        return {
            label: t(`balances.cashFlow.totals.${flow}`),
            value: format.money(total, currency, { exact: true, signed }),
            tone: signed ? toneOfNet(total) : "ink",
        };
    });
    return <FigureStrip figures={figures} />;
};

const CashFlow = ({ reply, period, currency }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const rows = useMemo(
        () => rowsByDate(reply.items, currency),
        [reply, currency],
    );
    const series = useMemo(() => {
        const [receipts, payments, net] = FLOWS.map(flow => ({
            label: t(`balances.cashFlow.${flow}`),
            values: period.steps.map(
                step =>
                    toUnits(rows.get(step.date)?.[flow]) ??
                    (coveredPart(step, reply) ? 0n : null),
            ),
        }));
        return [
            { ...receipts, tone: "green" },
            {
                ...payments,
                tone: "red",
                plot: payments.values.map(it => it && -it),
            },
            { ...net, tone: "grey", signed: true },
        ];
    }, [t, period, rows, reply]);

    const actionOf = index => {
        const { date, from, to } = period.steps[index];
        const params = { type: "receipt,payment", from, to, currency };
        return {
            label: t("balances.cashFlow.open"),
            disabled: !rows.has(date),
            onPress: () => navigation.navigate("Operations", params),
        };
    };
    const titleOf = index => {
        const { date, from, to } = period.steps[index];
        return period.by === "day"
            ? format.longDay(date)
            : format.range(from, to);
    };
    const covered = coveredPart(period, reply);

    return (
        <>
            <PeriodTotals rows={rows} currency={currency} />
            {covered &&
            (covered.from > period.from || covered.to < period.to) ? (
                <Txt variant="caption" tone="amber">
                    {t("balances.cashFlow.partly", {
                        dates: format.range(covered.from, covered.to),
                    })}
                </Txt>
            ) : null}
            <Chart
                banded
                testID="cash-flow"
                label={t("balances.cashFlow.chart", { currency })}
                Marks={CashFlowMarks}
                {...{ currency, series, actionOf, titleOf }}
                dates={period.dates}
                by={period.by}
            />
        </>
    );
};

const CashFlowSection = ({ company, currency, control }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [period, chips] = usePeriod(company);
    return (
        <Section
            title={t("balances.cashFlow.title")}
            hint={format.range(period.from, period.to)}
            control={control}
        >
            {chips}
            <QueryView
                compact
                notice={false}
                query={useCashFlow(period)}
                isEmpty={reply => !coveredPart(period, reply)}
                empty={{
                    icon: "chart-bar",
                    title: t("balances.noDataInPeriod"),
                    hint: t("common.appearsAfterSync"),
                }}
            >
                {reply => (
                    <CashFlow
                        reply={reply}
                        period={period}
                        currency={currency}
                    />
                )}
            </QueryView>
        </Section>
    );
};

export default CashFlowSection;
