import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useActiveCompany } from "../../Api/companies";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import Money from "../../Components/Money";
import {
    OPERATION_LOOK,
    operationNameKey,
} from "../../Components/operationLook";
import RowGroup from "../../Components/RowGroup";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { radius, shadow, space } from "../../Config/theme";

const IdentityCard = ({ operation }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const { stores } = useActiveCompany();
    const { type, date, total, currency, storeId, partyId, partyKind, note } =
        operation;
    const openLedger = () => navigation.push("Ledger", { partyId, currency });
    return (
        <RowGroup style={styles.card}>
            <View style={styles.head}>
                <IconTile gradient {...OPERATION_LOOK[type]} />
                <View style={styles.words}>
                    <Txt variant="caption" tone="muted">
                        {t(operationNameKey(operation))} ·{" "}
                        {format.dateTime(date)}
                    </Txt>
                    <Money
                        exact
                        code
                        variant="title"
                        testID="operation-total"
                        value={total}
                        currency={currency}
                    />
                </View>
            </View>
            {partyId ? (
                <ListRow
                    icon="account-outline"
                    title={operation.partyName ?? partyId}
                    hint={t(`operations.party.${partyKind ?? "unknown"}`)}
                    onPress={partyKind ? openLedger : undefined}
                />
            ) : null}
            {storeId ? (
                <ListRow
                    icon="storefront-outline"
                    tone="teal"
                    title={
                        stores.find(it => it.id === storeId)?.name ?? storeId
                    }
                    hint={t("common.store")}
                />
            ) : null}
            {note ? (
                <ListRow
                    icon="note-text-outline"
                    tone="amber"
                    title={note}
                    hint={t("operations.note")}
                />
            ) : null}
        </RowGroup>
    );
};

export default IdentityCard;

const styles = StyleSheet.create({
    card: { borderRadius: radius.feature, ...shadow.raised },
    head: {
        flexDirection: "row",
        alignItems: "center",
        gap: 12,
        padding: space.md,
    },
    words: { flex: 1 },
});
