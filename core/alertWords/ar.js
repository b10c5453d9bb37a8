const days = count =>
    ({
        one: "يوم واحد",
        two: "يومين",
        few: `${count} أيام`,
        many: `${count} يومًا`,
    })[new Intl.PluralRules("ar").select(count)] ?? `${count} يوم`;

export default {
    separator: "؛ ",
    resolved: "زال السبب. كان التنبيه:",
    inStore: store => ` في ${store}`,
    low: ({ qty, place, threshold }) =>
        `المتبقي ${qty}${place}، والحد الأدنى ${threshold}`,
    out: ({ qty, place, threshold }) =>
        `نفد المخزون${place}: ${qty}، والحد الأدنى ${threshold}`,
    lot: ({ number, qty, place }) =>
        number ? `الدفعة ${number} (${qty}${place})` : `دفعة (${qty}${place})`,
    expiresToday: ({ lot, date }) => `${lot} تنتهي صلاحيتها اليوم، ${date}`,
    expires: ({ lot, date, count }) =>
        `${lot} تنتهي صلاحيتها في ${date}، بعد ${days(count)}`,
    expired: ({ lot, date, count }) =>
        `${lot} انتهت صلاحيتها في ${date}، قبل ${days(count)}`,
    more: count => `وغيرها (${count})`,
    receivable: amount => `مدين لك بـ ${amount}`,
    payable: amount => `أنت مدين له بـ ${amount}`,
    settled: amount => `الحساب مسدَّد ${amount}`,
    changed: ({ currency, difference, before, after }) =>
        `${currency} ${difference}: ${after} (سابقًا: ${before})`,
    firstKnown: ({ currency, after }) =>
        `${currency}: ${after} (سابقًا: غير معروف)`,
    above: limit => `تجاوز الرصيد السقف الذي حددته: ${limit}`,
    below: limit => `عاد الرصيد ضمن السقف الذي حددته: ${limit}`,
};
