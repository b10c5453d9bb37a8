import { AppState } from "react-native";
import { setOnline } from "../stores/connection";
import { startSession } from "../testing/device";
import { fakeAlert } from "../testing/fake/alerts";
import { fakeApi } from "../testing/fakeApi";
import { createPollingChannel, POLL_INTERVAL } from "./pushChannel";

const POLL = "GET /push-devices/:pushId/messages";
const wait = millis => jest.advanceTimersByTimeAsync(millis);
const requestsTo = method =>
    fakeApi.requests.filter(request => request.method === method);
const raise = (...seqs) =>
    fakeApi.state.alerts.push(...seqs.map(seq => fakeAlert(seq, "low_stock")));

const launch = async () => {
    const channel = createPollingChannel(fakeApi.state.user.id);
    const counts = [];
    const stop = channel.onMessage(items => counts.push(items[0].count));
    await wait(0);
    return { channel, counts, stop };
};

const moveTo = state => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(state),
    );
};

beforeEach(async () => {
    await startSession();
    jest.useFakeTimers();
    AppState.currentState = "active";
    AppState.addEventListener.mockClear();
    fakeApi.state.alerts = [fakeAlert(1, "expiry")];
});

test("delivers each batch once, also across a restart", async () => {
    const first = await launch();
    const pushId = await first.channel.register();
    raise(2, 3);
    await wait(3 * POLL_INTERVAL);
    first.stop();
    raise(4);

    const second = await launch();
    await wait(3 * POLL_INTERVAL);

    expect([first.counts, second.counts]).toEqual([[2], [1]]);
    expect(await second.channel.register()).toBe(pushId);
    second.stop();
});

test("polls only in the foreground, and keeps a batch that arrives after leaving", async () => {
    const { counts, stop } = await launch();
    raise(2);
    fakeApi.delay(100);
    await wait(POLL_INTERVAL + 50);
    moveTo("background");
    await wait(20 * POLL_INTERVAL);
    expect([requestsTo("GET").length, counts]).toEqual([2, []]);

    moveTo("active");
    await wait(100);
    expect(counts).toEqual([1]);
    stop();
});

test("backs off while the server fails, and polls at once when the connection returns", async () => {
    fakeApi.fail({ status: 500 }, POLL);
    const { counts, stop } = await launch();
    await wait((10 + 20 + 40 + 60) * 1000);
    expect(requestsTo("GET")).toHaveLength(5);

    raise(2);
    fakeApi.recover();
    setOnline(false);
    setOnline(true);
    await wait(0);
    expect(counts).toEqual([1]);
    stop();
});

test("registers again when the server has dropped the device, and misses nothing", async () => {
    const { counts, stop } = await launch();
    fakeApi.fail({ status: 410, code: "gone" }, POLL);
    raise(2);
    await wait(POLL_INTERVAL);
    fakeApi.recover();
    await wait(2 * POLL_INTERVAL);

    expect([requestsTo("PUT").length, counts]).toEqual([2, [1]]);
    stop();
});

test("unregisters, stops polling and forgets its id", async () => {
    const { channel } = await launch();
    const pushId = await channel.register();
    await channel.unregister();
    await wait(3 * POLL_INTERVAL);

    expect(requestsTo("DELETE").map(({ path }) => path)).toEqual([
        `/push-devices/${pushId}`,
    ]);
    expect(requestsTo("GET")).toHaveLength(1);
    expect(await channel.register()).not.toBe(pushId);
});
