import { useCallback, useEffect, useRef, useState } from "react";
import { useCompanies, useCompaniesQuery } from "../../Api/companies";
import { refreshNotifications, sendReadMarks } from "../../Api/notifications";
import { createPollingChannel } from "../../Api/pushChannel";
import { openReadMarks, useReadMarks } from "../../Offline/readMarks";
import { useIsOnline } from "../../stores/connection";
import { useUser } from "../../stores/session";
import AlertBanner from "./AlertBanner";

const RESEND_INTERVAL = 15_000;

let channel = null;

export const stopDelivery = () =>
    Promise.all([sendReadMarks(), channel?.unregister()]);

const useMarkSending = userId => {
    const marks = useReadMarks();
    const isOnline = useIsOnline();
    useEffect(() => openReadMarks(userId), [userId]);
    useEffect(() => {
        if (marks.length === 0 || !isOnline) return undefined;
        sendReadMarks();
        const timer = setInterval(sendReadMarks, RESEND_INTERVAL);
        return () => clearInterval(timer);
    }, [marks, isOnline]);
};

/** A sync can resolve an alert or change its values without raising one. */
const useRefreshWithCompanies = () => {
    const version = useCompanies()
        .map(({ id, revision, lastKnownDay }) => [id, revision, lastKnownDay])
        .join();
    const shown = useRef(version);
    useEffect(() => {
        if (version !== shown.current) refreshNotifications();
        shown.current = version;
    }, [version]);
};

/** Runs while a customer is signed in: listens for alerts, and sends what they have read. */
const AlertDelivery = () => {
    const userId = useUser()?.id;
    const [batch, setBatch] = useState(null);
    const close = useCallback(() => setBatch(null), []);
    const refetchCompanies = useCompaniesQuery().refetch;
    useMarkSending(userId);
    useRefreshWithCompanies();
    useEffect(() => {
        channel = createPollingChannel(userId);
        return channel.onMessage(items => {
            setBatch(items);
            refreshNotifications();
            // The sync behind an alert has also changed the screen that it opens.
            refetchCompanies();
        });
    }, [userId, refetchCompanies]);
    return batch ? <AlertBanner batch={batch} onClose={close} /> : null;
};

export default AlertDelivery;
