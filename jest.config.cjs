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

const project = (platform, folders) => ({
    displayName: platform,
    preset: "@react-native/jest-preset",
    roots: ["<rootDir>/src"],
    testMatch: [`<rootDir>/src/${folders}/*.test.{js,jsx}`],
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
    // Android repeats the tests that touch the platform. Those in Routes/ draw every screen.
    projects: [
        project("ios", "**"),
        project("android", "{Components,Device,Routes}/**"),
    ],
    testTimeout: 60_000,
};
