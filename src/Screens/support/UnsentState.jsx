import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { errorText } from "../../Api/errors";
import Button from "../../Components/Button";
import ConfirmDialog from "../../Components/ConfirmDialog";
import Txt from "../../Components/Txt";
import { space } from "../../Config/theme";
import { discardMessage, useOutbox } from "../../Offline/outbox";
import { useIsOnline } from "../../stores/connection";
import StatusPill from "./StatusPill";

const Refusal = ({ entry, onDiscarded }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isAsking, setAsking] = useState(false);
    const discard = useMutation({
        mutationFn: () => discardMessage(entry),
        onSuccess: onDiscarded,
    });
    return (
        <>
            <StatusPill status="refused" />
            <Txt role="alert" tone="red">
                {entry.opens && entry.refusal === "forbidden"
                    ? t("support.unsent.companyLost", {
                          company: entry.opens.companyName,
                      })
                    : errorText({ code: entry.refusal })}
            </Txt>
            <View style={styles.actions}>
                <Button
                    kind="secondary"
                    label={t("support.edit")}
                    onPress={() =>
                        navigation.navigate("EditMessage", {
                            entryId: entry.id,
                        })
                    }
                />
                <Button
                    kind="secondary"
                    label={t("support.discard")}
                    onPress={() => setAsking(true)}
                />
            </View>
            <ConfirmDialog
                visible={isAsking}
                title={t(
                    entry.opens
                        ? "support.unsent.discardTicket"
                        : "support.unsent.discardReply",
                )}
                message={t(
                    entry.opens
                        ? "support.unsent.discardTicketHint"
                        : "support.unsent.discardReplyHint",
                )}
                confirmLabel={t("support.discard")}
                destructive
                busy={discard.isPending}
                error={discard.error && t("errors.unexpected")}
                onConfirm={discard.mutate}
                onCancel={() => setAsking(false)}
            />
        </>
    );
};

/** Where an outbox entry stands, and what can be done about it. */
const UnsentState = ({ entry, onDiscarded }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const isSending =
        useOutbox(state => state.sendingId === entry.id) && isOnline;
    const delay = useOutbox(state => state.delays[entry.id]);
    if (entry.refusal)
        return <Refusal entry={entry} onDiscarded={onDiscarded} />;

    const hint = isOnline
        ? delay &&
          t(
              delay === "storage_full"
                  ? "errors.storage_full"
                  : "support.unsent.delayed",
          )
        : t("support.unsent.offline");
    return (
        <>
            <StatusPill status={isSending ? "sending" : "queued"} />
            {hint ? (
                <Txt variant="caption" tone="muted">
                    {hint}
                </Txt>
            ) : null}
        </>
    );
};

export default UnsentState;

const styles = StyleSheet.create({
    actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
