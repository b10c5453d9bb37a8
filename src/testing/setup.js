// Stand-ins for the native modules, which throw on import without a phone. A test of a
// Device module replaces its library's with a jest.mock of its own.
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-permissions", () =>
    require("react-native-permissions/mock"),
);
jest.mock("react-native/Libraries/Settings/Settings", () => ({
    __esModule: true,
    default: { get: jest.fn(() => ["en-GB"]) },
}));
jest.mock("react-native-keychain", () => {
    const entries = new Map();
    return {
        ACCESSIBLE: {
            AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
                "AccessibleAfterFirstUnlockThisDeviceOnly",
        },
        getGenericPassword: jest.fn(
            async ({ service }) => entries.get(service) ?? false,
        ),
        setGenericPassword: jest.fn(async (username, password, { service }) => {
            entries.set(service, { username, password });
        }),
        resetGenericPassword: jest.fn(async ({ service }) =>
            entries.delete(service),
        ),
    };
});
jest.mock("react-native-restart", () => ({ restart: jest.fn() }));
jest.mock("react-native-linear-gradient", () => require("react-native").View);
jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@bugsnag/react-native", () => ({ isStarted: () => false }));
jest.mock("@dr.pogodin/react-native-fs", () => ({
    CachesDirectoryPath: "/caches",
    DocumentDirectoryPath: "/documents",
    exists: jest.fn(async () => false),
    mkdir: jest.fn(async () => {}),
    unlink: jest.fn(async () => {}),
}));
jest.mock("react-native-audio-api", () => ({}));
jest.mock("react-native-compressor", () => ({}));
jest.mock("react-native-html-to-pdf", () => ({}));
jest.mock("react-native-image-picker", () => ({}));
jest.mock("react-native-share", () => ({}));
