// The latest reply to each address, to hand back when the server says 304. They are kept
// apart from the query cache, whose data a screen may have changed ahead of the server.
const MOST_REPLIES = 100;
const replies = new Map();

export const knownReply = address => replies.get(address);

export const rememberReply = (address, reply) => {
    replies.delete(address);
    replies.set(address, reply);
    if (replies.size > MOST_REPLIES)
        replies.delete(replies.keys().next().value);
};

export const forgetReplies = () => replies.clear();
