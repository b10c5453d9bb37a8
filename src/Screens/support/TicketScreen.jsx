import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useTicket } from "../../Api/tickets";
import FreshnessNotice from "../../Components/FreshnessNotice";
import QueryView from "../../Components/QueryView";
import ScrollBody from "../../Components/ScrollBody";
import StackScreen from "../../Components/StackScreen";
import StateView from "../../Components/StateView";
import { useOutbox } from "../../Offline/outbox";
import { useUser } from "../../stores/session";
import Composer from "./Composer";
import Message from "./Message";
import TicketStatus from "./TicketStatus";
import { entriesOf, ticketOfEntry } from "./unsent";
import UnsentState from "./UnsentState";
import { useFollowEnd } from "./useFollowEnd";
import { useTicketOrigin } from "./useTicketOrigin";

const SentMessages = ({ ticket }) => {
    const { t } = useTranslation();
    const user = useUser();
    const authorOf = ({ authorId, authorRole }) => {
        if (authorId === user?.id) return t("support.you");
        return authorRole === "agent" ? t("support.staff") : ticket.ownerName;
    };
    return ticket.messages.map((message, index) => (
        <Message
            key={message.id}
            {...message}
            author={authorOf(message)}
            isOurs={message.authorRole === user?.role}
            subject={index === 0 && ticket.subject}
        />
    ));
};

const Thread = ({ navigation, ticketId }) => {
    const { t } = useTranslation();
    const isLoaded = useOutbox(state => state.isLoaded);
    const entries = entriesOf(
        useOutbox(state => state.entries),
        ticketId,
    );
    const isQueued = entries.some(entry => entry.opens);
    const query = useTicket(ticketId, useIsFocused() && isLoaded && !isQueued);
    const scroll = useFollowEnd();

    const isMissing = !isQueued && query.error?.status === 404;
    const ticket = isMissing ? undefined : query.data;
    const known = ticket ?? (entries[0] && ticketOfEntry(entries[0]));
    // The server may have a message whose confirmation was lost.
    const unsent = entries.filter(
        ({ id }) => !ticket?.messages.some(message => message.id === id),
    );

    return (
        <StackScreen
            title={known?.subject || t("support.ticket")}
            subtitle={useTicketOrigin(known)}
        >
            {ticket ? (
                <TicketStatus
                    ticket={ticket}
                    isReplying={unsent.some(entry => !entry.refusal)}
                />
            ) : null}
            <ScrollBody {...scroll.props}>
                {ticket ? <SentMessages ticket={ticket} /> : null}
                {isMissing ? (
                    <StateView
                        icon="file-remove-outline"
                        tone="grey"
                        title={t("support.missing")}
                        hint={t("support.missingHint")}
                    />
                ) : null}
                {ticket || isMissing || isQueued ? null : (
                    <QueryView query={query} />
                )}
                {unsent.map(entry => (
                    <Message
                        key={entry.id}
                        isOurs
                        author={t("support.you")}
                        subject={entry.opens && entry.subject}
                        text={entry.text}
                        attachments={entry.files}
                        createdAt={entry.createdAt}
                    >
                        <UnsentState
                            entry={entry}
                            onDiscarded={() =>
                                entry.opens && navigation.goBack()
                            }
                        />
                    </Message>
                ))}
                {ticket ? <FreshnessNotice query={query} /> : null}
            </ScrollBody>
            {isMissing ? null : (
                <Composer
                    ticketId={ticketId}
                    subject={known?.subject}
                    isClosed={ticket?.status === "closed"}
                    onQueued={scroll.goToEnd}
                />
            )}
        </StackScreen>
    );
};

// A link can change the ticket under a mounted screen, and a reply must not move with it.
const TicketScreen = ({ navigation, route: { params } }) => (
    <Thread
        key={params.ticketId}
        navigation={navigation}
        ticketId={params.ticketId}
    />
);

export default TicketScreen;
