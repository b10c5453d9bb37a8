import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { dayOf } from "../../../core/days";
import { toUnits } from "../../../core/money";
import Card from "../../Components/Card";
import Icon from "../../Components/Icon";
import Money from "../../Components/Money";
import {
    OPERATION_LOOK,
    operationNameKey,
} from "../../Components/operationLook";
import Pill from "../../Components/Pill";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { colors, radius, space, tones } from "../../Config/theme";
import { movementNote } from "./movementText";
import { standingOf } from "./standing";

const BalanceAfter = ({ kind, balance, currency }) => {
    const { t } = useTranslation();
    const { words, size } = standingOf(kind, balance);
    return (
        <View style={[styles.line, styles.after]}>
            <Txt variant="caption" tone="muted" style={styles.words}>
                {t("balances.ledger.balanceAfter", { words: t(words) })}
            </Txt>
            <Money
                exact
                value={size}
                currency={currency}
                weight="semibold"
                style={styles.end}
            />
        </View>
    );
};

const MovementRow = ({ row, kind, currency, today }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const { tone } = OPERATION_LOOK[row.type];
    const name = t(operationNameKey(row));
    const note = movementNote(row, currency, t, format);
    return (
        <Card
            testID="movement"
            stripe={tone}
            onPress={() =>
                navigation.push("Operation", { operationId: row.operationId })
            }
            style={styles.card}
        >
            <View style={styles.line}>
                <View style={styles.words}>
                    <Txt weight="semibold">
                        {row.number
                            ? t("balances.ledger.numbered", {
                                  name,
                                  number: row.number,
                              })
                            : name}
                    </Txt>
                    <Txt variant="caption" tone="muted">
                        {format.dateTime(row.date)}
                    </Txt>
                </View>
                <View
                    style={[
                        styles.change,
                        styles.end,
                        { backgroundColor: tones[tone].tint },
                    ]}
                >
                    <Icon
                        name={
                            toUnits(row.change) > 0n ? "arrow-up" : "arrow-down"
                        }
                        size={14}
                        tone={tone}
                    />
                    <Money
                        exact
                        signed
                        value={row.change}
                        currency={currency}
                        tone={tone}
                    />
                </View>
            </View>
            {note ? (
                <Txt variant="caption" tone="muted">
                    {note}
                </Txt>
            ) : null}
            {dayOf(row.date) > today ? (
                <Pill
                    tone="amber"
                    icon="clock-outline"
                    label={t("balances.ledger.future")}
                />
            ) : null}
            {row.balance === null ? null : (
                <BalanceAfter
                    kind={kind}
                    balance={row.balance}
                    currency={currency}
                />
            )}
        </Card>
    );
};

export default memo(MovementRow);

const styles = StyleSheet.create({
    card: { gap: 6, paddingVertical: 10, paddingStart: 12 },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
    end: { maxWidth: "100%", marginStart: "auto" },
    change: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.card,
    },
    after: { paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.rule },
});
