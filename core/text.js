const UNSTORABLE = /\0|\p{Surrogate}/u;

/** PostgreSQL cannot hold NUL, and UTF-8 cannot hold half of a surrogate pair. */
export const isStorableText = text => !UNSTORABLE.test(text);

export const UNSTORABLE_REASON = "must not contain NUL or broken Unicode";
