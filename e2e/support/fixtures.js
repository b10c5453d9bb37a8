import { test as base, expect } from "@playwright/test";
import { startServer } from "../../server/testing/server.js";
import { driveApp } from "./app.js";

export const test = base.extend({
    now: ["2026-03-10T12:00:00Z", { option: true }],

    server: async ({ now }, use) => {
        const server = await startServer({ now });
        await use(server);
        await server.close();
    },

    app: async ({ page, server }, use) => {
        const errors = [];
        page.on("pageerror", error => errors.push(error.stack));
        await use(driveApp(page, server));
        expect(errors).toEqual([]);
    },
});

export { expect };
