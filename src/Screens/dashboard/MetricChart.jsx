import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { coveredPart } from "../../../core/coverage";
import { endOfMonth } from "../../../core/days";
import { figuresByStep, rangeBefore } from "../../../core/periodFigures";
import Chart from "../../Components/Chart/Chart";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { METRIC_LOOKS, useOpenOperations } from "./metrics";

/** Adds to each day or month its `name`, and whether it is only a part of one. */
const describeSteps = (reply, range, currency, { today, format, t }) =>
    figuresByStep(reply, range, currency).map(step => {
        const isDaily = range.by === "day";
        const whole = (isDaily ? format.longDay : format.month)(step.date);
        const { from, to } = coveredPart(step, reply) ?? step;
        const isPart =
            !isDaily && (from !== step.date || to !== endOfMonth(step.date));
        const isRunning = to === today && from === step.date;
        const isUnfinished = step.figures !== null && (isRunning || isPart);
        const name = isRunning
            ? t("dashboard.charts.unfinished", { date: whole })
            : t("dashboard.charts.partOfMonth", {
                  dates: format.range(from, to),
              });
        return {
            ...step,
            isUnfinished,
            title: isUnfinished ? name : whole,
            name: isDaily || isPart ? format.range(from, to) : whole,
        };
    });

const MetricChart = ({
    company,
    period,
    metric,
    currency,
    storeId,
    reply,
    replyBefore,
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    const openOperations = useOpenOperations();
    const { today } = company;
    const name = t(`dashboard.metrics.${metric}`);

    const { steps, ...lines } = useMemo(() => {
        const context = { today, format, t };
        const now = describeSteps(reply, period, currency, context);
        const before = describeSteps(
            replyBefore,
            rangeBefore(period),
            currency,
            context,
        );
        const valuesOf = list =>
            list.map(step => step.figures?.[metric] ?? null);
        const isEstimated = index =>
            metric === "profit" && now[index].figures?.profitEstimated;
        const current = {
            values: valuesOf(now),
            tone: METRIC_LOOKS[metric].tone,
            labelOf: index =>
                isEstimated(index)
                    ? t("dashboard.charts.estimatedProfit")
                    : name,
        };
        const previous = {
            values: valuesOf(before),
            tone: "grey",
            faint: true,
            labelOf: index => before[index].name,
        };
        return {
            steps: now,
            dates: now.map(step => step.date),
            series: before.some(step => step.figures)
                ? [current, previous]
                : [current],
            unfinished: now.flatMap((step, index) =>
                step.isUnfinished ? [index] : [],
            ),
        };
    }, [reply, replyBefore, period, metric, name, currency, today, format, t]);

    const isDaily = period.by === "day";
    const actionOf = index => ({
        icon: "format-list-bulleted",
        label: t(
            isDaily ? "dashboard.charts.openDay" : "dashboard.charts.openMonth",
        ),
        disabled: steps[index].figures === null,
        onPress: () =>
            openOperations(metric, steps[index], { storeId, currency }),
    });

    return (
        <>
            <Chart
                {...lines}
                label={t(
                    isDaily
                        ? "dashboard.charts.perDay"
                        : "dashboard.charts.perMonth",
                    { metric: name, currency },
                )}
                by={period.by}
                currency={currency}
                titleOf={index => steps[index].title}
                actionOf={company.hasOperations ? actionOf : undefined}
            />
            <Txt variant="caption" tone="muted" align="center">
                {[
                    t("dashboard.charts.hint"),
                    lines.unfinished.length > 0 && t("dashboard.charts.dotted"),
                ]
                    .filter(Boolean)
                    .join(" ")}
            </Txt>
        </>
    );
};

export default MetricChart;
