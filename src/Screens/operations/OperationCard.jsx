import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import Money from "../../Components/Money";
import {
    OPERATION_LOOK,
    operationNameKey,
} from "../../Components/operationLook";
import Pill from "../../Components/Pill";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { space } from "../../Config/theme";

const OperationCard = ({ operation, onOpen }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { id, type, number, date, partyId, partyName, currency, total } =
        operation;
    const name = t(operationNameKey(operation));
    return (
        <Card testID="operation" style={styles.card} onPress={() => onOpen(id)}>
            <View style={styles.words}>
                <Txt weight="semibold">{number ?? name}</Txt>
                {partyId ? (
                    <Txt numberOfLines={2}>{partyName ?? partyId}</Txt>
                ) : null}
                <Txt variant="caption" tone="muted">
                    {format.dateTime(date)}
                </Txt>
            </View>
            <View style={styles.end}>
                <Money
                    code
                    value={total}
                    currency={currency}
                    tone={total.startsWith("-") ? "red" : "ink"}
                />
                <Pill
                    label={name}
                    tone={OPERATION_LOOK[type].tone}
                    style={styles.pill}
                />
            </View>
        </Card>
    );
};

export default memo(OperationCard);

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: space.sm,
        paddingVertical: 12,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: space.xxs },
    end: {
        maxWidth: "100%",
        marginStart: "auto",
        alignItems: "flex-end",
        gap: space.xs,
    },
    pill: { alignSelf: "flex-end" },
});
