// The wording of the alerts themselves is in core/alertWords, which the server shares.
export default {
    unread: "New",
    newCount: "{{number}} new",
    allRead: "Nothing new",
    allCompanies: "all your companies",
    markAll: "Mark all read",
    resolved: "Resolved",
    including: "Including {{names}}",
    comma: ", ",
    news: "New alerts",
    tapToSee: "Tap to see them.",
    dismiss: "Dismiss",
    showMore: "Show more",
    empty: "No alerts",
    emptyKind: "No alerts of this kind",
    emptyHint:
        "Alerts about low stock, expiry and watched balances appear here after the desktop program syncs.",
    groupEmpty: "Nothing left in this group",
    groupEmptyHint:
        "Its alerts have moved on since. Go back to see the latest.",
    needsConnection:
        "Not saved: this change needs a connection. Try again when you're back online.",
    outOfRange: "Enter a whole number from {{minimum}} to {{maximum}}.",
    notAnAmount:
        "Enter zero or more, like 1500 or 12.5, with no commas and at most 14 digits before the point.",
    kind: {
        balance_change: "Balance change",
        low_stock: "Low stock",
        expiry: "Expiry",
    },
    filter: {
        label: "Kind of alert",
        balance_change: "Balances",
        low_stock: "Low stock",
        expiry: "Expiry",
    },
    group: {
        balance_change_one: "{{number}} balance change",
        balance_change_other: "{{number}} balance changes",
        low_stock_one: "{{number}} material is low",
        low_stock_other: "{{number}} materials are low",
        expiry_one: "{{number}} material is expiring or expired",
        expiry_other: "{{number}} materials are expiring or expired",
        resolved_one: "{{number}} alert resolved",
        resolved_other: "{{number}} alerts resolved",
    },
    attention: {
        title: "Needs attention",
        none: "Nothing is low, expiring or expired.",
        low: "Low or out",
        out: "Out of stock",
        expiring: "Expiring",
        expired: "Expired",
        balances: "New balance changes",
    },
    settings: {
        title: "Alert settings",
        delivery:
            "Alerts arrive while the app is open. Any that come while it is closed are waiting when you open it.",
        retention:
            "These settings are yours alone, for this company. Alerts are kept for {{days}} days, or as long as their cause lasts.",
        lowStock: "Low-stock threshold",
        lowStockPreview_one:
            "Flags {{number}} material now, counting those with their own minimum.",
        lowStockPreview_other:
            "Flags {{number}} materials now, counting those with their own minimum.",
        expiryDays: "Expiry warning days",
        expiryDaysPreview_one:
            "Flags {{number}} material as expiring now. Expired lots always alert.",
        expiryDaysPreview_other:
            "Flags {{number}} materials as expiring now. Expired lots always alert.",
        counting: "Counting the materials that this would flag…",
        noPreview:
            "The materials that this would flag can't be counted just now.",
        reminders: "Daily reminders",
        remindersOn: "Repeats each day until it is fixed.",
        remindersOff:
            "Only when stock turns low or runs out, or a lot nears or passes its date.",
        saved: "Saved. Your alerts now follow these settings.",
        unsaved: "Discard your changes?",
        unsavedHint: "The new alert settings haven't been saved.",
        discard: "Discard",
    },
    watch: {
        title: "Balance watches",
        toggle: "Alert on change",
        when: "When to alert",
        about: "Smaller changes add up until they reach the smallest change. A limit alerts when the balance crosses it. A currency with neither alerts on any change.",
        anyChange: "Any change",
        anyChangeIn: "Any change in {{currency}}",
        minChange: "Smallest change ({{currency}})",
        minChangeSet: "Changes from {{amount}}",
        limit: "Limit ({{currency}})",
        limitSet: "Crossing {{amount}}",
        none: "Watch a client or supplier to hear when their balance changes.",
        add: "Add a watch",
        addTitle: "Choose whom to watch",
        search: "Search clients and suppliers",
        searchForMore: "Search to find the others.",
        client: "Client",
        supplier: "Supplier",
        watched: "Watching",
        remove: "Stop watching {{name}}",
        unlisted:
            "Removed in the desktop program. The watch resumes if they return.",
        premiumHint:
            "Hear when a client's or supplier's balance changes. Ask your software vendor to upgrade.",
        paused: "Your watches are paused, and start afresh when the company is premium again.",
    },
    material: {
        minimum: "My minimum",
        minimumField: "Low at or below",
        minimumAbout:
            "For you, this replaces the usual threshold for this material, in every store. Leave it blank to use the usual one.",
        noMinimum: "Not set, so the usual threshold applies",
        lowAt: "Low at {{qty}} or less",
        minimums: "My minimums",
        clearMinimum: "Remove the minimum of {{name}}",
        mute: "Mute alerts",
        muteHint: "No stock or expiry alerts for this material",
        muted: "Muted materials",
        noneMuted:
            "Nothing is muted. To mute a material, open it from an alert or from Materials.",
        unmute: "Unmute {{name}}",
        unlisted: "Removed material ({{id}})",
    },
    errors: {
        limit_reached:
            "You have as many of these as one company allows. Remove one in Alert settings first.",
    },
};
