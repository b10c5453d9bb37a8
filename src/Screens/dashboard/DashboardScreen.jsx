import { memo, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useActiveCompany, useCompaniesQuery } from "../../Api/companies";
import { hasStoreFigures, usePeriodSummaries } from "../../Api/summaries";
import AttentionCard from "../../Components/AttentionCard";
import BalancesCard from "../../Components/BalancesCard";
import FreshnessNotice from "../../Components/FreshnessNotice";
import QueryView from "../../Components/QueryView";
import ScrollBody from "../../Components/ScrollBody";
import StateView from "../../Components/StateView";
import TabScreen from "../../Components/TabScreen";
import { useRefresh } from "../../Components/useRefresh";
import { space } from "../../Config/theme";
import Links from "./Links";
import PeriodBar from "./PeriodBar";
import PeriodChips from "./PeriodChips";
import RankingCard, { RANKINGS } from "./RankingCard";
import StoreChip, { storeOf } from "./StoreChip";
import StoresCard from "./StoresCard";
import { LastSynced, StaleBanner } from "./SyncState";
import Tiles from "./Tiles";
import { usePeriodChoice } from "./usePeriodChoice";

const NoFigures = ({ company }) => {
    const { t } = useTranslation();
    return (
        <>
            <FreshnessNotice query={useCompaniesQuery()} />
            <LastSynced company={company} />
            <StateView
                icon="chart-box-outline"
                title={t("dashboard.noDataYet")}
                hint={t("common.appearsAfterSync")}
            />
        </>
    );
};

const Figures = ({ company, choice, store, onStoreChange }) => {
    const { period, isOtherDay, choosePeriod, chooseDay } = choice;
    const queries = usePeriodSummaries(company, period, store?.id);
    return (
        <View style={styles.figures}>
            <PeriodChips
                value={period.name}
                isOtherDay={isOtherDay}
                onChange={choosePeriod}
            />
            <PeriodBar
                company={company}
                period={period}
                onDayChange={chooseDay}
            />
            <View style={styles.status}>
                <StoreChip
                    company={company}
                    value={store?.id}
                    onChange={onStoreChange}
                />
                <LastSynced company={company} />
            </View>
            <View style={styles.tiles}>
                <QueryView query={queries}>
                    {replies => (
                        <Tiles
                            company={company}
                            period={period}
                            storeId={store?.id}
                            replies={replies}
                        />
                    )}
                </QueryView>
            </View>
        </View>
    );
};

/** How things stand now, whatever the period and store. */
const Standing = memo(() => (
    <>
        <AttentionCard />
        <BalancesCard />
    </>
));

const Breakdowns = memo(({ store, ...scope }) => (
    <>
        {hasStoreFigures(scope.company) ? <StoresCard {...scope} /> : null}
        {RANKINGS.map(ranking => (
            <RankingCard
                key={ranking.name}
                {...scope}
                ranking={ranking}
                store={store}
            />
        ))}
    </>
));

const DashboardScreen = () => {
    const { t } = useTranslation();
    const refresh = useRefresh();
    const company = useActiveCompany();
    const choice = usePeriodChoice(company);
    const [storeId, setStoreId] = useState(null);
    const store = storeOf(company, storeId);
    // What lies below the fold is drawn after the tiles. Each card names its own dates.
    const laterPeriod = useDeferredValue(choice.period, null);
    const laterStore = useDeferredValue(store);

    return (
        <TabScreen title={t("tabs.dashboard")} onRefresh={refresh}>
            <ScrollBody onRefresh={refresh} style={styles.body}>
                <StaleBanner company={company} />
                {company.firstDay ? (
                    <Figures
                        company={company}
                        choice={choice}
                        store={store}
                        onStoreChange={setStoreId}
                    />
                ) : (
                    <NoFigures company={company} />
                )}
                <Links
                    company={company}
                    period={choice.period}
                    storeId={store?.id}
                />
                {laterPeriod && company.lastSyncAt ? <Standing /> : null}
                {laterPeriod && company.hasOperations ? (
                    <Breakdowns
                        company={company}
                        period={laterPeriod}
                        store={laterStore}
                    />
                ) : null}
            </ScrollBody>
        </TabScreen>
    );
};

export default DashboardScreen;

const styles = StyleSheet.create({
    body: { gap: 12, paddingTop: space.sm },
    figures: { gap: space.xs },
    status: {
        minHeight: space.xl,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        alignContent: "center",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
    // Keeps what follows from jumping up while another period loads.
    tiles: { minHeight: 280, gap: space.sm },
});
