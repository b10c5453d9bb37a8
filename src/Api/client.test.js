import { userStorage } from "../Offline/userStorage";
import { serverNow } from "../stores/clock";
import { useConnection } from "../stores/connection";
import { currentUser, useSession } from "../stores/session";
import { startSession } from "../testing/device";
import { fakeUser } from "../testing/fake/base";
import { fakeApi } from "../testing/fakeApi";
import { api, fetchAllPages, http } from "./client";
import { errorText } from "./errors";
import { beginSession } from "./localSession";
import { COMPANIES_KEY, queryClient } from "./queryClient";

const failureOf = request =>
    request.then(
        () => null,
        error => error,
    );
const isOnline = () => useConnection.getState().isOnline;

const replyOnce = reply => {
    const { adapter } = http.defaults;
    http.defaults.adapter = async config => {
        http.defaults.adapter = adapter;
        return { ...reply, config };
    };
};

beforeEach(() => startSession());

test("sends the bearer and leaves blank parameters out", async () => {
    await api.get("/companies", {
        limit: 0,
        q: "",
        storeId: null,
        from: undefined,
    });

    expect(fakeApi.requests[0].headers.Authorization).toBe(
        "Bearer token-of-customer-1",
    );
    expect(fakeApi.requests[0].query).toEqual({ limit: "0" });
});

test("reuses the last reply on a 304, and takes a changed one", async () => {
    const first = await api.get("/companies");
    const second = await api.get("/companies");
    fakeApi.state.companies[0].revision = 2;
    const third = await api.get("/companies");

    expect(fakeApi.requests.map(request => request.status)).toEqual([
        200, 304, 200,
    ]);
    expect(second).toEqual(first);
    expect(third.items[0].revision).toBe(2);
});

test("gives up after 15 seconds, unless the call sets its own limit", async () => {
    jest.useFakeTimers();
    fakeApi.delay(60_000);
    const settled = jest.fn();
    failureOf(api.get("/companies")).then(settled);
    const upload = api.post("/auth/code", {}, { timeout: 0 });

    await jest.advanceTimersByTimeAsync(14_999);
    expect(settled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(settled.mock.calls[0][0]).toMatchObject({
        code: "timeout",
        isRetryable: true,
    });
    expect(isOnline()).toBe(false);

    await jest.advanceTimersByTimeAsync(45_000);
    expect(await upload).toEqual({});
    expect(isOnline()).toBe(true);
});

test.each([
    ["a proxy whose server is down", 502],
    ["a Wi-Fi sign-in page", 200],
])("counts %s as offline and ignores its clock", async (_name, status) => {
    const before = serverNow();
    const headers = {
        "content-type": "text/html",
        date: "Sat, 01 Jan 2000 00:00:00 GMT",
    };
    replyOnce({ status, headers, data: "<html></html>" });

    expect(await failureOf(api.get("/companies"))).toMatchObject({
        code: "offline",
    });
    expect(isOnline()).toBe(false);
    expect(serverNow()).toBeGreaterThanOrEqual(before);
});

test.each([
    [410, "gone", false, "This record no longer exists."],
    [422, "premium_only", false, "Premium accounts only"],
    [
        422,
        "a_code_of_a_newer_server",
        false,
        "Something went wrong. Try again.",
    ],
    [
        429,
        "too_many_requests",
        true,
        "Too many attempts. Wait a while and try again.",
    ],
    [503, "unavailable", true, "The server is busy. Try again in a moment."],
])("types and words %i %s", async (status, code, isRetryable, text) => {
    fakeApi.fail({ status, code });
    const error = await failureOf(api.get("/companies"));

    expect(error).toMatchObject({
        status,
        code,
        isRetryable,
        isUnreachable: false,
    });
    expect(errorText(error)).toBe(text);
    expect(isOnline()).toBe(true);
});

test("a 401 ends the session and its cache but keeps what waits to be sent", async () => {
    const own = userStorage();
    await own.set("outbox", ["ticket"]);
    queryClient.setQueryData(COMPANIES_KEY, { items: [] });
    fakeApi.expireSession();

    await failureOf(api.get("/companies"));

    expect(useSession.getState()).toEqual({
        user: null,
        token: null,
        hasExpired: true,
    });
    expect(queryClient.getQueryData(COMPANIES_KEY)).toBeUndefined();
    expect(await own.get("outbox")).toEqual(["ticket"]);
});

test.each([
    ["data", () => {}],
    ["401", fakeApi.expireSession],
])(
    "a late %s reply to the last user does nothing to the next",
    async (_name, prepare) => {
        prepare();
        let release;
        const { adapter } = http.defaults;
        const gate = new Promise(resolve => (release = resolve));
        const late = failureOf(
            api.get(
                "/companies",
                {},
                { adapter: config => gate.then(() => adapter(config)) },
            ),
        );
        await beginSession({
            user: fakeUser("customer", "next"),
            token: "next",
        });
        release();

        expect(await late).toMatchObject({ code: "unauthorized" });
        expect(currentUser().id).toBe("next");
    },
);

test("takes the time from the server's Date header", async () => {
    fakeApi.state.now = "2010-12-23T18:00:00Z";
    await api.get("/companies");

    expect(new Date(serverNow()).toISOString()).toMatch(/^2010-12-23T18:0/);
});

test("follows the cursors to the end of a list", async () => {
    const pages = {
        first: { items: [1, 2], nextCursor: "b", opening: "5" },
        b: { items: [3], nextCursor: null },
    };
    fakeApi.on("GET /things", ({ query }) => pages[query.cursor ?? "first"]);

    expect(await fetchAllPages("/things")).toEqual({
        items: [1, 2, 3],
        nextCursor: null,
        opening: "5",
    });
});
