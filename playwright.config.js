import { defineConfig } from "@playwright/test";
import { launchOptions } from "./e2e/support/chromium.js";

export default defineConfig({
    testDir: "e2e",
    testMatch: "*.spec.js",
    fullyParallel: true,
    forbidOnly: true,
    reporter: "list",
    timeout: 90_000,
    // Longer than the app takes to notice a new sync.
    expect: { timeout: 20_000 },
    use: {
        launchOptions,
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
        // No company of the tests is here, so a day taken from the browser's zone shows.
        timezoneId: "America/Los_Angeles",
        // Tests that reload while offline turn it on; it hides requests from page.route.
        serviceWorkers: "block",
        actionTimeout: 20_000,
    },
});
