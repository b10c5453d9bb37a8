export default {
    title: "Settings",
    role: { customer: "Customer account", agent: "Support agent" },
    language: "Language",
    deviceLanguage: "Same as the device",
    restartTitle: "Restart to change the language?",
    restartMessage:
        "The app restarts to turn its layout round. You stay signed in.",
    restart: "Restart",
    alerts: "Alert settings",
    alertsHint: "Alerts arrive while the app is open.",
    signOut: "Sign out",
    signOutHint: "Removes your data from this device",
    signOutTitle: "Sign out?",
    signOutMessage:
        "The figures saved on this device will be removed. You'll need a new code to sign in again.",
    unsent_one:
        "{{count}} support message hasn't been sent yet. It will be lost if you sign out now.",
    unsent_other:
        "{{count}} support messages haven't been sent yet. They will be lost if you sign out now.",
    delete: "Delete account",
    deleteHint: "Your company's data stays with the vendor",
    deleteTitle: "Delete your account?",
    deleteMessage:
        "Your access ends at once, and your company links, tickets, alerts and settings are removed for good. Your company's data stays with the vendor.",
};
