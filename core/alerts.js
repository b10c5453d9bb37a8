// What the server and the app must agree on about alerts.
export const ALERT_KINDS = ["balance_change", "low_stock", "expiry"];

export const DEFAULT_ALERT_SETTINGS = {
    lowStock: 5,
    expiryDays: 30,
    dailyReminders: true,
};

/** The whole-number settings. */
export const ALERT_SETTING_RANGES = {
    lowStock: { minimum: 0, maximum: 100_000 },
    expiryDays: { minimum: 1, maximum: 365 },
};

/** A watch's optional amounts, in the company's currency A or B. */
export const WATCH_OPTIONS = ["minChangeA", "limitA", "minChangeB", "limitB"];

/** Those that apply to a company, each as `{ name, option, currency }`. */
export const watchOptionsOf = company =>
    WATCH_OPTIONS.map(name => ({
        name,
        option: name.slice(0, -1),
        currency: company[`currency${name.slice(-1)}`],
    })).filter(({ currency }) => currency);

/** For each member of a company. */
export const MAX_WATCHES = 500;
export const MAX_MATERIAL_RULES = 2000;

/** An alert whose cause lasts is kept longer. */
export const RETENTION_DAYS = 90;

/** More alerts than this, of one kind and day, show as one group. */
export const MOST_UNFOLDED = 5;
