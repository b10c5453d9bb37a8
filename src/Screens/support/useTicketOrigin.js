import { useTranslation } from "react-i18next";
import { useUser } from "../../stores/session";

/** One line with a ticket's category and company and, for an agent, its writer. */
export const useTicketOrigin = ticket => {
    const { t } = useTranslation();
    const isAgent = useUser()?.role === "agent";
    if (!ticket?.category) return null;
    return t(isAgent ? "support.originForAgent" : "support.origin", {
        category: t(`support.category.${ticket.category}`),
        company: ticket.companyName,
        writer: ticket.ownerName,
    });
};
