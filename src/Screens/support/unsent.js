// How the outbox shows among what the server has.

/** "refused" or "queued" for a ticket's entries, or null if it has none. */
export const unsentStatus = entries => {
    if (entries.length === 0) return null;
    return entries.some(entry => entry.refusal) ? "refused" : "queued";
};

export const entriesOf = (entries, id) =>
    entries.filter(entry => entry.ticketId === id);

/** A ticket as far as its first entry tells. */
export const ticketOfEntry = ({ ticketId, subject, opens, createdAt }) => ({
    ...opens,
    id: ticketId,
    subject,
    updatedAt: createdAt,
});

/** Tickets with something unsent are always listed, so that nothing waits out of sight. */
export const withUnsent = (tickets, entries) => {
    const listed = new Set(tickets.map(({ id }) => id));
    const unlisted = entries.filter(
        ({ ticketId }) => !listed.has(ticketId) && listed.add(ticketId),
    );
    return [...unlisted.reverse().map(ticketOfEntry), ...tickets].map(
        ticket => ({
            ...ticket,
            unsent: unsentStatus(entriesOf(entries, ticket.id)),
        }),
    );
};
