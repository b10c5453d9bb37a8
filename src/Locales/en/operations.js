export default {
    title: "Operations",
    one: "Operation",
    search: "Number or party",
    filters: "Filters",
    type: "Type",
    dates: "Dates",
    types: {
        sale: "Sales",
        purchase: "Purchases",
        expense: "Expenses",
        receipt: "Receipts",
        payment: "Payments",
    },
    returnOf: { sale: "Sales return", purchase: "Purchase return" },
    periods: {
        any: "All dates",
        day: "Today",
        week: "This week",
        month: "This month",
        lastMonth: "Last month",
        year: "This year",
        custom: "Custom range",
    },
    count_one: "{{number}} operation",
    count_other: "{{number}} operations",
    reportedMore:
        "{{type}} on the dashboard are {{reported}}, from the desktop program's daily summaries. That is {{gap}} more than the operations it has sent.",
    reportedLess:
        "{{type}} on the dashboard are {{reported}}, from the desktop program's daily summaries. That is {{gap}} less than the operations it has sent.",
    storedSearch:
        "Only the rows stored on this device were searched ({{number}}). There may be more matches.",
    empty: {
        none: "No operations",
        noMatches: "Nothing matches",
        noData: "No data yet",
        summariesOnly: "No operations have been sent",
    },
    emptyHint: {
        none: "Try other dates or fewer filters.",
        noMatches: "Check the spelling, or try other dates.",
        noData: "Data appears here after the desktop program syncs.",
        summariesOnly:
            "The desktop program sends daily summaries only. Operations appear here once it syncs them too.",
    },
    party: {
        client: "Client",
        supplier: "Supplier",
        unknown: "Not in the synced list of parties",
    },
    note: "Note",
    lines_one: "{{number}} line",
    lines_other: "{{number}} lines",
    remainder: "Discounts and charges",
    paid: "Paid on the spot",
    effects: "Change to the party's balance",
};
