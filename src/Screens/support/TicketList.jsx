import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTickets } from "../../Api/tickets";
import Card from "../../Components/Card";
import PagedList from "../../Components/PagedList";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { space } from "../../Config/theme";
import { useOutbox } from "../../Offline/outbox";
import StatusPill, { STATUS_LOOKS } from "./StatusPill";
import { useTicketOrigin } from "./useTicketOrigin";
import { withUnsent } from "./unsent";

const TicketCard = ({ ticket }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const origin = useTicketOrigin(ticket);
    const statuses = [ticket.unsent, ticket.status].filter(Boolean);
    return (
        <Card
            testID="ticket"
            stripe={STATUS_LOOKS[statuses[0]].tone}
            onPress={() =>
                navigation.navigate("Ticket", { ticketId: ticket.id })
            }
            style={styles.card}
        >
            <Txt weight="semibold">{ticket.subject || t("support.ticket")}</Txt>
            {origin ? (
                <Txt variant="caption" tone="muted">
                    {origin}
                </Txt>
            ) : null}
            <View style={styles.foot}>
                {statuses.map(status => (
                    <StatusPill key={status} status={status} />
                ))}
                <Txt variant="caption" tone="muted" style={styles.date}>
                    {format.dateTime(ticket.updatedAt)}
                </Txt>
            </View>
        </Card>
    );
};

const renderItem = ({ item }) => <TicketCard ticket={item} />;

const TicketList = ({ status, header, empty }) => {
    const list = useTickets(status, useIsFocused());
    const entries = useOutbox(state => state.entries);
    const rows = useMemo(
        () => withUnsent(list.items, entries),
        [list.items, entries],
    );
    // Unsent tickets show even where the list itself could not be loaded.
    const stranded = list.data ? [] : rows;
    return (
        <PagedList
            list={list}
            rows={rows}
            renderItem={renderItem}
            empty={empty}
            header={
                <>
                    {header}
                    {stranded.map(row => (
                        <TicketCard key={row.id} ticket={row} />
                    ))}
                </>
            }
        />
    );
};

export default TicketList;

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingVertical: 12 },
    foot: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: space.xs,
    },
    date: { marginStart: "auto" },
});
