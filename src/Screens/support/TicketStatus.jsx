import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { STATUSES } from "../../../core/tickets";
import { errorText } from "../../Api/errors";
import { useSetStatus } from "../../Api/tickets";
import Button from "../../Components/Button";
import ConfirmDialog from "../../Components/ConfirmDialog";
import Gutter from "../../Components/Gutter";
import Notice from "../../Components/Notice";
import OptionChip from "../../Components/OptionChip";
import { colors, layout, space } from "../../Config/theme";
import { useUser } from "../../stores/session";
import StatusPill from "./StatusPill";

const CloseButton = ({ change, disabled }) => {
    const { t } = useTranslation();
    const [isAsking, setAsking] = useState(false);
    const dismiss = () => {
        setAsking(false);
        change.reset();
    };
    return (
        <>
            <Button
                kind="plain"
                icon="check"
                label={t("support.close.action")}
                disabled={disabled}
                onPress={() => setAsking(true)}
            />
            <ConfirmDialog
                visible={isAsking}
                title={t("support.close.title")}
                message={t("support.close.message")}
                confirmLabel={t("support.close.action")}
                busy={change.isPending}
                error={change.error && errorText(change.error)}
                onConfirm={() =>
                    change.mutate("closed", { onSuccess: dismiss })
                }
                onCancel={dismiss}
            />
        </>
    );
};

/** A reply on its way would undo a change of status, so the controls wait for it. */
const TicketStatus = ({ ticket, isReplying }) => {
    const { t } = useTranslation();
    const isAgent = useUser()?.role === "agent";
    const change = useSetStatus(ticket.id);
    return (
        <View style={styles.bar}>
            <Gutter style={styles.row}>
                <View testID="ticket-status" aria-live="polite">
                    <StatusPill status={ticket.status} />
                </View>
                {isAgent ? (
                    <OptionChip
                        title={t("support.statusLabel")}
                        label={t("support.setStatus")}
                        aria-label={t("support.setStatus")}
                        options={STATUSES.map(value => ({
                            value,
                            label: t(`support.status.${value}`),
                        }))}
                        value={ticket.status}
                        disabled={isReplying || change.isPending}
                        onChange={status =>
                            status !== ticket.status && change.mutate(status)
                        }
                    />
                ) : null}
                {!isAgent && ticket.status !== "closed" ? (
                    <CloseButton change={change} disabled={isReplying} />
                ) : null}
                {isAgent && change.error ? (
                    <Notice
                        tone="red"
                        text={errorText(change.error)}
                        style={styles.error}
                    />
                ) : null}
            </Gutter>
        </View>
    );
};

export default TicketStatus;

const styles = StyleSheet.create({
    bar: {
        borderBottomWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.card,
    },
    row: {
        minHeight: layout.target,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        alignContent: "center",
        justifyContent: "space-between",
    },
    error: { width: "100%", marginBottom: space.sm },
});
