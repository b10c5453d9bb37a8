import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import Notice from "../../Components/Notice";
import { useFormat } from "../../Components/useFormat";
import { space } from "../../Config/theme";
import { dial } from "../../Device/call";
import { shareText } from "../../Device/share";
import { standingsOf } from "./standing";

const PartyActions = ({ company, party, onStatement }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const standings = standingsOf(company, party);
    const amountsOn = side =>
        standings
            .filter(it => it.side === side)
            .map(it =>
                format.money(it.size, it.currency, { exact: true, code: true }),
            )
            .join(t("balances.reminder.and"));
    const [owed, credit] = ["receivable", "payable"].map(amountsOn);
    const reminder = () => {
        const values = {
            party: party.name,
            company: company.name,
            day: format.day(company.lastSyncAt),
        };
        return [
            t("balances.reminder.greeting", values),
            t("balances.reminder.owed", { ...values, amounts: owed }),
            credit && t("balances.reminder.credit", { amounts: credit }),
            t("balances.reminder.thanks"),
        ]
            .filter(Boolean)
            .join("\n");
    };
    const call = useMutation({ mutationFn: () => dial(party.phone) });
    const remind = useMutation({ mutationFn: () => shareText(reminder()) });

    const actions = [
        party.phone && {
            icon: "phone-outline",
            label: "balances.call",
            onPress: () => call.mutate(),
        },
        owed && {
            icon: "message-text-outline",
            label: "balances.reminder.send",
            onPress: () => remind.mutate(),
        },
        {
            icon: "file-document-outline",
            label: "balances.statement.open",
            onPress: onStatement,
        },
    ].filter(Boolean);

    return (
        <>
            <View style={styles.row}>
                {actions.map(({ label, ...action }) => (
                    <Button
                        key={label}
                        kind="secondary"
                        label={t(label)}
                        {...action}
                        style={styles.button}
                    />
                ))}
            </View>
            {call.isError ? (
                <Notice
                    tone="red"
                    text={t("balances.callFailed", { phone: party.phone })}
                />
            ) : null}
            {remind.isError ? (
                <Notice tone="red" text={t("balances.shareFailed")} />
            ) : null}
            {remind.data === "copied" ? (
                <Notice tone="green" text={t("balances.reminder.copied")} />
            ) : null}
        </>
    );
};

export default PartyActions;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: {
        flexGrow: 1,
        maxWidth: "100%",
        gap: 6,
        paddingHorizontal: space.sm,
    },
});
