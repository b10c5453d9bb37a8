import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { METRICS } from "../../../core/figures";
import { figuresOver, rangeBefore } from "../../../core/periodFigures";
import { chartPeriod } from "../../../core/periods";
import { useActiveCompany } from "../../Api/companies";
import {
    FIRST_CHART_RANGE,
    useLatestDay,
    usePeriodSummaries,
} from "../../Api/summaries";
import Card from "../../Components/Card";
import RangeChips from "../../Components/Chart/RangeChips";
import Chips from "../../Components/Chips";
import QueryView from "../../Components/QueryView";
import ScrollBody from "../../Components/ScrollBody";
import Segments from "../../Components/Segments";
import StackScreen from "../../Components/StackScreen";
import { useRefresh } from "../../Components/useRefresh";
import { space } from "../../Config/theme";
import ChartSummary from "./ChartSummary";
import CoverageNote from "./CoverageNote";
import CurrencyChips, { currencyFrom } from "../../Components/CurrencyChips";
import MetricChart from "./MetricChart";
import { metricOptions } from "./metrics";
import StoreChip, { storeOf } from "./StoreChip";

const NARROWEST_SEGMENTS = 360;

/** Chips slide sideways where four segments would not fit on one line. */
const MetricChoice = props => {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < NARROWEST_SEGMENTS ? (
        <Chips {...props} />
    ) : (
        <Segments {...props} />
    );
};

const ChartsScreen = ({ route: { params = {} } }) => {
    const { t } = useTranslation();
    const refresh = useRefresh();
    const company = useActiveCompany();
    const latestDay = useLatestDay(company);
    const [range, setRange] = useState(FIRST_CHART_RANGE);
    const [metric, setMetric] = useState(
        METRICS.includes(params.metric) ? params.metric : "sales",
    );
    const [chosenCurrency, setCurrency] = useState(params.currency);
    const [chosenStoreId, setStoreId] = useState(params.storeId);

    const currency = currencyFrom(company.currencies, chosenCurrency);
    const storeId = storeOf(company, chosenStoreId)?.id;
    const period = useMemo(
        () => chartPeriod(range, latestDay),
        [range, latestDay],
    );
    const queries = usePeriodSummaries(company, period, storeId);
    const subject = { period, metric, currency };

    return (
        <StackScreen
            title={t("dashboard.charts.title")}
            subtitle={company.name}
            onRefresh={refresh}
        >
            <ScrollBody onRefresh={refresh} style={styles.body}>
                <MetricChoice
                    label={t("dashboard.metric")}
                    options={metricOptions(t)}
                    value={metric}
                    onChange={setMetric}
                />
                <View>
                    <RangeChips
                        value={range}
                        onChange={setRange}
                        today={latestDay}
                        min={company.firstDay}
                    />
                    <View style={styles.filters}>
                        <CurrencyChips
                            currencies={company.currencies}
                            value={currency}
                            onChange={setCurrency}
                        />
                        <StoreChip
                            company={company}
                            value={storeId}
                            onChange={setStoreId}
                        />
                    </View>
                </View>
                <QueryView
                    query={queries}
                    isEmpty={([reply]) => !figuresOver(reply, period, currency)}
                    empty={{
                        icon: "chart-line",
                        title: t("dashboard.charts.empty"),
                        hint: t("common.appearsAfterSync"),
                    }}
                >
                    {([reply, replyBefore]) => (
                        <>
                            <Card style={styles.card}>
                                <ChartSummary
                                    {...subject}
                                    now={figuresOver(reply, period, currency)}
                                    before={figuresOver(
                                        replyBefore,
                                        rangeBefore(period),
                                        currency,
                                    )}
                                />
                                <MetricChart
                                    {...subject}
                                    company={company}
                                    storeId={storeId}
                                    reply={reply}
                                    replyBefore={replyBefore}
                                />
                            </Card>
                            <CoverageNote period={period} coverage={reply} />
                        </>
                    )}
                </QueryView>
            </ScrollBody>
        </StackScreen>
    );
};

export default ChartsScreen;

const styles = StyleSheet.create({
    body: { gap: space.sm },
    filters: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
    card: { gap: 12 },
});
