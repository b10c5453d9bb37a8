import { configure } from "@testing-library/react-native";

// The first screen of a test file loads much of React Native, on a machine that may be slow.
configure({ asyncUtilTimeout: 15_000 });

// These libraries set state from timers of their own, which no test can wrap in act().
const OWN_TIMERS = /FlashList|ViewHolderCollection|BottomTabView/;
const logError = console.error;
console.error = (message, ...rest) => {
    const isNoise =
        /not wrapped in act/.test(message) && OWN_TIMERS.test(rest[0]);
    if (!isNoise) logError(message, ...rest);
};
