import NetInfo from "@react-native-community/netinfo";
import { serverUrl } from "../Config/server";
import { onNetworkChange } from "./network";

test("checks our own server, and reports only once NetInfo knows", async () => {
    const listener = jest.fn();
    onNetworkChange(listener);
    const [settings] = NetInfo.configure.mock.lastCall;
    const [emit] = NetInfo.addEventListener.mock.lastCall;

    [null, false, true].forEach(isInternetReachable =>
        emit({ isInternetReachable }),
    );

    expect(settings).toMatchObject({
        reachabilityUrl: `${serverUrl}/health`,
        useNativeReachability: false,
    });
    expect(await settings.reachabilityTest({ status: 200 })).toBe(true);
    expect(await settings.reachabilityTest({ status: 502 })).toBe(false);
    expect(listener.mock.calls).toEqual([[false], [true]]);
});
