export default {
    tagline: "Your sales, balances and stock, wherever you are",
    contact: "E-mail or phone",
    contactHint: "We'll send you a six-digit code.",
    sendCode: "Send code",
    codeSent:
        "Enter the code we sent to {{contact}}. It works for ten minutes.",
    code: "Code",
    codeLength: "Enter the six digits of the code.",
    signIn: "Sign in",
    resend: "Get a new code",
    resent: "A new code is on its way.",
    changeContact: "Use different details",
};
