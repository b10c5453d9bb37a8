// These ship only as ES modules or with JSX.
const UNTRANSPILED = [
    "(jest-)?react-native",
    "@react-native",
    "@react-navigation",
    "@shopify/flash-list",
    "@dr.pogodin",
    "standard-navigation",
    "uuid",
];

const project = platform => ({
    displayName: platform,
    preset: "@react-native/jest-preset",
    roots: ["<rootDir>/src"],
    haste: { defaultPlatform: platform, platforms: [platform, "native"] },
    transform: { "\\.jsx?$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join("|")})`],
    moduleNameMapper: { "^axios$": "axios/dist/browser/axios.cjs" },
    setupFiles: [
        "<rootDir>/src/testing/hermes.js",
        "react-native-gesture-handler/jestSetup",
        "@shopify/flash-list/jestSetup",
        "<rootDir>/src/testing/setup.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/src/testing/eachTest.js"],
});

module.exports = {
    projects: [project("ios"), project("android")],
    testTimeout: 60_000,
};
