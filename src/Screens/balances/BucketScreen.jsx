import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BUCKETS } from "../../../core/ageing";
import { balanceFieldsOf, SIDES } from "../../../core/balances";
import { useBucketParties } from "../../Api/balances";
import { useActiveCompany } from "../../Api/companies";
import { SIDE_TONES } from "../../Components/BalanceTotals";
import Card from "../../Components/Card";
import Chips from "../../Components/Chips";
import FigureStrip from "../../Components/FigureStrip";
import PagedList from "../../Components/PagedList";
import StackScreen from "../../Components/StackScreen";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { useRefresh } from "../../Components/useRefresh";
import { space } from "../../Config/theme";
import DebtRow from "./DebtRow";

const among = (choices, value) =>
    choices.includes(value) ? value : choices[0];

const BucketScreen = ({ navigation, route: { params = {} } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const refresh = useRefresh();
    const company = useActiveCompany();
    const side = among(SIDES, params.side);
    const bucket = among(BUCKETS, params.bucket);
    const currency = among(
        balanceFieldsOf(company).map(it => it.currency),
        params.currency,
    );
    const list = useBucketParties({ side, bucket, currency });

    const header = (
        <>
            <Chips
                wrap
                label={t("balances.ageing.age")}
                options={BUCKETS.map(value => ({
                    value,
                    label: t(`balances.buckets.${value}`),
                }))}
                value={bucket}
                onChange={next => navigation.setParams({ bucket: next })}
            />
            {list.head?.count > 0 ? (
                <FigureStrip
                    figures={[
                        {
                            label: t("balances.ageing.accounts"),
                            value: format.count(list.head.count),
                        },
                        {
                            label: t(`balances.totals.${side}`),
                            value: format.money(list.head.total, currency, {
                                exact: true,
                                code: true,
                            }),
                            tone: SIDE_TONES[side],
                        },
                    ]}
                />
            ) : null}
            <Txt variant="caption" tone="muted">
                {t("balances.ageing.partOnly")}
            </Txt>
        </>
    );

    return (
        <StackScreen
            title={t(`balances.ageing.${side}`)}
            subtitle={currency}
            onRefresh={refresh}
        >
            <PagedList
                list={list}
                header={header}
                empty={{
                    icon: "check",
                    tone: "green",
                    title: t("balances.ageing.empty"),
                }}
                renderItem={({ item }) => (
                    <Card style={styles.card}>
                        <DebtRow item={item} side={side} currency={currency} />
                    </Card>
                )}
            />
        </StackScreen>
    );
};

export default BucketScreen;

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
