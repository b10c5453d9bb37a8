import { fetchTicketsAhead } from "../../Api/tickets";
import { useOutbox } from "../../Offline/outbox";
import AgentQueueScreen from "./AgentQueueScreen";
import EditScreen from "./EditScreen";
import OutboxWorker from "./OutboxWorker";
import SupportScreen from "./SupportScreen";
import TicketScreen from "./TicketScreen";
import WriteScreen from "./WriteScreen";

const EVERYONE = ["customer", "agent"];

// Tickets belong to the user, so no screen here goes away with a company.
export default {
    tab: {
        name: "Support",
        path: "support",
        label: "tabs.support",
        icon: "message-question-outline",
        activeIcon: "message-question",
        component: SupportScreen,
        needsCompany: false,
    },
    screens: [
        { name: "NewTicket", path: "new-ticket", component: WriteScreen },
        {
            name: "Ticket",
            path: "ticket/:ticketId",
            component: TicketScreen,
            roles: EVERYONE,
        },
        {
            name: "EditMessage",
            path: "unsent/:entryId",
            component: EditScreen,
            roles: EVERYONE,
        },
        {
            name: "AgentQueue",
            path: "queue",
            component: AgentQueueScreen,
            roles: ["agent"],
        },
    ].map(screen => ({ ...screen, needsCompany: false })),
    Background: OutboxWorker,
    backgroundRoles: EVERYONE,
    fetchAhead: fetchTicketsAhead,
    useUnsentCount: () => useOutbox(state => state.entries.length),
};
