const days = count => (count === 1 ? "1 day" : `${count} days`);

export default {
    separator: "; ",
    resolved: "Resolved. It said:",
    inStore: store => ` in ${store}`,
    low: ({ qty, place, threshold }) =>
        `${qty} left${place}, threshold ${threshold}`,
    out: ({ qty, place, threshold }) =>
        `Out of stock${place}: ${qty}, threshold ${threshold}`,
    lot: ({ number, qty, place }) =>
        number ? `Lot ${number} (${qty}${place})` : `A lot of ${qty}${place}`,
    expiresToday: ({ lot, date }) => `${lot} expires today, ${date}`,
    expires: ({ lot, date, count }) =>
        `${lot} expires on ${date}, in ${days(count)}`,
    expired: ({ lot, date, count }) =>
        `${lot} expired on ${date}, ${days(count)} ago`,
    more: count => `and ${count} more`,
    receivable: amount => `owes you ${amount}`,
    payable: amount => `you owe ${amount}`,
    settled: amount => `settled at ${amount}`,
    changed: ({ currency, difference, before, after }) =>
        `${currency} ${difference}: ${after} (before: ${before})`,
    firstKnown: ({ currency, after }) =>
        `${currency}: ${after} (before: unknown)`,
    above: limit => `Now above your limit of ${limit}`,
    below: limit => `Back within your limit of ${limit}`,
};
