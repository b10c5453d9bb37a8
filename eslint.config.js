import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const TESTS = ["**/*.test.{js,jsx}", "**/testing/**"];

const forbid = (files, ...patterns) => ({
    files,
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
});

const layers = (names, message) => ({
    regex: `^(\\.\\./)+(${names.join("|")})(/|$)`,
    message,
});

const NO_SERVER = layers(["server"], "The app reaches the server over HTTP.");
const NO_SCREENS = layers(
    ["Screens", "Routes"],
    "Imports run one way: Screens, then Api, then core.",
);
const NO_PLUMBING = {
    group: ["axios", "@react-native-async-storage/*", "**/Device/storage"],
    message: "Screens get and keep their data through Api/.",
};

export default [
    { ignores: ["android/", "ios/", "dist/", "data/", "test-results/"] },
    js.configs.recommended,
    {
        rules: {
            eqeqeq: "error",
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "no-var": "error",
            "prefer-const": "error",
        },
    },
    {
        files: ["**/*.{js,cjs}"],
        ignores: ["core/**", "src/**"],
        languageOptions: { globals: globals.node },
    },
    {
        files: ["e2e/**", "bench/**", "scripts/**"],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ["index.js", "{src,web}/**/*.{js,jsx}"],
        languageOptions: {
            parserOptions: { ecmaFeatures: { jsx: true } },
            globals: {
                ...globals.browser,
                __DEV__: "readonly",
                process: "readonly",
                require: "readonly",
            },
        },
        plugins: { react, "react-hooks": reactHooks },
        settings: { react: { version: "detect" } },
        rules: {
            "react/jsx-key": "error",
            "react/jsx-no-literals": [
                "error",
                { allowedStrings: ["·", "×", "–", "%"] },
            ],
            "react/jsx-no-undef": "error",
            "react/jsx-uses-vars": "error",
            "react-hooks/exhaustive-deps": "error",
            "react-hooks/rules-of-hooks": "error",
        },
    },
    {
        files: TESTS.map(pattern => `src/${pattern}`),
        languageOptions: { globals: { ...globals.jest, ...globals.node } },
        rules: { "react/jsx-no-literals": "off" },
    },
    forbid(
        ["core/**/*.js"],
        layers(["src", "server"], "core/ serves both sides and needs neither."),
        { regex: "^(node:|react)", message: "core/ is pure." },
    ),
    forbid(["server/**/*.js"], layers(["src"], "Shared rules go in core/.")),
    forbid(["src/**/*.{js,jsx}"], NO_SERVER),
    forbid(
        ["src/{Api,Config,Device,Locales,Offline,stores}/**/*.{js,jsx}"],
        NO_SERVER,
        NO_SCREENS,
    ),
    forbid(
        ["src/Components/**/*.{js,jsx}"],
        NO_SERVER,
        NO_SCREENS,
        NO_PLUMBING,
    ),
    forbid(["src/Screens/**/*.{js,jsx}"], NO_SERVER, NO_PLUMBING),
];
