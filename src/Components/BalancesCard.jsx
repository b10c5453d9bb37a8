import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useBalances } from "../Api/balances";
import { space } from "../Config/theme";
import BalanceTotals from "./BalanceTotals";
import Card from "./Card";
import Icon from "./Icon";
import IconTile from "./IconTile";
import QueryView from "./QueryView";
import Txt from "./Txt";
import { useOpenTab } from "./useOpenTab";

/** Receivable and payable as last synced. A company that sends no balances has no card. */
const BalancesCard = () => {
    const { t } = useTranslation();
    const openTab = useOpenTab();
    const query = useBalances();
    if (query.data?.items.length === 0) return null;
    return (
        <Card
            testID="balances-card"
            onPress={
                query.data &&
                (() => openTab("Balances", { segment: "summary" }))
            }
            style={styles.card}
        >
            <View style={styles.head}>
                <IconTile icon="scale-balance" tone="teal" />
                <View style={styles.words}>
                    <Txt variant="subtitle" weight="semibold">
                        {t("balances.card.title")}
                    </Txt>
                    <Txt variant="caption" tone="muted">
                        {t("balances.card.hint")}
                    </Txt>
                </View>
                {query.data ? <Icon name="chevron-right" /> : null}
            </View>
            <QueryView compact notice={false} query={query}>
                {({ items }) => <BalanceTotals items={items} />}
            </QueryView>
        </Card>
    );
};

export default BalancesCard;

const styles = StyleSheet.create({
    card: { gap: 12 },
    head: { flexDirection: "row", alignItems: "center", gap: 12 },
    words: { flex: 1, gap: space.xxs },
});
