// Intl.NumberFormat goes through a double on Hermes, so amounts are written by hand.
import { abs, roundedQuotient, SCALE, toDecimal } from "./money.js";

// Everyday practice (CLDR), which for IQD, LBP and a few others has fewer places than ISO 4217.
const WHOLE_CURRENCIES =
    "AFN ALL BIF CLP DJF GNF IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PYG RSD RWF SLL SOS SYP UGX VND VUV XAF XOF XPF YER";
const MIL_CURRENCIES = "BHD JOD KWD LYD OMR TND";
const USUAL_PLACES = new Map([
    ...WHOLE_CURRENCIES.split(" ").map(code => [code, 0]),
    ...MIL_CURRENCIES.split(" ").map(code => [code, 3]),
]);
const MAGNITUDES = [
    ["million", 10n ** 6n],
    ["billion", 10n ** 9n],
    ["trillion", 10n ** 12n],
];

export const usualPlaces = currency => USUAL_PLACES.get(currency) ?? 2;

const roundTo = (units, places) => {
    const step = 10n ** BigInt(4 - places);
    return roundedQuotient(units, step) * step;
};

const write = (units, leastPlaces) => {
    const [whole, fraction = ""] = toDecimal(abs(units)).split(".");
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ",");
    const places = fraction.padEnd(leastPlaces, "0");
    return `${units < 0n ? "-" : ""}${grouped}${places && `.${places}`}`;
};

/** An amount at its currency's usual places, or more where it would read as zero. */
export const formatAmount = (units, currency) => {
    const places = usualPlaces(currency);
    return write(roundTo(units, places) || units, places);
};

/** An amount with every place it has: for unit prices, ledgers and statements. */
export const formatExactAmount = (units, currency) =>
    write(units, usualPlaces(currency));

export const formatQuantity = units => write(units, 0);

/** A percentage with one place at most, and no percent sign. */
export const formatPercent = units => write(roundTo(units, 1), 0);

/** From a million up, `{ figure: "1.2", magnitude: "million" }`; below that, null. */
export const shorten = units => {
    if (abs(units) < 10n ** 6n * SCALE) return null;
    const choices = MAGNITUDES.map(([magnitude, size]) => ({
        magnitude,
        scaled: roundedQuotient(units, size * 100n) * 100n,
    }));
    const { magnitude, scaled } =
        choices.find(choice => abs(choice.scaled) < 1000n * SCALE) ??
        choices[choices.length - 1];
    return { figure: write(scaled, 0), magnitude };
};
