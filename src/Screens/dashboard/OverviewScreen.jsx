import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { METRICS } from "../../../core/figures";
import { comparePeriod, growthOf } from "../../../core/periodFigures";
import { DASHBOARD_PERIODS, dashboardPeriod } from "../../../core/periods";
import { selectCompany, useCompanies } from "../../Api/companies";
import { usePeriodSummaries } from "../../Api/summaries";
import Button from "../../Components/Button";
import QueryView from "../../Components/QueryView";
import ScrollBody from "../../Components/ScrollBody";
import StackScreen from "../../Components/StackScreen";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { useOpenTab } from "../../Components/useOpenTab";
import { useRefresh } from "../../Components/useRefresh";
import { colors, space } from "../../Config/theme";
import Amount from "./Amount";
import Change from "./Change";
import CoverageNote from "./CoverageNote";
import PeriodChips from "./PeriodChips";
import Section from "../../Components/Section";
import { LastSynced } from "./SyncState";

const CurrencyFigures = ({ row: { currency, now, before } }) => {
    const { t } = useTranslation();
    const labelOf = metric =>
        t(
            metric === "profit" && now.profitEstimated
                ? "dashboard.charts.estimatedProfit"
                : `dashboard.metrics.${metric}`,
        );
    return (
        <View style={styles.currency}>
            {METRICS.map(metric => (
                <View key={metric} style={styles.line}>
                    <View style={styles.words}>
                        <Txt tone="muted" style={styles.label}>
                            {labelOf(metric)}
                        </Txt>
                        <View>
                            <Change
                                metric={metric}
                                percent={growthOf(now, before, metric).percent}
                            />
                        </View>
                    </View>
                    <Amount
                        value={now[metric]}
                        currency={currency}
                        style={styles.amount}
                    />
                </View>
            ))}
        </View>
    );
};

/** Each company has its own today, and so its own dates for a period. */
const CompanyCard = ({ company, periodName }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const openTab = useOpenTab();
    const period = dashboardPeriod(periodName, company.today, company.timeZone);
    const queries = usePeriodSummaries(company, period);
    const knownRows = replies =>
        comparePeriod(company, period, replies).filter(row => row.now);
    const open = () => {
        openTab("Dashboard");
        selectCompany(company.id);
    };
    return (
        <Section
            testID={`company-${company.id}`}
            title={company.name}
            hint={format.range(period.from, period.to)}
        >
            <LastSynced company={company} />
            <QueryView
                compact
                query={queries}
                isEmpty={replies => knownRows(replies).length === 0}
                empty={{
                    title: t("dashboard.charts.empty"),
                    hint: t("common.appearsAfterSync"),
                }}
            >
                {replies => (
                    <>
                        <CoverageNote period={period} coverage={replies[0]} />
                        {knownRows(replies).map(row => (
                            <CurrencyFigures key={row.currency} row={row} />
                        ))}
                    </>
                )}
            </QueryView>
            <Button
                kind="plain"
                label={t("dashboard.overview.open")}
                onPress={open}
                style={styles.open}
            />
        </Section>
    );
};

const OverviewScreen = ({ route: { params } }) => {
    const { t } = useTranslation();
    const refresh = useRefresh();
    const companies = useCompanies();
    const [periodName, setPeriodName] = useState(
        DASHBOARD_PERIODS.includes(params?.period) ? params.period : "day",
    );
    return (
        <StackScreen title={t("dashboard.overview.title")} onRefresh={refresh}>
            <ScrollBody onRefresh={refresh}>
                <PeriodChips value={periodName} onChange={setPeriodName} />
                {companies.map(company => (
                    <CompanyCard
                        key={company.id}
                        company={company}
                        periodName={periodName}
                    />
                ))}
            </ScrollBody>
        </StackScreen>
    );
};

export default OverviewScreen;

const styles = StyleSheet.create({
    currency: {
        gap: space.xs,
        marginTop: space.xs,
        paddingTop: space.sm,
        borderTopWidth: 1,
        borderTopColor: colors.rule,
    },
    line: {
        minHeight: 24,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    words: {
        flexGrow: 1,
        flexBasis: 90,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.xs,
    },
    label: { minWidth: 76, flexShrink: 1 },
    amount: { marginStart: "auto" },
    open: { marginBottom: -space.sm },
});
