import { DAY, HOUR, MINUTE, addDays, dayOf, wallTimeAt } from "../../core/days";
import { SCALE, toUnits } from "../../core/money";
import {
    formatAmount,
    formatExactAmount,
    formatPercent,
    formatQuantity,
    shorten,
} from "../../core/moneyText";
import i18n from ".";
import { isolate, leftToRight } from "./bidi";
import { writeDate } from "./calendar";

export const DASH = "–";

const isUnknown = value => value === null || value === undefined;
const unitsOf = value => (typeof value === "bigint" ? value : toUnits(value));
const orDash =
    write =>
    (value, ...rest) =>
        isUnknown(value) ? DASH : write(value, ...rest);

const numberFormats = (t, direction) => {
    const figure = (text, units, signed) =>
        leftToRight(signed && units > 0n ? `+${text}` : text, direction);

    const amount = (units, currency, { short, exact, signed }) => {
        const brief = short && shorten(units);
        if (brief) {
            return t(`magnitude.${brief.magnitude}`, {
                figure: figure(brief.figure, units, signed),
                interpolation: { escapeValue: false },
            });
        }
        const write = exact ? formatExactAmount : formatAmount;
        return figure(write(units, currency), units, signed);
    };

    return {
        money: orDash((value, currency, options = {}) => {
            const text = amount(unitsOf(value), currency, options);
            if (!options.code) return text;
            // A shortened Arabic amount holds a word, and so reads from the right.
            const hasWord = options.short && shorten(unitsOf(value));
            return (hasWord ? isolate : leftToRight)(
                `${text} ${currency}`,
                direction,
            );
        }),
        quantity: orDash((value, unit) => {
            const text = figure(formatQuantity(unitsOf(value)));
            return unit ? `${text} ${isolate(unit, direction)}` : text;
        }),
        percent: orDash((value, { signed } = {}) => {
            const text = formatPercent(unitsOf(value));
            return figure(`${text}%`, unitsOf(value), signed && text !== "0");
        }),
        count: orDash(number => formatQuantity(BigInt(number) * SCALE)),
    };
};

const instantOf = time => (typeof time === "number" ? time : Date.parse(time));

const dateFormats = (t, language, timeZone) => {
    const wallTimeOf = time =>
        typeof time === "number" || time.endsWith("Z")
            ? wallTimeAt(instantOf(time), timeZone)
            : time;
    const hasTime = time => wallTimeOf(time) !== dayOf(wallTimeOf(time));
    const as = pattern =>
        orDash(time => writeDate(wallTimeOf(time), pattern, language));
    const day = as("D MMM YYYY");
    const shortDay = as("D MMM");

    return {
        day,
        shortDay,
        longDay: as("dddd, D MMMM YYYY"),
        weekday: as("ddd"),
        month: as("MMMM YYYY"),
        shortMonth: as("MMM"),
        dayOf: time => dayOf(wallTimeOf(time)),
        time: orDash(time => (hasTime(time) ? as("HH:mm")(time) : "")),
        dateTime: orDash(time =>
            (hasTime(time) ? as("D MMM YYYY, HH:mm") : day)(time),
        ),
        range: (from, to) => {
            if (from === to) return day(to);
            const start = from.slice(0, 4) === to.slice(0, 4) ? shortDay : day;
            return `${start(from)} ${DASH} ${day(to)}`;
        },
        relativeDay: (date, today) => {
            if (date === today) return t("common.today");
            return date === addDays(today, -1)
                ? t("common.yesterday")
                : day(date);
        },
        ago: orDash((time, now) => {
            const age = now - instantOf(time);
            const whole = size => ({ count: Math.floor(age / size) });
            if (age < MINUTE) return t("time.justNow");
            if (age < HOUR) return t("time.minutesAgo", whole(MINUTE));
            return age < 2 * DAY
                ? t("time.hoursAgo", whole(HOUR))
                : t("time.daysAgo", whole(DAY));
        }),
    };
};

/** Writes figures and dates for a reader. With no `timeZone`, times are the device's. */
export const createFormat = ({ language, timeZone }) => {
    const t = i18n.getFixedT(language);
    const direction = i18n.dir(language);
    return {
        language,
        isRtl: direction === "rtl",
        ...numberFormats(t, direction),
        ...dateFormats(t, language, timeZone),
    };
};
