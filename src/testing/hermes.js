// Takes from Node's Intl what Hermes lacks, so that tests fail where a phone would.
const MISSING = [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
];

MISSING.forEach(name => delete Intl[name]);
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;
