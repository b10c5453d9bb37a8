export default {
    metrics: {
        sales: "Sales",
        purchases: "Purchases",
        expenses: "Expenses",
        profit: "Profit",
    },
    periods: {
        day: "Today",
        week: "This week",
        month: "This month",
        lastMonth: "Last month",
        year: "This year",
    },
    ranges: { "7d": "7 d", "30d": "30 d", "12mo": "12 mo", custom: "Custom" },
    period: "Period",
    metric: "Figure",
    backToToday: "Back to today",
    previousDay: "Previous day",
    nextDay: "Next day",
    chooseDay: "Choose a day",
    chooseDayFrom: "{{day}}. Choose a day",
    day: "Day",
    comparedWith: "Compared with {{dates}}",
    dayBefore: "Day before",
    before: "Previous",
    partOfBefore: "Previous (part)",
    noData: "No data",
    noDataYet: "No data yet",
    estimated: "Estimated",
    overPercent: "over {{percent}}",
    showExact: "Show exact figures",
    showShort: "Shorten large figures",
    soFar: "Today so far, against yesterday",
    operations: "Operations",
    sync: {
        last: "Last synced {{time}}",
        never: "Not synced yet",
        stale: "These figures may be out of date",
        staleHint:
            "Nothing has synced since {{time}}. Check that the desktop program is running and online.",
        staleOffline:
            "The last sync that this device knows of was on {{time}}.",
    },
    gaps: {
        notReached:
            "The last sync reached {{day}}. Later days have no data yet.",
        notStarted: "Synced data starts on {{day}}. Earlier days have no data.",
    },
    profit: {
        title: "How profit is made up",
        remainder: "Sales − purchases − expenses",
        adjustment: "Difference in the profit that was sent",
        sent: "This profit comes from your desktop program. It can differ from sales − purchases − expenses, for example when it counts the cost of the goods sold.",
        estimated:
            "Where your desktop program sent no profit for a day, it is estimated as sales − purchases − expenses. Buying a lot of stock can make such a day look like a loss.",
        ofStore:
            "A store's profit is always estimated, as its sales − purchases − expenses. Buying a lot of stock can look like a loss.",
        nothing: "Nothing was sold, bought or spent in this period.",
    },
    stores: {
        title: "Stores side by side",
        none: "No store",
        unnamed: "Store {{id}}",
        empty: "No operations to split by store in this period",
        estimated:
            "Each store's profit is estimated as sales − purchases − expenses.",
        companyHigher:
            "The company's figure is {{amount}} higher than these add up to, because it comes from the desktop program's daily summaries.",
        companyLower:
            "The company's figure is {{amount}} lower than these add up to, because it comes from the desktop program's daily summaries.",
    },
    rankings: {
        bestSellers: "Best sellers",
        bestSellersNote: "Amounts are before invoice discounts.",
        noBestSellers: "No sales with item lines in this period",
        unnamedMaterial: "Material {{id}}",
        topClients: "Top clients",
        noTopClients: "No sales to named clients in this period",
        unnamedClient: "Client {{id}}",
    },
    overview: {
        title: "All companies",
        open: "Open dashboard",
    },
    charts: {
        title: "Charts",
        perDay: "{{metric}} per day, {{currency}}",
        perMonth: "{{metric}} per month, {{currency}}",
        total: "{{metric}}, {{dates}}",
        previousTotal: "{{dates}}: {{amount}}",
        estimatedProfit: "Profit (estimated)",
        unfinished: "{{date}} (so far)",
        partOfMonth: "{{dates}} (part of the month)",
        openDay: "See this day's operations",
        openMonth: "See this month's operations",
        hint: "Drag across the chart to read a value.",
        dotted: "A dotted line leads to a day or month that is not complete.",
        empty: "No data for these dates",
        noGrowth: {
            noData: "No growth is shown, because the previous period has no data.",
            partial:
                "No growth is shown, because only part of these periods is synced.",
            zero: "No growth is shown, because the previous period was zero.",
        },
    },
};
