import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { balanceFieldsOf } from "../../../core/balances";
import { toUnits } from "../../../core/money";
import { FIRST_SORT, useParties, usePartyTotals } from "../../Api/balances";
import { useActiveCompany } from "../../Api/companies";
import BalanceTotals from "../../Components/BalanceTotals";
import PagedList from "../../Components/PagedList";
import QueryView from "../../Components/QueryView";
import StoredSearchNotice from "../../Components/StoredSearchNotice";
import Txt from "../../Components/Txt";
import { useDebounced } from "../../Components/useDebounced";
import PartyCard from "./PartyCard";
import PartyFilters, { sortOptions } from "./PartyFilters";
import { leadingCurrency } from "./standing";
import Strip from "./Strip";
import UnknownNote from "./UnknownNote";

// Another filter's totals keep the strip's place, but are never read as this one's.
const WAITING = { "aria-hidden": true, style: { opacity: 0 } };

const Totals = ({ query }) => (
    <QueryView compact notice={false} query={query}>
        {({ items }) => (
            <Strip
                testID="party-totals"
                {...(query.isPlaceholderData && WAITING)}
            >
                <BalanceTotals items={items} />
                <UnknownNote items={items} />
            </Strip>
        )}
    </QueryView>
);

const PartyList = ({ kind }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const company = useActiveCompany();
    const [filter, setFilter] = useState({
        kind,
        text: "",
        status: null,
        sort: FIRST_SORT,
    });
    const { status, sort } = filter;
    const q = useDebounced(filter.text.trim());
    const list = useParties({ kind, status, sort, q });
    const totals = usePartyTotals({ kind, status, q });
    const change = part => setFilter(old => ({ ...old, ...part }));

    const open = useCallback(
        party => {
            const sorted = balanceFieldsOf(company).find(
                it => it.field === sort,
            );
            const currency =
                sorted && toUnits(party[sort])
                    ? sorted.currency
                    : leadingCurrency(company, party);
            navigation.navigate("Ledger", { partyId: party.id, currency });
        },
        [navigation, company, sort],
    );
    const renderItem = useCallback(
        ({ item }) => (
            <PartyCard company={company} party={item} onOpen={open} />
        ),
        [company, open],
    );

    const empty =
        q || status
            ? {
                  icon: "account-search-outline",
                  title: t(
                      list.storedCount
                          ? "balances.noStoredMatch"
                          : "common.noMatches",
                  ),
                  action: {
                      label: t("balances.showAll"),
                      onPress: () => change({ text: "", status: null }),
                  },
              }
            : {
                  icon: "account-group-outline",
                  title: t(`balances.${kind}.none`),
                  hint: t("common.appearsAfterSync"),
              };

    const summary = list.storedCount ? (
        <StoredSearchNotice list={list} />
    ) : (
        list.items.length > 0 && (
            <>
                <Totals query={totals} />
                <Txt variant="caption" tone="muted">
                    {
                        sortOptions(company, t).find(it => it.value === sort)
                            .label
                    }
                </Txt>
            </>
        )
    );

    return (
        <PagedList
            list={list}
            renderItem={renderItem}
            empty={empty}
            header={
                <>
                    <PartyFilters
                        company={company}
                        filter={filter}
                        counts={totals.data?.counts}
                        onChange={change}
                    />
                    {summary}
                </>
            }
        />
    );
};

export default PartyList;
