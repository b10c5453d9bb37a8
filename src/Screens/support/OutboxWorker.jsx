import { useEffect } from "react";
import { useCompaniesQuery } from "../../Api/companies";
import { resumeCompanies, startSending } from "../../Offline/outboxSender";
import { useUser } from "../../stores/session";

const OutboxWorker = () => {
    const userId = useUser()?.id;
    const { data: companies, dataUpdatedAt } = useCompaniesQuery();

    useEffect(() => (userId ? startSending(userId) : undefined), [userId]);

    // After every answer, since a company can go and return between two that look the same.
    useEffect(() => {
        if (userId && companies)
            resumeCompanies(
                userId,
                companies.items.map(({ id }) => id),
            );
    }, [userId, companies, dataUpdatedAt]);

    return null;
};

export default OutboxWorker;
