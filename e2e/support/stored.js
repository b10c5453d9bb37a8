import { expect } from "@playwright/test";

/** Everything that the app keeps in a page's browser, as one text. */
export const storedText = async page =>
    JSON.stringify(
        (await page.context().storageState({ indexedDB: true })).origins,
    );

/** Waits until the service worker holds the app. It needs `serviceWorkers: "allow"`. */
export const waitUntilInstalled = page =>
    expect
        .poll(() =>
            page.evaluate(() => navigator.serviceWorker.controller?.state),
        )
        .toBe("activated");
