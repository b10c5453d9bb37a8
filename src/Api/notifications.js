// The user's alerts in all of their companies, with the marks that wait to be sent applied.
import { useMemo } from "react";
import {
    addMarks,
    dropMarks,
    isMarked,
    useReadMarks,
    waitingMarks,
} from "../Offline/readMarks";
import { api } from "./client";
import { useCompanies } from "./companies";
import { refreshApi, useApiList } from "./queries";

const GROUPS = "/notification-groups";
const GROUPS_PER_PAGE = 20;

export const refreshNotifications = () => refreshApi("/notification");

const withMarks = (alert, marks) => ({
    ...alert,
    isUnread: !alert.read && !alert.resolved && !isMarked(marks, alert),
});

const groupWithMarks = (group, marks) => ({
    ...group,
    isUnread: group.unread > 0 && !isMarked(marks, group),
    alerts: group.alerts.map(alert => withMarks(alert, marks)),
});

const useGroupList = (kind, options) =>
    useApiList(GROUPS, { kind, limit: GROUPS_PER_PAGE }, options);

/** A stored list may still hold a company that the user has since lost. */
const useOwn = items => {
    const companies = useCompanies();
    return useMemo(
        () =>
            (items ?? []).filter(item =>
                companies.some(({ id }) => id === item.companyId),
            ),
        [items, companies],
    );
};

/** The list of all kinds serves each filter while it can, so filters work offline too. */
export const useAlertGroups = kind => {
    const marks = useReadMarks();
    const all = useGroupList();
    const isShort = Boolean(kind) && all.hasNextPage;
    const ofKind = useGroupList(kind, {
        enabled: isShort,
        ...(kind && { meta: {}, gcTime: 0 }),
    });
    const hasSome = all.items.some(group => group.kind === kind);
    const list = isShort && (ofKind.data || !hasSome) ? ofKind : all;
    const own = useOwn(list.items);
    const groups = useMemo(
        () =>
            own
                .filter(group => !kind || group.kind === kind)
                .map(group => groupWithMarks(group, marks)),
        [own, kind, marks],
    );
    return { list, groups };
};

/** `{ count, entries }` of a group's unread alerts that the marks cover. */
const markedPart = (group, marks) => {
    if (group.isFolded) {
        const isCovered = group.unread > 0 && isMarked(marks, group);
        return isCovered
            ? { count: group.unread, entries: 1 }
            : { count: 0, entries: 0 };
    }
    const count = group.alerts.filter(
        alert => !alert.read && !alert.resolved && isMarked(marks, alert),
    ).length;
    return { count, entries: count };
};

const totalWithMarks = (total, groups, marks) =>
    groups
        .filter(
            ({ companyId, kind }) =>
                companyId === total.companyId && kind === total.kind,
        )
        .map(group => markedPart(group, marks))
        .reduce(
            (rest, part) => ({
                ...rest,
                count: rest.count - part.count,
                entries: rest.entries - part.entries,
            }),
            total,
        );

/** For each company and kind with something unread: `{ count, entries, lastSeq }`. */
export const useUnreadTotals = () => {
    const marks = useReadMarks();
    const { head, items } = useGroupList();
    return useOwn(head?.unread)
        .filter(total => !isMarked(marks, total))
        .map(total => totalWithMarks(total, items, marks))
        .filter(total => total.entries > 0);
};

/** A folded group counts once, so that the number stays one that a person can work off. */
export const countEntries = totals =>
    totals.reduce((sum, total) => sum + total.entries, 0);

/** The alerts of one group: `{ companyId, day, kind, resolved }`. */
export const useGroupAlerts = group => {
    const marks = useReadMarks();
    const list = useApiList("/notifications", group);
    const alerts = useMemo(
        () => list.items.map(alert => withMarks(alert, marks)),
        [list.items, marks],
    );
    return { list, alerts };
};

export const markAlertRead = ({ companyId, id }) =>
    addMarks([{ companyId, id }]);

/** Takes groups or unread totals. Alerts that arrived after those were fetched stay unread. */
export const markAllRead = sets =>
    addMarks(
        sets.map(({ companyId, kind, day, lastSeq }) => ({
            companyId,
            kind,
            day,
            upTo: lastSeq,
        })),
    );

/** Says whether the mark is done with: taken, or refused for good. */
const sendMark = async mark => {
    try {
        await (mark.id
            ? api.post(`/notifications/${mark.id}/read`)
            : api.post("/notifications/read", mark));
        return true;
    } catch (error) {
        return !error.isRetryable;
    }
};

let isSending = false;

export const sendReadMarks = async () => {
    if (isSending) return;
    isSending = true;
    const sent = [];
    for (const mark of waitingMarks()) {
        if (!(await sendMark(mark))) break;
        sent.push(mark);
    }
    // The marks stay until the lists show them, or rows would turn bold in between.
    if (sent.length > 0) await refreshNotifications();
    isSending = false;
    if (sent.length > 0) dropMarks(sent);
};
