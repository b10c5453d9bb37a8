export const OPERATION_TYPES = [
    "sale",
    "purchase",
    "expense",
    "receipt",
    "payment",
];
export const PARTY_KINDS = ["client", "supplier"];
export const LANGUAGES = ["en", "ar"];
