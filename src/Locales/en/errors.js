export default {
    offline: "Can't reach the server. Check your connection and try again.",
    timeout: "The server took too long to answer. Try again.",
    invalid_input:
        "Some of what was entered isn't valid. Check it and try again.",
    invalid_contact:
        "Enter an e-mail address, or a phone number with its country code.",
    wrong_code:
        "That code is wrong or has expired. Check it, or ask for a new one.",
    unknown_customer_code:
        "No company has that customer code. Check it with your software vendor.",
    too_many_requests: "Too many attempts. Wait a while and try again.",
    no_sender:
        "Codes can't be sent this way. Try your other contact, or ask your software vendor.",
    send_failed: "The code couldn't be sent. Try again in a moment.",
    unavailable: "The server is busy. Try again in a moment.",
    storage_full: "The server has run out of space. Tell your software vendor.",
    unauthorized: "Your session has ended. Sign in again.",
    forbidden: "You don't have access to this.",
    not_found: "This couldn't be found.",
    gone: "This record no longer exists.",
    too_large: "That is too large to send.",
    premium_only: "Premium accounts only",
    internal: "The server ran into a problem. Try again in a moment.",
    unexpected: "Something went wrong. Try again.",
};
