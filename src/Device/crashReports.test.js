// The real Bugsnag client builds the reports. Only its native half, which would
// send them, is replaced.
jest.unmock("@bugsnag/react-native");

const KEY = "0123456789abcdef0123456789abcdef";
const SECRETS = /750,351|Al-Noor|النور|paracetamol|sp_token|portal\.example/;

const nativeHalf = () => ({
    configure: jest.fn(() => ({
        apiKey: KEY,
        autoTrackSessions: false,
        enabledBreadcrumbTypes: [],
    })),
    // Even a native side that did keep breadcrumbs must not leak through us.
    getPayloadInfo: () => ({
        app: { version: "1.0" },
        device: { model: "Pixel 4a" },
        deviceMetadata: { batteryLevel: 0.5 },
        threads: [],
        breadcrumbs: [{ message: "https://portal.example/?q=paracetamol" }],
    }),
    dispatch: jest.fn(),
    updateUser: jest.fn(),
    updateContext: jest.fn(),
    addMetadata: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
});

const launch = bugsnagApiKey => {
    jest.resetModules();
    const NativeClient = nativeHalf();
    let onUncaught = () => {};
    global.RN$Bridgeless = true;
    global.ErrorUtils = {
        getGlobalHandler: () => onUncaught,
        setGlobalHandler: handler => (onUncaught = handler),
    };
    require("react-native").NativeModules.BugsnagReactNativeEmitter =
        NativeClient;
    jest.doMock("@bugsnag/react-native/src/native", () => ({ NativeClient }));
    jest.doMock("../../app.json", () => ({ bugsnagApiKey }));
    jest.spyOn(console, "debug").mockImplementation(() => {});

    const crashReports = require("./crashReports");
    crashReports.start();
    return {
        ...crashReports,
        NativeClient,
        crash: error => onUncaught(error, true),
        sent: () => NativeClient.dispatch.mock.calls.map(([report]) => report),
    };
};

const revealingError = () =>
    Object.assign(
        new TypeError("Al-Noor owes 750,351.38\n    at النور:10:30", {
            cause: new Error("GET https://portal.example/?q=paracetamol"),
        }),
        { config: { headers: { Authorization: "Bearer sp_token" } } },
    );

test("without a key Bugsnag never starts, and calls do nothing", () => {
    const app = launch("");
    app.setUser("u1");
    app.report(new Error("x"));
    expect(app.NativeClient.configure).not.toHaveBeenCalled();
    expect(app.sent()).toEqual([]);
});

test.each(["report", "crash"])(
    "a %s has the user id, the class and the stack, and no business data",
    how => {
        const app = launch(KEY);
        app.setUser("u1");
        app[how](revealingError());

        const [report] = app.sent();
        expect(report).toMatchObject({
            user: { id: "u1" },
            unhandled: how === "crash",
            device: { model: "Pixel 4a" },
            metadata: { device: { batteryLevel: 0.5 } },
            errors: [{ errorClass: "TypeError" }, { errorClass: "Error" }],
        });
        expect(report.errors[0].stacktrace[0].method).toBe("revealingError");
        expect(JSON.stringify(report)).not.toMatch(SECRETS);
    },
);

test.each([
    ["text", "Al-Noor owes 750,351.38"],
    ["a record", { name: "Al-Noor", message: "750,351.38" }],
    [
        "an error caused by data",
        new Error("x", { cause: { q: "paracetamol" } }),
    ],
])("%s that is thrown gives nothing away", (_, thrown) => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const app = launch(KEY);
    app.crash(thrown);
    expect(app.sent()).toHaveLength(1);
    expect(JSON.stringify(app.sent())).not.toMatch(SECRETS);
});

test("after sign-out a report names no user", () => {
    const app = launch(KEY);
    app.setUser("u1");
    app.setUser(null);
    app.report(new Error("x"));
    expect(app.sent()[0].user.id).toBeUndefined();
    expect(app.NativeClient.updateUser.mock.lastCall[0]).toBeUndefined();
});
