import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { balanceFieldsOf, balanceIn } from "../../../core/balances";
import { useActiveCompany } from "../../Api/companies";
import { useLedger, useParty } from "../../Api/ledger";
import FreshnessNotice from "../../Components/FreshnessNotice";
import PagedList from "../../Components/PagedList";
import QueryView from "../../Components/QueryView";
import Segments from "../../Components/Segments";
import StackScreen from "../../Components/StackScreen";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { useRefresh } from "../../Components/useRefresh";
import { space } from "../../Config/theme";
import CurrencyChips from "../../Components/CurrencyChips";
import BalanceLine from "./BalanceLine";
import { LedgerEnds, LedgerStart } from "./LedgerEnds";
import LedgerRange, { ALL_TIME, daysOf, rangeText } from "./LedgerRange";
import MovementRow from "./MovementRow";
import PartyAgeing from "./PartyAgeing";
import PartyHeader from "./PartyHeader";
import { leadingCurrency } from "./standing";

const VIEWS = ["movements", "ageing", "trend"];
const CURRENCY = /^[A-Z]{3}$/;
// The other views are all header, and have no rows to call empty.
const NO_LIST = { rows: [], ListEmptyComponent: null };

const Ledger = ({
    company,
    party,
    list,
    range,
    rangeChips,
    onCurrency,
    notice,
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [view, setView] = useState(VIEWS[0]);
    const { currency } = range;
    const { kind } = party;
    const { today } = company;
    const own = balanceFieldsOf(company).map(it => it.currency);
    const currencies = [
        ...new Set([...own, ...party.movedCurrencies, currency]),
    ];
    const renderItem = useCallback(
        ({ item }) => (
            <MovementRow
                row={item}
                kind={kind}
                currency={currency}
                today={today}
            />
        ),
        [kind, currency, today],
    );
    const { head } = list;
    const hasLater =
        range.to >= today &&
        head?.closing !== balanceIn(company, party, currency);

    const header = (
        <>
            {notice}
            <PartyHeader company={company} party={party} range={range} />
            <Segments
                label={t("balances.ledger.title")}
                options={VIEWS.map(value => ({
                    value,
                    label: t(`balances.ledger.views.${value}`),
                }))}
                value={view}
                onChange={setView}
            />
            <View>
                {view === "ageing" ? null : rangeChips}
                <View style={styles.scope}>
                    <CurrencyChips
                        currencies={currencies}
                        value={currency}
                        onChange={onCurrency}
                    />
                    {view !== "ageing" && range.from ? (
                        <Txt variant="caption" tone="muted">
                            {rangeText(range, t, format)}
                        </Txt>
                    ) : null}
                </View>
            </View>
            {view === "movements" && head ? (
                <LedgerEnds head={head} kind={kind} hasLater={hasLater} />
            ) : null}
            {view === "ageing" ? (
                <PartyAgeing
                    company={company}
                    party={party}
                    currency={currency}
                />
            ) : null}
            {view === "trend" ? (
                <BalanceLine company={company} party={party} range={range} />
            ) : null}
        </>
    );
    const movements = {
        list,
        empty: {
            icon: "book-open-variant",
            title: t("balances.ledger.empty", { currency }),
            hint: t(
                range.from
                    ? "balances.ledger.emptyHint"
                    : "common.appearsAfterSync",
            ),
        },
        footer: head && !list.hasNextPage && (
            <LedgerStart head={head} kind={kind} />
        ),
    };
    return (
        <PagedList
            notice={false}
            header={header}
            renderItem={renderItem}
            {...(view === "movements" ? movements : NO_LIST)}
        />
    );
};

const LedgerScreen = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const refresh = useRefresh();
    const company = useActiveCompany();
    const [choice, setChoice] = useState(ALL_TIME);
    const query = useParty(params.partyId);
    const party = query.data;
    const currency = CURRENCY.test(params.currency)
        ? params.currency
        : party && leadingCurrency(company, party);
    const range = { currency, ...daysOf(choice, company.today) };
    const list = useLedger(params.partyId, range);
    return (
        <StackScreen
            title={party?.name ?? t("balances.ledger.title")}
            subtitle={party && t(`balances.${party.kind}.one`)}
            onRefresh={refresh}
        >
            <QueryView notice={false} query={query}>
                {() => (
                    <Ledger
                        {...{ company, party, list, range }}
                        notice={<FreshnessNotice query={[query, list]} />}
                        rangeChips={
                            <LedgerRange
                                value={choice}
                                today={company.today}
                                onChange={setChoice}
                            />
                        }
                        onCurrency={next =>
                            navigation.setParams({ currency: next })
                        }
                    />
                )}
            </QueryView>
        </StackScreen>
    );
};

export default LedgerScreen;

const styles = StyleSheet.create({
    scope: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
});
