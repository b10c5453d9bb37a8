import { useMutation, useQuery } from "@tanstack/react-query";
import { downloadFile, fileUri } from "../Device/files";
import { useSession } from "../stores/session";
import { api, apiUrl } from "./client";
import {
    apiListQuery,
    apiQuery,
    prefetch,
    useApiList,
    useApiQuery,
} from "./queries";
import { queryClient } from "./queryClient";

const TICKETS = "/tickets";
const LIST_POLL = 10_000;
const THREAD_POLL = 4_000;

export const ticketPath = id => `${TICKETS}/${encodeURIComponent(id)}`;

export const attachmentPath = id => `/attachments/${id}`;

const live = (enabled, refetchInterval) => ({
    enabled,
    refetchInterval,
    staleTime: 0,
});

/** A list keeps itself up to date for as long as it `isShown`. So does a thread. */
export const useTickets = (status, isShown) =>
    useApiList(TICKETS, { status }, live(isShown, LIST_POLL));

export const useTicket = (id, isShown) =>
    useApiQuery(ticketPath(id), {}, live(isShown, THREAD_POLL));

export const fetchTicketsAhead = () => prefetch(apiListQuery(TICKETS));

const showThread = thread => {
    const query = apiQuery(ticketPath(thread.id));
    // A poll that set out before the change would bring the old thread back.
    queryClient.cancelQueries({ queryKey: query.queryKey });
    queryClient.setQueryData(query.queryKey, thread);
    // Only a query that has been asked for is stored for offline use.
    if (!queryClient.getQueryCache().find(query).meta)
        prefetch({ ...query, staleTime: 0 });
};

/** Moves a ticket to the top of the lists that it belongs in, and out of the others. */
const showInLists = ticket => {
    const lists = { queryKey: ["api", TICKETS] };
    queryClient.cancelQueries(lists);
    for (const { queryKey, state } of queryClient
        .getQueryCache()
        .findAll(lists)) {
        if (!state.data) continue;
        const [, , { status = ticket.status }] = queryKey;
        const pages = state.data.pages.map((page, index) => ({
            ...page,
            items: [
                ...(index === 0 && status === ticket.status ? [ticket] : []),
                ...page.items.filter(({ id }) => id !== ticket.id),
            ],
        }));
        queryClient.setQueryData(
            queryKey,
            { ...state.data, pages },
            { updatedAt: state.dataUpdatedAt },
        );
    }
    queryClient.invalidateQueries(lists);
};

/** Puts the server's answer to a change on screen, without waiting for the next poll. */
export const showTicket = ({ messages, ...ticket }) => {
    showThread({ ...ticket, messages });
    showInLists(ticket);
};

export const useSetStatus = id =>
    useMutation({
        mutationFn: status => api.patch(ticketPath(id), { status }),
        onSuccess: showTicket,
    });

/** A local address for a draft (`uri`), a sent attachment (`path`) or one in the outbox. */
export const openAttachment = async attachment => {
    const { user, token } = useSession.getState();
    const { id, type, uri, path } = attachment;
    if (uri) return uri;
    if (!path) return fileUri(user.id, attachment);
    return downloadFile(user.id, {
        id,
        type,
        token,
        url: apiUrl(attachmentPath(id)),
    });
};

export const useAttachmentUri = attachment =>
    useQuery({
        queryKey: [
            "attachment",
            attachment.uri ?? attachment.path ?? attachment.id,
        ],
        queryFn: () => openAttachment(attachment),
        staleTime: Infinity,
        gcTime: 0,
    });
