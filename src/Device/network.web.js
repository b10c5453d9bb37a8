// NetInfo follows `navigator.connection` in Chromium, which misses these two events.
const EVENTS = ["online", "offline"];

export const onNetworkChange = listener => {
    const report = () => listener(navigator.onLine);
    EVENTS.forEach(name => window.addEventListener(name, report));
    report();
    return () =>
        EVENTS.forEach(name => window.removeEventListener(name, report));
};
