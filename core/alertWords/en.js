const days = count => (count === 1 ? "1 day" : `${count} days`);

export default {
    separator: "; ",
    resolved: "Resolved. It was:",
    inStore: store => ` in ${store}`,
    low: ({ qty, place, threshold }) =>
        `${qty} left${place}, threshold ${threshold}`,
    out: ({ qty, place, threshold }) =>
        `Out of stock${place}: ${qty}, threshold ${threshold}`,
    lot: ({ number, qty, place }) =>
        `${qty}${place}${number ? `, lot ${number}` : ""}`,
    expiresToday: ({ lot, date }) => `Expires today (${date}): ${lot}`,
    expires: ({ lot, date, count }) =>
        `Expires in ${days(count)} (${date}): ${lot}`,
    expired: ({ lot, date, count }) =>
        `Expired ${days(count)} ago (${date}): ${lot}`,
    more: count => `and ${count} more`,
    receivable: amount => `owes you ${amount}`,
    payable: amount => `you owe ${amount}`,
    settled: amount => `settled at ${amount}`,
    now: standing => `Now ${standing}`,
    before: (standing, difference) =>
        `Before: ${standing}, difference ${difference}`,
    unknownBefore: "Before: not known",
    above: limit => `Above your limit of ${limit}`,
    below: limit => `Back within your limit of ${limit}`,
};
