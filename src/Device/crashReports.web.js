// Bugsnag's React Native library does not run in a browser. The browser build
// sends nothing to anyone, and a caught error goes to the console.
export const start = () => {};

export const setUser = () => {};

export const report = error => console.error(error);
