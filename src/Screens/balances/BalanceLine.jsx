import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { coveredPart } from "../../../core/coverage";
import { earlier } from "../../../core/days";
import { toUnits } from "../../../core/money";
import { chartPeriod } from "../../../core/periods";
import { useBalanceLine } from "../../Api/ledger";
import Card from "../../Components/Card";
import Chart from "../../Components/Chart/Chart";
import QueryView from "../../Components/QueryView";
import { withSteps } from "./chartSteps";
import { standingOf } from "./standing";

const Line = ({ reply, period, company, kind }) => {
    const { t } = useTranslation();
    const { firstDay, lastDay } = company;
    const series = useMemo(() => {
        const moved = new Map(reply.items.map(it => [it.date, it.balance]));
        const balances = [];
        let balance = reply.opening;
        for (const step of period.steps) {
            balance = moved.get(step.date) ?? balance;
            balances.push(
                coveredPart(step, { firstDay, lastDay }) ? balance : null,
            );
        }
        const standings = balances.map(it => standingOf(kind, it));
        return [
            {
                tone: "blue",
                plot: balances.map(toUnits),
                values: standings.map(it => it.size),
                labelOf: index =>
                    t(
                        balances[index]
                            ? standings[index].words
                            : "balances.statement.balance",
                    ),
            },
        ];
    }, [t, reply, period, kind, firstDay, lastDay]);
    return (
        <Chart
            testID="balance-line"
            label={t("balances.ledger.chart", { currency: reply.currency })}
            dates={period.dates}
            by={period.by}
            currency={reply.currency}
            series={series}
        />
    );
};

/** A party's balance at the end of each day or month of the ledger's range. */
const BalanceLine = ({ company, party, range }) => {
    const { t } = useTranslation();
    const today = company.lastKnownDay;
    const {
        currency,
        to = today,
        from = earlier(company.firstDay ?? to, to),
    } = range;
    const period = useMemo(
        () => withSteps(chartPeriod({ from, to }, today)),
        [from, to, today],
    );
    return (
        <Card>
            <QueryView
                compact
                notice={false}
                query={useBalanceLine(party.id, currency, period)}
                isEmpty={reply =>
                    reply.opening === null || !coveredPart(period, company)
                }
                empty={{
                    icon: "chart-line",
                    title: t("balances.noDataInPeriod"),
                    hint: t("common.appearsAfterSync"),
                }}
            >
                {reply => (
                    <Line
                        reply={reply}
                        period={period}
                        company={company}
                        kind={party.kind}
                    />
                )}
            </QueryView>
        </Card>
    );
};

export default BalanceLine;
