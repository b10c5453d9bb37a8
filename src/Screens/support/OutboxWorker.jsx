import { useEffect } from "react";
import { useCompanies } from "../../Api/companies";
import { useOutbox } from "../../Offline/outbox";
import { resumeCompanies, startSending } from "../../Offline/outboxSender";
import { useUser } from "../../stores/session";

const OutboxWorker = () => {
    const userId = useUser()?.id;
    const isLoaded = useOutbox(state => state.isLoaded);
    const companyIds = useCompanies()
        .map(({ id }) => id)
        .join();

    useEffect(() => (userId ? startSending(userId) : undefined), [userId]);

    useEffect(() => {
        if (userId && isLoaded) resumeCompanies(userId, companyIds.split(","));
    }, [userId, isLoaded, companyIds]);

    return null;
};

export default OutboxWorker;
