// The rules of a ticket, for the form and for the server.

export const CATEGORIES = ["bug", "data", "training", "billing"];
export const STATUSES = ["open", "answered", "waiting", "closed"];

/** How many attachments of each kind one message can carry. */
export const MAX_ATTACHMENTS = { image: 5, audio: 3 };

export const SUBJECT_LENGTH = { min: 3, max: 120 };
export const MESSAGE_LENGTH = { min: 1, max: 4000 };

/** Counts as people do: an emoji is one character, and space at the ends is none. */
export const lengthOf = text => [...text.trim()].length;

export const fitsLength = (text, { min, max }) =>
    lengthOf(text) >= min && lengthOf(text) <= max;

/** A reply may be attachments alone. */
export const replyLength = hasAttachments =>
    hasAttachments ? { ...MESSAGE_LENGTH, min: 0 } : MESSAGE_LENGTH;

export const statusAfterReply = role =>
    role === "agent" ? "answered" : "waiting";

export const canSetStatus = (role, status) =>
    role === "agent" || status === "closed";
