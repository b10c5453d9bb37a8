import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { coveredPart } from "../../../core/coverage";
import { endOfMonth } from "../../../core/days";
import { figuresByStep, rangeBefore } from "../../../core/periodFigures";
import Chart from "../../Components/Chart/Chart";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { METRIC_LOOKS, useOpenOperations } from "./metrics";

/** Adds the days of each step that are `known`, and whether it `isPart` of a month or `isRunning`. */
const stepsIn = (reply, range, currency, today) =>
    figuresByStep(reply, range, currency).map(step => {
        const known = coveredPart(step, reply) ?? step;
        const hasStart = known.from === step.date;
        const isWhole =
            range.by === "day" ||
            (hasStart && known.to === endOfMonth(step.date));
        const hasData = step.figures !== null;
        return {
            ...step,
            known,
            isPart: hasData && !isWhole,
            isRunning: hasData && hasStart && known.to === today,
        };
    });

const datesOf = ({ date, known, isPart }, by, format) =>
    by === "day" || isPart
        ? format.range(known.from, known.to)
        : format.month(date);

const titleOf = (step, by, format, t) => {
    const date = (by === "day" ? format.longDay : format.month)(step.date);
    if (step.isRunning) return t("dashboard.charts.unfinished", { date });
    return step.isPart
        ? t("dashboard.charts.partOfMonth", {
              dates: datesOf(step, by, format),
          })
        : date;
};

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
        const now = stepsIn(reply, period, currency, today);
        const before = stepsIn(
            replyBefore,
            rangeBefore(period),
            currency,
            today,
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
            labelOf: index => datesOf(before[index], period.by, format),
        };
        return {
            steps: now,
            dates: now.map(step => step.date),
            series: before.some(step => step.figures)
                ? [current, previous]
                : [current],
            unfinished: now.flatMap((step, index) =>
                step.isRunning || step.isPart ? [index] : [],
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
                titleOf={index => titleOf(steps[index], period.by, format, t)}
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
