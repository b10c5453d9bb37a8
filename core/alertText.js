// An alert in words, for the server's `text` and the app's rows alike.
//
// A reader is `{ language, today, format }`. `format` writes values for the surface they
// go to: `quantity(decimal, unit)`, `day(day)`, `name(text)` and
// `money(decimal or units, currency, { exact, signed, code })`.
import ar from "./alertWords/ar.js";
import en from "./alertWords/en.js";
import { sideOf } from "./balances.js";
import { daysBetween } from "./days.js";
import { abs, toUnits } from "./money.js";

const WORDS = { en, ar };
const MOST_LINES = 4;

const stockValues = ({ qty, unit, storeName }, { words, format }) => ({
    qty: format.quantity(qty, unit),
    place: storeName ? words.inStore(format.name(storeName)) : "",
});

const storeLine = (store, reader) =>
    reader.words[store.isOut ? "out" : "low"]({
        ...stockValues(store, reader),
        threshold: reader.format.quantity(store.threshold),
    });

const lotLine = (lot, reader) => {
    const { words, format, today } = reader;
    const daysLeft = daysBetween(today, lot.expiry);
    const values = {
        lot: words.lot({
            ...stockValues(lot, reader),
            number: lot.number && format.name(lot.number),
        }),
        date: format.day(lot.expiry),
        count: Math.abs(daysLeft),
    };
    if (daysLeft === 0) return words.expiresToday(values);
    return daysLeft > 0 ? words.expires(values) : words.expired(values);
};

const changeLines = (change, partyKind, { words, format }) => {
    const { currency, before, after, difference, crossed, limit } = change;
    const money = (value, options) =>
        format.money(value, currency, { exact: true, ...options });
    // In words, since a sign means opposite things for a client and a supplier.
    const standing = (balance, options) => {
        const units = toUnits(balance);
        return words[sideOf(partyKind, units) ?? "settled"](
            money(abs(units), options),
        );
    };
    return [
        words.now(standing(after, { code: true })),
        before === null
            ? words.unknownBefore
            : words.before(
                  standing(before),
                  money(difference, { signed: true }),
              ),
        ...(crossed ? [words[crossed](money(limit, { code: true }))] : []),
    ];
};

/** The worst come first, so a long list loses only its tail. */
const firstLines = (items, lineOf, reader) => {
    const isLong = items.length > MOST_LINES;
    const shown = isLong ? items.slice(0, MOST_LINES - 1) : items;
    const lines = shown.map(item => lineOf(item, reader));
    return isLong
        ? [...lines, reader.words.more(items.length - shown.length)]
        : lines;
};

const LINES = {
    low_stock: ({ stores }, reader) => firstLines(stores, storeLine, reader),
    expiry: ({ lots }, reader) => firstLines(lots, lotLine, reader),
    balance_change: ({ changes, partyKind }, reader) =>
        changes.flatMap(change => changeLines(change, partyKind, reader)),
};

/** What goes under the name of the material or party. */
export const alertLines = ({ kind, params, resolved }, reader) => {
    const words = WORDS[reader.language];
    const lines = LINES[kind](params, { ...reader, words });
    return resolved
        ? [`${words.resolved} ${lines[0]}`, ...lines.slice(1)]
        : lines;
};

export const alertText = (alert, reader) => {
    const lines = alertLines(alert, reader).join(
        WORDS[reader.language].separator,
    );
    return `${reader.format.name(alert.params.name)}: ${lines}`;
};
