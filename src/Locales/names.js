/** Each language in its own words, so that a reader finds it from any other. */
export const LANGUAGE_NAMES = { en: "English", ar: "العربية" };
