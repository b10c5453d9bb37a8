const days = count =>
    ({
        one: "يوم واحد",
        two: "يومين",
        few: `${count} أيام`,
        many: `${count} يومًا`,
    })[new Intl.PluralRules("ar").select(count)] ?? `${count} يوم`;

// Each line starts with an Arabic word, from which a phone or browser takes its direction.
export default {
    separator: "؛ ",
    resolved: "زال السبب. كان التنبيه:",
    inStore: store => ` في ${store}`,
    low: ({ qty, place, threshold }) =>
        `المتبقي ${qty}${place}، والحد الأدنى ${threshold}`,
    out: ({ qty, place, threshold }) =>
        `نفد المخزون${place}: ${qty}، والحد الأدنى ${threshold}`,
    lot: ({ number, qty, place }) =>
        `${qty}${place}${number ? `، الدفعة ${number}` : ""}`,
    expiresToday: ({ lot, date }) => `تنتهي الصلاحية اليوم (${date}): ${lot}`,
    expires: ({ lot, date, count }) =>
        `تنتهي الصلاحية بعد ${days(count)} (${date}): ${lot}`,
    expired: ({ lot, date, count }) =>
        `انتهت الصلاحية قبل ${days(count)} (${date}): ${lot}`,
    more: count => `وغيرها (${count})`,
    receivable: amount => `مدين لك بـ ${amount}`,
    payable: amount => `أنت مدين له بـ ${amount}`,
    settled: amount => `الحساب مسدَّد ${amount}`,
    now: standing => `الآن: ${standing}`,
    before: (standing, difference) =>
        `سابقًا: ${standing}، والفرق ${difference}`,
    unknownBefore: "سابقًا: غير معروف",
    above: limit => `تجاوز الرصيد السقف الذي حددته: ${limit}`,
    below: limit => `عاد الرصيد ضمن السقف الذي حددته: ${limit}`,
};
